import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { CacheUpdates } from './cacheUpdates';
import { queryKeys } from './queryKeys';
import type { Realtime } from './realtime';

/** Keeps the cache current from the server's socket events. */
export function subscribeToLiveUpdates(
  { socket }: Realtime,
  queryClient: QueryClient,
  cacheUpdates: CacheUpdates
) {
  const refetchQueries = (queryKey: QueryKey) => void queryClient.invalidateQueries({ queryKey });

  socket.on('record:changed', ({ kind, record }) => void cacheUpdates.applyRecord(kind, record));
  socket.on('alert:new', (alert) => void cacheUpdates.applyAlert(alert));
  socket.on('message:state', ({ ids, state }) => void cacheUpdates.applyMessageState(ids, state));
  socket.on('message:new', (message) => {
    void cacheUpdates.applyMessage(message);
    refetchQueries(queryKeys.unreadCount);
  });
  socket.on('resource:changed', ({ resource }) => {
    refetchQueries([resource]);
    // The change may be this relative's own link ending.
    if (resource === 'family') refetchQueries(queryKeys.user);
  });
  // Any request finds out whether the server has become unreachable.
  socket.on('disconnect', () => refetchQueries(queryKeys.activeAlerts));
}
