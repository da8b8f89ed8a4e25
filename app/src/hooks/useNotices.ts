import type { User } from '@cleartide/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useTranslate } from '../i18n/hooks';
import type { PushMessage } from '../platform/pushGateway';
import type { NoticeTarget } from '../platform/types';
import { queryKeys } from '../services/account/queryKeys';
import { useAccount, usePatient, useServices } from './contexts';

/** Shows a system notice for each pushed alert, and opens what a tapped notice is about. */
export function useNotices(): void {
  const t = useTranslate();
  const navigation = useNavigation();
  const { notices, pushGateway, serverUrl } = useServices().platform;
  const { socket, getAccessToken, queryClient } = useAccount();
  const { isPatient } = usePatient();

  const showAlertNotice = useEffectEvent(({ alertId }: PushMessage) => {
    void notices.show({
      title: t('notice.alertTitle'),
      body: t('notice.alertBody'),
      target: { type: 'alert', alertId },
    });
  });
  const openTarget = useEffectEvent((target: NoticeTarget) => {
    if (target.type === 'alert') navigation.navigate('Alerts', { alertId: target.alertId });
    else if (target.type === 'unsent') navigation.navigate('Unsent');
    else if (isPatient) navigation.navigate('ExchangeEntry');
  });

  useEffect(() => notices.onOpen((target) => openTarget(target)), [notices]);

  useEffect(() => {
    if (!pushGateway) return;
    const cleanups = [
      pushGateway.onReceive((message) => showAlertNotice(message)),
      pushGateway.onOpen(({ alertId }) => openTarget({ type: 'alert', alertId })),
    ];
    return () => cleanups.forEach((cleanup) => cleanup());
  }, [pushGateway]);

  useEffect(() => {
    const unregister = pushGateway?.register({ serverUrl, getAccessToken });
    return () => {
      // Android also unmounts the app when it is closed, and pushes must go on then.
      // Signing out and losing access both leave no patient in the cache.
      if (!queryClient.getQueryData<User>(queryKeys.user)?.patientId) unregister?.();
    };
  }, [pushGateway, serverUrl, getAccessToken, queryClient]);

  // Without a gateway, the socket still delivers for a short while after the app leaves the screen.
  useEffect(() => {
    if (pushGateway) return;
    function handleAlert({ id }: { id: string }) {
      if (AppState.currentState !== 'active') showAlertNotice({ alertId: id });
    }
    socket.on('alert:new', handleAlert);
    return () => void socket.off('alert:new', handleAlert);
  }, [pushGateway, socket]);
}
