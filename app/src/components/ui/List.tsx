import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslate } from '../../i18n/hooks';
import { Button } from './Button';
import { QueryBoundary, type QueryState } from './QueryBoundary';
import { usePullToRefresh } from './usePullToRefresh';

export interface PagedQueryState extends QueryState {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isRefetchError?: boolean;
  fetchNextPage?: (options: { cancelRefetch: boolean }) => unknown;
}

interface ListProps<Item> extends Pick<FlashListProps<Item>, 'keyExtractor' | 'getItemType'> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  query: PagedQueryState;
  header?: ReactNode;
  emptyState: ReactNode;
}

/** Loads the next page, unless a fetch is already in progress. */
export function loadNextPage(query: PagedQueryState): void {
  if (!query.hasNextPage) return;
  // A new page would clear the error, and the earlier pages would then stay stale.
  if (query.isRefetchError) query.refetch();
  else query.fetchNextPage?.({ cancelRefetch: false });
}

/** Scrolling loads pages by itself. This button is for screen readers and for retrying. */
export function LoadMoreButton({ query }: { query: PagedQueryState }) {
  const t = useTranslate();
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="link"
      label={t('common.loadOlder')}
      isBusy={query.isFetchingNextPage}
      onPress={() => loadNextPage(query)}
    />
  );
}

/** A list with pull to refresh, paging, and loading, failed and empty states. */
export function List<Item>({
  items,
  renderItem,
  query,
  header,
  emptyState,
  ...listProps
}: ListProps<Item>) {
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh();
  return (
    <FlashList
      {...listProps}
      data={items}
      renderItem={({ item }) => <View className="px-gutter pb-2">{renderItem(item)}</View>}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      // A new first item must come into view, not be scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => loadNextPage(query)}
      ListHeaderComponent={
        <View className={`gap-3 px-gutter pt-3 ${header ? 'pb-3' : ''}`}>{header}</View>
      }
      ListEmptyComponent={
        <View className="px-gutter">
          <QueryBoundary query={query}>{emptyState}</QueryBoundary>
        </View>
      }
      ListFooterComponent={
        <View className="px-gutter py-3" style={{ marginBottom: insets.bottom }}>
          <LoadMoreButton query={query} />
        </View>
      }
    />
  );
}
