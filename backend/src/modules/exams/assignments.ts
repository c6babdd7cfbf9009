import { and, eq, gt, isNull, not, or, sql, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { isAnyOf, lockKey, runWithoutNestedLoops } from '../../db/queryHelpers.js';
import { ApiError } from '../../errors.js';
import { groupMembers } from '../groups/tables.js';
import { members } from '../members/tables.js';
import { accommodationChanges } from '../monitor/tables.js';
import { sendAssignmentMail } from './assignmentMail.js';
import { hasParticipated } from './participation.js';
import { MAX_CANDIDATE_COUNT } from './schemas.js';
import { examAssignments, examCandidates, examGroups, exams } from './tables.js';

/** The (exam_id, member_id) pairs of current candidates who are picked directly or through a group. */
function selectPicks(examIds: string[], memberIds: string[] | undefined): SQL {
  const memberCondition = memberIds ? isAnyOf(sql`picks.member_id`, memberIds) : sql`true`;
  return sql`
    SELECT picks.exam_id, picks.member_id FROM (
      SELECT exam_id, member_id FROM ${examCandidates}
      UNION
      SELECT exam_id, member_id FROM ${examGroups} JOIN ${groupMembers} USING (group_id)
    ) AS picks
    JOIN ${members} ON ${members.id} = picks.member_id AND ${members.role} = 'candidate' AND ${members.status} <> 'removed'
    WHERE ${isAnyOf(sql`picks.exam_id`, examIds)} AND ${memberCondition}`;
}

function selectLatestAccommodations(examIds: string[]): SQL {
  return sql`
    SELECT DISTINCT ON (exam_id, member_id) exam_id, member_id, extra_time_min, is_proctoring_waived
    FROM ${accommodationChanges}
    WHERE ${isAnyOf(accommodationChanges.examId, examIds)}
    ORDER BY exam_id, member_id, changed_at DESC`;
}

async function requireCandidateLimit({ transaction }: MemberContext, examIds: string[]): Promise<void> {
  const [exceeded] = await transaction
    .select({ examId: examAssignments.examId })
    .from(examAssignments)
    .where(isAnyOf(examAssignments.examId, examIds))
    .groupBy(examAssignments.examId)
    .having(sql`count(*) > ${MAX_CANDIDATE_COUNT}`);
  if (exceeded) {
    throw new ApiError(
      400,
      'too_many_candidates',
      `exam ${exceeded.examId} exceeds the limit of ${MAX_CANDIDATE_COUNT} candidates`,
    );
  }
}

/** Returns the added assignments. A candidate who was assigned before gets their accommodation back. */
async function writeAssignments(
  { transaction, actor }: MemberContext,
  examIds: string[],
  memberIds: string[] | undefined,
): Promise<{ examId: string; memberId: string }[]> {
  const picks = selectPicks(examIds, memberIds);
  const isInScope = and(
    isAnyOf(examAssignments.examId, examIds),
    memberIds && isAnyOf(examAssignments.memberId, memberIds),
  );

  await transaction.delete(examAssignments).where(
    and(
      isInScope,
      sql`(${examAssignments.examId}, ${examAssignments.memberId}) IN (
        SELECT exam_id, member_id FROM ${examAssignments} WHERE ${isInScope} EXCEPT ${picks})`,
      not(hasParticipated()),
    ),
  );
  const { rows } = await transaction.execute<{ examId: string; memberId: string }>(sql`
    INSERT INTO ${examAssignments} (institute_id, exam_id, member_id, extra_time_min, is_proctoring_waived)
    SELECT ${actor.instituteId}, exam_id, member_id, coalesce(extra_time_min, 0), coalesce(is_proctoring_waived, false)
    FROM (${picks}) AS picked
    LEFT JOIN (${selectLatestAccommodations(examIds)}) AS accommodation USING (exam_id, member_id)
    ON CONFLICT DO NOTHING
    RETURNING exam_id AS "examId", member_id AS "memberId"`);
  return rows;
}

/**
 * Makes the assignments of `examIds` match their picks, for `memberIds` or for everyone.
 * An assignment with an attempt or a sheet always stays.
 */
export async function syncAssignments(
  context: MemberContext,
  examIds: string[],
  memberIds?: string[],
): Promise<void> {
  const { transaction, actor } = context;
  // Otherwise a new group member and a new exam for that group, saved at the same time, would miss each other.
  await transaction.execute(lockKey(`assignments:${actor.instituteId}`));
  const added = await runWithoutNestedLoops(transaction, () => writeAssignments(context, examIds, memberIds));
  if (added.length === 0) return;

  await requireCandidateLimit(context, examIds);
  await sendAssignmentMail(context, added);
}

/**
 * After a change to members, or to the members of `groupIds`, which concerns only those groups' exams.
 * A closed exam keeps the candidates that it had.
 */
export async function syncUnclosedAssignments(
  context: MemberContext,
  memberIds: string[],
  groupIds?: string[],
): Promise<void> {
  const { transaction, actor, now } = context;
  if (memberIds.length === 0) return;
  await transaction.execute(lockKey(`assignments:${actor.instituteId}`));
  const usesGroups =
    groupIds &&
    sql`${exams.id} IN (SELECT exam_id FROM ${examGroups} WHERE ${isAnyOf(examGroups.groupId, groupIds)})`;
  const rows = await transaction
    .select({ id: exams.id })
    .from(exams)
    .where(and(or(isNull(exams.publishedAt), gt(exams.closesAt, now)), usesGroups));
  const examIds = rows.map((row) => row.id);
  if (examIds.length > 0) await syncAssignments(context, examIds, memberIds);
}

export function listAssignments(
  { transaction }: MemberContext,
  examId: string,
): Promise<{ examId: string; memberId: string }[]> {
  return transaction
    .select({ examId: examAssignments.examId, memberId: examAssignments.memberId })
    .from(examAssignments)
    .where(eq(examAssignments.examId, examId));
}
