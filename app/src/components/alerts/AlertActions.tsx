import { describeAlert, SOURCE_RECORD_KINDS, type Alert } from '@cleartide/core';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { Pressable } from 'react-native';
import { useAccount, usePatient } from '../../hooks/contexts';
import { useFormatter, useTranslate } from '../../i18n/hooks';
import { CheckIcon } from '../../theme/icons';
import { Button, useTapShield } from '../ui';

/** Opens the record that raised the alert. */
export function AlertSourceLink({ alert, children }: PropsWithChildren<{ alert: Alert }>) {
  const t = useTranslate();
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      accessibilityHint={t('alerts.opensRecord')}
      onPress={() =>
        navigation.navigate('RecordDetail', {
          kind: SOURCE_RECORD_KINDS[alert.sourceType],
          id: alert.sourceId,
        })
      }
      className="gap-1 active:opacity-70"
    >
      {children}
    </Pressable>
  );
}

/** Renders nothing for a relative. */
export function AcknowledgeButton({ alert }: { alert: Alert }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const { outbox } = useAccount();
  const { isPatient, today } = usePatient();
  const blockTaps = useTapShield();
  if (!isPatient) return null;

  function acknowledgeAlert() {
    blockTaps();
    outbox.add('acknowledgement', { alertId: alert.id, createdAt: alert.createdAt });
  }

  const label = t('alerts.acknowledge');
  return (
    <Button
      variant="secondary"
      icon={CheckIcon}
      label={label}
      accessibilityLabel={`${label}: ${describeAlert(alert, today, formatter).title}`}
      onPress={acknowledgeAlert}
    />
  );
}
