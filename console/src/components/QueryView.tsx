import type { UseQueryResult } from '@tanstack/react-query';
import { CloudOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../api/httpClient';
import { formatInstant } from '../lib/format';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';

export function Skeleton() {
  return (
    <div
      role="status"
      aria-label="Loading"
      className="w-full space-y-3 p-gutter motion-safe:animate-pulse"
    >
      {['w-1/3', 'w-full', 'w-5/6', 'w-2/3'].map((width) => (
        <div key={width} className={`h-6 rounded-lg bg-raised ${width}`} />
      ))}
    </div>
  );
}

interface QueryProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching' | 'dataUpdatedAt'> & {
    refetch: () => unknown;
  };
  /** What is being loaded, such as "the worklist". */
  subject: string;
}

function RetryButton<Data>({ query }: Pick<QueryProps<Data>, 'query'>) {
  return (
    <Button size="small" isBusy={query.isFetching} onClick={() => query.refetch()}>
      Try again
    </Button>
  );
}

/** Stands in for a query that has no data yet: a skeleton, or the failure with a retry. */
export function QueryPlaceholder<Data>({ query, subject }: QueryProps<Data>) {
  if (!query.error) return <Skeleton />;
  return (
    <div role="alert" className="m-auto">
      <EmptyState
        icon={CloudOff}
        tone="warning"
        title={`Could not load ${subject}`}
        action={<RetryButton query={query} />}
      >
        {getErrorMessage(query.error)}
      </EmptyState>
    </div>
  );
}

interface QueryViewProps<Data> extends QueryProps<Data> {
  /** Replaces the content when the data is an empty array. */
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading, failed, empty and loaded states. Outdated data is marked as such. */
export function QueryView<Data>({ query, subject, empty, children }: QueryViewProps<Data>) {
  const { data, error } = query;
  if (data === undefined) return <QueryPlaceholder query={query} subject={subject} />;
  return (
    <>
      {error && (
        <div className="[.surface>&]:p-2">
          <Notice tone="warning" action={<RetryButton query={query} />}>
            Could not update {subject}. Last updated: {formatInstant(query.dataUpdatedAt)}.
          </Notice>
        </div>
      )}
      {empty && Array.isArray(data) && data.length === 0 ? empty : children(data)}
    </>
  );
}
