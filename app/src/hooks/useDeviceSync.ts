import { useEffect, useEffectEvent } from 'react';
import { useFormatter } from '../i18n/hooks';
import { useAccount, usePatient } from './contexts';
import { useConnectionStatus } from './useConnectionStatus';
import { useDeviceTimeZone } from './useDeviceTimeZone';
import { useOnForeground } from './useOnForeground';

/**
 * Tells the server this phone's language, for notices, and the patient's time zone. It does not
 * react to changes on the server, so two phones that differ never overwrite each other in a loop.
 */
export function useDeviceSync(): void {
  const { api, cacheUpdates } = useAccount();
  const { user, profile, isPatient } = usePatient();
  const { language } = useFormatter();
  const timeZone = useDeviceTimeZone();
  const isConnected = useConnectionStatus() === 'connected';

  async function sendChanges() {
    if (!isConnected) return;
    try {
      if (language !== user.language)
        await cacheUpdates.applyUser(await api.updateUser({ language }));
      if (isPatient && timeZone !== profile.timeZone)
        await cacheUpdates.applyProfile(await api.updateProfile({ timeZone }));
    } catch {
      // The next return to the foreground or change of connection tries again.
    }
  }

  const onDeviceChange = useEffectEvent(sendChanges);
  useEffect(() => void onDeviceChange(), [language, timeZone, isConnected]);
  useOnForeground(sendChanges);
}
