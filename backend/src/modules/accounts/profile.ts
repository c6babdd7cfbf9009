import { eq } from 'drizzle-orm';
import type { AccountContext } from '../../context.js';
import { isAnyOf } from '../../db/queryHelpers.js';
import { ApiError } from '../../errors.js';
import { toInstitute } from '../institutes/service.js';
import { institutes } from '../institutes/tables.js';
import { hasDerivedDisplayName } from '../members/displayName.js';
import { findMember } from '../members/queries.js';
import type { Member } from '../members/schemas.js';
import { members } from '../members/tables.js';
import { listMemberships, resolveDefaultMemberId } from './memberships.js';
import { isCurrentPasswordRequired } from './passwordChange.js';
import type { Profile } from './schemas.js';
import { setSessionMember } from './sessions.js';
import { findUser, type UserRow } from './users.js';

/** A candidate's name labels their marks, so once it has been entered only an administrator changes it. */
function canRenameSelf(member: Member): boolean {
  return member.role !== 'candidate' || hasDerivedDisplayName(member);
}

async function ensureSessionMember(
  { dependencies, session }: AccountContext,
  user: UserRow,
): Promise<string | null> {
  if (session.actor) return session.actor.memberId;
  const memberId = await resolveDefaultMemberId(dependencies.database.owner, user);
  if (memberId) await setSessionMember(dependencies.database.owner, session.id, memberId);
  return memberId;
}

export async function getProfile(context: AccountContext): Promise<Profile> {
  const { owner } = context.dependencies.database;
  const user = await findUser(owner, context.session.userId);
  const memberId = await ensureSessionMember(context, user);
  const memberships = await listMemberships(owner, user.email);
  const instituteIds = memberships.map(({ instituteId }) => instituteId);
  const instituteRows = await owner.select().from(institutes).where(isAnyOf(institutes.id, instituteIds));
  const institutesById = new Map(instituteRows.map((row) => [row.id, toInstitute(context, row)]));
  const member = memberships.find(({ id }) => id === memberId);

  return {
    user: {
      id: user.id,
      email: user.email,
      hasPassword: user.passwordHash !== null,
      isCurrentPasswordRequired: await isCurrentPasswordRequired(context, user),
    },
    member: member ?? null,
    canRename: member !== undefined && canRenameSelf(member),
    institute: (member && institutesById.get(member.instituteId)) ?? null,
    memberships: memberships.map(({ id, instituteId, role, status }) => ({
      memberId: id,
      instituteName: institutesById.get(instituteId)?.name ?? '',
      role,
      isInvite: status === 'invited',
    })),
  };
}

export async function renameOwnMember(context: AccountContext, displayName: string): Promise<Profile> {
  const { actor } = context.session;
  if (!actor) throw new ApiError(403, 'no_membership', 'session has no active membership');
  const { owner } = context.dependencies.database;
  const member = await findMember(owner, actor.memberId);
  if (displayName !== member.displayName && !canRenameSelf(member)) {
    throw new ApiError(
      403,
      'name_locked',
      `only an administrator can change displayName of candidate ${member.id}`,
    );
  }

  await owner.update(members).set({ displayName }).where(eq(members.id, member.id));
  return getProfile(context);
}
