import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/actions';
import { renderWithServices } from '../../../test/render';
import { ErrorBoundary } from '../../components/ErrorBoundary';
import { Text } from '../../components/ui';
import { RecoveryScreen } from './RecoveryScreen';

it('reopens the app after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const readContent = jest.fn<string, []>(() => {
    throw new Error('render failure');
  });
  const Content = () => <Text>{readContent()}</Text>;
  await renderWithServices(
    <ErrorBoundary Fallback={RecoveryScreen}>
      <Content />
    </ErrorBoundary>,
  );
  readContent.mockReturnValue('Home');

  await pressButton('Reopen the app');

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
