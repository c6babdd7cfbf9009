import { randomUUID } from 'node:crypto';
import { and, eq, gt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { LongRunningContext, MemberContext } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { createPage, decodeCursor, type Page } from '../../db/pagination.js';
import { isAnyOf, lockKey, selectRows } from '../../db/queryHelpers.js';
import { createNotFoundError } from '../../errors.js';
import { addGroupMembers, ensureGroups, findGroup } from '../groups/service.js';
import { groups } from '../groups/tables.js';
import { splitIntoBatches } from '../imports/batches.js';
import { createFileTaskRunner } from '../imports/files/fileTasks.js';
import type { SourceFile } from '../imports/files/sourceFile.js';
import { inviteMembers } from '../members/invites.js';
import type { Role } from '../members/roles.js';
import type { Member } from '../members/schemas.js';
import { members } from '../members/tables.js';
import type { ParsedRoster, RosterEntry } from './parseRoster.js';
import type { RosterImport, RosterInput, RosterRow, RosterRowQuery } from './schemas.js';
import { rosterImportRows, rosterImports, type RosterImportRow, type RosterResult } from './tables.js';

type RowDefaults = { role: Role; groupNames: string[] };

const MAX_LISTED_GROUP_COUNT = 20;

const parseInSubprocess = createFileTaskRunner<SourceFile, ParsedRoster>(
  new URL('./parseProcess.js', import.meta.url),
);

async function findMembersByEmail(
  transaction: Transaction,
  rows: { email: string }[],
): Promise<Map<string, Member>> {
  const emails = rows.map(({ email }) => email);
  const foundMembers = await transaction.select().from(members).where(isAnyOf(members.email, emails));
  return new Map(foundMembers.map((member) => [member.email, member]));
}

async function findRosterImport(
  transaction: Transaction,
  id: string,
): Promise<typeof rosterImports.$inferSelect> {
  const [rosterImport] = await transaction.select().from(rosterImports).where(eq(rosterImports.id, id));
  if (!rosterImport) throw createNotFoundError('roster import', id);
  return rosterImport;
}

/** An existing member keeps their name and role. Only candidates join groups. */
function classifyEntry(
  entry: RosterEntry,
  member: Member | undefined,
  defaults: RowDefaults,
): Omit<RosterRow, 'id'> {
  const errorCode = entry.errorCode ?? (member?.status === 'removed' ? 'removedMember' : null);
  const role = member?.role ?? entry.role ?? defaults.role;
  if (errorCode) return { ...entry, role, errorCode, status: 'error', groupNames: [] };
  const groupNames = role === 'candidate' ? [...new Set([...entry.groupNames, ...defaults.groupNames])] : [];
  if (!member) return { ...entry, role, groupNames, status: 'new' };
  return {
    ...entry,
    role,
    groupNames,
    status: 'existing',
    displayName: member.displayName,
    rollNumber: member.rollNumber,
  };
}

async function listNewGroupNames(transaction: Transaction, rows: RosterImportRow[]): Promise<string[]> {
  const names = new Map(rows.flatMap((row) => row.groupNames).map((name) => [name.toLowerCase(), name]));
  const isNamed = isAnyOf(sql`lower(${groups.name})`, [...names.keys()]);
  for (const { name } of await transaction.select({ name: groups.name }).from(groups).where(isNamed)) {
    names.delete(name.toLowerCase());
  }
  return [...names.values()];
}

function countRows(rows: RosterImportRow[], status: RosterImportRow['status']): number {
  return rows.filter((row) => row.status === status).length;
}

/** Parses a roster and stores its rows for the preview. Nobody is invited before the commit. */
export async function stageRoster(
  context: LongRunningContext,
  file: SourceFile,
  input: RosterInput,
): Promise<RosterImport> {
  const { entries, ignoredColumns } = await parseInSubprocess(file);
  return context.runTransaction(async ({ transaction, actor: { instituteId, memberId }, now }) => {
    const defaults = {
      role: input.defaultRole ?? 'candidate',
      groupNames: input.groupId ? [(await findGroup(transaction, input.groupId)).name] : [],
    };
    const importId = randomUUID();
    await transaction
      .insert(rosterImports)
      .values({ id: importId, instituteId, createdBy: memberId, createdAt: now });

    const rows: RosterImportRow[] = [];
    for (const batch of splitIntoBatches(entries)) {
      const membersByEmail = await findMembersByEmail(transaction, batch);
      const batchRows = batch.map((entry, index) => ({
        ...classifyEntry(entry, membersByEmail.get(entry.email), defaults),
        instituteId,
        importId,
        position: rows.length + index,
      }));
      await transaction.insert(rosterImportRows).select(selectRows(rosterImportRows, batchRows));
      rows.push(...batchRows);
    }

    const newGroupNames = await listNewGroupNames(transaction, rows);
    return {
      id: importId,
      newCount: countRows(rows, 'new'),
      existingCount: countRows(rows, 'existing'),
      errorCount: countRows(rows, 'error'),
      newGroupCount: newGroupNames.length,
      newGroupNames: newGroupNames.slice(0, MAX_LISTED_GROUP_COUNT),
      ignoredColumns,
    };
  });
}

export async function listRosterRows(
  { transaction }: MemberContext,
  importId: string,
  { status, cursor, limit }: RosterRowQuery,
): Promise<Page<RosterRow>> {
  await findRosterImport(transaction, importId);
  const afterPosition = decodeCursor(cursor, z.int32()) ?? -1;
  const rows = await transaction
    .select()
    .from(rosterImportRows)
    .where(
      and(
        eq(rosterImportRows.importId, importId),
        gt(rosterImportRows.position, afterPosition),
        status && eq(rosterImportRows.status, status),
      ),
    )
    .orderBy(rosterImportRows.position)
    .limit(limit + 1);
  return createPage(
    rows.map((row) => ({ ...row, id: row.position })),
    limit,
    (row) => row.id,
  );
}

/** Returns the number of members that it invited. */
async function commitBatch(context: MemberContext, rows: RosterImportRow[]): Promise<number> {
  const invites = rows
    .filter(({ status }) => status === 'new')
    .map(({ email, role, displayName, rollNumber }) => ({
      email,
      role,
      rollNumber,
      displayName: displayName ?? undefined,
    }));
  const invitedMembers = await inviteMembers(context, invites);

  const membersByEmail = await findMembersByEmail(context.transaction, rows);
  const groupIds = await ensureGroups(
    context,
    rows.flatMap(({ groupNames }) => groupNames),
  );
  const memberships = rows.flatMap(({ email, groupNames }) => {
    const member = membersByEmail.get(email);
    if (member?.role !== 'candidate' || member.status === 'removed') return [];
    return groupNames
      .flatMap((name) => groupIds.get(name) ?? [])
      .map((groupId) => ({ groupId, memberId: member.id }));
  });
  if (memberships.length > 0) await addGroupMembers(context, memberships);
  return invitedMembers.length;
}

/** Invites the new members and fills the groups, leaving out rows with errors. Repeating it returns the first result. */
export async function commitRoster(context: MemberContext, importId: string): Promise<RosterResult> {
  const { transaction, actor } = context;
  await transaction.execute(lockKey(`roster-import:${actor.instituteId}`));
  const { result: earlierResult } = await findRosterImport(transaction, importId);
  if (earlierResult) return earlierResult;

  const rows = await transaction
    .select()
    .from(rosterImportRows)
    .where(eq(rosterImportRows.importId, importId));
  const validRows = rows.filter(({ status }) => status !== 'error');
  let invitedCount = 0;
  for (const batch of splitIntoBatches(validRows)) invitedCount += await commitBatch(context, batch);

  const result = {
    invitedCount,
    existingCount: validRows.length - invitedCount,
    errorCount: countRows(rows, 'error'),
  };
  await transaction.update(rosterImports).set({ result }).where(eq(rosterImports.id, importId));
  return result;
}
