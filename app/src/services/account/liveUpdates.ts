import type { CacheUpdates } from './cacheUpdates';
import { queryKeys } from './queryKeys';
import type { Realtime } from './realtime';

/** Keeps the cache current from the server's socket events. */
export function subscribeToLiveUpdates({ socket }: Realtime, cacheUpdates: CacheUpdates) {
  const { refetchQueries } = cacheUpdates;

  socket.on('record:changed', ({ kind, record }) => cacheUpdates.applyRecord(kind, record));
  socket.on('alert:new', (alert) => cacheUpdates.applyAlert(alert));
  socket.on('message:state', ({ ids, state }) => cacheUpdates.applyMessageState(ids, state));
  socket.on('message:new', async (message) => {
    await cacheUpdates.applyMessage(message);
    await refetchQueries(queryKeys.unreadCount);
  });
  socket.on('resource:changed', ({ resource }) => {
    void refetchQueries([resource]);
    // The change may be this relative's own link ending.
    if (resource === 'family') void refetchQueries(queryKeys.user);
  });
}
