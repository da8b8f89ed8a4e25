import type { Role } from '@cleartide/core';
import DataLoader from 'dataloader';
import { queryIds, queryRows, type Database } from '../db/query';

export interface AccessFacts {
  userId: string;
  role: Role | null;
  staffClinicId: string | null;
  /** The requested patient, or by default the caller's own or linked one. */
  patientId: string | null;
  patientClinicId: string | null;
  familyLinkState: 'active' | 'revoked' | null;
}

interface AccessRequest {
  sessionId: string;
  patientId: string | undefined;
}

/** Returns the facts of each request, in order; `undefined` where the session has ended. */
async function selectAccessFacts(database: Database, requests: readonly AccessRequest[]) {
  const rows = await queryRows<AccessFacts & { requestIndex: number }>(
    database,
    `SELECT request.ordinal - 1 AS "requestIndex", facts.*
       FROM unnest($1::uuid[], $2::uuid[]) WITH ORDINALITY AS request (session_id, patient_id, ordinal),
            LATERAL (
       SELECT users.id AS "userId", users.role, users.staff_clinic_id AS "staffClinicId",
              patients.id AS "patientId", patients.clinic_id AS "patientClinicId",
              link.state AS "familyLinkState"
         FROM sessions
         JOIN users ON users.id = sessions.user_id
         LEFT JOIN LATERAL (
                SELECT patient_id, state FROM family_links
                 WHERE users.role = 'family' AND family_user_id = users.id
                   AND patient_id = coalesce(request.patient_id, patient_id)
                 ORDER BY linked_at DESC LIMIT 1) AS link ON true
         LEFT JOIN patients ON patients.id = coalesce(request.patient_id, link.patient_id, users.id)
        WHERE sessions.id = request.session_id AND sessions.expires_at > now()
          AND users.closed_at IS NULL LIMIT 1) AS facts`,
    [requests.map(({ sessionId }) => sessionId), requests.map(({ patientId }) => patientId)]
  );
  const factsByIndex = new Map(rows.map((row) => [row.requestIndex, row]));
  return requests.map((_request, index) => factsByIndex.get(index));
}

export type AccessFactsLoader = DataLoader<AccessRequest, AccessFacts | undefined>;

/**
 * Requests that arrive in one turn of the event loop share one query. Nothing is cached, and the
 * query starts after each of them has arrived, so it sees every earlier revocation.
 */
export function createAccessFactsLoader(database: Database): AccessFactsLoader {
  return new DataLoader((requests) => selectAccessFacts(database, requests), {
    cache: false,
    batchScheduleFn: setImmediate,
  });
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
