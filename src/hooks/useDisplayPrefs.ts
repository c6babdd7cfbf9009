import { useStore } from 'zustand';

import type { DisplayPrefsState } from '../store/displayPrefsStore';
import { useAppServices } from './useAppServices';

export function useDisplayPrefs(): DisplayPrefsState {
  return useStore(useAppServices().displayPrefsStore);
}
