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

/** Where a drag begins: a chip below the question, or a filled blank. */
export type DragSource = { kind: 'chip' | 'blank'; index: number };

/** Frames are in the window coordinates of the moment when the drag began. */
export type ChipDragHandlers = {
  onDragStart: (source: DragSource) => void;
  onDragMove: (frame: Frame) => void;
  /** frame is null for a cancelled drag. Returns whether the chip was dropped into a blank. */
  onDragEnd: (source: DragSource, frame: Frame | null) => boolean;
};

type PressProps = { onPressIn: () => void; onPress: () => void };

type ChipDrag = {
  gesture: PanGesture;
  /** For the dragged control, so that the release that ends a drag is not also a press. */
  pressProps: PressProps;
  /** The ref of the view that stays at the chip's resting position. */
  setOriginView: (view: View | null) => void;
  animatedStyle: AnimatedStyle<ViewStyle>;
};

type Touch = { absoluteX: number; absoluteY: number };

/** Mutable, because it must outlive the renders that a drag causes. */
type DragPosition = {
  origin: Frame;
  firstTouch: Touch;
  touch: Touch;
  scrollDistance: number;
  hasEnded: boolean;
};

type GestureOptions = {
  source: DragSource;
  handlers: ChipDragHandlers;
  position: DragPosition;
  originView: View | null;
  scroller: DragScroller | null;
  translation: SharedValue<{ x: number; y: number }>;
};

export function useChipDrag(source: DragSource, handlers: ChipDragHandlers, onPress: () => void): ChipDrag {
  const scroller = useContext(DragScrollerContext);
  const [originView, setOriginView] = useState<View | null>(null);
  const [position] = useState(() => createDragPosition({ absoluteX: 0, absoluteY: 0 }));
  const translation = useSharedValue({ x: 0, y: 0 });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translation.get().x }, { translateY: translation.get().y }],
  }));
  const gesture = createChipGesture({ source, handlers, position, originView, scroller, translation });

  return { gesture, pressProps: createPressProps(position, onPress), setOriginView, animatedStyle };
}

function createPressProps(position: DragPosition, onPress: () => void): PressProps {
  return {
    onPressIn() {
      position.hasEnded = false;
    },
    onPress() {
      if (!position.hasEnded) onPress();
      position.hasEnded = false;
    },
  };
}

function createDragPosition(touch: Touch): DragPosition {
  return {
    origin: { x: 0, y: 0, width: 0, height: 0 },
    firstTouch: touch,
    touch,
    scrollDistance: 0,
    hasEnded: false,
  };
}

// The gesture's own translation restarts at activation, which leaves the chip behind a fast finger.
function getOffset({ firstTouch, touch, scrollDistance }: DragPosition): { x: number; y: number } {
  return {
    x: touch.absoluteX - firstTouch.absoluteX,
    y: touch.absoluteY - firstTouch.absoluteY + scrollDistance,
  };
}

function getFrame(position: DragPosition): Frame {
  const { x, y } = getOffset(position);
  return { ...position.origin, x: position.origin.x + x, y: position.origin.y + y };
}

function createChipGesture(options: GestureOptions): PanGesture {
  const { source, handlers, position, originView, scroller, translation } = options;

  function moveChip(movement: Partial<DragPosition>) {
    const frame = getFrame(Object.assign(position, movement));
    translation.set(getOffset(position));
    scroller?.setDragY(frame.y + frame.height / 2 - position.scrollDistance);
    handlers.onDragMove(frame);
  }

  return Gesture.Pan()
    .withTestId(`${source.kind}-${source.index}`)
    .minDistance(ACTIVATION_DISTANCE)
    .runOnJS(true)
    .onBegin((touch) => {
      Object.assign(position, createDragPosition(touch));
      originView?.measureInWindow((x, y, width, height) => {
        position.origin = { x, y, width, height };
      });
    })
    .onStart((touch) => {
      handlers.onDragStart(source);
      moveChip({ touch });
      scroller?.start((scrollDistance) => moveChip({ scrollDistance }));
    })
    .onUpdate((touch) => moveChip({ touch }))
    .onEnd((_touch, isCompleted) => {
      position.hasEnded = true;
      scroller?.stop();
      const isDropped = handlers.onDragEnd(source, isCompleted ? getFrame(position) : null);
      translation.set(withTiming({ x: 0, y: 0 }, { duration: isDropped ? 0 : RETURN_DURATION_MS }));
    });
}
