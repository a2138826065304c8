import { createDevRoutes } from '../../dev/devRoutes';
import { expect, test } from './harness';

test.use({ isSeeded: true });

test('a test login signs in with one tap', async ({ openApp }) => {
  const page = await openApp(undefined, { showsDevPanel: true });

  await page.getByRole('button', { name: 'Test logins' }).click();
  await page.getByRole('button', { name: /@/ }).first().click();

  await expect(page.getByRole('tab', { name: 'Match' })).toBeVisible();
});

test('the panel switches the demo partner', async ({ openApp, backend }) => {
  const page = await openApp(await backend.createMember('Ana'), { showsDevPanel: true });
  await page.getByRole('button', { name: 'Developer tools' }).click();
  const toggle = page.getByRole('switch', { name: 'Demo partner' });

  await toggle.click();
  await expect(toggle).toBeChecked();
  expect(await createDevRoutes(backend.url).getDemoPartner()).toEqual({ isEnabled: true });

  await toggle.click();
  await expect(toggle).not.toBeChecked();
});

test('the panel advances the server’s clock', async ({ openApp, backend }) => {
  const member = await backend.createMember('Ana');
  const socket = await member.openSocket();
  const page = await openApp(member, { showsDevPanel: true });

  await page.getByRole('button', { name: 'Developer tools' }).click();
  await page.getByRole('button', { name: '+15 min' }).click();

  const { serverTime } = await socket.waitForEvent('pong');
  expect(Date.parse(serverTime) - Date.now()).toBeGreaterThan(14 * 60_000);
});
