import { useEffect, useRef, useState } from 'react';

import { useMyLessonsStore, useSavedLesson } from '../../hooks/useMyLessons';
import type { ReadingPosition } from '../../sync/lessonCache';

const SAVE_DELAY_MS = 500;

type ViewableRows = { viewableItems: { index: number | null }[] };

type TrackedPosition = {
  initialRowIndex: number;
  progress: number;
  trackViewableRows: (rows: ViewableRows) => void;
};

/** Follows the reader's scrolling and, for a lesson in My Lessons, stores where it stopped. */
export function useReadingPosition(lessonId: string, rowCount: number): TrackedPosition {
  const savePosition = useMyLessonsStore((state) => state.savePosition);
  const savedPosition = useSavedLesson(lessonId)?.position;
  const isSaved = savedPosition !== undefined;
  // An update may have shortened the lesson.
  const [initialRowIndex] = useState(Math.min(savedPosition?.rowIndex ?? 0, rowCount - 1));
  const [position, setPosition] = useState<ReadingPosition | null>(null);
  const latestPosition = useRef<ReadingPosition | null>(null);

  useEffect(() => {
    latestPosition.current = position;
    if (!position || !isSaved) return undefined;
    const timer = setTimeout(
      () => void savePosition(lessonId, position).catch(ignoreSaveFailure),
      SAVE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [isSaved, lessonId, position, savePosition]);

  useEffect(
    () => () => {
      if (latestPosition.current)
        void savePosition(lessonId, latestPosition.current).catch(ignoreSaveFailure);
    },
    [lessonId, savePosition],
  );

  function trackViewableRows({ viewableItems }: ViewableRows) {
    const rowIndexes = viewableItems.flatMap(({ index }) => index ?? []);
    if (rowIndexes.length === 0) return;
    const rowIndex = Math.min(...rowIndexes);
    const lastRowIndex = Math.max(...rowIndexes);
    const remainingRowCount = rowCount - 1 - lastRowIndex;
    // A finished lesson opens at its start the next time.
    if (remainingRowCount === 0) setPosition({ rowIndex: 0, progress: 1 });
    else setPosition({ rowIndex, progress: rowIndex / (rowIndex + remainingRowCount) });
  }

  return { initialRowIndex, progress: position?.progress ?? 0, trackViewableRows };
}

// The next scroll writes the position again, and reading is not worth interrupting for it.
function ignoreSaveFailure(): void {}
