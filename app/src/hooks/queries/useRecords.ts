import {
  addDays,
  collectPages,
  TREND_DAY_COUNTS,
  type RecordByKind,
  type RecordKind,
} from '@cleartide/core';
import { useInfiniteQuery, useQuery, type InfiniteData } from '@tanstack/react-query';
import { shallow } from 'zustand/shallow';
import { queryKeys } from '../../services/account/queryKeys';
import type { Api } from '../../services/api';
import { hasStatus } from '../../services/http/requestError';
import {
  overlayRecords,
  selectRecordWrites,
  type RecordView,
} from '../../services/outbox/overlayRecords';
import type { PendingWrite } from '../../services/outbox/pendingWrite';
import { useAccount, usePatient } from '../contexts';
import { useOutbox } from '../useOutbox';

type OlderPageQuery = { to: string; cursor?: string };

interface RecordPage<Kind extends RecordKind> {
  items: RecordByKind[Kind][];
  next: OlderPageQuery | null;
}

async function fetchOlderPage<Kind extends RecordKind>(
  api: Api,
  kind: Kind,
  query: OlderPageQuery
): Promise<RecordPage<Kind>> {
  const { items, nextCursor } = await api.listRecords(kind, query);
  return { items, next: nextCursor ? { to: query.to, cursor: nextCursor } : null };
}

/** The first page covers the longest trend, so Home and every chart can be computed offline. */
async function fetchFirstPage<Kind extends RecordKind>(
  api: Api,
  kind: Kind,
  today: string
): Promise<RecordPage<Kind>> {
  const from = addDays(today, -Math.max(...TREND_DAY_COUNTS));
  const [recentItems, older] = await Promise.all([
    collectPages((page) => api.listRecords(kind, { ...page, from })),
    fetchOlderPage(api, kind, { to: addDays(from, -1) }),
  ]);
  return { items: [...recentItems, ...older.items], next: older.next };
}

export function useRecordsQuery<Kind extends RecordKind>(kind: Kind) {
  const { api } = useAccount();
  const { today } = usePatient();
  return useInfiniteQuery({
    queryKey: queryKeys.records(kind),
    queryFn: ({ pageParam }) =>
      pageParam ? fetchOlderPage(api, kind, pageParam) : fetchFirstPage(api, kind, today),
    initialPageParam: null as OlderPageQuery | null,
    getNextPageParam: (page) => page.next,
  });
}

const NO_PAGES: never[] = [];
const lastViews = new WeakMap<object, { writes: PendingWrite<'record'>[]; view: unknown }>();

/** Memoized across components, because several show the same records and each write changes them all. */
function selectRecordView<Kind extends RecordKind>(
  pages: RecordPage<Kind>[] = NO_PAGES,
  writes: PendingWrite<'record'>[]
): RecordView<Kind> {
  const last = lastViews.get(pages);
  if (last && shallow(last.writes, writes)) return last.view as RecordView<Kind>;
  const view = overlayRecords<Kind>(
    pages.flatMap(({ items }) => items).filter(({ deleted }) => !deleted),
    writes
  );
  lastViews.set(pages, { writes, view });
  return view;
}

/** Returns the cached records of a kind, newest first, with unsent writes applied. */
export function useRecords<Kind extends RecordKind>(kind: Kind) {
  const query = useRecordsQuery(kind);
  const writes = useOutbox((allWrites) => selectRecordWrites(allWrites, kind));
  return { ...selectRecordView(query.data?.pages, writes), query };
}

/** Like `useRecords`, but reads on demand, so that a form does not render again when records change. */
export function useRecordsReader<Kind extends RecordKind>(kind: Kind) {
  const { queryClient, outbox } = useAccount();
  return () =>
    selectRecordView(
      queryClient.getQueryData<InfiniteData<RecordPage<Kind>>>(queryKeys.records(kind))?.pages,
      selectRecordWrites(outbox.listWrites(), kind)
    );
}

/** Returns one record. One that is older than the cached pages, as an old alert's can be, is fetched. */
export function useRecord<Kind extends RecordKind>(kind: Kind, id: string) {
  const { api } = useAccount();
  const { records, syncStates, query: listQuery } = useRecords(kind);
  const isCached =
    syncStates.has(id) ||
    listQuery.data?.pages.some(({ items }) => items.some((item) => item.id === id));
  const query = useQuery({
    queryKey: queryKeys.record(id),
    queryFn: () => api.getRecord(kind, id),
    enabled: !isCached,
    meta: { memoryOnly: true },
  });

  const isDeletedOnServer = query.data?.deleted === true || hasStatus(query.error, 404);
  const fetched: RecordByKind[Kind] | undefined = isDeletedOnServer ? undefined : query.data;
  const record = isCached ? records.find((candidate) => candidate.id === id) : fetched;
  return {
    record,
    isDeleted: !record && (isCached || isDeletedOnServer),
    syncState: syncStates.get(id),
    query,
  };
}
