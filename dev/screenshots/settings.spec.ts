import { expect, setOffline, test } from '../../test/e2e/harness';
import { getButton } from '../../test/e2e/steps/buttons';
import { connectSender, createNamedMember } from '../../test/e2e/steps/directMessages';
import { PAIRING_DELAY_SECONDS } from '../../test/e2e/steps/match';
import { getSettingsRow } from '../../test/e2e/steps/people';
import { capture } from './capture';

test('settings', async ({ backend, openApp }) => {
  const page = await openApp(await backend.createMember('Mara Okafor'), { path: '/settings' });
  await expect(page.getByText('Stay anonymous')).toBeVisible();
  await capture(page, 'settings');

  await getSettingsRow(page, 'Stay anonymous', 'switch').click();
  await capture(page, 'anonymity-confirmation');
  await getButton(page, 'Show my name').click();
  await getSettingsRow(page, 'Who can message me').click();
  await capture(page, 'message-policy');
  await getSettingsRow(page, 'Matches and people I follow', 'radio').click();
  await getSettingsRow(page, 'Appearance').click();
  await capture(page, 'appearance');
  await getSettingsRow(page, 'Same as phone', 'radio').click();

  await page.getByText(/^Quindi \d/).scrollIntoViewIfNeeded();
  await capture(page, 'settings-end');
  await getSettingsRow(page, 'Sign out').click();
  await capture(page, 'sign-out');
  await getButton(page, 'Stay signed in').click();
  await getButton(page, 'Delete account').click();
  await capture(page, 'delete-account');
  await getButton(page, 'Keep my account').click();

  await getButton(page, 'Notifications').click();
  await capture(page, 'notifications');
  await setOffline(page, true);
  await getSettingsRow(page, 'Matches', 'switch').click();
  await expect(page.getByText('That change wasn’t saved')).toBeVisible();
  await capture(page, 'change-failed');
});

test('settings of a moderator', async ({ backend, openApp }) => {
  const page = await openApp(await backend.createModerator('Noor Haddad'), { path: '/settings' });
  await expect(getButton(page, 'Moderation queue')).toBeVisible();
  await capture(page, 'settings-moderator');
});

test('muted and blocked people', async ({ backend, openApp }) => {
  const mara = await connectSender(await backend.createMember('Mara Okafor'));
  const page = await openApp(mara, { path: '/settings/muted' });
  await expect(page.getByText('No one is muted')).toBeVisible();
  await capture(page, 'muted-empty');
  await page.goto('/settings/blocked');
  await expect(page.getByText('No one is blocked')).toBeVisible();
  await capture(page, 'blocked-empty');
  await page.goto('about:blank');

  const partner = await connectSender(await backend.createMember('Sam Rivers'));
  for (const member of [mara, partner]) await member.request('post', '/match-requests');
  await backend.advanceClock(PAIRING_DELAY_SECONDS);
  const { sessionId } = await mara.socket.waitForEvent('match.found');
  await mara.request('post', '/sessions/{id}/block', { params: { id: sessionId } });
  const named = await createNamedMember(backend, 'Theo Lindqvist');
  for (const { id } of [named, await backend.createMember('Jun Kato')]) {
    await mara.request('post', '/users/{id}/block', { params: { id } });
  }
  const muted = await createNamedMember(backend, 'Priya Nair');
  for (const { id } of [muted, await backend.createMember('Leo Marsh')]) {
    await mara.request('put', '/users/{id}/mute', { params: { id } });
  }

  await page.goto('/settings/muted');
  await expect(getButton(page, 'Unmute Priya Nair')).toBeVisible();
  await capture(page, 'muted');
  await page.goto('/settings/blocked');
  await expect(getButton(page, 'Unblock Theo Lindqvist')).toBeVisible();
  await capture(page, 'blocked');
  await getButton(page, /^Why/).click();
  await capture(page, 'blocked-permanent');
  await getButton(page, 'Got it').click();
  await getButton(page, 'Unblock Theo Lindqvist').click();
  await capture(page, 'unblocked');
});

test('legal texts', async ({ backend, openApp }) => {
  const page = await openApp(await backend.createMember('Mara Okafor'), { path: '/settings' });
  for (const title of ['Community rules', 'Terms of use', 'Privacy policy']) {
    await getButton(page, title).click();
    await capture(page, title.toLowerCase().replaceAll(' ', '-'));
    await getButton(page, 'Back').click();
  }
});
