import type { Locator } from '@playwright/test';

import { expectNoSeriousViolations } from '../support/accessibility';
import { pressButton, publishExamForCandidate, SINGLE_QUESTION } from '../support/examPlayer';
import { expect, test } from '../support/fixtures';
import { grantProctoringPermissions, startProctoredExam } from '../support/proctoring';

async function expectLoadedSnapshot(image: Locator): Promise<void> {
  await expect(image).toHaveJSProperty('naturalWidth', 480);
}

test("a snapshot from the camera reaches the monitor's card and timeline", async ({
  page,
  institute,
  openApp,
  openSecondPhone,
}) => {
  const { examId, candidate } = await publishExamForCandidate(institute, [SINGLE_QUESTION], {
    proctored: true,
  });
  await grantProctoringPermissions(page);
  await openApp(candidate, { screen: 'ProctoringCheck', params: { examId, purpose: 'start' } });
  const upload = page.waitForResponse(
    (response) => response.url().endsWith('/snapshots') && response.request().method() === 'POST',
  );
  await startProctoredExam(page);
  await expect(page.getByText('Camera and location are monitored')).toBeVisible();
  await upload;

  const adminPage = await openSecondPhone(institute.admin);
  await pressButton(adminPage, /Biology midterm.*1 in progress/);
  await expect(adminPage.getByText('59.3293, 18.0686')).toBeVisible();
  await expectLoadedSnapshot(adminPage.getByAltText('Latest snapshot of Asha Rao'));
  await expectNoSeriousViolations(adminPage);

  await pressButton(adminPage, /Asha Rao.*In progress/);
  await pressButton(adminPage, /^Enlarge the snapshot/);
  await expectLoadedSnapshot(adminPage.getByRole('dialog').getByAltText(/^Snapshot at/));
});
