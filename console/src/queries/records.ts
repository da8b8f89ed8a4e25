import {
  MAX_PAGE_SIZE,
  type DailyUf,
  type DayRange,
  type DialysisSession,
  type LabResult,
  type PatientRecords,
  type RecordByKind,
  type RecordKind,
  type ReportFormat,
  type VitalRecord,
} from '@cleartide/core';
import { useQuery } from '@tanstack/react-query';
import { api } from '../api/api';
import { IMMUTABLE_QUERY_OPTIONS } from './queryClient';
import { usePagedQuery } from './usePagedQuery';

export function useRecordsInRange(patientId: string, range: DayRange) {
  return useQuery({
    queryKey: ['records', patientId, range],
    async queryFn(): Promise<PatientRecords> {
      const params = { patientId, ...range };
      const [vitals, exchanges, labs] = await Promise.all([
        api.listAll<VitalRecord>('/vitals', params),
        api.listAll<DialysisSession>('/exchanges', params),
        api.listAll<LabResult>('/labs', params),
      ]);
      return { vitals, exchanges, labs };
    },
  });
}

/** Lists the records of one local day, or all of them when `day` is absent. */
export function useRecordList<Kind extends RecordKind>(
  kind: Kind,
  patientId: string,
  day?: string
) {
  // Labs are shown by sample date, and a small page would often split one date's results.
  const limit = kind === 'labs' ? MAX_PAGE_SIZE : undefined;
  return usePagedQuery<RecordByKind[Kind]>(['records', patientId], `/${kind}`, {
    patientId,
    from: day,
    to: day,
    limit,
  });
}

export function useDailyUf(patientId: string, range: DayRange) {
  return useQuery({
    queryKey: ['records', patientId, 'dailyUf', range],
    queryFn: () => api.listAll<DailyUf>('/uf/daily', { patientId, ...range }),
  });
}

export function usePhoto(fileId: string) {
  return useQuery({
    queryKey: ['files', fileId],
    queryFn: () => api.downloadFile(`/files/${fileId}`),
    ...IMMUTABLE_QUERY_OPTIONS,
  });
}

export function fetchReport(patientId: string, range: DayRange, format: ReportFormat) {
  return api.downloadFile(`/reports/${format}`, { patientId, ...range });
}
