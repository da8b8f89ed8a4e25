import { getCurrentLanguage } from '../i18n/i18n';
import type { Platform } from '../platform/types';
import { createConnectivityStore } from '../store/connectivityStore';
import { createPreferencesStore } from '../store/preferencesStore';
import { createSessionStore } from '../store/sessionStore';
import { createAuthApi } from './authApi';
import { createCorrectedClock } from './clock';
import { createHttpClient } from './http/httpClient';

export type AppServices = ReturnType<typeof createAppServices>;

/** Creates what lives as long as the app does, whoever is signed in. */
export function createAppServices(platform: Platform) {
  const clock = createCorrectedClock(platform.deviceStore);
  const connectivity = createConnectivityStore();
  const shared = { clock, connectivity, getLanguage: getCurrentLanguage };
  const sendRequest = createHttpClient({ ...shared, serverUrl: platform.serverUrl });
  return {
    platform,
    clock,
    connectivity,
    preferences: createPreferencesStore(platform.deviceStore),
    authApi: createAuthApi(sendRequest),
    session: createSessionStore({ ...shared, platform, sendRequest }),
  };
}
