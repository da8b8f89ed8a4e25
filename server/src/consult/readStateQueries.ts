import { PATIENT_AUDIENCE_SQL } from '../access/accessQueries';
import { executeStatement, queryIds, queryRow, type Database } from '../db/query';

/** Marks one side's messages as read by the other side, and returns their ids. */
export function markMessagesRead(
  database: Database,
  patientId: string,
  untilSentAt: string,
  isFromStaff: boolean
) {
  return queryIds(
    database,
    `UPDATE messages SET read_at = now()
      WHERE patient_id = $1 AND read_at IS NULL AND sent_at <= $2 AND (sender_role = 'clinician') = $3
     RETURNING id`,
    [patientId, untilSentAt, isFromStaff]
  );
}

export async function advanceThreadPosition(
  database: Database,
  patientId: string,
  userId: string,
  untilSentAt: string
) {
  await executeStatement(
    database,
    `INSERT INTO thread_positions (patient_id, user_id, read_until) VALUES ($1, $2, $3)
     ON CONFLICT (patient_id, user_id) DO UPDATE
        SET read_until = greatest(thread_positions.read_until, excluded.read_until)`,
    [patientId, userId, untilSentAt]
  );
}

export function countUnreadMessages(database: Database, patientId: string, userId: string) {
  return queryRow<{ count: number }>(
    database,
    `SELECT count(*) FROM messages
      WHERE patient_id = $1 AND sender_id <> $2 AND sent_at > coalesce(
              (SELECT read_until FROM thread_positions WHERE patient_id = $1 AND user_id = $2),
              '-infinity')`,
    [patientId, userId]
  );
}

/** Claims the notice of a message. Returns `false` when it has been read or already claimed. */
export async function claimUnreadNotice(database: Database, messageId: string): Promise<boolean> {
  const sql =
    'UPDATE messages SET notified = true WHERE id = $1 AND read_at IS NULL AND NOT notified';
  return (await executeStatement(database, sql, [messageId])) === 1;
}

/**
 * Returns the users on the other side from an unread message's sender who have not seen it, and
 * who have seen every other unread message that a notice covers. It is decided per user, because a
 * relative can follow a thread that the patient never opens.
 */
export function selectUsersToNotify(database: Database, patientId: string, messageId: string) {
  return queryIds(
    database,
    `SELECT users.id FROM users
       LEFT JOIN thread_positions ON user_id = users.id AND thread_positions.patient_id = $1
      WHERE users.id = ANY(${PATIENT_AUDIENCE_SQL}) AND ARRAY[$2::uuid] = ARRAY(
              SELECT id FROM messages
               WHERE messages.patient_id = $1 AND read_at IS NULL AND notified
                 AND sent_at > coalesce(read_until, '-infinity')
                 AND (sender_role = 'clinician') <> (users.role = 'clinician'))`,
    [patientId, messageId]
  );
}
