import {
  profileDatesSchema,
  type Formatter,
  type Limits,
  type PatientProfile,
  type ProfileInput,
  type ProfilePatch,
  type ThresholdMetric,
} from '@cleartide/core';
import { applyUserPatch } from '../account/accountService';
import { evaluateLimitChange } from '../alerts/alertEvaluation';
import { findClinicIdByJoinCode } from '../clinics/clinicQueries';
import { runTransaction } from '../db/transaction';
import { ApiError, createFieldError, parseInput } from '../http/errors';
import type { RequestInfo } from '../http/route';
import {
  getThreshold,
  insertPatient,
  selectProfile,
  updateDryWeight,
  updatePatientDetails,
  updateThresholds,
} from './patientQueries';
import type { PatientTransaction } from './patientTransaction';

export async function createProfile(
  { context, clientAddress }: RequestInfo,
  userId: string,
  input: ProfileInput
) {
  const { pool, rateLimits } = context;
  const clinicId = await rateLimits.limitGuess({ subject: userId, clientAddress }, () =>
    findClinicIdByJoinCode(pool, input.clinicCode)
  );
  if (!clinicId) throw createFieldError('clinicCode', { reason: 'clinicCodeInvalid' });

  return runTransaction(pool, async (connection) => {
    await applyUserPatch(connection, userId, { role: 'patient', displayName: input.displayName });
    const isInserted = await insertPatient(connection, userId, clinicId, input);
    if (!isInserted) throw new ApiError('profile_exists');
    return selectProfile(connection, userId);
  });
}

export async function setDryWeight(
  transaction: PatientTransaction,
  dryWeightKg: number,
  setBy: PatientProfile['dryWeightSetBy']
): Promise<void> {
  const { database, patient } = transaction;
  await updateDryWeight(database, patient.id, dryWeightKg, setBy);
  await evaluateLimitChange({ ...transaction, patient: { ...patient, dryWeightKg } }, 'weight');
  transaction.announceChange('profile');
}

/** Applies a patient's own changes. */
export async function editProfile(
  transaction: PatientTransaction,
  patch: ProfilePatch,
  formatter: Formatter
) {
  const { database, patient } = transaction;
  const current = await selectProfile(database, patient.id);
  parseInput(profileDatesSchema, { ...current, ...patch }, formatter);

  if (patch.dryWeightKg !== undefined && patch.dryWeightKg !== current.dryWeightKg) {
    if (current.dryWeightSetBy === 'clinic')
      throw new ApiError('dry_weight_locked', { field: 'dryWeightKg' });
    await setDryWeight(transaction, patch.dryWeightKg, 'patient');
  }
  await updatePatientDetails(database, patient.id, patch);
  await applyUserPatch(database, patient.id, { displayName: patch.displayName });
  transaction.announceChange('profile');
  return selectProfile(database, patient.id);
}

/** Sets the clinic's limits for a metric. With `null`, the defaults apply again. */
export async function setThreshold(
  transaction: PatientTransaction,
  metric: ThresholdMetric,
  limits: Limits | null
) {
  const { database, patient } = transaction;
  const thresholds = patient.thresholds.filter((threshold) => threshold.metric !== metric);
  if (limits) thresholds.push({ metric, ...limits });

  await updateThresholds(database, patient.id, thresholds);
  await evaluateLimitChange({ ...transaction, patient: { ...patient, thresholds } }, metric);
  transaction.announceChange('profile');
  return getThreshold(patient.id, metric, thresholds);
}
