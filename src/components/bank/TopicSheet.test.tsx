import { screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi';
import { buildPage } from '../../../dev/fakeApi/rows/institute';
import { pressButton, typeInto } from '../../../test/actions';
import { renderWithServices } from '../../../test/render';
import { TopicSheet } from './TopicSheet';

it('lists every topic again after the form for a new one is closed', async () => {
  const fakeApi = createFakeApi();
  const topics = Array.from({ length: 9 }, (_, index) => ({
    id: `${index}`,
    name: `Unit ${index}`,
    questionCount: 0,
  }));
  fakeApi.setResponse('listTopics', buildPage(topics));
  await renderWithServices(
    <TopicSheet title="Topic" selectedIds={[]} onSelect={jest.fn()} onClose={jest.fn()} />,
    {
      role: 'author',
      fakeApi,
    },
  );
  await typeInto('Search topics', 'Genetics');
  await screen.findByText('No topic has that name.');

  await pressButton('New topic');
  await pressButton('Close');

  expect(await screen.findByText('Unit 0')).toBeOnTheScreen();
});
