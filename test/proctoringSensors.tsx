import { focusManager } from '@tanstack/react-query';
import { useEffect, useImperativeHandle, type Ref } from 'react';
import { AppState, View, type AppStateStatus } from 'react-native';

export const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
export const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
export const DENIED = { status: 'denied', granted: false, canAskAgain: true };
export const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };

export const camera = { getPermission: jest.fn(), requestPermission: jest.fn(), takePictureAsync: jest.fn() };

export const locationModule = {
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
};

function CameraView({ ref, onCameraReady, ...props }: { ref: Ref<object>; onCameraReady: () => void }) {
  useImperativeHandle(ref, () => camera);
  useEffect(onCameraReady, [onCameraReady]);
  return <View {...props} />;
}

export const cameraModule = {
  CameraView,
  useCameraPermissions: () => [null, camera.requestPermission, camera.getPermission],
};

export const imageContext = {
  resize: jest.fn().mockReturnThis(),
  release: jest.fn(),
  renderAsync: async () => ({
    saveAsync: async () => ({ uri: 'file:///cache/small.jpg' }),
    release: jest.fn(),
  }),
};

export const imageManipulatorModule = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => imageContext },
};

const appStateListeners = new Set<(state: AppStateStatus) => void>();

export function changeAppState(state: AppStateStatus) {
  AppState.currentState = state;
  for (const listener of [...appStateListeners]) listener(state);
}

export function setPermissions(cameraPermission: object, locationPermission: object) {
  camera.getPermission.mockResolvedValue(cameraPermission);
  locationModule.getForegroundPermissionsAsync.mockResolvedValue(locationPermission);
}

/** A phone in the foreground with a working camera, a location fix and both permissions. */
export function resetSensors() {
  for (const sensorMock of [...Object.values(camera), locationModule.getCurrentPositionAsync])
    sensorMock.mockReset();
  setPermissions(GRANTED, GRANTED);
  camera.takePictureAsync.mockResolvedValue({ uri: 'file:///cache/full.jpg', width: 3000, height: 4000 });
  locationModule.hasServicesEnabledAsync.mockResolvedValue(true);
  locationModule.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 59.3, longitude: 18.1, accuracy: 12 },
  });

  AppState.currentState = 'active';
  focusManager.setFocused(true);
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
}
