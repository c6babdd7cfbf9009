import Papa from 'papaparse';
import { beforeAll, describe, expect, it } from 'vitest';
import { completeAttempt, RIGHT, startAttempt, WRONG } from '../attempts/attemptFactories.js';
import { insertPaperExam, insertSheet } from '../results/sheetFactories.js';
import {
  addMember,
  createGroup,
  createInstitute,
  createPublishedExam,
  createQuestion,
} from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

/** Ada and Ben score 2 of 2, and the third candidate 1. Dev only used learn mode, and Eve is still sitting. */
async function createClass() {
  const institute = await createInstitute(server);
  const names = ['Ada', 'Ben', '=Cy()', 'Dev', 'Eve'];
  const candidates = await Promise.all(
    names.map((displayName) => addMember(institute, 'candidate', { displayName })),
  );
  const [ada, ben, cy, dev, eve] = candidates;
  const candidateIds = candidates.map(({ id }) => id);
  const questionIds = [(await createQuestion(institute)).id, (await createQuestion(institute)).id];
  const exam = await createPublishedExam(institute, {
    questionIds,
    candidateIds,
    maxAttempts: 2,
    passPercent: 60,
    learnModeAvailability: 'always',
  });

  await completeAttempt(ada, exam.id, [RIGHT, RIGHT]);
  await completeAttempt(ben, exam.id, [WRONG, WRONG]);
  await completeAttempt(ben, exam.id, [RIGHT, RIGHT]);
  await completeAttempt(cy, exam.id, [WRONG, RIGHT]);
  await startAttempt(dev, exam.id, { mode: 'learn' });
  await startAttempt(eve, exam.id);

  const paperExam = await insertPaperExam(institute, {
    candidateIds,
    closesAt: server.clock.getInstant(200),
  });
  await insertSheet(institute, paperExam.id, cy, { score: 15 });
  await insertSheet(institute, paperExam.id, ben);
  return { ...institute, exam, paperExam, group: await createGroup(institute, [cy.id, dev.id]) };
}

let setup: Awaited<ReturnType<typeof createClass>>;

beforeAll(async () => {
  setup = await createClass();
});

async function listEntries(query = '', examId = setup.exam.id) {
  const { body } = await setup.author.get(`/exams/${examId}/gradebook?${query}`).expect(200);
  return body.items.map(({ candidate, state, percent, rank }) => [
    candidate.displayName,
    state,
    percent,
    rank,
  ]);
}

async function downloadRows(path: string) {
  const { text } = await setup.author.get(path).expect(200);
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

describe('entries', () => {
  it('rank the best attempt of each assigned candidate', async () => {
    expect(await listEntries()).toEqual([
      ['Ada', 'submitted', 100, 1],
      ['Ben', 'submitted', 100, 1],
      ['=Cy()', 'submitted', 50, 3],
      ['Dev', 'notStarted', null, null],
      ['Eve', 'inProgress', null, null],
    ]);
  });

  it('mark a candidate as absent once the exam has closed', async () => {
    server.clock.advanceSeconds(120 * 60);

    expect(await listEntries('filter=missing')).toEqual([['Dev', 'absent', null, null]]);
  });

  it('are ranked within the selected group', async () => {
    expect(await listEntries(`groupId=${setup.group.id}&filter=scored`)).toEqual([
      ['=Cy()', 'submitted', 50, 1],
    ]);
  });

  it('keep their rank in a search', async () => {
    expect(await listEntries('search=cy(')).toEqual([['=Cy()', 'submitted', 50, 3]]);
  });

  it('continue from the cursor', async () => {
    const { nextCursor } = (await setup.author.get(`/exams/${setup.exam.id}/gradebook?limit=4`)).body;

    expect(await listEntries(`cursor=${nextCursor}`)).toEqual([['Eve', 'inProgress', null, null]]);
  });

  it('cover the sheets of a paper exam', async () => {
    expect(await listEntries('limit=3', setup.paperExam.id)).toEqual([
      ['=Cy()', 'corrected', 75, 1],
      ['Ada', 'notStarted', null, null],
      ['Ben', 'awaitingCorrection', null, null],
    ]);
  });
});

describe('the summary', () => {
  const readSummary = async () => (await setup.author.get(`/exams/${setup.exam.id}/gradebook/summary`)).body;

  it('counts candidates by progress', async () => {
    expect(await readSummary()).toMatchObject({
      assignedCount: 5,
      scoredCount: 3,
      pendingCount: 1,
      missingCount: 1,
      passedCount: 2,
    });
  });

  it('averages the scores that count', async () => {
    expect(await readSummary()).toMatchObject({
      meanScore: 1.67,
      medianScore: 2,
      topicAverages: [{ name: 'Cell biology', percent: 83.33 }],
    });
  });

  it('puts 100 percent in the last bin of the histogram', async () => {
    expect((await readSummary()).histogram.map(({ candidateCount }) => candidateCount)).toEqual([
      0, 0, 0, 0, 0, 1, 0, 0, 0, 2,
    ]);
  });
});

describe('CSV', () => {
  it('has a column per topic and question', async () => {
    const [row] = await downloadRows(`/exams/${setup.exam.id}/gradebook/export`);

    expect(row).toMatchObject({ Score: '1', Result: 'Fail', 'Cell biology': '1', Q1: '0', Q2: '1' });
  });

  it('keeps a name from becoming a formula', async () => {
    const [row] = await downloadRows(`/exams/${setup.exam.id}/gradebook/export`);

    expect(row.Name).toBe("'=Cy()");
  });

  it('has the rows of the marking scheme for a paper exam', async () => {
    const [row] = await downloadRows(`/exams/${setup.paperExam.id}/gradebook/export`);

    expect(row['Question 1a']).toBe('15');
  });

  it("has a column per exam in a group's term record", async () => {
    expect(await downloadRows(`/groups/${setup.group.id}/term-record`)).toMatchObject([
      { 'Biology test (%)': '50', 'Algebra paper (%)': '75', 'Average (%)': '62.5' },
      { Name: 'Dev', 'Average (%)': '' },
    ]);
  });
});

describe.each(['gradebook', 'gradebook/summary', 'gradebook/export', 'analysis', 'corrections'])(
  'GET /exams/:id/%s',
  (route) => {
    it('returns 404 for another institute', async () => {
      const { admin } = await createInstitute(server);

      expect((await admin.get(`/exams/${setup.exam.id}/${route}`)).status).toBe(404);
    });
  },
);
