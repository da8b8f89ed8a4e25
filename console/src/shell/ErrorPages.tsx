import { SearchX, TriangleAlert } from 'lucide-react';
import { Button, LinkButton } from '../components/Button';
import { EmptyState } from '../components/EmptyState';

export function NotFoundPage({ subject = 'Page' }: { subject?: string }) {
  return (
    <EmptyState
      icon={SearchX}
      title={`${subject} not found`}
      action={<LinkButton to="/">Go to the worklist</LinkButton>}
    >
      The link may be out of date, or belong to another clinic.
    </EmptyState>
  );
}

/** Shown after a rendering error, or when a code chunk cannot be fetched after a deployment. */
export function CrashPage() {
  return (
    <div role="alert" className="m-auto">
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title="This page could not be shown"
        action={<Button onClick={() => window.location.reload()}>Reload</Button>}
      >
        The connection may be down, or the console may have been updated.
      </EmptyState>
    </div>
  );
}
