import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { CircleAlertIcon, InfoIcon, type Icon } from '../../theme/icons';
import { TONES, type Tone } from '../../theme/tones';
import { Card } from './Card';
import { Text } from './Text';

interface CalloutProps extends PropsWithChildren {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: Icon;
  /** Has screen readers speak it when it appears. */
  isAnnounced?: boolean;
}

/** A message in a tinted card. Its children are its actions. */
export function Callout({
  message,
  title,
  tone = 'muted',
  icon: CalloutIcon = InfoIcon,
  isAnnounced,
  children,
}: CalloutProps) {
  useAnnouncement(isAnnounced ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <Card tone={tone}>
      <View className="flex-row gap-3" role={isAnnounced ? 'alert' : undefined}>
        <View className="pt-0.5">
          <CalloutIcon size={20} color={TONES[tone].color} />
        </View>
        <View className="flex-1 gap-1">
          {title !== undefined && (
            <Text variant="strong" tone={tone}>
              {title}
            </Text>
          )}
          <Text tone={tone === 'muted' ? 'muted' : 'neutral'}>{message}</Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

/** Shows why an action failed. It renders nothing without an error. */
export function ErrorCallout({ error }: { error: unknown }) {
  const getErrorMessage = useErrorMessage();
  if (!error) return null;
  return (
    <Callout tone="urgent" icon={CircleAlertIcon} message={getErrorMessage(error)} isAnnounced />
  );
}
