import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ExamFontSize, ThemePreference } from '../theme';

const STORAGE_KEY = 'displayPrefs';

export type DisplayPrefs = { fontSize: ExamFontSize; theme: ThemePreference; fullScreen: boolean };

export type DisplayPrefsState = DisplayPrefs & {
  restore: () => Promise<void>;
  update: (changes: Partial<DisplayPrefs>) => void;
};

export type DisplayPrefsStore = StoreApi<DisplayPrefsState>;

export function createDisplayPrefsStore(): DisplayPrefsStore {
  // A storage failure is ignored in both directions: the preferences then last for this run only.
  return createStore<DisplayPrefsState>((set, get) => ({
    fontSize: 'M',
    theme: 'system',
    fullScreen: false,

    async restore() {
      const json = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
      if (json) set(JSON.parse(json) as Partial<DisplayPrefs>);
    },

    update(changes) {
      set(changes);
      const { fontSize, theme, fullScreen } = get();
      AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ fontSize, theme, fullScreen })).catch(
        () => undefined,
      );
    },
  }));
}
