import { and, eq } from 'drizzle-orm';
import type { LongRunningContext, MemberContext } from '../../context.js';
import { lockKey } from '../../db/queryHelpers.js';
import type { Actor } from '../../db/sessionTransaction.js';
import { ApiError, createFieldError, createNotFoundError } from '../../errors.js';
import type { UploadedFile } from '../../http/uploads.js';
import { examAssignments } from '../exams/tables.js';
import { convertToPageImages, inspectFiles, storePages, type PageLimits } from '../papers/pageFiles.js';
import { getPaperExam } from '../papers/paperExams.js';
import type { StoredPage } from '../papers/tables.js';
import { findUploadRefusal } from '../papers/uploadRules.js';
import { findArrivalTime, hashUpload, recordArrival } from './arrivals.js';
import { claimSheet } from './claims.js';
import { MAX_SHEET_PAGE_COUNT } from './correctionSchemas.js';
import type { SheetCorrection, SheetSummary, SheetUpload, UnscannedSheet } from './schemas.js';
import { selectSheetDetails, toSheetSummary } from './sheetQueries.js';
import { answerSheets, type SheetRow } from './tables.js';

type HandIn = Required<SheetUpload> & { arrivedAt: Date };

/** The limit for a PDF that holds several pages. */
export const MAX_SHEET_FILE_BYTES = 25 * 1024 * 1024;

const SHEET_PAGE_LIMITS: PageLimits = {
  maxPageCount: MAX_SHEET_PAGE_COUNT,
  maxPageBytes: 5 * 1024 * 1024,
  maxDimension: 2400,
  tooManyPagesCode: 'too_many_sheet_pages',
};

function resolveCandidateId(actor: Actor, memberId: string | undefined): string {
  if (actor.role !== 'candidate') {
    if (memberId) return memberId;
    throw createFieldError('memberId', 'required', `role ${actor.role} must name the candidate in memberId`);
  }
  if (memberId && memberId !== actor.memberId) {
    throw new ApiError(403, 'forbidden', `a candidate cannot upload for member ${memberId}`);
  }
  return actor.memberId;
}

function isSheetOf({ examId, memberId }: HandIn) {
  return and(eq(answerSheets.examId, examId), eq(answerSheets.memberId, memberId));
}

/** Throws unless the hand-in is allowed or was already applied. Returns the candidate's current sheet. */
async function lockHandIn(context: MemberContext, handIn: HandIn): Promise<SheetRow | undefined> {
  const { transaction, actor } = context;
  const { exam } = await getPaperExam(transaction, handIn.examId);
  await transaction.execute(lockKey(`sheet:${handIn.examId}:${handIn.memberId}`));
  const [sheet] = await transaction.select().from(answerSheets).where(isSheetOf(handIn));
  if (sheet?.uploadId === handIn.id) return sheet;

  const assignmentCount = await transaction.$count(
    examAssignments,
    and(eq(examAssignments.examId, handIn.examId), eq(examAssignments.memberId, handIn.memberId)),
  );
  if (assignmentCount === 0) throw createNotFoundError('assignment of member', handIn.memberId);
  const refusal = findUploadRefusal(exam, sheet, actor.role, handIn.arrivedAt);
  if (refusal) throw refusal;
  return sheet;
}

async function insertSheet(context: MemberContext, handIn: HandIn, pages: StoredPage[]): Promise<void> {
  const { transaction, actor } = context;
  await transaction.insert(answerSheets).values({
    id: handIn.id,
    instituteId: actor.instituteId,
    examId: handIn.examId,
    memberId: handIn.memberId,
    state: 'uploaded',
    uploadId: handIn.id,
    pages,
    uploadedAt: handIn.arrivedAt,
    uploadedBy: actor.memberId,
  });
}

/** Returns the pages that no sheet references afterwards. */
async function recordSheet(
  context: MemberContext,
  handIn: HandIn,
  pages: StoredPage[],
): Promise<StoredPage[]> {
  const sheet = await lockHandIn(context, handIn);
  if (sheet?.uploadId === handIn.id) return pages;
  if (!sheet) {
    await insertSheet(context, handIn, pages);
    return [];
  }
  // A cancelled upload can still be converting when its smaller replacement is stored.
  if (sheet.uploadedAt > handIn.arrivedAt) {
    const message = `sheet ${sheet.id} has upload ${sheet.uploadId}, which arrived after upload ${handIn.id}`;
    throw new ApiError(409, 'upload_superseded', message);
  }

  // The condition on the state covers an examiner who claims the sheet after it was read above.
  const updatedRows = await context.transaction
    .update(answerSheets)
    .set({ uploadId: handIn.id, pages, uploadedAt: handIn.arrivedAt, uploadedBy: context.actor.memberId })
    .where(and(eq(answerSheets.id, sheet.id), eq(answerSheets.state, 'uploaded')))
    .returning({ id: answerSheets.id });
  if (updatedRows.length === 0) throw new ApiError(409, 'sheet_locked', `sheet ${sheet.id} is in correction`);
  return sheet.pages;
}

/** Checks the hand-in before any page is converted, and records when a candidate's arrived. */
async function admitUpload(
  context: MemberContext,
  upload: SheetUpload,
  uploadHash: string,
): Promise<{ handIn: HandIn; isStored: boolean }> {
  const arrival = { examId: upload.examId, uploadHash };
  const handIn = {
    ...upload,
    memberId: resolveCandidateId(context.actor, upload.memberId),
    arrivedAt: (await findArrivalTime(context, arrival)) ?? context.now,
  };
  const isStored = (await lockHandIn(context, handIn))?.uploadId === handIn.id;
  if (!isStored && context.actor.role === 'candidate')
    await recordArrival(context, arrival, handIn.arrivedAt);
  return { handIn, isStored };
}

export async function uploadSheet(
  context: LongRunningContext,
  upload: SheetUpload,
  files: UploadedFile[],
): Promise<SheetSummary> {
  const uploadHash = await hashUpload(upload.id, files);
  const { handIn, isStored } = await context.runTransaction((memberContext) =>
    admitUpload(memberContext, upload, uploadHash),
  );

  if (!isStored) {
    const images = await convertToPageImages(await inspectFiles(files), SHEET_PAGE_LIMITS);
    const parentKey = `${context.actor.instituteId}/sheets/${handIn.examId}`;
    await storePages(context, { parentKey, images }, (pages) =>
      context.runTransaction((memberContext) => recordSheet(memberContext, handIn, pages)),
    );
  }

  const [details] = await context.runTransaction(({ transaction }) =>
    selectSheetDetails(transaction).where(isSheetOf(handIn)),
  );
  if (!details) throw createNotFoundError('answer sheet', handIn.id);
  return toSheetSummary(details);
}

/** Creates and claims a sheet with no pages. When the candidate has handed one in meanwhile, opens that one. */
export async function createUnscannedSheet(
  context: MemberContext,
  input: UnscannedSheet,
): Promise<SheetCorrection> {
  const handIn = { ...input, arrivedAt: context.now };
  const sheet = await lockHandIn(context, handIn);
  if (!sheet) await insertSheet(context, handIn, []);
  return claimSheet(context, sheet?.id ?? handIn.id);
}
