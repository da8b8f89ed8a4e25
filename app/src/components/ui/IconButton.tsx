import { colors } from '@cleartide/core/tokens';
import { Pressable } from 'react-native';
import type { Icon } from '../../theme/icons';
import { CountBadge } from './Badge';

interface IconButtonProps {
  icon: Icon;
  accessibilityLabel: string;
  onPress: () => void;
  isProminent?: boolean;
  count?: number;
}

export function IconButton({
  icon: ButtonIcon,
  accessibilityLabel,
  onPress,
  isProminent,
  count = 0,
}: IconButtonProps) {
  const surfaceClass = isProminent ? 'border-primary bg-primary' : 'border-hairline bg-raised';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={`h-target w-target items-center justify-center rounded-full border active:opacity-70 ${surfaceClass}`}
    >
      <ButtonIcon size={22} color={isProminent ? colors.page : colors.foreground} />
      <CountBadge count={count} className="-right-1 -top-1" />
    </Pressable>
  );
}
