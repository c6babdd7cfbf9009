import { z } from 'zod';
import type { MemberContext } from '../../context.js';
import { createPage, decodeCursor, type Page } from '../../db/pagination.js';
import { averageMarks } from '../attempts/marks.js';
import { readTopicNames } from '../results/names.js';
import { rankTopics } from '../results/ranking.js';
import { readGradebook, type Entry } from './entries.js';
import type { GradebookEntry, GradebookQuery, GradebookSummary } from './schemas.js';
import { buildHistogram, listMiddleValues } from './statistics.js';

function classifyEntry({ score, state }: Entry): Exclude<GradebookQuery['filter'], 'all'> {
  if (score !== null) return 'scored';
  return state === 'notStarted' || state === 'absent' ? 'missing' : 'pending';
}

function matchesSearch({ candidate }: Entry, search: string | undefined): boolean {
  if (!search) return true;
  const text = `${candidate.displayName} ${candidate.rollNumber ?? ''} ${candidate.email}`.toLowerCase();
  return search
    .toLowerCase()
    .split(/\s+/)
    .every((word) => text.includes(word));
}

function compareRanks(first: Entry, second: Entry): number {
  return (first.rank ?? Number.MAX_SAFE_INTEGER) - (second.rank ?? Number.MAX_SAFE_INTEGER);
}

/** Ranks shift as results arrive, so the cursor is an offset and not a sort key. */
export async function listGradebookEntries(
  context: MemberContext,
  examId: string,
  query: GradebookQuery,
): Promise<Page<GradebookEntry>> {
  const { cursor, limit, groupId, filter, search, sort } = query;
  const offset = decodeCursor(cursor, z.int32().min(0)) ?? 0;
  const { entries } = await readGradebook(context, examId, groupId);

  const matches = entries.filter(
    (entry) => (filter === 'all' || classifyEntry(entry) === filter) && matchesSearch(entry, search),
  );
  const sorted = sort === 'rank' ? matches.sort(compareRanks) : matches;
  return createPage(sorted.slice(offset, offset + limit + 1), limit, () => offset + limit);
}

export async function getGradebookSummary(
  context: MemberContext,
  examId: string,
  groupId: string | undefined,
): Promise<GradebookSummary> {
  const { exam, isClosed, entries } = await readGradebook(context, examId, groupId);
  const scores = entries.flatMap(({ score }) => score ?? []);
  const percents = entries.flatMap(({ percent }) => percent ?? []);
  const rankedTopics = rankTopics(entries.flatMap(({ topicScores }) => topicScores));
  const getTopicName = await readTopicNames(context.transaction, rankedTopics);

  return {
    examId,
    examTitle: exam.title,
    kind: exam.kind,
    isClosed,
    passPercent: exam.passPercent,
    assignedCount: entries.length,
    scoredCount: scores.length,
    pendingCount: entries.filter((entry) => classifyEntry(entry) === 'pending').length,
    missingCount: entries.filter((entry) => classifyEntry(entry) === 'missing').length,
    passedCount: exam.passPercent === null ? null : entries.filter(({ isPassed }) => isPassed).length,
    totalMarks: entries.find(({ totalMarks }) => totalMarks !== null)?.totalMarks ?? exam.paperTotalMarks,
    meanScore: averageMarks(scores),
    medianScore: averageMarks(listMiddleValues(scores)),
    meanPercent: averageMarks(percents),
    medianPercent: averageMarks(listMiddleValues(percents)),
    histogram: buildHistogram(percents),
    topicAverages: rankedTopics.map((topic) => ({ ...topic, name: getTopicName(topic.topicId) })),
  };
}
