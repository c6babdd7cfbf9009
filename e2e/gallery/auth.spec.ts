import { createEmail, createInstitute, signInWithCode } from '../support/accounts';
import { signInDemoAccount, expect, test } from '../support/fixtures';
import { signInWithPassword } from '../support/signIn';

test('sign-in', async ({ page, context, openApp, gallery }) => {
  const email = createEmail('Asha Rao');
  await openApp(null);
  await gallery.capture('sign-in');

  await signInWithPassword(page, email, 'wrong password');
  await expect(page.getByText(/don't match/)).toBeVisible();
  await gallery.capture('sign-in-wrong-password');

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText("Can't reach the server, try again")).toBeVisible();
  await gallery.capture('sign-in-offline');

  await context.setOffline(false);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByLabel('Sign-in code').fill('482913');
  await gallery.capture('sign-in-code');
});

test('no institute', async ({ page, openApp, gallery }) => {
  await openApp(await signInWithCode(createEmail('Dana Whitfield')));
  await gallery.capture('no-institute');

  await page.getByRole('button', { name: 'Set up a new institute' }).click();
  await gallery.capture('institute-setup');
});

test('profile', async ({ page, openApp, gallery }) => {
  await openApp(await signInDemoAccount('candidate'), { screen: 'Profile' });
  await gallery.capture('profile');

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await gallery.capture('delete-account');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Change password' }).click();
  await gallery.capture('change-password');
});

test('invite from another institute', async ({ page, institute, openApp, gallery }) => {
  const { admin } = await createInstitute('Harbour School of Science and Technology');
  await admin.api.post('/members', { body: { email: institute.admin.email, role: 'examiner' } });

  await openApp(institute.admin, { screen: 'Profile' });
  await gallery.capture('profile-invite');

  await page.getByRole('button', { name: 'Edit your name' }).click();
  await gallery.capture('profile-name');
});

test('recovery', async ({ page, institute, openApp, gallery }) => {
  // This screen requires params, so opening it without them causes a render error.
  await openApp(institute.admin, { screen: 'MemberEdit' });
  await expect(page.getByRole('button', { name: 'Reopen the app' })).toBeVisible();
  await gallery.capture('recovery');
});
