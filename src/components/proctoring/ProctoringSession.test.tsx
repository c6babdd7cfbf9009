import { act, screen } from '@testing-library/react-native';

import type { FakeApi } from '../../../dev/fakeApi';
import {
  BLOCKED,
  camera,
  changeAppState,
  GRANTED,
  imageContext,
  locationModule,
  resetSensors,
  setPermissions,
} from '../../../test/proctoringSensors';
import { renderWithServices } from '../../../test/render';
import { ProctoringSession } from './ProctoringSession';

jest.mock('expo-camera', () => jest.requireActual('../../../test/proctoringSensors').cameraModule);
jest.mock('expo-location', () => jest.requireActual('../../../test/proctoringSensors').locationModule);
jest.mock(
  'expo-image-manipulator',
  () => jest.requireActual('../../../test/proctoringSensors').imageManipulatorModule,
);

/** Advances in steps, because React commits each capture's next phase only when `act` ends. */
async function advanceSeconds(seconds: number) {
  for (let elapsedSec = 0; elapsedSec < seconds; elapsedSec += 1)
    await act(() => jest.advanceTimersByTimeAsync(1000));
}

async function renderSession(props = {}, options = {}) {
  const result = await renderWithServices(
    <ProctoringSession attemptId="attempt-1" isProctored isActive {...props} />,
    options,
  );
  await advanceSeconds(5);
  return result;
}

function listEvents(fakeApi: FakeApi, kind: string) {
  return fakeApi
    .getRequests('createProctorEvent')
    .map((request) => request.body)
    .filter((event) => event.kind === kind);
}

async function leaveApp(seconds: number) {
  act(() => changeAppState('inactive'));
  await advanceSeconds(1);
  act(() => changeAppState('background'));
  await advanceSeconds(seconds - 1);
}

beforeEach(() => {
  jest.useFakeTimers();
  resetSensors();
});
afterEach(() => jest.useRealTimers());

it('blocks screen capture until it unmounts, also without proctoring', async () => {
  const { device } = await renderSession({ isProctored: false });
  expect(device.screenCapture.block).toHaveBeenCalled();

  await screen.unmountAsync();

  expect(device.screenCapture.allow).toHaveBeenCalled();
});

it.each([{ isProctored: false }, { isActive: false }])('captures nothing with %j', async (props) => {
  await renderSession(props);

  expect(camera.takePictureAsync).not.toHaveBeenCalled();
  expect(locationModule.getCurrentPositionAsync).not.toHaveBeenCalled();
});

it('sends a location at the start and every 60 seconds', async () => {
  const { fakeApi } = await renderSession();

  await advanceSeconds(120);

  expect(listEvents(fakeApi, 'location')).toHaveLength(3);
});

it('sends a snapshot at the start and every 120 seconds', async () => {
  const { fakeApi } = await renderSession();

  await advanceSeconds(120);

  expect(fakeApi.getRequests('uploadProctorSnapshot')).toHaveLength(2);
});

it('scales a snapshot down to 480 pixels', async () => {
  await renderSession();

  expect(imageContext.resize).toHaveBeenLastCalledWith({ height: 480 });
});

it('deletes the temporary pictures', async () => {
  const { device } = await renderSession();

  expect(jest.mocked(device.files.removeTemporaryFile).mock.calls).toEqual([
    ['file:///cache/full.jpg'],
    ['file:///cache/small.jpg'],
  ]);
});

it('closes the camera between snapshots', async () => {
  await renderSession();

  expect(screen.queryByTestId('snapshot-camera')).toBeNull();
});

it('delivers a location captured offline after reconnecting', async () => {
  const { fakeApi } = await renderSession();
  fakeApi.setOffline(true);
  await advanceSeconds(60);

  fakeApi.setOffline(false);
  await advanceSeconds(20);

  expect(listEvents(fakeApi, 'location')).toHaveLength(2);
});

it('logs a phone call with its duration', async () => {
  const { fakeApi } = await renderSession();

  await leaveApp(45);
  act(() => changeAppState('active'));
  await advanceSeconds(1);

  expect(listEvents(fakeApi, 'appExit')).toMatchObject([{ durationSec: 45 }]);
});

it('logs an exit during which the app was killed', async () => {
  const { fakeApi, device } = await renderSession();
  await leaveApp(30);
  await screen.unmountAsync();

  resetSensors();
  await renderSession({}, { fakeApi, device });

  expect(listEvents(fakeApi, 'appExit')[0]).toMatchObject({ durationSec: 30 });
});

it('does not count the time since a brief interruption into the next exit', async () => {
  const { fakeApi } = await renderSession();
  act(() => changeAppState('inactive'));
  act(() => changeAppState('active'));
  await advanceSeconds(20);

  await leaveApp(5);
  act(() => changeAppState('active'));
  await advanceSeconds(1);

  expect(listEvents(fakeApi, 'appExit')).toMatchObject([{ durationSec: 5 }]);
});

it('logs no exit during a pause', async () => {
  const { fakeApi } = await renderSession({ isActive: false });

  await leaveApp(10);
  act(() => changeAppState('active'));
  await advanceSeconds(1);

  expect(listEvents(fakeApi, 'appExit')).toEqual([]);
});

it('captures no location in the background', async () => {
  const { fakeApi } = await renderSession();

  await leaveApp(70);

  expect(listEvents(fakeApi, 'location')).toHaveLength(1);
});

it('reports a revoked permission once and tells the candidate', async () => {
  const { fakeApi } = await renderSession();

  setPermissions(GRANTED, BLOCKED);
  await advanceSeconds(30);

  expect(listEvents(fakeApi, 'locationRevoked')).toHaveLength(1);
  expect(screen.getByText(/Location is off/)).toBeOnTheScreen();
});
