import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

export const TONE_CLASSES = {
  neutral: 'bg-raised text-muted',
  primary: 'bg-primary/15 text-primary-text',
  good: 'bg-good/15 text-good-text',
  warning: 'bg-warning/15 text-warning-text',
  urgent: 'bg-urgent/15 text-urgent-text',
  accent: 'bg-accent/10 text-accent-text',
};

export type Tone = keyof typeof TONE_CLASSES;

export function Badge({ tone = 'neutral', children }: { tone?: Tone; children: ReactNode }) {
  return (
    <span
      className={`inline-block shrink-0 whitespace-nowrap rounded-full px-2.5 py-0.5 text-caption font-semibold ${TONE_CLASSES[tone]}`}
    >
      {children}
    </span>
  );
}

export function IconTile({
  icon: Icon,
  tone,
  isLarge,
}: {
  icon: LucideIcon;
  tone: Tone;
  isLarge?: boolean;
}) {
  return (
    <span
      className={`grid shrink-0 place-items-center ${isLarge ? 'size-12 rounded-control' : 'size-8 rounded-[10px]'} ${TONE_CLASSES[tone]}`}
    >
      <Icon size={isLarge ? 22 : 16} />
    </span>
  );
}
