import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function getOutlineClass(error: string | undefined, isFocused = false): string {
  if (error) return 'border-urgent-text';
  return isFocused ? 'border-primary' : 'border-outline';
}

/** The label above a control, and its error and hint below. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>) {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      {children}
      {error !== undefined && (
        <Text role="alert" variant="label" tone="urgent">
          {error}
        </Text>
      )}
      {hint !== undefined && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
