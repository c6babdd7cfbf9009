import { and, desc, eq, gt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { MemberContext } from '../../context.js';
import { createPage, decodeCursor, type Page } from '../../db/pagination.js';
import { createNotFoundError } from '../../errors.js';
import { readAssignment } from '../attempts/assignments.js';
import { attempts } from '../attempts/tables.js';
import { matchMemberSearch } from '../members/queries.js';
import { buildCandidateCards } from './candidateCards.js';
import {
  FILTER_CONDITIONS,
  selectCandidateStatuses,
  SORT_RANK,
  type CandidateStatus,
} from './candidateStatuses.js';
import { requireMonitoredExam } from './monitoredExams.js';
import type { CandidateDetail, CandidateQuery, MonitoredCandidate, MonitorSummary } from './schemas.js';

const candidateCursorSchema = z.tuple([z.int32(), z.string(), z.uuid()]);

const COUNT_CONDITIONS: Record<keyof MonitorSummary['counts'], SQL> = {
  ...FILTER_CONDITIONS,
  assigned: sql`true`,
  withOpenAttempt: sql`state IS NOT NULL AND finalized_at IS NULL`,
  withLateChanges: sql`late_change_count > 0`,
};

async function findStatuses(
  { transaction, now }: MemberContext,
  examId: string,
  condition: SQL | undefined,
  limit: number,
): Promise<CandidateStatus[]> {
  const { rows } = await transaction.execute<CandidateStatus>(sql`
    SELECT status.*, display_name, roll_number, ${SORT_RANK} AS sort_rank
    FROM (${selectCandidateStatuses(examId, now)}) status
    CROSS JOIN LATERAL (SELECT display_name, roll_number, email FROM members WHERE id = status.id LIMIT 1) members
    WHERE ${condition ?? sql`true`}
    ORDER BY sort_rank, display_name, id
    LIMIT ${limit}`);
  return rows;
}

export async function getMonitorSummary(context: MemberContext, examId: string): Promise<MonitorSummary> {
  const exam = await requireMonitoredExam(context, examId);
  const countColumns = Object.entries(COUNT_CONDITIONS).map(
    ([name, condition]) => sql`count(*) FILTER (WHERE ${condition})::int AS ${sql.identifier(name)}`,
  );
  const { rows } = await context.transaction.execute(
    sql`SELECT ${sql.join(countColumns, sql`, `)} FROM (${selectCandidateStatuses(examId, context.now)}) status`,
  );
  return { exam, counts: rows[0] as MonitorSummary['counts'], serverTime: context.now };
}

export async function listMonitoredCandidates(
  context: MemberContext,
  examId: string,
  { search, filter, cursor, limit }: CandidateQuery,
): Promise<Page<MonitoredCandidate>> {
  await requireMonitoredExam(context, examId);
  const after = decodeCursor(cursor, candidateCursorSchema);
  const condition = and(
    filter && FILTER_CONDITIONS[filter],
    matchMemberSearch(search),
    after && sql`(${SORT_RANK}, display_name, id) > (${after[0]}, ${after[1]}, ${after[2]})`,
  );

  const statuses = await findStatuses(context, examId, condition, limit + 1);
  const page = createPage(statuses, limit, (status) => [status.sort_rank, status.display_name, status.id]);
  return { items: await buildCandidateCards(context, page.items), nextCursor: page.nextCursor };
}

export async function getMonitoredCandidate(
  context: MemberContext,
  examId: string,
  memberId: string,
): Promise<CandidateDetail> {
  const { transaction, now } = context;
  const exam = await requireMonitoredExam(context, examId);
  const [candidate] = await buildCandidateCards(
    context,
    await findStatuses(context, examId, sql`id = ${memberId}`, 1),
  );
  if (!candidate) throw createNotFoundError(`assignment to exam ${examId} of member`, memberId);

  const { release } = await readAssignment(context, { examId, memberId });
  const [lateChangeAttempt] = await transaction
    .select({ id: attempts.id })
    .from(attempts)
    .where(and(eq(attempts.examId, examId), eq(attempts.memberId, memberId), gt(attempts.lateChangeCount, 0)))
    .orderBy(desc(attempts.attemptNumber))
    .limit(1);
  return {
    exam,
    candidate,
    lateChangeAttemptId: lateChangeAttempt?.id ?? null,
    isKeyReleased: release.isReleased,
    serverTime: now,
  };
}
