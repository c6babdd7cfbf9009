import { and, eq, gte, inArray, isNotNull, lte } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { CSV_CONTENT_TYPE, formatCsv, type CsvCell } from '../../csv/formatCsv.js';
import type { Transaction } from '../../db/database.js';
import { isAnyOf } from '../../db/queryHelpers.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import type { Download } from '../../http/schemas.js';
import { markAttempts } from '../attempts/marking.js';
import { averageMarks } from '../attempts/marks.js';
import { attemptColumns } from '../attempts/queries.js';
import { pinQuestionSet } from '../attempts/questionSets.js';
import { attempts } from '../attempts/tables.js';
import { examAssignments, exams, type ExamRow } from '../exams/tables.js';
import { groups } from '../groups/tables.js';
import { members } from '../members/tables.js';
import { readTopicNames } from '../results/names.js';
import { listResults } from '../results/queries.js';
import { pickBestResults } from '../results/ranking.js';
import { sheetResults } from '../sheets/tables.js';
import { isInGroup, listCandidates, readGradebook, type CandidateWithEmail, type Entry } from './entries.js';
import type { TermRecordQuery } from './schemas.js';

/** The per-question columns: `cellsByResultId` values line up with `headers`. */
type QuestionColumns = { headers: string[]; cellsByResultId: Map<string, CsvCell[]> };

const MAX_TERM_RECORD_EXAM_COUNT = 200;

const CANDIDATE_HEADERS = ['Name', 'Roll number', 'Email'];
const ENTRY_HEADERS = [
  'Status',
  'Attempts',
  'Finished (UTC)',
  'Score',
  'Total marks',
  'Percent',
  'Rank',
  'Result',
];

const STATE_LABELS: Record<Entry['state'], string> = {
  notStarted: 'Not started',
  absent: 'Absent',
  inProgress: 'In progress',
  submitted: 'Submitted',
  expired: 'Time ran out',
  awaitingCorrection: 'Awaiting correction',
  corrected: 'Corrected',
};

function createCsvDownload(title: string, rows: CsvCell[][]): Download {
  const baseName = title.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ').trim();
  return { fileName: `${baseName}.csv`, contentType: CSV_CONTENT_TYPE, data: formatCsv(rows) };
}

function toCandidateCells({ displayName, rollNumber, email }: CandidateWithEmail): CsvCell[] {
  return [displayName, rollNumber, email];
}

function toEntryCells(entry: Entry): CsvCell[] {
  const finishedAt = entry.completedAt?.toISOString().slice(0, 19).replace('T', ' ') ?? null;
  const passLabel = entry.isPassed ? 'Pass' : 'Fail';
  const { state, attemptCount, score, totalMarks, percent, rank, isPassed } = entry;
  return [
    STATE_LABELS[state],
    attemptCount,
    finishedAt,
    score,
    totalMarks,
    percent,
    rank,
    isPassed === null ? null : passLabel,
  ];
}

async function readOnlineColumns(
  context: MemberContext,
  exam: ExamRow,
  attemptIds: string[],
): Promise<QuestionColumns> {
  const { questions } = await pinQuestionSet(context.dependencies.database, exam);
  const rows = await context.transaction
    .select(attemptColumns)
    .from(attempts)
    .where(isAnyOf(attempts.id, attemptIds));
  const cells = await markAttempts(context, rows, (marked): [string, CsvCell[]] => {
    const marksByQuestionId = new Map(
      marked.questions.map(({ question, score }) => [question.id, score.awardedMarks]),
    );
    return [marked.attempt.id, questions.map(({ id }) => marksByQuestionId.get(id) ?? null)];
  });
  return { headers: questions.map((_, index) => `Q${index + 1}`), cellsByResultId: new Map(cells) };
}

