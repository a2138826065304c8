import type { Page } from '@playwright/test';
import { expect, setOffline, test, type TestUser, waitUntilPersisted } from './harness';
import { getButton } from './steps/buttons';
import {
  attachFromLibrary,
  attachVoiceNote,
  getPostCard,
  publishPost,
  scrollToPost,
  startPost,
} from './steps/posts';

const FEED = { path: '/feed' };

async function listOwnPosts(author: TestUser) {
  return (await author.request('get', '/users/{id}/posts', { params: { id: author.id } })).items;
}

async function submitPost(page: Page, body: string): Promise<void> {
  await getButton(page, 'Post').click();
  await expect(page.getByLabel('Your post')).toBeHidden();
  await expect(getPostCard(page, body)).toBeInViewport();
}

const ATTACHMENT_CASES = [
  {
    name: 'four photos',
    attach: (page: Page) => attachFromLibrary(page, 'Add photos'),
    label: /photo/i,
    controlCount: 4,
  },
  {
    name: 'a video',
    attach: (page: Page) => attachFromLibrary(page, 'Add a video'),
    label: /^Play video/,
    controlCount: 1,
  },
  { name: 'a voice note', attach: attachVoiceNote, label: /^Play voice note/, controlCount: 1 },
];

for (const { name, attach, label, controlCount } of ATTACHMENT_CASES) {
  test(`a post with ${name} reaches another account`, async ({ backend, openApp }) => {
    const body = `A post with ${name}`;
    const authorPage = await openApp(await backend.createMember('Ana'), FEED);

    await startPost(authorPage, body);
    await attach(authorPage);
    await submitPost(authorPage, body);

    const readerPage = await openApp(await backend.createMember('Ben'), FEED);
    const card = getPostCard(readerPage, body);
    await expect(card.getByRole('button', { name: label })).toHaveCount(controlCount);
    await expect(card).not.toContainText('Ana');
  });
}

test('a draft survives an app kill, and a retry after a lost response posts once', async ({
  backend,
  openApp,
}) => {
  const author = await backend.createMember('Ana');
  const page = await openApp(author, FEED);
  await startPost(page, 'Sent exactly once');
  await attachFromLibrary(page, 'Add a video');
  await page.route(`${backend.url}/posts`, (route) => route.fetch().then(() => route.abort()));
  await getButton(page, 'Post').click();
  await expect.poll(() => listOwnPosts(author)).toHaveLength(1);
  await page.unrouteAll({ behavior: 'wait' });

  await page.goto(FEED.path);
  await getButton(page, 'Continue your draft').click();
  await expect(page.getByLabel('Your post')).toHaveValue('Sent exactly once');
  await expect(getButton(page, 'Remove video')).toBeVisible();
  await submitPost(page, 'Sent exactly once');

  expect(await listOwnPosts(author)).toHaveLength(1);
});

test('acceptance 12: a cold start in airplane mode shows cached posts, a banner and a disabled orb', async ({
  backend,
  openApp,
}) => {
  await publishPost(await backend.createMember('Ben'), { body: 'Saved for the flight' });
  const page = await openApp(await backend.createMember('Ana'), FEED);
  await waitUntilPersisted(page, 'Saved for the flight');

  await setOffline(page, true);
  await page.reload();

  await expect(getPostCard(page, 'Saved for the flight')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('You’re offline');
  await page.getByRole('tab', { name: 'Match' }).click();
  await expect(page.getByRole('button', { name: 'Find a match' })).toBeDisabled();
});

test('following someone from "People here" adds their posts to the feed', async ({
  backend,
  openApp,
}) => {
  const author = await backend.createMember('Ben', ['origami', 'tea', 'golf']);
  const post = await publishPost(author, { body: 'A thousand cranes', interestSlug: 'origami' });
  const page = await openApp(await backend.createMember('Ana'), FEED);

  await page.getByRole('tab', { name: 'Interests' }).click();
  await page.getByLabel('Search interests').fill('origami');
  await page.getByRole('link', { name: 'Origami, 1 member' }).click();
  await page.getByRole('radio', { name: 'People here' }).click();
  await getButton(page, `Follow ${post.author.name}`).click();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Feed' }).click();

  await expect(getPostCard(page, 'A thousand cranes')).toBeVisible();
});

test('muting an author removes their posts from the feed', async ({ backend, openApp }) => {
  await publishPost(await backend.createMember('Ben'), { body: 'Too much jazz' });
  const page = await openApp(await backend.createMember('Ana'), FEED);

  await getPostCard(page, 'Too much jazz')
    .getByRole('button', { name: /^Options/ })
    .click();
  await page.getByRole('button', { name: /^Mute/ }).click();

  await expect(getPostCard(page, 'Too much jazz')).toBeHidden();
});

test('scrolling pauses a video that leaves the screen, and loads the next page', async ({
  backend,
  openApp,
}) => {
  const author = await backend.createMember('Ben');

  for (let index = 0; index < 25; index++) {
    await publishPost(author, { body: `Log entry ${index}.`, interestSlug: 'sailing' });
  }
  await publishPost(author, { interestSlug: 'sailing', sampleNames: ['waves'] });
  const page = await openApp(await backend.createMember('Ana', ['sailing', 'tea', 'golf']), FEED);
  await page.getByRole('button', { name: /^Play video/ }).click();
  const video = page.locator('video');
  await expect(video).not.toHaveJSProperty('currentTime', 0);

  await page.mouse.wheel(0, 450);

  await expect(video).toHaveJSProperty('paused', true);
  await expect(video).toHaveJSProperty('ended', false);
  await scrollToPost(page, 'Log entry 0.');
});

test('the post menu follows an author, whose profile then shows it with their posts', async ({
  backend,
  openApp,
}) => {
  const { author } = await publishPost(await backend.createMember('Ben'), {
    body: 'Worth a follow',
  });
  const page = await openApp(await backend.createMember('Ana'), FEED);
  const card = getPostCard(page, 'Worth a follow');

  await card.getByRole('button', { name: /^Options/ }).click();
  await getButton(page, 'Follow').click();
  await expect(page.getByText(`Following ${author.name}.`)).toBeVisible();
  await card.getByRole('link', { name: author.name }).click();

  await expect(getButton(page, `Unfollow ${author.name}`)).toBeVisible();
  await expect(card).toBeVisible();
});

test('a scrolled feed returns to the top to show a new post', async ({ backend, openApp }) => {
  const author = await backend.createMember('Ana');
  for (let index = 0; index < 15; index++) {
    await publishPost(author, { body: `Earlier post ${index}.`, interestSlug: 'rugby' });
  }
  const page = await openApp(author, FEED);
  await scrollToPost(page, 'Earlier post 0.');

  await startPost(page, 'The newest post');
  await getButton(page, 'Post').click();

  await expect(getPostCard(page, 'The newest post')).toBeInViewport({ ratio: 1 });
});
