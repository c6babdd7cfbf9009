import { buildQuestion } from '../../../dev/fakeApi/rows/bank';
import type { Question } from '../../lib/questionsApi';
import {
  buildQuestionContent,
  convertToQuestionValues,
  createEmptyQuestionValues,
  type QuestionFormValues,
} from './questionForm';
import { validateChoices, validateStem } from './questionValidation';

function buildValues(overrides: Partial<QuestionFormValues>): QuestionFormValues {
  return { ...createEmptyQuestionValues(), ...overrides };
}

it.each<Pick<Question, 'type' | 'stem' | 'options' | 'correct' | 'allowChipReuse'>>([
  { type: 'single', stem: 'Pick', options: ['a', 'b'], correct: 1, allowChipReuse: false },
  { type: 'multi', stem: 'Pick', options: ['a', 'b', 'c'], correct: [0, 2], allowChipReuse: false },
  { type: 'fill', stem: '[[1]] [[2]]', options: [], correct: [['a', 'b'], ['c']], allowChipReuse: false },
  { type: 'dragdrop', stem: '[[1]] [[2]]', options: ['a', 'a', 'b'], correct: [0, 1], allowChipReuse: false },
  { type: 'dragdrop', stem: '[[1]] [[2]]', options: ['a', 'b'], correct: [0, 0], allowChipReuse: true },
])('round-trips a $type question with the key $correct', (content) => {
  expect(buildQuestionContent(convertToQuestionValues(buildQuestion(content)))).toEqual(content);
});

it('keeps the key on its option when an empty option is omitted', () => {
  const choices = [
    { text: 'a', isCorrect: false },
    { text: ' ', isCorrect: false },
    { text: 'c', isCorrect: true },
  ];

  expect(buildQuestionContent(buildValues({ choices }))).toMatchObject({ options: ['a', 'c'], correct: 1 });
});

it('keeps each answer with its blank when blanks are renumbered', () => {
  const values = buildValues({
    type: 'fill',
    stem: '[[3]] then [[1]]',
    acceptedAnswers: ['one', 'two', 'three'],
  });

  expect(buildQuestionContent(values)).toMatchObject({
    stem: '[[1]] then [[2]]',
    correct: [['three'], ['one']],
  });
});

it('rejects a repeated blank number', () => {
  expect(validateStem('[[1]] and [[1]]', buildValues({ type: 'fill' }))).toMatch(/its own number/);
});

it('rejects two correct options after a switch to single choice', () => {
  const choices = ['a', 'b'].map((text) => ({ text, isCorrect: true }));

  expect(validateChoices(buildValues({ type: 'single', choices }))).toMatch(/only one/);
});
