import { and, asc, desc, eq, or } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import { signPages } from '../papers/pageFiles.js';
import { addTopicNames, getPaperExam } from '../papers/paperExams.js';
import { isSchemeLocked } from '../papers/service.js';
import type { Correction, DraftInput } from './correctionSchemas.js';
import type { SheetCorrection } from './schemas.js';
import { getSheetDetails, toSheetSummary } from './sheetQueries.js';
import { answerSheets, sheetDrafts, sheetResults, type SheetRow } from './tables.js';

export async function lockSheet(
  transaction: Transaction,
  sheetId: string,
  uploadId: string,
): Promise<SheetRow> {
  const [sheet] = await transaction
    .select()
    .from(answerSheets)
    .where(eq(answerSheets.id, sheetId))
    .for('update');
  if (!sheet) throw createNotFoundError('answer sheet', sheetId);
  if (sheet.uploadId !== uploadId) {
    throw new ApiError(
      409,
      'sheet_replaced',
      `sheet ${sheetId} has upload ${sheet.uploadId}, request has ${uploadId}`,
    );
  }
  return sheet;
}

export function requireClaim({ actor }: MemberContext, sheet: SheetRow): void {
  if (sheet.claimedBy === actor.memberId) return;
  const message = `sheet ${sheet.id} has state ${sheet.state} and claimant ${sheet.claimedBy}, not ${actor.memberId}`;
  throw new ApiError(409, 'sheet_not_claimed', message);
}

async function getSavedWork(
  transaction: Transaction,
  sheet: SheetRow,
): Promise<{ version: number; correction: Correction }> {
  const [result] = await transaction.select().from(sheetResults).where(eq(sheetResults.sheetId, sheet.id));
  if (result) {
    const marks = result.marks.filter((row) => !row.isUnchosen);
    return { version: result.version, correction: { ...result, marks } };
  }

  const [draft] = await transaction
    .select()
    .from(sheetDrafts)
    .where(and(eq(sheetDrafts.sheetId, sheet.id), eq(sheetDrafts.uploadId, sheet.uploadId)));
  return { version: 0, correction: draft?.correction ?? { marks: [], comment: '', pageMarkups: [] } };
}

async function recordClaim({ transaction, actor, now }: MemberContext, sheetId: string): Promise<void> {
  await transaction
    .update(answerSheets)
    .set({ state: 'inCorrection', claimedBy: actor.memberId, claimedAt: now })
    .where(and(eq(answerSheets.id, sheetId), eq(answerSheets.state, 'uploaded')));
}

/** Claims an unclaimed sheet. A sheet that is corrected or claimed by another member is returned unchanged. */
export async function claimSheet(context: MemberContext, sheetId: string): Promise<SheetCorrection> {
  const { transaction } = context;
  await recordClaim(context, sheetId);
  const details = await getSheetDetails(transaction, sheetId);
  const paperExam = await getPaperExam(transaction, details.sheet.examId);
  return {
    ...toSheetSummary(details),
    ...(await getSavedWork(transaction, details.sheet)),
    pages: signPages(details.sheet.pages, context.signFileUrl),
    scheme: await addTopicNames(transaction, paperExam.paper.scheme),
    isSchemeLocked: await isSchemeLocked(context, paperExam),
  };
}

/** Returns the claimed sheet's ID. Prefers a sheet that the member already holds, so that a retry claims no second one. */
export async function claimNextSheet(context: MemberContext, examId: string): Promise<string | null> {
  const isOwnClaim = eq(answerSheets.claimedBy, context.actor.memberId);
  const [sheet] = await context.transaction
    .select({ id: answerSheets.id })
    .from(answerSheets)
    .where(and(eq(answerSheets.examId, examId), or(isOwnClaim, eq(answerSheets.state, 'uploaded'))))
    .orderBy(desc(eq(answerSheets.state, 'inCorrection')), asc(answerSheets.uploadedAt), asc(answerSheets.id))
    .limit(1)
    .for('update', { skipLocked: true });
  if (!sheet) return null;
  await recordClaim(context, sheet.id);
  return sheet.id;
}

export async function releaseClaim(context: MemberContext, sheetId: string): Promise<void> {
  const { transaction, actor } = context;
  const [sheet] = await transaction
    .select()
    .from(answerSheets)
    .where(eq(answerSheets.id, sheetId))
    .for('update');
  if (sheet?.state !== 'inCorrection') return;
  if (actor.role !== 'admin') requireClaim(context, sheet);

  if (sheet.pages.length === 0) {
    // With neither a scan nor marks, the candidate has not handed in.
    await transaction.delete(answerSheets).where(eq(answerSheets.id, sheetId));
  } else {
    await transaction
      .update(answerSheets)
      .set({ state: 'uploaded', claimedBy: null, claimedAt: null })
      .where(eq(answerSheets.id, sheetId));
  }
}

export async function saveDraft(
  context: MemberContext,
  sheetId: string,
  { uploadId, ...correction }: DraftInput,
): Promise<void> {
  const sheet = await lockSheet(context.transaction, sheetId, uploadId);
  requireClaim(context, sheet);
  await context.transaction
    .insert(sheetDrafts)
    .values({ sheetId, instituteId: sheet.instituteId, uploadId, correction })
    .onConflictDoUpdate({ target: sheetDrafts.sheetId, set: { uploadId, correction } });
}
