import { useMemo } from 'react';
import { isUserEntry, listUnsentEntries } from '../services/outbox/pendingWrite';
import { useConnectionStatus } from './useConnectionStatus';
import { useOutbox } from './useOutbox';

/** Returns the unsent entries once sending has failed. During an ordinary save it returns none. */
export function useDelayedEntries() {
  const isConnected = useConnectionStatus() === 'connected';
  const writes = useOutbox((allWrites) => {
    const isDelayed =
      !isConnected ||
      allWrites.some((write) => isUserEntry(write) && (write.attempts > 0 || write.rejection));
    return isDelayed ? allWrites : [];
  });
  return useMemo(() => listUnsentEntries(writes), [writes]);
}
