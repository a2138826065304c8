import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';
import { renderApp, server, setOffline } from '../../../test/support';
import { buildMediaRef } from '../../../test/support/mediaFactories';
import { buildPost, buildPostPage } from '../../../test/support/postFactories';
import { navigationRef } from '../../navigation/navigationRef';
import type { TabParamList } from '../../navigation/types';
import type { Post } from '../../services/api/posts';
import { blockUser, createReport, setUserMuted } from '../../services/api/safety';

function openTab(tab: keyof TabParamList): void {
  act(() => navigationRef.navigate('Tabs', { screen: tab }));
}

async function openFeed(posts: Post[]): Promise<void> {
  server.respond('get', '/feed', buildPostPage(posts));
  await renderApp();
  openTab('Feed');
}

it('suggests following when the feed is empty', async () => {
  await openFeed([]);

  expect(await screen.findByText('Follow interests or people to fill your feed')).toBeOnTheScreen();
});

it('acceptance 12: shows cached posts read-only under an offline banner', async () => {
  await openFeed([buildPost()]);
  await screen.findByText('Body of post-1');

  setOffline(true);

  expect(await screen.findByText(/You’re offline\. New posts/)).toBeOnTheScreen();
  expect(screen.getByText('Body of post-1')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New post' })).toBeDisabled();
  expect(screen.getByRole('button', { name: /^Options for the post/ })).toBeDisabled();
});

it('pauses a video when the feed leaves the screen', async () => {
  await openFeed([buildPost({ media: [buildMediaRef({ type: 'video' })] })]);
  fireEvent.press(await screen.findByRole('button', { name: /^Play video/ }));
  const player = jest.mocked(useVideoPlayer).mock.results.at(-1)?.value as { pause: jest.Mock };

  openTab('Interests');

  await waitFor(() => expect(player.pause).toHaveBeenCalled());
});

it.each([
  ['block', (userId: string) => blockUser(userId)],
  [
    'report with a block',
    (userId: string) =>
      createReport({ targetType: 'user', targetId: userId, reason: 'spam', block: true }, userId),
  ],
  ['mute', (userId: string) => setUserMuted(userId, true)],
])('hides the author’s posts after a %s, also when the refetch fails', async (_, restrictUser) => {
  const post = buildPost();
  await openFeed([post]);
  await screen.findByText(post.body);
  server.respond('post', '/users/{id}/block', undefined);
  server.respond('put', '/users/{id}/mute', undefined);
  server.respond('post', '/reports', undefined);
  server.reject('get', '/feed', 503, { code: 'service_unavailable' });

  await act(() => restrictUser(post.author.id));

  await waitFor(() => expect(screen.queryByText(post.body)).toBeNull());
});
