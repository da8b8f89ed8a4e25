import { Info, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { TONE_CLASSES } from './Badge';

interface NoticeProps {
  tone: 'primary' | 'warning' | 'urgent';
  action?: ReactNode;
  children: ReactNode;
}

export function Notice({ tone, action, children }: NoticeProps) {
  const Icon = tone === 'primary' ? Info : TriangleAlert;
  return (
    <div
      role={tone === 'urgent' ? 'alert' : 'status'}
      className={`flex flex-wrap items-center gap-x-3 gap-y-2 rounded-xl px-3.5 py-2.5 ${TONE_CLASSES[tone]}`}
    >
      <Icon size={18} className="shrink-0" />
      <p className="min-w-0 flex-1 basis-32 text-foreground">{children}</p>
      {action}
    </div>
  );
}
