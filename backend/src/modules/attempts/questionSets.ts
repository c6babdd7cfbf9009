import { createHash } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Database, Transaction } from '../../db/database.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { examQuestions, type ExamRow } from '../exams/tables.js';
import { questions, questionVersions, type QuestionVersionRow } from '../questions/tables.js';
import type { AnswerKey } from './answers.js';
import { questionSets } from './tables.js';

// A candidate's database role cannot read keys, so this file reads through the owner pool.
// Callers pass only IDs from rows that row-level security has already returned.

export type PinnedQuestion = Omit<
  QuestionVersionRow,
  'instituteId' | 'questionId' | 'type' | 'correct' | 'createdBy' | 'createdAt'
> & {
  /** The question's ID, not the version's. */
  id: string;
  /** The position in the question set. */
  index: number;
  key: AnswerKey;
};

export type QuestionSet = {
  id: string;
  questions: PinnedQuestion[];
  questionsById: Map<string, PinnedQuestion>;
};

const MAX_CACHED_CHARACTERS = 32 * 1024 * 1024;

export function getAnswerKey({ type, correct }: Pick<QuestionVersionRow, 'type' | 'correct'>): AnswerKey {
  // Saving validates `correct` against `type`, which the column types cannot express.
  return { type, correct } as AnswerKey;
}

function toPinnedQuestion(row: QuestionVersionRow, index: number): PinnedQuestion {
  return {
    id: row.questionId,
    index,
    key: getAnswerKey(row),
    version: row.version,
    stem: row.stem,
    options: row.options,
    allowChipReuse: row.allowChipReuse,
    explanation: row.explanation,
    flashCard: row.flashCard,
    topicId: row.topicId,
    marks: row.marks,
    promptAssets: row.promptAssets,
    solutionAssets: row.solutionAssets,
  };
}

async function readQuestionSet(owner: Transaction, id: string): Promise<QuestionSet> {
  const rows = await owner
    .select({ version: questionVersions })
    .from(questionSets)
    .innerJoin(questionVersions, sql`${questionVersions.id} = ANY(${questionSets.versionIds})`)
    .where(eq(questionSets.id, id))
    .orderBy(sql`array_position(${questionSets.versionIds}, ${questionVersions.id})`);
  const pinned = rows.map(({ version }, index) => toPinnedQuestion(version, index));
  return { id, questions: pinned, questionsById: new Map(pinned.map((question) => [question.id, question])) };
}

// Sets and versions are immutable, so an entry never needs invalidation.
const questionSetCache = new LRUCache<string, QuestionSet, Transaction>({
  maxSize: MAX_CACHED_CHARACTERS,
  sizeCalculation: (questionSet) => JSON.stringify(questionSet.questions).length,
  ignoreFetchAbort: true,
  fetchMethod: (id, _staleValue, { context }) => readQuestionSet(context, id),
});

export function loadQuestionSet(database: Database, id: string): Promise<QuestionSet> {
  return questionSetCache.forceFetch(id, { context: database.owner });
}

const getVersionIdsQuery = definePreparedQuery((owner) =>
  owner
    .select({ versionId: questions.currentVersionId })
    .from(examQuestions)
    .innerJoin(questions, eq(questions.id, examQuestions.questionId))
    .where(eq(examQuestions.examId, sql.placeholder('examId')))
    .orderBy(examQuestions.position)
    .prepare('select_exam_version_ids'),
);

function deriveQuestionSetId(examId: string, versionIds: string[]): string {
  const digest = createHash('sha256')
    .update([examId, ...versionIds].join())
    .digest('hex');
  return digest.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*$/, '$1-$2-$3-$4-$5');
}

/** Returns the set of the exam's current question versions, and stores it on first use. */
export async function pinQuestionSet(
  database: Database,
  exam: Pick<ExamRow, 'id' | 'instituteId'>,
): Promise<QuestionSet> {
  const rows = await getVersionIdsQuery(database.owner).execute({ examId: exam.id });
  const versionIds = rows.map(({ versionId }) => versionId);
  const id = deriveQuestionSetId(exam.id, versionIds);
  if (!questionSetCache.has(id)) {
    await database.owner
      .insert(questionSets)
      .values({ id, instituteId: exam.instituteId, examId: exam.id, versionIds })
      .onConflictDoNothing();
  }
  return loadQuestionSet(database, id);
}
