import {
  chooseOption,
  FILL_QUESTION,
  MULTI_QUESTION,
  pressButton,
  publishExamForCandidate,
  SINGLE_QUESTION,
  startExam,
  submitExam,
} from '../support/examPlayer';
import { expect, test } from '../support/fixtures';

test('two correct answers of three score 66.67%, with matching topic bars', async ({
  page,
  institute,
  openApp,
}) => {
  const { candidate } = await publishExamForCandidate(institute, [
    SINGLE_QUESTION,
    MULTI_QUESTION,
    FILL_QUESTION,
  ]);
  await openApp(candidate);
  await startExam(page);

  await chooseOption(page, 'Mitochondrion');
  await pressButton(page, 'Next');
  await chooseOption(page, 'Cell wall');
  await chooseOption(page, 'Chloroplast');
  await pressButton(page, 'Next');
  await page.getByLabel('Blank 1').fill('uracil');
  await submitExam(page);

  await expect(page.getByText('2 / 3', { exact: true })).toBeVisible();
  await expect(page.getByText('66.67%').last()).toBeVisible();
  await expect(page.getByRole('img', { name: 'Cell biology: 2 / 2' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Genetics: 0 / 1' })).toBeVisible();
});
