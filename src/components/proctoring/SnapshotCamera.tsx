import { CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

import { useSnapshotCapture, type SnapshotCallbacks } from '../../hooks/useSnapshotCapture';

/** Fills its parent with the front camera's preview and takes one snapshot. */
export function SnapshotCamera(callbacks: SnapshotCallbacks) {
  const { cameraRef, onCameraReady } = useSnapshotCapture(callbacks);

  return (
    <CameraView
      ref={cameraRef}
      testID="snapshot-camera"
      facing="front"
      animateShutter={false}
      onCameraReady={onCameraReady}
      onMountError={callbacks.onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
