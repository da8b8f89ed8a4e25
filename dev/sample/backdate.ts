import type { Dayjs } from 'dayjs';
import type { PatientContext } from './seedServer';

/** The timestamps that the server sets from its own clock, as [table, column]. */
const SERVER_TIMESTAMPS = [
  ['alerts', 'acknowledged_at'],
  ['alerts', 'reviewed_at'],
  ['audit_entries', 'created_at'],
  ['care_records', 'published_at'],
  ['family_links', 'linked_at'],
  ['machine_links', 'created_at'],
  ['machine_links', 'last_upload_at'],
  ['messages', 'sent_at'],
  ['messages', 'read_at'],
  ['thread_positions', 'read_until'],
];

/** Moves the patient's server-set timestamps that are later than the history's end to `time`. */
export async function backdateLatestWrites({ pool, now, patient }: PatientContext, time: Dayjs) {
  for (const [table, column] of SERVER_TIMESTAMPS) {
    await pool.query(
      `UPDATE ${table} SET ${column} = least($3, $2::timestamptz) WHERE patient_id = $1 AND ${column} > $2`,
      [patient.id, now.toDate(), time.toDate()]
    );
  }
}
