import { type Backend, expect, setOffline, test } from '../../test/e2e/harness';
import { getButton } from '../../test/e2e/steps/buttons';
import { createNamedMember } from '../../test/e2e/steps/directMessages';
import { publishPost } from '../../test/e2e/steps/posts';
import { uploadSample } from '../../test/e2e/steps/sampleMedia';
import { capture } from './capture';

const SHARED_SLUGS = ['film-photography', 'jazz', 'bouldering', 'ramen'];

async function createPeople(backend: Backend) {
  const mara = await backend.createMember('Mara Okafor', [...SHARED_SLUGS, 'poetry']);
  const theo = await backend.createMember('Theo Lindqvist', ['chess', ...SHARED_SLUGS]);
  const priya = await createNamedMember(backend, 'Priya Nair');
  const stranger = await backend.createMember('Jun Kato');
  await mara.request('patch', '/me/profile', {
    body: { bio: 'Night walker, noodle critic.', photoKey: await uploadSample(mara, 'lighthouse') },
  });
  await theo.request('patch', '/me/profile', {
    body: { isAnonymous: false, bio: 'Slow climber, fast eater. Always one roll behind.' },
  });
  await publishPost(theo, {
    body: 'Walked up for sunrise. Worth the 4 a.m. alarm.',
    interestSlug: 'film-photography',
    sampleNames: ['sunrise'],
  });
  for (const follower of [priya, stranger]) {
    await follower.request('put', '/users/{id}/follow', { params: { id: theo.id } });
  }
  await mara.request('put', '/users/{id}/follow', { params: { id: priya.id } });
  return { mara, theo, stranger };
}

test('profile of another member', async ({ backend, openApp }) => {
  const { mara, theo } = await createPeople(backend);
  const page = await openApp(mara, { path: `/users/${theo.id}` });
  await expect(page.getByText('Walked up for sunrise')).toBeAttached();
  await capture(page, 'other');

  await getButton(page, 'Follow Theo Lindqvist').click();
  await getButton(page, '3 Followers').click();
  await expect(getButton(page, 'Unfollow Priya Nair')).toBeVisible();
  await capture(page, 'followers');
  await page.getByText('Following', { exact: true }).filter({ visible: true }).first().click();
  await expect(page.getByText('Not following anyone')).toBeVisible();
  await capture(page, 'following-empty');

  await getButton(page, 'Back').click();
  await getButton(page, 'Profile options').click();
  await capture(page, 'options');
  await getButton(page, /^Mute/).click();
  await getButton(page, 'Unmute').scrollIntoViewIfNeeded();
  await capture(page, 'muted');
});

test('anonymous, loading, error and unavailable profiles', async ({ backend, openApp }) => {
  const { mara, stranger } = await createPeople(backend);
  await stranger.request('patch', '/me/profile', { body: { dmPolicy: 'none' } });
  const page = await openApp(mara, { path: `/users/${stranger.id}` });
  await expect(page.getByText('No posts yet')).toBeAttached();
  await capture(page, 'anonymous-without-message');

  const profileUrl = `${backend.url}/users/${stranger.id}`;
  await page.route(profileUrl, () => undefined);
  await page.reload();
  await expect(getButton(page, 'Back')).toBeVisible();
  await capture(page, 'loading');

  await page.route(profileUrl, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture(page, 'error');

  await page.unroute(profileUrl);
  await stranger.request('post', '/users/{id}/block', { params: { id: mara.id } });
  await page.reload();
  await expect(page.getByText('Profile unavailable')).toBeVisible();
  await capture(page, 'unavailable');
});

test('own profile', async ({ backend, openApp }) => {
  const { mara } = await createPeople(backend);
  const page = await openApp(mara, { path: '/you' });
  await expect(getButton(page, '1 Following')).toBeVisible();
  await capture(page, 'own');
  await getButton(page, 'View profile photo').click();
  await capture(page, 'photo');
  await getButton(page, 'Close photo').click();

  await getButton(page, 'Edit profile').click();
  await capture(page, 'edit');
  await page.getByRole('textbox', { name: 'Your name' }).fill('M');
  await page.getByRole('textbox', { name: 'Bio' }).fill('Night walker, noodle critic. '.repeat(8));
  await capture(page, 'edit-errors');
  await getButton(page, 'Back').click();
  await capture(page, 'edit-discard');
  await getButton(page, 'Discard').click();

  await mara.request('patch', '/me/profile', {
    body: { isAnonymous: false, displayName: 'Maximiliana Featherstonehaugh' },
  });
  await expect(page.getByText('Strangers see you as Maximiliana')).toBeAttached();
  await setOffline(page, true);
  await capture(page, 'own-named-offline');
});
