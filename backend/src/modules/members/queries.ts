import { and, count, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { MemberContext } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { createPage, decodeCursor, type Page, type PageQuery } from '../../db/pagination.js';
import { containsWords, isAnyOf } from '../../db/queryHelpers.js';
import { createNotFoundError, requireAllFound } from '../../errors.js';
import { MAX_CANDIDATE_COUNT } from '../exams/schemas.js';
import { groupMembers } from '../groups/tables.js';
import type { Role } from './roles.js';
import type { Member, MemberFilter } from './schemas.js';
import { members } from './tables.js';

const cursorSchema = z.tuple([z.string(), z.uuid()]);

export function matchMemberSearch(search: string | undefined): SQL | undefined {
  return containsWords(
    sql`lower(concat_ws(' ', ${members.displayName}, ${members.email}, ${members.rollNumber}))`,
    search,
  );
}

function matchMemberFilter({ transaction, actor }: MemberContext, filter: MemberFilter): SQL | undefined {
  const { search, role, status, groupId } = filter;
  return and(
    // Authors and examiners see candidates only: they pick them for exams and hand in their sheets.
    actor.role === 'admin' ? undefined : eq(members.role, 'candidate'),
    role && eq(members.role, role),
    status ? eq(members.status, status) : ne(members.status, 'removed'),
    groupId
      ? inArray(
          members.id,
          transaction
            .select({ id: groupMembers.memberId })
            .from(groupMembers)
            .where(eq(groupMembers.groupId, groupId)),
        )
      : undefined,
    matchMemberSearch(search),
  );
}

export async function listMembers(
  context: MemberContext,
  query: MemberFilter & PageQuery,
): Promise<Page<Member>> {
  const after = decodeCursor(query.cursor, cursorSchema);
  const rows = await context.transaction
    .select()
    .from(members)
    .where(
      and(
        matchMemberFilter(context, query),
        after && sql`(${members.displayName}, ${members.id}) > (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(members.displayName, members.id)
    .limit(query.limit + 1);
  return createPage(rows, query.limit, (member) => [member.displayName, member.id]);
}

export async function listCandidateIds(context: MemberContext, filter: MemberFilter): Promise<string[]> {
  const rows = await context.transaction
    .select({ id: members.id })
    .from(members)
    .where(matchMemberFilter(context, { ...filter, role: 'candidate' }))
    .limit(MAX_CANDIDATE_COUNT);
  return rows.map((row) => row.id);
}

export async function countMembers(transaction: Transaction): Promise<Record<Role, number>> {
  const rows = await transaction
    .select({ role: members.role, memberCount: count() })
    .from(members)
    .where(ne(members.status, 'removed'))
    .groupBy(members.role);
  return {
    admin: 0,
    author: 0,
    examiner: 0,
    candidate: 0,
    ...Object.fromEntries(rows.map((row) => [row.role, row.memberCount])),
  };
}

export async function findMember(transaction: Transaction, id: string): Promise<typeof members.$inferSelect> {
  const [member] = await transaction.select().from(members).where(eq(members.id, id));
  if (!member) throw createNotFoundError('member', id);
  return member;
}

/** Like `findMember`, limited to the members that `listMembers` shows to the actor. */
export async function getMember({ transaction, actor }: MemberContext, id: string): Promise<Member> {
  const member = await findMember(transaction, id);
  if (actor.role !== 'admin' && member.role !== 'candidate') throw createNotFoundError('member', id);
  return member;
}

export async function requireCandidates(
  transaction: Transaction,
  memberIds: string[],
  fieldPath: string,
): Promise<void> {
  const found = await transaction
    .select({ id: members.id })
    .from(members)
    .where(and(isAnyOf(members.id, memberIds), eq(members.role, 'candidate')));
  requireAllFound(memberIds, found, { fieldPath, fieldCode: 'unknown_candidate' });
}
