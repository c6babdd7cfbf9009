import type { InitialRoute } from '../../src/navigation/SessionNavigator';

/** Lets one export of the preview talk to any test server. */
export const API_PORT_STORAGE_KEY = 'preview.apiPort';

export function readApiPortOverride(): string | null {
  return localStorage.getItem(API_PORT_STORAGE_KEY);
}

/** Reads `#screen=Name&params=<JSON>` and removes it, so that a reload starts at home as a phone does. */
export function takeInitialRoute(): InitialRoute | undefined {
  const settings = new URLSearchParams(location.hash.slice(1));
  history.replaceState(null, '', location.pathname);
  const name = settings.get('screen') as InitialRoute['name'] | null;
  const paramsJson = settings.get('params');
  return name ? { name, params: paramsJson ? JSON.parse(paramsJson) : undefined } : undefined;
}
