import type { CameraView } from 'expo-camera';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';

import type { FileCache, LocalFile } from '../device/types';
import { useDevice } from './useAppServices';

/** A camera that has just opened needs this long to set its exposure. */
const EXPOSURE_DELAY_MS = 1000;
const MAX_TRY_COUNT = 5;
const SNAPSHOT_MAX_DIMENSION = 480;

export type SnapshotCallbacks = {
  /** The file is deleted when the returned promise settles. */
  onCapture: (image: LocalFile) => void | Promise<void>;
  onError: () => void;
};

async function takeSnapshot(camera: CameraView, files: FileCache): Promise<LocalFile> {
  const picture = await camera.takePictureAsync({ quality: 0.5, shutterSound: false });
  const context = ImageManipulator.manipulate(picture.uri);
  try {
    const longerSide = picture.width > picture.height ? 'width' : 'height';
    const image = await context.resize({ [longerSide]: SNAPSHOT_MAX_DIMENSION }).renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.6 });
    image.release();
    return { uri, name: 'snapshot.jpg', type: 'image/jpeg' };
  } finally {
    context.release();
    await files.removeTemporaryFile(picture.uri);
  }
}

/** Takes one small JPEG, about 20 KB, once the camera is ready. */
export function useSnapshotCapture({ onCapture, onError }: SnapshotCallbacks): {
  cameraRef: RefObject<CameraView | null>;
  onCameraReady: () => void;
} {
  const { files } = useDevice();
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const deliverSnapshot = useEffectEvent(onCapture);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (!isReady) return;
    let isStopped = false;
    let timeout = setTimeout(tryCapture, EXPOSURE_DELAY_MS, 1);

    async function captureSnapshot(camera: CameraView) {
      const image = await takeSnapshot(camera, files);
      try {
        if (!isStopped) await deliverSnapshot(image);
      } finally {
        await files.removeTemporaryFile(image.uri);
      }
    }

    function tryCapture(tryCount: number) {
      if (!cameraRef.current) return;
      captureSnapshot(cameraRef.current).catch(() => {
        if (isStopped) return;
        if (tryCount < MAX_TRY_COUNT) timeout = setTimeout(tryCapture, EXPOSURE_DELAY_MS, tryCount + 1);
        else reportError();
      });
    }

    return () => {
      isStopped = true;
      clearTimeout(timeout);
    };
  }, [isReady, files]);

  return { cameraRef, onCameraReady: () => setIsReady(true) };
}
