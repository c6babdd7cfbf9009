import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture, type PinchGesture, type TapGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming, type AnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '../../lib/paper/annotationLayout';
import type { Size } from '../../lib/paper/pages';
import { clamp } from '../../utils/numbers';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 70;
/** Lets the top of the page be pulled out from under the controls that float there. */
const TOP_OVERSCROLL = 48;

type Options = { viewport: Size; content: Size; onSwipe: (pageOffset: 1 | -1) => void };

type PageZoom = {
  pinch: PinchGesture;
  pan: PanGesture;
  doubleTap: TapGesture;
  /** For a view of the content's size whose transform origin is its top left corner. */
  transformStyle: AnimatedStyle<ViewStyle>;
  /** Converts a position in the viewport to fractions of the content, which lie outside 0 to 1 beside it. */
  convertToContentPoint: (position: { x: number; y: number }) => Point;
};

/** Centres content that is smaller than the viewport, and keeps larger content covering it. */
function clampOffset(offset: number, viewportLength: number, contentLength: number, maxOffset = 0): number {
  'worklet';
  const freeLength = viewportLength - contentLength;
  return freeLength >= 0 ? freeLength / 2 : clamp(offset, freeLength, maxOffset);
}

/** Unlike ZoomView's content, a page fills the width and is taller than the viewport, so it pans at every scale. */
export function usePageZoom({ viewport, content, onSwipe }: Options): PageZoom {
  const camera = useSharedValue({ scale: 1, x: 0, y: 0 });
  const minScale = Math.min(1, viewport.height / content.height);

  function limitCamera({ scale, x, y }: { scale: number; x: number; y: number }) {
    'worklet';
    return {
      scale,
      x: clampOffset(x, viewport.width, content.width * scale),
      y: clampOffset(y, viewport.height, content.height * scale, TOP_OVERSCROLL),
    };
  }

  /** Keeps the content under the focal point stationary. */
  function zoomCamera(scale: number, focalX: number, focalY: number) {
    'worklet';
    const current = limitCamera(camera.get());
    const ratio = scale / current.scale;
    return limitCamera({
      scale,
      x: focalX - (focalX - current.x) * ratio,
      y: focalY - (focalY - current.y) * ratio,
    });
  }

  const pinch = Gesture.Pinch()
    .withTestId('page-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      camera.set(zoomCamera(clamp(camera.get().scale * scaleChange, minScale, MAX_SCALE), focalX, focalY));
    });

  const pan = Gesture.Pan()
    .withTestId('page-pan')
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = limitCamera(camera.get());
      camera.set(limitCamera({ scale, x: x + changeX, y: y + changeY }));
    })
    .onEnd(({ translationX, translationY }, isCompleted) => {
      const isSwipe = Math.abs(translationX) > Math.max(SWIPE_DISTANCE, 2 * Math.abs(translationY));
      if (isCompleted && isSwipe && camera.get().scale === 1)
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      camera.set(withTiming(zoomCamera(camera.get().scale === 1 ? DOUBLE_TAP_SCALE : 1, x, y)));
    });

  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = limitCamera(camera.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function convertToContentPoint(position: { x: number; y: number }): Point {
    'worklet';
    const { scale, x, y } = limitCamera(camera.get());
    return { x: (position.x - x) / (content.width * scale), y: (position.y - y) / (content.height * scale) };
  }

  return { pinch, pan, doubleTap, transformStyle, convertToContentPoint };
}
