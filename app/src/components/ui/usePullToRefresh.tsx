import { colors } from '@cleartide/core/tokens';
import { useMutation } from '@tanstack/react-query';
import { RefreshControl } from 'react-native';
import { useAccount } from '../../hooks/contexts';

/** Returns a `refreshControl` that sends what is waiting and reloads everything. */
export function usePullToRefresh() {
  const { isPending, mutate } = useMutation({ mutationFn: useAccount().synchronizeData });
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={() => mutate()}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.raised}
    />
  );
}
