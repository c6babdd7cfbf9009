import { describe, expect, it } from 'vitest';
import { correctSheet, uploadSheet } from '../../dev/paperClient.js';
import { addMember, createInstitute, queryAsMember } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { createImages, createPaperExam, createUploadedSheet, MARKS } from './paperFactories.js';

const server = setUpTestServer();

describe('the question paper', () => {
  const createUpcomingExam = () => createPaperExam(server, { exam: { opensAt: server.clock.getInstant(5) } });

  it('is withheld from a candidate before it opens', async () => {
    const { candidate, examId } = await createUpcomingExam();

    const response = await candidate.get(`/my/papers/${examId}`);

    expect(response.body.availability).toBe('upcoming');
    expect(response.text).not.toContain('/files/');
  });

  it('is given to a candidate from the instant it opens', async () => {
    const { candidate, examId } = await createUpcomingExam();
    server.clock.advanceSeconds(5 * 60);

    expect((await candidate.get(`/my/papers/${examId}`)).body.pages).toHaveLength(2);
  });

  it("is not given to a candidate through the staff's route", async () => {
    const { candidate, examId } = await createUpcomingExam();

    expect((await candidate.get(`/papers/${examId}`)).status).toBe(403);
  });

  it('is not given to a candidate who is not assigned', async () => {
    const { institute, examId } = await createPaperExam(server);
    const outsider = await addMember(institute);

    expect((await outsider.get(`/my/papers/${examId}`)).status).toBe(404);
  });
});

describe("a candidate's sheet", () => {
  it('is not given to another candidate', async () => {
    const { classmate, sheetPath } = await createUploadedSheet(server);

    expect((await classmate.get(`${sheetPath}/result`)).status).toBe(404);
  });

  it('has pages that cannot be fetched without their signature', async () => {
    const { candidate, classmate, sheetPath } = await createUploadedSheet(server);
    const [page] = (await candidate.get(`${sheetPath}/result`)).body.pages;

    expect((await classmate.get(page.url.split('?')[0])).status).toBe(403);
  });

  it('cannot be replaced by another candidate', async () => {
    const { candidate, classmate, examId } = await createUploadedSheet(server);

    const response = await uploadSheet(classmate, { examId, memberId: candidate.id }, await createImages(1));

    expect(response.status).toBe(403);
  });

  it("cannot be opened by another institute's examiner", async () => {
    const { sheetPath } = await createUploadedSheet(server);
    const otherInstitute = await createInstitute(server);

    expect((await otherInstitute.examiner.post(`${sheetPath}/claim`)).status).toBe(404);
  });
});

describe('row-level security', () => {
  const SHEET_ROWS = ['answer_sheets', 'sheet_arrivals', 'sheet_drafts', 'sheet_results', 'sheet_amendments']
    .map((table) => `SELECT 1 FROM ${table}`)
    .join(' UNION ALL ');

  async function createAmendedSheet(options = {}) {
    const setup = await createUploadedSheet(server, options);
    await correctSheet(setup.examiner, setup.sheet.id, { marks: MARKS });
    await correctSheet(setup.examiner, setup.sheet.id, { marks: [], reason: 'Wrong candidate' });
    return setup;
  }

  it("hides a sheet's rows from another candidate", async () => {
    const { classmate } = await createAmendedSheet();

    expect(await queryAsMember(server, classmate, SHEET_ROWS)).toEqual([]);
  });

  it("hides papers and sheets from another institute's administrator", async () => {
    await createAmendedSheet();
    const { admin } = await createInstitute(server);

    expect(await queryAsMember(server, admin, `${SHEET_ROWS} UNION ALL SELECT 1 FROM papers`)).toEqual([]);
  });

  it('hides held marks from their candidate', async () => {
    const { candidate } = await createAmendedSheet({ paper: { areResultsHeld: true } });

    expect(await queryAsMember(server, candidate, 'SELECT 1 FROM sheet_results')).toEqual([]);
  });

  it('lets no candidate change their marks', async () => {
    const { candidate } = await createAmendedSheet();

    expect(
      await queryAsMember(server, candidate, 'UPDATE sheet_results SET total_score = 10 RETURNING 1'),
    ).toEqual([]);
  });
});
