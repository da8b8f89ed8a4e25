import type { Language, Role } from '@cleartide/core';
import { PATIENT_AUDIENCE_SQL } from '../access/accessQueries';
import { queryRows, type Database } from '../db/query';
import { NOTICE_RULES, type NoticeKind } from './noticeKinds';

export interface Recipient {
  id: string;
  role: Role;
  email: string | null;
  phone: string | null;
  language: Language;
}

/** Returns those who can read the patient now, are sent `kind` and have not turned it off. */
export function selectRecipients(database: Database, kind: NoticeKind, patientId: string) {
  return queryRows<Recipient>(
    database,
    `SELECT id, role, email, phone, language FROM users
      WHERE id = ANY(${PATIENT_AUDIENCE_SQL}) AND role = ANY($2) AND closed_at IS NULL
        AND coalesce((notices -> $3::text)::boolean, true)`,
    [patientId, NOTICE_RULES[kind].roles, NOTICE_RULES[kind].setting]
  );
}
