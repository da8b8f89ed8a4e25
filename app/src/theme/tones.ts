import { colors } from '@cleartide/core/tokens';

/** Tailwind only generates the class names that appear whole in the source. */
export const TONES = {
  neutral: {
    color: colors.foreground,
    text: 'text-foreground',
    tint: 'bg-raised',
    surface: 'border-hairline bg-card',
  },
  muted: {
    color: colors.muted,
    text: 'text-muted',
    tint: 'bg-raised',
    surface: 'border-hairline bg-card',
  },
  primary: {
    color: colors['primary-text'],
    text: 'text-primary-text',
    tint: 'bg-primary/20',
    surface: 'border-primary/30 bg-primary/10',
  },
  good: {
    color: colors['good-text'],
    text: 'text-good-text',
    tint: 'bg-good/20',
    surface: 'border-good/30 bg-good/10',
  },
  warning: {
    color: colors['warning-text'],
    text: 'text-warning-text',
    tint: 'bg-warning/20',
    surface: 'border-warning/40 bg-warning/10',
  },
  urgent: {
    color: colors['urgent-text'],
    text: 'text-urgent-text',
    tint: 'bg-urgent/15',
    surface: 'border-urgent/60 bg-urgent/10',
  },
  accent: {
    color: colors['accent-text'],
    text: 'text-accent-text',
    tint: 'bg-accent/10',
    surface: 'border-accent/30 bg-accent/10',
  },
} as const;

export type Tone = keyof typeof TONES;
