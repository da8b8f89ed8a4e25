import {
  addDays,
  getLocalDay,
  getWallClockMs,
  MINUTE_MS,
  type Alert,
  type ConsultMessage,
} from '@cleartide/core';
import type { Database } from '../db/query';
import { addJob, type JobOptions } from '../jobs/jobQueue';
import { formatInZone } from '../patients/timeZones';
import { NOTICE_RULES, type NoticeKind } from './noticeKinds';
import { selectRecipients } from './recipientQueries';

const OPEN_ALERT_DELAY_MS = 2 * MINUTE_MS;
const UNREAD_MESSAGE_DELAY_MS = 10 * MINUTE_MS;
const UNREVIEWED_ALERT_DELAY_MS = 15 * MINUTE_MS;

/** Payloads are stored in the job queue, so a change to one must still read the old form. */
export interface NoticeTaskPayloads {
  deliverNotice: { kind: NoticeKind; patientId: string; recipientId: string };
  checkOpenAlerts: string[];
  checkUnreviewedAlert: { alertId: string };
  checkUnreadMessage: { patientId: string; messageId: string };
}

function addNoticeJob<Task extends keyof NoticeTaskPayloads>(
  database: Database,
  task: Task,
  payload: NoticeTaskPayloads[Task],
  options: JobOptions
) {
  return addJob(database, task, payload, options);
}

/**
 * Queues one delivery per recipient, so that a retry for one never repeats another's.
 * `causeId` identifies the alert, message or link, and keeps a waiting delivery from being doubled.
 * With `userIds`, only those users are considered.
 */
export async function queueNotice(
  database: Database,
  kind: NoticeKind,
  patientId: string,
  causeId: string,
  userIds?: string[]
) {
  const priority = NOTICE_RULES[kind].urgent ? -1 : 0;
  for (const { id: recipientId } of await selectRecipients(database, kind, patientId)) {
    if (userIds && !userIds.includes(recipientId)) continue;
    const key = `${kind}:${causeId}:${recipientId}`;
    await addNoticeJob(
      database,
      'deliverNotice',
      { kind, patientId, recipientId },
      { key, priority }
    );
  }
}

export async function queueAlertNotices(database: Database, alert: Alert): Promise<void> {
  if (alert.urgent) {
    await queueNotice(database, 'urgentAlert', alert.patientId, alert.id);
    const options = {
      delayMs: UNREVIEWED_ALERT_DELAY_MS,
      key: `unreviewed:${alert.id}`,
      priority: -1,
    };
    await addNoticeJob(database, 'checkUnreviewedAlert', { alertId: alert.id }, options);
  } else {
    // The alerts of one record share a key, so they are merged into one job and one notice.
    const options = {
      delayMs: OPEN_ALERT_DELAY_MS,
      key: `open:${alert.patientId}:${alert.sourceId}`,
    };
    await addNoticeJob(database, 'checkOpenAlerts', [alert.id], options);
  }
}

/** Checks a withheld part-day total again when its day is over in the patient's `timeZone`. */
export function queueEndOfDayCheck(database: Database, alert: Alert, timeZone: string) {
  const wallClockMs = getWallClockMs(formatInZone(timeZone, Date.now()));
  const dayEndMs = getWallClockMs(addDays(getLocalDay(alert.measuredAt), 1));
  const options = { delayMs: dayEndMs - wallClockMs, key: `endOfDay:${alert.id}` };
  return addNoticeJob(database, 'checkOpenAlerts', [alert.id], options);
}

export function queueUnreadMessageCheck(database: Database, { channelId, id }: ConsultMessage) {
  const payload = { patientId: channelId, messageId: id };
  return addNoticeJob(database, 'checkUnreadMessage', payload, {
    delayMs: UNREAD_MESSAGE_DELAY_MS,
  });
}
