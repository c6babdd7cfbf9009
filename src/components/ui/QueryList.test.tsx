import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithServices } from '../../../test/render';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { QueryList } from './QueryList';
import { Text } from './Text';

const ROW_COUNT = 50;

function buildRows(prefix: string) {
  return Array.from({ length: ROW_COUNT }, (_, index) => ({ id: `${prefix} ${index}` }));
}

it('completes a running refetch when the user scrolls to the end', async () => {
  const fetchFirstPage = jest.fn(async () => ({ items: buildRows('Before'), nextCursor: 'next' }));
  function List() {
    const query = usePagedQuery({
      queryKey: ['rows'],
      fetchPage: async (cursor) => (cursor ? { items: [], nextCursor: null } : fetchFirstPage()),
    });
    return <QueryList query={query} emptyState={null} renderItem={({ id }) => <Text>{id}</Text>} />;
  }
  const { services } = await renderWithServices(<List />);
  await screen.findByText('Before 0');
  fetchFirstPage.mockResolvedValue({ items: buildRows('After'), nextCursor: 'next' });

  act(() => void services.queryClient.invalidateQueries());
  fireEvent(screen.getByText('Before 0'), 'endReached');

  expect(await screen.findByText('After 0')).toBeOnTheScreen();
});
