import type { Page } from '@playwright/test';
import { LIMITS } from '../../src/services/api/limits.generated';
import { type Backend, createEmail, expect, type OpenApp, setOffline, test } from './harness';
import { getButton } from './steps/buttons';
import {
  advanceToRevealPrompt,
  getComposer,
  matchPhones,
  sendMessage,
  startChat,
  startFirstSearch,
  voteOnReveal,
} from './steps/match';
import { completeOnboarding, submitEmail } from './steps/signIn';

async function signUp(page: Page, backend: Backend, name: string, interestNames: string[]) {
  const email = createEmail();
  await submitEmail(page, email);
  await page.getByLabel('Sign-in code').fill(await backend.getSignInCode(email));
  await completeOnboarding(page, name, interestNames);
}

async function openChat(backend: Backend, openApp: OpenApp) {
  const mara = await backend.createMember('Mara Okafor');
  const theo = await backend.createMember('Theo Lindqvist');
  const phones = await Promise.all([openApp(mara), openApp(theo)]);
  await matchPhones(backend, phones);
  await startChat(phones);
  return { mara, phones };
}

function getVisibleText(page: Page, text: string) {
  return page.getByText(text).filter({ visible: true }).last();
}

test('acceptance 2, 3, 4 and 6: two new users sign in, match, chat, reveal and keep talking', async ({
  openApp,
  backend,
}) => {
  test.slow();
  const phones = await Promise.all([openApp(), openApp()]);
  const [mara, theo] = phones;
  await Promise.all([
    signUp(mara, backend, 'Mara Okafor', ['Jazz', 'Ramen', 'Poetry']),
    signUp(theo, backend, 'Theo Lindqvist', ['Jazz', 'Ramen', 'Bouldering']),
  ]);

  await matchPhones(backend, phones);
  for (const phone of phones) {
    await expect(phone.getByRole('list', { name: 'Shared interests' })).toHaveText(
      /^\W*(Jazz\W*Ramen|Ramen\W*Jazz)$/,
    );
  }

  await startChat(phones);
  await sendMessage(mara, 'Best bowl in town?');
  await expect(theo.getByText('Best bowl in town?')).toBeVisible();
  await sendMessage(theo, 'The one behind the station');
  await expect(mara.getByText('The one behind the station')).toBeVisible();
  for (const phone of phones) await getButton(phone, 'Yes').click();
  for (const phone of phones) await expect(getButton(phone, /, 3 in common$/)).toBeVisible();

  await backend.advanceClock(LIMITS.icebreakerIntervalSeconds);
  for (const phone of phones) await expect(phone.getByText('Ice-breaker 2 of 4')).toBeVisible();
  await getButton(mara, 'Yes').click();
  await getButton(theo, 'No').click();
  await expect(mara.getByText(/ said no$/)).toBeVisible();

  await backend.advanceClock(LIMITS.sessionDurationSeconds - LIMITS.icebreakerIntervalSeconds);
  await voteOnReveal(mara, true);
  await expect(mara.getByRole('heading', { name: 'You said yes' })).toBeVisible();
  await expect(getComposer(theo)).toHaveCount(0);
  await expect(theo.locator('body')).not.toContainText('Okafor');
  await expect(mara.locator('body')).not.toContainText('Lindqvist');
  await voteOnReveal(theo, true);

  await expect(mara.getByRole('heading', { name: 'Meet Theo Lindqvist' })).toBeVisible();
  await sendMessage(mara, 'Friday, then?');
  await expect(getVisibleText(theo, 'Friday, then?')).toBeVisible();
  await expect(getVisibleText(theo, 'Best bowl in town?')).toBeAttached();
  for (const [phone, partnerName] of [
    [mara, /Theo Lindqvist/],
    [theo, /Mara Okafor/],
  ] as const) {
    await getButton(phone, 'Back').click();
    await phone.getByRole('tab', { name: 'Inbox' }).click();
    await expect(getButton(phone, partnerName)).toBeVisible();
  }
});

test('acceptance 5: one No ends the session for both, hides the transcript and creates no thread', async ({
  openApp,
  backend,
}) => {
  const { mara, phones } = await openChat(backend, openApp);
  await sendMessage(phones[0], 'A secret between strangers');
  await expect(phones[1].getByText('A secret between strangers')).toBeVisible();
  await advanceToRevealPrompt(backend, phones);

  await voteOnReveal(phones[0], true);
  await voteOnReveal(phones[1], false);

  for (const phone of phones) {
    await expect(phone.getByRole('heading', { name: 'Session ended' })).toBeVisible();
    await expect(phone.locator('body')).not.toContainText('A secret');
    expect(await phone.evaluate(() => JSON.stringify(localStorage))).not.toContain('A secret');
  }
  expect((await mara.request('get', '/threads', { query: {} })).items).toEqual([]);
});

test('acceptance 7: a lone search expires after 60 seconds', async ({ openApp, backend }) => {
  const phone = await openApp(await backend.createMember('Mara Okafor'));
  await startFirstSearch(phone);

  await backend.advanceClock(LIMITS.searchTimeoutSeconds);

  await expect(phone.getByText('No one free right now, try again')).toBeVisible();
});

test('a chat catches up after an outage and after the app is killed', async ({
  openApp,
  backend,
}) => {
  const [mara, theo] = (await openChat(backend, openApp)).phones;

  await setOffline(mara, true);
  await expect(mara.getByText('Reconnecting…')).toBeVisible();
  await expect(theo.getByText(/is reconnecting…$/)).toBeVisible();
  await sendMessage(mara, 'Written in a tunnel');
  await sendMessage(theo, 'Still there?');
  await setOffline(mara, false);
  await expect(mara.getByText('Still there?')).toBeVisible();
  await expect(theo.getByText('Written in a tunnel')).toBeVisible();

  await mara.goto('/');
  await expect(mara.getByText('Still there?')).toBeVisible();
});

test('a second device follows the first, also when the user leaves', async ({
  openApp,
  backend,
}) => {
  const { mara, phones } = await openChat(backend, openApp);
  const tablet = await openApp(mara);
  await sendMessage(phones[0], 'From my phone');
  await expect(tablet.getByText('From my phone')).toBeVisible();

  await getButton(tablet, 'Chat options').click();
  await getButton(tablet, /^Leave/).click();
  await getButton(tablet, 'Leave chat').click();

  for (const device of [...phones, tablet]) {
    await expect(device.getByRole('heading', { name: 'Session ended' })).toBeVisible();
  }
});
