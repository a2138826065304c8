import { expect, test } from './harness';
import { pressButton } from './steps/buttons';
import { createNamedMember } from './steps/directMessages';
import { publishPost } from './steps/posts';

test('a report is reviewed, and its suspension shows the notice', async ({ backend, openApp }) => {
  const [ana, ben] = [await backend.createMember('Ana'), await createNamedMember(backend, 'Ben')];
  await publishPost(ben, { body: 'Cheap followers, message me' });
  const benPage = await openApp(ben);
  await expect(benPage.getByRole('tab', { name: 'Match' })).toBeVisible();

  const anaPage = await openApp(ana, { path: '/feed' });
  await pressButton(anaPage, 'Options for the post by Ben');
  await pressButton(anaPage, /^Report post/);
  await pressButton(anaPage, 'Spam or a scam');
  await anaPage.getByLabel('Add a note (optional)').fill('Posts this every day');
  await pressButton(anaPage, 'Send report');
  await expect(anaPage.getByText('Report sent.')).toBeVisible();

  const moderatorPage = await openApp(await backend.createModerator('Mia'), {
    path: '/moderation',
  });
  await pressButton(moderatorPage, /^Spam or a scam, Ben/);
  await expect(moderatorPage.getByText('Posts this every day')).toBeVisible();
  await expect(
    moderatorPage.getByText('Cheap followers, message me', { exact: true }),
  ).toBeVisible();
  await pressButton(moderatorPage, 'Take action');
  await pressButton(moderatorPage, 'Suspend for 7 days');
  await pressButton(moderatorPage, 'Suspend');
  await expect(moderatorPage.getByText('All clear')).toBeVisible();

  await expect(benPage.getByRole('heading', { name: 'Your account is suspended' })).toBeVisible();
  await expect(benPage.getByText('Spam or a scam')).toBeVisible();
  await expect(benPage.getByText(/^Until /)).toBeVisible();
});

test("a block takes the person's posts out of the open feed", async ({ backend, openApp }) => {
  const [ana, cam] = [await backend.createMember('Ana'), await createNamedMember(backend, 'Cam')];
  await publishPost(cam, { body: 'A post by Cam' });
  const page = await openApp(ana, { path: '/feed' });

  await pressButton(page, 'Options for the post by Cam');
  await pressButton(page, /^Block,/);
  await pressButton(page, 'Block');

  await expect(page.getByText('Blocked Cam.')).toBeVisible();
  await expect(page.getByText('A post by Cam')).toBeHidden();
});
