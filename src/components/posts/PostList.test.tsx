import { useRecyclingState } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { renderWithProviders, server } from '../../../test/support';
import { buildAccount } from '../../../test/support/factories';
import { buildPost, buildPostPage } from '../../../test/support/postFactories';
import { Text } from '../../design-system';
import type { Post } from '../../services/api/posts';
import { queryClient } from '../../services/query/queryClient';
import { PostList } from './PostList';

// Each render of a row calls useRecyclingState with its post id, which makes renders countable.
jest.mock('@shopify/flash-list', () => {
  const flashList = jest.requireActual<{ useRecyclingState: typeof useRecyclingState }>(
    '@shopify/flash-list',
  );
  return { ...flashList, useRecyclingState: jest.fn(flashList.useRecyclingState) };
});

const waitUntilIdle = () => waitFor(() => expect(queryClient.isFetching()).toBe(0));

async function renderList(posts?: Post[]): Promise<void> {
  if (posts) server.respond('get', '/feed', buildPostPage(posts));
  await renderWithProviders(<PostList source={{ type: 'feed' }} empty={<Text>Empty</Text>} />);
  await waitUntilIdle();
}

function pullToRefresh(): void {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
}

async function pressMenuAction(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name: /^Options for the post/ }));
  fireEvent.press(await screen.findByRole('button', { name }));
}

it('renders only the new row when one post precedes 1,000', async () => {
  const posts = Array.from({ length: 1000 }, (_, index) => buildPost({ id: `post-${index}` }));
  await renderList(posts);
  await screen.findByText('Body of post-0');
  await act(() => new Promise(requestAnimationFrame));
  jest.mocked(useRecyclingState).mockClear();

  server.respond('get', '/feed', buildPostPage([buildPost({ id: 'new' }), ...posts]));
  pullToRefresh();
  await screen.findByText('Body of new');

  const renderedPostIds = jest.mocked(useRecyclingState).mock.calls.map(([, [postId]]) => postId);
  expect(renderedPostIds).toEqual(['new']);
});

it('appends the next page at the end of the list', async () => {
  server.respond('get', '/feed', ({ query }) =>
    query.cursor === 'next'
      ? buildPostPage([buildPost({ id: 'older' })])
      : buildPostPage([buildPost({ id: 'newer' })], 'next'),
  );

  await renderList();

  expect(await screen.findByText('Body of older')).toBeOnTheScreen();
  expect(screen.getByText('Body of newer')).toBeOnTheScreen();
});

it('keeps the posts and offers a retry when a refresh fails', async () => {
  await renderList([buildPost()]);
  server.reject('get', '/feed', 500, { code: 'internal_error' });

  pullToRefresh();

  expect(await screen.findByText('We couldn’t refresh this.')).toBeOnTheScreen();
  expect(screen.getByText('Body of post-1')).toBeOnTheScreen();
});

it('expands long text', async () => {
  const body = 'Long text. '.repeat(40);
  await renderList([buildPost({ body })]);
  expect(await screen.findByText(body)).toHaveProp('numberOfLines', 5);

  fireEvent.press(screen.getByRole('button', { name: 'Show more' }));

  expect(screen.getByText(body)).not.toHaveProp('numberOfLines');
});

it.each([true, false])('offers Message only if canMessageAuthor (%s)', async (canMessageAuthor) => {
  await renderList([buildPost({ canMessageAuthor })]);

  fireEvent.press(await screen.findByRole('button', { name: /^Options for the post/ }));

  await screen.findByRole('button', { name: 'Follow' });
  expect(screen.queryAllByRole('button', { name: 'Message' })).toHaveLength(
    Number(canMessageAuthor),
  );
});

it("deletes the viewer's own post after a confirmation", async () => {
  await renderList([buildPost({ author: { ...buildPost().author, id: buildAccount().id } })]);
  server.respond('delete', '/posts/{id}', undefined);
  server.respond('get', '/feed', buildPostPage([]));

  await pressMenuAction('Delete post');
  expect(server.getRequests('delete', '/posts/{id}')).toHaveLength(0);
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(await screen.findByText('Empty')).toBeOnTheScreen();
  expect(server.getRequests('delete', '/posts/{id}')).toMatchObject([{ path: '/posts/post-1' }]);
});
