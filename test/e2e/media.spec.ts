import { expect, test } from './harness';
import { getButton } from './steps/buttons';
import { publishPost } from './steps/posts';
import { completeOnboarding } from './steps/signIn';

test('a photo chosen during onboarding becomes the profile photo', async ({ backend, openApp }) => {
  const user = await backend.createUser();
  const page = await openApp(user);

  await getButton(page, 'Add a photo').click();
  await getButton(page, 'Choose from library').click();
  await expect(getButton(page, 'Change photo')).toBeVisible();
  await completeOnboarding(page, 'Ana', ['Jazz', 'Ramen', 'Chess']);

  const { profile } = await user.request('get', '/me');
  expect(profile?.photo).toMatchObject({ type: 'photo', width: 1200, height: 800 });
});

test('swiping down closes the photo viewer', async ({ backend, openApp }) => {
  const ana = await backend.createMember('Ana', ['poetry', 'ramen', 'chess']);
  await publishPost(ana, { interestSlug: 'poetry', sampleNames: ['plants'] });
  const page = await openApp(ana, { path: '/feed' });
  await getButton(page, 'Photo').click();

  await page.getByRole('img', { name: 'Full-screen photo 1 of 1' }).hover();
  await page.mouse.down();
  await page.mouse.move(195, 700, { steps: 10 });
  await page.mouse.up();

  await expect(getButton(page, 'Close photo')).toBeHidden();
});
