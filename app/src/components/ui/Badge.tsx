import { View } from 'react-native';
import type { Icon } from '../../theme/icons';
import { TONES, type Tone } from '../../theme/tones';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

export function Badge({
  label,
  tone,
  icon: BadgeIcon,
}: {
  label: string;
  tone: Tone;
  icon?: Icon;
}) {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1 ${TONES[tone].tint}`}
    >
      {BadgeIcon && <BadgeIcon size={14} color={TONES[tone].color} />}
      <Text variant="badge" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** Overlays its parent, whose accessibility label must include the count. */
export function CountBadge({ count, className }: { count: number; className: string }) {
  if (count === 0) return null;
  return (
    <View
      aria-hidden
      className={`absolute min-h-5 min-w-5 items-center justify-center rounded-full bg-urgent-text px-1 ${className}`}
    >
      <Text variant="tab" tone="inverse" numberOfLines={1}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
