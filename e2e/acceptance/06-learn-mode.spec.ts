import { expectNoSeriousViolations } from '../support/accessibility';
import { pressButton, publishExamForCandidate, SINGLE_QUESTION } from '../support/examPlayer';
import { expect, test } from '../support/fixtures';

test('"Show card" reveals the flash card and the correct answer, with no timer', async ({
  page,
  institute,
  openApp,
}) => {
  const question = { ...SINGLE_QUESTION, flashCard: 'Mitochondria make most ATP.' };
  const { candidate } = await publishExamForCandidate(institute, [question], {
    learnModeAvailability: 'always',
  });
  await openApp(candidate);
  await pressButton(page, 'View exam');
  await pressButton(page, /^Learn mode/);

  await pressButton(page, 'Show card');

  await expect(page.getByText('Mitochondria make most ATP.')).toBeVisible();
  await expect(page.getByLabel(/Mitochondrion.*Correct answer/)).toBeVisible();
  await expect(page.getByRole('timer')).toHaveCount(0);
  await expectNoSeriousViolations(page);
});
