import { type Backend, expect, setOffline, test } from '../../test/e2e/harness';
import { getButton } from '../../test/e2e/steps/buttons';
import {
  attachFromLibrary,
  attachVoiceNote,
  getPostCard,
  scrollToPost,
  startPost,
} from '../../test/e2e/steps/posts';
import { capture } from './capture';

test.use({ isSeeded: true });

const FEED = { path: '/feed' };
const DRAFT_BODY = 'A few frames from the weekend. The light did most of the work.';

const signInAsMara = (backend: Backend) =>
  backend.signInSeeded(({ email }) => email.startsWith('mara'));

test('feed and post layouts', async ({ backend, openApp }) => {
  const page = await openApp(await signInAsMara(backend), FEED);
  await expect(getPostCard(page, 'First roll')).toBeVisible();
  await capture(page, 'feed');

  await page.getByRole('button', { name: 'Options for the post by Amber Lynx' }).click();
  await capture(page, 'post-menu');
  await getButton(page, 'Cancel').click();

  await setOffline(page, true);
  await capture(page, 'feed-offline');
  await setOffline(page, false);

  await scrollToPost(page, 'The Left Hand');
  await capture(page, 'post-long-text-and-video');
  await getButton(page, 'Show more').click();
  await capture(page, 'post-expanded');
  for (const [text, name] of [
    ['Three days', 'post-three-photos'],
    ['Bill Evans', 'post-two-photos'],
    ['A whole summer', 'post-four-photos'],
  ] as const) {
    await scrollToPost(page, text);
    await capture(page, name);
  }

  await scrollToPost(page, 'Six weeks');
  await getPostCard(page, 'Six weeks')
    .getByRole('button', { name: /^Options/ })
    .click();
  await capture(page, 'post-menu-own');
  await getButton(page, 'Delete post').click();
  await capture(page, 'post-delete');
});

test('feed without posts', async ({ backend, openApp }) => {
  const member = await backend.createMember('Ana', ['golf', 'mahjong', 'perfume']);
  const feedUrl = `${backend.url}/feed`;
  const page = await openApp(member, {
    ...FEED,
    prepare: (newPage) => newPage.route(feedUrl, () => undefined),
  });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await capture(page, 'feed-loading');

  await page.route(feedUrl, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: 'Scripted failure.' } }),
  );
  await page.reload();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture(page, 'feed-error');

  await page.unroute(feedUrl);
  await getButton(page, 'Try again').click();
  await expect(page.getByText('Follow interests or people')).toBeVisible();
  await capture(page, 'feed-empty');
});

test('compose', async ({ backend, openApp }) => {
  const page = await openApp(await signInAsMara(backend), FEED);
  await getButton(page, 'New post').click();
  await capture(page, 'compose-empty');
  await getButton(page, 'Post').click();
  await capture(page, 'compose-invalid');

  await page.getByLabel('Your post').fill(`${DRAFT_BODY} `.repeat(17));
  await getButton(page, 'Search all interests').click();
  await page.getByRole('checkbox', { name: 'Live music' }).click();
  await capture(page, 'compose-tags');
  await getButton(page, 'Done').click();
  await capture(page, 'compose-too-long');

  await page.getByLabel('Your post', { exact: true }).fill(DRAFT_BODY);
  await getButton(page, 'Record a voice note').click();
  await capture(page, 'compose-recording', 2000);
  await getButton(page, 'Discard voice note').click();
  await attachVoiceNote(page);
  await capture(page, 'compose-voice');
  await getButton(page, 'Remove voice note').click();
  await attachFromLibrary(page, 'Add a video');
  await capture(page, 'compose-video');

  await setOffline(page, true);
  await capture(page, 'compose-offline');
  await getButton(page, 'Close').click();
  await capture(page, 'compose-close');
});

test('compose with uploads', async ({ backend, openApp }) => {
  const page = await openApp(
    await backend.signInSeeded(({ email }) => email.startsWith('leo')),
    FEED,
  );
  const mediaUrl = `${backend.url}/media`;
  let releaseUploads = () => {};
  const release = new Promise<void>((resolve) => (releaseUploads = resolve));
  await page.route(mediaUrl, async (route) => {
    await release;
    await route.fulfill({
      status: 503,
      json: { code: 'storage_unavailable', message: 'Scripted failure.' },
    });
  });
  await startPost(page, DRAFT_BODY, 'Film photography');
  await attachFromLibrary(page, 'Add photos');
  await getButton(page, 'Post').click();
  await capture(page, 'compose-uploading');

  releaseUploads();
  await expect(page.getByRole('button', { name: /^Retry photo/ })).toHaveCount(4);
  await capture(page, 'compose-upload-failed');

  await page.unroute(mediaUrl);
  await getButton(page, 'Post').click();
  await expect(getPostCard(page, DRAFT_BODY)).toBeInViewport();
  await capture(page, 'feed-after-posting');
});
