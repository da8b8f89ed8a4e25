import type { AuditEntry, Clinic, ClinicInput, StaffInput, StaffMember } from '@cleartide/core';
import { useQuery } from '@tanstack/react-query';
import { api } from '../api/api';
import { refreshAfterWrite } from './queryClient';
import { usePagedQuery } from './usePagedQuery';

export function useClinic() {
  return useQuery({ queryKey: ['clinic'], queryFn: () => api.get<Clinic>('/clinic') });
}

export function saveClinic(input: ClinicInput) {
  return refreshAfterWrite(api.put<Clinic>('/clinic', input), 'clinic');
}

export function replaceJoinCode() {
  return refreshAfterWrite(api.post<Clinic>('/clinic/join-code'), 'clinic');
}

export function replaceIngestKey() {
  return api.post<{ ingestKey: string }>('/clinic/ingest-key');
}

export function useStaff() {
  return useQuery({
    queryKey: ['staff'],
    queryFn: () => api.listAll<StaffMember>('/clinic/staff'),
  });
}

export function addStaffMember(input: StaffInput) {
  return refreshAfterWrite(api.post<StaffMember>('/clinic/staff', input), 'staff');
}

export function removeStaffMember(staffId: string) {
  return refreshAfterWrite(api.delete(`/clinic/staff/${staffId}`), 'staff');
}

export function signOutOtherDevices() {
  return api.post('/auth/sign-out-others');
}

/** Lists the whole clinic's entries when `patientId` is absent. */
export function useAuditTrail(patientId?: string) {
  return usePagedQuery<AuditEntry>(['audit'], '/audit', { patientId });
}
