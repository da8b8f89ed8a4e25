import type { Resource } from '@cleartide/core';
import { QueryClient, type Query, type QueryKey } from '@tanstack/react-query';
import { useSessionStore } from '../session/sessionStore';

/** The fallback for a socket event that never arrived. */
export const POLL_INTERVAL_SECONDS = 30;
const RECOVERY_INTERVAL_MS = 5000;

/** The first element of a query key. For a patient's resource, the second is the patient's id. */
export type QueryResource = Resource | 'clinic' | 'staff';

/** Options for data that never changes once read, such as a photo. */
export const IMMUTABLE_QUERY_OPTIONS = {
  staleTime: Infinity,
  refetchInterval: false,
  meta: { isImmutable: true },
} as const;

/** Data on screen that could not be updated is polled more often, so that it recovers quickly. */
function getPollIntervalMs({ state }: Query): number {
  return state.error && state.data !== undefined
    ? RECOVERY_INTERVAL_MS
    : POLL_INTERVAL_SECONDS * 1000;
}

// networkMode 'always' makes an offline request fail visibly instead of pausing.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchInterval: getPollIntervalMs,
      refetchOnReconnect: true,
      // React Query suspends a retry while the tab is hidden, which would hold back urgent alerts.
      retry: false,
    },
    mutations: { networkMode: 'always' },
  },
});

useSessionStore.subscribe(({ session }, previous) => {
  if (session?.user.id !== previous.session?.user.id) queryClient.clear();
});

const runningRefetches = new Map<string, { isOutdated: boolean; completion: Promise<void> }>();

/**
 * Refetches the queries under `queryKey`. Calls that arrive meanwhile cause one more refetch
 * afterwards, so a burst of events neither floods the server nor cancels every reply.
 */
function refetchQueries(queryKey: QueryKey): Promise<void> {
  const id = queryKey.join('/');
  const running = runningRefetches.get(id);
  if (running) {
    running.isOutdated = true;
    return running.completion;
  }

  const filters = { queryKey, predicate: (query: Query) => !query.meta?.isImmutable };
  async function refetchOnce() {
    // Invalidation alone would reuse a first fetch that started before the change.
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
    const isOutdated = runningRefetches.get(id)?.isOutdated;
    runningRefetches.delete(id);
    if (isOutdated) void refetchQueries(queryKey);
  }
  const completion = refetchOnce();
  runningRefetches.set(id, { isOutdated: false, completion });
  return completion;
}

export function refreshAllQueries(): Promise<void> {
  return refetchQueries([]);
}

/** Refetches a changed resource and the clinic-wide lists that are derived from it. */
export async function refreshResource(resource: QueryResource, patientId?: string): Promise<void> {
  const queryKeys: QueryKey[] = [patientId ? [resource, patientId] : [resource], ['overviews']];
  if (resource === 'messages') queryKeys.push(['inbox']);
  await Promise.all(queryKeys.map(refetchQueries));
}

/** Awaits a write, then starts refetching what it changed without relying on the socket. */
export async function refreshAfterWrite<Reply>(
  write: Promise<Reply>,
  resource: QueryResource,
  patientId?: string
) {
  const reply = await write;
  void refreshResource(resource, patientId);
  return reply;
}
