import type { FamilyLink } from '@cleartide/core';
import {
  executeStatement,
  queryIds,
  queryOptionalRow,
  queryRows,
  type Database,
} from '../db/query';

const LINK_COLUMNS = `id, patient_id AS "patientId", family_user_id AS "familyUserId",
  (SELECT nullif(display_name, '') FROM users WHERE users.id = family_user_id) AS "familyName",
  (SELECT coalesce(email, phone) FROM users WHERE users.id = family_user_id) AS "familyContact",
  relationship, state, invite_code AS "inviteCode", code_expires_at AS "codeExpiresAt"`;

/** `$1` is the user who ends the link: its patient or its relative. */
const REVOKE_SQL = `UPDATE family_links
     SET state = 'revoked', invite_code = NULL, revoked_by = coalesce(revoked_by, $1)
   WHERE $1 IN (patient_id, family_user_id)`;

/** Returns the active links and the pending invite, unless it has expired. */
export function selectCurrentLinks(database: Database, patientId: string) {
  return queryRows<FamilyLink>(
    database,
    `SELECT ${LINK_COLUMNS} FROM family_links
      WHERE patient_id = $1 AND (state = 'active' OR (state = 'pending' AND code_expires_at > now()))
      ORDER BY code_expires_at DESC`,
    [patientId]
  );
}

export async function deletePendingInvite(database: Database, patientId: string) {
  await executeStatement(
    database,
    `DELETE FROM family_links WHERE patient_id = $1 AND state = 'pending'`,
    [patientId]
  );
}

/** Returns `undefined` when another invite already has this code. */
export function insertInvite(database: Database, patientId: string, inviteCode: string) {
  return queryOptionalRow<FamilyLink>(
    database,
    `INSERT INTO family_links (patient_id, invite_code, code_expires_at)
     VALUES ($1, $2, now() + interval '48 hours') ON CONFLICT (invite_code) DO NOTHING
     RETURNING ${LINK_COLUMNS}`,
    [patientId, inviteCode]
  );
}

export async function findInvitingPatientId(
  database: Database,
  inviteCode: string
): Promise<string | undefined> {
  const sql =
    'SELECT patient_id AS id FROM family_links WHERE invite_code = $1 AND code_expires_at > now()';
  return (await queryIds(database, sql, [inviteCode]))[0];
}

/** Returns `undefined` when someone else has used the invite first. */
export function activateLink(
  database: Database,
  inviteCode: string,
  familyUserId: string,
  relationship: string
) {
  return queryOptionalRow<FamilyLink>(
    database,
    `UPDATE family_links
        SET state = 'active', invite_code = NULL, family_user_id = $2, relationship = $3,
            linked_at = clock_timestamp()
      WHERE invite_code = $1 RETURNING ${LINK_COLUMNS}`,
    [inviteCode, familyUserId, relationship]
  );
}

export function revokeLink(database: Database, userId: string, linkId: string) {
  return queryOptionalRow<FamilyLink>(
    database,
    `${REVOKE_SQL} AND id = $2 RETURNING ${LINK_COLUMNS}`,
    [userId, linkId]
  );
}

export async function revokeLinksOfUser(database: Database, userId: string) {
  await executeStatement(database, REVOKE_SQL, [userId]);
}
