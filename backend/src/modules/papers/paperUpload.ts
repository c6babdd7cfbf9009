import { readFile } from 'node:fs/promises';
import { eq } from 'drizzle-orm';
import type { LongRunningContext, MemberContext } from '../../context.js';
import { ApiError } from '../../errors.js';
import type { UploadedFile } from '../../http/uploads.js';
import { exams } from '../exams/tables.js';
import {
  convertToPageImages,
  inspectFiles,
  storePages,
  type PageFile,
  type PageLimits,
} from './pageFiles.js';
import { getPaperExam, lockPaperExam } from './paperExams.js';
import type { PageImage } from './renderPdf.js';
import type { Paper } from './schemas.js';
import { getPaper } from './service.js';
import { papers, type PaperRow, type StoredPage } from './tables.js';

export const MAX_PAPER_BYTES = 25 * 1024 * 1024;

export const PAPER_PAGE_LIMITS: PageLimits = {
  maxPageCount: 100,
  maxPageBytes: MAX_PAPER_BYTES,
  maxDimension: 2000,
  tooManyPagesCode: 'too_many_paper_pages',
};

function validatePaperFiles(files: PageFile[]): void {
  if (files.length > 1 && files.some((file) => file.isPdf)) {
    throw new ApiError(400, 'paper_has_mixed_files', 'files must be one PDF, or images only');
  }
  const totalBytes = files.reduce((sum, file) => sum + file.size, 0);
  if (totalBytes > MAX_PAPER_BYTES) {
    throw new ApiError(
      413,
      'paper_too_large',
      `files have ${totalBytes} bytes, the limit is ${MAX_PAPER_BYTES}`,
    );
  }
}

/** Returns the pages that were replaced. */
async function recordPaperFiles(
  { transaction }: MemberContext,
  examId: string,
  files: Pick<PaperRow, 'pages' | 'originalKey'>,
): Promise<StoredPage[]> {
  const { paper } = await lockPaperExam(transaction, examId);
  await transaction
    .insert(papers)
    .values({ ...paper, ...files })
    .onConflictDoUpdate({ target: papers.examId, set: files });
  await transaction.update(exams).set({ paperPageCount: files.pages.length }).where(eq(exams.id, examId));
  return paper.pages;
}

/** Replaces the exam's page images and, when `pdf` is given, stores it as their original. */
export async function storePaperFiles(
  context: LongRunningContext,
  examId: string,
  { images, pdf }: { images: PageImage[]; pdf: Buffer | undefined },
): Promise<Paper> {
  const parentKey = `${context.actor.instituteId}/papers/${examId}`;
  await storePages(context, { parentKey, images }, async (pages, directoryKey) => {
    const pdfKey = `${directoryKey}/paper.pdf`;
    if (pdf) await context.dependencies.fileStorage.write(pdfKey, pdf);
    return context.runTransaction((memberContext) =>
      recordPaperFiles(memberContext, examId, { pages, originalKey: pdf ? pdfKey : null }),
    );
  });
  return context.runTransaction((memberContext) => getPaper(memberContext, examId));
}

export async function uploadPaper(
  context: LongRunningContext,
  examId: string,
  files: UploadedFile[],
): Promise<Paper> {
  await context.runTransaction(({ transaction }) => getPaperExam(transaction, examId));
  const pageFiles = await inspectFiles(files);
  validatePaperFiles(pageFiles);
  const images = await convertToPageImages(pageFiles, PAPER_PAGE_LIMITS);
  const pdfFile = pageFiles.find((file) => file.isPdf);
  return storePaperFiles(context, examId, { images, pdf: pdfFile && (await readFile(pdfFile.path)) });
}
