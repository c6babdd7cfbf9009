import { isDeepStrictEqual } from 'node:util';
import { and, eq } from 'drizzle-orm';
import type { MemberContext } from '../../context.js';
import { ApiError, createFieldError } from '../../errors.js';
import { getExamAvailability } from '../attempts/release.js';
import { hasCorrectedSheets, releaseHeldResults } from '../sheets/results.js';
import { selectSheetDetails, toSheetSummary } from '../sheets/sheetQueries.js';
import { answerSheets } from '../sheets/tables.js';
import { signPages } from './pageFiles.js';
import { addTopicNames, getPaperExam, getTopicNames, lockPaperExam, type PaperExam } from './paperExams.js';
import type { CandidatePaper, Paper, PaperContent, PaperInput } from './schemas.js';
import { papers, type SchemeRow } from './tables.js';
import { findUploadRefusal } from './uploadRules.js';

async function getPaperContent(context: MemberContext, paperExam: PaperExam): Promise<PaperContent> {
  const { exam, paper, totalMarks } = paperExam;
  const topicNames = await getTopicNames(context.transaction, paper.topicIds);
  const isSecret =
    context.actor.role === 'candidate' && getExamAvailability(exam, context.now) === 'upcoming';

  return {
    examId: exam.id,
    title: exam.title,
    opensAt: exam.opensAt,
    closesAt: exam.closesAt,
    totalMarks,
    topics: paper.topicIds.map((id) => ({ id, name: topicNames.get(id) ?? '' })),
    pageCount: paper.pages.length,
    pages: isSecret ? [] : signPages(paper.pages, context.signFileUrl),
    originalUrl: isSecret || paper.originalKey === null ? null : context.signFileUrl(paper.originalKey),
  };
}

/** The scheme is fixed once a sheet is corrected. Until then an examiner may change only their own. */
export async function isSchemeLocked(
  { transaction, actor }: MemberContext,
  { paper }: PaperExam,
): Promise<boolean> {
  const isAnotherMembers = paper.scheme.length > 0 && paper.schemeUpdatedBy !== actor.memberId;
  return (actor.role === 'examiner' && isAnotherMembers) || hasCorrectedSheets(transaction, paper.examId);
}

export async function getPaper(context: MemberContext, examId: string): Promise<Paper> {
  const paperExam = await getPaperExam(context.transaction, examId);
  return {
    ...(await getPaperContent(context, paperExam)),
    scheme: await addTopicNames(context.transaction, paperExam.paper.scheme),
    isSchemeLocked: await isSchemeLocked(context, paperExam),
    areResultsHeld: paperExam.paper.areResultsHeld,
  };
}

export async function getCandidatePaper(context: MemberContext, examId: string): Promise<CandidatePaper> {
  const { transaction, actor, now } = context;
  const paperExam = await getPaperExam(transaction, examId);
  const [details] = await selectSheetDetails(transaction).where(
    and(eq(answerSheets.examId, examId), eq(answerSheets.memberId, actor.memberId)),
  );

  return {
    ...(await getPaperContent(context, paperExam)),
    availability: getExamAvailability(paperExam.exam, now),
    canUpload: findUploadRefusal(paperExam.exam, details?.sheet, actor.role, now) === null,
    sheet: details ? toSheetSummary(details) : null,
    hasResult: Boolean(details?.result),
    serverTime: now,
  };
}

async function requireTopics(
  context: MemberContext,
  fieldPath: string,
  ids: (string | null)[],
): Promise<void> {
  const names = await getTopicNames(context.transaction, ids);
  const unknownId = ids.find((id) => id !== null && !names.has(id));
  if (unknownId) throw createFieldError(fieldPath, 'unknown_topic', `topic ${unknownId} does not exist`);
}

function validateSchemeRows(scheme: SchemeRow[], totalMarks: number): void {
  const labels = scheme.map((row) => row.label.toLowerCase());
  for (const [index, row] of scheme.entries()) {
    if (labels.indexOf(row.label.toLowerCase()) < index) {
      throw createFieldError(`scheme.${index}.label`, 'duplicate_label', `label ${row.label} occurs twice`);
    }
    if (row.maxMarks > totalMarks) {
      const message = `row ${row.label} has maxMarks ${row.maxMarks}, totalMarks is ${totalMarks}`;
      throw createFieldError(`scheme.${index}.maxMarks`, 'too_big', message);
    }
  }
}

async function updateScheme(
  context: MemberContext,
  paperExam: PaperExam,
  scheme: SchemeRow[],
): Promise<void> {
  const { examId } = paperExam.paper;
  if (isDeepStrictEqual(scheme, paperExam.paper.scheme)) return;
  if (await isSchemeLocked(context, paperExam)) {
    throw new ApiError(
      409,
      'scheme_locked',
      `scheme of exam ${examId} is in use or belongs to another member`,
    );
  }
  validateSchemeRows(scheme, paperExam.totalMarks);
  const topicIds = scheme.map((row) => row.topicId);
  await requireTopics(context, 'scheme', topicIds);
  await context.transaction
    .update(papers)
    .set({ scheme, schemeUpdatedBy: context.actor.memberId })
    .where(eq(papers.examId, examId));
}

export async function updatePaper(context: MemberContext, examId: string, input: PaperInput): Promise<Paper> {
  const { transaction, actor } = context;
  const { topicIds, scheme, areResultsHeld } = input;
  if (topicIds && actor.role === 'examiner') {
    throw new ApiError(403, 'forbidden', 'role examiner cannot change topicIds');
  }
  const paperExam = await lockPaperExam(transaction, examId);
  if (actor.role !== 'examiner')
    await transaction.insert(papers).values(paperExam.paper).onConflictDoNothing();

  if (scheme) await updateScheme(context, paperExam, scheme);
  if (topicIds) {
    await requireTopics(context, 'topicIds', topicIds);
    await transaction
      .update(papers)
      .set({ topicIds: [...new Set(topicIds)] })
      .where(eq(papers.examId, examId));
  }
  if (areResultsHeld !== undefined) {
    await transaction.update(papers).set({ areResultsHeld }).where(eq(papers.examId, examId));
    if (!areResultsHeld) await releaseHeldResults(context, paperExam.exam);
  }
  return getPaper(context, examId);
}
