import { FAKE_TOKEN } from '../rows/auth';
import type { FakeHandlers, FakeSession } from '../types';

export function createAuthHandlers(session: FakeSession): FakeHandlers {
  return {
    signInWithPassword: () => ({ token: FAKE_TOKEN }),
    signInWithCode: () => ({ token: FAKE_TOKEN }),
    requestSignInCode: () => undefined,
    signOut: () => undefined,
    getProfile: () => session.me,
    updateProfile({ body }) {
      session.me = { ...session.me, member: session.me.member && { ...session.me.member, ...body } };
      return session.me;
    },
    changePassword: () => undefined,
    deleteAccount: () => undefined,
    selectMembership: ({ path }) => ({ token: `token-of-${path.id}` }),
    declineInvite({ path }) {
      session.me = {
        ...session.me,
        memberships: session.me.memberships.filter(({ memberId }) => memberId !== path.id),
      };
    },
  };
}
