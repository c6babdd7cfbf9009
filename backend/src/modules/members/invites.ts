import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { selectRows } from '../../db/queryHelpers.js';
import { ApiError } from '../../errors.js';
import { findInstitute } from '../institutes/service.js';
import { enqueueMail } from '../outbox/service.js';
import { deriveDisplayName } from './displayName.js';
import type { Role } from './roles.js';
import type { Invite, Member } from './schemas.js';
import { members } from './tables.js';

const ROLE_PHRASES: Record<Role, string> = {
  admin: 'an administrator',
  author: 'an author',
  examiner: 'an examiner',
  candidate: 'a candidate',
};

export async function sendInviteMail(context: MemberContext, invitees: readonly Member[]): Promise<void> {
  const { name } = await findInstitute(context.transaction, context.actor.instituteId);
  const messages = invitees.map(({ email, role }) => ({
    recipient: email,
    subject: `${name} invited you to Markwell`,
    body: [
      `${name} invited you to join as ${ROLE_PHRASES[role]}.`,
      '',
      `Open the Markwell app, enter ${email} and ask for a sign-in code. You need no password.`,
      '',
      `Sent by the Markwell server at ${context.dependencies.config.PUBLIC_URL}`,
    ].join('\n'),
  }));
  await enqueueMail(context.transaction, messages, context.now);
}

/** Returns the members that it created. An email that the institute already has is skipped. */
export async function inviteMembers(context: MemberContext, invites: readonly Invite[]): Promise<Member[]> {
  const rows = invites.map(({ email, role, displayName, rollNumber }) => ({
    id: randomUUID(),
    instituteId: context.actor.instituteId,
    userId: null,
    email,
    role,
    displayName: displayName ?? deriveDisplayName(email),
    rollNumber: rollNumber ?? null,
    status: 'invited' as const,
    createdAt: context.now,
  }));
  const created = await context.transaction
    .insert(members)
    .select(selectRows(members, rows))
    .onConflictDoNothing()
    .returning();
  await sendInviteMail(context, created);
  return created;
}

export async function inviteMember(context: MemberContext, invite: Invite): Promise<Member> {
  const [created] = await inviteMembers(context, [invite]);
  if (created) return created;

  const [existing] = await context.transaction.select().from(members).where(eq(members.email, invite.email));
  const isRepeatedRequest = existing?.status === 'invited' && existing.role === invite.role;
  if (isRepeatedRequest) return existing;

  const code = existing?.status === 'removed' ? 'member_removed' : 'member_exists';
  throw new ApiError(409, code, `${invite.email} is already a member with status ${existing?.status}`, {
    fields: { email: code },
  });
}
