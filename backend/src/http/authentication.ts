import type { Request } from 'express';
import type { AccountContext, MemberContext, PublicContext } from '../context.js';
import { runSessionTransaction } from '../db/sessionTransaction.js';
import { ApiError } from '../errors.js';
import { hashToken } from '../modules/accounts/tokens.js';
import type { Role } from '../modules/members/roles.js';

export function getTokenHash(request: Request): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new ApiError(401, 'invalid_session', 'Authorization header has no bearer token');
  return hashToken(token);
}

export async function authenticateAccount(context: PublicContext, request: Request): Promise<AccountContext> {
  const { database } = context.dependencies;
  return runSessionTransaction(database, getTokenHash(request), context.now, async (_, session) => ({
    ...context,
    session,
  }));
}

export async function runMemberTransaction<Result>(
  context: PublicContext,
  request: Request,
  roles: readonly Role[],
  work: (context: MemberContext) => Promise<Result>,
): Promise<Result> {
  const { database } = context.dependencies;
  return runSessionTransaction(database, getTokenHash(request), context.now, (transaction, { id, actor }) => {
    if (!actor) throw new ApiError(403, 'no_membership', 'session has no active membership');
    if (!roles.includes(actor.role)) {
      throw new ApiError(403, 'forbidden', `role ${actor.role} is not one of ${roles.join(', ')}`);
    }
    return work({ ...context, sessionId: id, actor, transaction });
  });
}
