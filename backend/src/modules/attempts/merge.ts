import { and, eq, isNull, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { attemptColumns, type Attempt, type AttemptContext } from './queries.js';
import type { QuestionSet } from './questionSets.js';
import type { AnswerChange, ChangesRequest } from './schemas.js';
import { attemptAnswers, attempts, type lateChanges } from './tables.js';
import { GRACE_PERIOD_MS } from './timer.js';

/** The upsert rule for a table of answers: per question, the highest sequence number wins. */
export function keepHighestSequenceNumber(table: typeof attemptAnswers | typeof lateChanges) {
  return {
    target: [table.attemptId, table.questionId],
    set: { sequenceNumber: sql`excluded.sequence_number`, answer: sql`excluded.answer` },
    setWhere: sql`excluded.sequence_number > ${table.sequenceNumber}`,
  };
}

/** A row source named `change` with the newest entry per question, since one upsert cannot hit a row twice. */
export function selectNewestChanges(changesJson: SQLWrapper | string): SQL {
  return sql`(
    SELECT DISTINCT ON ("questionId") "questionId" AS question_id, "sequenceNumber" AS sequence_number, answer
    FROM json_to_recordset(${changesJson}) AS entry("questionId" uuid, "sequenceNumber" bigint, answer jsonb)
    ORDER BY "questionId", "sequenceNumber" DESC
  ) AS change`;
}

function updateIfProgressIsNewer(column: SQLWrapper, value: SQLWrapper): SQL {
  const isNewer = sql`${sql.placeholder('progressSequenceNumber')}::bigint > ${attempts.progressSequenceNumber}`;
  return sql`CASE WHEN ${isNewer} THEN ${value} ELSE ${column} END`;
}

/**
 * The two parts of one statement: `openAttempt` locks and updates the attempt if it meets `condition` and
 * returns `columns`; `storedAnswers` stores the answers. `toMergeParameters` supplies the placeholders.
 */
export function buildMergeSteps<Columns extends Partial<typeof attemptColumns>>(
  transaction: Transaction,
  condition: SQL | undefined,
  columns: Columns,
) {
  const openAttempt = transaction.$with('open_attempt').as(
    transaction
      .update(attempts)
      .set({
        previousSeenAt: sql`${attempts.lastSeenAt}`,
        lastSeenAt: sql`greatest(${attempts.lastSeenAt}, ${sql.placeholder('now')})`,
        lastSequenceNumber: sql`greatest(${attempts.lastSequenceNumber}, ${sql.placeholder('highestSequenceNumber')})`,
        progressSequenceNumber: updateIfProgressIsNewer(
          attempts.progressSequenceNumber,
          sql.placeholder('progressSequenceNumber'),
        ),
        currentQuestionIndex: updateIfProgressIsNewer(
          attempts.currentQuestionIndex,
          sql.placeholder('currentQuestionIndex'),
        ),
        questionTimesSec: updateIfProgressIsNewer(
          attempts.questionTimesSec,
          sql.placeholder('questionTimesSec'),
        ),
        bookmarks: updateIfProgressIsNewer(attempts.bookmarks, sql.placeholder('bookmarks')),
      })
      .where(and(eq(attempts.id, sql.placeholder('id')), isNull(attempts.finalizedAt), condition))
      .returning({
        ...columns,
        id: attempts.id,
        instituteId: attempts.instituteId,
        memberId: attempts.memberId,
      }),
  );
  const storedAnswers = transaction.$with('stored_answers').as(
    transaction
      .insert(attemptAnswers)
      .select(
        sql`SELECT institute_id, member_id, id, change.question_id, change.sequence_number, change.answer
          FROM ${openAttempt}, ${selectNewestChanges(sql.placeholder('changes'))} WHERE true`,
      )
      .onConflictDoUpdate(keepHighestSequenceNumber(attemptAnswers)),
  );
  return { openAttempt, storedAnswers };
}

const getMergeQuery = definePreparedQuery((transaction) => {
  const isBeforeGraceEnd = or(
    isNull(attempts.deadlineAt),
    sql`${attempts.deadlineAt} >= ${sql.placeholder('earliestOpenDeadline')}`,
  );
  const { openAttempt, storedAnswers } = buildMergeSteps(transaction, isBeforeGraceEnd, attemptColumns);
  return transaction
    .with(openAttempt, storedAnswers)
    .select()
    .from(openAttempt)
    .prepare('merge_attempt_changes');
});

function getHighestSequenceNumber(changes: Pick<AnswerChange, 'sequenceNumber'>[]): number {
  return Math.max(0, ...changes.map(({ sequenceNumber }) => sequenceNumber));
}

export function toMergeParameters(
  id: string,
  { questions }: QuestionSet,
  { answers, progress }: ChangesRequest,
  now: Date,
): Record<string, unknown> {
  return {
    id,
    now: now.toISOString(),
    changes: JSON.stringify(answers),
    highestSequenceNumber: getHighestSequenceNumber(progress ? [...answers, progress] : answers),
    progressSequenceNumber: progress?.sequenceNumber ?? null,
    currentQuestionIndex: progress?.currentQuestionIndex ?? null,
    questionTimesSec: JSON.stringify(
      progress ? questions.map((question) => progress.timePerQ[question.id] ?? null) : [],
    ),
    bookmarks: JSON.stringify(progress?.bookmarks ?? []),
  };
}

/**
 * Stores `request` and returns the locked attempt. Stores nothing and returns undefined when the
 * attempt is missing, finalized or past its grace period.
 */
export async function mergeChanges(
  { transaction, now }: AttemptContext,
  id: string,
  questionSet: QuestionSet,
  request: ChangesRequest,
): Promise<Attempt | undefined> {
  const [attempt] = await getMergeQuery(transaction).execute({
    ...toMergeParameters(id, questionSet, request, now),
    earliestOpenDeadline: new Date(now.getTime() - GRACE_PERIOD_MS).toISOString(),
  });
  return attempt;
}
