import type { ConsultMessage, InboxThread, MessageInput, PageQuery } from '@cleartide/core';
import type { Actor } from '../access/policy';
import { executeStatement, queryOptionalRow, queryRows, type Database } from '../db/query';
import { loadPage } from '../http/paging';

const MESSAGE_COLUMNS = `messages.id, patient_id AS "channelId", sender_id AS "senderId",
  (SELECT display_name FROM users WHERE users.id = sender_id) AS "senderName",
  sender_role AS "senderRole", text, image_file_id AS "imageFileId", sent_at AS "sentAt",
  CASE WHEN read_at IS NULL THEN 'sent' ELSE 'read' END AS state`;

/** The time of the oldest unanswered message of the row `patients`. */
export const WAITING_SINCE_SQL = `(SELECT min(sent_at) FROM messages
  WHERE patient_id = patients.id AND awaiting_reply)`;

export function selectMessage(database: Database, patientId: string, messageId: string) {
  return queryOptionalRow<ConsultMessage>(
    database,
    `SELECT ${MESSAGE_COLUMNS} FROM messages WHERE id = $1 AND patient_id = $2`,
    [messageId, patientId]
  );
}

export function selectMessagePage(database: Database, patientId: string, query: PageQuery) {
  return loadPage<ConsultMessage>(
    query,
    (message) => message.sentAt,
    (pageValues) =>
      queryRows(
        database,
        `SELECT ${MESSAGE_COLUMNS} FROM messages
        WHERE patient_id = $4 AND (sent_at, id) < ($1, $2) ORDER BY sent_at DESC, id DESC LIMIT $3`,
        [...pageValues, patientId]
      )
  );
}

/** Returns `undefined` when a message with this id is already stored. */
export function insertMessage(
  database: Database,
  patientId: string,
  sender: Actor,
  input: MessageInput
) {
  return queryOptionalRow<ConsultMessage>(
    database,
    `INSERT INTO messages (id, patient_id, sender_id, sender_role, text, image_file_id, awaiting_reply, sent_at)
     VALUES ($1, $2, $3, $4, $5, $6, $4 <> 'clinician', greatest(clock_timestamp(),
             (SELECT max(sent_at) + interval '1 millisecond' FROM messages WHERE patient_id = $2)))
     ON CONFLICT (id) DO NOTHING RETURNING ${MESSAGE_COLUMNS}`,
    [input.id, patientId, sender.userId, sender.role, input.text, input.imageFileId]
  );
}

export async function markAnswered(database: Database, patientId: string, untilSentAt: string) {
  await executeStatement(
    database,
    'UPDATE messages SET awaiting_reply = false WHERE patient_id = $1 AND awaiting_reply AND sent_at <= $2',
    [patientId, untilSentAt]
  );
}

/** Returns a clinic's threads: longest wait first, then the answered ones, newest first. */
export async function selectInbox(database: Database, clinicId: string): Promise<InboxThread[]> {
  const rows = await queryRows<ConsultMessage & Omit<InboxThread, 'patientId' | 'lastMessage'>>(
    database,
    `SELECT last_message.*, users.display_name AS "patientName", ${WAITING_SINCE_SQL} AS "waitingSince",
            (SELECT count(*) FROM messages
              WHERE patient_id = patients.id AND read_at IS NULL
                AND sender_role <> 'clinician') AS "unreadCount"
       FROM patients JOIN users USING (id)
       JOIN LATERAL (
              SELECT ${MESSAGE_COLUMNS} FROM messages
               WHERE patient_id = patients.id ORDER BY sent_at DESC LIMIT 1) AS last_message ON true
      WHERE clinic_id = $1
      ORDER BY "waitingSince" NULLS LAST, "sentAt" DESC`,
    [clinicId]
  );
  return rows.map(({ patientName, waitingSince, unreadCount, ...lastMessage }) => ({
    patientId: lastMessage.channelId,
    patientName,
    waitingSince,
    unreadCount,
    lastMessage,
  }));
}
