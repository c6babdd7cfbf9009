import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { buildAttemptStatus, buildCandidateExam } from '../../../dev/fakeApi/rows/player';
import { createTestServices } from '../../../test/createTestServices';
import { renderScreen } from '../../../test/render';
import type { CandidateExam } from '../../lib/attemptsApi';
import { CandidateHomeScreen } from './CandidateHomeScreen';

function renderHome(items: CandidateExam[]) {
  const fakeApi = createFakeApi();
  fakeApi.setResponse('listMyExams', { items, nextCursor: null, serverTime: new Date().toISOString() });
  return renderScreen(CandidateHomeScreen, { fakeApi });
}

it('says when no exams are assigned', async () => {
  await renderHome([]);

  expect(await screen.findByText('No exams assigned')).toBeOnTheScreen();
});

it('features the first exam that can be started', async () => {
  const { navigation } = await renderHome([
    buildCandidateExam({ id: 'finished-exam', canStart: false }),
    buildCandidateExam({ id: 'open-exam' }),
  ]);

  fireEvent.press(await screen.findByLabelText('View exam'));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'ExamIntroduction',
    params: { examId: 'open-exam' },
  });
});

it('opens a paper exam on its own screen', async () => {
  const { navigation } = await renderHome([buildCandidateExam({ kind: 'paper', title: 'Algebra paper 2' })]);

  fireEvent.press(await screen.findByText('Algebra paper 2'));

  expect(navigation.getCurrentRoute()?.name).toBe('PaperExam');
});

it('offers to resume the stored attempt after a restart without a connection', async () => {
  const { services, fakeApi, device } = await createTestServices();
  const syncStore = services.player.getSyncStore(fakeApi.session.me.member?.id ?? '');
  await syncStore.getState().downloadAttempt('exam-1', 'attempt-1');
  fakeApi.setOffline(true);
  const { navigation } = await renderScreen(CandidateHomeScreen, { fakeApi, device });

  fireEvent.press(await screen.findByLabelText('Resume exam'));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'ExamPlayer',
    params: { attemptId: 'attempt-1' },
  });
});

it('shows the score when an attempt is finalized while it is on screen', async () => {
  const { services, fakeApi } = await renderHome([buildCandidateExam({ openAttemptId: 'attempt-1' })]);
  const syncStore = services.player.getSyncStore(fakeApi.session.me.member?.id ?? '');
  await act(() => syncStore.getState().downloadAttempt('exam-1', 'attempt-1'));
  const finalizedAt = new Date().toISOString();
  const bestResult = { attemptId: 'attempt-1', score: 2, totalMarks: 3, percent: 66.67 };
  const items = [buildCandidateExam({ canStart: false, bestResult })];
  fakeApi.setResponse('listMyExams', { items, nextCursor: null, serverTime: finalizedAt });
  fakeApi.setResponse('getAttemptStatus', buildAttemptStatus({ timerVersion: 2, finalizedAt }));

  await act(() => syncStore.getState().refreshStatus('attempt-1'));

  expect(await screen.findByText(/Scored 2 of 3/)).toBeOnTheScreen();
});

it('says that a submission made offline has not been sent', async () => {
  const { services, fakeApi } = await renderHome([]);
  const memberId = fakeApi.session.me.member?.id ?? '';
  const store = await act(() => services.player.loadAttemptStore(memberId, 'attempt-1'));
  fakeApi.setOffline(true);

  await act(async () => store.getState().submit());

  expect(screen.getByText(/Your finished exam hasn't been sent yet/)).toBeOnTheScreen();
});
