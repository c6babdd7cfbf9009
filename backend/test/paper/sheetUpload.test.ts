import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import sharp from 'sharp';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { requireBody } from '../../dev/apiClient.js';
import { uploadSheet } from '../../dev/paperClient.js';
import { setUpTestServer, START_TIME } from '../support/testServer.js';
import {
  createClaimedSheet,
  createImage,
  createImages,
  createPaperExam,
  createPdf,
  createUploadedSheet,
  listStoredFiles,
} from './paperFactories.js';

const server = setUpTestServer();

const THREE_HOURS_SEC = 3 * 60 * 60;

describe('handing in an answer sheet', () => {
  it('returns a receipt', async () => {
    const { candidate, examId } = await createPaperExam(server);

    const response = await uploadSheet(candidate, { examId }, await createImages(20));

    expect(response.body).toMatchObject({
      state: 'uploaded',
      pageCount: 20,
      uploadedAt: server.clock.getTime().toISOString(),
      staffUploaderName: null,
    });
  });

  it('counts a PDF by its pages', async () => {
    const { candidate, examId } = await createPaperExam(server);

    const response = await uploadSheet(candidate, { examId }, [await createImage(), createPdf(2)]);

    expect(response.body.pageCount).toBe(3);
  });

  it('stores one copy when a request is repeated concurrently', async () => {
    const { candidate, examId, institute } = await createPaperExam(server);
    const [fields, files] = [{ examId, id: randomUUID() }, await createImages(2)];

    const responses = await Promise.all([1, 2, 3].map(() => uploadSheet(candidate, fields, files)));

    expect(responses.map((response) => response.status)).toEqual([200, 200, 200]);
    expect(await listStoredFiles(institute, 'sheets')).toHaveLength(2);
  });

  it('confirms a repeated request after the due time', async () => {
    const { candidate, examId, sheet } = await createUploadedSheet(server);
    server.clock.advanceSeconds(THREE_HOURS_SEC);

    const response = await uploadSheet(candidate, { examId, id: sheet.uploadId }, await createImages(2));

    expect(response.body).toEqual(sheet);
  });

  it('is refused after the due time', async () => {
    const { candidate, examId } = await createPaperExam(server);
    server.clock.advanceSeconds(THREE_HOURS_SEC);

    const response = await uploadSheet(candidate, { examId }, await createImages(1));

    expect(response.body.code).toBe('paper_closed');
  });

  it('is refused before the exam opens', async () => {
    const { candidate, examId } = await createPaperExam(server, {
      exam: { opensAt: server.clock.getInstant(5) },
    });

    const response = await uploadSheet(candidate, { examId }, await createImages(1));

    expect(response.body.code).toBe('paper_not_open');
  });

  it('records the examiner who uploads for a candidate after the due time', async () => {
    const { candidate, examiner, examId } = await createPaperExam(server);
    server.clock.advanceSeconds(THREE_HOURS_SEC);

    const response = await uploadSheet(examiner, { examId, memberId: candidate.id }, await createImages(1));

    expect(response.body).toMatchObject({
      candidate: { id: candidate.id },
      staffUploaderName: examiner.displayName,
    });
  });
});

describe('an upload that is still being stored', () => {
  afterEach(() => vi.restoreAllMocks());

  /** Resolves once the upload reaches its first file write, with a function that lets it finish. */
  async function startUpload(...parameters: Parameters<typeof uploadSheet>) {
    const { fileStorage } = server.dependencies;
    const { write } = fileStorage;
    const gate = new EventEmitter();
    vi.spyOn(fileStorage, 'write').mockImplementationOnce(async (key, data) => {
      gate.emit('reached');
      await once(gate, 'opened');
      return write(key, data);
    });
    const response = Promise.resolve(uploadSheet(...parameters));
    await once(gate, 'reached');
    return () => {
      gate.emit('opened');
      return response;
    };
  }

  it('gives a retry after the due time the same receipt', async () => {
    const { candidate, examId } = await createPaperExam(server);
    const [fields, files] = [{ examId, id: randomUUID() }, await createImages(2)];
    const finishOriginal = await startUpload(candidate, fields, files);
    server.clock.advanceSeconds(THREE_HOURS_SEC);

    const retry = await uploadSheet(candidate, fields, files);

    const original = await finishOriginal();
    expect(retry.body).toMatchObject({ uploadId: fields.id, uploadedAt: START_TIME.toISOString() });
    expect(original.body).toEqual(retry.body);
  });

  it('does not admit other pages under its ID after the due time', async () => {
    const { candidate, examId } = await createPaperExam(server);
    const fields = { examId, id: randomUUID() };
    const finishOriginal = await startUpload(candidate, fields, [await createImage(30, 40)]);
    server.clock.advanceSeconds(THREE_HOURS_SEC);

    const response = await uploadSheet(candidate, fields, [await createImage(40, 30)]);

    await finishOriginal();
    expect(response.body.code).toBe('paper_closed');
  });

  it('does not overwrite an upload that arrived after it', async () => {
    const { candidate, examId } = await createPaperExam(server);
    const finishOriginal = await startUpload(candidate, { examId }, await createImages(1));
    server.clock.advanceSeconds(10);
    const replacement = await requireBody(uploadSheet(candidate, { examId }, await createImages(3)));

    await finishOriginal();

    expect((await candidate.get(`/my/papers/${examId}`)).body.sheet).toEqual(replacement);
  });
});

