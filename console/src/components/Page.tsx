import type { ReactNode } from 'react';

interface PageProps {
  title: string;
  description?: ReactNode;
  leading?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, description, leading, actions, children }: PageProps) {
  return (
    <div className="mx-auto flex w-full max-w-[1480px] flex-1 flex-col gap-4 p-6 xl:px-8">
      <header className="flex flex-wrap items-center gap-4">
        {leading}
        <div className="min-w-0 flex-1 basis-56">
          <h1 className="text-title font-bold">{title}</h1>
          {description && <p className="mt-0.5 text-muted">{description}</p>}
        </div>
        {actions && <div className="flex max-w-full flex-wrap items-center gap-2">{actions}</div>}
      </header>
      {children}
    </div>
  );
}
