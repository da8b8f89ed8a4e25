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

/**
 * Claims the unread-message notice for a message. It fails when the message has been read, or when
 * another unread message from the same side already had the notice.
 */
export async function claimUnreadNotice(database: Database, messageId: string): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `UPDATE messages SET notified = true
      WHERE id = $1 AND read_at IS NULL AND NOT EXISTS (
              SELECT FROM messages AS other
               WHERE other.patient_id = messages.patient_id AND other.read_at IS NULL AND other.notified
                 AND (other.sender_role = 'clinician') = (messages.sender_role = 'clinician'))`,
    [messageId]
  );
  return rowCount === 1;
}
