import './theme/global.css';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/shell/ErrorBoundary';
import { TapShieldProvider, ToastProvider } from './components/ui';
import { ServicesContext } from './hooks/contexts';
import { LanguageProvider } from './i18n/LanguageProvider';
import { RootNavigator } from './navigation/RootNavigator';
import type { Platform } from './platform/types';
import { createAppServices } from './services/appServices';
import { subscribeToDeviceEvents } from './services/deviceEvents';
import { FONT_ASSETS } from './theme/fonts';

/** Keeps everything clear of the status bar and notches. Each screen handles its own bottom edge. */
function SafeFrame({ children }: PropsWithChildren) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <StatusBar style="light" />
      {children}
    </View>
  );
}

export function App({ platform }: { platform: Platform }) {
  const [services] = useState(() => createAppServices(platform));
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  useEffect(() => {
    void services.session.restore();
    const unsubscribe = subscribeToDeviceEvents(services);
    return () => {
      unsubscribe();
      services.session.close();
    };
  }, [services]);

  if (!areFontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <LanguageProvider>
              <SafeFrame>
                <ToastProvider>
                  <TapShieldProvider>
                    <ErrorBoundary>
                      <RootNavigator />
                    </ErrorBoundary>
                  </TapShieldProvider>
                </ToastProvider>
              </SafeFrame>
            </LanguageProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
