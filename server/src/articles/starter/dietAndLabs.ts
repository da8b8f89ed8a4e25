export const DIET_AND_LAB_DRAFTS = [
  {
    title: 'Potassium: not too high, not too low',
    category: 'Food and blood tests',
    html: `
      <p>You may have been told in the past to avoid potassium. On peritoneal dialysis that advice is
      not right for everyone, because potassium often runs <strong>low</strong>.</p>
      <h2>Why it matters</h2>
      <p>People whose potassium stays under 3.5 mmol/L get peritonitis more often. A high level needs
      your team's attention too.</p>
      <h2>What you can do</h2>
      <ul>
        <li>Ask for your latest result, and enter it in the app.</li>
        <li>Ask your unit whether you should eat more potassium, less, or the same.</li>
        <li>Do not cut out foods or start supplements on your own.</li>
      </ul>`,
    sources: ['ISPD, 2022, doi 10.1177/08968608221080586'],
  },
  {
    title: 'Protein and phosphorus',
    category: 'Food and blood tests',
    html: `
      <p>Some protein leaves your body with every bag that you drain, so your food has to put it back.
      Ask your unit how much you need.</p>
      <h2>Where phosphorus is found</h2>
      <ul>
        <li>Packaged food often has it added. Look for the letters <strong>PHOS</strong> in the list of
        ingredients.</li>
        <li>Dairy foods, nuts, beans and dark fizzy drinks are high in it.</li>
      </ul>
      <p>Several of these foods are also rich in protein. A dietitian can help you find the balance.</p>
      <h2>If you take binders</h2>
      <p>Take phosphate binders <strong>with your food</strong>, in the way that your unit prescribed.</p>`,
    sources: ['NIDDK, Mineral and Bone Disorder in CKD'],
  },
  {
    title: 'Anemia and your hemoglobin',
    category: 'Food and blood tests',
    html: `
      <p>Healthy kidneys make a hormone called EPO, which tells your body to make red blood cells.
      Damaged kidneys make too little of it. A shortage of red cells is called anemia, and it shows in
      your blood tests as a low hemoglobin.</p>
      <h2>How it is treated</h2>
      <p>The usual treatments are iron and EPO given as a medicine. Your team uses your blood tests to
      decide what you need.</p>
      <h2>What you can do</h2>
      <ul>
        <li>Enter each hemoglobin result, with the unit printed on your report.</li>
        <li>Tell your team if you feel more tired than usual.</li>
        <li>Ask before you take any iron that was not prescribed.</li>
      </ul>`,
    sources: ['NIDDK, Anemia in CKD'],
  },
];
