import { colors } from '@cleartide/core/tokens';
import { Keyboard, Pressable } from 'react-native';
import type { Icon } from '../../theme/icons';
import { getOutlineClass } from './Field';
import { Text } from './Text';

interface PickerButtonProps {
  label: string;
  /** `undefined` shows `placeholder`. */
  valueText: string | undefined;
  placeholder: string;
  icon: Icon;
  error?: string;
  onPress: () => void;
}

/** Looks like an input and opens a picker. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon: PickerIcon,
  error,
  onPress,
}: PickerButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${valueText ?? placeholder}`}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      className={`min-h-control flex-row items-center gap-1 rounded-control border-2 bg-card px-3 py-2 active:opacity-70 ${getOutlineClass(error)}`}
    >
      <Text variant="label" tone={valueText ? 'neutral' : 'muted'} className="flex-1">
        {valueText ?? placeholder}
      </Text>
      <PickerIcon size={20} color={colors.muted} />
    </Pressable>
  );
}
