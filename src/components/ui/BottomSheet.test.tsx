import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { renderWithServices } from '../../../test/render';
import { BottomSheet } from './BottomSheet';
import { Text } from './Text';

async function openSheet(onClose = jest.fn()) {
  await renderWithServices(
    <>
      <Text>Behind</Text>
      <BottomSheet visible title="Sheet" onClose={onClose}>
        <Text>Inside</Text>
      </BottomSheet>
    </>,
  );
  await screen.findByText('Inside');
}

it('hides the screen behind it from screen readers', async () => {
  await openSheet();

  expect(screen.queryByText('Behind')).toBeNull();
});

it("closes on Android's back button", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  await openSheet(onClose);

  const listeners = addListener.mock.calls.map(([, listener]) => listener);
  act(
    () =>
      void listeners.toReversed().some((listener) => listener({ type: 'hardwareBackPress', timeStamp: 0 })),
  );

  expect(onClose).toHaveBeenCalledTimes(1);
});
