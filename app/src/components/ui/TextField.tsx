import { colors } from '@cleartide/core/tokens';
import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { Pressable, TextInput, type TextInputProps } from 'react-native';
import type { Icon } from '../../theme/icons';
import { Field, getOutlineClass, type FieldProps } from './Field';
import { MAX_FONT_SCALE, Text } from './Text';

export interface TextFieldProps extends FieldProps, TextInputProps {
  unit?: string;
  icon?: Icon;
  ref?: Ref<{ focus: () => void }>;
}

/** An outlined input whose `label` only screen readers get. A tap anywhere in the outline focuses it. */
export function TextBox({
  label,
  hint,
  error,
  unit,
  icon: BoxIcon,
  ref,
  onBlur,
  className = '',
  ...inputProps
}: TextFieldProps) {
  const input = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const focusInput = () => input.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={focusInput}
      className={`flex-row items-center gap-1.5 rounded-control border-2 bg-card px-3 ${getOutlineClass(error, isFocused)}`}
    >
      {BoxIcon && <BoxIcon size={20} color={colors.muted} />}
      <TextInput
        ref={input}
        aria-label={unit ? `${label}, ${unit}` : label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.muted}
        selectionColor={colors.primary}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={`min-h-[52px] min-w-0 flex-1 py-3 font-medium text-input outline-none ${inputProps.readOnly ? 'text-muted' : 'text-foreground'} ${className}`}
        {...inputProps}
      />
      {unit !== undefined && (
        <Text aria-hidden tone="muted">
          {unit}
        </Text>
      )}
    </Pressable>
  );
}

export function TextField(props: TextFieldProps) {
  return (
    <Field label={props.label} hint={props.hint} error={props.error}>
      <TextBox {...props} />
    </Field>
  );
}