async function readPaperColumns(
  { transaction }: MemberContext,
  sheetIds: string[],
): Promise<QuestionColumns> {
  const rows = await transaction
    .select({ sheetId: sheetResults.sheetId, marks: sheetResults.marks })
    .from(sheetResults)
    .where(isAnyOf(sheetResults.sheetId, sheetIds));
  const labels = [...new Set(rows.flatMap(({ marks }) => marks.map(({ label }) => label)))];
  const cells = rows.map(({ sheetId, marks }): [string, CsvCell[]] => [
    sheetId,
    labels.map((label) => marks.find((row) => row.label === label && !row.isUnchosen)?.score ?? null),
  ]);
  return { headers: labels.map((label) => `Question ${label}`), cellsByResultId: new Map(cells) };
}

export async function exportGradebook(
  context: MemberContext,
  examId: string,
  groupId: string | undefined,
): Promise<Download> {
  const { exam, entries } = await readGradebook(context, examId, groupId);
  const resultIds = entries.flatMap(({ resultId }) => resultId ?? []);
  const { headers, cellsByResultId } =
    exam.kind === 'online'
      ? await readOnlineColumns(context, exam, resultIds)
      : await readPaperColumns(context, resultIds);

  const topicScores = entries.flatMap((entry) => entry.topicScores);
  const getTopicName = await readTopicNames(context.transaction, topicScores);
  const topicIds = [...new Set(topicScores.map(({ topicId }) => topicId))].sort((first, second) =>
    getTopicName(first).localeCompare(getTopicName(second)),
  );

  return createCsvDownload(`${exam.title} gradebook`, [
    [...CANDIDATE_HEADERS, ...ENTRY_HEADERS, ...topicIds.map(getTopicName), ...headers],
    ...entries.map((entry) => [
      ...toCandidateCells(entry.candidate),
      ...toEntryCells(entry),
      ...topicIds.map((topicId) => entry.topicScores.find((row) => row.topicId === topicId)?.score ?? null),
      ...(cellsByResultId.get(entry.resultId ?? '') ?? headers.map(() => null)),
    ]),
  ]);
}

async function listTermExams(
  transaction: Transaction,
  groupId: string,
  { from, to }: TermRecordQuery,
): Promise<ExamRow[]> {
  const assignedExamIds = transaction
    .select({ examId: examAssignments.examId })
    .from(examAssignments)
    .where(isInGroup(transaction, examAssignments.memberId, groupId));
  const rows = await transaction
    .select()
    .from(exams)
    .where(
      and(
        inArray(exams.id, assignedExamIds),
        isNotNull(exams.publishedAt),
        from && gte(exams.closesAt, from),
        to && lte(exams.closesAt, to),
      ),
    )
    .orderBy(exams.closesAt, exams.id)
    .limit(MAX_TERM_RECORD_EXAM_COUNT + 1);
  if (rows.length > MAX_TERM_RECORD_EXAM_COUNT) {
    throw new ApiError(
      400,
      'too_many_exams',
      `from and to cover more than the limit of ${MAX_TERM_RECORD_EXAM_COUNT} exams`,
    );
  }
  return rows;
}

/** One row per member of the group and one column per exam, holding the percent that counts. */
export async function exportTermRecord(
  { transaction }: MemberContext,
  groupId: string,
  query: TermRecordQuery,
): Promise<Download> {
  const [group] = await transaction.select().from(groups).where(eq(groups.id, groupId));
  if (!group) throw createNotFoundError('group', groupId);

  const termExams = await listTermExams(transaction, groupId, query);
  const candidates = await listCandidates(transaction, isInGroup(transaction, members.id, groupId));
  const results = await listResults(transaction, {
    examIds: termExams.map(({ id }) => id),
    memberIds: candidates.map(({ id }) => id),
  });
  const percentsByKey = new Map(
    pickBestResults(results).map(({ examId, memberId, percent }) => [`${examId}:${memberId}`, percent]),
  );

  return createCsvDownload(`${group.name} term record`, [
    [...CANDIDATE_HEADERS, ...termExams.map(({ title }) => `${title} (%)`), 'Average (%)'],
    ...candidates.map((candidate) => {
      const percents = termExams.map((exam) => percentsByKey.get(`${exam.id}:${candidate.id}`) ?? null);
      return [
        ...toCandidateCells(candidate),
        ...percents,
        averageMarks(percents.filter((percent) => percent !== null)),
      ];
    }),
  ]);
}
