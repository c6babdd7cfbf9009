import {
  buildAttemptResult,
  buildAttemptReview,
  buildReviewedQuestion,
} from '../../../dev/fakeApi/rows/results';
import { buildResultHtml } from './resultDocument';

const MARKUP = '<script>alert(1)</script>';

function buildHtml(overrides = {}) {
  return buildResultHtml({
    brand: { name: 'Northfield', logoDataUri: null },
    result: buildAttemptResult(),
    review: buildAttemptReview(),
    imageDataUris: {},
    ...overrides,
  });
}

const buildQuestionText = (question) =>
  buildHtml({ review: buildAttemptReview([buildReviewedQuestion(question)]) })
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');

it('escapes every text that a user entered', () => {
  const html = buildHtml({
    brand: { name: MARKUP, logoDataUri: null },
    result: buildAttemptResult({
      examTitle: MARKUP,
      candidate: { id: 'member-1', displayName: MARKUP, rollNumber: MARKUP },
      topicScores: [{ topicId: 'topic-1', name: MARKUP, score: 1, totalMarks: 1 }],
    }),
    review: buildAttemptReview([
      buildReviewedQuestion({
        stem: MARKUP,
        options: [MARKUP, MARKUP],
        explanation: MARKUP,
        topicName: MARKUP,
      }),
      buildReviewedQuestion({
        type: 'fill',
        stem: '[[1]]',
        options: [],
        blankCount: 1,
        answer: [MARKUP],
        correct: [[MARKUP]],
      }),
    ]),
  });

  expect(html).not.toContain('<script');
});

it('labels the chosen and the correct option', () => {
  expect(buildQuestionText({ options: ['Ribosome', 'Mitochondrion'], answer: 0, correct: 1 })).toContain(
    'A Ribosome Chosen answer B Mitochondrion Correct answer',
  );
});

it('prints the chosen and the correct chip of each blank', () => {
  const question = {
    type: 'dragdrop',
    stem: '[[1]] [[2]]',
    options: ['light', 'water'],
    blankCount: 2,
    answer: [1, null],
    correct: [1, 0],
    blankResults: [true, false],
  };

  expect(buildQuestionText(question)).toContain('1 ✓ water water 2 ✗ — light');
});

it('embeds the logo', () => {
  expect(buildHtml({ brand: { name: 'Northfield', logoDataUri: 'data:image/png;base64,AAAA' } })).toContain(
    '<img src="data:image/png;base64,AAAA"',
  );
});
