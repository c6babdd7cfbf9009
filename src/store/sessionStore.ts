import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceServices } from '../device/types';
import { getCurrentAccount } from '../lib/accountsApi';
import { createApiClient } from '../lib/apiClient';
import type { Me } from '../lib/apiTypes';
import type { MemberData } from '../sync/memberData';
import type { RetainedSessions } from '../sync/retainedSessions';
import { readSession, removeSession, writeMe, writeSession } from './sessionStorage';

export type SessionState = {
  status: 'restoring' | 'signedOut' | 'signedIn';
  token: string | null;
  me: Me | null;
  /** The email of the user whose session the server ended, until the next sign-in. */
  expiredEmail: string | null;
  /** Opens the stored session without a request, so the app starts offline. */
  restore: () => Promise<void>;
  /** Starts the session of `token`, signing out of the current one if there is one. */
  signIn: (token: string) => Promise<void>;
  /** Reloads `/me`. Rejects with an ApiError. */
  refresh: () => Promise<void>;
  signOut: () => Promise<void>;
  /** Handles a 401 for `token`. The member's queues and cached attempt stay on the device. */
  expire: (token: string) => Promise<void>;
  countUnsentItems: () => Promise<number>;
};

export type SessionStore = StoreApi<SessionState>;

type Dependencies = { device: DeviceServices; memberData: MemberData; retainedSessions: RetainedSessions };

const SIGNED_OUT = { status: 'signedOut', token: null, me: null } as const;

export function selectMemberId(state: SessionState): string | null {
  return state.me?.member?.id ?? null;
}

export function createSessionStore({ device, memberData, retainedSessions }: Dependencies): SessionStore {
  return createStore<SessionState>((set, get) => {
    function fetchMe(token: string): Promise<Me> {
      return getCurrentAccount(
        createApiClient({ ...device.api, getToken: () => token, onUnauthorized: get().expire }),
      );
    }

    /** Hands the current token to `retainedSessions` before `replace` overwrites or removes it. */
    async function replaceSession(replace: () => Promise<void>): Promise<void> {
      const { token } = get();
      const memberId = selectMemberId(get());
      if (token) await retainedSessions.retain({ token, memberId });
      await replace();
      if (memberId && memberId !== selectMemberId(get())) await memberData.clearCachedContent(memberId);
      void retainedSessions.deliver();
    }

    return {
      status: 'restoring',
      token: null,
      me: null,
      expiredEmail: null,

      async restore() {
        const session = await readSession(device.tokenStorage).catch(() => null);
        set(session ? { status: 'signedIn', ...session } : SIGNED_OUT);
      },

      async signIn(token) {
        const me = await fetchMe(token);
        await replaceSession(async () => {
          await writeSession(device.tokenStorage, { token, me });
          set({ status: 'signedIn', token, me, expiredEmail: null });
        });
      },

      async refresh() {
        const { token } = get();
        if (!token) return;
        const me = await fetchMe(token);
        if (get().token !== token) return;
        set({ me });
        await writeMe(me);
      },

      signOut: () =>
        replaceSession(async () => {
          set({ ...SIGNED_OUT, expiredEmail: null });
          await removeSession(device.tokenStorage);
        }),

      async expire(token) {
        if (get().token !== token) return;
        set({ ...SIGNED_OUT, expiredEmail: get().me?.user.email ?? null });
        await removeSession(device.tokenStorage);
      },

      async countUnsentItems() {
        const memberId = selectMemberId(get());
        return memberId ? memberData.countUnsentItems(memberId) : 0;
      },
    };
  });
}
