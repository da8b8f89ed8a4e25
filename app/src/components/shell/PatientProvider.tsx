import { getDayAtOffset, type User } from '@cleartide/core';
import { useMemo, type PropsWithChildren } from 'react';
import { PatientContext } from '../../hooks/contexts';
import { useProfileQuery } from '../../hooks/queries/useProfileQuery';
import { useNowMs } from '../../hooks/useNowMs';
import { getDeviceOffsetMinutes } from '../../services/clock';
import { SignOutButton } from '../me/SignOutButton';
import { QueryBoundary, ScrollScreen } from '../ui';

/** Provides `usePatient` once the profile is loaded. A relative gets the patient's clock, not their own. */
export function PatientProvider({ user, children }: PropsWithChildren<{ user: User }>) {
  const query = useProfileQuery();
  const profile = query.data;
  const nowMs = useNowMs();
  const isPatient = user.role === 'patient';
  const offsetMinutes = isPatient
    ? getDeviceOffsetMinutes(nowMs)
    : (profile?.utcOffsetMinutes ?? 0);
  const today = getDayAtOffset(nowMs, offsetMinutes);
  const scope = useMemo(
    () => profile && { user, profile, isPatient, offsetMinutes, today },
    [user, profile, isPatient, offsetMinutes, today]
  );

  if (scope) return <PatientContext value={scope}>{children}</PatientContext>;
  return (
    <ScrollScreen>
      <QueryBoundary query={query} />
      {query.isError && <SignOutButton variant="link" />}
    </ScrollScreen>
  );
}
