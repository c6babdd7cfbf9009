import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { buildCandidateExam } from '../../../dev/fakeApi/rows/player';
import {
  BLOCKED,
  camera,
  changeAppState,
  DENIED,
  GRANTED,
  locationModule,
  resetSensors,
  setPermissions,
  UNDETERMINED,
} from '../../../test/proctoringSensors';
import { renderScreen } from '../../../test/render';
import { ProctoringCheckScreen } from './ProctoringCheckScreen';

jest.mock('expo-camera', () => jest.requireActual('../../../test/proctoringSensors').cameraModule);
jest.mock('expo-location', () => jest.requireActual('../../../test/proctoringSensors').locationModule);
jest.mock(
  'expo-image-manipulator',
  () => jest.requireActual('../../../test/proctoringSensors').imageManipulatorModule,
);

function renderCheck(purpose = 'start', fakeApi = createFakeApi()) {
  return renderScreen(ProctoringCheckScreen, { fakeApi, params: { examId: 'exam-1', purpose } });
}

function createApiWithOpenAttempt() {
  const fakeApi = createFakeApi();
  fakeApi.setResponse('getMyExam', {
    ...buildCandidateExam({ openAttemptId: 'attempt-1' }),
    serverTime: new Date().toISOString(),
  });
  return fakeApi;
}

const findButton = (name: string) => screen.findByRole('button', { name });
const waitUntilReady = () => screen.findByText('Your phone is ready', {}, { timeout: 3000 });

beforeEach(() => {
  jest.useFakeTimers();
  resetSensors();
});
afterEach(() => jest.useRealTimers());

it('says what is collected and for how long before it prompts', async () => {
  setPermissions(UNDETERMINED, UNDETERMINED);

  await renderCheck();

  expect(await screen.findByText(/deleted after 90 days/)).toBeOnTheScreen();
  expect(camera.requestPermission).not.toHaveBeenCalled();
});

it('explains why the exam cannot start when location is denied', async () => {
  setPermissions(UNDETERMINED, UNDETERMINED);
  camera.requestPermission.mockResolvedValue(GRANTED);
  locationModule.requestForegroundPermissionsAsync.mockResolvedValue(DENIED);
  await renderCheck();

  fireEvent.press(await findButton('Allow camera and location'));

  expect(await screen.findByText('Location access is off')).toBeOnTheScreen();
});

it('explains that location services are off', async () => {
  locationModule.hasServicesEnabledAsync.mockResolvedValue(false);

  await renderCheck();

  expect(await screen.findByText('Location is turned off on this phone')).toBeOnTheScreen();
});

describe('when the camera is permanently denied', () => {
  beforeEach(() => setPermissions(BLOCKED, GRANTED));

  it('explains it and starts no timer', async () => {
    const { fakeApi } = await renderCheck();

    expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start exam' })).toBeNull();
    expect(fakeApi.getRequests('startAttempt')).toEqual([]);
  });

  it('links to Settings', async () => {
    const { device } = await renderCheck();

    fireEvent.press(await findButton('Open Settings'));

    expect(device.openSettings).toHaveBeenCalled();
  });

  it('offers a way back', async () => {
    const { navigation } = await renderCheck();

    fireEvent.press(await findButton('Go back'));

    expect(navigation.getCurrentRoute()?.name).toBe('Previous');
  });

  it('continues after the camera is allowed in Settings', async () => {
    await renderCheck();
    await screen.findByText('Camera access is off');
    act(() => changeAppState('background'));

    setPermissions(GRANTED, GRANTED);
    act(() => changeAppState('active'));

    expect(await waitUntilReady()).toBeOnTheScreen();
  });

  it('reports the revocation if an attempt is open', async () => {
    const fakeApi = createApiWithOpenAttempt();

    await renderCheck('start', fakeApi);

    await waitFor(() =>
      expect(fakeApi.getRequests('createProctorEvent')).toMatchObject([
        { body: { kind: 'cameraRevoked', attemptId: 'attempt-1' } },
      ]),
    );
  });
});

it('opens the player without waiting for a location fix', async () => {
  locationModule.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  const { navigation } = await renderCheck();
  await waitUntilReady();

  fireEvent.press(await findButton('Start exam'));

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('ExamPlayer'));
});

it('blocks the start when the front camera takes no picture', async () => {
  camera.takePictureAsync.mockRejectedValue(new Error('camera is in use'));

  await renderCheck();

  expect(
    await screen.findByText("The front camera isn't working", {}, { timeout: 10_000, interval: 500 }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start exam' })).toBeDisabled();
});

it('lets an open attempt resume when the front camera takes no picture', async () => {
  camera.takePictureAsync.mockRejectedValue(new Error('camera is in use'));

  await renderCheck('start', createApiWithOpenAttempt());

  await waitFor(() => expect(screen.getByRole('button', { name: 'Resume exam' })).toBeEnabled());
});

it('uploads nothing during a rehearsal', async () => {
  const { fakeApi } = await renderCheck('rehearsal');

  await waitUntilReady();

  expect(fakeApi.getRequests('uploadProctorSnapshot')).toEqual([]);
});
