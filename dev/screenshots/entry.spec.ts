import { expect, setOffline, test } from '../../test/e2e/harness';
import { pickInterest, submitAge, submitEmail, submitName } from '../../test/e2e/steps/signIn';
import { capture } from './capture';

test('welcome and sign-in', async ({ openApp }) => {
  const page = await openApp();
  await expect(page.getByRole('heading', { name: 'Quindi' })).toBeVisible();
  await capture(page, 'welcome');

  await page.getByLabel('Your e-mail').fill('ana@example');
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await capture(page, 'welcome-invalid-email');

  await page.getByLabel('Your e-mail').fill('ana@example.com');
  await setOffline(page, true);
  await capture(page, 'welcome-offline');
  await setOffline(page, false);

  await submitEmail(page, 'ana@example.com');
  await page.getByLabel('Sign-in code').fill('481');
  await capture(page, 'code');

  await page.getByLabel('Sign-in code').fill('481 207');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'code-invalid');
});

test('onboarding', async ({ openApp, backend }) => {
  const page = await openApp(await backend.createUser());
  await page.getByLabel('Your name').fill('Ana');
  await capture(page, 'onboarding-name');
  await submitName(page, 'Ana');

  const currentYear = new Date().getUTCFullYear();
  await page.getByLabel('Birth year').fill(String(currentYear - 16));
  await capture(page, 'onboarding-underage');
  await page.getByLabel('Birth year').fill(String(currentYear - 18));
  await capture(page, 'onboarding-age');
  await submitAge(page);

  await pickInterest(page, 'Jazz');
  await pickInterest(page, 'Bouldering');
  await page.getByRole('button', { name: 'Clear search' }).click();
  await capture(page, 'onboarding-interests');
  await page.getByLabel('Search interests').fill('photo');
  await capture(page, 'onboarding-search');
  await page.getByLabel('Search interests').fill('xylography');
  await capture(page, 'onboarding-search-empty');
});

test('interest catalog while loading and after a failure', async ({ openApp, backend }) => {
  const page = await openApp(await backend.createMember('Ana'), {
    path: '/you/interests',
    prepare: (page) => page.route(`${backend.url}/interests`, () => undefined),
  });
  await expect(page.getByRole('heading', { name: 'Your interests' })).toBeVisible();
  await capture(page, 'edit-interests-loading');

  await page.route(`${backend.url}/interests`, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: 'Scripted failure.' } }),
  );
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture(page, 'edit-interests-error');
});

test('edit interests', async ({ openApp, backend }) => {
  const page = await openApp(await backend.createMember('Ana'), { path: '/you/interests' });
  await page.getByRole('checkbox', { name: 'Ramen' }).click();
  await capture(page, 'edit-interests');
  await page.getByRole('button', { name: 'Back' }).click();
  await capture(page, 'edit-interests-discard');
});

test('first launch with a saved token and no server', async ({ openApp, backend }) => {
  const page = await openApp(await backend.createMember('Ana'), {
    prepare: (page) => page.route(`${backend.url}/**`, (route) => route.abort()),
  });
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture(page, 'account-unreachable');
});

test('developer panel', async ({ openApp }) => {
  const page = await openApp(undefined, { showsDevPanel: true });
  await page.getByRole('button', { name: 'Test logins' }).click();
  await capture(page, 'dev-logins');
  await page.getByRole('button', { name: /@/ }).first().click();
  await expect(page.getByLabel('Your e-mail')).toBeHidden();
  await page.getByRole('button', { name: 'Developer tools' }).click();
  await capture(page, 'dev-panel');
});
