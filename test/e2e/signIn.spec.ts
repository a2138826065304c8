import { createEmail, expect, setOffline, test, waitUntilPersisted } from './harness';
import { completeOnboarding, pickInterest, submitEmail } from './steps/signIn';

test('a new user signs in by e-mail code, onboards and stays signed in', async ({
  openApp,
  backend,
}) => {
  const email = createEmail();
  const page = await openApp();

  await submitEmail(page, ` ${email.toUpperCase()} `);
  const code = await backend.getSignInCode(email);
  await page.getByLabel('Sign-in code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await completeOnboarding(page, 'Zoë O’Neil', ['Jazz', 'Bouldering', 'Ramen']);
  await page.reload();

  await expect(page.getByRole('tab', { name: 'Match' })).toBeVisible();
});

test('a wrong code shows an inline message, and the right one still works', async ({
  openApp,
  backend,
}) => {
  const email = createEmail();
  const page = await openApp();
  await submitEmail(page, email);
  const code = await backend.getSignInCode(email);

  await page.getByLabel('Sign-in code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code isn’t right');
  await page.getByLabel('Sign-in code').fill(code);

  await expect(page.getByLabel('Your name')).toBeVisible();
});

test('a revoked token leads back to Welcome', async ({ openApp, backend }) => {
  const member = await backend.createMember('Ana');
  const page = await openApp(member);
  await expect(page.getByRole('tab', { name: 'Match' })).toBeVisible();

  await member.request('post', '/auth/signout');

  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
});

test('a member can start the app offline', async ({ openApp, backend }) => {
  const page = await openApp(await backend.createMember('Ana'));
  await waitUntilPersisted(page, 'Ana');

  await setOffline(page, true);
  await page.reload();

  await expect(page.getByRole('tab', { name: 'Match' })).toBeVisible();
});

test('edited interests are saved to the profile', async ({ openApp, backend }) => {
  const member = await backend.createMember('Ana', ['jazz', 'bouldering', 'ramen']);
  const page = await openApp(member, { path: '/you/interests' });

  await page.getByRole('checkbox', { name: 'Jazz', exact: true }).click();
  await pickInterest(page, 'Poetry');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('tab', { name: 'Match' })).toBeVisible();
  const { profile } = await member.request('get', '/me');
  expect(profile?.interests.map(({ name }) => name).sort()).toEqual([
    'Bouldering',
    'Poetry',
    'Ramen',
  ]);
});
