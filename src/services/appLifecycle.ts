import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/**
 * An exam hall's network may reach the server but not the internet, so the probe targets the server.
 * NetInfo drops its listeners when configured: call this before anything subscribes.
 */
export function configureReachability(apiBaseUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
}

/** Reports the app state to TanStack Query, which refetches on focus, and calls `onForeground`. */
export function subscribeToForeground(onForeground: () => void): () => void {
  const subscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    if (appState === 'active') onForeground();
  });
  return () => subscription.remove();
}

/** Reports connectivity to TanStack Query, which refetches on reconnect, and calls `onReconnect`. */
export function subscribeToReconnect(onReconnect: () => void): () => void {
  let wasOnline = true;
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    const isOnline = isConnected !== false && isInternetReachable !== false;
    onlineManager.setOnline(isOnline);
    if (isOnline && !wasOnline) onReconnect();
    wasOnline = isOnline;
  });
}
