import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { persistOptions, queryClient } from './api/queryClient';
import { restoreSession } from './api/session';
import { ConfirmationDialog } from './components/ConfirmationDialog';
import { CrashBoundary } from './components/CrashBoundary';
import { Toast } from './components/Toast';
import { RootNavigator } from './navigation/RootNavigator';
import { startConnectivityMonitor } from './services/connectivity';
import { type DeviceServices, setDeviceServices } from './services/device';
import { FONT_ASSETS } from './theme/fonts';
import { ThemeProvider } from './theme/ThemeProvider';

void SplashScreen.preventAutoHideAsync();

async function initializeApp(services: DeviceServices): Promise<void> {
  setDeviceServices(services);
  // A failed step must not block start-up: the app then opens signed out or with the system font.
  await Promise.allSettled([restoreSession(), startConnectivityMonitor(), loadAsync(FONT_ASSETS)]);
}

export function App({ services }: { services: DeviceServices }): ReactNode {
  const [isInitialized, setIsInitialized] = useState(false);

  useEffect(() => {
    void initializeApp(services).then(() => setIsInitialized(true));
  }, [services]);

  if (!isInitialized) return null;
  return (
    <GestureHandlerRootView onLayout={() => SplashScreen.hide()}>
      <SafeAreaProvider>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <ThemeProvider>
            <CrashBoundary>
              <RootNavigator />
              <ConfirmationDialog />
              <Toast />
            </CrashBoundary>
          </ThemeProvider>
        </PersistQueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
