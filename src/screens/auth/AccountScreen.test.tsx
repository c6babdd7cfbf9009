import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMe } from '../../../dev/fakeApi/rows/auth';
import { pressButton, typeInto } from '../../../test/actions';
import { renderScreen } from '../../../test/render';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { AccountScreen } from './AccountScreen';

const INVITE = {
  memberId: 'invite',
  instituteName: 'Harbour School',
  role: 'examiner',
  isInvite: true,
} as const;

describe('profile', () => {
  it('shows the new name after a rename', async () => {
    await renderScreen(AccountScreen, { role: 'author' });

    await pressButton('Edit your name');
    await typeInto('Your name', 'Asha R. Rao');
    await pressButton('Save');

    expect(await screen.findByText('Asha R. Rao')).toBeOnTheScreen();
  });

  it('offers a named candidate no rename', async () => {
    await renderScreen(AccountScreen, { role: 'candidate' });

    expect(screen.queryByLabelText('Edit your name')).toBeNull();
  });

  it('changes the theme', async () => {
    const { services } = await renderScreen(AccountScreen);

    fireEvent.press(screen.getByText('Dark'));

    expect(services.displayPrefsStore.getState().theme).toBe('dark');
  });

  it('continues with the token of an accepted invite', async () => {
    const { services } = await renderScreen(AccountScreen, {
      me: buildMe('author', { memberships: [INVITE] }),
    });

    await pressButton('Accept');

    await waitFor(() => expect(services.sessionStore.getState().token).toBe('token-of-invite'));
  });

  it('warns about unsent work before signing out', async () => {
    const { services } = await renderScreen(AccountScreen);
    services.registerMemberData({ countUnsentItems: async () => 3 });

    await pressButton('Sign out');

    expect(await screen.findByText(/3 changes are only on this phone/)).toBeOnTheScreen();
  });

  it('signs out after deleting the account', async () => {
    const { services } = await renderScreen(AccountScreen);

    await pressButton('Delete my account');
    await pressButton('Delete account');

    await screen.findByText('Your account has been deleted');
    expect(services.sessionStore.getState().status).toBe('signedOut');
  });

  it('explains why the last administrator cannot delete their account', async () => {
    const { fakeApi } = await renderScreen(AccountScreen, { role: 'admin' });
    fakeApi.setError('deleteAccount', { status: 409, code: 'last_admin' });

    await pressButton('Delete my account');
    await pressButton('Delete account');

    expect(await screen.findByText(/Make someone else an administrator first/)).toBeOnTheScreen();
  });
});

describe('changing the password', () => {
  const meAfterCodeSignIn = buildMe('candidate', {
    user: { ...buildMe().user, isCurrentPasswordRequired: false },
  });

  it('needs no current password after a sign-in by code', async () => {
    await renderScreen(ChangePasswordScreen, { me: meAfterCodeSignIn });

    await typeInto('New password', 'quiet river lantern');
    await pressButton('Save password');

    expect(await screen.findByText('Password saved')).toBeOnTheScreen();
  });

  it('asks for the current password when the reset period has ended', async () => {
    const { fakeApi } = await renderScreen(ChangePasswordScreen, { me: meAfterCodeSignIn });
    fakeApi.setError('changePassword', {
      status: 400,
      code: 'invalid_input',
      fields: { currentPassword: 'wrong_password' },
    });

    await typeInto('New password', 'quiet river lantern');
    await pressButton('Save password');

    expect(await screen.findByText('Enter the password that you use now')).toBeOnTheScreen();
  });

  it('refuses a short password', async () => {
    await renderScreen(ChangePasswordScreen, { me: meAfterCodeSignIn });

    await typeInto('New password', 'short');
    await pressButton('Save password');

    expect(await screen.findByText('Use at least 8 characters')).toBeOnTheScreen();
  });
});
