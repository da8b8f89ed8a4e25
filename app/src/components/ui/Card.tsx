import type { PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';
import { TONES, type Tone } from '../../theme/tones';

interface CardProps extends PropsWithChildren {
  tone?: Tone;
  /** Makes the card a button, which screen readers name by its text. */
  onPress?: () => void;
  className?: string;
}

export function Card({ tone = 'neutral', onPress, className = 'gap-3', children }: CardProps) {
  const cardClass = `rounded-card border p-4 ${TONES[tone].surface} ${className}`;
  if (!onPress) return <View className={cardClass}>{children}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} className={`${cardClass} active:opacity-70`}>
      {children}
    </Pressable>
  );
}
