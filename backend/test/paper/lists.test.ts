import { describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/apiClient.js';
import { correctSheet, uploadPaper, uploadSheet } from '../../dev/paperClient.js';
import { setUpTestServer } from '../support/testServer.js';
import { createImages, createPaperDraft, createUploadedSheet, MARKS } from './paperFactories.js';

const server = setUpTestServer();

async function listAllPages(client, path: string, query = {}) {
  const items = [];
  let cursor;
  do {
    const page = await requireBody(client.get(path).query({ ...query, limit: 1, cursor }));
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

async function createTwoSheets() {
  const setup = await createUploadedSheet(server);
  server.clock.advanceSeconds(60);
  const laterSheet = await requireBody(
    uploadSheet(setup.classmate, { examId: setup.examId }, await createImages(1)),
  );
  return { ...setup, laterSheet };
}

describe('the correction queue', () => {
  it('lists awaiting sheets oldest first', async () => {
    const { examiner, sheet, laterSheet } = await createTwoSheets();

    expect(await listAllPages(examiner, '/answer-sheets')).toMatchObject([
      { id: sheet.id },
      { id: laterSheet.id },
    ]);
  });

  it('lists corrected sheets newest first', async () => {
    const { examiner, sheet, laterSheet } = await createTwoSheets();
    await correctSheet(examiner, laterSheet.id, { marks: MARKS });
    server.clock.advanceSeconds(60);
    await correctSheet(examiner, sheet.id, { marks: MARKS });

    const sheets = await listAllPages(examiner, '/answer-sheets', { status: 'corrected' });

    expect(sheets).toMatchObject([{ id: sheet.id }, { id: laterSheet.id }]);
  });

  it('lists exams with sheets to correct before later exams with none', async () => {
    const { author, examiner, institute, examId } = await createUploadedSheet(server);
    const laterExam = await createPaperDraft(institute, { closesAt: server.clock.getInstant(600) });
    await requireBody(uploadPaper(author, laterExam.id, await createImages(1)));
    await requireBody(author.post(`/exams/${laterExam.id}/publish`));

    expect(await listAllPages(examiner, '/papers')).toMatchObject([{ examId }, { examId: laterExam.id }]);
  });
});

describe('hand-ins', () => {
  it('are counted by state', async () => {
    const { author, examiner, examId, sheet } = await createUploadedSheet(server, {
      paper: { areResultsHeld: true },
    });
    await correctSheet(examiner, sheet.id, { marks: MARKS });

    const response = await author.get(`/papers/${examId}/progress`);

    expect(response.body).toMatchObject({
      assignedCount: 2,
      missingCount: 1,
      uploadedCount: 0,
      correctedCount: 1,
      heldCount: 1,
    });
  });

  it('list every assigned candidate once across pages', async () => {
    const { examiner, examId } = await createUploadedSheet(server);

    expect(await listAllPages(examiner, `/papers/${examId}/hand-ins`)).toHaveLength(2);
  });

  it('show who has not handed in', async () => {
    const { examiner, classmate, examId } = await createUploadedSheet(server);

    const response = await examiner.get(`/papers/${examId}/hand-ins?status=missing`);

    expect(response.body.items).toMatchObject([{ candidate: { id: classmate.id }, sheet: null }]);
  });
});
