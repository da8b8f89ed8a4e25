import { convertOpenFdaRecord, upsertLabel } from '@cleartide/server';
import type { Pool } from 'pg';

const SAMPLE_NOTICE = 'Sample text, not a real drug label.';

interface SampleLabel {
  name: string;
  route: string;
  sections: Record<string, string>;
}

/** Darbepoetin alfa has no label here, so that "Label not available" can be seen. */
const SAMPLE_LABELS: SampleLabel[] = [
  {
    name: 'AMLODIPINE BESYLATE',
    route: 'ORAL',
    sections: {
      indications_and_usage: 'Amlodipine lowers high blood pressure and helps to prevent angina.',
      dosage_and_administration: 'It is taken once a day, with or without food.',
      warnings_and_cautions:
        'Blood pressure can fall too far, most often after a change of dose. Tell your care team if you feel faint or if chest pain gets worse.',
      adverse_reactions: 'Common side effects: • swollen ankles • headache • flushing • dizziness',
    },
  },
  {
    name: 'FUROSEMIDE',
    route: 'ORAL',
    sections: {
      boxed_warning:
        'Furosemide is a strong diuretic. Too much causes a serious loss of water and salts, so the dose must be set for each patient.',
      indications_and_usage:
        'Furosemide helps kidneys that still make urine to remove extra fluid.',
      contraindications: 'It is not for people who pass no urine, or who are allergic to it.',
      adverse_reactions:
        'Side effects include: • thirst • dizziness on standing • low potassium • ringing in the ears',
    },
  },
  {
    name: 'SEVELAMER CARBONATE',
    route: 'ORAL',
    sections: {
      indications_and_usage: 'Sevelamer binds the phosphorus in food, for people on dialysis.',
      dosage_and_administration: 'It is taken with meals. Tablets are swallowed whole.',
      contraindications: 'It is not for people with a blocked bowel.',
      adverse_reactions: 'Common side effects: • nausea • constipation • diarrhea • gas',
      drug_interactions:
        'It can bind other medicines, such as ciprofloxacin. Ask your care team when to take them.',
    },
  },
  {
    name: 'CALCIUM ACETATE',
    route: 'ORAL',
    sections: {
      indications_and_usage:
        'Calcium acetate binds the phosphorus in food. It is taken with meals.',
      warnings_and_cautions:
        'It can raise blood calcium. Ask your care team before taking antacids or supplements that contain calcium.',
    },
  },
  {
    name: 'CALCITRIOL',
    route: 'ORAL',
    sections: {
      indications_and_usage:
        'Calcitriol is the active form of vitamin D. It treats low calcium and high parathyroid hormone in kidney disease.',
      warnings:
        'Too much raises blood calcium. Early signs are weakness, nausea, constipation and a metallic taste.',
    },
  },
  {
    name: 'GENTAMICIN SULFATE',
    route: 'TOPICAL',
    sections: {
      indications_and_usage: 'Gentamicin cream is an antibiotic for the skin.',
      precautions:
        'Long use can let fungi grow. Tell your care team if the skin becomes red or itchy.',
    },
  },
];

/** Stores the sample labels, unless real ones have been imported. An import deletes them. */
export async function seedSampleLabels(pool: Pool): Promise<void> {
  const { rows } = await pool.query('SELECT FROM drug_labels WHERE NOT provisional LIMIT 1');
  if (rows.length > 0) return;

  for (const { name, route, sections } of SAMPLE_LABELS) {
    const markedSections = Object.entries(sections).map(([key, text]) => [
      key,
      [text, SAMPLE_NOTICE],
    ]);
    const label = convertOpenFdaRecord({
      ...Object.fromEntries(markedSections),
      effective_time: '20260101',
      openfda: { application_number: ['SAMPLE'], generic_name: [name], route: [route] },
    });
    if (!label) throw new Error(`Sample label was skipped: name=${name}`);
    await upsertLabel(pool, label, { provisional: true });
  }
}
