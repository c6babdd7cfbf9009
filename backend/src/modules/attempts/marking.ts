import { sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { corrections } from '../regrades/tables.js';
import type { Answer } from './answers.js';
import { scoreWithCorrections, type CorrectedScore, type Correction } from './corrections.js';
import {
  readAnswers,
  type AnswersByAttemptId,
  type AnswersByQuestionId,
  type Attempt,
  type AttemptContext,
  type ScoreUpdate,
} from './queries.js';
import { loadQuestionSet, type PinnedQuestion, type QuestionSet } from './questionSets.js';
import { calculateTotalScore, sumByTopic } from './scoring.js';
import { arrangeQuestions, toAuthoredAnswer, type ArrangedQuestion } from './shuffling.js';

export type CorrectionRecord = Pick<
  typeof corrections.$inferSelect,
  'examId' | 'questionId' | 'attemptId' | 'correction'
>;

export type MarkedQuestion = ArrangedQuestion<PinnedQuestion> & {
  displayedAnswer: Answer | null;
  authoredAnswer: Answer | null;
  score: CorrectedScore;
};

/** `questions` are in display order. */
export type MarkedAttempt<Row extends Attempt = Attempt> = { attempt: Row; questions: MarkedQuestion[] };

/** Bounds both the memory in use and the time for which marking blocks the event loop. */
const MARKING_BATCH_SIZE = 200;

const getCorrectionsQuery = definePreparedQuery((owner) =>
  owner
    .select({
      examId: corrections.examId,
      questionId: corrections.questionId,
      attemptId: corrections.attemptId,
      correction: corrections.correction,
    })
    .from(corrections)
    .where(sql`${corrections.examId} = ANY(${sql.placeholder('examIds')})`)
    .orderBy(corrections.sequenceNumber)
    .prepare('select_corrections'),
);

/** Corrections hold keys, so a candidate's request reads them through the owner pool. */
export function readCorrections(owner: Transaction, examIds: string[]): Promise<CorrectionRecord[]> {
  return getCorrectionsQuery(owner).execute({ examIds });
}

/** Returns the corrections that apply to `attemptId`, or to every attempt when it is null. */
export function groupCorrections(
  records: readonly CorrectionRecord[],
  examId: string,
  attemptId: string | null,
): Map<string, Correction[]> {
  const byQuestionId = new Map<string, Correction[]>();
  for (const record of records) {
    if (record.examId !== examId || (record.attemptId !== null && record.attemptId !== attemptId)) continue;
    byQuestionId.set(record.questionId, [...(byQuestionId.get(record.questionId) ?? []), record.correction]);
  }
  return byQuestionId;
}

export function markQuestions(
  attempt: Attempt,
  questionSet: QuestionSet,
  answers: AnswersByQuestionId,
  records: readonly CorrectionRecord[],
): MarkedQuestion[] {
  const correctionsByQuestionId = groupCorrections(records, attempt.examId, attempt.id);
  return arrangeQuestions(questionSet.questions, attempt).map(({ question, optionOrder }) => {
    const displayedAnswer = answers[question.id] ?? null;
    const authoredAnswer = toAuthoredAnswer(displayedAnswer, optionOrder);
    const questionCorrections = correctionsByQuestionId.get(question.id) ?? [];
    const score = scoreWithCorrections(
      question,
      authoredAnswer,
      questionCorrections,
      attempt.negativeMarkPercent,
    );
    return { question, optionOrder, displayedAnswer, authoredAnswer, score };
  });
}

/**
 * Marks the stored answers of `rows` and returns what `summarize` makes of each attempt.
 * `pendingRecords` are applied after the committed corrections.
 */
export async function markAttempts<Row extends Attempt, Summary>(
  { transaction, dependencies: { database } }: AttemptContext,
  rows: readonly Row[],
  summarize: (marked: MarkedAttempt<Row>) => Summary,
  pendingRecords: readonly CorrectionRecord[] = [],
): Promise<Summary[]> {
  if (rows.length === 0) return [];
  const examIds = [...new Set(rows.map(({ examId }) => examId))];
  const getBatch = (batchIndex: number): Row[] =>
    rows.slice(batchIndex * MARKING_BATCH_SIZE, (batchIndex + 1) * MARKING_BATCH_SIZE);
  const readBatchAnswers = (batchIndex: number): Promise<AnswersByAttemptId> =>
    readAnswers(
      transaction,
      getBatch(batchIndex).map(({ id }) => id),
    );

  const [storedRecords, firstAnswers] = await Promise.all([
    readCorrections(database.owner, examIds),
    readBatchAnswers(0),
  ]);
  const records = [...storedRecords, ...pendingRecords];
  const summaries: Summary[] = [];

  async function markBatch(batchIndex: number, answersByAttemptId: AnswersByAttemptId): Promise<void> {
    for (const attempt of getBatch(batchIndex)) {
      const questionSet = await loadQuestionSet(database, attempt.questionSetId);
      const answers = answersByAttemptId.get(attempt.id) ?? {};
      summaries.push(
        summarize({ attempt, questions: markQuestions(attempt, questionSet, answers, records) }),
      );
    }
  }

  let batchAnswers = firstAnswers;
  for (let batchIndex = 0; summaries.length < rows.length; batchIndex += 1) {
    // PostgreSQL reads the next batch while this one is marked.
    [batchAnswers] = await Promise.all([
      readBatchAnswers(batchIndex + 1),
      markBatch(batchIndex, batchAnswers),
    ]);
  }
  return summaries;
}

export async function markAttempt(context: AttemptContext, attempt: Attempt): Promise<MarkedQuestion[]> {
  return (await markAttempts(context, [attempt], ({ questions }) => questions)).flat();
}

export function toScoreUpdate({ attempt, questions }: MarkedAttempt): ScoreUpdate {
  return {
    id: attempt.id,
    score: calculateTotalScore(questions.map(({ score }) => score.awardedMarks)),
    topicScores: sumByTopic(
      questions.map(({ question, score }) => ({
        topicId: question.topicId,
        score: score.awardedMarks,
        totalMarks: question.marks,
      })),
    ),
  };
}
