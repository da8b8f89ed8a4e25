import type { PropsWithChildren } from 'react';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useTranslate } from '../../i18n/hooks';
import { CloudOffIcon, RefreshCwIcon } from '../../theme/icons';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

export interface QueryState {
  data: unknown;
  error: unknown;
  refetch: () => unknown;
}

/** Renders its children once `query` has data, cached or fresh; until then a skeleton or the failure. */
export function QueryBoundary({ query, children }: PropsWithChildren<{ query: QueryState }>) {
  const t = useTranslate();
  const getErrorMessage = useErrorMessage();
  if (query.data !== undefined) return children;
  if (!query.error) return <Skeleton />;
  return (
    <EmptyState
      icon={CloudOffIcon}
      title={t('common.loadFailed')}
      message={getErrorMessage(query.error)}
    >
      <Button
        variant="secondary"
        icon={RefreshCwIcon}
        label={t('common.retry')}
        onPress={query.refetch}
      />
    </EmptyState>
  );
}
