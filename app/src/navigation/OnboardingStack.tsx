import type { User } from '@cleartide/core';
import { LinkPatientScreen } from '../screens/onboarding/LinkPatientScreen';
import { ProfileSetupScreen } from '../screens/onboarding/ProfileSetupScreen';
import { RoleScreen } from '../screens/onboarding/RoleScreen';
import { AppStack, Stack } from './AppStack';

/** A relative who has been linked before has a fixed role, and starts at Link Patient. */
export function OnboardingStack({ user }: { user: User }) {
  return (
    <AppStack>
      {user.role !== 'family' && <Stack.Screen name="Role" component={RoleScreen} />}
      <Stack.Screen name="LinkPatient" component={LinkPatientScreen} />
      <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
    </AppStack>
  );
}
