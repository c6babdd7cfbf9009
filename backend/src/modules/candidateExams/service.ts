import { count, eq, sql, sum } from 'drizzle-orm';
import { z } from 'zod';
import type { MemberContext } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { createPage, decodeCursor, type Page, type PageQuery } from '../../db/pagination.js';
import { isAnyOf } from '../../db/queryHelpers.js';
import { createNotFoundError } from '../../errors.js';
import {
  listAssignmentsWithUsage,
  openAttemptIdOfAssignment,
  type Assignment,
} from '../attempts/assignments.js';
import { findStartRefusal, getExamAvailability, isLearnModeAvailable } from '../attempts/release.js';
import { examAssignments, examQuestions, exams } from '../exams/tables.js';
import { questions, questionVersions } from '../questions/tables.js';
import { isScored, listResults, type Result } from '../results/queries.js';
import { pickBestResults } from '../results/ranking.js';
import { SHEET_STATES } from '../sheets/tables.js';
import type { CandidateExam } from './schemas.js';

type QuestionTotals = { examId: string; questionCount: number; totalMarks: number };

/** Reads through the owner pool, because a candidate's role cannot read questions. */
function readQuestionTotals(owner: Transaction, examIds: string[]): Promise<QuestionTotals[]> {
  return owner
    .select({
      examId: examQuestions.examId,
      questionCount: count(),
      totalMarks: sum(questionVersions.marks).mapWith(Number),
    })
    .from(examQuestions)
    .innerJoin(questions, eq(questions.id, examQuestions.questionId))
    .innerJoin(questionVersions, eq(questionVersions.id, questions.currentVersionId))
    .where(isAnyOf(examQuestions.examId, examIds))
    .groupBy(examQuestions.examId);
}

function toSheet(result: Result | undefined): CandidateExam['sheet'] {
  const state = SHEET_STATES.find((sheetState) => sheetState === result?.state);
  if (!result || !state) return null;
  // To the candidate, a sheet whose marks are held is still being corrected.
  return { id: result.id, state: state === 'corrected' && !isScored(result) ? 'inCorrection' : state };
}

function toCandidateExam(
  assignment: Assignment,
  totals: QuestionTotals | undefined,
  result: Result | undefined,
  now: Date,
): CandidateExam {
  const { exam, usage, extraTimeMin } = assignment;
  const isOnline = exam.kind === 'online';
  return {
    ...exam,
    availability: getExamAvailability(exam, now),
    durationMin: isOnline ? exam.durationMin + extraTimeMin : null,
    extraTimeMin,
    questionCount: totals?.questionCount ?? 0,
    totalMarks: totals?.totalMarks ?? exam.paperTotalMarks ?? 0,
    proctored: assignment.isProctored,
    maxAttempts: usage.allowedAttemptCount,
    usedAttemptCount: usage.usedAttemptCount,
    canStart: isOnline && !usage.hasOpenAttempt && findStartRefusal(exam, usage, now) === null,
    canLearn: isOnline && isLearnModeAvailable(exam, usage, now),
    openAttemptId: assignment.openAttemptId,
    bestResult: isOnline && result && isScored(result) ? { ...result, attemptId: result.id } : null,
    sheet: toSheet(result),
  };
}

/** Returns the exams of `examIds` that the candidate may see, in that order. */
async function readCandidateExams(context: MemberContext, examIds: string[]): Promise<CandidateExam[]> {
  const { transaction, dependencies, actor, now } = context;
  const [assignments, results, totals] = await Promise.all([
    listAssignmentsWithUsage(
      context,
      eq(examAssignments.memberId, actor.memberId),
      isAnyOf(examAssignments.examId, examIds),
    ),
    listResults(transaction, { examIds, memberIds: [actor.memberId] }),
    readQuestionTotals(dependencies.database.owner, examIds),
  ]);
  const totalsByExamId = new Map(totals.map((row) => [row.examId, row]));
  const resultsByExamId = new Map(pickBestResults(results).map((result) => [result.examId, result]));

  return assignments
    .map((each) =>
      toCandidateExam(each, totalsByExamId.get(each.exam.id), resultsByExamId.get(each.exam.id), now),
    )
    .sort((first, second) => examIds.indexOf(first.id) - examIds.indexOf(second.id));
}

export async function getCandidateExam(context: MemberContext, examId: string): Promise<CandidateExam> {
  const [exam] = await readCandidateExams(context, [examId]);
  if (!exam) throw createNotFoundError('exam', examId);
  return exam;
}

/** The order depends on the current time, so the cursor is an offset and not a sort key. */
export async function listCandidateExams(
  context: MemberContext,
  { cursor, limit }: PageQuery,
): Promise<Page<CandidateExam>> {
  const offset = decodeCursor(cursor, z.int32().min(0)) ?? 0;
  const now = context.now.toISOString();
  const rows = await context.transaction
    .select({ id: exams.id })
    .from(examAssignments)
    .innerJoin(exams, eq(exams.id, examAssignments.examId))
    .where(eq(examAssignments.memberId, context.actor.memberId))
    .orderBy(
      sql`${openAttemptIdOfAssignment} IS NULL`,
      sql`${exams.closesAt} <= ${now}`,
      sql`abs(extract(epoch FROM ${exams.closesAt} - ${now}::timestamptz))`,
      exams.id,
    )
    .offset(offset)
    .limit(limit + 1);
  const { items, nextCursor } = createPage(rows, limit, () => offset + limit);
  return {
    items: await readCandidateExams(
      context,
      items.map(({ id }) => id),
    ),
    nextCursor,
  };
}
