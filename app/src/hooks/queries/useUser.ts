import type { User } from '@cleartide/core';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { queryKeys } from '../../services/account/queryKeys';
import { useAccount } from '../contexts';
import { usePendingWrites } from '../useOutbox';

/** Returns the signed-in user, with unsent settings applied. */
export function useUser(): User {
  const { api, signedInUser } = useAccount();
  const { data: user = signedInUser } = useQuery({
    queryKey: queryKeys.user,
    queryFn: api.getUser,
  });
  const writes = usePendingWrites('settings');

  return useMemo(
    () =>
      writes.reduce(
        (current, { payload }) => ({
          ...current,
          units: { ...current.units, ...payload.units },
          notices: { ...current.notices, ...payload.notices },
        }),
        user
      ),
    [user, writes]
  );
}
