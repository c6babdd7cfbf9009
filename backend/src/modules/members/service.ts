import { and, eq, ne } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { lockKey } from '../../db/queryHelpers.js';
import { ApiError } from '../../errors.js';
import { syncUnclosedAssignments } from '../exams/assignments.js';
import { deriveDisplayName, hasDerivedDisplayName } from './displayName.js';
import { sendInviteMail } from './invites.js';
import { findMember } from './queries.js';
import type { Member, MemberChanges } from './schemas.js';
import { members } from './tables.js';

type MemberRow = typeof members.$inferSelect;

/** The lock keeps two administrators from demoting each other at the same time. */
export async function requireAnotherAdmin(transaction: Transaction, member: Member): Promise<void> {
  if (member.role !== 'admin' || member.status !== 'active') return;
  await transaction.execute(lockKey(`admins:${member.instituteId}`));
  const otherAdminCount = await transaction.$count(
    members,
    and(
      eq(members.instituteId, member.instituteId),
      eq(members.role, 'admin'),
      eq(members.status, 'active'),
      ne(members.id, member.id),
    ),
  );
  if (otherAdminCount === 0)
    throw new ApiError(409, 'last_admin', `member ${member.id} is the only active administrator`);
}

async function applyChanges(
  context: MemberContext,
  member: MemberRow,
  changes: Partial<MemberRow>,
): Promise<Member> {
  const updated = { ...member, ...changes };
  await context.transaction.update(members).set(changes).where(eq(members.id, member.id));
  if (updated.role !== member.role || updated.status !== member.status) {
    await syncUnclosedAssignments(context, [member.id]);
  }
  return updated;
}

async function requireCorrectableEmail(
  transaction: Transaction,
  member: MemberRow,
  email: string,
): Promise<void> {
  if (member.status !== 'invited') {
    throw new ApiError(
      409,
      'email_locked',
      `member ${member.id} has status ${member.status}; only an invited member's email can change`,
      { fields: { email: 'email_locked' } },
    );
  }
  if ((await transaction.$count(members, eq(members.email, email))) > 0) {
    throw new ApiError(409, 'member_exists', `${email} belongs to another member`, {
      fields: { email: 'member_exists' },
    });
  }
}

export async function updateMember(
  context: MemberContext,
  id: string,
  changes: MemberChanges,
): Promise<Member> {
  const member = await findMember(context.transaction, id);
  const { email = member.email, role = member.role } = changes;
  if (role !== member.role) await requireAnotherAdmin(context.transaction, member);
  if (email !== member.email) await requireCorrectableEmail(context.transaction, member, email);

  const fallbackName = hasDerivedDisplayName(member) ? deriveDisplayName(email) : member.displayName;
  const updated = await applyChanges(context, member, { displayName: fallbackName, ...changes });
  if (email !== member.email) await sendInviteMail(context, [updated]);
  return updated;
}

export async function removeMember(context: MemberContext, id: string): Promise<Member> {
  const member = await findMember(context.transaction, id);
  await requireAnotherAdmin(context.transaction, member);
  return applyChanges(context, member, { status: 'removed' });
}

export async function restoreMember(context: MemberContext, id: string): Promise<Member> {
  const member = await findMember(context.transaction, id);
  if (member.status !== 'removed') return member;

  const restored = await applyChanges(context, member, { status: member.userId ? 'active' : 'invited' });
  if (restored.status === 'invited') await sendInviteMail(context, [restored]);
  return restored;
}
