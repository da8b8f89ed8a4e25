import { colors } from '@cleartide/core/tokens';
import { ActivityIndicator, Pressable } from 'react-native';
import type { Icon } from '../../theme/icons';
import { TONES } from '../../theme/tones';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'min-h-control bg-primary', tone: 'inverse' },
  urgent: { className: 'min-h-control bg-urgent-text', tone: 'inverse' },
  secondary: { className: 'min-h-control border border-outline bg-raised', tone: 'neutral' },
  destructive: { className: 'min-h-control border border-urgent/60', tone: 'urgent' },
  link: { className: 'min-h-target', tone: 'primary' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: Icon;
  /** Replaces `label` for screen readers when the label alone is ambiguous. */
  accessibilityLabel?: string;
  isBusy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: ButtonIcon,
  accessibilityLabel,
  isBusy = false,
  disabled = false,
}: ButtonProps) {
  const { className, tone } = VARIANTS[variant];
  const color = tone === 'inverse' ? colors.page : TONES[tone].color;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-control px-4 py-2 active:opacity-70 ${className}`}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        ButtonIcon && <ButtonIcon size={20} color={color} />
      )}
      <Text variant="strong" tone={disabled ? 'muted' : tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
