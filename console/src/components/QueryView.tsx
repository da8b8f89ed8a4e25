import type { UseQueryResult } from '@tanstack/react-query';
import { CloudOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../api/httpClient';
import { formatInstant } from '../lib/format';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';

export function Skeleton({ isCompact }: { isCompact?: boolean }) {
  const barWidths = isCompact ? ['w-2/3'] : ['w-1/3', 'w-full', 'w-5/6', 'w-2/3'];
  return (
    <div
      role="status"
      aria-label="Loading"
      className="w-full space-y-3 rounded-card bg-card p-gutter motion-safe:animate-pulse"
    >
      {barWidths.map((width) => (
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
  /** For one section among several: loading and failure take a single line. */
  isCompact?: boolean;
}

function RetryButton<Data>({ query }: Pick<QueryProps<Data>, 'query'>) {
  return (
    <Button size="small" isBusy={query.isFetching} onClick={() => query.refetch()}>
      Try again
    </Button>
  );
}

/** Renders a query that has no data yet: a skeleton, or the failure with a retry. */
export function QueryPlaceholder<Data>({ query, subject, isCompact }: QueryProps<Data>) {
  if (!query.error) return <Skeleton isCompact={isCompact} />;
  if (isCompact) {
    return (
      <Notice tone="warning" action={<RetryButton query={query} />}>
        Could not load {subject}.
      </Notice>
    );
  }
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
export function QueryView<Data>({ empty, children, ...queryProps }: QueryViewProps<Data>) {
  const { query, subject } = queryProps;
  const { data, error } = query;
  if (data === undefined) return <QueryPlaceholder {...queryProps} />;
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
