import { useContext, useMemo, useRef, type RefObject } from 'react';
import type { View, ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming, type AnimatedStyle } from 'react-native-reanimated';
import type { Frame } from './blanks';
import { DragScrollerContext } from './QuestionScrollView';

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
  originRef: RefObject<View | null>;
  animatedStyle: AnimatedStyle<ViewStyle>;
};

export function useChipDrag(chipIndex: number, handlers: ChipDragHandlers): ChipDrag {
  const scroller = useContext(DragScrollerContext);
  const originRef = useRef<View>(null);
  const drag = useRef({ origin: { x: 0, y: 0, width: 0, height: 0 }, x: 0, y: 0, scrollDistance: 0 });
  const translateX = useSharedValue(0);
  const translateY = useSharedValue(0);

  const gesture = useMemo(() => {
    function getFrame(): Frame {
      const { origin, x, y, scrollDistance } = drag.current;
      return { ...origin, x: origin.x + x, y: origin.y + y + scrollDistance };
    }

    function moveChip(movement: { x: number; y: number } | { scrollDistance: number }) {
      const { origin, x, y, scrollDistance } = Object.assign(drag.current, movement);
      translateX.set(x);
      translateY.set(y + scrollDistance);
      scroller?.setDragY(origin.y + origin.height / 2 + y);
      handlers.onDragMove(getFrame());
    }

    return Gesture.Pan()
      .withTestId(`chip-${chipIndex}`)
      .minDistance(ACTIVATION_DISTANCE)
      .runOnJS(true)
      .onBegin(() => {
        originRef.current?.measureInWindow((x, y, width, height) => {
          drag.current = { origin: { x, y, width, height }, x: 0, y: 0, scrollDistance: 0 };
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
        const duration = isDropped ? 0 : RETURN_DURATION_MS;
        translateX.set(withTiming(0, { duration }));
        translateY.set(withTiming(0, { duration }));
      });
  }, [chipIndex, handlers, scroller, translateX, translateY]);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translateX.get() }, { translateY: translateY.get() }],
  }));

  return { gesture, originRef, animatedStyle };
}
