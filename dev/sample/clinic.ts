import { MAIN_PATIENT } from './mainPatient';
import { CHINESE_PATIENT, MACHINE_PATIENT, OTHER_PATIENTS, SPANISH_PATIENT } from './otherPatients';
import type { SamplePatient } from './types';

export const CLINIC = { name: 'Willow Bay Kidney Centre', phone: '+1 202 555 0142' };

export const NURSE = { displayName: 'Amara Okafor', email: 'nurse@example.org' };
export const DOCTOR = { displayName: 'Dr. Nikhil Shah', email: 'doctor@example.org' };

export const PATIENTS: SamplePatient[] = [MAIN_PATIENT, ...OTHER_PATIENTS];

export const SAMPLE_ADDRESSES = [
  NURSE,
  DOCTOR,
  ...PATIENTS,
  ...PATIENTS.flatMap(({ relative }) => relative ?? []),
].map(({ email }) => email);

export const SAMPLE_LOGINS = [
  { email: MAIN_PATIENT.email, description: 'App: CAPD patient' },
  { email: MAIN_PATIENT.relative.email, description: 'App: her son' },
  { email: MACHINE_PATIENT.email, description: 'App: APD patient with a machine' },
  { email: SPANISH_PATIENT.email, description: 'App: patient with an urgent alert' },
  { email: CHINESE_PATIENT.email, description: 'App: patient who writes in Chinese' },
  { email: NURSE.email, description: 'Console: nurse' },
  { email: DOCTOR.email, description: 'Console: doctor' },
];
