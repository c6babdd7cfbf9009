import { expectNoSeriousViolations } from '../support/accessibility';
import { expect, restartApp, test } from '../support/fixtures';

test('an author sees who last edited their question', async ({
  page,
  institute,
  openApp,
  openSecondPhone,
}) => {
  const firstAuthor = await institute.addMember('author', 'Amara Okafor');
  const secondAuthor = await institute.addMember('author', 'Ben Carter');

  await openApp(firstAuthor);
  await expect(page.getByText('No questions yet — add your first')).toBeVisible();
  await page.getByRole('button', { name: 'Add a question' }).click();
  await page.getByRole('radio', { name: 'Fill in the blank' }).click();
  await page.getByRole('textbox', { name: 'Question', exact: true }).fill('Plants store energy as ');
  await page.getByRole('button', { name: 'Add a blank' }).click();
  await page.getByLabel('Accepted answers for blank 1').fill('starch');
  await page.getByRole('button', { name: 'Topic: Choose a topic' }).click();
  await page.getByRole('button', { name: 'New topic' }).click();
  await page.getByLabel('Topic name').fill('Photosynthesis');
  await page.getByRole('button', { name: 'Create topic' }).click();
  await expect(page.getByRole('button', { name: 'Topic: Photosynthesis' })).toBeVisible();
  await expectNoSeriousViolations(page);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Last edited by Amara Okafor')).toBeVisible();

  const secondPage = await openSecondPhone(secondAuthor);
  await secondPage.getByRole('button', { name: /Plants store energy as/ }).click();
  await secondPage.getByLabel('Accepted answers for blank 1').fill('starch\nglucose');
  await secondPage.getByRole('button', { name: 'Save' }).click();
  await expect(secondPage.getByText('Question saved')).toBeVisible();

  await restartApp(page);
  await expect(page.getByText('Last edited by Ben Carter')).toBeVisible();
  await expectNoSeriousViolations(page);
});
