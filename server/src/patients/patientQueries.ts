import {
  getDefaultLimits,
  THRESHOLD_METRICS,
  type AlertSettings,
  type PatientProfile,
  type ProfileInput,
  type ProfilePatch,
  type Threshold,
  type ThresholdMetric,
} from '@cleartide/core';
import { executeStatement, queryRow, type Database } from '../db/query';
import { selectCurrentMachineLink } from '../machines/machineQueries';
import { getZoneOffsetMinutes } from './timeZones';

export const PATIENT_PHONE_SQL = `coalesce(nullif(patients.contact_phone, ''), users.phone)`;

/** `thresholds` holds only the clinic's overrides. */
export interface LockedPatient extends AlertSettings {
  id: string;
  clinicId: string;
  timeZone: string;
}

export function lockPatient(database: Database, patientId: string) {
  return queryRow<LockedPatient>(
    database,
    `SELECT id, clinic_id AS "clinicId", time_zone AS "timeZone", dry_weight_kg AS "dryWeightKg", thresholds
       FROM patients WHERE id = $1 FOR NO KEY UPDATE`,
    [patientId]
  );
}

export function getThreshold(
  patientId: string,
  metric: ThresholdMetric,
  overrides: AlertSettings['thresholds']
): Threshold {
  const override = overrides.find((threshold) => threshold.metric === metric);
  return override
    ? { patientId, ...override, setBy: 'clinic' }
    : { patientId, metric, ...getDefaultLimits(metric), setBy: 'default' };
}

export async function selectProfile(
  database: Database,
  patientId: string
): Promise<PatientProfile> {
  const row = await queryRow<Omit<PatientProfile, 'utcOffsetMinutes' | 'machine'>>(
    database,
    `SELECT patients.id AS "userId", display_name AS "displayName", email, ${PATIENT_PHONE_SQL} AS phone,
            birth_date AS "birthDate", sex, modality, dialysis_start AS "dialysisStart",
            dry_weight_kg AS "dryWeightKg", dry_weight_set_by AS "dryWeightSetBy",
            clinic_id AS "clinicId", clinic_id AS "careTeamId", clinics.name AS "clinicName",
            clinics.phone AS "clinicPhone", time_zone AS "timeZone", thresholds,
            closed_at IS NOT NULL AS closed
       FROM patients JOIN users USING (id) JOIN clinics ON clinics.id = clinic_id
      WHERE patients.id = $1`,
    [patientId]
  );
  return {
    ...row,
    utcOffsetMinutes: getZoneOffsetMinutes(row.timeZone, Date.now()),
    thresholds: THRESHOLD_METRICS.map((metric) => getThreshold(patientId, metric, row.thresholds)),
    machine: (await selectCurrentMachineLink(database, patientId)) ?? null,
  };
}

/** Returns `false` when the user already has a profile. */
export async function insertPatient(
  database: Database,
  userId: string,
  clinicId: string,
  input: ProfileInput
) {
  const rowCount = await executeStatement(
    database,
    `INSERT INTO patients (id, clinic_id, birth_date, sex, modality, dialysis_start, dry_weight_kg,
                           time_zone, contact_phone)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) ON CONFLICT (id) DO NOTHING`,
    [
      userId,
      clinicId,
      input.birthDate,
      input.sex,
      input.modality,
      input.dialysisStart,
      input.dryWeightKg,
      input.timeZone,
      input.contactPhone ?? '',
    ]
  );
  return rowCount === 1;
}

export async function updatePatientDetails(
  database: Database,
  patientId: string,
  patch: ProfilePatch
) {
  await executeStatement(
    database,
    `UPDATE patients
        SET birth_date = coalesce($2, birth_date), sex = coalesce($3, sex),
            modality = coalesce($4, modality), dialysis_start = coalesce($5, dialysis_start),
            time_zone = coalesce($6, time_zone), contact_phone = coalesce($7, contact_phone)
      WHERE id = $1`,
    [
      patientId,
      patch.birthDate,
      patch.sex,
      patch.modality,
      patch.dialysisStart,
      patch.timeZone,
      patch.contactPhone,
    ]
  );
}

export async function updateDryWeight(
  database: Database,
  patientId: string,
  dryWeightKg: number,
  setBy: PatientProfile['dryWeightSetBy']
) {
  await executeStatement(
    database,
    'UPDATE patients SET dry_weight_kg = $2, dry_weight_set_by = $3 WHERE id = $1',
    [patientId, dryWeightKg, setBy]
  );
}

export async function updateThresholds(
  database: Database,
  patientId: string,
  overrides: AlertSettings['thresholds']
) {
  await executeStatement(database, 'UPDATE patients SET thresholds = $2 WHERE id = $1', [
    patientId,
    JSON.stringify(overrides),
  ]);
}
