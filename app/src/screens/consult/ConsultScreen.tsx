import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CallClinicButton } from '../../components/alerts/CallClinicButton';
import { Composer } from '../../components/consult/Composer';
import { MessageList } from '../../components/consult/MessageList';
import { EmptyState, QueryBoundary, Text } from '../../components/ui';
import { usePatient } from '../../hooks/contexts';
import {
  useMarkMessagesRead,
  useMessages,
  useUnreadCount,
  type ThreadMessage,
} from '../../hooks/queries/useMessages';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useOnForeground } from '../../hooks/useOnForeground';
import { useTextLayout } from '../../hooks/useTextLayout';
import { useTranslate } from '../../i18n/hooks';
import { MessageCircleIcon } from '../../theme/icons';

/** Reports the thread as read only while it is really on screen. */
function useReadReceipt(messages: ThreadMessage[], isEndVisible: boolean) {
  const markMessagesRead = useMarkMessagesRead();
  const unreadCount = useUnreadCount();
  const connectionStatus = useConnectionStatus();
  const { user } = usePatient();
  const newestReceivedId = messages.filter(({ senderId }) => senderId !== user.id).at(-1)?.id;

  function sendReceipt() {
    const isOnScreen = isEndVisible && AppState.currentState !== 'background';
    if (isOnScreen && unreadCount > 0 && newestReceivedId) markMessagesRead(newestReceivedId);
  }
  const onThreadChange = useEffectEvent(sendReceipt);
  useEffect(
    () => onThreadChange(),
    [isEndVisible, unreadCount, newestReceivedId, connectionStatus]
  );
  useOnForeground(sendReceipt);
}

function EmergencyNote() {
  const t = useTranslate();
  const { isNarrow } = useTextLayout();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  // With large text there is no room for both the note and the keyboard.
  if (isNarrow && isKeyboardVisible) return null;
  return (
    <View
      className={`border-b border-hairline bg-card py-1 pl-gutter ${isNarrow ? 'pr-gutter' : 'flex-row items-center'}`}
    >
      <Text variant="caption" tone="muted" className={isNarrow ? 'flex-none' : 'flex-1'}>
        {t('consult.emergencyNote')}
      </Text>
      <CallClinicButton variant="link" />
    </View>
  );
}

export function ConsultScreen() {
  const t = useTranslate();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { messages, query } = useMessages({ isPolling: isFocused });
  const [isAtEnd, setIsAtEnd] = useState(true);
  // A thread that is not fully loaded can lack a message that the receipt would cover.
  useReadReceipt(messages, isFocused && isAtEnd && !query.isStale && !query.isError);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      style={{ flex: 1, marginBottom: insets.bottom }}
    >
      <EmergencyNote />
      {messages.length > 0 ? (
        <MessageList messages={messages} query={query} onAtEndChange={setIsAtEnd} />
      ) : (
        <ScrollView contentContainerClassName="p-gutter">
          <QueryBoundary query={query}>
            <EmptyState
              icon={MessageCircleIcon}
              title={t('consult.empty')}
              message={t('consult.emptyMessage')}
            />
          </QueryBoundary>
        </ScrollView>
      )}
      <Composer />
    </KeyboardAvoidingView>
  );
}
