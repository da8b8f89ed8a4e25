import type { ReactNode } from 'react';

interface PageProps {
  title: string;
  description?: ReactNode;
  leading?: ReactNode;
  actions?: ReactNode;
  tabs?: ReactNode;
  children: ReactNode;
}

/** Where there is room the header stays in view, so it is always clear whose record is open. */
export function Page({ title, description, leading, actions, tabs, children }: PageProps) {
  return (
    <div className="mx-auto flex w-full max-w-[1480px] flex-1 flex-col">
      <header className="top-0 z-20 bg-page px-6 pt-gutter roomy:sticky xl:px-8">
        <div className={`flex flex-wrap items-center gap-4 ${tabs ? 'pb-2' : 'pb-4'}`}>
          {leading}
          <div className="min-w-0 flex-1 basis-56">
            <h1 className="text-title font-bold">{title}</h1>
            {description && <p className="mt-px text-muted">{description}</p>}
          </div>
          {actions && <div className="flex max-w-full flex-wrap items-center gap-2">{actions}</div>}
        </div>
        {tabs}
      </header>
      <div className={`flex flex-1 flex-col gap-4 px-6 pb-6 xl:px-8 ${tabs ? 'pt-4' : 'pt-1'}`}>
        {children}
      </div>
    </div>
  );
}
