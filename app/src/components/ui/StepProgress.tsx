import { colors } from '@cleartide/core/tokens';
import { View } from 'react-native';
import { CheckIcon } from '../../theme/icons';
import { Text } from './Text';

interface Step {
  label: string;
  accessibilityLabel: string;
  isDone: boolean;
}

export function StepProgress({ steps }: { steps: Step[] }) {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {steps.map(({ label, accessibilityLabel, isDone }) => (
        <View
          key={label}
          accessible
          role="img"
          aria-label={accessibilityLabel}
          className="min-w-[22%] grow items-center gap-1"
        >
          <View
            className={`h-6 items-center justify-center self-stretch rounded-full border ${isDone ? 'border-primary bg-primary' : 'border-outline bg-raised'}`}
          >
            {isDone && <CheckIcon size={16} strokeWidth={3} color={colors.page} />}
          </View>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
