import { and, eq, ne } from 'drizzle-orm';
import type { AccountContext } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { createNotFoundError } from '../../errors.js';
import { members } from '../members/tables.js';
import { createSession } from './sessions.js';
import { findUser, type UserRow } from './users.js';

type MemberRow = typeof members.$inferSelect;

const MAX_MEMBERSHIP_COUNT = 200;

/** Active memberships first, then invites, each oldest first. */
export function listMemberships(owner: Transaction, email: string): Promise<MemberRow[]> {
  return owner
    .select()
    .from(members)
    .where(and(eq(members.email, email), ne(members.status, 'removed')))
    .orderBy(members.status, members.createdAt)
    .limit(MAX_MEMBERSHIP_COUNT);
}

async function activateInvite(owner: Transaction, member: MemberRow, user: UserRow): Promise<void> {
  await owner
    .update(members)
    .set({ userId: user.id, status: 'active' })
    .where(and(eq(members.id, member.id), eq(members.email, user.email), eq(members.status, 'invited')));
}

/** The membership that a session without one acts as. An invite counts only when it is the user's only membership. */
export async function resolveDefaultMemberId(owner: Transaction, user: UserRow): Promise<string | null> {
  const [first, ...others] = await listMemberships(owner, user.email);
  if (first?.status === 'active') return first.id;
  if (!first || others.length > 0) return null;
  await activateInvite(owner, first, user);
  return first.id;
}

/**
 * Accepts the invite if the membership is one, and returns a new token that acts as it.
 * The current token keeps its membership, so that the app can still deliver queued work with it.
 */
export async function selectMembership(
  { dependencies, session, now }: AccountContext,
  memberId: string,
): Promise<string> {
  const { owner } = dependencies.database;
  const user = await findUser(owner, session.userId);
  const member = (await listMemberships(owner, user.email)).find(({ id }) => id === memberId);
  if (!member) throw createNotFoundError('membership', memberId);

  await activateInvite(owner, member, user);
  return createSession(owner, { userId: user.id, memberId }, now);
}

export async function declineInvite(
  { dependencies, session }: AccountContext,
  memberId: string,
): Promise<void> {
  const { owner } = dependencies.database;
  const { email } = await findUser(owner, session.userId);
  const declined = await owner
    .update(members)
    .set({ status: 'removed' })
    .where(and(eq(members.id, memberId), eq(members.email, email), ne(members.status, 'active')))
    .returning({ id: members.id });
  if (declined.length === 0) throw createNotFoundError('invite', memberId);
}
