import {
  collectPages,
  findCurrentPrescription,
  type LabelQuery,
  type PlannedExchange,
} from '@cleartide/core';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { queryKeys } from '../../services/account/queryKeys';
import { hasStatus } from '../../services/http/requestError';
import { useAccount } from '../contexts';
import { usePendingWrites } from '../useOutbox';

const EMPTY_PLAN: PlannedExchange[] = [];

/** Every care record is loaded, so that all of them can be read offline. */
export function useCareRecords() {
  const { api } = useAccount();
  const query = useQuery({
    queryKey: queryKeys.careRecords,
    queryFn: () => collectPages(api.listCareRecords),
  });
  const writes = usePendingWrites('careRecordRead');
  const careRecords = useMemo(
    () =>
      (query.data ?? []).map((record) =>
        writes.some(({ payload }) => payload.careRecordId === record.id)
          ? { ...record, read: true }
          : record
      ),
    [query.data, writes]
  );
  return { careRecords, currentPrescription: findCurrentPrescription(careRecords), query };
}

/** Returns the exchange list of the current prescription, which is empty without one. */
export function useExchangePlan(): PlannedExchange[] {
  return useCareRecords().currentPrescription?.exchanges ?? EMPTY_PLAN;
}

/** The data is `null` when the server has no label, which also replaces one cached earlier. */
export function useDrugLabel(labelQuery: LabelQuery) {
  const { api } = useAccount();
  return useQuery({
    queryKey: queryKeys.label(labelQuery),
    queryFn: () =>
      api
        .getLabel(labelQuery)
        .catch((error: Error) => (hasStatus(error, 404) ? null : Promise.reject(error))),
    staleTime: 0,
  });
}
