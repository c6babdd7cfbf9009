import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { getVerdict } from '../../src/modules/analysis/verdicts.js';
import { completeAttempt, createExam, startAttempt, submitAttempt } from '../attempts/attemptFactories.js';
import {
  addMember,
  createGroup,
  createInstitute,
  createPublishedExam,
  createQuestion,
} from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

describe('question analysis', () => {
  // The second question is wrongly keyed to Ribosome.
  const questions = [
    { marks: 3 },
    { correct: 0 },
    { type: 'fill', stem: 'A [[1]]', options: [], correct: [['cell']] },
  ];
  const responses = [
    ['Mitochondrion', 'Mitochondrion', 'cell'],
    ['Mitochondrion', 'Mitochondrion', 'cell'],
    ['Mitochondrion', 'Mitochondrion', 'Cells'],
    ['Vacuole', 'Ribosome', 'cells '],
    ['Vacuole', 'Vacuole', ''],
  ];
  let analysis;

  beforeAll(async () => {
    const institute = await createInstitute(server);
    const candidates = await Promise.all(responses.map(() => addMember(institute)));
    const created = await Promise.all(questions.map((overrides) => createQuestion(institute, overrides)));
    const exam = await createPublishedExam(institute, {
      questionIds: created.map(({ id }) => id),
      candidateIds: candidates.map(({ id }) => id),
      shuffleOptions: true,
      maxAttempts: 2,
    });
    for (const [index, candidate] of candidates.entries()) {
      const attempt = await startAttempt(candidate, exam.id);
      const answers = attempt.questions.map(({ type, options }, questionIndex) => {
        const text = responses[index][questionIndex];
        return type === 'fill' ? [text] : options.indexOf(text);
      });
      const timePerQ = { [created[0].id]: 10 * (index + 1) };
      server.clock.advanceSeconds(60);
      await submitAttempt(candidate, attempt, answers, {
        progress: { sequenceNumber: 1, currentQuestionIndex: 0, timePerQ, bookmarks: [] },
      });
    }
    await completeAttempt(candidates[0], exam.id);
    analysis = (await institute.author.get(`/exams/${exam.id}/analysis`).expect(200)).body;
  });

  it('covers first attempts only', () => {
    expect(analysis).toMatchObject({ attemptCount: 5, meanScore: 2.4 });
  });

  it('has the facility of each question', () => {
    expect(analysis.questions.map(({ facilityIndex }) => facilityIndex)).toEqual([0.6, 0.2, 0.4]);
  });

  it('counts shuffled choices by authored option', () => {
    expect(analysis.questions[1].options.map(({ chosenCount }) => chosenCount)).toEqual([1, 3, 1]);
  });

  it('groups wrong fill-in answers as scoring compares them', () => {
    expect(analysis.questions[2].wrongAnswers).toMatchObject([{ blankIndex: 0, candidateCount: 2 }]);
  });

  it('has the median time', () => {
    expect(analysis.questions[0].medianTimeSec).toBe(30);
  });

  it('flags only the wrongly keyed question', () => {
    expect(analysis.questions.map(({ verdict }) => verdict === 'suspectKey')).toEqual([false, true, false]);
  });

  it('has null statistics without attempts', async () => {
    const { author, exam } = await createExam(server);

    expect((await author.get(`/exams/${exam.id}/analysis`)).body).toMatchObject({
      meanScore: null,
      cronbachAlpha: null,
      questions: [{ facilityIndex: null, verdict: 'tooFewAttempts' }],
    });
  });
});

it.each([
  ['tooEasy', 0.95, 0.3],
  ['tooHard', 0.2, 0.3],
  ['suspectKey', 0.4, -0.4],
  ['weakDiscrimination', 0.6, 0],
  ['good', 0.6, 0.3],
])(
  'gives the verdict %s for facility %d and discrimination %d',
  (verdict, facilityIndex, discriminationIndex) => {
    expect(getVerdict({ attemptCount: 30, facilityIndex, discriminationIndex, wrongConsensusShare: 0 })).toBe(
      verdict,
    );
  },
);

describe('exposed questions', () => {
  async function listExposed({ author, questions }, picks) {
    const request = {
      examId: randomUUID(),
      questionIds: [questions[0].id],
      candidateIds: [],
      groupIds: [],
      ...picks,
    };
    return (await author.post('/exams/exposed-questions', request).expect(200)).body.items;
  }

  it('include a question that a candidate has reviewed', async () => {
    const setup = await createExam(server);
    await completeAttempt(setup.candidate, setup.exam.id);

    expect(await listExposed(setup, { candidateIds: [setup.candidate.id] })).toMatchObject([
      { examTitle: 'Biology test', candidateCount: 1 },
    ]);
  });

  it('include a practice question of a picked group', async () => {
    const setup = await createExam(server, { learnModeAvailability: 'always' });
    const group = await createGroup(setup.institute, [setup.candidate.id]);

    expect(await listExposed(setup, { groupIds: [group.id] })).toHaveLength(1);
  });

  it('leave out a key that is not released', async () => {
    const setup = await createExam(server, { answerRelease: 'afterClose' });
    await completeAttempt(setup.candidate, setup.exam.id);

    expect(await listExposed(setup, { candidateIds: [setup.candidate.id] })).toEqual([]);
  });

  it('leave out a key that only other candidates can see', async () => {
    const setup = await createExam(server, { learnModeAvailability: 'always' });

    expect(await listExposed(setup, { candidateIds: [(await addMember(setup.institute)).id] })).toEqual([]);
  });
});
