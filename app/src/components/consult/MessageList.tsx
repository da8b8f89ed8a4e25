import { formatOffsetDateTime, getLocalDay } from '@cleartide/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { usePatient } from '../../hooks/contexts';
import type { ThreadMessage } from '../../hooks/queries/useMessages';
import { useFormatter } from '../../i18n/hooks';
import { Badge, LoadMoreButton, loadNextPage, type PagedQueryState } from '../ui';
import { MessageBubble } from './MessageBubble';

const SCROLL_BEHAVIOR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.3,
  animateAutoScrollToBottom: false,
};

/** Within this many points of the end, the newest message is on screen. */
const END_THRESHOLD = 80;

interface MessageListProps {
  messages: ThreadMessage[];
  query: PagedQueryState;
  onAtEndChange: (isAtEnd: boolean) => void;
}

/** Shows the thread with the newest message at the bottom, on the patient's clock. */
export function MessageList({ messages, query, onAtEndChange }: MessageListProps) {
  const { formatDay, formatTime } = useFormatter();
  const { user, today, offsetMinutes } = usePatient();
  const getLocalTime = ({ sentAt }: ThreadMessage) =>
    formatOffsetDateTime(Date.parse(sentAt), offsetMinutes);

  // Sending always shows the sent message, even from far up in the thread.
  const list = useRef<FlashListRef<ThreadMessage>>(null);
  const newest = messages.at(-1);
  const newestOwnId = newest?.senderId === user.id ? newest.id : undefined;
  useEffect(() => {
    if (newestOwnId) list.current?.scrollToEnd({ animated: false });
  }, [newestOwnId]);

  return (
    <FlashList
      ref={list}
      data={messages}
      tabIndex={0}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_BEHAVIOR}
      onScroll={({ nativeEvent: { contentSize, contentOffset, layoutMeasurement } }) =>
        onAtEndChange(
          contentSize.height - contentOffset.y - layoutMeasurement.height < END_THRESHOLD
        )
      }
      onStartReached={() => loadNextPage(query)}
      ListHeaderComponent={<LoadMoreButton query={query} />}
      renderItem={({ item, index }) => {
        const sentAt = getLocalTime(item);
        const previous = messages[index - 1];
        const isFirstOfDay =
          !previous || getLocalDay(getLocalTime(previous)) !== getLocalDay(sentAt);
        return (
          <View className="px-gutter py-1.5">
            {isFirstOfDay && (
              <View className="items-center py-2">
                <Badge tone="muted" label={formatDay(sentAt, today)} />
              </View>
            )}
            <MessageBubble
              message={item}
              time={formatTime(sentAt)}
              isOwn={item.senderId === user.id}
            />
          </View>
        );
      }}
    />
  );
}
