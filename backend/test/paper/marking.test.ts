import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { requireBody } from '../../dev/apiClient.js';
import { correctSheet } from '../../dev/paperClient.js';
import { addMember } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { createClaimedSheet, createPaperExam, createUploadedSheet, MARKS } from './paperFactories.js';

const server = setUpTestServer();

const AMENDMENT = { marks: [MARKS[0], { label: '2', score: 6 }], reason: 'Page 2 was overlooked' };

async function createCorrectedSheet(options = {}) {
  const setup = await createUploadedSheet(server, options);
  await correctSheet(setup.examiner, setup.sheet.id, { marks: MARKS });
  return setup;
}

async function listResultMailSubjects(email: string) {
  await server.runJobs();
  return server.sentMail
    .filter((message) => message.recipient === email && message.subject.startsWith('Your result'))
    .map((message) => message.subject)
    .sort();
}

describe('a correction of 3 MB', () => {
  const stroke = { kind: 'pen', points: Array(2000).fill({ x: 0.1234, y: 0.5678 }) };
  const pageMarkups = [{ quarterTurns: 0, annotations: Array(65).fill(stroke) }];

  it('is accepted as a draft', async () => {
    const { examiner, sheetPath, marksBody } = await createClaimedSheet(server);

    const response = await examiner.put(`${sheetPath}/draft`, { ...marksBody, pageMarkups });

    expect(response.status).toBe(204);
  });

  it('is accepted with the marks', async () => {
    const { examiner, sheetPath, marksBody } = await createClaimedSheet(server);

    const response = await examiner.post(`${sheetPath}/marks`, { ...marksBody, pageMarkups });

    expect(response.status).toBe(200);
  });
});

describe('a row with no mark', () => {
  const SECOND_ROW_MARKS = [{ label: '2', score: 5 }];

  /** The scheme's rows are worth 4 and 6, and only the first has a topic. */
  async function markSecondRow(totalMarks: number) {
    const setup = await createUploadedSheet(server, { exam: { totalMarks } });
    await correctSheet(setup.examiner, setup.sheet.id, { marks: SECOND_ROW_MARKS });
    return setup;
  }

  it('counts as 0 in its topic when every question is required', async () => {
    const { candidate, sheetPath } = await markSecondRow(10);

    const { result } = await requireBody(candidate.get(`${sheetPath}/result`));

    expect(result.topicScores).toMatchObject([{ score: 0, totalMarks: 4 }]);
  });

  it('is left out of its topic on a paper with a choice of questions', async () => {
    const { candidate, sheetPath } = await markSecondRow(6);

    const { result } = await requireBody(candidate.get(`${sheetPath}/result`));

    expect(result.topicScores).toEqual([]);
  });

  it('still has no mark when a paper with a choice of questions is opened for amendment', async () => {
    const { examiner, sheetPath } = await markSecondRow(6);

    const { correction } = await requireBody(examiner.post(`${sheetPath}/claim`));

    expect(correction.marks).toEqual(SECOND_ROW_MARKS);
  });
});

describe('saving marks', () => {
  it('shows the candidate the total, topic scores, comment and annotations', async () => {
    const { examiner, candidate, sheetPath, marksBody } = await createClaimedSheet(server);
    const pageMarkups = [
      { quarterTurns: 1, annotations: [{ kind: 'note', x: 0.5, y: 0.25, text: 'x < 3' }] },
    ];

    await requireBody(
      examiner.post(`${sheetPath}/marks`, { ...marksBody, comment: 'Well done', pageMarkups }),
    );

    expect((await candidate.get(`${sheetPath}/result`)).body.result).toMatchObject({
      totalScore: 6.5,
      percent: 65,
      topicScores: [{ name: 'Cell biology', score: 4, totalMarks: 4 }],
      comment: 'Well done',
      pageMarkups,
      correctedByName: examiner.displayName,
    });
  });

  it('emails the candidate once when the request is repeated', async () => {
    const { examiner, candidate, sheetPath, marksBody } = await createClaimedSheet(server);

    await requireBody(examiner.post(`${sheetPath}/marks`, marksBody));
    await requireBody(examiner.post(`${sheetPath}/marks`, marksBody));

    expect(await listResultMailSubjects(candidate.email)).toEqual(['Your result for Algebra paper is ready']);
  });

  it("refuses a mark above its row's maximum", async () => {
    const { examiner, sheetPath, marksBody } = await createClaimedSheet(server);

    const response = await examiner.post(`${sheetPath}/marks`, {
      ...marksBody,
      marks: [{ label: '1', score: 4.5 }],
    });

    expect(response.body.code).toBe('mark_above_maximum');
  });

  it("refuses marks that add up to more than the exam's total", async () => {
    const { examiner, sheetPath, marksBody } = await createClaimedSheet(server, { exam: { totalMarks: 6 } });

    const response = await examiner.post(`${sheetPath}/marks`, marksBody);

    expect(response.body.code).toBe('total_above_maximum');
  });

  it('refuses a mark for a row that the scheme does not have', async () => {
    const { examiner, sheetPath, marksBody } = await createClaimedSheet(server);

    const response = await examiner.post(`${sheetPath}/marks`, {
      ...marksBody,
      marks: [{ label: '9', score: 1 }],
    });

    expect(response.body.code).toBe('scheme_changed');
  });
});

