import type { SamplePatient } from './types';

function createProfile(
  displayName: string,
  sex: SamplePatient['profile']['sex'],
  birthDate: string,
  modality: SamplePatient['profile']['modality'],
  dialysisStart: string,
  dryWeightKg: number
): SamplePatient['profile'] {
  return { displayName, sex, birthDate, modality, dialysisStart, dryWeightKg };
}

export const MACHINE_PATIENT = {
  email: 'robert@example.org',
  profile: createProfile('Robert Hayes', 'male', '1966-11-02', 'APD', '2023-09-11', 82),
  machineSerial: 'CY-204817',
  careRecords: [
    {
      type: 'assessment',
      daysAgo: 9,
      body: 'Monthly review. The cycler is running well and your blood results are steady. Keep the same programme.',
    },
  ],
} satisfies SamplePatient;

export const SPANISH_PATIENT: SamplePatient = {
  email: 'lucia@example.org',
  profile: createProfile('Lucía Hernández', 'female', '1961-07-24', 'CAPD', '2024-01-15', 58.5),
  preferences: { language: 'es' },
  vitalOverrides: { 0: { tempC: 37.7, pulse: 92 } },
  latestExchangeOverrides: {
    effluent: 'cloudy',
    drainMl: 2020,
    notes: 'Me duele un poco el vientre.',
  },
};

export const CHINESE_PATIENT: SamplePatient = {
  email: 'weiming@example.org',
  profile: createProfile('陈伟明', 'male', '1957-01-30', 'CAPD', '2022-10-03', 66),
  preferences: { language: 'zh' },
  hasDiabetes: true,
  careRecords: [
    { type: 'advice', daysAgo: 12, body: '每天检查出口处，保持干燥，并用胶布固定好导管。' },
  ],
  messages: [
    {
      hoursAgo: 1.5,
      senderRole: 'patient',
      unread: true,
      text: '护士您好，出口处有一点发红，不痛，也没有脓。需要来门诊吗？',
    },
  ],
};

/** With the main patient, these give the worklist every kind of reason. */
export const OTHER_PATIENTS: SamplePatient[] = [
  MACHINE_PATIENT,
  SPANISH_PATIENT,
  CHINESE_PATIENT,
  {
    email: 'samuel@example.org',
    profile: createProfile('Samuel Adeyemi', 'male', '1972-05-09', 'APD', '2025-02-17', 88),
    machineSerial: 'CY-209364',
    labPanels: [
      { daysAgo: 57 },
      { daysAgo: 29, values: { potassium: 5.2 } },
      { daysAgo: 1, values: { potassium: 5.9 } },
    ],
  },
  {
    email: 'dorothy@example.org',
    profile: createProfile('Dorothy Walsh', 'female', '1945-09-14', 'CAPD', '2023-03-20', 71),
    preferences: { units: { weight: 'lb', temperature: '°F', glucose: 'mg/dL' } },
    hasDiabetes: true,
    vitalOverrides: {
      0: { weightKg: 73.6, systolic: 156 },
      1: { weightKg: 72.9 },
      2: { weightKg: 72.3 },
      3: { weightKg: 71.8 },
    },
    messages: [
      {
        hoursAgo: 0.6,
        senderRole: 'patient',
        unread: true,
        text: 'My shoes feel tight and my ankles are puffy. Should I use a stronger bag?',
      },
    ],
  },
  {
    email: 'priya@example.org',
    profile: createProfile('Priya Raman', 'female', '1983-12-05', 'CAPD', '2025-06-02', 54),
    hadNegativeUfYesterday: true,
    vitalOverrides: { 0: { weightKg: 55.1 } },
  },
  {
    email: 'harold@example.org',
    profile: createProfile('Harold Fischer', 'male', '1942-04-27', 'CAPD', '2022-06-13', 76.5),
    missedDaysAgo: [0, 1, 2, 3, 11, 17, 18, 30, 52],
  },
  {
    email: 'carlos@example.org',
    profile: createProfile('Carlos Mendoza', 'male', '1969-08-19', 'APD', '2024-08-26', 79),
    preferences: { language: 'es' },
    hasDiabetes: true,
    machineSerial: 'CY-198352',
    missedUploadCount: 3,
  },
  {
    email: 'xiuying@example.org',
    profile: createProfile('王秀英', 'female', '1959-02-11', 'APD', '2023-11-27', 52),
    preferences: { language: 'zh' },
    machineSerial: 'CY-211046',
  },
  {
    email: 'grace@example.org',
    profile: createProfile('Grace O’Connor', 'female', '1977-10-21', 'CAPD', '2025-04-07', 67.5),
    preferences: { units: { bagLabels: 'uk' } },
    labPanels: [
      { daysAgo: 70, values: { hemoglobin: 94 } },
      { daysAgo: 42, values: { hemoglobin: 102 } },
      { daysAgo: 14 },
    ],
  },
  {
    email: 'thomas@example.org',
    profile: createProfile('Thomas Nguyen', 'male', '1990-06-16', 'APD', '2025-08-18', 70),
    machineSerial: 'CY-215730',
    missedDaysAgo: [8, 27],
    messages: [
      { hoursAgo: 51, senderRole: 'patient', text: 'Can I move my review to an afternoon?' },
      { hoursAgo: 50, senderRole: 'clinician', text: 'Of course. I have booked you in at 3 pm.' },
    ],
  },
];
