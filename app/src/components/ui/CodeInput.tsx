import { normalizeDigits, SIGN_IN_CODE_LENGTH } from '@cleartide/core';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { Field, getOutlineClass, type FieldProps } from './Field';
import { Text } from './Text';

interface CodeInputProps extends FieldProps {
  value: string;
  onChange: (code: string) => void;
}

/** Six boxes under one transparent input, so that pasting and the phone's code autofill work. */
export function CodeInput({ label, error, value, onChange }: CodeInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} error={error}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={`min-h-16 flex-1 items-center justify-center rounded-control border-2 bg-card ${getOutlineClass(error, isFocused && index === value.length)}`}
            >
              <Text variant="title">{value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={(text) =>
            onChange(normalizeDigits(text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))
          }
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance="dark"
          className="absolute inset-0 text-transparent opacity-5 outline-none"
        />
      </View>
    </Field>
  );
}
