import { setTimeout } from 'node:timers/promises';

import type { Page } from '@playwright/test';

import { expectNoSeriousViolations } from '../support/accessibility';
import { getEnvironment } from '../support/environment';
import {
  chooseOption,
  DRAG_DROP_QUESTION,
  dragBlank,
  FILL_QUESTION,
  fillBlankByDragging,
  fillBlankByTapping,
  getBlank,
  MULTI_QUESTION,
  pressButton,
  publishExamForCandidate,
  SINGLE_QUESTION,
  startExam,
  submitExam,
  type QuestionDraft,
} from '../support/examPlayer';
import { createSecondSession, expect, test } from '../support/fixtures';

const RESPONSE_DELAY_MS = 500;
const PLANETS = ['Mercury', 'Venus', 'Earth', 'Mars', 'Jupiter', 'Saturn'];

const SIX_BLANK_QUESTION: QuestionDraft = {
  type: 'dragdrop',
  topic: 'Astronomy',
  stem: 'Nearest to the Sun is [[1]], followed by [[2]], then [[3]] and [[4]]. Beyond the asteroid belt lie [[5]] and [[6]].',
  options: PLANETS,
  correct: [0, 1, 2, 3, 4, 5],
  marks: 6,
};

/** The server handles every request, but every third response of each route is lost, starting with its first. */
async function degradeConnection(page: Page): Promise<void> {
  const requestCounts = new Map<string, number>();
  await page.route(`${getEnvironment().apiUrl}/**`, async (route) => {
    const requestIndex = requestCounts.get(route.request().url()) ?? 0;
    requestCounts.set(route.request().url(), requestIndex + 1);
    const response = await route.fetch();
    await setTimeout(RESPONSE_DELAY_MS);
    await (requestIndex % 3 === 0 ? route.abort() : route.fulfill({ response }));
  });
}

test('an exam is completed on a slow connection that drops a third of the responses', async ({
  page,
  institute,
  openApp,
}) => {
  const questions = [SINGLE_QUESTION, MULTI_QUESTION, FILL_QUESTION, DRAG_DROP_QUESTION];
  const { examId, candidate } = await publishExamForCandidate(institute, questions, { maxAttempts: 3 });
  await degradeConnection(page);
  await openApp(candidate);
  await startExam(page);

  await chooseOption(page, 'Mitochondrion');
  await pressButton(page, 'Next');
  await chooseOption(page, 'Cell wall');
  await chooseOption(page, 'Chloroplast');
  await pressButton(page, 'Next');
  await page.getByLabel('Blank 1').pressSequentially('thymine', { delay: 200 });
  await pressButton(page, 'Next');
  for (const [index, chip] of DRAG_DROP_QUESTION.options.slice(0, 4).entries()) {
    await fillBlankByTapping(page, chip, index + 1);
  }
  await submitExam(page);

  await expect(page.getByText('5 / 5', { exact: true })).toBeVisible();
  expect(await candidate.api.get('/my/exams/{id}', { path: { id: examId } })).toMatchObject({
    usedAttemptCount: 1,
  });
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a second phone takes over with the saved answers, and the first one stops', async ({
  page,
  institute,
  openApp,
  openSecondPhone,
}) => {
  const { examId, candidate } = await publishExamForCandidate(institute, [SINGLE_QUESTION]);
  await openApp(candidate);
  await startExam(page);
  await chooseOption(page, 'Mitochondrion');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  const secondPage = await openSecondPhone(await createSecondSession(candidate), {
    screen: 'ExamIntroduction',
    params: { examId },
  });
  await pressButton(secondPage, 'Resume exam');
  await expect(secondPage.getByRole('radio', { name: /Mitochondrion/ })).toBeChecked();
  await submitExam(page);

  await expect(page.getByText('This exam is open on another phone')).toBeVisible();
});

for (const [method, fillBlank] of Object.entries({
  dragging: fillBlankByDragging,
  tapping: fillBlankByTapping,
})) {
  test(`six blanks on a small phone at font size XL are filled by ${method}`, async ({
    page,
    institute,
    openApp,
  }) => {
    const { candidate } = await publishExamForCandidate(institute, [SIX_BLANK_QUESTION]);
    await page.setViewportSize({ width: 320, height: 568 });
    await openApp(candidate);
    await startExam(page);
    await pressButton(page, 'Display settings');
    await page.getByRole('radio', { name: 'XL' }).click();
    await pressButton(page, 'Close');

    for (const [index, planet] of PLANETS.entries()) await fillBlank(page, planet, index + 1);

    await expect(page.getByRole('button', { name: /^Blank \d/ })).toHaveText(PLANETS);
  });
}

test('two placed chips are swapped by dragging one onto the other', async ({ page, institute, openApp }) => {
  const { candidate } = await publishExamForCandidate(institute, [DRAG_DROP_QUESTION]);
  await openApp(candidate);
  await startExam(page);
  await fillBlankByTapping(page, 'light', 1);
  await fillBlankByTapping(page, 'oxygen', 3);

  await dragBlank(page, 1, getBlank(page, 3));

  await expect(page.getByRole('button', { name: /^Blank \d/ })).toHaveText(['oxygen', '2', 'light', '4']);
});

test('a flash card below the fold scrolls into view', async ({ page, institute, openApp }) => {
  const flashCard = 'Mitochondria make most of the ATP.';
  const { candidate, examId } = await publishExamForCandidate(
    institute,
    [{ ...SINGLE_QUESTION, flashCard }],
    {
      learnModeAvailability: 'always',
    },
  );
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(candidate, { screen: 'LearnSession', params: { examId } });

  await pressButton(page, 'Show card');

  await expect(page.getByText(flashCard)).toBeInViewport({ ratio: 1 });
});

test('no question type has a serious accessibility violation', async ({ page, institute, openApp }) => {
  const questions = [SINGLE_QUESTION, MULTI_QUESTION, FILL_QUESTION, DRAG_DROP_QUESTION];
  const { candidate } = await publishExamForCandidate(institute, questions, {
    allowPause: true,
    allowBookmark: true,
  });
  await openApp(candidate);
  await startExam(page);

  for (const buttonName of ['Next', 'Next', 'Next', 'Finish']) {
    await expectNoSeriousViolations(page);
    await pressButton(page, buttonName);
  }
});
