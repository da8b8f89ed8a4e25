import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '../../services/account/queryKeys';
import { useAccount } from '../contexts';

export function useProfileQuery() {
  return useQuery({ queryKey: queryKeys.profile, queryFn: useAccount().api.getProfile });
}
