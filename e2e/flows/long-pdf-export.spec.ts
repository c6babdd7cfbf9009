import { completeAttempt } from '../support/completedAttempts';
import { pressButton, publishExamForCandidate, SINGLE_QUESTION } from '../support/examPlayer';
import { expect, test } from '../support/fixtures';
import { printSharedPdf } from '../support/pdf';

const SENTENCE = 'A student measures how fast a cell takes up oxygen at several temperatures. ';
const UNBROKEN_WORD = 'x'.repeat(300);

function buildLongQuestion(index: number, sentenceCount: number) {
  return {
    ...SINGLE_QUESTION,
    stem: `Begin${index}. ${SENTENCE.repeat(sentenceCount)}${UNBROKEN_WORD}`,
    explanation: `${SENTENCE}End${index}.`,
  };
}

test('a PDF of 100 long questions clips nothing and splits only a question that exceeds a page', async ({
  page,
  institute,
  openApp,
}) => {
  const questions = Array.from({ length: 100 }, (_, index) =>
    buildLongQuestion(index, index === 50 ? 120 : 3 + (index % 15)),
  );
  const { candidate, examId } = await publishExamForCandidate(institute, questions);
  const id = await completeAttempt(candidate, examId);
  await openApp(candidate, { screen: 'AttemptResult', params: { attemptId: id } });

  await pressButton(page, 'Export PDF');

  const pageTexts = await printSharedPdf(page);
  const isOnOnePage = (index: number) =>
    pageTexts.some((text) => text.includes(`Begin${index}.`) && text.includes(`End${index}.`));
  expect([...questions.keys()].filter((index) => !isOnOnePage(index))).toEqual([50]);
  expect(pageTexts.join('').replaceAll(' ', '').split(UNBROKEN_WORD)).toHaveLength(101);
});
