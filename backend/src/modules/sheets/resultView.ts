import { desc, eq, getTableColumns } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { calculatePercent, isPassingScore } from '../attempts/marks.js';
import { members } from '../members/tables.js';
import { signPages } from '../papers/pageFiles.js';
import { addTopicNames, getPaperExam } from '../papers/paperExams.js';
import type { SheetResult } from './schemas.js';
import { getSheetDetails, toSheetSummary } from './sheetQueries.js';
import { sheetAmendments, sheetResults } from './tables.js';

const MAX_AMENDMENT_COUNT = 50;

/** Row-level security hides a held result, and the amendments made while it was held, from the candidate. */
async function findResult(transaction: Transaction, sheetId: string): Promise<SheetResult['result']> {
  const [result] = await transaction
    .select({ ...getTableColumns(sheetResults), correctedByName: members.displayName })
    .from(sheetResults)
    .leftJoin(members, eq(members.id, sheetResults.correctedBy))
    .where(eq(sheetResults.sheetId, sheetId));
  if (!result) return null;

  const { exam, totalMarks } = await getPaperExam(transaction, result.examId);
  const marks = await addTopicNames(transaction, result.marks);
  const amendments = await transaction
    .select({ ...getTableColumns(sheetAmendments), amendedByName: members.displayName })
    .from(sheetAmendments)
    .leftJoin(members, eq(members.id, sheetAmendments.amendedBy))
    .where(eq(sheetAmendments.sheetId, sheetId))
    .orderBy(desc(sheetAmendments.previousVersion))
    .limit(MAX_AMENDMENT_COUNT);

  return {
    ...result,
    percent: calculatePercent(result.totalScore, totalMarks),
    isPassed: isPassingScore(result.totalScore, totalMarks, exam.passPercent),
    marks,
    topicScores: result.topicScores.map((topic) => ({
      ...topic,
      name: marks.find((row) => row.topicId === topic.topicId)?.topicName ?? '',
    })),
    correctedByName: result.correctedByName ?? '',
    isHeld: result.releasedAt === null,
    amendments: amendments.map((amendment) => ({
      ...amendment,
      previousMarks: amendment.previousMarks.filter((row) => !row.isUnchosen),
      amendedByName: amendment.amendedByName ?? '',
    })),
  };
}

export async function getSheetResult(
  { transaction, signFileUrl }: MemberContext,
  sheetId: string,
): Promise<SheetResult> {
  const details = await getSheetDetails(transaction, sheetId);
  return {
    ...toSheetSummary(details),
    pages: signPages(details.sheet.pages, signFileUrl),
    result: await findResult(transaction, sheetId),
  };
}
