import { render, renderHook } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { usePageZoom } from './paper/usePageZoom';
import { usePenStroke } from './paper/usePenStroke';
import { ZoomView } from './ui/ZoomView';

type Worklet = { __closure?: Record<string, unknown> };

const LIBRARY_FUNCTION_NAMES = ['scheduleOnRN', 'withTiming'];
const PAGE_SIZE = { width: 300, height: 400 };
const ZOOM_OPTIONS = { viewport: PAGE_SIZE, content: PAGE_SIZE, onSwipe: jest.fn() };

/**
 * Names the functions in `scope`, or captured by its worklets, that are not worklets themselves. Calling one
 * on the UI thread crashes a phone, but neither Jest nor a browser, so each may only go to `scheduleOnRN`.
 */
function listJsFunctions(scope: object): string[] {
  return Object.entries(scope).flatMap(([name, value]) => {
    if (typeof value !== 'function' || LIBRARY_FUNCTION_NAMES.includes(name)) return [];
    const closure = (value as Worklet).__closure;
    return closure ? listJsFunctions(closure) : [name];
  });
}

it('zooms an image on the UI thread, and schedules only the state change', () => {
  render(<ZoomView>{null}</ZoomView>);

  const gestures = ['zoom-pinch', 'zoom-pan'].map(getByGestureTestId);

  expect(gestures.flatMap(({ handlers }) => listJsFunctions(handlers))).toEqual(['setIsZoomed']);
});

it('moves a page on the UI thread, and schedules only the swipe', () => {
  const { result } = renderHook(() => usePageZoom(ZOOM_OPTIONS));

  const gestures = [result.current.pinch, result.current.pan, result.current.doubleTap];
  expect(gestures.flatMap(({ handlers }) => listJsFunctions(handlers))).toEqual(['onSwipe']);
});

it('records a pen stroke on the UI thread, and schedules only its display and completion', () => {
  const { result } = renderHook(() =>
    usePenStroke(usePageZoom(ZOOM_OPTIONS).convertToContentPoint, jest.fn()),
  );

  expect(listJsFunctions(result.current.gesture.handlers)).toEqual(['setPoints', 'finishStroke']);
});
