import type { Language, SignInResult, User } from '@cleartide/core';
import { hashKey, type QueryClient } from '@tanstack/react-query';
import type { Platform } from '../../platform/types';
import type { ConnectivityStore } from '../../store/connectivityStore';
import { createOutboxStore } from '../../store/outboxStore';
import { createApi } from '../api';
import type { CorrectedClock } from '../clock';
import { createAuthorizedClient } from '../http/authorizedClient';
import type { SendRequest } from '../http/httpClient';
import { startOutboxSender } from '../outbox/outboxSender';
import { createRecordWrites } from '../outbox/recordWrites';
import { createWriteTransport } from '../outbox/writeTransport';
import { createCacheUpdates } from './cacheUpdates';
import { subscribeToLiveUpdates } from './liveUpdates';
import { createPersistentQueryClient } from './persistentQueryClient';
import { queryKeys } from './queryKeys';
import { connectRealtime } from './realtime';

export interface AccountDependencies {
  platform: Platform;
  clock: CorrectedClock;
  connectivity: ConnectivityStore;
  sendRequest: SendRequest;
  getLanguage: () => Language;
}

interface AccountSession {
  credentials: SignInResult;
  saveCredentials: (credentials: SignInResult) => Promise<void>;
  onSessionEnded: () => void;
}

/** Removes everything but the user from the cache when the user's patient changes, as after a revoke. */
function wipeCacheOnPatientChange(queryClient: QueryClient, platform: Platform): void {
  const userHash = hashKey(queryKeys.user);
  const getPatientId = () => queryClient.getQueryData<User>(queryKeys.user)?.patientId;
  let cachedPatientId = getPatientId();
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    if (cachedPatientId && getPatientId() === cachedPatientId) return;
    cachedPatientId = getPatientId();
    queryClient.removeQueries({ predicate: ({ queryHash }) => queryHash !== userHash });
    platform.deleteTemporaryFiles();
  });
}

export type Account = Awaited<ReturnType<typeof openAccount>>;

/** Opens everything that belongs to one signed-in user: cache, outbox, HTTP client and socket. */
export async function openAccount(dependencies: AccountDependencies, session: AccountSession) {
  const { platform, clock, connectivity, sendRequest, getLanguage } = dependencies;
  const { user } = session.credentials;
  const outbox = createOutboxStore(await platform.openEncryptedStore(`outbox.${user.id}`));
  const cacheStorage = await platform.openEncryptedStore(`cache.${user.id}`);

  const { queryClient, stopPersisting } = createPersistentQueryClient(cacheStorage);
  queryClient.setQueryData<User>(queryKeys.user, (cachedUser) => cachedUser ?? user);
  wipeCacheOnPatientChange(queryClient, platform);
  const cacheUpdates = createCacheUpdates(queryClient);

  const client = createAuthorizedClient({
    ...session,
    sendRequest,
    onAccessRemoved: cacheUpdates.markAccessRemoved,
  });
  const api = createApi(client.sendRequest);
  const realtime = connectRealtime(platform.serverUrl, client, getLanguage);
  const { createImageForm } = platform;
  const sender = startOutboxSender(
    outbox,
    createWriteTransport({ api, realtime, outbox, cacheUpdates, createImageForm })
  );

  /** Sends what is waiting and reads everything again, to cover events that were missed. */
  function synchronizeData(): Promise<void> {
    sender.drainQueues();
    return cacheUpdates.refetchQueries();
  }

  subscribeToLiveUpdates(realtime, cacheUpdates);
  realtime.onEventsMissed(synchronizeData);
  const unsubscribeFromConnectivity = connectivity.subscribe((state, previous) => {
    if (state.isServerReachable && !previous.isServerReachable) sender.drainQueues();
  });

  return {
    signedInUser: user,
    api,
    queryClient,
    cacheUpdates,
    outbox,
    recordWrites: createRecordWrites(outbox, clock, user.id),
    socket: realtime.socket,
    getAccessToken: client.getAccessToken,
    synchronizeData,

    /** Catches up after time in the background or without a network. */
    resumeSync(): void {
      realtime.reconnect();
      sender.drainQueues();
    },

    close(): void {
      unsubscribeFromConnectivity();
      stopPersisting();
      cacheUpdates.cancelRefetches();
      sender.stop();
      client.close();
      realtime.close();
    },

    wipeCaches(): void {
      queryClient.clear();
      cacheStorage.clearAll();
      platform.deleteTemporaryFiles();
    },
  };
}
