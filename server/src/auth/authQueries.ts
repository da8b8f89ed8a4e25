import { executeStatement, queryIds, queryOptionalRow, queryRow, type Database } from '../db/query';

const MAX_ATTEMPTS_PER_CODE = 5;

/** A session ends this long after its last refresh. Staff sign in on shared computers. */
const SESSION_EXPIRY_SQL = `now() + CASE WHEN users.role = 'clinician'
  THEN interval '30 minutes' ELSE interval '180 days' END`;

export interface Session {
  id: string;
  userId: string;
  generation: number;
}

export async function upsertSignInCode(database: Database, address: string, codeHash: Buffer) {
  await executeStatement(
    database,
    `INSERT INTO sign_in_codes (address, code_hash, expires_at)
     VALUES ($1, $2, now() + interval '10 minutes')
     ON CONFLICT (address) DO UPDATE
        SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
    [address, codeHash]
  );
}

/** Counts one attempt and returns whether it matched. A match uses up the remaining attempts. */
export async function attemptSignInCode(database: Database, address: string, codeHash: Buffer) {
  const row = await queryOptionalRow<{ isMatch: boolean }>(
    database,
    `UPDATE sign_in_codes
        SET attempt_count = CASE WHEN code_hash = $2 THEN $3 ELSE attempt_count + 1 END
      WHERE address = $1 AND expires_at > now() AND attempt_count < $3
     RETURNING code_hash = $2 AS "isMatch"`,
    [address, codeHash, MAX_ATTEMPTS_PER_CODE]
  );
  return row?.isMatch ?? false;
}

export function insertSession(database: Database, userId: string) {
  return queryRow<Session>(
    database,
    `INSERT INTO sessions (user_id, expires_at)
     SELECT id, ${SESSION_EXPIRY_SQL} FROM users WHERE id = $1
     RETURNING id, user_id AS "userId", generation`,
    [userId]
  );
}

/**
 * Advances a session past the refresh token of `generation`. The previous generation stays valid
 * until its successor is used, so a refresh whose reply was lost can be repeated.
 */
export function rotateSession(database: Database, sessionId: string, generation: number) {
  return queryOptionalRow<Session>(
    database,
    `UPDATE sessions SET generation = $2 + 1, expires_at = ${SESSION_EXPIRY_SQL}
       FROM users
      WHERE sessions.id = $1 AND users.id = user_id AND closed_at IS NULL
        AND expires_at > now() AND generation IN ($2, $2 + 1)
     RETURNING sessions.id, user_id AS "userId", generation`,
    [sessionId, generation]
  );
}

export async function deleteSession(database: Database, sessionId: string) {
  await executeStatement(database, 'DELETE FROM sessions WHERE id = $1', [sessionId]);
}

/** Deletes a user's sessions, except `keptSessionId`, and returns their ids. */
export function deleteUserSessions(database: Database, userId: string, keptSessionId?: string) {
  return queryIds(
    database,
    'DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2 RETURNING id',
    [userId, keptSessionId]
  );
}
