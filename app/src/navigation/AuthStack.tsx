import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { AppStack, Stack } from './AppStack';

export function AuthStack() {
  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: { queries: { gcTime: 0 }, mutations: { networkMode: 'always', gcTime: 0 } },
      })
  );
  return (
    <QueryClientProvider client={queryClient}>
      <AppStack>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      </AppStack>
    </QueryClientProvider>
  );
}
