import { act, screen } from '@testing-library/react-native';

import { buildMe, FAKE_TOKEN } from '../../dev/fakeApi/rows/auth';
import { pressButton, typeInto } from '../../test/actions';
import { renderApp } from '../../test/renderApp';
import type { Role } from '../lib/apiTypes';

const ME_WITHOUT_INSTITUTE = buildMe('candidate', { member: null, institute: null, memberships: [] });

it.each<[Role, string]>([
  ['candidate', 'HomeLessonsResultsProfile'],
  ['author', 'QuestionsLessonsExamsProfile'],
  ['examiner', 'To correctCorrectedProfile'],
  ['admin', 'HomeLibraryExamsCorrectionProfile'],
])('shows the tabs of the role %s', async (role, expectedText) => {
  await renderApp({ role, screen: 'Profile' });

  expect(await screen.findByTestId('tab-bar')).toHaveTextContent(expectedText);
});

it("does not open an administrator's screen for a candidate", async () => {
  await renderApp({ role: 'candidate', screen: 'InstituteSettings' });

  await screen.findByRole('tab', { name: 'Home' });
  expect(screen.queryByText('Institute settings')).toBeNull();
});

it('asks a user with no institute to get an invite', async () => {
  await renderApp({ me: ME_WITHOUT_INSTITUTE });

  expect(screen.getByText('Ask your administrator for an invite')).toBeOnTheScreen();
});

it('opens the tabs when an invite has arrived', async () => {
  const { fakeApi } = await renderApp({ me: ME_WITHOUT_INSTITUTE });
  fakeApi.session.me = buildMe('author');

  await pressButton('Check for an invite');

  expect(await screen.findByRole('tab', { name: 'Questions' })).toBeOnTheScreen();
});

it('signs in with a code that was pasted with a space', async () => {
  const { fakeApi } = await renderApp({ role: null });
  await typeInto('Email', 'asha@northfield.example');
  await pressButton('Email me a code');

  await typeInto('Sign-in code', '482 913');
  await pressButton('Continue');

  await screen.findByRole('tab', { name: 'Home' });
  expect(fakeApi.getRequests('signInWithCode')).toMatchObject([{ body: { code: '482913' } }]);
});

it('returns to sign-in with the email filled in when the session expires', async () => {
  const { services } = await renderApp({ screen: 'Profile' });

  await act(() => services.sessionStore.getState().expire(FAKE_TOKEN));

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('asha@northfield.example');
});
