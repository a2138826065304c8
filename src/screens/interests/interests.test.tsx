import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp, server } from '../../../test/support';
import { buildAccount, INTERESTS } from '../../../test/support/factories';
import { buildPost, buildPostPage } from '../../../test/support/postFactories';
import { navigationRef } from '../../navigation/navigationRef';

async function openInterestsTab(): Promise<void> {
  await renderApp();
  act(() => navigationRef.navigate('Tabs', { screen: 'Interests' }));
  await screen.findByText('Browse by category');
}

async function openInterest(interest = INTERESTS.poetry): Promise<void> {
  server.respond('get', '/interests/{id}', interest);
  server.respond('get', '/interests/{id}/posts', buildPostPage([buildPost()]));
  await renderApp();
  act(() => navigationRef.navigate('Interest', { interestId: interest.id }));
  await screen.findByText('Body of post-1');
}

it('finds an interest by a synonym', async () => {
  await openInterestsTab();

  fireEvent.changeText(screen.getByLabelText('Search interests'), 'CLIMBING');

  expect(await screen.findByRole('link', { name: 'Bouldering, 12 members' })).toBeOnTheScreen();
});

it("lists a category's interests", async () => {
  await openInterestsTab();

  fireEvent.press(screen.getByRole('link', { name: 'Books and writing' }));

  expect(await screen.findByRole('button', { name: 'Join Poetry' })).toBeOnTheScreen();
});

it('updates the button and the member count after a join', async () => {
  await openInterest();
  const account = buildAccount({}, { interests: Object.values(INTERESTS) });
  server.respond('put', '/me/interests/{id}', account);
  server.respond('get', '/me', account);
  server.respond('get', '/interests/{id}', { ...INTERESTS.poetry, memberCount: 13 });

  fireEvent.press(screen.getByRole('button', { name: 'Join Poetry' }));

  expect(await screen.findByText(/^13 members/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Leave Poetry' })).toBeOnTheScreen();
});

it('explains why one of the last three interests cannot be left', async () => {
  await openInterest(INTERESTS.jazz);
  server.reject('delete', '/me/interests/{id}', 422, { code: 'too_few_interests' });

  fireEvent.press(screen.getByRole('button', { name: 'Leave Jazz' }));

  expect(await screen.findByText(/Keep at least 3 interests/)).toBeOnTheScreen();
});

it('offers Follow for everyone under "People here" but the viewer', async () => {
  await openInterest();
  const { author } = buildPost();
  const viewer = { ...author, id: buildAccount().id, name: 'Amber Heron' };
  const items = [author, viewer].map((person) => ({ person, isFollowing: false }));
  server.respond('get', '/interests/{id}/people', { items, nextCursor: null });

  fireEvent.press(screen.getByRole('radio', { name: 'People here' }));

  await screen.findByText('Amber Heron');
  expect(screen.getAllByRole('button', { name: /^Follow/ })).toHaveLength(1);
});
