import { describe, expect, it } from 'vitest';
import { createSecondSession } from '../../dev/memberClients.js';
import {
  completeAttempt,
  createExam,
  createOpenAttempt,
  readResult,
  readReview,
  RIGHT,
  saveAnswers,
  startAttempt,
  submitAttempt,
  WRONG,
} from '../attempts/attemptFactories.js';
import { createInstitute, createPublishedExam, createQuestion, createTopic } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

describe('the result', () => {
  it('breaks the score down by topic', async () => {
    const institute = await createInstitute(server);
    const genetics = await createTopic(institute.author, 'Genetics');
    const questions = [
      await createQuestion(institute),
      await createQuestion(institute, { topicId: genetics.id, marks: 2 }),
    ];
    const exam = await createPublishedExam(institute, { questionIds: questions.map(({ id }) => id) });

    const result = await readResult(
      institute.candidate,
      await completeAttempt(institute.candidate, exam.id, [RIGHT, WRONG]),
    );

    expect(result.topicScores).toMatchObject([
      { name: 'Cell biology', score: 1, totalMarks: 1 },
      { name: 'Genetics', score: 0, totalMarks: 2 },
    ]);
  });

  it('applies negative marking and the pass percentage', async () => {
    const { candidate, exam } = await createExam(server, {
      questions: [{}, {}],
      negativeMarkPercent: 25,
      passPercent: 50,
    });

    const result = await readResult(candidate, await completeAttempt(candidate, exam.id, [RIGHT, WRONG]));

    expect(result).toMatchObject({ score: 0.75, percent: 37.5, isPassed: false });
  });

  it('has the time per question', async () => {
    const { candidate, attempt, questions } = await createOpenAttempt(server);
    const progress = {
      sequenceNumber: 1,
      currentQuestionIndex: 0,
      timePerQ: { [questions[0].id]: 42 },
      bookmarks: [],
    };
    server.clock.advanceSeconds(50);

    await submitAttempt(candidate, attempt, [], { progress });

    expect(await readResult(candidate, attempt)).toMatchObject({
      elapsedSec: 50,
      questions: [{ timeSec: 42 }],
    });
  });
});

describe('the review', () => {
  it('has the answer, key, marks and explanation', async () => {
    const { candidate, exam } = await createExam(server);

    const review = await readReview(candidate, await completeAttempt(candidate, exam.id, [WRONG]));

    expect(review.questions).toMatchObject([
      {
        answer: WRONG,
        correct: RIGHT,
        awardedMarks: 0,
        outcome: 'incorrect',
        explanation: 'Aerobic respiration ends in the mitochondria.',
      },
    ]);
  });

  it('is open to an author before release', async () => {
    const { author, candidate, exam } = await createExam(server, { answerRelease: 'afterClose' });

    const review = await readReview(author, await completeAttempt(candidate, exam.id));

    expect(review.questions[0].correct).toBe(RIGHT);
  });

  it('keeps shuffled answers with their questions and options across phones', async () => {
    const options = ['a', 'b', 'c', 'd', 'e'];
    const questions = options.map((text, correct) => ({ stem: text, options, correct }));
    const { candidate, exam, attempt } = await createOpenAttempt(server, {
      questions,
      shuffleQuestions: true,
      shuffleOptions: true,
    });
    await saveAnswers(
      candidate,
      attempt,
      attempt.questions.map((question) => question.options.indexOf(question.stem)),
    );
    const secondPhone = await createSecondSession(server, candidate);
    await submitAttempt(secondPhone, await startAttempt(secondPhone, exam.id));

    const review = await readReview(secondPhone, attempt);

    expect(
      review.questions.map((each) => [each.options[each.answer], each.options[each.correct], each.outcome]),
    ).toEqual(attempt.questions.map(({ stem }) => [stem, stem, 'correct']));
  });

  it('gives partial credit for shuffled chips', async () => {
    const question = {
      type: 'dragdrop',
      stem: '[[1]] [[2]] [[3]] [[4]]',
      options: [...'abcde'],
      correct: [0, 1, 2, 3],
      marks: 2,
    };
    const { candidate, attempt } = await createOpenAttempt(server, { questions: [question] });
    await submitAttempt(candidate, attempt, [
      [...'abce'].map((text) => attempt.questions[0].options.indexOf(text)),
    ]);

    const review = await readReview(candidate, attempt);

    expect(review.questions).toMatchObject([{ awardedMarks: 1.5, blankResults: [true, true, true, false] }]);
  });
});
