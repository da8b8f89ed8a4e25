import { colors } from '@cleartide/core/tokens';
import { DarkTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { navigationRef } from './navigationRef';
import type { StackParams } from './routes';

export const Stack = createNativeStackNavigator<StackParams>();

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page } };

interface AppStackProps extends PropsWithChildren {
  linking?: LinkingOptions<StackParams>;
  /** Rendered above the screens, once the navigator can take actions. */
  header?: ReactNode;
}

/** A navigation container with one stack. Its children are the stack's screens. */
export function AppStack({ linking, header, children }: AppStackProps) {
  const isMotionReduced = useReducedMotion();
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      {isReady && header}
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
