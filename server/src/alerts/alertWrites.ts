import {
  getAlertSubject,
  getRecordTime,
  isUrgentMetric,
  type Finding,
  type PatientRecord,
  type Reading,
  type Resolution,
} from '@cleartide/core';
import { executeStatement, queryIds, type Database } from '../db/query';
import { requireFound } from '../http/errors';
import { ALERT_COLUMNS, queryAlerts } from './alertQueries';

const UPSERT_SQL = `INSERT INTO alerts (patient_id, metric, subject, urgent, value, rule, limit_value,
                      lab_unit, source_type, source_id, written_time, state, resolution)
  VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
  ON CONFLICT (patient_id, metric, subject) DO UPDATE
     SET value = excluded.value, rule = excluded.rule, limit_value = excluded.limit_value,
         lab_unit = excluded.lab_unit, source_id = excluded.source_id,
         written_time = excluded.written_time`;

function getUpsertValues(patientId: string, finding: Finding, resolution: Resolution | null) {
  const { metric, value, rule, limit, labUnit, sourceType, sourceId, measuredAt } = finding;
  const identity = [patientId, metric, getAlertSubject(finding), isUrgentMetric(metric)];
  const facts = [value, rule, limit, labUnit, sourceType, sourceId, measuredAt];
  return [...identity, ...facts, resolution ? 'resolved' : 'open', resolution];
}

async function writeAlert(database: Database, sql: string, values: unknown[]) {
  const [alert] = await queryAlerts(database, `${sql} RETURNING ${ALERT_COLUMNS}`, values);
  return requireFound(alert);
}

/** Stores a finding as new: an earlier alert of its subject loses its acknowledgement and review. */
export function raiseAlert(
  database: Database,
  patientId: string,
  finding: Finding,
  resolution: Resolution | null
) {
  return writeAlert(
    database,
    `${UPSERT_SQL}, state = excluded.state, resolution = excluded.resolution, retracted = false,
       notified = false, acknowledged_at = NULL, reviewed_at = NULL, reviewed_by = NULL,
       created_at = excluded.created_at`,
    getUpsertValues(patientId, finding, resolution)
  );
}

/** Stores a finding. An earlier alert of its subject takes the new values and keeps its state. */
export function upsertAlert(
  database: Database,
  patientId: string,
  finding: Finding,
  resolution: Resolution | null
) {
  return writeAlert(database, UPSERT_SQL, getUpsertValues(patientId, finding, resolution));
}

export async function resolveAlert(database: Database, alertId: string, resolution: Resolution) {
  const sql = `UPDATE alerts SET state = 'resolved', resolution = $2 WHERE id = $1`;
  await executeStatement(database, sql, [alertId, resolution]);
}

/** Gives a record's alerts, resolved ones included, its corrected time. A daily total keeps its day. */
export async function updateAlertTimes(database: Database, record: PatientRecord) {
  const rowCount = await executeStatement(
    database,
    `UPDATE alerts SET written_time = $3
      WHERE patient_id = $1 AND source_id = $2 AND metric <> 'dailyUf' AND written_time <> $3`,
    [record.patientId, record.id, getRecordTime(record)]
  );
  return rowCount > 0;
}

/** Claims the notice of each alert that has had none, and returns their ids. */
export function claimAlertNotices(database: Database, alertIds: string[]) {
  return queryIds(
    database,
    `UPDATE alerts SET notified = true WHERE id = ANY($1) AND NOT notified RETURNING id`,
    [alertIds]
  );
}

/** Marks the alert of a reading that was deleted or corrected. Returns whether it had one. */
export async function retractAlert(database: Database, patientId: string, reading: Reading) {
  const rowCount = await executeStatement(
    database,
    'UPDATE alerts SET retracted = true WHERE patient_id = $1 AND metric = $2 AND subject = $3',
    [patientId, reading.metric, getAlertSubject(reading)]
  );
  return rowCount > 0;
}

/** Leaves the alert unchanged when it was raised again after `seenCreatedAt`. */
export function acknowledgeAlert(database: Database, alertId: string, seenCreatedAt = 'infinity') {
  return writeAlert(
    database,
    `UPDATE alerts
        SET acknowledged_at = CASE WHEN created_at <= $2 THEN coalesce(acknowledged_at, now())
                                   ELSE acknowledged_at END,
            state = CASE WHEN created_at <= $2 AND state = 'open' THEN 'acknowledged' ELSE state END
      WHERE id = $1`,
    [alertId, seenCreatedAt]
  );
}

/** Keeps the first reviewer, and leaves an alert that was raised again after `seenCreatedAt`. */
export function reviewAlert(
  database: Database,
  alertId: string,
  staffId: string,
  seenCreatedAt = 'infinity'
) {
  return writeAlert(
    database,
    `UPDATE alerts
        SET reviewed_at = coalesce(reviewed_at, CASE WHEN created_at <= $3 THEN now() END),
            reviewed_by = coalesce(reviewed_by, CASE WHEN created_at <= $3 THEN $2::uuid END)
      WHERE id = $1`,
    [alertId, staffId, seenCreatedAt]
  );
}
