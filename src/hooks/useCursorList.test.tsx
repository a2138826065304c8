import { screen, userEvent } from '@testing-library/react-native';
import { renderWithProviders } from '../../test/support';
import { Button, Text } from '../design-system';
import type { CursorListSource } from '../services/query/cursorList';
import { useCursorList } from './useCursorList';

function List({ source }: { source: CursorListSource<string> }) {
  const { items, loadMore, refresh } = useCursorList(source);
  return (
    <>
      <Text>{items.join(', ')}</Text>
      <Button label="Refresh" onPress={refresh} />
      <Button label="Load more" onPress={loadMore} />
    </>
  );
}

it('loads a page that was requested during a refetch, once the refetch ends', async () => {
  let release = Promise.resolve();
  let releaseRefetch = () => {};
  async function fetchPage(cursor?: string) {
    await release;
    return cursor ? { items: ['second'], nextCursor: null } : { items: ['first'], nextCursor: '2' };
  }
  await renderWithProviders(<List source={{ queryKey: ['list'], fetchPage }} />);
  await screen.findByText('first');
  release = new Promise((resolve) => (releaseRefetch = resolve));

  await userEvent.press(screen.getByRole('button', { name: 'Refresh' }));
  await userEvent.press(screen.getByRole('button', { name: 'Load more' }));
  releaseRefetch();

  expect(await screen.findByText('first, second')).toBeOnTheScreen();
});
