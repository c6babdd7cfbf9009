import { screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { renderWithServices } from '../../../test/render';
import { FormConflictSheet } from './FormConflictSheet';

function TopicConflict() {
  const form = useForm({ defaultValues: { topicIds: ['mine'] } });
  return (
    <FormConflictSheet
      form={form}
      sections={[
        { label: 'Topics', keys: ['topicIds'], describe: ({ topicIds }) => `${topicIds.length} topic` },
      ]}
      originalValues={{ topicIds: ['original'] }}
      theirValues={{ topicIds: ['theirs'] }}
      editorName="Ben Carter"
      onMerged={jest.fn()}
      onClose={jest.fn()}
    />
  );
}

it('offers a choice between different edits that have the same description', async () => {
  await renderWithServices(<TopicConflict />);

  expect(await screen.findByText('From Ben Carter')).toBeOnTheScreen();
});
