import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../../test/render';
import { SignInScreen } from './SignInScreen';

function submitCredentials(email = 'asha@northfield.example'): void {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

it('starts a session with the right password', async () => {
  const { services } = await renderScreen(SignInScreen, { role: null });

  submitCredentials();

  await waitFor(() => expect(services.sessionStore.getState().status).toBe('signedIn'));
});

it('says when the password is wrong', async () => {
  const { fakeApi } = await renderScreen(SignInScreen, { role: null });
  fakeApi.setError('signInWithPassword', { status: 401, code: 'invalid_credentials' });

  submitCredentials();

  expect(await screen.findByText(/email and password don't match/)).toBeOnTheScreen();
});

it('keeps the form when the server is unreachable', async () => {
  const { fakeApi } = await renderScreen(SignInScreen, { role: null });
  fakeApi.setOffline(true);

  submitCredentials();

  expect(await screen.findByText("Can't reach the server, try again")).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct horse');
});

it('refuses a malformed email without a request', async () => {
  const { fakeApi } = await renderScreen(SignInScreen, { role: null });

  submitCredentials('asha');

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  expect(fakeApi.getRequests('signInWithPassword')).toEqual([]);
});

it('opens the code screen for the trimmed email without a password', async () => {
  const { navigation } = await renderScreen(SignInScreen, { role: null });

  fireEvent.changeText(screen.getByLabelText('Email'), 'asha@northfield.example ');
  fireEvent.press(screen.getByRole('button', { name: 'Email me a code' }));

  await waitFor(() =>
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'SignInCode',
      params: { email: 'asha@northfield.example' },
    }),
  );
});
