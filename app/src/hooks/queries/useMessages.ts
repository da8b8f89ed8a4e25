import type { ConsultMessage } from '@cleartide/core';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { queryKeys } from '../../services/account/queryKeys';
import { useAccount, usePatient } from '../contexts';
import { usePendingWrites } from '../useOutbox';
import { FIRST_PAGE_CURSOR, POLL_INTERVAL_MS } from './queryDefaults';
import type { PhotoSource } from './usePhoto';

export interface ThreadMessage extends Omit<ConsultMessage, 'state' | 'imageFileId' | 'channelId'> {
  state: ConsultMessage['state'] | 'queued' | 'rejected';
  photo: PhotoSource | undefined;
}

/** Returns the thread, oldest first, followed by this user's unsent messages. */
export function useMessages({ isPolling = false } = {}) {
  const { api } = useAccount();
  const { user, profile, isPatient } = usePatient();
  const query = useInfiniteQuery({
    queryKey: queryKeys.messages,
    queryFn: ({ pageParam }) => api.listMessages({ cursor: pageParam ?? undefined }),
    initialPageParam: FIRST_PAGE_CURSOR,
    getNextPageParam: (page) => page.nextCursor,
    ...(isPolling && { refetchInterval: POLL_INTERVAL_MS }),
  });
  const writes = usePendingWrites('message');

  const messages = useMemo((): ThreadMessage[] => {
    const stored = (query.data?.pages.flatMap(({ items }) => items) ?? [])
      .map((message) => ({
        ...message,
        photo: message.imageFileId ? { fileId: message.imageFileId } : undefined,
      }))
      .sort((first, second) => Date.parse(first.sentAt) - Date.parse(second.sentAt));
    const unsent = writes
      .filter(
        ({ payload }) =>
          payload.patientId === profile.userId && !stored.some(({ id }) => id === payload.id)
      )
      .map(({ id: writeId, payload, hasImage, rejection }): ThreadMessage => ({
        id: payload.id,
        senderId: user.id,
        senderName: user.displayName,
        senderRole: isPatient ? 'patient' : 'family',
        text: payload.text,
        sentAt: payload.writtenAt,
        state: rejection ? 'rejected' : 'queued',
        photo: hasImage ? { writeId } : undefined,
      }));
    return [...stored, ...unsent];
  }, [query.data, writes, user, profile.userId, isPatient]);
  return { messages, query };
}

export function useUnreadCount(): number {
  const { api } = useAccount();
  const { data } = useQuery({
    queryKey: queryKeys.unreadCount,
    queryFn: api.getUnreadCount,
    refetchInterval: POLL_INTERVAL_MS,
  });
  return data?.count ?? 0;
}

export function useMarkMessagesRead() {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: api.markMessagesRead,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.unreadCount }),
  }).mutate;
}
