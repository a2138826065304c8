import { expect, test } from './harness';
import { getButton } from './steps/buttons';
import {
  connectSender,
  createFollowThread,
  createNamedMember,
  getThreadRow,
} from './steps/directMessages';
import { getSettingsRow } from './steps/people';
import { publishPost } from './steps/posts';

test('a follow shows in both profiles and in the follow list', async ({ backend, openApp }) => {
  const theo = await createNamedMember(backend, 'Theo');
  const page = await openApp(await backend.createMember('Ana'), { path: `/users/${theo.id}` });

  await getButton(page, 'Follow Theo').click();
  await expect(getButton(page, '1 Follower')).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'You' }).click();
  await getButton(page, '1 Following').click();
  await getButton(page, 'Unfollow Theo').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, '0 Following')).toBeVisible();
});

test('a stranger sees an edited name and photo only after anonymity is turned off', async ({
  backend,
  openApp,
}) => {
  const ana = await backend.createMember('Ana');
  const page = await openApp(ana, { path: '/you' });
  await getButton(page, 'Edit profile').click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Zoë O’Neil');
  await page.getByRole('textbox', { name: 'Bio' }).fill('Night walker.');
  await getButton(page, 'Add a photo').click();
  await getButton(page, /^Choose from library/).click();
  await expect(getButton(page, 'Change photo')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Zoë O’Neil' })).toBeVisible();

  const strangerPage = await openApp(await backend.createMember('Theo'), {
    path: `/users/${ana.id}`,
  });
  await expect(strangerPage.getByText('Night walker.')).toBeVisible();
  await expect(strangerPage.getByText('Zoë O’Neil')).toHaveCount(0);
  await expect(getButton(strangerPage, 'View profile photo')).toHaveCount(0);

  await getButton(page, 'Settings').click();
  await getSettingsRow(page, 'Stay anonymous', 'switch').click();
  await getButton(page, 'Show my name').click();
  await getButton(page, 'Back').click();
  await expect(page.getByText('Strangers see you as Zoë O’Neil')).toBeVisible();
  await strangerPage.reload();
  await expect(strangerPage.getByRole('heading', { name: 'Zoë O’Neil' })).toBeVisible();
  await expect(getButton(strangerPage, 'View profile photo')).toBeVisible();
});

test('acceptance 8: the policy Nobody new hides Message from a non-match', async ({
  backend,
  openApp,
}) => {
  const theo = await createNamedMember(backend, 'Theo');
  const anaPage = await openApp(await backend.createMember('Ana'), { path: `/users/${theo.id}` });
  await expect(getButton(anaPage, 'Message')).toBeVisible();

  const theoPage = await openApp(theo, { path: '/settings' });
  await getSettingsRow(theoPage, 'Who can message me').click();
  await getSettingsRow(theoPage, 'Nobody new', 'radio').click();
  await theo.socket.waitForEvent('account.updated');
  await anaPage.reload();

  await expect(getButton(anaPage, 'Follow Theo')).toBeVisible();
  await expect(getButton(anaPage, 'Message')).toHaveCount(0);
});

test('an unblock in Settings restores a blocked profile', async ({ backend, openApp }) => {
  const theo = await createNamedMember(backend, 'Theo');
  const page = await openApp(await backend.createMember('Ana'), { path: `/users/${theo.id}` });
  await getButton(page, 'Profile options').click();
  await getButton(page, /^Block,/).click();
  await getButton(page, 'Block').click();
  await expect(page.getByText('Blocked Theo.')).toBeVisible();
  await page.goto(`/users/${theo.id}`);
  await expect(page.getByText('Profile unavailable')).toBeVisible();

  await page.goto('/settings');
  await getButton(page, 'Blocked').click();
  await getButton(page, 'Unblock Theo').click();
  await expect(page.getByText('No one is blocked')).toBeVisible();

  await page.goto(`/users/${theo.id}`);
  await expect(getButton(page, 'Follow Theo')).toBeVisible();
});

test('acceptance 11: deletion signs out, removes posts and shows "Deleted user"', async ({
  backend,
  openApp,
}) => {
  const ana = await connectSender(await backend.createMember('Ana'));
  const theo = await createNamedMember(backend, 'Theo');
  await theo.sendToThread(await createFollowThread(theo, ana), 'See you Friday');
  await publishPost(theo, { body: 'Walked up for sunrise.', interestSlug: 'bouldering' });
  const anaPage = await openApp(ana, { path: '/feed' });
  await expect(anaPage.getByText('Walked up for sunrise.')).toBeVisible();

  const theoPage = await openApp(theo, { path: '/settings' });
  await getButton(theoPage, 'Delete account').click();
  await theoPage.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await getButton(theoPage, 'Delete my account').click();

  await expect(theoPage.getByRole('link', { name: 'Privacy' })).toBeVisible();
  await anaPage.reload();
  await expect(anaPage.getByRole('heading', { name: 'Feed' })).toBeVisible();
  await expect(anaPage.getByText('Walked up for sunrise.')).toHaveCount(0);
  await anaPage.getByRole('tab', { name: /^Inbox/ }).click();
  await expect(getThreadRow(anaPage, 'Deleted user')).toBeVisible();
});
