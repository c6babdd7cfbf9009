import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { buildAttempt, buildAttemptQuestion } from '../../../dev/fakeApi/rows/player';
import { buildLearnCard } from '../../../dev/fakeApi/rows/results';
import { pressButton } from '../../../test/actions';
import { renderScreen } from '../../../test/render';
import { LearnSessionScreen } from './LearnSessionScreen';

const QUESTIONS = ['First stem', 'Second stem'].map((stem) =>
  buildAttemptQuestion({ id: stem, stem, options: ['Yes', 'No'] }),
);

async function renderLearnSession() {
  const fakeApi = createFakeApi();
  fakeApi.setResponse(
    'startAttempt',
    buildAttempt({ mode: 'learn', remainingSec: null, questions: QUESTIONS }),
  );
  await renderScreen(LearnSessionScreen, { role: 'candidate', params: { examId: 'exam-1' }, fakeApi });
  return fakeApi;
}

it("shows the server's verdict on a checked answer", async () => {
  const fakeApi = await renderLearnSession();
  fakeApi.setResponse('revealLearnCard', buildLearnCard({ outcome: 'incorrect', awardedMarks: 0 }));

  fireEvent.press(await screen.findByText('Yes'));
  await pressButton('Check');

  expect(await screen.findByText('Incorrect')).toBeOnTheScreen();
});

it('repeats only the missed cards', async () => {
  await renderLearnSession();
  for (const name of ['Show card', 'Got it', 'Show card', 'Still learning']) await pressButton(name);

  await pressButton('Repeat 1 card');

  expect([screen.queryByText('Card 1 of 1'), screen.queryByText('Second stem')]).not.toContain(null);
});

it('says when a card cannot be loaded', async () => {
  const fakeApi = await renderLearnSession();
  await screen.findByText('First stem');
  fakeApi.setError('revealLearnCard', { status: 403, code: 'learn_mode_unavailable' });

  await pressButton('Show card');

  expect(await screen.findByText(/learn mode isn't available/i)).toBeOnTheScreen();
});
