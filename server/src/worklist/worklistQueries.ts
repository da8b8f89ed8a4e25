import type { PatientOverview } from '@cleartide/core';
import { WAITING_SINCE_SQL } from '../consult/messageQueries';
import { queryRows, type Database } from '../db/query';
import { PATIENT_PHONE_SQL } from '../patients/patientQueries';
import { getTodayInZone } from '../patients/timeZones';

type LatestReadings = Pick<PatientOverview, 'lastRecordAt' | 'lastPressure' | 'lastWeightKg'>;

export interface PatientStatus extends Omit<PatientOverview, 'reasons' | keyof LatestReadings> {
  /** The last record, or else the time of joining. It is null after a recent exchange. */
  silentSince: string | null;
  waitingSince: string | null;
  /** The last upload, or else the time at which the machine was linked. */
  machineSilentSince: string | null;
}

const OF_PATIENT_SQL = 'patient_id = patients.id AND NOT deleted';
const LAST_RECORD_AT_SQL = `greatest((SELECT max(measured_at) FROM vitals WHERE ${OF_PATIENT_SQL}),
  (SELECT max(measured_at) FROM exchanges WHERE ${OF_PATIENT_SQL}),
  (SELECT max(measured_at) FROM labs WHERE ${OF_PATIENT_SQL}))`;

/** Zone names are resolved in Node only, because PostgreSQL may not know every name that phones send. */
async function mapZonesToToday(database: Database, clinicId: string) {
  const zones = await queryRows<{ name: string }>(
    database,
    'SELECT DISTINCT time_zone AS name FROM patients WHERE clinic_id = $1',
    [clinicId]
  );
  return Object.fromEntries(zones.map(({ name }) => [name, getTodayInZone(name)]));
}

/**
 * Returns what ranks and finds a clinic's patients. Every subquery reads the newest end of an index.
 * Most patients have an exchange after `recentSince`, so their other records need no lookup.
 */
export async function selectPatientStatuses(
  database: Database,
  clinicId: string,
  recentSince: Date
) {
  return queryRows<PatientStatus>(
    database,
    `SELECT patients.id AS "patientId", display_name AS "displayName", email, ${PATIENT_PHONE_SQL} AS phone,
            birth_date AS "birthDate", modality, dry_weight_kg AS "dryWeightKg",
            closed_at IS NOT NULL AS closed, today,
            CASE WHEN (SELECT max(measured_at) FROM exchanges WHERE ${OF_PATIENT_SQL}) > $3 THEN NULL
                 ELSE coalesce(${LAST_RECORD_AT_SQL}, patients.created_at) END AS "silentSince",
            (SELECT json_build_object('day', local_day, 'ufMl', sum(uf_ml)) FROM exchanges
              WHERE ${OF_PATIENT_SQL} AND local_day < today
              GROUP BY local_day ORDER BY local_day DESC LIMIT 1) AS "lastFullDayUf",
            ${WAITING_SINCE_SQL} AS "waitingSince",
            machine_serial AS "machineSerial",
            coalesce(last_upload_at, machine_links.created_at) AS "machineSilentSince"
       FROM patients
       JOIN users USING (id)
      CROSS JOIN LATERAL (SELECT coalesce(($2::jsonb ->> time_zone)::date, current_date) AS today) AS clock
       LEFT JOIN machine_links ON machine_links.patient_id = patients.id AND until IS NULL
      WHERE patients.clinic_id = $1`,
    [clinicId, await mapZonesToToday(database, clinicId), recentSince]
  );
}

/** Returns one row for each of `patientIds`, in the same order. */
export function selectLatestReadings(database: Database, patientIds: string[]) {
  const newestOfWeek = `measured_at > now() - interval '7 days' ORDER BY measured_at DESC LIMIT 1`;
  return queryRows<LatestReadings>(
    database,
    `SELECT ${LAST_RECORD_AT_SQL} AS "lastRecordAt",
            (SELECT json_build_object('systolic', systolic, 'diastolic', diastolic) FROM vitals
              WHERE ${OF_PATIENT_SQL} AND coalesce(systolic, diastolic) IS NOT NULL
                AND ${newestOfWeek}) AS "lastPressure",
            (SELECT weight_kg FROM vitals
              WHERE ${OF_PATIENT_SQL} AND weight_kg IS NOT NULL AND ${newestOfWeek}) AS "lastWeightKg"
       FROM unnest($1::uuid[]) WITH ORDINALITY AS patients (id, ordinal)
      ORDER BY ordinal`,
    [patientIds]
  );
}
