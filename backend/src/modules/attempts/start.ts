import { and, desc, eq, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { lockKey } from '../../db/queryHelpers.js';
import { ApiError } from '../../errors.js';
import { readAssignment, type Assignment } from './assignments.js';
import { recordContact } from './changes.js';
import { logEvents } from './events.js';
import { requireLearnMode } from './learn.js';
import { sumMarks } from './marks.js';
import { readAttempt, type Attempt } from './queries.js';
import { pinQuestionSet, type QuestionSet } from './questionSets.js';
import { findStartRefusal, type StartRefusal } from './release.js';
import { buildAttemptResponse } from './responses.js';
import type { AttemptResponse, StartRequest } from './schemas.js';
import { attempts } from './tables.js';
import { startTimer, submitTimer } from './timer.js';
import { transitionAttempt } from './transitions.js';

type NewAttempt = StartRequest & { attemptNumber: number; assignment: Assignment; questionSet: QuestionSet };

const getPreviousAttemptQuery = definePreparedQuery((transaction) =>
  transaction
    .select({ id: attempts.id })
    .from(attempts)
    .where(
      and(
        eq(attempts.examId, sql.placeholder('examId')),
        eq(attempts.memberId, sql.placeholder('memberId')),
        eq(attempts.mode, sql.placeholder('mode')),
      ),
    )
    .orderBy(desc(eq(attempts.id, sql.placeholder('id'))), desc(attempts.attemptNumber))
    .limit(1)
    .prepare('select_previous_attempt'),
);

/** Returns the attempt with `request.id`, or else the candidate's latest one in that mode. */
async function findPreviousAttempt(
  context: MemberContext,
  request: StartRequest,
): Promise<Attempt | undefined> {
  const [row] = await getPreviousAttemptQuery(context.transaction).execute({
    ...request,
    memberId: context.actor.memberId,
  });
  return row && recordContact(context, row.id);
}

function describeRefusal(refusal: StartRefusal, { exam, usage }: Assignment): string {
  const descriptions: Record<StartRefusal, string> = {
    exam_not_open: `opens at ${exam.opensAt.toISOString()}`,
    exam_closed: `closed at ${exam.closesAt.toISOString()}`,
    attempt_limit_reached: `allows ${usage.allowedAttemptCount} attempts, and all are used`,
  };
  return `exam ${exam.id} ${descriptions[refusal]}`;
}

async function insertAttempt(
  { transaction, actor, sessionId, now }: MemberContext,
  newAttempt: NewAttempt,
): Promise<void> {
  const { id, mode, attemptNumber, assignment, questionSet } = newAttempt;
  const { exam } = assignment;
  const isGraded = mode === 'exam';
  await transaction.insert(attempts).values({
    ...startTimer(isGraded ? exam.durationMin + assignment.extraTimeMin : null, now),
    id,
    instituteId: actor.instituteId,
    examId: exam.id,
    memberId: actor.memberId,
    mode,
    attemptNumber,
    startedAt: now,
    questionSetId: questionSet.id,
    questionCount: questionSet.questions.length,
    totalMarks: sumMarks(questionSet.questions.map(({ marks }) => marks)),
    negativeMarkPercent: isGraded ? exam.negativeMarkPercent : 0,
    allowPause: isGraded && exam.allowPause,
    allowBookmark: exam.allowBookmark,
    isProctored: isGraded && assignment.isProctored,
    shuffleQuestions: exam.shuffleQuestions,
    shuffleOptions: exam.shuffleOptions,
    sessionId,
    lastSeenAt: now,
    previousSeenAt: now,
  });
}

async function takeOverAttempt(context: MemberContext, attempt: Attempt): Promise<void> {
  if (attempt.finalizedAt || attempt.sessionId === context.sessionId) return;
  await context.transaction
    .update(attempts)
    .set({ sessionId: context.sessionId, deviceEpoch: attempt.deviceEpoch + 1 })
    .where(eq(attempts.id, attempt.id));
  await logEvents(context, [{ attempt, kind: 'deviceSwitch' }]);
}

/** Returns the ID of the attempt to sit. */
async function openExamAttempt(
  context: MemberContext,
  request: StartRequest,
  assignment: Assignment,
  previous: Attempt | undefined,
): Promise<string> {
  if (previous && (previous.id === request.id || !previous.finalizedAt)) {
    await takeOverAttempt(context, previous);
    return previous.id;
  }
  const refusal = findStartRefusal(assignment.exam, assignment.usage, context.now);
  if (refusal) throw new ApiError(409, refusal, describeRefusal(refusal, assignment));

  const questionSet = await pinQuestionSet(context.dependencies.database, assignment.exam);
  await insertAttempt(context, {
    ...request,
    attemptNumber: (previous?.attemptNumber ?? 0) + 1,
    assignment,
    questionSet,
  });
  return request.id;
}

/** Returns the ID of the attempt to study. An open one is replaced once a question has been edited. */
async function openLearnAttempt(
  context: MemberContext,
  request: StartRequest,
  assignment: Assignment,
  previous: Attempt | undefined,
): Promise<string> {
  requireLearnMode(assignment, context.now);
  const questionSet = await pinQuestionSet(context.dependencies.database, assignment.exam);
  if (previous) {
    const isCurrent = !previous.finalizedAt && previous.questionSetId === questionSet.id;
    if (isCurrent || previous.id === request.id) return previous.id;
    await transitionAttempt(context, previous, (attempt) => submitTimer(attempt, 'manual', context.now));
  }
  await insertAttempt(context, {
    ...request,
    attemptNumber: (previous?.attemptNumber ?? 0) + 1,
    assignment,
    questionSet,
  });
  return request.id;
}

/** Serializes one candidate's starts. Saving the exam takes the shared lock exclusively, so no edit races a start. */
async function lockStart({ transaction, actor }: MemberContext, examId: string): Promise<void> {
  const examLock = sql`pg_advisory_xact_lock_shared(hashtextextended(${`exam:${examId}`}, 0))`;
  await transaction.execute(sql`${lockKey(`attempt-start:${examId}:${actor.memberId}`)}, ${examLock}`);
}

export async function startAttempt(context: MemberContext, request: StartRequest): Promise<AttemptResponse> {
  const { transaction, actor } = context;
  await lockStart(context, request.examId);
  const previous = await findPreviousAttempt(context, request);
  const assignment = await readAssignment(context, { examId: request.examId, memberId: actor.memberId });
  if (assignment.exam.kind !== 'online') {
    throw new ApiError(409, 'exam_not_online', `exam ${request.examId} has kind ${assignment.exam.kind}`);
  }

  const openAttempt = request.mode === 'exam' ? openExamAttempt : openLearnAttempt;
  const attemptId = await openAttempt(context, request, assignment, previous);
  return buildAttemptResponse(context, await readAttempt(transaction, attemptId), assignment.exam.title);
}
