import { colors } from '@cleartide/core/tokens';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createRequiredContext } from '../../hooks/createRequiredContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { CheckIcon } from '../../theme/icons';
import { Text } from './Text';

const TOAST_DURATION_MS = 3000;

const [ToastContext, useToast] = createRequiredContext<(message: string) => void>('ToastContext');
export { useToast };

/** Provides `useToast`, which briefly confirms that an action succeeded. */
export function ToastProvider({ children }: PropsWithChildren) {
  const [message, setMessage] = useState<string>();
  useAnnouncement(message);
  useEffect(() => {
    if (message === undefined) return;
    const timer = setTimeout(() => setMessage(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      {children}
      {message !== undefined && (
        <View className="pointer-events-none absolute bottom-36 w-full items-center px-gutter">
          <View
            role="status"
            className="max-w-full flex-row items-center gap-2 rounded-hero bg-foreground px-4 py-3"
          >
            <CheckIcon size={20} color={colors.page} />
            <Text variant="strong" tone="inverse" className="shrink">
              {message}
            </Text>
          </View>
        </View>
      )}
    </ToastContext>
  );
}
