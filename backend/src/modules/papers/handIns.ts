import { and, asc, desc, eq, exists, isNotNull, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { MemberContext } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { createPage, decodeCursor, type Page, type PageQuery } from '../../db/pagination.js';
import { isAnyOf } from '../../db/queryHelpers.js';
import { idSchema } from '../../http/schemas.js';
import { examAssignments, exams } from '../exams/tables.js';
import { members } from '../members/tables.js';
import { candidateColumns } from '../results/names.js';
import { matchesCandidate, selectSheetDetails, toSheetSummary } from '../sheets/sheetQueries.js';
import { answerSheets, sheetResults } from '../sheets/tables.js';
import { getPaperExam, type PaperExam } from './paperExams.js';
import type { HandIn, HandInQuery, PaperProgress } from './schemas.js';
import { papers } from './tables.js';

const isAssignmentSheet = and(
  eq(answerSheets.examId, examAssignments.examId),
  eq(answerSheets.memberId, examAssignments.memberId),
);

const isListedCandidate = or(ne(members.status, 'removed'), isNotNull(answerSheets.id));

const STATUS_CONDITIONS = {
  missing: isNull(answerSheets.id),
  awaiting: ne(answerSheets.state, 'corrected'),
  corrected: eq(answerSheets.state, 'corrected'),
};

const EMPTY_COUNTS = {
  assignedCount: 0,
  missingCount: 0,
  uploadedCount: 0,
  inCorrectionCount: 0,
  correctedCount: 0,
  heldCount: 0,
};

function countWhere(condition: SQL | undefined): SQL<number> {
  return sql`count(*) FILTER (WHERE ${condition})`.mapWith(Number);
}

async function createProgressLookup(
  transaction: Transaction,
  examIds: string[],
): Promise<(paperExam: Pick<PaperExam, 'exam'> & { paper: { areResultsHeld: boolean } }) => PaperProgress> {
  const rows = await transaction
    .select({
      examId: examAssignments.examId,
      assignedCount: sql`count(*)`.mapWith(Number),
      missingCount: countWhere(STATUS_CONDITIONS.missing),
      uploadedCount: countWhere(eq(answerSheets.state, 'uploaded')),
      inCorrectionCount: countWhere(eq(answerSheets.state, 'inCorrection')),
      correctedCount: countWhere(STATUS_CONDITIONS.corrected),
      heldCount: countWhere(and(STATUS_CONDITIONS.corrected, isNull(sheetResults.releasedAt))),
    })
    .from(examAssignments)
    .innerJoin(members, eq(members.id, examAssignments.memberId))
    .leftJoin(answerSheets, isAssignmentSheet)
    .leftJoin(sheetResults, eq(sheetResults.sheetId, answerSheets.id))
    .where(and(isAnyOf(examAssignments.examId, examIds), isListedCandidate))
    .groupBy(examAssignments.examId);
  const countsByExamId = new Map(rows.map((row) => [row.examId, row]));

  return ({ exam, paper }) => ({
    ...(countsByExamId.get(exam.id) ?? EMPTY_COUNTS),
    examId: exam.id,
    title: exam.title,
    closesAt: exam.closesAt,
    totalMarks: exam.paperTotalMarks ?? 0,
    areResultsHeld: paper.areResultsHeld,
  });
}

export async function getPaperProgress(
  { transaction }: MemberContext,
  examId: string,
): Promise<PaperProgress> {
  const paperExam = await getPaperExam(transaction, examId);
  const getProgress = await createProgressLookup(transaction, [examId]);
  return getProgress(paperExam);
}

/** Published paper exams: first those with sheets to correct, then by due time, latest first. */
export async function listPaperProgress(
  { transaction }: MemberContext,
  query: PageQuery,
): Promise<Page<PaperProgress>> {
  const cursor = decodeCursor(query.cursor, z.tuple([z.boolean(), z.iso.datetime(), idSchema]));
  const hasAwaitingSheets = exists(
    transaction
      .select({ id: answerSheets.id })
      .from(answerSheets)
      .where(and(eq(answerSheets.examId, exams.id), STATUS_CONDITIONS.awaiting)),
  );
  const rows = await transaction
    .select({
      exam: exams,
      paper: { areResultsHeld: papers.areResultsHeld },
      hasAwaitingSheets: hasAwaitingSheets.mapWith(Boolean),
    })
    .from(exams)
    .innerJoin(papers, eq(papers.examId, exams.id))
    .where(
      and(
        isNotNull(exams.publishedAt),
        cursor && sql`(${hasAwaitingSheets}, ${exams.closesAt}, ${exams.id}) < ${cursor}`,
      ),
    )
    .orderBy(desc(hasAwaitingSheets), desc(exams.closesAt), desc(exams.id))
    .limit(query.limit + 1);

  const page = createPage(rows, query.limit, (row) => [
    row.hasAwaitingSheets,
    row.exam.closesAt,
    row.exam.id,
  ]);
  const examIds = page.items.map((row) => row.exam.id);
  return { ...page, items: page.items.map(await createProgressLookup(transaction, examIds)) };
}

export async function listHandIns(
  { transaction }: MemberContext,
  examId: string,
  query: HandInQuery,
): Promise<Page<HandIn>> {
  await getPaperExam(transaction, examId);
  const cursor = decodeCursor(query.cursor, z.tuple([z.string(), idSchema]));
  const candidates = await transaction
    .select(candidateColumns)
    .from(examAssignments)
    .innerJoin(members, eq(members.id, examAssignments.memberId))
    .leftJoin(answerSheets, isAssignmentSheet)
    .where(
      and(
        eq(examAssignments.examId, examId),
        isListedCandidate,
        query.status && STATUS_CONDITIONS[query.status],
        matchesCandidate(query.search),
        cursor && sql`(${members.displayName}, ${members.id}) > ${cursor}`,
      ),
    )
    .orderBy(asc(members.displayName), asc(members.id))
    .limit(query.limit + 1);
  const page = createPage(candidates, query.limit, (candidate) => [candidate.displayName, candidate.id]);

  const memberIds = page.items.map((candidate) => candidate.id);
  const sheets = await selectSheetDetails(transaction).where(
    and(eq(answerSheets.examId, examId), isAnyOf(answerSheets.memberId, memberIds)),
  );
  const sheetsByMemberId = new Map(sheets.map((row) => [row.candidate.id, toSheetSummary(row)]));
  const items = page.items.map((candidate) => ({
    candidate,
    sheet: sheetsByMemberId.get(candidate.id) ?? null,
  }));
  return { ...page, items };
}
