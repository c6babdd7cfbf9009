import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ZoomView } from './ZoomView';

function isPanEnabled(): boolean | undefined {
  const pan = getByGestureTestId('zoom-pan');
  return 'config' in pan ? pan.config.enabled : undefined;
}

beforeEach(() => {
  render(
    <ZoomView>
      <View testID="page" />
    </ZoomView>,
  );
  fireEvent(screen.getByTestId('page'), 'layout', { nativeEvent: { layout: { width: 300, height: 400 } } });
});

it('leaves panning to the enclosing list while it is not zoomed', () => {
  expect(isPanEnabled()).toBe(false);
});

it('takes over panning after a pinch', async () => {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('zoom-pinch'), [
      { state: State.BEGAN, scale: 1 },
      { state: State.ACTIVE, scale: 1 },
      { scale: 2 },
      { state: State.END, scale: 2 },
    ]),
  );

  expect(isPanEnabled()).toBe(true);
});
