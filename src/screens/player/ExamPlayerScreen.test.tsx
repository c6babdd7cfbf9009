import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { buildAttemptQuestions } from '../../../dev/fakeApi/rows/player';
import { stubAttempt } from '../../../test/player/stubAttempt';
import { renderScreen } from '../../../test/render';
import * as currentQuestion from '../../components/player/CurrentQuestion';
import * as examPlayer from '../../components/player/ExamPlayer';
import * as examTimer from '../../components/player/ExamTimer';
import * as playerControls from '../../components/player/PlayerControls';
import * as playerFooter from '../../components/player/PlayerFooter';
import * as playerProgress from '../../components/player/PlayerProgress';
import type { Attempt } from '../../lib/attemptsApi';
import { ExamPlayerScreen } from './ExamPlayerScreen';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const advanceSeconds = (seconds: number) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

async function pressLabel(label: string) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceSeconds(0.01);
}

async function renderPlayer(overrides: Partial<Attempt> = {}) {
  const fakeApi = createFakeApi();
  const server = stubAttempt(fakeApi, overrides);
  const rendered = await renderScreen(ExamPlayerScreen, { fakeApi, params: { attemptId: 'attempt-1' } });
  await advanceSeconds(0.01);
  return { ...rendered, server };
}

async function openSubmitDialog() {
  await pressLabel('All questions');
  await pressLabel('Finish exam');
}

it('offers neither pause nor bookmarks unless the exam allows them', async () => {
  await renderPlayer();

  expect(screen.getByText('Stem 1')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Pause|Bookmark/)).toBeNull();
});

it('shows the exam title when the institute has no logo', async () => {
  await renderPlayer({ examTitle: 'Biology midterm' });

  expect(screen.getByRole('heading', { name: 'Biology midterm' })).toBeOnTheScreen();
});

it('hides the question while the exam is paused', async () => {
  await renderPlayer({ allowPause: true });

  await pressLabel('Pause the timer');

  expect(screen.getByText('Exam paused')).toBeOnTheScreen();
  expect(screen.queryByText('Stem 1')).toBeNull();
});

it('shows answered, bookmarked and current questions in the navigator', async () => {
  await renderPlayer({ allowBookmark: true });
  await pressLabel('B. Ribosome');
  await pressLabel('Bookmark this question');
  await pressLabel('Next');

  await pressLabel('All questions');

  expect(screen.getByLabelText('Question 1, answered, bookmarked')).toBeOnTheScreen();
  expect(screen.getByLabelText('Question 2, not answered, current')).toBeOnTheScreen();
});

it('counts the unanswered questions before submitting', async () => {
  await renderPlayer();
  await pressLabel('B. Ribosome');

  await openSubmitDialog();

  expect(screen.getByText(/2 questions are not answered/)).toBeOnTheScreen();
});

it('opens the result after submitting', async () => {
  const { navigation } = await renderPlayer();
  await openSubmitDialog();

  await pressLabel('Submit');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'AttemptResult',
    params: { attemptId: 'attempt-1' },
  });
});

it('shows the time left to reconnect when the deadline passes offline', async () => {
  const { fakeApi } = await renderPlayer({ remainingSec: 5 });
  fakeApi.setOffline(true);

  await advanceSeconds(15);

  expect(screen.getByText('Time left to reconnect')).toBeOnTheScreen();
  expect(screen.getByText('09:50')).toBeOnTheScreen();
});

it('tells the candidate about late answers before showing the result', async () => {
  const { server } = await renderPlayer();

  server.updateStatus({ state: 'expired', finalizedAt: new Date().toISOString(), lateChangeCount: 2 });
  await advanceSeconds(30);

  expect(screen.getByText(/2 answers arrived after this attempt had ended/)).toBeOnTheScreen();
});

it('says when another phone has taken over', async () => {
  const { server } = await renderPlayer();

  server.updateStatus({ deviceEpoch: 2 });
  await advanceSeconds(30);

  expect(screen.getByText('This exam is open on another phone')).toBeOnTheScreen();
});

it('asks before leaving', async () => {
  const { navigation } = await renderPlayer();

  await act(async () => navigation.goBack());

  expect(screen.getByText('Leave this exam?')).toBeOnTheScreen();
});

it('keeps the screen awake', async () => {
  const { device } = await renderPlayer();

  expect(device.keepAwake.activate).toHaveBeenCalledTimes(1);
});

it('enters full screen from the display settings', async () => {
  const { device } = await renderPlayer();
  await pressLabel('Display settings');

  fireEvent(screen.getByLabelText('Full screen'), 'valueChange', true);

  expect(device.setFullScreen).toHaveBeenLastCalledWith(true);
});

it('announces the time to a screen reader only at 5 minutes and 1 minute', async () => {
  await renderPlayer({ remainingSec: 310 });
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  for (let step = 0; step < 26; step += 1) await advanceSeconds(10);

  expect(announce.mock.calls).toEqual([['5 min left'], ['1 min left']]);
});

describe('with 200 questions', () => {
  async function listRenderedComponents(action: () => Promise<void>): Promise<string[]> {
    const spies = {
      ExamPlayer: jest.spyOn(examPlayer, 'ExamPlayer'),
      PlayerControls: jest.spyOn(playerControls, 'PlayerControls'),
      ExamTimer: jest.spyOn(examTimer, 'ExamTimer'),
      PlayerProgress: jest.spyOn(playerProgress, 'PlayerProgress'),
      CurrentQuestion: jest.spyOn(currentQuestion, 'CurrentQuestion'),
      PlayerFooter: jest.spyOn(playerFooter, 'PlayerFooter'),
    };
    await renderPlayer({ questions: buildAttemptQuestions(200) });
    Object.values(spies).forEach((spy) => spy.mockClear());
    await action();
    return Object.entries(spies).flatMap(([name, spy]) => (spy.mock.calls.length > 0 ? [name] : []));
  }

  it('renders only the timer on a tick', async () => {
    expect(await listRenderedComponents(() => advanceSeconds(2))).toEqual(['ExamTimer']);
  });

  it('renders only the counters and the question when an option is chosen', async () => {
    expect(await listRenderedComponents(() => pressLabel('B. Ribosome'))).toEqual([
      'PlayerProgress',
      'CurrentQuestion',
    ]);
  });
});
