import { expectNoSeriousViolations } from '../support/accessibility';
import { createEmail, createInstitute } from '../support/accounts';
import { expect, restartApp, test } from '../support/fixtures';
import { signInWithMailedCode, signInWithPassword } from '../support/signIn';

test('an invited author signs in with a code and gets the author tabs', async ({
  page,
  institute,
  openApp,
  openSecondPhone,
}) => {
  const email = createEmail('Ravi Menon');
  await openApp(institute.admin);
  await page.getByLabel('Invite by email').fill(email);
  await page.getByRole('radio', { name: 'Author' }).click();
  await page.getByRole('button', { name: 'Send invite' }).click();
  await expect(page.getByText(`Invite sent to ${email}`)).toBeVisible();

  const authorPage = await openSecondPhone(null);
  await signInWithMailedCode(authorPage, email);

  await expect(authorPage.getByRole('tab')).toHaveText(['Questions', 'Lessons', 'Exams', 'Profile']);
});

test('a member sets a password and signs in with it', async ({ page, institute, openApp }) => {
  await openApp(institute.admin, { screen: 'Profile' });
  await page.getByRole('button', { name: 'Set a password' }).click();
  await page.getByLabel('New password').fill('quiet river lantern');
  await page.getByRole('button', { name: 'Save password' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Sign out?')).toBeVisible();
  await page.getByRole('button', { name: 'Sign out' }).last().click();
  await expect(page.getByText('Welcome to Markwell')).toBeVisible();
  await expectNoSeriousViolations(page);

  await signInWithPassword(page, institute.admin.email, 'quiet river lantern');

  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
});

test('accepting a second invite switches institute', async ({ page, institute, openApp }) => {
  const otherInstitute = await createInstitute('Harbour School');
  await otherInstitute.admin.api.post('/members', {
    body: { email: institute.admin.email, role: 'examiner' },
  });
  await openApp(institute.admin, { screen: 'Profile' });

  await page.getByRole('button', { name: 'Accept' }).click();

  await expect(page.getByRole('tab')).toHaveText(['To correct', 'Corrected', 'Profile']);
});

test('the app opens offline with the stored session', async ({ page, context, institute, openApp }) => {
  await openApp(institute.admin);
  await context.setOffline(true);

  await restartApp(page, { screen: 'Profile' });

  await expect(page.getByText(institute.admin.email)).toBeVisible();
});
