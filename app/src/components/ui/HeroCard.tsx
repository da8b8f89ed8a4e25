import { colors } from '@cleartide/core/tokens';
import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { Pressable, StyleSheet } from 'react-native';

const GRADIENT_COLORS = [`${colors.primary}40`, `${colors.accent}14`] as const;

export function HeroCard({ onPress, children }: PropsWithChildren<{ onPress: () => void }>) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="gap-1 overflow-hidden rounded-hero border border-primary/30 bg-card p-5 active:opacity-70"
    >
      <LinearGradient
        colors={GRADIENT_COLORS}
        start={{ x: 1, y: 0 }}
        end={{ x: 0.2, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </Pressable>
  );
}
