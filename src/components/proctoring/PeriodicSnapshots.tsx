import { useEffect, useState } from 'react';

import type { LocalFile } from '../../device/types';
import type { ProctorReporter } from '../../sync/proctorReporter';
import { SnapshotCamera } from './SnapshotCamera';

const SNAPSHOT_INTERVAL_MS = 120_000;

type Props = { reporter: ProctorReporter };

/** Takes a snapshot now and every 120 seconds. The camera is closed in between, to last a long exam on battery. */
export function PeriodicSnapshots({ reporter }: Props) {
  const [dueIndex, setDueIndex] = useState(0);
  const [completedIndex, setCompletedIndex] = useState(-1);

  useEffect(() => {
    const interval = setInterval(() => setDueIndex((index) => index + 1), SNAPSHOT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  const closeCamera = () => setCompletedIndex(dueIndex);

  async function handleCapture(image: LocalFile) {
    await reporter.reportSnapshot(image);
    closeCamera();
  }

  if (completedIndex === dueIndex) return null;
  return <SnapshotCamera key={dueIndex} onCapture={handleCapture} onError={closeCamera} />;
}
