import { getLocalDay, MAX_PAGE_SIZE, type Alert, type MessageKey } from '@cleartide/core';
import type { TaskList } from 'graphile-worker';
import { selectAlertsByIds } from '../alerts/alertQueries';
import { claimAlertNotices } from '../alerts/alertWrites';
import { claimUnreadNotice, selectUsersToNotify } from '../consult/readStateQueries';
import type { ServerContext } from '../context';
import { deliverText } from '../delivery/deliverText';
import { getDeliveryTranslator, type DeliveryMessages } from '../delivery/messages';
import { selectProfile } from '../patients/patientQueries';
import { runPatientTransaction, type PatientTransaction } from '../patients/patientTransaction';
import { getTodayInZone } from '../patients/timeZones';
import { selectRecordPage } from '../records/recordQueries';
import { queueEndOfDayCheck, queueNotice, type NoticeTaskPayloads } from './noticeQueue';
import { selectRecipients } from './recipientQueries';

/** The first manual exchange of a day often retains fluid, which the later ones remove. */
async function isPartDayManualUf(
  { database, patient }: PatientTransaction,
  { metric, measuredAt }: Alert
) {
  if (metric !== 'dailyUf') return false;
  const day = getLocalDay(measuredAt);
  if (day < getTodayInZone(patient.timeZone)) return false;
  const { items } = await selectRecordPage(database, 'exchanges', patient.id, {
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
      const [firstAlert] = await selectAlertsByIds(pool, alertIds);
      if (!firstAlert) return;
      await runPatientTransaction(context, firstAlert.patientId, async (transaction) => {
        const { database, patient } = transaction;
        const dueIds: string[] = [];
        for (const alert of await selectAlertsByIds(database, alertIds)) {
          if (alert.state !== 'open') continue;
          if (await isPartDayManualUf(transaction, alert)) {
            await queueEndOfDayCheck(database, alert, patient.timeZone);
          } else {
            dueIds.push(alert.id);
          }
        }
        const [claimedId] = await claimAlertNotices(database, dueIds);
        if (claimedId) await queueNotice(database, 'alert', patient.id, claimedId);
      });
    },

    async checkUnreviewedAlert({ alertId }) {
      const [alert] = await selectAlertsByIds(pool, [alertId]);
      if (alert && !alert.reviewedAt)
        await queueNotice(pool, 'unreviewedAlert', alert.patientId, alertId);
    },

    checkUnreadMessage: ({ patientId, messageId }) =>
      runPatientTransaction(context, patientId, async ({ database }) => {
        if (!(await claimUnreadNotice(database, messageId))) return;
        const userIds = await selectUsersToNotify(database, patientId, messageId);
        await queueNotice(database, 'unreadMessage', patientId, messageId, userIds);
      }),
  };
  return tasks as TaskList;
}
