import { describe, expect, it } from 'vitest';
import { findAnswerError, type AnswerKey } from '../../src/modules/attempts/answers.js';
import { calculatePercent, isPassingScore, sumMarks } from '../../src/modules/attempts/marks.js';
import { calculateTotalScore, scoreAnswer, sumByTopic } from '../../src/modules/attempts/scoring.js';

function buildQuestion(key: AnswerKey, marks = 2, options = ['a', 'b', 'c', 'd', 'e']) {
  return { key, marks, options, allowChipReuse: false };
}

const single = buildQuestion({ type: 'single', correct: 1 });
const multi = buildQuestion({ type: 'multi', correct: [0, 2] });
const fill = buildQuestion({ type: 'fill', correct: [['colour', 'color'], ['red']] });
const dragdrop = buildQuestion({ type: 'dragdrop', correct: [0, 1, 2, 3] });

describe('choice questions', () => {
  it('awards full marks for the correct option', () => {
    expect(scoreAnswer(single, 1)).toMatchObject({ awardedMarks: 2, outcome: 'correct' });
  });

  it('awards nothing for another option', () => {
    expect(scoreAnswer(single, 0)).toMatchObject({ awardedMarks: 0, outcome: 'incorrect' });
  });

  it('accepts the correct set in any order', () => {
    expect(scoreAnswer(multi, [2, 0]).awardedMarks).toBe(2);
  });

  it.each([[[0]], [[0, 1, 2]]])('awards nothing for the set %j', (answer) => {
    expect(scoreAnswer(multi, answer).awardedMarks).toBe(0);
  });
});

describe('fill in the blank', () => {
  const scoreText = (accepted: string, typed: string) =>
    scoreAnswer(buildQuestion({ type: 'fill', correct: [[accepted]] }), [typed]).outcome;

  it.each([
    ['case and outer spaces', 'Paris', '  pARIS '],
    ['curly quotes', "don't", 'don’t'],
    ['a decomposed accent', 'caf\u00E9', 'cafe\u0301'],
    ['a trailing non-breaking space', 'cell', 'cell\u00A0'],
    ['repeated spaces', 'cell wall', 'cell \u00A0 wall'],
    ['a zero-width space', 'cell', 'ce\u200Bll'],
    ['full-width forms', 'h2o', 'Ｈ２Ｏ'],
    ['the final form of sigma', 'οδοσ', 'ΟΔΟΣ'],
  ])('ignores %s', (_, accepted, typed) => {
    expect(scoreText(accepted, typed)).toBe('correct');
  });

  it.each([
    ['a superscript', 'x²', 'x2'],
    ['an accent', 'café', 'cafe'],
  ])('keeps %s significant', (_, accepted, typed) => {
    expect(scoreText(accepted, typed)).toBe('incorrect');
  });

  it('matches any accepted text of a blank', () => {
    expect(scoreAnswer(fill, ['color', 'red']).outcome).toBe('correct');
  });

  it('awards a share of the marks per blank', () => {
    expect(scoreAnswer(fill, ['colour', 'blue'])).toEqual({
      awardedMarks: 1,
      outcome: 'partial',
      blankResults: [true, false],
    });
  });

  it('treats blanks that hold only spaces as unanswered', () => {
    expect(scoreAnswer(fill, [' ', '']).outcome).toBe('unanswered');
  });
});

describe('drag and drop', () => {
  it('awards 1.5 of 2 marks for 3 of 4 blanks', () => {
    expect(scoreAnswer(dragdrop, [0, 1, 2, null]).awardedMarks).toBe(1.5);
  });

  it('treats chips with the same text as interchangeable', () => {
    const question = buildQuestion({ type: 'dragdrop', correct: [0, 1] }, 2, ['the', 'the']);

    expect(scoreAnswer(question, [1, 0]).awardedMarks).toBe(2);
  });

  it('rounds half up without floating-point error', () => {
    const question = buildQuestion({ type: 'dragdrop', correct: [0, 1] }, 2.01);

    expect(scoreAnswer(question, [0, null]).awardedMarks).toBe(1.01);
  });
});

describe('negative marking', () => {
  it('deducts the percentage for a wrong choice', () => {
    expect(scoreAnswer(single, 0, 25).awardedMarks).toBe(-0.5);
  });

  it.each([[null], [[]]])('deducts nothing for the empty answer %j', (answer) => {
    expect(scoreAnswer(multi, answer, 25).awardedMarks).toBe(0);
  });

  it('deducts nothing for wrong blanks', () => {
    expect(scoreAnswer(fill, ['x', 'y'], 25).awardedMarks).toBe(0);
  });

  it('keeps the total at 0 or above', () => {
    expect(calculateTotalScore([-0.5, -0.5, 0.25])).toBe(0);
  });
});

describe('totals', () => {
  it('sums decimal marks exactly', () => {
    expect(sumMarks([0.1, 0.2])).toBe(0.3);
  });

  it('rounds the percent to 2 decimals', () => {
    expect(calculatePercent(2, 3)).toBe(66.67);
  });

  it('passes a score that equals the pass percentage', () => {
    expect(isPassingScore(2, 5, 40)).toBe(true);
  });

  it('sums only the questions of each topic', () => {
    const topicScores = sumByTopic([
      { topicId: 'cells', score: 1, totalMarks: 1 },
      { topicId: 'genes', score: 0, totalMarks: 2 },
      { topicId: 'cells', score: 0.5, totalMarks: 1 },
    ]);

    expect(topicScores).toEqual([
      { topicId: 'cells', score: 1.5, totalMarks: 2 },
      { topicId: 'genes', score: 0, totalMarks: 2 },
    ]);
  });
});

describe('answer validation', () => {
  it.each([
    ['an array for a single choice', single, [1]],
    ['an option index out of range', single, 5],
    ['a repeated option', multi, [0, 0]],
    ['too few blanks', fill, ['colour']],
    ['option indexes for text blanks', fill, [0, 1]],
    ['a chip used twice', dragdrop, [0, 0, null, null]],
  ])('refuses %s', (_, question, answer) => {
    expect(findAnswerError(question, answer)).not.toBeNull();
  });

  it('accepts a chip used twice when allowChipReuse is true', () => {
    expect(findAnswerError({ ...dragdrop, allowChipReuse: true }, [0, 0, null, null])).toBeNull();
  });
});
