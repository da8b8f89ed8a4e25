import { useAlertHistory } from '../../hooks/queries/useAlerts';
import { useArticles } from '../../hooks/queries/useArticles';
import { useFamilyLinks } from '../../hooks/queries/useFamilyLinks';
import { useMessages } from '../../hooks/queries/useMessages';
import { useRecordsQuery } from '../../hooks/queries/useRecords';
import { useDeviceSync } from '../../hooks/useDeviceSync';
import { useNotices } from '../../hooks/useNotices';
import { useReminderSchedule } from '../../hooks/useReminders';

/** A separate component, because every saved exchange renders it again. */
function ReminderScheduler() {
  useReminderSchedule();
  return null;
}

/** Runs what must go on whichever screen is open. It renders nothing. */
export function BackgroundTasks() {
  useDeviceSync();
  useNotices();

  // Keeps the cache filled, so that screens never opened before work offline too.
  useRecordsQuery('vitals');
  useRecordsQuery('labs');
  useAlertHistory();
  useArticles();
  useMessages();
  useFamilyLinks();
  return <ReminderScheduler />;
}
