import { describeAlert, needsUrgentCard, type Alert } from '@cleartide/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useAccount, usePatient } from '../../hooks/contexts';
import { useActiveAlerts } from '../../hooks/queries/useAlerts';
import { useFormatter, useTranslate } from '../../i18n/hooks';
import { navigationRef } from '../../navigation/navigationRef';
import { XIcon } from '../../theme/icons';
import { TONES, type Tone } from '../../theme/tones';
import { IconButton, Text } from '../ui';

/** These screens list every open alert themselves. */
const ALERT_ROUTES = ['Home', 'Alerts'];

function isOnAlertRoute(): boolean {
  return ALERT_ROUTES.includes(navigationRef.getCurrentRoute()?.name ?? '');
}

function Banner({
  tone,
  message,
  onPress,
  onClose,
}: {
  tone: Tone;
  message: string;
  onPress: () => void;
  onClose: () => void;
}) {
  const t = useTranslate();
  return (
    <View
      role="alert"
      className={`m-2 flex-row items-center gap-2 rounded-card border py-1.5 pl-4 pr-1.5 ${TONES[tone].surface}`}
    >
      <Pressable
        role="button"
        onPress={onPress}
        className="min-h-target flex-1 justify-center active:opacity-70"
      >
        <Text variant="strong" tone={tone}>
          {message}
        </Text>
      </Pressable>
      <IconButton icon={XIcon} accessibilityLabel={t('common.close')} onPress={onClose} />
    </View>
  );
}

/** Announces a new alert, and shows it above any screen that would not. */
export function NewAlertBanner() {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { socket } = useAccount();
  const { today } = usePatient();
  const { alerts } = useActiveAlerts();
  const [seenUntil, setSeenUntil] = useState('');
  const [isHidden, setIsHidden] = useState(true);

  function getMessage(alert: Alert): string {
    const { title } = describeAlert(alert, today, formatter);
    return t(alert.urgent ? 'alerts.newUrgentAlert' : 'alerts.newAlert', { title });
  }
  function markAllSeen() {
    setSeenUntil(
      alerts
        .map(({ createdAt }) => createdAt)
        .sort()
        .at(-1) ?? seenUntil
    );
  }

  const announceAlert = useEffectEvent((alert: Alert) =>
    AccessibilityInfo.announceForAccessibility(getMessage(alert))
  );
  useEffect(() => {
    const handleAlert = (alert: Alert) => announceAlert(alert);
    socket.on('alert:new', handleAlert);
    return () => void socket.off('alert:new', handleAlert);
  }, [socket]);

  const onRouteChange = useEffectEvent(() => {
    if (isHidden) markAllSeen();
    setIsHidden(isOnAlertRoute());
  });
  useEffect(() => navigationRef.addListener('state', () => onRouteChange()), []);

  const unseen = alerts.find(
    (alert) => alert.createdAt > seenUntil && (alert.state === 'open' || needsUrgentCard(alert))
  );
  if (isHidden || !unseen) return null;
  return (
    <Banner
      tone={unseen.urgent ? 'urgent' : 'warning'}
      message={getMessage(unseen)}
      onPress={() => navigation.navigate('Alerts', { alertId: unseen.id })}
      onClose={markAllSeen}
    />
  );
}

/** Tells the patient that someone has used their invite. */
export function FamilyLinkedBanner() {
  const t = useTranslate();
  const navigation = useNavigation();
  const { socket } = useAccount();
  const [link, setLink] = useState<{ familyName: string }>();
  useEffect(() => {
    socket.on('family:linked', setLink);
    return () => void socket.off('family:linked', setLink);
  }, [socket]);
  if (!link) return null;

  function openFamily() {
    setLink(undefined);
    navigation.navigate('Family');
  }
  return (
    <Banner
      tone="good"
      message={t('family.hasLinked', { name: link.familyName })}
      onPress={openFamily}
      onClose={() => setLink(undefined)}
    />
  );
}
