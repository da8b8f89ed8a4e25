export const SAFETY_DRAFTS = [
  {
    title: 'Cloudy fluid: act at once',
    category: 'Staying safe',
    html: `
      <p>Peritonitis is an infection of the lining of your belly. It needs treatment quickly, so look
      at every bag that you drain.</p>
      <h2>Warning signs</h2>
      <ul>
        <li>The drained fluid is cloudy.</li>
        <li>Your belly hurts.</li>
        <li>You have a fever.</li>
      </ul>
      <p>Any one of these is enough. A sudden drop in your UF can be a sign too.</p>
      <h2>What to do</h2>
      <ol>
        <li><strong>Call your unit straight away,</strong> by day or night. Do not wait for the next bag.</li>
        <li><strong>Keep the bag</strong> and take it with you, so that the fluid can be tested.</li>
      </ol>
      <p>Logging the bag in this app, or sending a message, does not replace that call.</p>`,
    sources: ['ISPD, 2022, doi 10.1177/08968608221080586', "Baxter's patient pages"],
  },
  {
    title: 'Pink or bloody fluid',
    category: 'Staying safe',
    html: `
      <p>Seeing blood in a drained bag is a shock. The most common cause is a period or ovulation, but
      some causes need treatment, and you cannot tell which it is by looking.</p>
      <h2>What to do</h2>
      <p><strong>Call your unit.</strong> It helps to tell them:</p>
      <ul>
        <li>when you first saw it, and in how many bags</li>
        <li>whether you have periods, and when the last one began</li>
        <li>whether you have belly pain or a fever, or the fluid is cloudy too</li>
      </ul>
      <p>If you feel very unwell, call emergency services.</p>`,
    sources: ['PubMed 1553970'],
  },
  {
    title: 'Looking after your exit site',
    category: 'Staying safe',
    html: `
      <p>The exit site is the place where your tube comes through the skin. A few daily habits help to
      keep germs out.</p>
      <h2>Every day</h2>
      <ul>
        <li>Wash your hands before you touch the tube or the skin around it.</li>
        <li>Take a good look at the site.</li>
        <li>Keep it dry.</li>
        <li>Tape the tube down, so that it cannot pull.</li>
        <li>Keep scissors well away from the tube.</li>
      </ul>
      <h2>When to call your unit</h2>
      <p><strong>Pus means infection, even if the skin is not red.</strong> Call your unit if you see
      any, or if the site looks different from usual.</p>`,
    sources: ['MyHealth Alberta, PD catheter care', 'ISPD, 2017'],
  },
  {
    title: 'Icodextrin and your glucose meter',
    category: 'Staying safe',
    html: `
      <p>Some dialysis bags contain icodextrin. It is a different kind of sugar, not a stronger
      glucose. If you use these bags and have diabetes, this page is for you.</p>
      <h2>The danger</h2>
      <p>Icodextrin makes some glucose meters read <strong>higher than your true level</strong>. A false
      reading can hide a low blood sugar, or lead to too much insulin.</p>
      <h2>How to stay safe</h2>
      <ul>
        <li>Use a glucose-specific meter. Ask your unit to check yours, and any new one.</li>
        <li>Tell anyone who tests your blood sugar that you use icodextrin, in hospital too.</li>
        <li>If you feel low but the meter says otherwise, follow your plan for a low and get help.</li>
      </ul>`,
    sources: ['MHRA Drug Safety Update, August 2007'],
  },
];
