import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';

import { createApp } from '../../../App';
import { pressButton } from '../../../test/actions';
import { createTestServices } from '../../../test/createTestServices';
import { stubAttempt } from '../../../test/player/stubAttempt';
import * as playerProgress from '../../components/player/PlayerProgress';

it('keeps an unsent answer through a render error in the player', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const renderProgress = jest.spyOn(playerProgress, 'PlayerProgress');
  const { services, fakeApi } = await createTestServices({ role: 'candidate' });
  stubAttempt(fakeApi);
  const App = createApp(services, { name: 'ExamPlayer', params: { attemptId: 'attempt-1' } });
  await renderAsync(<App />);
  const option = await screen.findByLabelText('B. Ribosome');
  fakeApi.setOffline(true);
  renderProgress.mockImplementation(() => {
    throw new Error('render failure');
  });
  await fireEventAsync.press(option);
  renderProgress.mockRestore();

  await pressButton('Reopen the app');

  expect(await screen.findByLabelText('B. Ribosome')).toBeChecked();
});
