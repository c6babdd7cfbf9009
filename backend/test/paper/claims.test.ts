import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/apiClient.js';
import { correctSheet, uploadSheet } from '../../dev/paperClient.js';
import { addMember } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  createClaimedSheet,
  createImages,
  createPaperExam,
  createUploadedSheet,
  MARKS,
} from './paperFactories.js';

const server = setUpTestServer();

describe('two examiners on one sheet', () => {
  it('shows the second who has it', async () => {
    const { examiner, institute, sheetPath } = await createClaimedSheet(server);
    const colleague = await addMember(institute, 'examiner');

    const response = await colleague.post(`${sheetPath}/claim`);

    expect(response.body.claim).toMatchObject({ memberId: examiner.id, displayName: examiner.displayName });
  });

  it('gives the claim to one of two who open it at once', async () => {
    const { examiner, admin, sheetPath } = await createUploadedSheet(server);

    const [first, second] = await Promise.all(
      [examiner, admin].map((member) => member.post(`${sheetPath}/claim`)),
    );

    expect(first.body.claim).toEqual(second.body.claim);
  });

  it.each([
    ['put', 'draft'],
    ['post', 'marks'],
    ['delete', 'claim'],
  ])('refuses %s /%s from the second', async (method, resource) => {
    const { institute, sheetPath, marksBody } = await createClaimedSheet(server);
    const colleague = await addMember(institute, 'examiner');

    const response = await colleague[method](`${sheetPath}/${resource}`, marksBody);

    expect(response.body.code).toBe('sheet_not_claimed');
  });

  it('passes the draft on when an administrator releases the claim', async () => {
    const { examiner, admin, sheetPath, marksBody } = await createClaimedSheet(server);
    await requireBody(examiner.put(`${sheetPath}/draft`, marksBody));

    await requireBody(admin.delete(`${sheetPath}/claim`));

    const response = await admin.post(`${sheetPath}/claim`);
    expect(response.body).toMatchObject({ claim: { memberId: admin.id }, correction: { marks: MARKS } });
  });
});

describe('a sheet that is replaced after its claim was released', () => {
  async function replaceSheet() {
    const setup = await createClaimedSheet(server);
    const { examiner, candidate, examId, sheetPath, marksBody } = setup;
    await requireBody(examiner.put(`${sheetPath}/draft`, marksBody));
    await requireBody(examiner.delete(`${sheetPath}/claim`));
    await requireBody(uploadSheet(candidate, { examId }, await createImages(1)));
    return { ...setup, reopenedSheet: await requireBody(examiner.post(`${sheetPath}/claim`)) };
  }

  it('opens without the draft of the previous pages', async () => {
    const { reopenedSheet } = await replaceSheet();

    expect(reopenedSheet.correction.marks).toEqual([]);
  });

  it('refuses marks given for the previous pages', async () => {
    const { examiner, sheetPath, marksBody } = await replaceSheet();

    const response = await examiner.post(`${sheetPath}/marks`, marksBody);

    expect(response.body.code).toBe('sheet_replaced');
  });
});

describe('opening the next sheet', () => {
  it('skips a sheet that another examiner holds', async () => {
    const { admin, classmate, examId } = await createClaimedSheet(server);
    const laterSheet = await requireBody(uploadSheet(classmate, { examId }, await createImages(1)));

    const response = await admin.post(`/papers/${examId}/next-sheet`);

    expect(response.body.sheetId).toBe(laterSheet.id);
  });

  it('claims no second sheet when the request is repeated', async () => {
    const { examiner, classmate, examId } = await createUploadedSheet(server);
    await requireBody(uploadSheet(classmate, { examId }, await createImages(1)));
    const first = await requireBody(examiner.post(`/papers/${examId}/next-sheet`));

    const second = await requireBody(examiner.post(`/papers/${examId}/next-sheet`));

    expect(second.sheetId).toBe(first.sheetId);
  });

  it('returns null when none is left', async () => {
    const { examiner, examId, sheet } = await createUploadedSheet(server);
    await correctSheet(examiner, sheet.id, { marks: MARKS });

    expect((await examiner.post(`/papers/${examId}/next-sheet`)).body).toEqual({ sheetId: null });
  });
});

describe('marks with no scan', () => {
  async function createUnscannedSheet() {
    const setup = await createPaperExam(server);
    const body = { id: randomUUID(), examId: setup.examId, memberId: setup.candidate.id };
    return { ...setup, sheet: await requireBody(setup.examiner.post('/answer-sheets/unscanned', body)) };
  }

  it('give the candidate a result that names who entered them', async () => {
    const { examiner, candidate, sheet } = await createUnscannedSheet();

    await correctSheet(examiner, sheet.id, { marks: MARKS });

    const response = await candidate.get(`/answer-sheets/${sheet.id}/result`);
    expect(response.body).toMatchObject({
      pages: [],
      staffUploaderName: examiner.displayName,
      result: { totalScore: 6.5 },
    });
  });

  it('leave no hand-in when the examiner releases the claim', async () => {
    const { examiner, candidate, examId, sheet } = await createUnscannedSheet();

    await requireBody(examiner.delete(`/answer-sheets/${sheet.id}/claim`));

    expect((await candidate.get(`/my/papers/${examId}`)).body).toMatchObject({
      sheet: null,
      canUpload: true,
    });
  });

  it('never replace pages that the candidate has handed in', async () => {
    const { examiner, candidate, examId } = await createUploadedSheet(server);

    const response = await examiner.post('/answer-sheets/unscanned', {
      id: randomUUID(),
      examId,
      memberId: candidate.id,
    });

    expect(response.body.pages).toHaveLength(2);
  });
});
