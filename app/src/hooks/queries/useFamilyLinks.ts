import { collectPages } from '@cleartide/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { queryKeys } from '../../services/account/queryKeys';
import { useAccount, usePatient } from '../contexts';

/** Only the patient may list links, so a relative gets none. */
export function useFamilyLinks() {
  const { api } = useAccount();
  const query = useQuery({
    queryKey: queryKeys.familyLinks,
    queryFn: () => collectPages(api.listFamilyLinks),
    enabled: usePatient().isPatient,
  });
  return {
    activeLinks: query.data?.filter(({ state }) => state === 'active') ?? [],
    pendingInvite: query.data?.find(({ state }) => state === 'pending'),
    query,
  };
}

function useFamilyMutation<Input>(mutationFn: (input: Input) => Promise<unknown>) {
  const { queryClient } = useAccount();
  const { isPatient } = usePatient();
  return useMutation({
    mutationFn,
    onSuccess: () =>
      queryClient.invalidateQueries({
        queryKey: isPatient ? queryKeys.familyLinks : queryKeys.user,
      }),
  });
}

export function useCreateInvite() {
  return useFamilyMutation<void>(useAccount().api.createInvite);
}

export function useEndFamilyLink() {
  return useFamilyMutation(useAccount().api.endFamilyLink);
}
