import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { sessions } from './tables.js';
import { generateToken, hashToken } from './tokens.js';

// The database function open_session extends a session by the same period when it is used.
const SESSION_LIFETIME_MS = 30 * 24 * 60 * 60_000;

type NewSession = { userId: string; memberId: string | null; codeVerifiedAt?: Date };

/** Returns the token. Only its hash is stored. */
export async function createSession(owner: Transaction, session: NewSession, now: Date): Promise<string> {
  const token = generateToken();
  const expiresAt = new Date(now.getTime() + SESSION_LIFETIME_MS);
  await owner.insert(sessions).values({ ...session, tokenHash: hashToken(token), expiresAt });
  return token;
}

export async function setSessionMember(
  owner: Transaction,
  sessionId: string,
  memberId: string,
): Promise<void> {
  await owner.update(sessions).set({ memberId }).where(eq(sessions.id, sessionId));
}

export async function revokeSession(owner: Transaction, sessionId: string): Promise<void> {
  await owner.delete(sessions).where(eq(sessions.id, sessionId));
}
