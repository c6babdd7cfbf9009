import { and, asc, desc, eq, ne, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { MemberContext } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { createPage, decodeCursor, type Page } from '../../db/pagination.js';
import { containsWords } from '../../db/queryHelpers.js';
import { createNotFoundError } from '../../errors.js';
import { idSchema } from '../../http/schemas.js';
import { exams } from '../exams/tables.js';
import { members } from '../members/tables.js';
import { candidateColumns } from '../results/names.js';
import type { SheetQuery, SheetSummary } from './schemas.js';
import { answerSheets, sheetResults } from './tables.js';

export type SheetDetails = Awaited<ReturnType<typeof selectSheetDetails>>[number];

const uploaders = alias(members, 'uploaders');
const claimants = alias(members, 'claimants');

export function matchesCandidate(search: string | undefined): SQL | undefined {
  return containsWords(sql`lower(concat_ws(' ', ${members.displayName}, ${members.rollNumber}))`, search);
}

/** The sheets that the member may see, with the names and totals that every view of a sheet shows. */
export const selectSheetDetails = (transaction: Transaction) =>
  transaction
    .select({
      sheet: answerSheets,
      examTitle: exams.title,
      totalMarks: exams.paperTotalMarks,
      candidate: candidateColumns,
      uploaderName: uploaders.displayName,
      claimantName: claimants.displayName,
      result: {
        totalScore: sheetResults.totalScore,
        correctedAt: sheetResults.correctedAt,
        releasedAt: sheetResults.releasedAt,
      },
    })
    .from(answerSheets)
    .innerJoin(exams, eq(exams.id, answerSheets.examId))
    .innerJoin(members, eq(members.id, answerSheets.memberId))
    .leftJoin(uploaders, eq(uploaders.id, answerSheets.uploadedBy))
    .leftJoin(claimants, eq(claimants.id, answerSheets.claimedBy))
    .leftJoin(sheetResults, eq(sheetResults.sheetId, answerSheets.id));

export async function getSheetDetails(transaction: Transaction, sheetId: string): Promise<SheetDetails> {
  const [details] = await selectSheetDetails(transaction).where(eq(answerSheets.id, sheetId));
  if (!details) throw createNotFoundError('answer sheet', sheetId);
  return details;
}

export function toSheetSummary(details: SheetDetails): SheetSummary {
  const { sheet, candidate, examTitle, result } = details;
  const { id, uploadId, examId, state, uploadedAt, claimedBy, claimedAt } = sheet;
  return {
    id,
    uploadId,
    examId,
    examTitle,
    totalMarks: details.totalMarks ?? 0,
    candidate,
    state,
    pageCount: sheet.pages.length,
    uploadedAt,
    staffUploaderName: sheet.uploadedBy === candidate.id ? null : details.uploaderName,
    claim:
      claimedBy && claimedAt
        ? { memberId: claimedBy, displayName: details.claimantName ?? '', claimedAt }
        : null,
    result: result && { ...result, isHeld: result.releasedAt === null },
  };
}

/** Sheets awaiting correction are listed oldest first, and corrected sheets newest first. */
export async function listSheets(
  { transaction }: MemberContext,
  query: SheetQuery,
): Promise<Page<SheetSummary>> {
  const cursor = decodeCursor(query.cursor, z.tuple([z.iso.datetime(), idSchema]));
  const [sortColumn, direction, cursorOperator] =
    query.status === 'corrected'
      ? [sheetResults.correctedAt, desc, sql`<`]
      : [answerSheets.uploadedAt, asc, sql`>`];

  const rows = await selectSheetDetails(transaction)
    .where(
      and(
        query.status === 'awaiting'
          ? ne(answerSheets.state, 'corrected')
          : eq(answerSheets.state, query.status),
        query.examId ? eq(answerSheets.examId, query.examId) : undefined,
        matchesCandidate(query.search),
        cursor && sql`(${sortColumn}, ${answerSheets.id}) ${cursorOperator} ${cursor}`,
      ),
    )
    .orderBy(direction(sortColumn), direction(answerSheets.id))
    .limit(query.limit + 1);

  return createPage(rows.map(toSheetSummary), query.limit, (sheet) => [
    sheet.result?.correctedAt ?? sheet.uploadedAt,
    sheet.id,
  ]);
}
