import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { Icon } from '../../theme/icons';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: Icon;
  title: string;
  message?: string;
}

/** An icon, a line and, as children, what to do next. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <View className="items-center gap-3 px-2 py-8">
      <IconTile icon={icon} isLarge />
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      )}
      {children && <View className="mt-2 gap-3 self-stretch">{children}</View>}
    </View>
  );
}
