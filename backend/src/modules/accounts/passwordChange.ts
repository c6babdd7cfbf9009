import { and, eq, gt, ne } from 'drizzle-orm';
import type { AccountContext } from '../../context.js';
import { createFieldError } from '../../errors.js';
import { hashPassword, verifyPassword } from './passwordHashing.js';
import { enforceRateLimit, resetRateLimit } from './rateLimits.js';
import type { PasswordChange } from './schemas.js';
import { sessions, users } from './tables.js';
import { findUser, type UserRow } from './users.js';

const RESET_WINDOW_MS = 30 * 60_000;

/** A recent sign-in by code proves control of the email address, which makes the code the password reset. */
export async function isCurrentPasswordRequired(
  { dependencies, session, now }: AccountContext,
  user: UserRow,
): Promise<boolean> {
  if (user.passwordHash === null) return false;
  const isRecentCodeSession = and(
    eq(sessions.id, session.id),
    gt(sessions.codeVerifiedAt, new Date(now.getTime() - RESET_WINDOW_MS)),
  );
  return (await dependencies.database.owner.$count(sessions, isRecentCodeSession)) === 0;
}

async function requireCurrentPassword(
  context: AccountContext,
  user: UserRow,
  change: PasswordChange,
): Promise<void> {
  await enforceRateLimit(context, 'passwordTries', user.email);
  // A repeated request finds the new password already stored.
  const isAuthorized =
    (await verifyPassword(user.passwordHash, change.currentPassword ?? '')) ||
    (await verifyPassword(user.passwordHash, change.password));
  if (!isAuthorized) throw createFieldError('currentPassword', 'wrong_password', 'currentPassword is wrong');
  await resetRateLimit(context, 'passwordTries', user.email);
}

/** Replacing a password revokes the user's other sessions. */
export async function changePassword(context: AccountContext, change: PasswordChange): Promise<void> {
  const { database } = context.dependencies;
  const user = await findUser(database.owner, context.session.userId);
  if (await isCurrentPasswordRequired(context, user)) await requireCurrentPassword(context, user, change);

  const passwordHash = await hashPassword(change.password);
  await database.owner.transaction(async (owner) => {
    await owner.update(users).set({ passwordHash }).where(eq(users.id, user.id));
    if (user.passwordHash !== null) {
      await owner
        .delete(sessions)
        .where(and(eq(sessions.userId, user.id), ne(sessions.id, context.session.id)));
    }
  });
}
