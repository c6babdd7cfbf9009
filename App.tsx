import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ComponentType } from 'react';
import { useStore } from 'zustand';

import { AppProviders } from './src/AppProviders';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import type { AppServices } from './src/createAppServices';
import { SessionNavigator, type InitialRoute } from './src/navigation/SessionNavigator';
import { RecoveryScreen } from './src/screens/recovery/RecoveryScreen';
import { fontAssets } from './src/theme/fonts';

void SplashScreen.preventAutoHideAsync();

/** Builds the root component for an entry point. The app opens on `initialRoute` if the session allows it. */
export function createApp(services: AppServices, initialRoute?: InitialRoute): ComponentType {
  return function App() {
    const [areFontsLoaded, fontError] = useFonts(fontAssets);
    const isSessionRestored = useStore(services.sessionStore, (state) => state.status !== 'restoring');
    const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

    useEffect(() => {
      const stop = services.start();
      void services.restore();
      return stop;
    }, []);

    useEffect(() => {
      if (isReady) SplashScreen.hide();
    }, [isReady]);

    if (!isReady) return null;

    return (
      <AppProviders services={services}>
        <ErrorBoundary Fallback={RecoveryScreen}>
          <SessionNavigator initialRoute={initialRoute} />
        </ErrorBoundary>
      </AppProviders>
    );
  };
}
