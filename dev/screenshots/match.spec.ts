import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { LIMITS } from '../../src/services/api/limits.generated';
import { type Backend, expect, setOffline, test, type TestUser } from '../../test/e2e/harness';
import { getButton } from '../../test/e2e/steps/buttons';
import { connectSender } from '../../test/e2e/steps/directMessages';
import {
  getComposer,
  PAIRING_DELAY_SECONDS,
  sendMessage,
  voteOnReveal,
} from '../../test/e2e/steps/match';
import { uploadSample } from '../../test/e2e/steps/sampleMedia';
import { capture } from './capture';

const SHARED_SLUGS = ['film-photography', 'jazz', 'bouldering', 'ramen'];
const OWN_SLUGS = [...SHARED_SLUGS, 'poetry', 'vinyl', 'hiking'];
const CARD_ENTRANCE_MS = 1600;
const REVEAL_ANIMATION_MS = 2000;
const RECONNECT_FAILURE_TIMEOUT_MS = 45_000;

/** Matches `member`, whose app is open, with a partner who acts through the API. */
async function matchWithPartner(backend: Backend, member: TestUser, slugs = SHARED_SLUGS) {
  const partner = await backend.createMember('Theo Lindqvist', slugs);
  const socket = await partner.openSocket();
  await member.request('post', '/match-requests');
  await partner.request('post', '/match-requests');
  await backend.advanceClock(PAIRING_DELAY_SECONDS);
  const { sessionId } = await socket.waitForEvent('match.found');
  const params = { id: sessionId };

  return {
    user: partner,
    socket,
    start: (user = partner) => user.request('post', '/sessions/{id}/start', { params }),
    leave: () => partner.request('post', '/sessions/{id}/leave', { params }),
    reveal: () =>
      partner.request('post', '/sessions/{id}/reveal', { params, body: { reveal: true } }),
    type: () => socket.send({ type: 'typing', sessionId }),
    async send(body: string) {
      socket.send({ type: 'message.send', clientMessageId: randomUUID(), sessionId, body });
      await socket.waitForEvent('message.ack');
    },
    async answer(answer: boolean) {
      const { messages } = await partner.request('get', '/sessions/{id}', { params });
      const icebreakerId =
        messages.findLast((row) => row.kind === 'icebreaker')?.icebreakerId ?? '';
      await partner.request('post', '/sessions/{id}/answers', {
        params,
        body: { icebreakerId, answer },
      });
    },
  };
}

async function startChat(backend: Backend, member: TestUser, page: Page) {
  await expect(getButton(page, 'Find a match')).toBeVisible();
  const partner = await matchWithPartner(backend, member);
  await partner.start();
  await partner.start(member);
  await expect(page.getByText('Ice-breaker 1 of 4')).toBeVisible();
  return partner;
}

test('home and search', async ({ openApp, backend }) => {
  const page = await openApp(await backend.createMember('Mara Okafor', OWN_SLUGS));
  await expect(getButton(page, 'Find a match')).toBeVisible();
  await capture(page, 'home');

  await setOffline(page, true);
  await capture(page, 'home-offline');
  await setOffline(page, false);

  await getButton(page, 'Recent chats').click();
  await capture(page, 'recent-chats-empty');
  await getButton(page, 'Go to the orb').click();

  await getButton(page, 'Find a match').click();
  await capture(page, 'introduction');
  await getButton(page, 'Find my match').click();
  await capture(page, 'searching-first-time');
  await getButton(page, 'Not now').click();
  await capture(page, 'searching');

  await backend.advanceClock(LIMITS.searchTimeoutSeconds);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture(page, 'search-expired');
});

test('Common Card, Leave and Recent chats', async ({ openApp, backend }) => {
  const catalogReader = await backend.createUser();
  const { items } = await catalogReader.request('get', '/interests');
  const otherSlugs = items.map(({ slug }) => slug).filter((slug) => !SHARED_SLUGS.includes(slug));
  const slugs = [
    ...SHARED_SLUGS,
    ...otherSlugs.filter((_, index) => index % 15 === 0).slice(0, 16),
  ];
  const member = await backend.createMember('Mara Okafor', slugs);
  const page = await openApp(member);
  await expect(getButton(page, 'Find a match')).toBeVisible();

  for (const [name, partnerSlugs] of [
    ['card-20-interests', slugs],
    ['card-1-interest', ['jazz', ...otherSlugs.slice(1, 3)]],
  ] as const) {
    const partner = await matchWithPartner(backend, member, [...partnerSlugs]);
    await capture(page, name, CARD_ENTRANCE_MS);
    await getButton(page, 'Start chat').click();
    await capture(page, `${name}-waiting`);
    await partner.leave();
  }
  await capture(page, 'ended-before-start');

  await matchWithPartner(backend, member);
  await expect(getButton(page, 'Start chat')).toBeVisible();
  await getButton(page, 'Close').click();
  await capture(page, 'leave');
  await getButton(page, 'Leave chat').click();
  await expect(page.getByRole('heading', { name: 'Session ended' })).toBeVisible();

  await page.goto('/recent-chats');
  await expect(getButton(page, /^Report or block/)).toHaveCount(3);
  await capture(page, 'recent-chats');
});

