import type { PatientOverview } from '@cleartide/core';
import { WAITING_SINCE_SQL } from '../consult/messageQueries';
import { queryRows, type Database } from '../db/query';
import { PATIENT_PHONE_SQL } from '../patients/patientQueries';
import { getTodayInZone } from '../patients/timeZones';

export interface PatientStatus extends Omit<PatientOverview, 'reasons'> {
  joinedAt: string;
  waitingSince: string | null;
  /** The last upload, or else the time at which the machine was linked. */
  machineSilentSince: string | null;
}

/** Zone names are resolved in Node only, because PostgreSQL may not know every name that phones send. */
async function mapZonesToToday(database: Database, clinicId: string) {
  const zones = await queryRows<{ name: string }>(
    database,
    'SELECT DISTINCT time_zone AS name FROM patients WHERE clinic_id = $1',
    [clinicId]
  );
  return Object.fromEntries(zones.map(({ name }) => [name, getTodayInZone(name)]));
}

/** Every subquery reads the newest end of an index, so the cost does not grow with history. */
export async function selectPatientStatuses(database: Database, clinicId: string) {
  const ofPatient = 'patient_id = patients.id AND NOT deleted';
  const newestOfWeek = `measured_at > now() - interval '7 days' ORDER BY measured_at DESC LIMIT 1`;
  return queryRows<PatientStatus>(
    database,
    `SELECT patients.id AS "patientId", display_name AS "displayName", email, ${PATIENT_PHONE_SQL} AS phone,
            birth_date AS "birthDate", modality, dry_weight_kg AS "dryWeightKg",
            closed_at IS NOT NULL AS closed, today, patients.created_at AS "joinedAt",
            greatest((SELECT max(measured_at) FROM vitals WHERE ${ofPatient}),
                     (SELECT max(measured_at) FROM exchanges WHERE ${ofPatient}),
                     (SELECT max(measured_at) FROM labs WHERE ${ofPatient})) AS "lastRecordAt",
            (SELECT json_build_object('systolic', systolic, 'diastolic', diastolic) FROM vitals
              WHERE ${ofPatient} AND coalesce(systolic, diastolic) IS NOT NULL
                AND ${newestOfWeek}) AS "lastPressure",
            (SELECT weight_kg FROM vitals
              WHERE ${ofPatient} AND weight_kg IS NOT NULL AND ${newestOfWeek}) AS "lastWeightKg",
            (SELECT json_build_object('day', local_day, 'ufMl', sum(uf_ml)) FROM exchanges
              WHERE ${ofPatient} AND local_day < today
              GROUP BY local_day ORDER BY local_day DESC LIMIT 1) AS "lastFullDayUf",
            ${WAITING_SINCE_SQL} AS "waitingSince",
            machine_serial AS "machineSerial",
            coalesce(last_upload_at, machine_links.created_at) AS "machineSilentSince"
       FROM patients
       JOIN users USING (id)
      CROSS JOIN LATERAL (SELECT coalesce(($2::jsonb ->> time_zone)::date, current_date) AS today) AS clock
       LEFT JOIN machine_links ON machine_links.patient_id = patients.id AND until IS NULL
      WHERE patients.clinic_id = $1`,
    [clinicId, await mapZonesToToday(database, clinicId)]
  );
}
