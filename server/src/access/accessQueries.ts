import type { Role } from '@cleartide/core';
import { queryIds, queryOptionalRow, type Database } from '../db/query';

export interface AccessFacts {
  userId: string;
  role: Role | null;
  staffClinicId: string | null;
  /** The requested patient, or by default the caller's own or linked one. */
  patientId: string | null;
  patientClinicId: string | null;
  familyLinkState: 'active' | 'revoked' | null;
}

/** Reads what the access check needs. Returns `undefined` when the session has ended. */
export function selectAccessFacts(database: Database, sessionId: string, patientId?: string) {
  return queryOptionalRow<AccessFacts>(
    database,
    `SELECT users.id AS "userId", users.role, users.staff_clinic_id AS "staffClinicId",
            patients.id AS "patientId", patients.clinic_id AS "patientClinicId",
            link.state AS "familyLinkState"
       FROM sessions
       JOIN users ON users.id = sessions.user_id
       LEFT JOIN LATERAL (
              SELECT patient_id, state FROM family_links
               WHERE users.role = 'family' AND family_user_id = users.id
                 AND patient_id = coalesce($2, patient_id)
               ORDER BY linked_at DESC LIMIT 1) AS link ON true
       LEFT JOIN patients ON patients.id = coalesce($2, link.patient_id, users.id)
      WHERE sessions.id = $1 AND sessions.expires_at > now() AND users.closed_at IS NULL`,
    [sessionId, patientId]
  );
}

/** The ids of the users who can read patient `$1`: the patient, active family and clinic staff. */
export const PATIENT_AUDIENCE_SQL = `ARRAY(
  SELECT $1::uuid
   UNION ALL SELECT family_user_id FROM family_links WHERE patient_id = $1 AND state = 'active'
   UNION ALL SELECT id FROM users
              WHERE staff_clinic_id = (SELECT clinic_id FROM patients WHERE id = $1))`;

/** Returns the live sessions that may receive a patient's events. */
export function selectPatientAudience(database: Database, patientId: string) {
  return queryIds(
    database,
    `SELECT id FROM sessions WHERE user_id = ANY(${PATIENT_AUDIENCE_SQL}) AND expires_at > now()`,
    [patientId]
  );
}

/** Returns the live sessions of a clinic's staff, patients and their active family. */
export function selectClinicAudience(database: Database, clinicId: string) {
  return queryIds(
    database,
    `SELECT id FROM sessions
      WHERE expires_at > now() AND user_id IN (
              SELECT id FROM users WHERE staff_clinic_id = $1
               UNION ALL SELECT id FROM patients WHERE clinic_id = $1
               UNION ALL SELECT family_user_id
                           FROM family_links JOIN patients ON patients.id = patient_id
                          WHERE clinic_id = $1 AND state = 'active')`,
    [clinicId]
  );
}