describe('replacing an answer sheet', () => {
  it('keeps the sheet ID and deletes the previous pages', async () => {
    const { candidate, examId, sheet, institute } = await createUploadedSheet(server);

    const response = await uploadSheet(candidate, { examId }, await createImages(3));

    expect(response.body).toMatchObject({ id: sheet.id, pageCount: 3 });
    expect(await listStoredFiles(institute, 'sheets')).toHaveLength(3);
  });

  it('is refused once correction has started', async () => {
    const { candidate, examId } = await createClaimedSheet(server);

    const response = await uploadSheet(candidate, { examId }, await createImages(1));

    expect(response.body.code).toBe('sheet_locked');
  });

  const padImage = async (byteCount: number) => ({
    name: 'a.jpg',
    data: Buffer.concat([(await createImage()).data], byteCount),
  });

  it.each([
    ['a 21st image', 'too_many_files', () => createImages(21)],
    ['a 21st page inside a PDF', 'too_many_sheet_pages', async () => [await createImage(), createPdf(20)]],
    ['a page over 5 MB', 'page_too_large', async () => [await padImage(5 * 1024 * 1024 + 1)]],
    ['a truncated image', 'unreadable_image', async () => [await createImage(), await padImage(200)]],
    ['a PDF named as an image', 'file_type_mismatch', async () => [{ ...createPdf(1), name: 'a.jpg' }]],
  ])('refuses %s with %s and keeps the previous sheet', async (_name, code, createFiles) => {
    const { candidate, examId, sheet, institute } = await createUploadedSheet(server);

    const response = await uploadSheet(candidate, { examId }, await createFiles());

    expect(response.body.code).toBe(code);
    expect((await candidate.get(`/my/papers/${examId}`)).body.sheet).toEqual(sheet);
    expect(await listStoredFiles(institute, 'sheets')).toHaveLength(2);
  });
});

describe('photo orientation', () => {
  // The corner of the stored pixels that each EXIF orientation displays at the top left.
  const TOP_LEFT_CORNERS = {
    1: 'northwest',
    2: 'northeast',
    3: 'southeast',
    4: 'southwest',
    5: 'northwest',
    6: 'southwest',
    7: 'southeast',
    8: 'northeast',
  };

  async function createPhoto(orientation: number) {
    const [width, height] = orientation <= 4 ? [60, 90] : [90, 60];
    const marker = { create: { width: 20, height: 20, channels: 3, background: 'black' } };
    const data = await sharp({ create: { width, height, channels: 3, background: 'white' } })
      .composite([{ input: marker, gravity: TOP_LEFT_CORNERS[orientation] }])
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();
    return { name: 'photo.jpg', data };
  }

  async function inspectPage({ url }) {
    const page = sharp((await server.anonymous.get(url)).body);
    const { width, height, exif } = await page.metadata();
    const [topLeftRed] = await page.raw().toBuffer();
    return { width, height, hasExif: exif !== undefined, isMarkerAtTopLeft: topLeftRed < 50 };
  }

  it('shows the examiner an upright page for EXIF orientations 1 to 8', async () => {
    const { candidate, examiner, examId } = await createPaperExam(server);
    const photos = await Promise.all([1, 2, 3, 4, 5, 6, 7, 8].map(createPhoto));
    const sheet = await requireBody(uploadSheet(candidate, { examId }, photos));

    const { pages } = await requireBody(examiner.post(`/answer-sheets/${sheet.id}/claim`));

    const uprightPage = { width: 60, height: 90, hasExif: false, isMarkerAtTopLeft: true };
    expect(await Promise.all(pages.map(inspectPage))).toEqual(Array(8).fill(uprightPage));
  });
});
