import { useNetInfo } from '@react-native-community/netinfo';

/** False while connectivity is unknown, so that no offline notice flashes at launch. */
export function useIsOffline(): boolean {
  const { isConnected, isInternetReachable } = useNetInfo();
  return isConnected === false || isInternetReachable === false;
}
