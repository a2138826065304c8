import { expect, type Page } from '@playwright/test';
import { getInterestIds, type TestUser } from '../harness';
import { getButton } from './buttons';
import { uploadSample } from './sampleMedia';

const SCROLL_STEP_PIXELS = 400;

interface PostContent {
  body?: string;
  interestSlug?: string;
  sampleNames?: readonly Parameters<typeof uploadSample>[1][];
}

/** Publishes through the API, with the named sample files as attachments. */
export async function publishPost(
  author: TestUser,
  { body, interestSlug = 'jazz', sampleNames = [] }: PostContent,
) {
  const interestIds = await getInterestIds(author, [interestSlug]);
  const mediaKeys = await Promise.all(sampleNames.map((name) => uploadSample(author, name)));
  return author.request('post', '/posts', { body: { body, interestIds, mediaKeys } });
}

export function getPostCard(page: Page, text: string) {
  return page.getByRole('article').filter({ hasText: text });
}

/** Opens Compose from the feed, types `body` and picks one tag. */
export async function startPost(page: Page, body: string, interestName = 'Jazz'): Promise<void> {
  await getButton(page, 'New post').click();
  await page.getByLabel('Your post').fill(body);
  await page.getByRole('checkbox', { name: interestName }).click();
}

export async function attachFromLibrary(page: Page, buttonName: 'Add photos' | 'Add a video') {
  await getButton(page, buttonName).click();
  await getButton(page, 'Choose from library').click();
  await expect(page.getByRole('button', { name: /^Remove / }).first()).toBeVisible();
}

export async function attachVoiceNote(page: Page): Promise<void> {
  await getButton(page, 'Record a voice note').click();
  await getButton(page, 'Attach voice note').click();
  await expect(getButton(page, 'Remove voice note')).toBeVisible();
}

/** Rows are virtualized, so the list scrolls in steps until the post has rendered. */
export async function scrollToPost(page: Page, text: string): Promise<void> {
  const card = getPostCard(page, text);
  await page.mouse.move(160, 300);
  await expect(async () => {
    await page.mouse.wheel(0, SCROLL_STEP_PIXELS);
    await expect(card).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await card.evaluate((element) => element.scrollIntoView());
}
