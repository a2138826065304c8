import { expect, getInterestIds, setOffline, test } from '../../test/e2e/harness';
import { getButton } from '../../test/e2e/steps/buttons';
import { capture } from './capture';

test.use({ isSeeded: true });

test('interests tab and interest page', async ({ backend, openApp }) => {
  const mara = await backend.signInSeeded(({ email }) => email.startsWith('mara'));
  const page = await openApp(mara, { path: '/interests' });
  await expect(page.getByText('Browse by category')).toBeVisible();
  await capture(page, 'interests');

  await page.getByLabel('Search interests').fill('photo');
  await capture(page, 'search');
  await page.getByLabel('Search interests').fill('zzz');
  await capture(page, 'search-empty');
  await getButton(page, 'Clear search').click();

  await page.getByRole('link', { name: 'Music' }).click();
  await capture(page, 'category');
  await page.getByRole('link', { name: /^Jazz/ }).click();
  await expect(page.getByRole('article').first()).toBeVisible();
  await capture(page, 'interest-posts');
  await page.getByRole('radio', { name: 'People here' }).click();
  await capture(page, 'interest-people');
  await setOffline(page, true);
  await capture(page, 'interest-offline');
});

test('interest page without content', async ({ backend, openApp }) => {
  const member = await backend.createMember('Ana', ['golf', 'mahjong', 'perfume']);
  const [interestId] = await getInterestIds(member, ['dungeons-and-dragons']);
  const postsUrl = `${backend.url}/interests/*/posts`;
  const page = await openApp(member, {
    path: `/interests/${interestId}`,
    prepare: (newPage) => newPage.route(postsUrl, () => undefined),
  });
  await expect(page.getByText('No members yet')).toBeVisible();
  await capture(page, 'interest-loading');

  await page.unroute(postsUrl);
  await page.reload();
  await expect(page.getByText('No posts yet')).toBeVisible();
  await capture(page, 'interest-empty');
  await page.getByRole('radio', { name: 'People here' }).click();
  await capture(page, 'interest-people-empty');

  await page.goto('/interests/unknown');
  await expect(page.getByText('We can’t find that interest')).toBeVisible();
  await capture(page, 'interest-not-found');
});
