import { z } from 'zod';
import type { Transaction } from '../../db/database.js';
import { createPage, decodeCursor, type Page, type PageQuery } from '../../db/pagination.js';
import { isAnyOf } from '../../db/queryHelpers.js';
import { idSchema } from '../../http/schemas.js';
import { averageMarks, isPassingScore } from '../attempts/marks.js';
import { exams, type ExamRow } from '../exams/tables.js';
import { readCandidate, readTopicNames } from './names.js';
import { isScored, listResults, type Result } from './queries.js';
import { highlightTopics, pickBestResults, rankTopics } from './ranking.js';
import type { Performance, ResultSummary } from './schemas.js';

const TREND_LENGTH = 20;
/** Performance covers this many of the newest results. */
const MAX_PERFORMANCE_RESULT_COUNT = 500;

const cursorSchema = z.tuple([z.iso.datetime(), idSchema]);

type ExamHeading = Pick<ExamRow, 'kind' | 'passPercent'> & { examTitle: string };

async function attachExams<Row extends Result>(
  transaction: Transaction,
  results: Row[],
): Promise<(Row & ExamHeading)[]> {
  const rows = await transaction
    .select({ examId: exams.id, examTitle: exams.title, kind: exams.kind, passPercent: exams.passPercent })
    .from(exams)
    .where(
      isAnyOf(
        exams.id,
        results.map(({ examId }) => examId),
      ),
    );
  const examsById = new Map(rows.map((exam) => [exam.examId, exam]));
  return results.flatMap((result) => {
    const exam = examsById.get(result.examId);
    return exam ? [{ ...result, ...exam }] : [];
  });
}

export async function listMemberResults(
  transaction: Transaction,
  memberId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ResultSummary>> {
  const before = decodeCursor(cursor, cursorSchema);
  const candidate = await readCandidate(transaction, memberId);
  const results = await listResults(transaction, { memberIds: [candidate.id], before, limit: limit + 1 });
  const { items, nextCursor } = createPage(results, limit, ({ completedAt, id }) => [completedAt, id]);

  const summaries = (await attachExams(transaction, items)).map((result) => ({
    ...result,
    isPassed: isScored(result) ? isPassingScore(result.score, result.totalMarks, result.passPercent) : null,
  }));
  return { items: summaries, nextCursor };
}

export async function getMemberPerformance(transaction: Transaction, memberId: string): Promise<Performance> {
  const candidate = await readCandidate(transaction, memberId);
  const results = await listResults(transaction, {
    memberIds: [candidate.id],
    limit: MAX_PERFORMANCE_RESULT_COUNT,
  });
  const bestResults = pickBestResults(results.filter(isScored)).sort(
    (first, second) => first.completedAt.getTime() - second.completedAt.getTime(),
  );

  const rankedTopics = rankTopics(bestResults.flatMap(({ topicScores }) => topicScores));
  const getTopicName = await readTopicNames(transaction, rankedTopics);
  return {
    resultCount: bestResults.length,
    averagePercent: averageMarks(bestResults.map(({ percent }) => percent)),
    trend: await attachExams(transaction, bestResults.slice(-TREND_LENGTH)),
    ...highlightTopics(rankedTopics.map((topic) => ({ ...topic, name: getTopicName(topic.topicId) }))),
  };
}
