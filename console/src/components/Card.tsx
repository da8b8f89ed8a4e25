import { useId, type ReactNode } from 'react';

interface CardProps {
  title: string;
  description?: ReactNode;
  actions?: ReactNode;
  /** Removes the padding around the content, for a table or list that spans the card. */
  isFlush?: boolean;
  isHighlighted?: boolean;
  children?: ReactNode;
}

export function Card({ title, description, actions, isFlush, isHighlighted, children }: CardProps) {
  const titleId = useId();
  return (
    <section
      aria-labelledby={titleId}
      className={`surface min-w-0 ${isHighlighted ? 'border-primary/50' : ''}`}
    >
      <div className="flex items-start justify-between gap-4 px-gutter py-4">
        <div className="min-w-0">
          <h2 id={titleId} className="text-body font-semibold">
            {title}
          </h2>
          {description && <p className="mt-0.5 text-caption text-muted">{description}</p>}
        </div>
        {actions && <div className="-my-1 flex min-h-8 shrink-0 items-center gap-2">{actions}</div>}
      </div>
      {children && <div className={isFlush ? undefined : 'px-gutter pb-gutter'}>{children}</div>}
    </section>
  );
}

/** Lists labelled values. An entry without a value is left out. */
export function DetailList({ details }: { details: Record<string, ReactNode> }) {
  return (
    <dl className="space-y-2.5">
      {Object.entries(details)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <div key={label} className="flex justify-between gap-4">
            <dt className="shrink-0 text-muted">{label}</dt>
            <dd className="user-text text-right">{value}</dd>
          </div>
        ))}
    </dl>
  );
}
