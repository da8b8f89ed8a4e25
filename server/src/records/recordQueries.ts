import {
  getLocalDay,
  getRecordTime,
  type DailyUf,
  type LabResult,
  type Page,
  type PatientRecord,
  type RecordByKind,
  type RecordKind,
  type RecordQuery,
} from '@cleartide/core';
import { executeStatement, queryOptionalRow, queryRows, type Database } from '../db/query';
import { loadPage } from '../http/paging';
import { RECORD_TABLES } from './recordTables';

/** Also returns a deleted record, whose `updatedAt` still decides conflicts. */
export function selectRecord<Kind extends RecordKind>(
  database: Database,
  kind: Kind,
  patientId: string,
  id: string
) {
  return queryOptionalRow<RecordByKind[Kind]>(
    database,
    `${RECORD_TABLES[kind].selectSql} WHERE id = $1 AND patient_id = $2`,
    [id, patientId]
  );
}

/** Returns whether the request that created a record carried this `updatedAt`. */
export async function isFirstVersion(
  database: Database,
  kind: RecordKind,
  id: string,
  updatedAt: string
) {
  const sql = `SELECT FROM ${kind} WHERE id = $1 AND first_updated_at = $2`;
  return (await executeStatement(database, sql, [id, new Date(updatedAt).toISOString()])) === 1;
}

/** Returns `false` when the id is another patient's, or is in use and `canReplace` is false. */
export async function upsertRecord(
  database: Database,
  kind: RecordKind,
  record: PatientRecord,
  sentUpdatedAt: string,
  canReplace: boolean
) {
  const { upsertSql, fields } = RECORD_TABLES[kind];
  const time = getRecordTime(record);
  const rowCount = await executeStatement(database, upsertSql, [
    ...fields.map((field) => record[field as keyof PatientRecord]),
    new Date(time).toISOString(),
    getLocalDay(time),
    new Date(sentUpdatedAt).toISOString(),
    canReplace,
  ]);
  return rowCount === 1;
}

export function selectRecordPage<Kind extends RecordKind>(
  database: Database,
  kind: Kind,
  patientId: string,
  query: RecordQuery
): Promise<Page<RecordByKind[Kind]>> {
  const { from = '-infinity', to = 'infinity' } = query;
  // A local day starts at most 14 hours from UTC midnight. The bounds on measured_at follow from
  // those on local_day, and let the index skip the rest of the history.
  return loadPage<RecordByKind[Kind]>(query, getRecordTime, (pageValues) =>
    queryRows(
      database,
      `${RECORD_TABLES[kind].selectSql}
        WHERE patient_id = $4 AND NOT deleted AND (measured_at, id) < ($1, $2)
          AND local_day BETWEEN $5 AND $6
          AND measured_at >= ($5::date - interval '14 hours') AT TIME ZONE 'UTC'
          AND measured_at < ($6::date + interval '38 hours') AT TIME ZONE 'UTC'
        ORDER BY measured_at DESC, id DESC LIMIT $3`,
      [...pageValues, patientId, from, to]
    )
  );
}

/** The cursor of this list is the day on which the next page starts. */
export async function selectDailyUfPage(
  database: Database,
  patientId: string,
  { from = '-infinity', to = 'infinity', cursor = 'infinity', limit }: RecordQuery
): Promise<Page<DailyUf>> {
  const rows = await queryRows<DailyUf>(
    database,
    `SELECT local_day AS day, sum(uf_ml) AS "ufMl" FROM exchanges
      WHERE patient_id = $1 AND NOT deleted AND local_day BETWEEN $2 AND least($3::date, $4::date)
      GROUP BY local_day ORDER BY local_day DESC LIMIT $5`,
    [patientId, from, to, cursor, limit + 1]
  );
  return { items: rows.slice(0, limit), nextCursor: rows[limit]?.day ?? null };
}

/** Leaves `updatedAt` alone, so that a late photo never wins or loses against an edit. */
export async function updateLabPhotos(
  database: Database,
  patientId: string,
  labIds: string[],
  photoFileId: string | null
) {
  const condition = 'WHERE patient_id = $1 AND id = ANY($2)';
  await executeStatement(database, `UPDATE labs SET photo_file_id = $3 ${condition}`, [
    patientId,
    labIds,
    photoFileId,
  ]);
  return queryRows<LabResult>(database, `${RECORD_TABLES.labs.selectSql} ${condition}`, [
    patientId,
    labIds,
  ]);
}
