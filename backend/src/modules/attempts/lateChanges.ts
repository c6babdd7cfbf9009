import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { isAnyOf } from '../../db/queryHelpers.js';
import { listAnswerEntries } from './answers.js';
import { readAssignment } from './assignments.js';
import { logEvents } from './events.js';
import { markAttempts, toScoreUpdate } from './marking.js';
import { keepHighestSequenceNumber, selectNewestChanges } from './merge.js';
import { lockAttempts, readAttempt, type Attempt, type AttemptContext } from './queries.js';
import { loadQuestionSet } from './questionSets.js';
import type { AnswerChange } from './schemas.js';
import { applyScoreUpdates } from './scoreChanges.js';
import { arrangeOptions, arrangeQuestions } from './shuffling.js';
import { attemptAnswers, attempts, lateChanges } from './tables.js';

export type LateChange = {
  questionId: string;
  questionNumber: number;
  stem: string;
  /** The chosen options or the text per blank; empty when the answer was cleared. */
  answerTexts: string[];
  receivedAt: Date;
  wasKeyReleased: boolean;
  acceptedAt: Date | null;
};

/** Keeps the `changes` that are newer than the scored answers apart from them. Replays store nothing. */
export async function storeLateChanges(
  context: AttemptContext,
  attempt: Attempt,
  changes: AnswerChange[],
): Promise<Attempt> {
  if (changes.length === 0 || attempt.mode === 'learn') return attempt;
  const { transaction, now } = context;
  const { release } = await readAssignment(context, attempt);
  const upsert = keepHighestSequenceNumber(lateChanges);

  const stored = await transaction
    .insert(lateChanges)
    .select(
      sql`SELECT ${attempt.instituteId}, ${attempt.memberId}, ${attempt.id}, change.question_id,
          change.sequence_number, change.answer, ${now.toISOString()}, ${release.isReleased}, NULL
        FROM ${selectNewestChanges(JSON.stringify(changes))}
        LEFT JOIN ${attemptAnswers}
          ON ${attemptAnswers.attemptId} = ${attempt.id} AND ${attemptAnswers.questionId} = change.question_id
        WHERE change.sequence_number > coalesce(${attemptAnswers.sequenceNumber}, -1)`,
    )
    .onConflictDoUpdate({
      ...upsert,
      set: { ...upsert.set, receivedAt: now, wasKeyReleased: release.isReleased, acceptedAt: null },
    })
    .returning({ questionId: lateChanges.questionId });
  if (stored.length === 0) return attempt;

  const lateChangeCount = await transaction.$count(
    lateChanges,
    and(eq(lateChanges.attemptId, attempt.id), isNull(lateChanges.acceptedAt)),
  );
  await transaction.update(attempts).set({ lateChangeCount }).where(eq(attempts.id, attempt.id));
  await logEvents(context, [{ attempt, kind: 'lateChanges', changeCount: stored.length }]);
  return { ...attempt, lateChangeCount };
}

/** Returns the attempt's late changes in display order. */
export async function listLateChanges(
  { transaction, dependencies }: AttemptContext,
  attemptId: string,
): Promise<LateChange[]> {
  const attempt = await readAttempt(transaction, attemptId);
  const { questions } = await loadQuestionSet(dependencies.database, attempt.questionSetId);
  const rows = await transaction.select().from(lateChanges).where(eq(lateChanges.attemptId, attemptId));
  const rowsByQuestionId = new Map(rows.map((row) => [row.questionId, row]));

  return arrangeQuestions(questions, attempt).flatMap(({ question, optionOrder }, index) => {
    const row = rowsByQuestionId.get(question.id);
    if (!row) return [];
    const options = arrangeOptions(question.options, optionOrder);
    return {
      questionId: question.id,
      questionNumber: index + 1,
      stem: question.stem,
      answerTexts: listAnswerEntries(row.answer).map(
        (entry) => (typeof entry === 'number' ? options[entry] : entry) ?? '',
      ),
      receivedAt: row.receivedAt,
      wasKeyReleased: row.wasKeyReleased,
      acceptedAt: row.acceptedAt,
    };
  });
}

async function moveLateChangesToAnswers(
  { transaction, now }: AttemptContext,
  attemptIds: string[],
): Promise<void> {
  const isPending = and(isAnyOf(lateChanges.attemptId, attemptIds), isNull(lateChanges.acceptedAt));
  const { instituteId, memberId, attemptId, questionId, sequenceNumber, answer } = lateChanges;
  await transaction
    .insert(attemptAnswers)
    .select(
      transaction
        .select({ instituteId, memberId, attemptId, questionId, sequenceNumber, answer })
        .from(lateChanges)
        .where(isPending),
    )
    .onConflictDoUpdate(keepHighestSequenceNumber(attemptAnswers));
  await transaction.update(lateChanges).set({ acceptedAt: now }).where(isPending);
  await transaction.update(attempts).set({ lateChangeCount: 0 }).where(isAnyOf(attempts.id, attemptIds));
}

/** Makes the pending late changes of one attempt, or of the whole exam, count toward the score. */
export async function acceptLateChanges(
  context: MemberContext,
  { examId, attemptId }: { examId: string; attemptId?: string | undefined },
): Promise<{ attemptCount: number }> {
  const lockedAttempts = await lockAttempts(
    context.transaction,
    eq(attempts.examId, examId),
    attemptId ? eq(attempts.id, attemptId) : undefined,
    gt(attempts.lateChangeCount, 0),
  );
  await moveLateChangesToAnswers(
    context,
    lockedAttempts.map(({ id }) => id),
  );

  const updates = await markAttempts(context, lockedAttempts, toScoreUpdate);
  await applyScoreUpdates(context, lockedAttempts, updates, { cause: 'lateChanges', correctionId: null });
  await logEvents(
    context,
    lockedAttempts.map((attempt) => ({
      attempt,
      kind: 'lateChangesAccepted',
      actorId: context.actor.memberId,
      changeCount: attempt.lateChangeCount,
    })),
  );
  return { attemptCount: lockedAttempts.length };
}
