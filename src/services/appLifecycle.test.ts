import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState, type AppStateStatus } from 'react-native';

import { configureReachability, subscribeToForeground, subscribeToReconnect } from './appLifecycle';

function emitNetworkStates(states: Pick<NetInfoState, 'isConnected' | 'isInternetReachable'>[]): void {
  const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  for (const state of states) listener?.(state as NetInfoState);
}

function emitAppStates(appStates: AppStateStatus[]): void {
  const listener = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];
  for (const appState of appStates) listener?.(appState);
}

it("probes the institute's server instead of the internet", () => {
  configureReachability('https://api.test');

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.test/health', useNativeReachability: false }),
  );
});

it('reports a reconnection when the server answers again on the same network', () => {
  const onReconnect = jest.fn();
  subscribeToReconnect(onReconnect);

  emitNetworkStates([
    { isConnected: true, isInternetReachable: false },
    { isConnected: true, isInternetReachable: true },
  ]);

  expect(onReconnect).toHaveBeenCalledTimes(1);
});

it('does not treat the unknown state at launch as offline', () => {
  const onReconnect = jest.fn();
  subscribeToReconnect(onReconnect);

  emitNetworkStates([
    { isConnected: null, isInternetReachable: null },
    { isConnected: true, isInternetReachable: true },
  ]);

  expect(onReconnect).not.toHaveBeenCalled();
});

it('reports the foreground only once the app is active', () => {
  const onForeground = jest.fn();
  subscribeToForeground(onForeground);

  emitAppStates(['inactive', 'background', 'active']);

  expect(onForeground).toHaveBeenCalledTimes(1);
});
