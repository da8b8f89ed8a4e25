import type { PatientProfile } from '@cleartide/core';
import { createContext, use, type ReactNode } from 'react';
import { useParams } from 'react-router';
import { hasStatus } from '../../api/httpClient';
import { QueryPlaceholder } from '../../components/QueryView';
import { usePatientToday } from '../../lib/clock';
import { useProfile } from '../../queries/patients';
import { NotFoundPage } from '../../shell/ErrorPages';

const ProfileContext = createContext<PatientProfile | null>(null);

/** Returns the patient of the enclosing `PatientRoute`. `today` is that patient's local day. */
export function usePatient() {
  const profile = use(ProfileContext);
  if (!profile) throw new Error('usePatient was called outside PatientRoute');
  return { patientId: profile.userId, profile, today: usePatientToday(profile) };
}

/** Loads the patient named by the route's `patientId` parameter. */
export function PatientRoute({ children }: { children: ReactNode }) {
  const { patientId = '' } = useParams();
  const query = useProfile(patientId.toLowerCase());

  if (hasStatus(query.error, 404) || hasStatus(query.error, 422))
    return <NotFoundPage subject="Patient" />;
  if (!query.data) return <QueryPlaceholder query={query} subject="this patient" />;
  // The key keeps one patient's typed input from carrying over to the next.
  return (
    <ProfileContext key={patientId} value={query.data}>
      {children}
    </ProfileContext>
  );
}
