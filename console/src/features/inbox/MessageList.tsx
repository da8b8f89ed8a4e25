import type { ConsultMessage } from '@cleartide/core';
import dayjs from 'dayjs';
import {
  Fragment,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type UIEvent,
} from 'react';
import { Button } from '../../components/Button';
import { LoadMoreButton } from '../../components/Table';
import { formatCount, formatInstantDay } from '../../lib/format';
import type { PagedQuery } from '../../queries/usePagedQuery';
import { useCurrentUser } from '../../session/sessionStore';
import { usePatient } from '../patient/PatientRoute';
import { MessageBubble } from './MessageBubble';
import { isUnread, useReadReceipts } from './useReadReceipts';

const BOTTOM_TOLERANCE_PX = 40;

interface MessageListProps {
  /** Newest first. */
  messages: ConsultMessage[];
  query: PagedQuery<ConsultMessage>;
}

/** The list is a reversed column, so `scrollTop` is 0 at the newest message and negative above it. */
export function MessageList({ messages, query }: MessageListProps) {
  const { patientId } = usePatient();
  const userId = useCurrentUser()?.id;
  const listRef = useRef<HTMLDivElement>(null);
  const [isAtBottom, setIsAtBottom] = useState(true);
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const newestMessage = messages[0];
  const oldestMessage = messages.at(-1);
  const unreadCount = messages.filter(isUnread).length;
  const mayHaveOlderUnread = hasNextPage && oldestMessage !== undefined && isUnread(oldestMessage);

  useReadReceipts(patientId, messages, listRef, !mayHaveOlderUnread);
  useEffect(() => {
    if (mayHaveOlderUnread && !isFetching && !isError) void fetchNextPage();
  }, [mayHaveOlderUnread, isFetching, isError, fetchNextPage]);

  /** Scrolls as far down as keeps the oldest unread message in view. */
  function scrollToUnread() {
    listRef.current?.scrollTo(0, 0);
    listRef.current?.querySelector('[data-unread=true]')?.scrollIntoView({ block: 'start' });
  }

  const followNewMessage = useEffectEvent(() => {
    if (isAtBottom || newestMessage?.senderId === userId) scrollToUnread();
  });
  useLayoutEffect(() => {
    if (!mayHaveOlderUnread) followNewMessage();
  }, [newestMessage?.id, mayHaveOlderUnread]);

  function handleScroll({ currentTarget }: UIEvent) {
    setIsAtBottom(currentTarget.scrollTop > -BOTTOM_TOLERANCE_PX);
  }

  return (
    <>
      <div
        ref={listRef}
        role="log"
        aria-label="Messages"
        tabIndex={0}
        onScroll={handleScroll}
        className="flex min-h-0 flex-1 flex-col-reverse overflow-y-auto !-outline-offset-2"
      >
        <div className="flex flex-col gap-3 px-gutter py-4">
          <LoadMoreButton query={query}>Show older messages</LoadMoreButton>
          {messages.toReversed().map((message, index, orderedMessages) => {
            const previousMessage = orderedMessages[index - 1];
            const startsDay =
              !previousMessage || !dayjs(message.sentAt).isSame(previousMessage.sentAt, 'day');
            return (
              <Fragment key={message.id}>
                {startsDay && (
                  <p className="pt-1 text-center text-caption font-semibold text-muted">
                    {formatInstantDay(message.sentAt)}
                  </p>
                )}
                <MessageBubble message={message} />
              </Fragment>
            );
          })}
        </div>
      </div>
      {unreadCount > 0 && !isAtBottom && (
        <div className="absolute bottom-3 left-1/2 -translate-x-1/2">
          <Button variant="primary" size="small" onClick={scrollToUnread}>
            {formatCount(unreadCount, 'unread message')}
          </Button>
        </div>
      )}
    </>
  );
}
