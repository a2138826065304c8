import { act, screen, waitFor } from '@testing-library/react-native';
import { server, setOffline } from '../../../test/support';
import { createDeferred } from '../../../test/support/createDeferred';
import { buildMediaRef } from '../../../test/support/mediaFactories';
import { buildNamedPerson, buildProfile } from '../../../test/support/peopleFactories';
import { openScreen } from '../../../test/support/peopleSteps';
import { pressButton, pressControl } from '../../../test/support/steps';
import { navigationRef } from '../../navigation/navigationRef';
import type { Profile } from '../../services/api/people';
import { queryClient } from '../../services/query/queryClient';

const THEO = buildNamedPerson('Theo');

beforeEach(() => server.respond('get', '/users/{id}/posts', { items: [], nextCursor: null }));

async function openProfile(overrides: Partial<Profile> = {}): Promise<void> {
  server.respond('get', '/users/{id}', buildProfile(overrides));
  await openScreen('Profile', { userId: THEO.id });
  await screen.findByRole('heading', { name: 'Theo' });
}

describe('another member’s profile', () => {
  it('acceptance 8: shows no Message button when the policy disallows the viewer', async () => {
    await openProfile({ canMessage: false });

    expect(screen.getByRole('button', { name: 'Follow Theo' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Message' })).not.toBeOnTheScreen();
  });

  it('opens the conversation from Message', async () => {
    await openProfile();

    await pressButton('Message');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Thread',
      params: { userId: THEO.id },
    });
  });

  it('lists shared interests first, and marks them', async () => {
    await openProfile();

    const chips = screen.getAllByRole('button', { name: /^(Jazz|Poetry)/ });

    expect(chips[0]).toHaveAccessibleName('Jazz, in common');
    expect(chips[1]).toHaveAccessibleName('Poetry');
    expect(screen.getByRole('heading', { name: 'Interests · 1 in common' })).toBeOnTheScreen();
  });

  it('opens the page of an interest', async () => {
    await openProfile();

    await pressButton('Poetry');

    expect(navigationRef.getCurrentRoute()?.params).toEqual({ interestId: 'poetry-id' });
  });

  it('opens the photo in the viewer', async () => {
    await openProfile({ person: { ...THEO, photo: buildMediaRef({ type: 'photo' }) } });

    await pressButton('View profile photo');

    expect(await screen.findByRole('img', { name: 'Full-screen photo 1 of 1' })).toBeOnTheScreen();
  });

  it('updates the button and the follower count after a follow', async () => {
    await openProfile();
    const followed = buildProfile({ isFollowing: true, followerCount: 5 });
    server.respond('put', '/users/{id}/follow', followed);
    server.respond('get', '/users/{id}', followed);

    await pressButton('Follow Theo');

    expect(await screen.findByRole('button', { name: '5 Followers' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Unfollow Theo' })).toBeOnTheScreen();
  });

  it('shows a follow at once, and reverts it when the request fails', async () => {
    await openProfile();
    const response = createDeferred();
    server.reject('put', '/users/{id}/follow', 429, { code: 'rate_limited' }, response.promise);

    await pressButton('Follow Theo');
    await screen.findByRole('button', { name: 'Unfollow Theo' });
    response.resolve();

    expect(await screen.findByRole('button', { name: 'Follow Theo' })).toBeOnTheScreen();
  });

  it('offers Unmute in place of a muted member’s posts', async () => {
    await openProfile({ isMuted: true });
    server.respond('delete', '/users/{id}/mute', undefined);
    server.respond('get', '/users/{id}', buildProfile());

    await pressButton('Unmute');

    expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
  });

  it('closes after a block', async () => {
    await openProfile();
    server.respond('post', '/users/{id}/block', undefined);

    await pressButton('Profile options');
    await pressButton(/^Block,/);
    await pressButton('Block');

    await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Match'));
  });

  it('is unavailable, with no actions, when the server answers 404', async () => {
    await openScreen('Profile', { userId: THEO.id });

    expect(await screen.findByText('Profile unavailable')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Profile options' })).not.toBeOnTheScreen();
  });
});

describe('own profile', () => {
  it('says how strangers see the user, and offers no Follow', async () => {
    await openScreen('Profile', { userId: 'own-user-id' });

    expect(await screen.findByText('Strangers see you as Amber Heron')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Follow / })).not.toBeOnTheScreen();
  });

  it('shows the name and opens Settings while offline', async () => {
    await openScreen('Tabs', undefined);
    setOffline(true);

    await pressControl('You', 'tab');
    await screen.findByRole('heading', { name: 'Ana' });
    await pressButton('Settings');

    expect(await screen.findByText('Stay anonymous')).toBeOnTheScreen();
  });
});

describe('follow lists', () => {
  it('keeps an unfollowed row, so that the unfollow can be undone', async () => {
    const entry = { person: THEO, isFollowing: true };
    server.respond('get', '/users/{id}/following', { items: [entry], nextCursor: null });
    server.respond('delete', '/users/{id}/follow', buildProfile());
    await openScreen('FollowList', { userId: 'own-user-id', kind: 'following' });
    await screen.findByRole('button', { name: 'Unfollow Theo' });
    server.respond('get', '/users/{id}/following', { items: [], nextCursor: null });

    await pressButton('Unfollow Theo');
    await waitFor(() => expect(queryClient.isMutating() + queryClient.isFetching()).toBe(0));

    expect(await screen.findByRole('button', { name: 'Follow Theo' })).toBeOnTheScreen();
  });

  it('shows a follow made on a profile after going back to the list', async () => {
    const priya = buildNamedPerson('Priya');
    const items = [{ person: priya, isFollowing: true }];
    server.respond('get', '/users/{id}/following', () => ({ items, nextCursor: null }));
    server.respond('get', '/users/{id}', buildProfile());
    server.respond('put', '/users/{id}/follow', () => {
      items.push({ person: THEO, isFollowing: true });
      return buildProfile({ isFollowing: true });
    });
    await openScreen('FollowList', { userId: 'own-user-id', kind: 'following' });
    await screen.findByRole('button', { name: 'Priya' });
    act(() => navigationRef.navigate('Profile', { userId: THEO.id }));

    await pressButton('Follow Theo');
    await waitFor(() => expect(queryClient.isMutating()).toBe(0));
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Theo' })).toBeOnTheScreen();
  });
});
