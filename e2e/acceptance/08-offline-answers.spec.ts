import {
  chooseOption,
  fetchOpenAttempt,
  FILL_QUESTION,
  pressButton,
  publishExamForCandidate,
  SINGLE_QUESTION,
  startExam,
} from '../support/examPlayer';
import { expect, restartApp, test } from '../support/fixtures';

test('answers given offline, before and after a restart, reach the server', async ({
  page,
  context,
  institute,
  openApp,
}) => {
  const { examId, candidate } = await publishExamForCandidate(institute, [SINGLE_QUESTION, FILL_QUESTION]);
  await openApp(candidate);
  await startExam(page);

  await context.setOffline(true);
  await chooseOption(page, 'Mitochondrion');
  await expect(page.getByText('Offline · saved on this phone')).toBeVisible();
  await restartApp(page);
  await pressButton(page, 'Resume exam');
  await expect(page.getByRole('radio', { name: /Mitochondrion/ })).toBeChecked();
  await pressButton(page, 'Next');
  await page.getByLabel('Blank 1').fill('thymine');
  await context.setOffline(false);

  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  const { answers, questions } = await fetchOpenAttempt(candidate, examId);
  expect(questions.map(({ id }) => answers[id])).toEqual([1, ['thymine']]);
});
