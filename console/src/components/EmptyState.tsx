import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { IconTile, type Tone } from './Badge';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function EmptyState({ icon, tone = 'neutral', title, action, children }: EmptyStateProps) {
  return (
    <div className="m-auto flex max-w-md flex-col items-center px-6 py-10 text-center">
      <IconTile icon={icon} tone={tone} isLarge />
      <p className="user-text mt-4 text-body font-semibold">{title}</p>
      <p className="mt-1 text-balance text-muted">{children}</p>
      {action && <div className="mt-4">{action}</div>}
    </div>
  );
}
