import type {
  Alert,
  Article,
  CareRecord,
  ConsultMessage,
  PatientProfile,
  PatientRecord,
  RecordKind,
  User,
} from '@cleartide/core';
import {
  hashKey,
  type InfiniteData,
  type QueryClient,
  type QueryFilters,
  type QueryKey,
} from '@tanstack/react-query';
import { queryKeys } from './queryKeys';

const REFETCH_DEBOUNCE_MS = 400;

type Pages<Item> = InfiniteData<{ items: Item[] }>;

function mapPages<Item>(
  data: Pages<Item>,
  update: (items: Item[], pageIndex: number) => Item[]
): Pages<Item> {
  return {
    ...data,
    pages: data.pages.map((page, index) => ({ ...page, items: update(page.items, index) })),
  };
}

function findInPages<Item extends { id: string }>(data: Pages<Item>, id: string): Item | undefined {
  return data.pages.flatMap((page) => page.items).find((item) => item.id === id);
}

function patchItem<Item extends { id: string }>(
  items: Item[],
  id: string,
  patch: Partial<Item>
): Item[] {
  return items.map((item) => (item.id === id ? { ...item, ...patch } : item));
}

/** Replaces `item` where it is, or adds it to the start of the first page. */
function upsertInPages<Item extends { id: string }>(data: Pages<Item>, item: Item): Pages<Item> {
  const isNew = !findInPages(data, item.id);
  return mapPages(data, (items, pageIndex) =>
    isNew && pageIndex === 0 ? [item, ...items] : patchItem(items, item.id, item)
  );
}

export type CacheUpdates = ReturnType<typeof createCacheUpdates>;

/** Puts what the server sent, in a reply or a socket event, into the cache without a refetch. */
export function createCacheUpdates(queryClient: QueryClient) {
  const refetchTimers = new Map<string, ReturnType<typeof setTimeout>>();

  /** Debounced, so that draining a long outbox downloads each list once and not once per write. */
  function scheduleRefetch(queryKey: QueryKey): void {
    void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
    clearTimeout(refetchTimers.get(hashKey(queryKey)));
    refetchTimers.set(
      hashKey(queryKey),
      setTimeout(() => void refetchQueries(queryKey), REFETCH_DEBOUNCE_MS)
    );
  }

  /** Cancels first, because React Query does not restart a query's first fetch when it is invalidated. */
  async function refetchQueries(queryKey?: QueryKey): Promise<void> {
    const filters: QueryFilters = {
      queryKey,
      predicate: ({ meta }) => !meta?.ignoresServerChanges,
    };
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
  }

  async function updateQuery<Data>(
    queryKey: QueryKey,
    update: (data: Data) => Data
  ): Promise<void> {
    // A fetch in progress may predate this change and would overwrite it, so it starts again.
    const wasFetching = queryClient.isFetching({ queryKey }) > 0;
    if (wasFetching) await queryClient.cancelQueries({ queryKey });
    const state = queryClient.getQueryState<Data>(queryKey);
    if (!state) return;
    if (state.data !== undefined) queryClient.setQueryData(queryKey, update(state.data));
    if (wasFetching || state.isInvalidated || state.data === undefined) scheduleRefetch(queryKey);
  }

  return {
    refetchQueries,
    cancelRefetches: () => refetchTimers.forEach((timer) => clearTimeout(timer)),

    applyUser: (user: User) => updateQuery(queryKeys.user, () => user),
    applyProfile: (profile: PatientProfile) => updateQuery(queryKeys.profile, () => profile),

    /** A deleted record stays in the cache, so that a late event of an older version cannot restore it. */
    async applyRecord(kind: RecordKind, record: PatientRecord) {
      await updateQuery<Pages<PatientRecord>>(queryKeys.records(kind), (data) => {
        const cached = findInPages(data, record.id);
        return cached && cached.updatedAt > record.updatedAt ? data : upsertInPages(data, record);
      });
      await updateQuery(queryKeys.record(record.id), () => record);
    },

    async applyAlert(alert: Alert) {
      const cached = queryClient
        .getQueryData<Alert[]>(queryKeys.activeAlerts)
        ?.find(({ id }) => id === alert.id);
      if (cached && cached.createdAt > alert.createdAt) return;
      await updateQuery<Alert[]>(queryKeys.activeAlerts, (alerts) => [
        alert,
        ...alerts.filter(({ id }) => id !== alert.id),
      ]);
      await updateQuery<Pages<Alert>>(queryKeys.alertHistory, (data) => upsertInPages(data, alert));
    },

    applyMessage: (message: ConsultMessage) =>
      updateQuery<Pages<ConsultMessage>>(queryKeys.messages, (data) =>
        findInPages(data, message.id) ? data : upsertInPages(data, message)
      ),

    applyMessageState: (ids: string[], state: ConsultMessage['state']) =>
      updateQuery<Pages<ConsultMessage>>(queryKeys.messages, (data) =>
        mapPages(data, (messages) =>
          messages.map((message) => (ids.includes(message.id) ? { ...message, state } : message))
        )
      ),

    markCareRecordRead: (id: string) =>
      updateQuery<CareRecord[]>(queryKeys.careRecords, (records) =>
        patchItem(records, id, { read: true })
      ),

    setBookmark: (id: string, bookmarked: boolean) =>
      updateQuery<Article[]>(queryKeys.articles, (articles) =>
        patchItem(articles, id, { bookmarked })
      ),

    /** The refusal can concern a former patient, so the server then confirms the current link. */
    async markAccessRemoved() {
      await updateQuery<User>(queryKeys.user, (user) =>
        user.patientId
          ? { ...user, patientId: null, familyLinkId: null, accessRemoved: true }
          : user
      );
      await refetchQueries(queryKeys.user);
    },
  };
}
