import { QueryClientProvider } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { FailureScreen } from '../components/shell/ErrorBoundary';
import { PatientProvider } from '../components/shell/PatientProvider';
import { ConfirmProvider } from '../components/ui';
import { AccountContext, useServices } from '../hooks/contexts';
import { useUser } from '../hooks/queries/useUser';
import { UnitsContext } from '../i18n/hooks';
import { AuthStack } from './AuthStack';
import { MainStack } from './MainStack';
import { OnboardingStack } from './OnboardingStack';

function SignedInNavigator() {
  const user = useUser();
  return (
    <UnitsContext value={user.units}>
      <ConfirmProvider>
        {user.patientId ? (
          <PatientProvider key={user.patientId} user={user}>
            <MainStack />
          </PatientProvider>
        ) : (
          <OnboardingStack user={user} />
        )}
      </ConfirmProvider>
    </UnitsContext>
  );
}

export function RootNavigator() {
  const { session } = useServices();
  const state = useStore(session.store);
  switch (state.status) {
    case 'loading':
      return null;
    case 'unavailable':
      return <FailureScreen onRetry={session.restore} />;
    case 'signedOut':
      return <AuthStack />;
    case 'signedIn':
      return (
        <AccountContext value={state.account}>
          <QueryClientProvider client={state.account.queryClient}>
            <SignedInNavigator />
          </QueryClientProvider>
        </AccountContext>
      );
  }
}
