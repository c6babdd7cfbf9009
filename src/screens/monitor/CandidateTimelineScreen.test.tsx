import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { buildPage } from '../../../dev/fakeApi/rows/institute';
import {
  buildCandidateDetail,
  buildLateChange,
  buildMonitoredCandidate,
  buildTimelineEntry,
} from '../../../dev/fakeApi/rows/monitor';
import { pressButton } from '../../../test/actions';
import { renderScreen } from '../../../test/render';
import { CandidateTimelineScreen } from './CandidateTimelineScreen';

function renderTimeline({ detail = {}, entries = [buildTimelineEntry()] } = {}) {
  const fakeApi = createFakeApi();
  fakeApi.setResponse('getMonitoredCandidate', buildCandidateDetail(detail));
  fakeApi.setResponse('listTimelineEntries', buildPage(entries));
  return renderScreen(CandidateTimelineScreen, {
    role: 'admin',
    fakeApi,
    params: { examId: 'exam-1', memberId: 'member-tomas' },
  });
}

async function chooseMenuItem(name: string) {
  await pressButton('More actions');
  fireEvent.press(await screen.findByRole('menuitem', { name }));
}

it('shows a staff action with who took it', async () => {
  await renderTimeline({
    entries: [buildTimelineEntry({ kind: 'timeAdded', durationSec: 600, actorName: 'Helen Carter' })],
  });

  expect(await screen.findByText('10 min added')).toBeOnTheScreen();
  expect(screen.getByText('By Helen Carter')).toBeOnTheScreen();
});

it('says how late a queued snapshot arrived', async () => {
  await renderTimeline({
    entries: [buildTimelineEntry({ kind: 'snapshot', receivedAt: '2030-03-04T09:37:00.000Z' })],
  });

  expect(await screen.findByText('Arrived 7 min later')).toBeOnTheScreen();
});

it('converts 1.5× time to extra minutes', async () => {
  const { fakeApi } = await renderTimeline({
    detail: { candidate: buildMonitoredCandidate({ attempt: null }) },
  });
  await pressButton('Accommodations');
  fireEvent.press(await screen.findByText('1.5×'));

  await pressButton('Save');

  await screen.findByText('Accommodations saved');
  expect(fakeApi.getRequests('saveAccommodation')).toMatchObject([{ body: { extraTimeMin: 30 } }]);
});

it('ends an attempt only after confirmation', async () => {
  const { fakeApi } = await renderTimeline();
  await chooseMenuItem('End attempt');
  expect(fakeApi.getRequests('endAttempt')).toEqual([]);

  await pressButton('End attempt');

  expect(await screen.findByText('Attempt ended')).toBeOnTheScreen();
});

it('warns before granting an attempt to a candidate who can see the key', async () => {
  await renderTimeline({ detail: { isKeyReleased: true } });

  await chooseMenuItem('Grant another attempt');

  expect(await screen.findByText(/already see the correct answers/)).toBeOnTheScreen();
});

it('marks a late answer that arrived after the release', async () => {
  const { fakeApi } = await renderTimeline({ detail: { lateChangeAttemptId: 'attempt-1' } });
  fakeApi.setResponse('listLateChanges', { items: [buildLateChange({ wasKeyReleased: true })] });

  await pressButton('Review');

  expect(await screen.findByText('After the answers were released')).toBeOnTheScreen();
});
