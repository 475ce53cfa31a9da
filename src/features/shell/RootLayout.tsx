import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ErrorState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { DataMaintenance } from '@/features/backup/DataMaintenance';
import { StartupFailure } from '@/features/backup/StartupFailure';
import { RecitationProvider } from '@/features/recitation/RecitationProvider';
import { SyncProvider } from '@/features/sync/SyncProvider';
import { SystemSurfaces } from '@/features/system-surfaces/SystemSurfaces';
import { useServices } from '@/services/services';
import { DEFAULT_SETTINGS } from '@/user-data/settings';

import { AppearanceProvider } from './AppearanceProvider';
import { AppProviders } from './AppProviders';
import { AppStack } from './AppStack';
import { loadAppResources, type AppResources } from './load-app-resources';

/** A screen for when the learner's settings are not available. */
function FailureScreen({ children }: { children: ReactNode }) {
  return (
    <AppearanceProvider settings={DEFAULT_SETTINGS}>
      <Screen>{children}</Screen>
    </AppearanceProvider>
  );
}

export function RootErrorBoundary({ retry }: ErrorBoundaryProps) {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <FailureScreen>
      <ErrorState onRetry={() => void retry()} />
    </FailureScreen>
  );
}

export function RootLayout() {
  const services = useServices();
  const [startup, setStartup] = useState<AppResources | Error | 'loading'>('loading');

  useEffect(() => {
    if (startup !== 'loading') return SplashScreen.hide();
    loadAppResources(services).then(setStartup, (error: unknown) =>
      setStartup(error instanceof Error ? error : new Error(String(error))),
    );
  }, [services, startup]);

  if (startup === 'loading') return null;
  if (startup instanceof Error) {
    return (
      <FailureScreen>
        <StartupFailure error={startup} onRetry={() => setStartup('loading')} />
      </FailureScreen>
    );
  }
  return (
    <GestureHandlerRootView style={styles.root}>
      <AppProviders resources={startup}>
        <SyncProvider>
          <RecitationProvider>
            <BottomSheetModalProvider>
              <AppStack />
              <SystemSurfaces />
              <DataMaintenance />
            </BottomSheetModalProvider>
          </RecitationProvider>
        </SyncProvider>
      </AppProviders>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
