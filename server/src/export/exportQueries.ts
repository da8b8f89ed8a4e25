import type { ConsultMessage, FamilyLink, PageQuery } from '@cleartide/core';
import { queryRows, type Database } from '../db/query';
import { loadPage } from '../http/paging';

interface StoredPhoto {
  id: string;
  uploadedAt: string;
}

type ExportedLink = Pick<
  FamilyLink,
  'id' | 'patientId' | 'familyUserId' | 'familyName' | 'relationship' | 'state'
> & {
  linkedAt: string | null;
};

type SentMessage = Pick<ConsultMessage, 'id' | 'channelId' | 'text' | 'imageFileId' | 'sentAt'>;

/** Includes ended links. Omits invite codes, which would grant access to whoever gets the file. */
export function selectUserLinks(database: Database, userId: string) {
  return queryRows<ExportedLink>(
    database,
    `SELECT family_links.id, patient_id AS "patientId", family_user_id AS "familyUserId",
            display_name AS "familyName", relationship, state, linked_at AS "linkedAt"
       FROM family_links LEFT JOIN users ON users.id = family_user_id
      WHERE $1 IN (patient_id, family_user_id) ORDER BY code_expires_at DESC`,
    [userId]
  );
}

export function selectBookmarks(database: Database, userId: string) {
  return queryRows<{ articleId: string; title: string }>(
    database,
    `SELECT article_id AS "articleId", title
       FROM bookmarks JOIN articles ON articles.id = article_id
      WHERE user_id = $1 ORDER BY title`,
    [userId]
  );
}

/** Returns what a relative wrote, in the thread of every patient to whom they were ever linked. */
export function selectSentMessagePage(database: Database, familyUserId: string, query: PageQuery) {
  const sql = `SELECT id, patient_id AS "channelId", text, image_file_id AS "imageFileId", sent_at AS "sentAt"
       FROM messages
      WHERE patient_id IN (SELECT patient_id FROM family_links WHERE family_user_id = $4)
        AND sender_id = $4 AND (sent_at, id) < ($1, $2)
      ORDER BY sent_at DESC, id DESC LIMIT $3`;
  return loadPage<SentMessage>(
    query,
    ({ sentAt }) => sentAt,
    (pageValues) => queryRows(database, sql, [...pageValues, familyUserId])
  );
}

/** Lists a patient's photos, newest first, without reading their content. */
export function selectStoredPhotos(database: Database, patientId: string) {
  return queryRows<StoredPhoto>(
    database,
    `SELECT id, created_at AS "uploadedAt"
       FROM files WHERE patient_id = $1 ORDER BY created_at DESC, id DESC`,
    [patientId]
  );
}
