import { DAY_MS, getClockTime } from '@cleartide/core';
import { useNavigation } from '@react-navigation/native';
import { usePatient, useServices } from '../../hooks/contexts';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useNoticePermission } from '../../hooks/useNoticePermission';
import { useNowMs } from '../../hooks/useNowMs';
import { useOutbox } from '../../hooks/useOutbox';
import { useFormatter, useTranslate } from '../../i18n/hooks';
import { isUserEntry } from '../../services/outbox/pendingWrite';
import { BellOffIcon, CircleAlertIcon, ClockIcon, CloudUploadIcon } from '../../theme/icons';
import { Button, Callout, ListGroup, ListRow } from '../ui';

/** Points to entries that were refused, or that could not be sent yet. */
export function UnsentNotice() {
  const t = useTranslate();
  const navigation = useNavigation();
  const isConnected = useConnectionStatus() === 'connected';
  const { rejectedCount, waitingCount } = useOutbox((writes) => {
    const entries = writes.filter(isUserEntry);
    const isDelayed = !isConnected || entries.some(({ attempts }) => attempts > 0);
    return {
      rejectedCount: entries.filter(({ rejection }) => rejection).length,
      waitingCount: isDelayed ? entries.length : 0,
    };
  });
  const openUnsent = () => navigation.navigate('Unsent');

  if (rejectedCount > 0) {
    return (
      <Callout
        tone="urgent"
        icon={CircleAlertIcon}
        message={t('unsent.rejectedCount', { count: rejectedCount })}
        isAnnounced
      >
        <Button variant="secondary" label={t('unsent.review')} onPress={openUnsent} />
      </Callout>
    );
  }
  if (waitingCount === 0) return null;
  return (
    <ListGroup>
      <ListRow
        icon={CloudUploadIcon}
        tone="warning"
        title={t('unsent.waitingCount', { count: waitingCount })}
        onPress={openUnsent}
      />
    </ListGroup>
  );
}

export function NotificationsDeniedNotice() {
  const t = useTranslate();
  const { platform } = useServices();
  if (useNoticePermission() !== 'denied') return null;
  return (
    <Callout tone="warning" icon={BellOffIcon} message={t('notifications.denied')}>
      <Button
        variant="secondary"
        label={t('common.openSettings')}
        onPress={platform.openSystemSettings}
      />
    </Callout>
  );
}

/** Tells a relative how old the last record is, because silence must not look like health. */
export function LastRecordNotice({ lastRecordAt }: { lastRecordAt: string }) {
  const t = useTranslate();
  const { formatAge, formatDay } = useFormatter();
  const { today } = usePatient();
  const ageMs = useNowMs() - Date.parse(lastRecordAt);
  const age = getClockTime(lastRecordAt) ? formatAge(ageMs) : formatDay(lastRecordAt, today);
  const summary = t('home.lastRecord', { age });
  if (ageMs < DAY_MS) return <Callout tone="neutral" icon={ClockIcon} message={summary} />;
  return (
    <Callout tone="warning" icon={ClockIcon} title={summary} message={t('home.silenceWarning')} />
  );
}
