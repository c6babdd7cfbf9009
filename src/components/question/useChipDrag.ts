import { useContext, useState } from 'react';
import type { View, ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import type { Frame } from './blanks';
import { DragScrollerContext, type DragScroller } from './QuestionScrollView';

// Below the distance at which a scroll view claims the touch.
const ACTIVATION_DISTANCE = 4;
const RETURN_DURATION_MS = 160;

/** Frames are in the window coordinates of the moment when the drag began. */
export type ChipDragHandlers = {
  onDragStart: (chipIndex: number) => void;
  onDragMove: (frame: Frame) => void;
  /** frame is null for a cancelled drag. Returns whether the chip was dropped into a blank. */
  onDragEnd: (chipIndex: number, frame: Frame | null) => boolean;
};

type ChipDrag = {
  gesture: PanGesture;
  /** The ref of the view that stays at the chip's resting position. */
  setOriginView: (view: View | null) => void;
  animatedStyle: AnimatedStyle<ViewStyle>;
};

/** Mutable, because it must outlive the renders that a drag causes. */
type DragPosition = { origin: Frame; x: number; y: number; scrollDistance: number };

type GestureOptions = {
  chipIndex: number;
  handlers: ChipDragHandlers;
  position: DragPosition;
  originView: View | null;
  scroller: DragScroller | null;
  translation: SharedValue<{ x: number; y: number }>;
};

export function useChipDrag(chipIndex: number, handlers: ChipDragHandlers): ChipDrag {
  const scroller = useContext(DragScrollerContext);
  const [originView, setOriginView] = useState<View | null>(null);
  const [position] = useState(() => createDragPosition({ x: 0, y: 0, width: 0, height: 0 }));
  const translation = useSharedValue({ x: 0, y: 0 });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translation.get().x }, { translateY: translation.get().y }],
  }));
  const gesture = createChipGesture({ chipIndex, handlers, position, originView, scroller, translation });

  return { gesture, setOriginView, animatedStyle };
}

function createDragPosition(origin: Frame): DragPosition {
  return { origin, x: 0, y: 0, scrollDistance: 0 };
}

function createChipGesture(options: GestureOptions): PanGesture {
  const { chipIndex, handlers, position, originView, scroller, translation } = options;

  function getFrame(): Frame {
    const { origin, x, y, scrollDistance } = position;
    return { ...origin, x: origin.x + x, y: origin.y + y + scrollDistance };
  }

  function moveChip(movement: Partial<DragPosition>) {
    const { origin, x, y, scrollDistance } = Object.assign(position, movement);
    translation.set({ x, y: y + scrollDistance });
    scroller?.setDragY(origin.y + origin.height / 2 + y);
    handlers.onDragMove(getFrame());
  }

  return Gesture.Pan()
    .withTestId(`chip-${chipIndex}`)
    .minDistance(ACTIVATION_DISTANCE)
    .runOnJS(true)
    .onBegin(() => {
      originView?.measureInWindow((x, y, width, height) => {
        Object.assign(position, createDragPosition({ x, y, width, height }));
      });
    })
    .onStart(({ translationX, translationY }) => {
      handlers.onDragStart(chipIndex);
      moveChip({ x: translationX, y: translationY });
      scroller?.start((scrollDistance) => moveChip({ scrollDistance }));
    })
    .onUpdate(({ translationX, translationY }) => moveChip({ x: translationX, y: translationY }))
    .onEnd((_event, isCompleted) => {
      scroller?.stop();
      const isDropped = handlers.onDragEnd(chipIndex, isCompleted ? getFrame() : null);
      translation.set(withTiming({ x: 0, y: 0 }, { duration: isDropped ? 0 : RETURN_DURATION_MS }));
    });
}
