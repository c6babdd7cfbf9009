import { render, renderHook } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { usePageZoom } from './paper/usePageZoom';
import { ZoomView } from './ui/ZoomView';

type Worklet = { __closure?: Record<string, unknown> };

const LIBRARY_FUNCTION_NAMES = ['scheduleOnRN', 'withTiming'];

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
  const size = { width: 300, height: 400 };

  const { result } = renderHook(() => usePageZoom({ viewport: size, content: size, onSwipe: jest.fn() }));

  const gestures = [result.current.pinch, result.current.pan, result.current.doubleTap];
  expect(gestures.flatMap(({ handlers }) => listJsFunctions(handlers))).toEqual(['onSwipe']);
});
