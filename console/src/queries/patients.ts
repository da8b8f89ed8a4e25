import type {
  FamilyLink,
  Limits,
  MachineLinkInput,
  PatientOverview,
  PatientProfile,
  ThresholdMetric,
} from '@cleartide/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { api } from '../api/api';
import { refreshAfterWrite } from './queryClient';

/** Polls in a hidden tab too, because the urgent banner and the tab's title depend on it. */
export function useWorklist() {
  return useQuery({
    queryKey: ['overviews', 'worklist'],
    queryFn: () => api.listAll<PatientOverview>('/worklist'),
    refetchIntervalInBackground: true,
  });
}

function searchPatients(search: string) {
  return api.listAll<PatientOverview>('/patients', { search });
}

export function usePatientSearch(search: string) {
  return useQuery({
    queryKey: ['overviews', 'search', search],
    queryFn: () => searchPatients(search),
    placeholderData: keepPreviousData,
  });
}

/** The search also matches parts of names and serials, so the exact serial is checked here. */
export async function findMachineHolder(serial: string) {
  const patients = await searchPatients(serial);
  return patients.find(
    ({ machineSerial }) => machineSerial?.toLowerCase() === serial.toLowerCase()
  );
}

export function useProfile(patientId: string) {
  return useQuery({
    queryKey: ['profile', patientId],
    queryFn: () => api.get<PatientProfile>('/profile', { patientId }),
  });
}

export function useFamilyLinks(patientId: string) {
  return useQuery({
    queryKey: ['family', patientId],
    queryFn: () => api.listAll<FamilyLink>('/family/links', { patientId }),
  });
}

/** Replaces one of a patient's settings, or deletes it when `value` is `null`. */
function writeSetting(patientId: string, path: string, value: object | null) {
  const url = `/patients/${patientId}/${path}`;
  return refreshAfterWrite(value ? api.put(url, value) : api.delete(url), 'profile', patientId);
}

/** `null` restores the default limits. */
export function setLimits(patientId: string, metric: ThresholdMetric, limits: Limits | null) {
  return writeSetting(patientId, `thresholds/${metric}`, limits);
}

export function setDryWeight(patientId: string, dryWeightKg: number) {
  return writeSetting(patientId, 'dry-weight', { dryWeightKg });
}

/** `null` unlinks the machine. */
export function setMachine(patientId: string, link: MachineLinkInput | null) {
  return writeSetting(patientId, 'machine', link);
}

export function signOutPatient(patientId: string) {
  return api.post(`/patients/${patientId}/sign-out`);
}
