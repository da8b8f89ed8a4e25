import type { CareRecord, CareRecordInput, DrugLabel, LabelQuery } from '@cleartide/core';
import { useQuery } from '@tanstack/react-query';
import { api } from '../api/api';
import { hasStatus } from '../api/httpClient';
import { IMMUTABLE_QUERY_OPTIONS, refreshAfterWrite } from './queryClient';

/** Reads every record, because the current prescription can be older than any one page. */
export function useCareRecords(patientId: string) {
  return useQuery({
    queryKey: ['careRecords', patientId],
    queryFn: () => api.listAll<CareRecord>('/care-records', { patientId }),
  });
}

export function postCareRecord(patientId: string, input: CareRecordInput & { id: string }) {
  return refreshAfterWrite(
    api.post<CareRecord>('/care-records', { ...input, patientId }),
    'careRecords',
    patientId
  );
}

export function withdrawCareRecord({ id, patientId }: CareRecord) {
  return refreshAfterWrite(api.post(`/care-records/${id}/withdraw`), 'careRecords', patientId);
}

/** `data` is `null` when no label matches. */
export function useDrugLabel(labelQuery: LabelQuery) {
  return useQuery({
    queryKey: ['labels', labelQuery],
    queryFn: () =>
      api.get<DrugLabel>('/labels', labelQuery).catch((error: unknown) => {
        if (hasStatus(error, 404)) return null;
        throw error;
      }),
    enabled: labelQuery.name !== '',
    ...IMMUTABLE_QUERY_OPTIONS,
  });
}
