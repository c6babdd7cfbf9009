import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '../../lib/paper/annotationLayout';

type PenStroke = {
  gesture: PanGesture;
  /** The stroke being drawn. */
  points: Point[];
};

/** Records a one-finger stroke on the UI thread, so that a slow render drops no point. `convertPosition` is a worklet. */
export function usePenStroke(
  convertPosition: (position: Point) => Point,
  onStroke: (points: Point[]) => void,
): PenStroke {
  const recordedPoints = useSharedValue<Point[]>([]);
  const [points, setPoints] = useState<Point[]>([]);

  function finishStroke(finalPoints: Point[]) {
    setPoints([]);
    if (finalPoints.length > 1) onStroke(finalPoints);
  }

  const gesture = Gesture.Pan()
    .withTestId('page-draw')
    .maxPointers(1)
    .minDistance(1)
    .onBegin((position) => recordedPoints.set([convertPosition(position)]))
    .onTouchesDown(({ numberOfTouches }) => {
      // A second finger starts a pinch, during which iOS keeps reporting the first one's movement.
      if (numberOfTouches > 1) recordedPoints.set([]);
    })
    .onUpdate((position) => {
      if (recordedPoints.get().length === 0) return;
      recordedPoints.set([...recordedPoints.get(), convertPosition(position)]);
      scheduleOnRN(setPoints, recordedPoints.get());
    })
    .onFinalize((_event, isCompleted) => scheduleOnRN(finishStroke, isCompleted ? recordedPoints.get() : []));

  return { gesture, points };
}
