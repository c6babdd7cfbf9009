import path from 'node:path';

import { expectNoSeriousViolations } from '../support/accessibility';
import { createEmail } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { signInWithMailedCode } from '../support/signIn';

const LOGO_FILE = path.join(__dirname, '../../assets/icon.png');

test('a new user creates an institute and sees its logo in the home header', async ({ page, openApp }) => {
  await openApp(null);
  await signInWithMailedCode(page, createEmail('Dana Whitfield'));
  await expect(page.getByText('Ask your administrator for an invite')).toBeVisible();

  await page.getByRole('button', { name: 'Set up a new institute' }).click();
  await page.getByLabel('Institute name').fill('Harbour School');
  await page.getByLabel('Your name').fill('Dana Whitfield');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a logo' }).click();
  await (await fileChooser).setFiles(LOGO_FILE);
  await expect(page.getByRole('button', { name: 'Change logo' })).toBeVisible();
  await page.getByRole('button', { name: 'Create institute' }).click();

  await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();
  await expect(page.getByAltText('Harbour School logo')).not.toHaveJSProperty('naturalWidth', 0);
  await expectNoSeriousViolations(page);
});
