import {
  extractReadings,
  isLabTest,
  VITAL_METRIC_FIELDS,
  type Metric,
  type PatientRecord,
  type Reading,
  type RecordKind,
} from '@cleartide/core';
import { queryRows, type Database } from '../db/query';
import { RECORD_COLUMNS, RECORD_TABLES } from '../records/recordTables';

/** Returns the table that holds a metric, and the condition on the rows that carry it. */
function locateMetric(metric: Exclude<Metric, 'dailyUf'>): { kind: RecordKind; condition: string } {
  if (metric === 'effluent') return { kind: 'exchanges', condition: 'effluent IS NOT NULL' };
  if (isLabTest(metric)) return { kind: 'labs', condition: `test = '${metric}'` };
  const column = RECORD_COLUMNS.vitals[VITAL_METRIC_FIELDS[metric]];
  return { kind: 'vitals', condition: `${column} IS NOT NULL` };
}

/**
 * Returns the UF total of `day`, by default the latest day that has sessions, as a reading that
 * points at the day's last session. The list is empty for a day without sessions.
 */
export function selectDailyUfReadings(database: Database, patientId: string, day?: string) {
  return queryRows<Reading>(
    database,
    `SELECT 'dailyUf' AS metric, sum(uf_ml) OVER () AS value, 'exchange' AS "sourceType",
            id AS "sourceId", written_time AS "measuredAt"
       FROM exchanges
      WHERE patient_id = $1 AND NOT deleted AND local_day = coalesce(
              $2, (SELECT max(local_day) FROM exchanges WHERE patient_id = $1 AND NOT deleted))
      ORDER BY measured_at DESC, id DESC LIMIT 1`,
    [patientId, day]
  );
}

/** Returns every reading of `metric` at its latest measurement time. */
export async function selectLatestReadings(
  database: Database,
  patientId: string,
  metric: Metric
): Promise<Reading[]> {
  if (metric === 'dailyUf') return selectDailyUfReadings(database, patientId);

  const { kind, condition } = locateMetric(metric);
  const filter = `patient_id = $1 AND NOT deleted AND ${condition}`;
  const records = await queryRows<PatientRecord>(
    database,
    `${RECORD_TABLES[kind].selectSql}
      WHERE ${filter} AND measured_at = (
              SELECT measured_at FROM ${kind} WHERE ${filter} ORDER BY measured_at DESC LIMIT 1)
      ORDER BY id`,
    [patientId]
  );
  return records.flatMap(extractReadings).filter((reading) => reading.metric === metric);
}
