import {
  DEFAULT_UNITS,
  type Contact,
  type Language,
  type Role,
  type User,
  type UserPatch,
} from '@cleartide/core';
import { executeStatement, queryRow, type Database } from '../db/query';

const DEFAULT_NOTICES: User['notices'] = { urgentAlerts: true, otherAlerts: true, messages: true };

export async function selectUser(database: Database, userId: string): Promise<User> {
  const user = await queryRow<User>(
    database,
    `SELECT users.id, role, email, phone, display_name AS "displayName", language, units, notices,
            users.created_at AS "createdAt",
            CASE WHEN link.state = 'active' THEN link.patient_id ELSE patients.id END AS "patientId",
            CASE WHEN link.state = 'active' THEN link.id END AS "familyLinkId",
            coalesce(link.revoked_by <> users.id, false) AS "accessRemoved"
       FROM users
       LEFT JOIN patients ON patients.id = users.id
       LEFT JOIN LATERAL (
              SELECT * FROM family_links WHERE family_user_id = users.id
               ORDER BY linked_at DESC LIMIT 1) AS link ON true
      WHERE users.id = $1`,
    [userId]
  );
  return {
    ...user,
    units: { ...DEFAULT_UNITS, ...user.units },
    notices: { ...DEFAULT_NOTICES, ...user.notices },
  };
}

export async function findOrInsertUser(database: Database, contact: Contact, language: Language) {
  const column = contact.email ? 'email' : 'phone';
  const { id } = await queryRow<{ id: string }>(
    database,
    `INSERT INTO users (${column}, language) VALUES ($1, $2)
     ON CONFLICT (${column}) DO UPDATE SET language = users.language
     RETURNING id`,
    [contact[column], language]
  );
  return id;
}

/** Locks a user's row and returns whether the role can be `role` for the rest of the transaction. */
export async function lockUserForRole(database: Database, userId: string, role: Role) {
  await executeStatement(database, 'SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
  const { isAllowed } = await queryRow<{ isAllowed: boolean }>(
    database,
    `SELECT role IS NULL OR role = $2 OR NOT (
              role = 'clinician'
              OR EXISTS (SELECT FROM patients WHERE id = $1)
              OR EXISTS (SELECT FROM family_links WHERE family_user_id = $1)) AS "isAllowed"
       FROM users WHERE id = $1`,
    [userId, role]
  );
  return isAllowed;
}

export async function updateUser(database: Database, userId: string, patch: UserPatch) {
  await executeStatement(
    database,
    `UPDATE users
        SET role = coalesce($2, role), display_name = coalesce($3, display_name),
            language = coalesce($4, language), units = units || $5, notices = notices || $6
      WHERE id = $1`,
    [userId, patch.role, patch.displayName, patch.language, patch.units ?? {}, patch.notices ?? {}]
  );
}

/** Removes what lets a user sign in, be notified or act for a clinic. */
export async function closeUser(database: Database, userId: string) {
  await executeStatement(
    database,
    `UPDATE users SET closed_at = now(), email = NULL, phone = NULL, staff_clinic_id = NULL
      WHERE id = $1`,
    [userId]
  );
}
