import {
  describeAlert,
  getDayAtOffset,
  getUtcOffsetMinutes,
  type Alert,
  type PageQuery,
} from '@cleartide/core';
import { queryRows, type Database } from '../db/query';
import { loadPage } from '../http/paging';
import { englishFormatter } from '../http/requestLanguage';

type AlertRow = Omit<Alert, 'ruleText'>;

export const ALERT_COLUMNS = `alerts.id, patient_id AS "patientId", metric, value, rule,
  limit_value AS "limit", lab_unit AS "labUnit", urgent, source_type AS "sourceType",
  source_id AS "sourceId", written_time AS "measuredAt", state, resolution, retracted,
  acknowledged_at AS "acknowledgedAt", reviewed_at AS "reviewedAt",
  (SELECT display_name FROM users WHERE users.id = reviewed_by) AS "reviewedBy",
  alerts.created_at AS "createdAt"`;

/** `ruleText` is worded on every read, because "so far today" ends when the day does. */
function addRuleText(row: AlertRow): Alert {
  const offsetMinutes = row.sourceType === 'lab' ? 0 : getUtcOffsetMinutes(row.measuredAt);
  const { title, value, rule } = describeAlert(
    row,
    getDayAtOffset(Date.now(), offsetMinutes),
    englishFormatter
  );
  return { ...row, ruleText: value ? `${title}: ${value}. ${rule}.` : `${title}. ${rule}.` };
}

/** Runs a statement that selects or returns `ALERT_COLUMNS`. */
export async function queryAlerts(database: Database, sql: string, values: unknown[]) {
  return (await queryRows<AlertRow>(database, sql, values)).map(addRuleText);
}

export function selectAlertPage(
  database: Database,
  patientId: string,
  query: PageQuery & { active?: boolean },
  isStaff: boolean
) {
  const awaitsCaller = isStaff
    ? 'reviewed_at IS NULL'
    : 'acknowledged_at IS NULL AND NOT retracted';
  const filter = query.active ? `AND (state <> 'resolved' OR (urgent AND ${awaitsCaller}))` : '';
  return loadPage<Alert>(
    query,
    (alert) => alert.createdAt,
    (pageValues) =>
      queryAlerts(
        database,
        `SELECT ${ALERT_COLUMNS} FROM alerts
        WHERE patient_id = $4 AND (created_at, id) < ($1, $2) ${filter}
        ORDER BY created_at DESC, id DESC LIMIT $3`,
        [...pageValues, patientId]
      )
  );
}

export function selectAlertsByIds(database: Database, ids: string[]) {
  return queryAlerts(database, `SELECT ${ALERT_COLUMNS} FROM alerts WHERE id = ANY($1)`, [ids]);
}

export function selectUnresolvedAlerts(database: Database, patientId: string) {
  return queryAlerts(
    database,
    `SELECT ${ALERT_COLUMNS} FROM alerts WHERE patient_id = $1 AND state <> 'resolved'`,
    [patientId]
  );
}

/** Returns a clinic's alerts that await review. An urgent one does even after it is resolved. */
export function selectUnreviewedAlerts(database: Database, clinicId: string) {
  return queryAlerts(
    database,
    `SELECT ${ALERT_COLUMNS} FROM alerts JOIN patients ON patients.id = patient_id
      WHERE clinic_id = $1 AND reviewed_at IS NULL AND (urgent OR state <> 'resolved')`,
    [clinicId]
  );
}
