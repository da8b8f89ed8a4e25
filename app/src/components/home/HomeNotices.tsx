import { DAY_MS, getClockTime } from '@cleartide/core';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { usePatient, useServices } from '../../hooks/contexts';
import { useDelayedEntries } from '../../hooks/useDelayedEntries';
import { useNoticePermission } from '../../hooks/useNoticePermission';
import { useNowMs } from '../../hooks/useNowMs';
import { useFormatter, useTranslate } from '../../i18n/hooks';
import { selectWrites } from '../../services/outbox/pendingWrite';
import { BellOffIcon, CircleAlertIcon, ClockIcon, CloudUploadIcon } from '../../theme/icons';
import { EffluentCallout } from '../alerts/EffluentCallout';
import { Button, Callout, ListGroup, ListRow } from '../ui';

/** The server raises the urgent alert only once the exchange arrives, so until then Home gives the advice. */
export function UnsentEffluentNotice({ onLayout }: { onLayout: () => void }) {
  const effluent = selectWrites(useDelayedEntries(), 'record')
    .map(({ payload: { record } }) =>
      'effluent' in record && !record.deleted ? record.effluent : null
    )
    .find((appearance) => appearance === 'cloudy' || appearance === 'bloody');
  if (!effluent) return null;
  return (
    <View onLayout={onLayout}>
      <EffluentCallout effluent={effluent} isUnsent />
    </View>
  );
}

/** Points to entries that were refused, or that could not be sent yet. */
export function UnsentNotice() {
  const t = useTranslate();
  const navigation = useNavigation();
  const entries = useDelayedEntries();
  const rejectedCount = entries.filter(({ rejection }) => rejection).length;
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
  if (entries.length === 0) return null;
  return (
    <ListGroup>
      <ListRow
        icon={CloudUploadIcon}
        tone="warning"
        title={t('unsent.waitingCount', { count: entries.length })}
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

/** Tells a relative how old the last record is, because no records also means no alerts. */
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
