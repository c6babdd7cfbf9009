import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStorage } from '../device/types';
import type { Me } from '../lib/apiTypes';

const TOKEN_KEY = 'session.token';
const ME_KEY = 'session.me';

export type StoredSession = { token: string; me: Me };

/** The iOS keychain outlives an uninstall, so a token without its `/me` response is not a session. */
export async function readSession(tokenStorage: TokenStorage): Promise<StoredSession | null> {
  const [token, meJson] = await Promise.all([tokenStorage.get(TOKEN_KEY), AsyncStorage.getItem(ME_KEY)]);
  return token && meJson ? { token, me: JSON.parse(meJson) as Me } : null;
}

export async function writeMe(me: Me): Promise<void> {
  await AsyncStorage.setItem(ME_KEY, JSON.stringify(me));
}

/** `/me` is removed first and written last, so an interruption never pairs a token with another member. */
export async function writeSession(tokenStorage: TokenStorage, { token, me }: StoredSession): Promise<void> {
  await AsyncStorage.removeItem(ME_KEY);
  await tokenStorage.set(TOKEN_KEY, token);
  await writeMe(me);
}

export async function removeSession(tokenStorage: TokenStorage): Promise<void> {
  await AsyncStorage.removeItem(ME_KEY);
  await tokenStorage.remove(TOKEN_KEY);
}
