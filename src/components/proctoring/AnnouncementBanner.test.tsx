import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildAnnouncement } from '../../../dev/fakeApi/rows/monitor';
import { renderWithServices } from '../../../test/render';
import { AnnouncementBanner } from './AnnouncementBanner';

const announcement = buildAnnouncement();

async function receiveAnnouncement() {
  const { fakeApi } = await renderWithServices(<AnnouncementBanner attemptId="attempt-1" />);
  fakeApi.setResponse('listAttemptAnnouncements', { items: [announcement] });
  await act(() => jest.advanceTimersByTimeAsync(30_000));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('shows a new announcement within 30 seconds', async () => {
  await receiveAnnouncement();

  expect(screen.getByText(announcement.message)).toBeOnTheScreen();
});

it('collapses once the announcement has been read', async () => {
  await receiveAnnouncement();

  fireEvent.press(screen.getByRole('button', { name: 'Read' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Back to the exam' }));

  expect(screen.getByRole('button', { name: 'Announcement' })).toBeOnTheScreen();
});
