import { expectNoSeriousViolations } from '../support/accessibility';
import { createEmail } from '../support/accounts';
import { expect, test } from '../support/fixtures';

test('an imported roster file fills a new group', async ({ page, institute, openApp }) => {
  const csv = `Email,Name,Group\n${createEmail('Mei')},Mei Tanaka,Year 12\n${createEmail('Omar')},Omar Haddad,Year 12`;
  await openApp(institute.admin, { screen: 'RosterImport' });
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file', exact: true }).click();
  await (await fileChooser).setFiles({ name: 'roster.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
  await page.getByRole('button', { name: 'Invite 2 people' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: /^Groups/ }).click();
  await page.getByRole('button', { name: /Year 12/ }).click();

  await expect(page.getByRole('button', { name: /from the group/ })).toHaveCount(2);
  await expectNoSeriousViolations(page);
});
