import { createHmac, randomInt } from 'node:crypto';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { PublicContext } from '../../context.js';
import { ApiError } from '../../errors.js';
import { enqueueMail } from '../outbox/service.js';
import { resolveDefaultMemberId } from './memberships.js';
import { verifyPassword } from './passwordHashing.js';
import { enforceRateLimit, resetRateLimit } from './rateLimits.js';
import { createSession } from './sessions.js';
import { signInCodes } from './tables.js';
import { findOrCreateUser, findUserByEmail } from './users.js';

const CODE_LIFETIME_MIN = 10;
const MAX_CODE_FAILURE_COUNT = 5;

/** Keyed, because a plain hash of six digits is reversed at once. */
function hashCode({ dependencies }: PublicContext, email: string, code: string): string {
  return createHmac('sha256', dependencies.config.SIGNING_SECRET)
    .update(`code:${email}:${code}`)
    .digest('hex');
}

export async function signInWithPassword(
  context: PublicContext,
  email: string,
  password: string,
): Promise<string> {
  const { owner } = context.dependencies.database;
  await enforceRateLimit(context, 'passwordTries', email);

  const user = await findUserByEmail(owner, email);
  const isPasswordValid = await verifyPassword(user?.passwordHash, password);
  if (!user || !isPasswordValid) throw new ApiError(401, 'invalid_credentials', 'email or password is wrong');

  await resetRateLimit(context, 'passwordTries', email);
  return createSession(
    owner,
    { userId: user.id, memberId: await resolveDefaultMemberId(owner, user) },
    context.now,
  );
}

export async function requestSignInCode(context: PublicContext, email: string): Promise<void> {
  await enforceRateLimit(context, 'codeRequests', email);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const storedCode = {
    codeHash: hashCode(context, email, code),
    failureCount: 0,
    expiresAt: new Date(context.now.getTime() + CODE_LIFETIME_MIN * 60_000),
  };
  const message = {
    recipient: email,
    subject: `${code} is your Markwell sign-in code`,
    body: `Enter ${code} in the Markwell app. It works once, for ${CODE_LIFETIME_MIN} minutes.\n\nIf you did not ask for it, ignore this message.`,
  };

  await context.dependencies.database.owner.transaction(async (owner) => {
    await owner
      .insert(signInCodes)
      .values({ email, ...storedCode })
      .onConflictDoUpdate({ target: signInCodes.email, set: storedCode });
    await enqueueMail(owner, [message], context.now, 'urgent');
  });
}

/** Counts the try before comparing, so that concurrent guesses cannot exceed the limit. */
async function consumeCode(context: PublicContext, email: string, code: string): Promise<boolean> {
  const { owner } = context.dependencies.database;
  const counted = await owner
    .update(signInCodes)
    .set({ failureCount: sql`${signInCodes.failureCount} + 1` })
    .where(
      and(
        eq(signInCodes.email, email),
        gt(signInCodes.expiresAt, context.now),
        lt(signInCodes.failureCount, MAX_CODE_FAILURE_COUNT),
      ),
    )
    .returning({ email: signInCodes.email });
  if (counted.length === 0) return false;

  const deleted = await owner
    .delete(signInCodes)
    .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, hashCode(context, email, code))))
    .returning({ email: signInCodes.email });
  return deleted.length > 0;
}

export async function signInWithCode(context: PublicContext, email: string, code: string): Promise<string> {
  const { owner } = context.dependencies.database;
  await enforceRateLimit(context, 'codeTries', email);
  if (!(await consumeCode(context, email, code))) {
    throw new ApiError(401, 'invalid_code', 'code is wrong, expired or already used');
  }

  await Promise.all([
    resetRateLimit(context, 'codeTries', email),
    resetRateLimit(context, 'passwordTries', email),
  ]);
  const user = await findOrCreateUser(owner, email, context.now);
  const memberId = await resolveDefaultMemberId(owner, user);
  return createSession(owner, { userId: user.id, memberId, codeVerifiedAt: context.now }, context.now);
}
