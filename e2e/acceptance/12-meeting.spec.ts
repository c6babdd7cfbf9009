import { expectNoSeriousViolations } from '../support/accessibility';
import { pressButton } from '../support/examPlayer';
import { expect, test } from '../support/fixtures';

test("a candidate joins the administrator's meeting from the banner", async ({
  page,
  institute,
  openApp,
  openSecondPhone,
}) => {
  const candidate = await institute.addMember('candidate', 'Asha Rao');
  await openApp(institute.admin);
  await pressButton(page, /^Start meeting/);
  await page.getByLabel('Topic (optional)').fill('Exam briefing');
  await pressButton(page, 'Start now');
  const roomText = await page.getByText(/^Placeholder video room/).innerText();

  const candidatePage = await openSecondPhone(candidate);
  await expect(candidatePage.getByText('A meeting is live')).toBeVisible();
  await pressButton(candidatePage, 'Join');

  await expect(candidatePage.getByText(roomText)).toBeVisible();
  await expect(candidatePage.getByText('2 people have joined')).toBeVisible();
  await expect(candidatePage.getByText('Dana Whitfield', { exact: true })).toBeVisible();
  await expectNoSeriousViolations(candidatePage);
});
