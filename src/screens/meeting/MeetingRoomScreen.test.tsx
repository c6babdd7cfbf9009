import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { buildMeeting } from '../../../dev/fakeApi/rows/meeting';
import { renderScreen } from '../../../test/render';
import { MeetingRoomScreen } from './MeetingRoomScreen';

async function renderRoom(meeting = buildMeeting(), role = 'candidate') {
  const fakeApi = createFakeApi();
  fakeApi.setResponse('getLiveMeeting', { meeting });
  const result = await renderScreen(MeetingRoomScreen, { fakeApi, role });
  if (meeting) await screen.findByText('You');
  return result;
}

it('says that there is no built-in video', async () => {
  await renderRoom();

  expect(await screen.findByText('Markwell has no built-in video')).toBeOnTheScreen();
});

it("opens the administrator's link", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderRoom(buildMeeting({ meetingUrl: 'https://meet.example.org/briefing' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Open the video call' }));

  expect(openUrl).toHaveBeenCalledWith('https://meet.example.org/briefing');
});

it('says so when the meeting has ended', async () => {
  await renderRoom(null);

  expect(await screen.findByText('This meeting has ended')).toBeOnTheScreen();
});

it('offers a candidate no way to end the meeting', async () => {
  await renderRoom();

  expect(screen.queryByRole('button', { name: 'End for all' })).toBeNull();
});

it('leaves the room after an administrator ends the meeting', async () => {
  const { navigation } = await renderRoom(buildMeeting(), 'admin');
  fireEvent.press(await screen.findByRole('button', { name: 'End for all' }));

  fireEvent.press(await screen.findByRole('button', { name: 'End meeting' }));

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Previous'));
});