test('chat', async ({ openApp, backend }) => {
  const member = await backend.createMember('Mara Okafor', OWN_SLUGS);
  const page = await openApp(member);
  const partner = await startChat(backend, member, page);
  await capture(page, 'chat-start');

  await getButton(page, 'Yes').click();
  await capture(page, 'icebreaker-waiting');
  await partner.answer(true);
  await partner.send('What do you shoot with?');
  await expect(page.getByText('You both said yes')).toBeAttached();

  await getButton(page, /in common$/).click();
  await capture(page, 'card-reopened', 1000);
  await page.getByRole('dialog').getByRole('button', { name: 'Jazz' }).click();
  await capture(page, 'opening-line');
  await getButton(page, 'Use this line').click();
  await expect(getComposer(page)).not.toBeEmpty();
  await capture(page, 'opening-line-in-composer');

  await sendMessage(page, 'I’m Mara, find me at @mara.on.film');
  await capture(page, 'identity-check');
  await getButton(page, 'Edit message').click();
  await getComposer(page).fill('A very long story. '.repeat(25));
  await capture(page, 'length-counter');
  await getComposer(page).clear();

  await getButton(page, 'Chat options').click();
  await capture(page, 'menu');
  await getButton(page, /^Look around/).click();
  await capture(page, 'countdown-bar');
  await page.getByRole('tab', { name: 'Inbox' }).click();
  await capture(page, 'countdown-bar-inbox');
});

test('connection', async ({ openApp, backend }) => {
  const member = await backend.createMember('Mara Okafor', OWN_SLUGS);
  const page = await openApp(member);
  const partner = await startChat(backend, member, page);

  partner.socket.close();
  await expect(page.getByText(/is reconnecting…$/)).toBeVisible();
  await capture(page, 'partner-reconnecting');

  await setOffline(page, true);
  await sendMessage(page, 'Going through a tunnel');
  await capture(page, 'reconnecting');
  await expect(getButton(page, 'Retry')).toBeVisible({ timeout: RECONNECT_FAILURE_TIMEOUT_MS });
  await capture(page, 'connection-failed');

  await backend.advanceClock(LIMITS.sessionDurationSeconds);
  await setOffline(page, false);
  await expect(page.getByText(/^Not sent/)).toBeAttached();
  await capture(page, 'message-not-sent', 1000);
});

test('loading and errors', async ({ openApp, backend }) => {
  const sessionPath = `/sessions/${randomUUID()}`;
  const page = await openApp(await backend.createMember('Mara Okafor'), { path: sessionPath });
  await expect(page.getByText('This chat is no longer available.')).toBeVisible();
  await capture(page, 'session-not-found');

  await page.route(backend.url + sessionPath, () => undefined);
  await page.reload();
  await expect(getButton(page, 'Back')).toBeVisible();
  await capture(page, 'session-loading');

  await page.route(backend.url + sessionPath, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture(page, 'session-error');
});

test('time warnings and a declined reveal', async ({ openApp, backend }) => {
  const member = await backend.createMember('Mara Okafor', OWN_SLUGS);
  const page = await openApp(member);
  const partner = await startChat(backend, member, page);

  await backend.advanceClock(LIMITS.sessionDurationSeconds - 120);
  await partner.send('Two minutes already?');
  await expect(page.getByText('Two minutes already?')).toBeInViewport();
  await capture(page, 'warning-two-minutes');
  await backend.advanceClock(88);
  await partner.send('I can’t believe that was fifteen minutes');
  await capture(page, 'warning-thirty-seconds');
  await sendMessage(page, 'I still need that ramen place!');
  await partner.socket.waitForEvent('message');

  await backend.advanceClock(30);
  await expect(getButton(page, 'No, stay anonymous')).toBeEnabled();
  await capture(page, 'reveal-prompt', 1000);
  await voteOnReveal(page, false);
  await expect(page.getByRole('heading', { name: 'Session ended' })).toBeVisible();
  await capture(page, 'ended');
});

// The README shows these screens side by side, so they come from one session.
test('from the Common Card to the revealed thread', async ({ openApp, backend }) => {
  const member = await backend.createMember('Mara Okafor', OWN_SLUGS);
  const page = await openApp(member);
  await expect(getButton(page, 'Find a match')).toBeVisible();
  const partner = await matchWithPartner(backend, member);
  await partner.start();
  await capture(page, 'card', CARD_ENTRANCE_MS);

  await partner.start(member);
  await getButton(page, 'Yes').click();
  await partner.answer(true);
  await partner.send('What do you shoot with?');
  await sendMessage(page, 'My grandad’s old rangefinder. I guess every exposure');
  await partner.socket.waitForEvent('message');
  await partner.send('Brave, or just expensive?');
  await sendMessage(page, 'Both 😅');
  await partner.socket.waitForEvent('message');
  await backend.advanceClock(LIMITS.icebreakerIntervalSeconds);
  partner.type();
  await capture(page, 'chat');

  for (const [user, sampleName] of [
    [member, 'sunrise'],
    [partner.user, 'lighthouse'],
  ] as const) {
    const photoKey = await uploadSample(user, sampleName);
    await user.request('patch', '/me/profile', { body: { photoKey } });
  }
  await backend.advanceClock(LIMITS.sessionDurationSeconds - LIMITS.icebreakerIntervalSeconds);

  await voteOnReveal(page, true);
  await capture(page, 'reveal-waiting');
  await partner.reveal();
  await expect(page.getByRole('heading', { name: 'Meet Theo Lindqvist' })).toBeVisible();
  await capture(page, 'revealed', REVEAL_ANIMATION_MS);

  const { threadId } = await partner.socket.waitForEvent('session.revealed');
  await expect(getButton(page, 'Conversation options')).toBeVisible();
  const theo = await connectSender(partner.user);
  await theo.sendToThread(threadId, 'Hi Mara! This one’s from my first roll of film');
  await theo.sendSample(threadId, 'sunrise');
  await sendMessage(page, 'Worth every guess');
  await theo.sendSample(threadId, 'humming');
  await theo.sendToThread(threadId, 'Ramen on Friday? I know a place by the station');
  await sendMessage(page, 'Yes! I’ll bring the camera');
  await capture(page, 'revealed-thread', 1000);
});
