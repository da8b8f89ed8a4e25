import type { Alert } from '@cleartide/core';
import { useQuery } from '@tanstack/react-query';
import { api } from '../api/api';
import { refreshAfterWrite } from './queryClient';
import { usePagedQuery } from './usePagedQuery';

export function useActiveAlerts(patientId: string) {
  return useQuery({
    queryKey: ['alerts', patientId, 'active'],
    queryFn: () => api.listAll<Alert>('/alerts', { patientId, active: true }),
    select: (alerts) =>
      alerts.toSorted((first, second) => Number(second.urgent) - Number(first.urgent)),
  });
}

export function useAlertHistory(patientId: string) {
  return usePagedQuery<Alert>(['alerts', patientId], '/alerts', { patientId });
}

export function reviewAlert({ id, patientId, createdAt }: Alert) {
  return refreshAfterWrite(
    api.post<Alert>(`/alerts/${id}/review?createdAt=${createdAt}`),
    'alerts',
    patientId
  );
}
