import { useState } from 'react';
import { useStore } from 'zustand';

import type { Institute, Me, Member } from '../lib/apiTypes';
import type { SessionState } from '../store/sessionStore';
import { useAppServices } from './useAppServices';

export function useSession<Value>(selector: (state: SessionState) => Value): Value {
  return useStore(useAppServices().sessionStore, selector);
}

/** Keeps the last value after sign-out, because a portal can render once more before it unmounts. */
function useRequiredSession<Value>(
  name: string,
  selector: (state: SessionState) => Value | null | undefined,
): Value {
  const value = useSession(selector);
  const [lastValue, setLastValue] = useState(value);
  if (value && value !== lastValue) setLastValue(value);

  const requiredValue = value ?? lastValue;
  if (!requiredValue) throw new Error(`the session has no ${name}`);
  return requiredValue;
}

export function useMe(): Me {
  return useRequiredSession('user', (state) => state.me);
}

export function useMember(): Member {
  return useRequiredSession('member', (state) => state.me?.member);
}

export function useInstitute(): Institute {
  return useRequiredSession('institute', (state) => state.me?.institute);
}