describe('the marking scheme', () => {
  const scheme = [{ label: 'Essay', maxMarks: 10 }];

  it("takes the first examiner's rows when it is empty, and refuses the second's", async () => {
    const { examiner, institute, examId } = await createPaperExam(server, { paper: { scheme: [] } });
    const colleague = await addMember(institute, 'examiner');
    await requireBody(examiner.patch(`/papers/${examId}`, { scheme }));

    const response = await colleague.patch(`/papers/${examId}`, { scheme: [{ label: 'A', maxMarks: 5 }] });

    expect(response.body.code).toBe('scheme_locked');
    expect((await colleague.get(`/papers/${examId}`)).body.scheme).toMatchObject(scheme);
  });

  it('is fixed once a sheet is corrected', async () => {
    const { author, examId } = await createCorrectedSheet();

    const response = await author.patch(`/papers/${examId}`, { scheme: [] });

    expect(response.body.code).toBe('scheme_locked');
  });
});

describe('amending a corrected sheet', () => {
  it('records who, when, why and the previous marks', async () => {
    const { admin, candidate, sheet, sheetPath } = await createCorrectedSheet();

    await correctSheet(admin, sheet.id, AMENDMENT);

    expect((await candidate.get(`${sheetPath}/result`)).body.result).toMatchObject({
      totalScore: 10,
      amendments: [
        {
          amendedByName: admin.displayName,
          amendedAt: server.clock.getTime().toISOString(),
          reason: AMENDMENT.reason,
          previousScore: 6.5,
          previousMarks: MARKS,
        },
      ],
    });
  });

  it('emails the candidate', async () => {
    const { examiner, candidate, sheet } = await createCorrectedSheet();

    await correctSheet(examiner, sheet.id, AMENDMENT);

    expect(await listResultMailSubjects(candidate.email)).toContain(
      'Your result for Algebra paper was amended',
    );
  });

  it('requires a reason', async () => {
    const { examiner, sheet, sheetPath } = await createCorrectedSheet();

    const body = { id: randomUUID(), uploadId: sheet.uploadId, version: 1, marks: MARKS };
    const response = await examiner.post(`${sheetPath}/marks`, body);

    expect(response.body.fields).toEqual({ reason: 'required' });
  });

  it("does not overwrite another examiner's amendment", async () => {
    const { examiner, admin, sheet, sheetPath } = await createCorrectedSheet();
    await correctSheet(admin, sheet.id, AMENDMENT);

    const body = { id: randomUUID(), uploadId: sheet.uploadId, version: 1, marks: [], reason: 'Recount' };
    const response = await examiner.post(`${sheetPath}/marks`, body);

    expect(response.body.code).toBe('version_conflict');
  });
});

describe('held results', () => {
  const createHeldSheet = () => createCorrectedSheet({ paper: { areResultsHeld: true } });

  it('are neither shown nor announced to the candidate', async () => {
    const { candidate, sheetPath } = await createHeldSheet();

    expect((await candidate.get(`${sheetPath}/result`)).body.result).toBeNull();
    expect(await listResultMailSubjects(candidate.email)).toEqual([]);
  });

  it.each(['author', 'examiner'])('are shown and announced when an %s releases them', async (role) => {
    const setup = await createHeldSheet();

    await requireBody(setup[role].patch(`/papers/${setup.examId}`, { areResultsHeld: false }));

    expect((await setup.candidate.get(`${setup.sheetPath}/result`)).body.result.totalScore).toBe(6.5);
    expect(await listResultMailSubjects(setup.candidate.email)).toHaveLength(1);
  });

  it('do not show the candidate an amendment made before the release', async () => {
    const { examiner, candidate, examId, sheet, sheetPath } = await createHeldSheet();
    await correctSheet(examiner, sheet.id, AMENDMENT);
    server.clock.advanceSeconds(60);

    await requireBody(examiner.patch(`/papers/${examId}`, { areResultsHeld: false }));

    expect((await candidate.get(`${sheetPath}/result`)).body.result).toMatchObject({
      totalScore: 10,
      amendments: [],
    });
  });
});
