import {
  getLocalDay,
  MAX_PAGE_SIZE,
  type Alert,
  type MessageKey,
  type Role,
} from '@cleartide/core';
import type { TaskList } from 'graphile-worker';
import { selectAlertsByIds } from '../alerts/alertQueries';
import { claimUnreadNotice } from '../consult/readStateQueries';
import type { ServerContext } from '../context';
import type { Database } from '../db/query';
import { deliverText } from '../delivery/deliverText';
import { getDeliveryTranslator, type DeliveryMessages } from '../delivery/messages';
import { selectProfile } from '../patients/patientQueries';
import { runPatientTransaction } from '../patients/patientTransaction';
import { getTodayInZone } from '../patients/timeZones';
import { selectRecordPage } from '../records/recordQueries';
import { queueNotice, type NoticeTaskPayloads } from './noticeQueue';
import { selectRecipients } from './recipientQueries';

/** The first manual exchange of a day often retains fluid, which the later ones remove. */
async function isPartDayManualUf(database: Database, { metric, patientId, measuredAt }: Alert) {
  if (metric !== 'dailyUf') return false;
  const day = getLocalDay(measuredAt);
  const { timeZone } = await selectProfile(database, patientId);
  if (day < getTodayInZone(timeZone)) return false;
  const { items } = await selectRecordPage(database, 'exchanges', patientId, {
    from: day,
    to: day,
    limit: MAX_PAGE_SIZE,
  });
  return items.every(({ source }) => source === 'manual');
}

type NoticeTasks = {
  [Task in keyof NoticeTaskPayloads]: (payload: NoticeTaskPayloads[Task]) => Promise<void>;
};

export function createNoticeTasks(context: ServerContext): TaskList {
  const { pool, settings } = context;

  const tasks: NoticeTasks = {
    async deliverNotice({ kind, patientId, recipientId }) {
      // Access, settings, address and language are read again at every attempt.
      const recipient = (await selectRecipients(pool, kind, patientId)).find(
        ({ id }) => id === recipientId
      );
      if (!recipient) return;

      const translate = getDeliveryTranslator(recipient.language);
      const { clinicPhone } = await selectProfile(pool, patientId);
      const textKey = `${kind}.${recipient.role}` as MessageKey<DeliveryMessages>;
      const paragraphs = [translate(textKey, { clinicPhone })];
      if (recipient.role === 'clinician' && settings.publicUrl) {
        paragraphs.push(`${settings.publicUrl}/console/patients/${patientId}`);
      }
      await deliverText(context, recipient, {
        subject: translate(`${kind}.subject`),
        text: paragraphs.join('\n\n'),
      });
    },

    async checkOpenAlerts(alertIds) {
      for (const alert of await selectAlertsByIds(pool, alertIds)) {
        if (alert.state === 'open' && !(await isPartDayManualUf(pool, alert))) {
          return queueNotice(pool, 'alert', alert.patientId, alert.id);
        }
      }
    },

    async checkUnreviewedAlert({ alertId }) {
      const [alert] = await selectAlertsByIds(pool, [alertId]);
      if (alert && !alert.reviewedAt)
        await queueNotice(pool, 'unreviewedAlert', alert.patientId, alertId);
    },

    checkUnreadMessage: ({ patientId, messageId, senderRole }) =>
      runPatientTransaction(context, patientId, async ({ database }) => {
        if (!(await claimUnreadNotice(database, messageId))) return;
        const roles: Role[] = senderRole === 'clinician' ? ['patient', 'family'] : ['clinician'];
        await queueNotice(database, 'unreadMessage', patientId, messageId, roles);
      }),
  };
  return tasks as TaskList;
}
