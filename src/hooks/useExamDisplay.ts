import { useEffect, useId } from 'react';

import { useDevice } from './useAppServices';
import { useDisplayPrefs } from './useDisplayPrefs';

/** Keeps the screen awake, and applies the full-screen preference, while the calling screen is mounted. */
export function useExamDisplay(): void {
  const device = useDevice();
  const { fullScreen } = useDisplayPrefs();
  const keepAwakeTag = useId();

  useEffect(() => {
    void device.keepAwake.activate(keepAwakeTag);
    return () => void device.keepAwake.deactivate(keepAwakeTag);
  }, [device, keepAwakeTag]);

  useEffect(() => {
    if (!fullScreen) return;
    void device.setFullScreen(true);
    return () => void device.setFullScreen(false);
  }, [device, fullScreen]);
}
