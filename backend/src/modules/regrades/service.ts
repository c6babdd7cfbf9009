import { and, eq } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { lockKey } from '../../db/queryHelpers.js';
import { ApiError, createFieldError, createNotFoundError } from '../../errors.js';
import { translateKey, type Correction } from '../attempts/corrections.js';
import { markAttempts, toScoreUpdate, type MarkedAttempt } from '../attempts/marking.js';
import { attemptColumns, isFinalized, isGraded, lockAttempts } from '../attempts/queries.js';
import { loadQuestionSet } from '../attempts/questionSets.js';
import { applyScoreUpdates, listScoreChanges } from '../attempts/scoreChanges.js';
import { attempts } from '../attempts/tables.js';
import { needsScore, readCurrentAttempt } from '../attempts/transitions.js';
import { findCorrection } from './history.js';
import type {
  CorrectionSummary,
  OverrideRequest,
  RegradePreview,
  RegradePreviewRequest,
  RegradeRequest,
} from './schemas.js';
import { corrections } from './tables.js';
import { buildCorrection } from './validation.js';

type NewCorrection = Pick<
  typeof corrections.$inferSelect,
  'id' | 'examId' | 'questionId' | 'attemptId' | 'memberId' | 'correction' | 'reason'
>;

function isKeyUnmatched({ questions }: MarkedAttempt, questionId: string, correction: Correction): boolean {
  if (correction.kind !== 'key') return false;
  return questions.some(
    ({ question }) => question.id === questionId && translateKey(correction, question) === null,
  );
}

export async function previewRegrade(
  context: MemberContext,
  examId: string,
  request: RegradePreviewRequest,
): Promise<RegradePreview> {
  const { questionId } = request;
  const correction = await buildCorrection(context.transaction, examId, request);
  const rows = await context.transaction
    .select(attemptColumns)
    .from(attempts)
    .where(and(eq(attempts.examId, examId), isFinalized));

  const updates = await markAttempts(
    context,
    rows,
    (marked) => ({ ...toScoreUpdate(marked), isUnmatched: isKeyUnmatched(marked, questionId, correction) }),
    [{ examId, questionId, attemptId: null, correction }],
  );
  const changes = listScoreChanges(rows, updates);
  const increasedCount = changes.filter(({ previousScore, score }) => score > previousScore).length;
  return {
    attemptCount: rows.length,
    changedCount: changes.length,
    increasedCount,
    decreasedCount: changes.length - increasedCount,
    unmatchedCount: updates.filter(({ isUnmatched }) => isUnmatched).length,
  };
}

async function storeCorrection(context: MemberContext, record: NewCorrection): Promise<void> {
  const { transaction, actor, now } = context;
  // Running attempts are locked too, so that a concurrent submit is scored either here or after the commit.
  const isOverridden = record.attemptId === null ? undefined : eq(attempts.id, record.attemptId);
  const lockedAttempts = await lockAttempts(
    transaction,
    eq(attempts.examId, record.examId),
    isGraded,
    isOverridden,
  );
  const scoredAttempts = lockedAttempts.filter(needsScore);
  const updates = await markAttempts(context, scoredAttempts, toScoreUpdate, [record]);

  await transaction.insert(corrections).values({
    ...record,
    instituteId: actor.instituteId,
    changedCount: listScoreChanges(scoredAttempts, updates).length,
    createdBy: actor.memberId,
    createdAt: now,
  });
  const cause = record.attemptId === null ? 'regrade' : 'override';
  await applyScoreUpdates(context, scoredAttempts, updates, { cause, correctionId: record.id });
}

async function applyCorrectionOnce(
  context: MemberContext,
  record: NewCorrection,
): Promise<CorrectionSummary> {
  const { transaction } = context;
  await transaction.execute(lockKey(`exam-corrections:${record.examId}`));
  const applied = await findCorrection(transaction, record.examId, record.id);
  if (applied) return applied;

  await storeCorrection(context, record);
  const stored = await findCorrection(transaction, record.examId, record.id);
  if (!stored) throw createNotFoundError('correction', record.id);
  return stored;
}

export async function applyRegrade(
  context: MemberContext,
  examId: string,
  request: RegradeRequest,
): Promise<CorrectionSummary> {
  const { id, questionId, reason = null } = request;
  const correction = await buildCorrection(context.transaction, examId, request);
  return applyCorrectionOnce(context, {
    id,
    examId,
    questionId,
    attemptId: null,
    memberId: null,
    correction,
    reason,
  });
}

export async function overrideMark(
  context: MemberContext,
  attemptId: string,
  request: OverrideRequest,
): Promise<CorrectionSummary> {
  const { id, questionId, marks, reason } = request;
  const attempt = await readCurrentAttempt(context, attemptId);
  if (attempt.mode !== 'exam' || !attempt.finalizedAt) {
    throw new ApiError(
      409,
      'attempt_not_finalized',
      `attempt ${attemptId} is not a finalized exam-mode attempt`,
    );
  }

  const { questionsById } = await loadQuestionSet(context.dependencies.database, attempt.questionSetId);
  const question = questionsById.get(questionId);
  if (!question) throw createNotFoundError(`question ${questionId} of attempt`, attemptId);
  if (marks > question.marks) {
    throw createFieldError(
      'marks',
      'too_big',
      `marks ${marks} exceeds the question's maximum of ${question.marks}`,
    );
  }

  const { examId, memberId } = attempt;
  return applyCorrectionOnce(context, {
    id,
    examId,
    questionId,
    attemptId,
    memberId,
    correction: { kind: 'override', marks },
    reason,
  });
}
