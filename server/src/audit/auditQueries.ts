import type { AuditEntry, PageQuery } from '@cleartide/core';
import { executeStatement, queryIds, queryRows, type Database } from '../db/query';
import { loadPage } from '../http/paging';

type NewAuditEntry = Pick<AuditEntry, 'staffId' | 'patientId' | 'action' | 'description'> & {
  clinicId: string;
};

/** Returns `undefined` for a view that is already stored for the current ten-minute period. */
export async function insertAuditEntry(
  database: Database,
  entry: NewAuditEntry
): Promise<string | undefined> {
  const [id] = await queryIds(
    database,
    `INSERT INTO audit_entries (clinic_id, staff_id, patient_id, action, description)
     VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING RETURNING id`,
    [entry.clinicId, entry.staffId, entry.patientId, entry.action, entry.description]
  );
  return id;
}

export async function deleteAuditEntry(database: Database, id: string) {
  await executeStatement(database, 'DELETE FROM audit_entries WHERE id = $1', [id]);
}

export function selectAuditPage(
  database: Database,
  clinicId: string,
  query: PageQuery & { patientId?: string }
) {
  const { patientId } = query;
  return loadPage<AuditEntry>(
    query,
    (entry) => entry.createdAt,
    (pageValues) =>
      queryRows(
        database,
        `SELECT id, staff_id AS "staffId", patient_id AS "patientId", action, description,
              (SELECT display_name FROM users WHERE users.id = staff_id) AS "staffName",
              (SELECT display_name FROM users WHERE users.id = patient_id) AS "patientName",
              created_at AS "createdAt"
         FROM audit_entries
        WHERE clinic_id = $4 AND (created_at, id) < ($1, $2) ${patientId ? 'AND patient_id = $5' : ''}
        ORDER BY created_at DESC, id DESC LIMIT $3`,
        [...pageValues, clinicId, ...(patientId ? [patientId] : [])]
      )
  );
}
