export const DIALYSIS_DRAFTS = [
  {
    title: 'How peritoneal dialysis works',
    category: 'Your dialysis',
    html: `
      <p>A thin lining covers the inside of your belly. In peritoneal dialysis (PD), that lining does
      some of the filtering that your kidneys no longer can. While dialysis fluid rests in your belly,
      waste and spare water pass into it from your blood.</p>
      <h2>An exchange, step by step</h2>
      <ol>
        <li><strong>Drain.</strong> The used fluid comes out first.</li>
        <li><strong>Fill.</strong> Fresh fluid then goes in.</li>
        <li><strong>Dwell.</strong> It stays inside and works until your next exchange.</li>
      </ol>
      <h2>By hand or by machine</h2>
      <p>With <strong>CAPD</strong> you do the exchanges by hand, about four a day. Allow 30 to 40
      minutes for each. The fluid dwells for 4 to 6 hours in between.</p>
      <p>With <strong>APD</strong> a machine, called a cycler, does three to five exchanges while you
      sleep.</p>
      <h2>What to note down</h2>
      <p>At each exchange, note how much drained out and how the fluid looked. These two things tell
      your team a great deal about how you are doing.</p>`,
    sources: ['NIDDK, Treatment Methods for Kidney Failure: Peritoneal Dialysis'],
  },
  {
    title: 'UF and your fluid balance',
    category: 'Your dialysis',
    html: `
      <p>UF is short for ultrafiltration. It is what drained out of a dwell, less what went in. If
      2000 mL went in and 2150 mL came out, your UF is +150 mL: that much water left your body. A minus
      sign means that some fluid stayed behind.</p>
      <h2>Signs of too much fluid</h2>
      <ul>
        <li>Your weight and blood pressure go up.</li>
        <li>You notice swelling.</li>
        <li>You get short of breath.</li>
      </ul>
      <h2>Signs of too little fluid</h2>
      <ul>
        <li>You feel dizzy or weak.</li>
        <li>Your blood pressure is low.</li>
      </ul>
      <h2>When to call your unit</h2>
      <p>Call if you notice these signs, or if you find that you need your strong bags more often than
      before. If you are struggling to breathe, call emergency services.</p>`,
    sources: ['Kidney Campus, fluid and diet'],
  },
  {
    title: 'Kt/V: are you getting enough dialysis?',
    category: 'Your dialysis',
    html: `
      <p>Kt/V (say "kay tee over vee") is a measure of how much waste leaves your body in a week. It
      adds together what dialysis removes and what your own kidneys still remove.</p>
      <h2>What the number means</h2>
      <p>Many units look for a weekly Kt/V of at least 1.7. But one number cannot say how well you are.
      How you feel, and the goals that you and your team agree on, come first.</p>
      <h2>Questions for your next visit</h2>
      <ul>
        <li>What is my Kt/V, and has it changed?</li>
        <li>How much of it comes from my own kidneys?</li>
        <li>Does my dialysis still fit the things that matter to me?</li>
      </ul>`,
    sources: ['KDOQI, 2006', 'ISPD, 2020, doi 10.1177/0896860819895364'],
  },
];
