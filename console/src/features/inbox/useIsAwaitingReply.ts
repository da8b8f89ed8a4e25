import { useWorklist } from '../../queries/patients';
import { hasReason } from '../worklist/worklistFilters';

export function useIsAwaitingReply(patientId: string): boolean {
  const overview = useWorklist().data?.find((patient) => patient.patientId === patientId);
  return overview !== undefined && hasReason(overview, ['unansweredMessage']);
}
