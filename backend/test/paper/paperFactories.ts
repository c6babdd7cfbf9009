import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { requireBody } from '../../dev/apiClient.js';
import { buildPdf } from '../../dev/pageSamples.js';
import { uploadPaper, uploadSheet, type NamedFile } from '../../dev/paperClient.js';
import { addMember, createDraftExam, createInstitute, type TestInstitute } from '../support/factories.js';
import type { TestServer } from '../support/testServer.js';

export const MARKS = [
  { label: '1', score: 4 },
  { label: '2', score: 2.5 },
];

export async function createImage(width = 30, height = 40): Promise<NamedFile> {
  const image = sharp({ create: { width, height, channels: 3, background: 'white' } });
  return { name: 'page.jpg', data: await image.jpeg().toBuffer() };
}

export async function createImages(count: number): Promise<NamedFile[]> {
  return Array(count).fill(await createImage());
}

export function createPdf(pageCount: number): NamedFile {
  return { name: 'paper.pdf', data: buildPdf(Array(pageCount).fill(['Algebra', '1. Solve 2x + 6 = 14.'])) };
}

export function createPaperDraft(institute: TestInstitute, overrides = {}) {
  return createDraftExam(institute, { kind: 'paper', title: 'Algebra paper', totalMarks: 10, ...overrides });
}

/** An open paper exam worth 10 marks, assigned to `candidate` and `classmate`, with rows worth 4 and 6. */
export async function createPaperExam(server: TestServer, { exam = {}, paper = {} } = {}) {
  const institute = await createInstitute(server);
  const { author, candidate, topicId } = institute;
  const classmate = await addMember(institute);
  const { id: examId } = await createPaperDraft(institute, {
    candidateIds: [candidate.id, classmate.id],
    ...exam,
  });
  const scheme = [
    { label: '1', maxMarks: 4, topicId },
    { label: '2', maxMarks: 6, topicId: null },
  ];

  await requireBody(author.patch(`/papers/${examId}`, { scheme, ...paper }));
  await requireBody(uploadPaper(author, examId, await createImages(2)));
  await requireBody(author.post(`/exams/${examId}/publish`));
  return { ...institute, institute, classmate, examId };
}

/** `createPaperExam` with a two-page sheet from `candidate`. */
export async function createUploadedSheet(server: TestServer, options = {}) {
  const setup = await createPaperExam(server, options);
  const sheet = await requireBody(
    uploadSheet(setup.candidate, { examId: setup.examId }, await createImages(2)),
  );
  return { ...setup, sheet, sheetPath: `/answer-sheets/${sheet.id}` };
}

/** `createUploadedSheet`, opened by `examiner`, with a valid body for saving its marks. */
export async function createClaimedSheet(server: TestServer, options = {}) {
  const setup = await createUploadedSheet(server, options);
  await requireBody(setup.examiner.post(`${setup.sheetPath}/claim`));
  return {
    ...setup,
    marksBody: { id: randomUUID(), uploadId: setup.sheet.uploadId, version: 0, marks: MARKS },
  };
}

export async function listStoredFiles(
  institute: TestInstitute,
  area: 'papers' | 'sheets',
): Promise<string[]> {
  const directory = path.join(
    institute.server.dependencies.config.FILE_STORAGE_DIRECTORY,
    institute.id,
    area,
  );
  const entries = await readdir(directory, { recursive: true, withFileTypes: true }).catch(() => []);
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}
