import './i18n';

import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { BrandProvider, UiProvider } from './components/ui';
import type { AppServices } from './createAppServices';
import { AppServicesContext } from './hooks/useAppServices';
import { ThemeProvider } from './theme';

type Props = { services: AppServices; children: ReactNode };

export function AppProviders({ services, children }: Props) {
  const { apiClient, queryClient, sessionStore, displayPrefsStore } = services;
  const themePreference = useStore(displayPrefsStore, (state) => state.theme);
  const name = useStore(sessionStore, (state) => state.me?.institute?.name);
  const logoUrl = useStore(sessionStore, (state) => state.me?.institute?.logoUrl);
  const brand = useMemo(
    () => (name ? { name, logoUrl: logoUrl ? apiClient.resolveFileUrl(logoUrl) : null } : null),
    [apiClient, name, logoUrl],
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <ThemeProvider preference={themePreference}>
                <BrandProvider brand={brand}>
                  <UiProvider>{children}</UiProvider>
                </BrandProvider>
              </ThemeProvider>
            </QueryClientProvider>
          </AppServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
