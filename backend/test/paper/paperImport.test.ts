import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/apiClient.js';
import { buildPdf } from '../../dev/pageSamples.js';
import { uploadPaper } from '../../dev/paperClient.js';
import { createInstitute } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  createImage,
  createImages,
  createPaperDraft,
  createPaperExam,
  createPdf,
  listStoredFiles,
} from './paperFactories.js';

const server = setUpTestServer();

const HASH = `<${'ab'.repeat(32)}>`;
const ENCRYPTION = `/ID [${HASH} ${HASH}] /Encrypt << /Filter /Standard /V 1 /R 2 /P -44 /O ${HASH} /U ${HASH} >>`;

async function createDraft() {
  const institute = await createInstitute(server);
  return { ...institute, institute, examId: (await createPaperDraft(institute)).id };
}

describe('uploading a question paper', () => {
  it('renders each page of a PDF to an image and keeps the original', async () => {
    const { author, examId } = await createDraft();
    const pdf = createPdf(2);

    const paper = await requireBody(uploadPaper(author, examId, [pdf]));

    expect(paper.pages).toMatchObject([{ height: 2000 }, { height: 2000 }]);
    expect((await server.anonymous.get(paper.pages[1].url)).type).toBe('image/jpeg');
    expect((await server.anonymous.get(paper.originalUrl).responseType('blob')).body).toEqual(pdf.data);
  });

  it('keeps images in upload order', async () => {
    const { author, examId } = await createDraft();

    const paper = await requireBody(
      uploadPaper(author, examId, [await createImage(50), await createImage(20)]),
    );

    expect(paper.pages).toMatchObject([{ width: 50 }, { width: 20 }]);
  });

  it('deletes the files of the paper that it replaces', async () => {
    const { author, examId, institute } = await createPaperExam(server);

    await requireBody(uploadPaper(author, examId, await createImages(1)));

    expect(await listStoredFiles(institute, 'papers')).toHaveLength(1);
  });

  it.each([
    [
      'an encrypted PDF',
      'pdf_encrypted',
      () => [{ name: 'a.pdf', data: buildPdf([['Secret']], ENCRYPTION) }],
    ],
    ['a truncated PDF', 'pdf_damaged', () => [{ name: 'a.pdf', data: createPdf(3).data.subarray(0, 900) }]],
    ['a PDF of 101 pages', 'too_many_paper_pages', () => [createPdf(101)]],
    [
      'a PDF over 25 MB',
      'file_too_large',
      () => [{ name: 'a.pdf', data: Buffer.alloc(25 * 1024 * 1024 + 1) }],
    ],
    ['text named as a PDF', 'file_type_mismatch', () => [{ name: 'a.pdf', data: Buffer.from('Question 1') }]],
    ['an empty file', 'unsupported_page_type', () => [{ name: 'scan', data: Buffer.alloc(0) }]],
    ['two PDFs', 'paper_has_mixed_files', () => [createPdf(1), createPdf(1)]],
  ])('refuses %s with %s and stores nothing', async (_name, code, createFiles) => {
    const { author, examId, institute } = await createDraft();

    const response = await uploadPaper(author, examId, createFiles());

    expect(response.body.code).toBe(code);
    expect(await listStoredFiles(institute, 'papers')).toEqual([]);
  });
});

describe('the marking scheme', () => {
  it.each([
    ['a repeated label', { label: '1A', maxMarks: 2 }, { 'scheme.1.label': 'duplicate_label' }],
    ['a row above the total marks', { label: '2', maxMarks: 11 }, { 'scheme.1.maxMarks': 'too_big' }],
    ['an unknown topic', { label: '2', maxMarks: 2, topicId: randomUUID() }, { scheme: 'unknown_topic' }],
  ])('refuses %s', async (_name, row, expectedFields) => {
    const { author, examId } = await createDraft();

    const response = await author.patch(`/papers/${examId}`, { scheme: [{ label: '1a', maxMarks: 2 }, row] });

    expect(response.body.fields).toEqual(expectedFields);
  });

  it('stays unchanged when a save omits it', async () => {
    const { author, examId, topicId } = await createPaperExam(server);

    const paper = await requireBody(author.patch(`/papers/${examId}`, { topicIds: [topicId] }));

    expect(paper.scheme).toHaveLength(2);
  });
});
