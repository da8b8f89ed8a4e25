import { collectPages, type Alert } from '@cleartide/core';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { queryKeys } from '../../services/account/queryKeys';
import type { PendingWrite } from '../../services/outbox/pendingWrite';
import { useAccount } from '../contexts';
import { usePendingWrites } from '../useOutbox';
import { FIRST_PAGE_CURSOR, POLL_INTERVAL_MS } from './queryDefaults';

function applyAcknowledgements(
  alerts: Alert[],
  writes: PendingWrite<'acknowledgement'>[]
): Alert[] {
  return alerts.map((alert) => {
    const isAcknowledged = writes.some(
      ({ payload }) => payload.alertId === alert.id && payload.createdAt === alert.createdAt
    );
    if (!isAcknowledged) return alert;
    return {
      ...alert,
      acknowledgedAt: alert.createdAt,
      state: alert.state === 'open' ? 'acknowledged' : alert.state,
    };
  });
}

/** Returns the unresolved alerts and the urgent ones not yet acknowledged: urgent first, then newest. */
export function useActiveAlerts() {
  const { api } = useAccount();
  const query = useQuery({
    queryKey: queryKeys.activeAlerts,
    queryFn: () => collectPages((page) => api.listAlerts({ ...page, active: true })),
    refetchInterval: POLL_INTERVAL_MS,
  });
  const writes = usePendingWrites('acknowledgement');
  const alerts = useMemo(
    () =>
      applyAcknowledgements(query.data ?? [], writes).sort(
        (first, second) =>
          Number(second.urgent) - Number(first.urgent) ||
          Date.parse(second.createdAt) - Date.parse(first.createdAt)
      ),
    [query.data, writes]
  );
  return { alerts, query };
}

export function useAlertHistory() {
  const { api } = useAccount();
  const query = useInfiniteQuery({
    queryKey: queryKeys.alertHistory,
    queryFn: ({ pageParam }) => api.listAlerts({ cursor: pageParam ?? undefined }),
    initialPageParam: FIRST_PAGE_CURSOR,
    getNextPageParam: (page) => page.nextCursor,
  });
  const writes = usePendingWrites('acknowledgement');
  const alerts = useMemo(
    () => applyAcknowledgements(query.data?.pages.flatMap(({ items }) => items) ?? [], writes),
    [query.data, writes]
  );
  return { alerts, query };
}
