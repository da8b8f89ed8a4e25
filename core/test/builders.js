import { buildRecord, VITAL_FIELDS } from '@cleartide/core';
import { buildExchange, buildLab, buildVitals } from '../../test/support/inputs';

const PATIENT_ID = '6f1f6f0e-0000-4000-8000-000000000001';
const EMPTY_VITALS = Object.fromEntries(VITAL_FIELDS.map((field) => [field, null]));

export const DEFAULT_SETTINGS = { dryWeightKg: 60, thresholds: [] };

export function buildVitalRecord(takenAt, fields) {
  return buildRecord('vitals', buildVitals({ ...EMPTY_VITALS, takenAt, ...fields }), PATIENT_ID);
}

export function buildSession(startedAt, fields) {
  return { ...buildRecord('exchanges', buildExchange({ startedAt }), PATIENT_ID), ...fields };
}

export function buildLabResult(sampledOn, fields) {
  return buildRecord('labs', buildLab({ sampledOn, ...fields }), PATIENT_ID);
}
