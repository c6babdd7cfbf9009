import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { buildCandidateExam } from '../../../dev/fakeApi/rows/player';
import { buildAttemptReview } from '../../../dev/fakeApi/rows/results';
import { renderScreen } from '../../../test/render';
import { REVIEWS_QUERY_KEY } from '../../hooks/useResults';
import type { CandidateExam } from '../../lib/attemptsApi';
import { ExamIntroductionScreen } from './ExamIntroductionScreen';

const getInstantIn = (minutes: number) => new Date(Date.now() + minutes * 60_000).toISOString();

async function renderIntroduction(overrides: Partial<CandidateExam> = {}, serverTime = getInstantIn(0)) {
  const fakeApi = createFakeApi();
  fakeApi.setResponse('getMyExam', { ...buildCandidateExam(overrides), serverTime });
  const rendered = await renderScreen(ExamIntroductionScreen, { fakeApi, params: { examId: 'exam-1' } });
  await screen.findByText('How this exam works');
  return rendered;
}

it('shows who is signed in', async () => {
  const { fakeApi } = await renderIntroduction();

  expect(screen.getByText(`Signed in as ${fakeApi.session.me.member?.displayName}`)).toBeOnTheScreen();
});

it('states the pass mark and the negative marking', async () => {
  await renderIntroduction({ passPercent: 60, negativeMarkPercent: 25 });

  expect(screen.getByText('The pass mark is 60%.')).toBeOnTheScreen();
  expect(screen.getByText(/costs 25% of its marks/)).toBeOnTheScreen();
});

it('shows the full duration when the exam closes sooner', async () => {
  await renderIntroduction({ durationMin: 60, closesAt: getInstantIn(10) });

  expect(screen.getByText('60')).toBeOnTheScreen();
});

it("starts an exam that is open although the phone's clock is 5 minutes slow", async () => {
  const { navigation } = await renderIntroduction({ opensAt: getInstantIn(5) }, getInstantIn(5));

  fireEvent.press(screen.getByLabelText('Start exam'));

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('ExamPlayer'));
});

it('uses one attempt ID for a failed start and its retry', async () => {
  const { fakeApi, navigation } = await renderIntroduction();
  fakeApi.setError('startAttempt', { status: 409, code: 'exam_not_open' });
  fireEvent.press(screen.getByLabelText('Start exam'));
  await screen.findByText("This exam hasn't opened yet.");
  fakeApi.clearResponse('startAttempt');

  fireEvent.press(screen.getByLabelText('Start exam'));
  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('ExamPlayer'));

  expect(new Set(fakeApi.getRequests('startAttempt').map(({ body }) => body.id)).size).toBe(1);
});

it('resumes with the ID of the open attempt, so that no new one can be created', async () => {
  const { navigation } = await renderIntroduction({ openAttemptId: 'attempt-7', canStart: false });

  fireEvent.press(screen.getByLabelText('Resume exam'));

  await waitFor(() => expect(navigation.getCurrentRoute()?.params).toEqual({ attemptId: 'attempt-7' }));
});

it("discards an earlier attempt's cached review when a new attempt starts", async () => {
  const { services, navigation } = await renderIntroduction();
  const reviewKey = [...REVIEWS_QUERY_KEY, 'attempt-0'];
  services.queryClient.setQueryData(reviewKey, buildAttemptReview());

  fireEvent.press(screen.getByLabelText('Start exam'));
  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('ExamPlayer'));

  expect(services.queryClient.getQueryData(reviewKey)).toBeUndefined();
});

it('leads a proctored exam to the permission check without starting it', async () => {
  const { fakeApi, navigation } = await renderIntroduction({ proctored: true });

  await act(async () => fireEvent.press(screen.getByLabelText('Start exam')));

  expect(navigation.getCurrentRoute()?.name).toBe('ProctoringCheck');
  expect(fakeApi.getRequests('startAttempt')).toEqual([]);
});

it('cannot start an exam before it opens', async () => {
  await renderIntroduction({ availability: 'upcoming', canStart: false, opensAt: getInstantIn(60) });

  expect(screen.getByLabelText('Not open yet')).toBeDisabled();
});

it('leads to the permission check when proctoring was turned on after the screen loaded', async () => {
  const { fakeApi, navigation } = await renderIntroduction({ proctored: false });
  fakeApi.setResponse('getMyExam', buildCandidateExam({ proctored: true }));

  fireEvent.press(screen.getByLabelText('Start exam'));

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('ProctoringCheck'));
});
