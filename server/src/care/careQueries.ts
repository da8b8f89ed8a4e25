import type { CareRecord, CareRecordInput, PageQuery } from '@cleartide/core';
import type { Actor } from '../access/policy';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
} from '../db/query';
import { loadPage } from '../http/paging';

/** `readerSql` is the SQL expression for the user whose read state is reported. */
function listColumns(readerSql: string): string {
  return `id, patient_id AS "patientId", type,
    (SELECT display_name FROM users WHERE users.id = author_id) AS "authorName",
    body, regimen, medications, exchanges, published_at AS "publishedAt", withdrawn_at AS "withdrawnAt",
    EXISTS (SELECT FROM care_records AS later
             WHERE later.patient_id = care_records.patient_id AND later.type = care_records.type
               AND later.published_at > care_records.published_at
               AND later.withdrawn_at IS NOT NULL) AS "hasWithdrawnSuccessor",
    EXISTS (SELECT FROM care_record_reads
             WHERE care_record_id = care_records.id AND user_id = ${readerSql}) AS read`;
}

/** A withdrawn record may be another patient's, posted in error, so only staff see it. */
export function selectCareRecordPage(
  database: Database,
  patientId: string,
  actor: Actor,
  query: PageQuery
) {
  const isStaff = actor.role === 'clinician';
  return loadPage<CareRecord>(
    query,
    (record) => record.publishedAt,
    (pageValues) =>
      queryRows(
        database,
        `SELECT ${listColumns('$5')} FROM care_records
        WHERE patient_id = $4 AND (published_at, id) < ($1, $2) AND ($6 OR withdrawn_at IS NULL)
        ORDER BY published_at DESC, id DESC LIMIT $3`,
        [...pageValues, patientId, isStaff ? patientId : actor.userId, isStaff]
      )
  );
}

/** Returns the stored record for a repeated id, or `undefined` when the id is another patient's. */
export function insertCareRecord(
  database: Database,
  patientId: string,
  authorId: string,
  { id, type, body, regimen, medications, exchanges }: CareRecordInput & { id?: string }
) {
  const sortedExchanges = exchanges.toSorted((first, second) =>
    first.time.localeCompare(second.time)
  );
  return queryOptionalRow<CareRecord>(
    database,
    `INSERT INTO care_records (id, patient_id, author_id, type, body, regimen, medications, exchanges)
     VALUES (coalesce($1, gen_random_uuid()), $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (id) DO UPDATE SET type = care_records.type WHERE care_records.patient_id = $2
     RETURNING ${listColumns('patient_id')}`,
    [
      id,
      patientId,
      authorId,
      type,
      body,
      regimen,
      JSON.stringify(medications),
      JSON.stringify(sortedExchanges),
    ]
  );
}

/** When `id` is the current prescription, marks the one that will take its place as unread. */
async function markReinstatedPrescriptionUnread(database: Database, id: string) {
  await executeStatement(
    database,
    `WITH newest AS (
       SELECT array_agg(id ORDER BY published_at DESC, id DESC) AS ids FROM care_records
        WHERE patient_id = (SELECT patient_id FROM care_records WHERE id = $1)
          AND type = 'prescription' AND withdrawn_at IS NULL)
     DELETE FROM care_record_reads USING newest WHERE ids[1] = $1 AND care_record_id = ids[2]`,
    [id]
  );
}

export async function withdrawCareRecord(database: Database, id: string) {
  await markReinstatedPrescriptionUnread(database, id);
  return queryRow<CareRecord>(
    database,
    `UPDATE care_records SET withdrawn_at = coalesce(withdrawn_at, now()) WHERE id = $1
     RETURNING ${listColumns('patient_id')}`,
    [id]
  );
}

export async function markCareRecordRead(database: Database, id: string, userId: string) {
  await executeStatement(
    database,
    'INSERT INTO care_record_reads (care_record_id, user_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [id, userId]
  );
}
