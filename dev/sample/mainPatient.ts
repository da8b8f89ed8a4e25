import { MEDICATIONS, planExchanges, STANDARD_CAPD_PRESCRIPTION } from './prescriptions';
import type { SamplePatient } from './types';

const { amlodipine, furosemide, sevelamer, calcitriol, gentamicin, darbepoetin } = MEDICATIONS;

/** Low potassium two months ago, fluid overload three weeks ago, and high pressure now. */
export const MAIN_PATIENT = {
  email: 'margaret@example.org',
  profile: {
    displayName: 'Margaret Ellis',
    birthDate: '1954-03-18',
    sex: 'female',
    modality: 'CAPD',
    dialysisStart: '2024-05-06',
    dryWeightKg: 64,
  },
  hasDiabetes: true,
  relative: { email: 'daniel@example.org', displayName: 'Daniel Ellis', relationship: 'Son' },
  missedDaysAgo: [44, 45],
  vitalOverrides: {
    0: { systolic: 166, diastolic: 92 },
    1: { systolic: 151, diastolic: 88 },
    19: { weightKg: 64.7 },
    20: { weightKg: 65.2 },
    21: { weightKg: 65.8, systolic: 152 },
    22: { weightKg: 66.4, systolic: 163, diastolic: 94 },
    23: { weightKg: 65.9, systolic: 154 },
    24: { weightKg: 65.4, systolic: 147 },
    25: { weightKg: 64.9 },
  },
  labPanels: [
    { daysAgo: 88 },
    { daysAgo: 61, values: { potassium: 3.3 } },
    { daysAgo: 33, values: { potassium: 3.9, phosphorus: 1.9 } },
    { daysAgo: 5, values: { potassium: 4.2, phosphorus: 1.5, ktv: 1.9 }, hasPhoto: true },
  ],
  prescriptions: [
    STANDARD_CAPD_PRESCRIPTION,
    {
      type: 'prescription',
      daysAgo: 21,
      body: 'We have changed your midday and night bags to take off more fluid. Sevelamer replaces calcium acetate.',
      regimen:
        'CAPD, four exchanges a day of 2 L, with a 2.5% bag at midday and icodextrin overnight.',
      exchanges: planExchanges({ '07:00': 1.5, '12:00': 2.5, '17:00': 1.5, '22:00': 7.5 }),
      medications: [amlodipine, furosemide, sevelamer, calcitriol, gentamicin, darbepoetin],
    },
  ],
  careRecords: [
    {
      type: 'advice',
      daysAgo: 60,
      body: 'Your potassium is a little low. Add one potassium-rich food each day, such as a banana or a baked potato. We will check it again next month.',
    },
    {
      type: 'followup',
      daysAgo: 22,
      body: 'Phoned about your weight, which is 2.4 kg above your dry weight. Your ankles are swollen, but you are not short of breath.\n\nKeep drinks to one litre today. Dr. Shah will see you tomorrow morning.',
    },
    {
      type: 'advice',
      daysAgo: 20,
      body: 'Icodextrin makes some glucose meters read too high. Use only the meter that we gave you, and tell any hospital that you use icodextrin.',
    },
    {
      type: 'assessment',
      daysAgo: 3,
      unread: true,
      body: 'Monthly review. Your weight is back at target and the swelling has gone. The exit site is clean and dry.\n\nKt/V is 1.9 a week, potassium is normal and phosphorus has come down. No change to your prescription. Next review in four weeks.',
    },
  ],
  messages: [
    {
      hoursAgo: 98,
      senderRole: 'patient',
      text: 'My evening bag took nearly 40 minutes to drain. The fluid was clear. Is that all right?',
    },
    {
      hoursAgo: 97.6,
      senderRole: 'clinician',
      text: 'A slow drain is often a kink in the line, or constipation. Try standing or turning while you drain, and ring us if it happens twice in a row.',
    },
    { hoursAgo: 75, senderRole: 'patient', text: 'Back to 15 minutes today. Thank you, Amara.' },
    {
      hoursAgo: 26,
      senderRole: 'family',
      text: 'Mum is staying with us for a week next month. Can her bags be delivered to our house?',
    },
    {
      hoursAgo: 24.5,
      senderRole: 'clinician',
      unread: true,
      text: 'Yes. Send me the address and the dates two weeks ahead, and I will arrange it with the supplier.',
    },
  ],
} satisfies SamplePatient;
