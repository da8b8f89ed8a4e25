import type { BagStrength, Medication, PlannedExchange } from '@cleartide/core';
import type { SamplePatient, SamplePrescription } from './types';

function createMedication(
  name: string,
  dose: string,
  frequency: string,
  route = 'oral'
): Medication {
  return { name, genericName: name.toLowerCase(), dose, frequency, route };
}

export const MEDICATIONS = {
  amlodipine: createMedication('Amlodipine', '5 mg', 'Once a day, in the morning'),
  furosemide: createMedication('Furosemide', '80 mg', 'Once a day, in the morning'),
  sevelamer: createMedication('Sevelamer carbonate', '800 mg', 'Three times a day, with meals'),
  calciumAcetate: createMedication('Calcium acetate', '667 mg', 'Three times a day, with meals'),
  calcitriol: createMedication('Calcitriol', '0.25 mcg', 'Once a day'),
  gentamicin: createMedication('Gentamicin', '0.1% cream', 'On the exit site, daily', 'topical'),
  darbepoetin: createMedication('Darbepoetin alfa', '40 mcg', 'Every two weeks', 'subcutaneous'),
};

/** `strengthByTime` maps a clock time to the bag that goes in then. */
export function planExchanges(strengthByTime: Record<string, BagStrength>): PlannedExchange[] {
  return Object.entries(strengthByTime).map(([time, strengthPct]) => ({
    time,
    strengthPct,
    fillMl: 2000,
  }));
}

const { amlodipine, calciumAcetate, calcitriol, gentamicin } = MEDICATIONS;

export const STANDARD_CAPD_PRESCRIPTION: SamplePrescription = {
  type: 'prescription',
  daysAgo: 91,
  regimen: 'CAPD, four exchanges a day of 2 L: three 1.5% bags by day and one 2.5% bag overnight.',
  exchanges: planExchanges({ '07:00': 1.5, '12:00': 1.5, '17:00': 1.5, '22:00': 2.5 }),
  medications: [amlodipine, calciumAcetate, calcitriol, gentamicin],
};

const STANDARD_APD_PRESCRIPTION: SamplePrescription = {
  ...STANDARD_CAPD_PRESCRIPTION,
  regimen: 'APD, five cycles of 2 L of 1.5% over eight hours each night. Dry by day.',
  exchanges: [],
};

export function listPrescriptions({ prescriptions, profile }: SamplePatient) {
  const isCapd = profile.modality === 'CAPD';
  return prescriptions ?? [isCapd ? STANDARD_CAPD_PRESCRIPTION : STANDARD_APD_PRESCRIPTION];
}
