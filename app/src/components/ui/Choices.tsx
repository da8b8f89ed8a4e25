import { colors } from '@cleartide/core/tokens';
import { Pressable, ScrollView, View } from 'react-native';
import { CheckIcon, CircleCheckIcon, CircleIcon } from '../../theme/icons';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
  /** Shown by `RadioList` only. */
  description?: string;
}

interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Returns each option with whether it is selected and the props of its radio button. */
function listRadios<Value>({ options, value, onChange }: ChoiceProps<Value>) {
  return options.map((option) => {
    const isSelected = option.value === value;
    const radioProps = {
      role: 'radio',
      'aria-checked': isSelected,
      onPress: () => onChange(option.value),
    } as const;
    return { ...option, key: String(option.value), isSelected, radioProps };
  });
}

/** Switches between views. */
export function SegmentedControl<Value>(props: ChoiceProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={props.label}
      className="flex-row flex-wrap rounded-control bg-raised"
    >
      {listRadios(props).map(({ key, label, isSelected, radioProps }) => (
        <Pressable
          key={key}
          {...radioProps}
          className={`min-h-target min-w-target max-w-full grow items-center justify-center rounded-control px-1.5 active:opacity-70 ${isSelected ? 'bg-primary' : 'bg-transparent'}`}
        >
          <Text variant="strong" tone={isSelected ? 'inverse' : 'muted'}>
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

/** Filters a list. The row scrolls sideways and reaches into the screen's gutters. */
export function FilterChips<Value>(props: ChoiceProps<Value>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-gutter grow-0"
    >
      <View role="radiogroup" aria-label={props.label} className="flex-row gap-2 px-gutter">
        {listRadios(props).map(({ key, label, isSelected, radioProps }) => (
          <Pressable
            key={key}
            {...radioProps}
            className={`min-h-target flex-row items-center gap-1.5 rounded-full border px-4 active:opacity-70 ${isSelected ? 'border-primary bg-primary/20' : 'border-hairline bg-card'}`}
          >
            {isSelected && <CheckIcon size={16} color={colors['primary-text']} />}
            <Text variant="label" tone={isSelected ? 'primary' : 'muted'}>
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
    </ScrollView>
  );
}

/** Picks a form value with one tap. */
export function ChoiceButtons<Value>(props: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={props.label} className="flex-row flex-wrap gap-2">
      {listRadios(props).map(({ key, label, isSelected, radioProps }) => (
        <Pressable
          key={key}
          {...radioProps}
          className={`min-h-control min-w-target max-w-full grow items-center justify-center rounded-control border-2 px-2 active:opacity-70 ${isSelected ? 'border-primary bg-primary' : 'border-outline bg-card'}`}
        >
          <Text variant="strong" tone={isSelected ? 'inverse' : 'neutral'}>
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

export function RadioList<Value>(props: ChoiceProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={props.label}
      className="overflow-hidden rounded-card border border-hairline bg-card"
    >
      {listRadios(props).map(({ key, label, description, isSelected, radioProps }, index) => (
        <Pressable
          key={key}
          {...radioProps}
          className={`min-h-control flex-row items-center gap-3 border-hairline px-4 py-3 active:bg-raised ${index > 0 ? 'border-t' : ''}`}
        >
          <View className="flex-1">
            <Text variant="label">{label}</Text>
            {description !== undefined && <Text tone="muted">{description}</Text>}
          </View>
          {isSelected ? (
            <CircleCheckIcon size={24} color={colors['primary-text']} />
          ) : (
            <CircleIcon size={24} color={colors.outline} />
          )}
        </Pressable>
      ))}
    </View>
  );
}
