import { eq } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { createFieldError, createVersionConflictError } from '../../errors.js';
import { lockPaperExam, type PaperExam } from '../papers/paperExams.js';
import { lockSheet, requireClaim } from './claims.js';
import type { MarksInput } from './correctionSchemas.js';
import { notifyCandidates } from './results.js';
import type { SheetSummary } from './schemas.js';
import { getSheetDetails, toSheetSummary } from './sheetQueries.js';
import { scoreSheet } from './sheetScoring.js';
import {
  answerSheets,
  sheetAmendments,
  sheetDrafts,
  sheetResults,
  type SheetResultRow,
  type SheetRow,
} from './tables.js';

function buildResultVersion({ paper, totalMarks }: PaperExam, sheet: SheetRow, input: MarksInput) {
  return {
    ...scoreSheet(paper.scheme, totalMarks, input.marks),
    version: input.version + 1,
    requestId: input.id,
    comment: input.comment.trim(),
    pageMarkups: input.pageMarkups.slice(0, sheet.pages.length),
  };
}

async function correctSheet(
  context: MemberContext,
  paperExam: PaperExam,
  sheet: SheetRow,
  input: MarksInput,
): Promise<void> {
  const { transaction, actor, now } = context;
  const { areResultsHeld } = paperExam.paper;
  requireClaim(context, sheet);

  await transaction.insert(sheetResults).values({
    ...buildResultVersion(paperExam, sheet, input),
    sheetId: sheet.id,
    instituteId: sheet.instituteId,
    examId: sheet.examId,
    memberId: sheet.memberId,
    correctedBy: actor.memberId,
    correctedAt: now,
    releasedAt: areResultsHeld ? null : now,
  });
  await transaction
    .update(answerSheets)
    .set({ state: 'corrected', claimedBy: null, claimedAt: null })
    .where(eq(answerSheets.id, sheet.id));
  await transaction.delete(sheetDrafts).where(eq(sheetDrafts.sheetId, sheet.id));
  if (!areResultsHeld) await notifyCandidates(context, paperExam.exam, [sheet.memberId], 'released');
}

async function amendResult(
  context: MemberContext,
  paperExam: PaperExam,
  { sheet, previous }: { sheet: SheetRow; previous: SheetResultRow },
  input: MarksInput,
): Promise<void> {
  const { transaction, actor, now } = context;
  if (!input.reason)
    throw createFieldError('reason', 'required', `amending sheet ${sheet.id} requires a reason`);
  const nextVersion = buildResultVersion(paperExam, sheet, input);

  await transaction.update(sheetResults).set(nextVersion).where(eq(sheetResults.sheetId, sheet.id));
  await transaction.insert(sheetAmendments).values({
    id: input.id,
    instituteId: sheet.instituteId,
    sheetId: sheet.id,
    previousVersion: previous.version,
    previousScore: previous.totalScore,
    previousMarks: previous.marks,
    score: nextVersion.totalScore,
    reason: input.reason,
    amendedBy: actor.memberId,
    amendedAt: now,
  });
  if (previous.releasedAt) await notifyCandidates(context, paperExam.exam, [sheet.memberId], 'amended');
}

/** Corrects a claimed sheet, or amends a corrected one. Repeating the request changes nothing. */
export async function saveMarks(
  context: MemberContext,
  sheetId: string,
  input: MarksInput,
): Promise<SheetSummary> {
  const { transaction } = context;
  const sheet = await lockSheet(transaction, sheetId, input.uploadId);
  const paperExam = await lockPaperExam(transaction, sheet.examId);
  const [previous] = await transaction.select().from(sheetResults).where(eq(sheetResults.sheetId, sheetId));

  if (previous?.requestId !== input.id) {
    const version = previous?.version ?? 0;
    if (version !== input.version) {
      throw createVersionConflictError('answer sheet', { id: sheetId, version }, input.version);
    }
    if (previous) await amendResult(context, paperExam, { sheet, previous }, input);
    else await correctSheet(context, paperExam, sheet, input);
  }
  return toSheetSummary(await getSheetDetails(transaction, sheetId));
}
