import type { Page } from '@playwright/test';
import { expect, test } from '../../test/e2e/harness';
import { getButton } from '../../test/e2e/steps/buttons';
import { publishPost } from '../../test/e2e/steps/posts';
import { PREVIEW_STORAGE_KEYS } from '../storageKeys';
import { capture } from './capture';

function denyPermissions(page: Page): Promise<void> {
  return page.evaluate(
    (key) => localStorage.setItem(key, 'photos,camera,microphone'),
    PREVIEW_STORAGE_KEYS.deniedPermissions,
  );
}

test('players and viewer', async ({ backend, openApp }) => {
  const ana = await backend.createMember('Ana');
  for (const sampleNames of [['climbing', 'ramen', 'forest'], ['humming']] as const) {
    await publishPost(ana, { sampleNames });
  }
  const page = await openApp(ana, { path: '/feed' });

  await page.getByRole('slider').click();
  await getButton(page, 'Playback speed 1×').click();
  await capture(page, 'voice-playing');

  await getButton(page, 'Photo 2 of 3').click();
  await capture(page, 'viewer');
  await page.getByRole('img', { name: 'Full-screen photo 2 of 3' }).dblclick({ delay: 30 });
  await capture(page, 'viewer-zoomed');

  await page.route(`${backend.url}/media/**`, (route) => route.abort());
  await page.reload();
  await expect(page.getByText('Couldn’t load')).toHaveCount(3);
  await capture(page, 'photos-failed');
});

test('capture', async ({ backend, openApp }) => {
  const page = await openApp(await backend.createMember('Ana'), { path: '/compose' });

  await getButton(page, 'Record a voice note').click();
  await capture(page, 'recording', 3000);
  await getButton(page, 'Stop recording').click();
  await capture(page, 'recording-preview');
  await getButton(page, 'Discard voice note').click();

  await getButton(page, 'Add a video').click();
  await capture(page, 'source-sheet');
  await getButton(page, 'Record a video').click();
  await expect(getButton(page, 'Play video, 0:06')).toBeVisible();
  await capture(page, 'video');
});

test('denied permissions', async ({ backend, openApp }) => {
  const page = await openApp(await backend.createMember('Ana'), { path: '/compose' });
  await denyPermissions(page);

  for (const [permission, buttonNames] of [
    ['photos', ['Add photos', 'Choose from library']],
    ['camera', ['Add photos', 'Take a photo']],
    ['microphone', ['Record a voice note']],
  ] as const) {
    for (const name of buttonNames) await getButton(page, name).click();
    await capture(page, `denied-${permission}`);
    await getButton(page, 'Not now').click();
  }
});

test('profile photo', async ({ backend, openApp }) => {
  const page = await openApp(await backend.createUser());
  await page.getByLabel('Your name').fill('Ana');
  await capture(page, 'profile-photo-empty');

  await page.route(`${backend.url}/media`, (route) => route.abort(), { times: 1 });
  await getButton(page, 'Add a photo').click();
  await getButton(page, 'Take a photo').click();
  await capture(page, 'profile-photo-failed');

  await getButton(page, 'Retry photo').click();
  await expect(getButton(page, 'Change photo')).toBeVisible();
  await capture(page, 'profile-photo');
});
