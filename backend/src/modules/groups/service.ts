import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { MemberContext } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { ensureNamedRows } from '../../db/namedRows.js';
import { createPage, decodeCursor, type Page, type PageQuery } from '../../db/pagination.js';
import { isAnyOf, selectRows } from '../../db/queryHelpers.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import { syncUnclosedAssignments } from '../exams/assignments.js';
import { requireCandidates } from '../members/queries.js';
import { members } from '../members/tables.js';
import type { Group, GroupMemberChanges } from './schemas.js';
import { groupMembers, groups } from './tables.js';

function selectGroups(transaction: Transaction, condition: SQL | undefined, limit: number): Promise<Group[]> {
  // A join here can be planned as one scan of all members per group.
  const memberStatus = transaction
    .select({ status: members.status })
    .from(members)
    .where(eq(members.id, groupMembers.memberId));
  const memberCount = transaction.$count(
    groupMembers,
    and(eq(groupMembers.groupId, groups.id), sql`${memberStatus} <> 'removed'`),
  );
  return transaction
    .select({ id: groups.id, name: groups.name, memberCount })
    .from(groups)
    .where(condition)
    .orderBy(groups.name)
    .limit(limit);
}

export async function listGroups(
  transaction: Transaction,
  { cursor, limit }: PageQuery,
): Promise<Page<Group>> {
  const afterName = decodeCursor(cursor, z.string());
  const rows = await selectGroups(
    transaction,
    afterName ? sql`${groups.name} > ${afterName}` : undefined,
    limit + 1,
  );
  return createPage(rows, limit, (group) => group.name);
}

export async function findGroup(transaction: Transaction, id: string): Promise<Group> {
  const [group] = await selectGroups(transaction, eq(groups.id, id), 1);
  if (!group) throw createNotFoundError('group', id);
  return group;
}

export async function saveGroup(
  { transaction, actor }: MemberContext,
  id: string,
  name: string,
): Promise<Group> {
  if (
    (await transaction.$count(groups, and(sql`lower(${groups.name}) = lower(${name})`, ne(groups.id, id)))) >
    0
  ) {
    throw new ApiError(409, 'group_exists', `another group is named "${name}"`, {
      fields: { name: 'group_exists' },
    });
  }
  await transaction.insert(groups).values({ id, instituteId: actor.instituteId, name }).onConflictDoNothing();
  await transaction.update(groups).set({ name }).where(eq(groups.id, id));
  return findGroup(transaction, id);
}

export function ensureGroups(context: MemberContext, names: readonly string[]): Promise<Map<string, string>> {
  return ensureNamedRows(context, groups, names);
}

/** The new members get the group's exams that have not closed. */
export async function addGroupMembers(
  context: MemberContext,
  pairs: readonly { groupId: string; memberId: string }[],
): Promise<void> {
  const rows = pairs.map((pair) => ({ ...pair, instituteId: context.actor.instituteId }));
  await context.transaction.insert(groupMembers).select(selectRows(groupMembers, rows)).onConflictDoNothing();
  await syncUnclosedAssignments(
    context,
    pairs.map((pair) => pair.memberId),
    [...new Set(pairs.map((pair) => pair.groupId))],
  );
}

/** Without `memberIds`, removes every member. */
async function removeGroupMembers(
  context: MemberContext,
  groupId: string,
  memberIds?: string[],
): Promise<void> {
  const removed = await context.transaction
    .delete(groupMembers)
    .where(and(eq(groupMembers.groupId, groupId), memberIds && isAnyOf(groupMembers.memberId, memberIds)))
    .returning({ memberId: groupMembers.memberId });
  await syncUnclosedAssignments(
    context,
    removed.map((row) => row.memberId),
    [groupId],
  );
}

export async function changeGroupMembers(
  context: MemberContext,
  groupId: string,
  changes: GroupMemberChanges,
): Promise<Group> {
  const { addedMemberIds = [], removedMemberIds = [] } = changes;
  await findGroup(context.transaction, groupId);
  await requireCandidates(context.transaction, addedMemberIds, 'addedMemberIds');

  await removeGroupMembers(context, groupId, removedMemberIds);
  await addGroupMembers(
    context,
    addedMemberIds.map((memberId) => ({ groupId, memberId })),
  );
  return findGroup(context.transaction, groupId);
}

export async function deleteGroup(context: MemberContext, id: string): Promise<void> {
  await removeGroupMembers(context, id);
  await context.transaction.delete(groups).where(eq(groups.id, id));
}
