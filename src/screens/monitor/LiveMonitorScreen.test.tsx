import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { buildPage } from '../../../dev/fakeApi/rows/institute';
import { buildMonitoredCandidate, buildMonitorSummary } from '../../../dev/fakeApi/rows/monitor';
import { pressButton } from '../../../test/actions';
import { renderScreen } from '../../../test/render';
import { LiveMonitorScreen } from './LiveMonitorScreen';

async function renderMonitor(fakeApi = createFakeApi()) {
  const result = await renderScreen(LiveMonitorScreen, {
    role: 'admin',
    fakeApi,
    params: { examId: 'exam-1' },
  });
  await screen.findByText('Tomas Lind');
  return result;
}

it("shows a candidate's progress, last location and flag", async () => {
  const fakeApi = createFakeApi();
  fakeApi.setResponse(
    'listMonitoredCandidates',
    buildPage([buildMonitoredCandidate({ flags: ['noSignal'] })]),
  );

  await renderMonitor(fakeApi);

  expect(screen.getByText('Question 9 of 20 · 22 min left')).toBeOnTheScreen();
  expect(screen.getByText('6 min ago · 59.3293, 18.0686')).toBeOnTheScreen();
  expect(screen.getByText('No signal')).toBeOnTheScreen();
});

it('filters by a summary tile', async () => {
  const { fakeApi } = await renderMonitor();

  await pressButton('Need a look: 2');

  await waitFor(() =>
    expect(fakeApi.getRequests('listMonitoredCandidates').at(-1)?.query.filter).toBe('flagged'),
  );
});

it('clears a search that matches nobody', async () => {
  const fakeApi = createFakeApi();
  fakeApi.setResponse('listMonitoredCandidates', ({ query }) =>
    buildPage(query.search ? [] : [buildMonitoredCandidate()]),
  );
  await renderMonitor(fakeApi);
  fireEvent.changeText(screen.getByRole('searchbox'), 'Zoe');

  await pressButton('Show everyone');

  expect(await screen.findByText('Tomas Lind')).toBeOnTheScreen();
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
});

it('says since when it is out of date after a failed refresh', async () => {
  const { fakeApi, services } = await renderMonitor();
  fakeApi.setOffline(true);

  void services.queryClient.refetchQueries();

  expect(await screen.findByText(/Not updated since/)).toBeOnTheScreen();
});

it('repeats a failed time grant with the same ID', async () => {
  const { fakeApi } = await renderMonitor();
  fakeApi.setError('addExamTime', { status: 500, code: 'internal_error' });
  await pressButton('Add time');
  await pressButton('Add 10 min');
  await screen.findByText(/The server had a problem/);
  fakeApi.clearResponse('addExamTime');

  await pressButton('Add 10 min');

  await screen.findByText('Added 10 min for 1 candidate');
  const [failedRequest, repeatedRequest] = fakeApi.getRequests('addExamTime');
  expect(repeatedRequest?.body).toEqual(failedRequest?.body);
});

it('sends an announcement', async () => {
  const { fakeApi } = await renderMonitor();
  await pressButton('Announce');
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Ten minutes left');

  await pressButton('Send');

  await screen.findByText('Announcement sent');
  expect(fakeApi.getRequests('createAnnouncement')).toMatchObject([
    { body: { message: 'Ten minutes left' } },
  ]);
});

it("accepts everyone's late answers in one request", async () => {
  const fakeApi = createFakeApi();
  fakeApi.setResponse('getMonitorSummary', buildMonitorSummary({ withLateChanges: 40 }));
  await renderMonitor(fakeApi);
  await pressButton('Accept all');

  await pressButton('Accept and rescore');

  await screen.findByText('Late answers accepted and rescored');
  expect(fakeApi.getRequests('acceptLateChanges').map((request) => request.body)).toEqual([{}]);
});
