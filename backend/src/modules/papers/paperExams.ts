import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { isAnyOf, lockKey } from '../../db/queryHelpers.js';
import { createNotFoundError } from '../../errors.js';
import { exams, type ExamRow } from '../exams/tables.js';
import { topics } from '../topics/tables.js';
import { papers, type PaperRow, type SchemeRow } from './tables.js';

export type PaperExam = { exam: ExamRow; paper: PaperRow; totalMarks: number };

/** Row-level security decides whether the member may see the exam. A draft may have no `papers` row yet. */
export async function getPaperExam(transaction: Transaction, examId: string): Promise<PaperExam> {
  const [row] = await transaction
    .select({ exam: exams, paper: papers })
    .from(exams)
    .leftJoin(papers, eq(papers.examId, exams.id))
    .where(and(eq(exams.id, examId), eq(exams.kind, 'paper')));
  if (!row) throw createNotFoundError('paper exam', examId);

  const paper = row.paper ?? {
    examId,
    instituteId: row.exam.instituteId,
    topicIds: [],
    scheme: [],
    schemeUpdatedBy: null,
    areResultsHeld: false,
    pages: [],
    originalKey: null,
  };
  return { exam: row.exam, paper, totalMarks: row.exam.paperTotalMarks ?? 0 };
}

/** Serializes changes of the scheme, the hold and the paper with the saving of marks. */
export async function lockPaperExam(transaction: Transaction, examId: string): Promise<PaperExam> {
  await transaction.execute(lockKey(`paper:${examId}`));
  return getPaperExam(transaction, examId);
}

/** Includes deleted topics, which past results still name. */
export async function getTopicNames(
  transaction: Transaction,
  topicIds: (string | null)[],
): Promise<Map<string, string>> {
  const ids = topicIds.filter((topicId) => topicId !== null);
  if (ids.length === 0) return new Map();
  const rows = await transaction
    .select({ id: topics.id, name: topics.name })
    .from(topics)
    .where(isAnyOf(topics.id, ids));
  return new Map(rows.map(({ id, name }) => [id, name]));
}

export async function addTopicNames<Row extends SchemeRow>(
  transaction: Transaction,
  rows: Row[],
): Promise<(Row & { topicName: string | null })[]> {
  const names = await getTopicNames(
    transaction,
    rows.map((row) => row.topicId),
  );
  return rows.map((row) => ({ ...row, topicName: names.get(row.topicId ?? '') ?? null }));
}
