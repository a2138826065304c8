import type { Page } from '@playwright/test';
import { type Backend, expect, test } from './harness';
import { getButton } from './steps/buttons';
import {
  createFollowThread,
  createNamedMember,
  getMessageList,
  getThreadRow,
  openMenu,
  scrollMessages,
} from './steps/directMessages';
import { sendMessage } from './steps/match';

const LONG_THREAD_MESSAGE_COUNT = 130;

test('two people follow, write, share media, reply, react, unsend, read and block', async ({
  backend,
  openApp,
}) => {
  const ana = await createNamedMember(backend, 'Ana Silva');
  const ben = await createNamedMember(backend, 'Ben Ito');
  await ben.request('put', '/users/{id}/follow', { params: { id: ana.id } });
  const anaPage = await openApp(ana, { path: `/users/${ben.id}` });
  const benPage = await openApp(ben, { path: '/inbox' });
  const [anaList, benList] = [getMessageList(anaPage), getMessageList(benPage)];

  await test.step('follow and message', async () => {
    await getButton(anaPage, /^Follow( Ben Ito)?$/).click();
    await getButton(anaPage, /^Message( Ben Ito)?$/).click();
    await sendMessage(anaPage, 'Ramen on Friday?');
    await expect(anaList.getByText('Sent')).toBeVisible();
    await expect(getThreadRow(benPage, 'Ana Silva, 1 unread')).toContainText('Ramen on Friday?');
  });

  await test.step('read receipt', async () => {
    await getThreadRow(benPage, 'Ana Silva').click();
    await expect(anaList.getByText(/^Read /)).toBeVisible();
  });

  await test.step('reply and reaction', async () => {
    await openMenu(benPage, benList.getByText('Ramen on Friday?'));
    await getButton(benPage, 'Reply').click();
    await sendMessage(benPage, 'Count me in');
    await openMenu(anaPage, getButton(anaPage, 'Ben, replying to “Ramen on Friday?”: Count me in'));
    await getButton(anaPage, 'React with ❤️').click();
    await expect(benList.getByLabel('Ana reacted ❤️')).toBeVisible();
  });

  await test.step('photo', async () => {
    await getButton(anaPage, 'Add photos').click();
    await getButton(anaPage, 'Take a photo').click();
    await expect(getButton(anaPage, 'Remove photo 1')).toBeVisible();
    await getButton(anaPage, 'Send').click();
    await expect(benList.locator('img[src*="/media/"]')).toHaveJSProperty('complete', true);
  });

  await test.step('voice note', async () => {
    await getButton(benPage, 'Record a voice note').click();
    await getButton(benPage, 'Send voice note').click();
    await expect(getButton(anaPage, /^Play voice note/)).toBeInViewport();
  });

  await test.step('unsend', async () => {
    await sendMessage(anaPage, 'Wrong chat');
    await expect(benList.getByText('Wrong chat')).toBeVisible();
    await openMenu(anaPage, anaList.getByText('Wrong chat'));
    await getButton(anaPage, 'Unsend').click();
    await getButton(anaPage, 'Unsend for both').click();
    await expect(benList.getByText('Message removed')).toBeVisible();
    await expect(benList.getByText('Wrong chat')).toBeHidden();
  });

  await test.step('block', async () => {
    await getButton(benPage, 'Conversation options').click();
    await getButton(benPage, 'Block').click();
    await benPage
      .getByRole('dialog', { name: 'Block Ana Silva?' })
      .getByRole('button', { name: 'Block' })
      .click();
    for (const page of [anaPage, benPage]) {
      await expect(page.getByText('You can’t reply to this conversation.')).toBeVisible();
    }
  });
});

test('a thread with a new message comes into view at the top of the inbox', async ({
  backend,
  openApp,
}) => {
  const ana = await createNamedMember(backend, 'Ana Silva');
  const partners = [];
  for (let number = 1; number <= 9; number += 1) {
    const partner = await createNamedMember(backend, `Partner ${number}`);
    const threadId = await createFollowThread(ana, partner);
    await ana.sendToThread(threadId, 'Hello');
    partners.push({ partner, threadId });
  }
  const page = await openApp(ana, { path: '/inbox' });
  await getButton(page, 'Not now').click();
  await expect(getThreadRow(page, 'Partner 9')).toBeInViewport();
  const topRowBox = await getThreadRow(page, 'Partner 9').boundingBox();

  await partners[0]?.partner.sendToThread(partners[0].threadId, 'Hello again');
  await expect.poll(() => getThreadRow(page, 'Partner 1').boundingBox()).toEqual(topRowBox);
});

/** A read thread of numbered messages of varying height. */
async function createLongThread(backend: Backend) {
  const ana = await createNamedMember(backend, 'Ana Silva');
  const ben = await createNamedMember(backend, 'Ben Ito');
  const threadId = await createFollowThread(ana, ben);
  for (let number = 1; number <= LONG_THREAD_MESSAGE_COUNT; number += 1) {
    // Refills the message rate limit.
    if (number % 25 === 0) await backend.advanceClock(10);
    const body = `Number ${number}.${' And a few more words.'.repeat(number % 4)}`;
    await (number % 3 === 0 ? ana : ben).sendToThread(threadId, body);
  }
  const body = { sequence: LONG_THREAD_MESSAGE_COUNT };
  await ana.request('post', '/threads/{id}/read', { params: { id: threadId }, body });
  return { ana, ben, threadId };
}

const getMessage = (page: Page, number: number) =>
  getMessageList(page).getByText(`Number ${number}.`);

async function scrollUntilVisible(page: Page, number: number, distance: number): Promise<void> {
  await expect(async () => {
    await scrollMessages(page, distance);
    await expect(getMessage(page, number)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
}

test('older history loads without moving the visible message', async ({ backend, openApp }) => {
  const { ana, threadId } = await createLongThread(backend);
  const page = await openApp(ana, { path: `/threads/${threadId}` });
  await expect(getMessage(page, LONG_THREAD_MESSAGE_COUNT)).toBeInViewport();
  let releasePage = () => {};
  const pageRelease = new Promise<void>((resolve) => (releasePage = resolve));
  await page.route('**/messages?cursor=*', (route) => pageRelease.then(() => route.continue()));

  const oldestLoaded = getMessage(page, 81);
  await scrollUntilVisible(page, 81, -1_000);
  await scrollMessages(page, -1_000);
  await expect(getMessageList(page)).toHaveJSProperty('scrollTop', 0);
  const positionBefore = await oldestLoaded.boundingBox();
  releasePage();

  await expect(getMessage(page, 79)).toBeAttached();
  await expect
    .poll(async () => (await oldestLoaded.boundingBox())?.y)
    .toBeCloseTo(positionBefore?.y ?? NaN, -0.5);
});

test('a new message does not move a reader, and the jump button leads to it', async ({
  backend,
  openApp,
}) => {
  const { ana, ben, threadId } = await createLongThread(backend);
  const page = await openApp(ana, { path: `/threads/${threadId}` });
  await scrollUntilVisible(page, 110, -300);
  await ben.sendToThread(threadId, 'Still there?');
  await expect(getButton(page, 'Jump to newest, 1 new')).toBeVisible();
  await expect(getMessage(page, 110)).toBeInViewport();
  await getButton(page, 'Jump to newest, 1 new').click();
  await expect(getMessageList(page).getByText('Still there?')).toBeInViewport();
});

test('a search result opens at its message, from which the newer ones can be reached', async ({
  backend,
  openApp,
}) => {
  const { ana } = await createLongThread(backend);
  const page = await openApp(ana, { path: '/inbox' });
  await page.getByRole('textbox', { name: 'Search conversations' }).fill('Number 41.');
  await getButton(page, /^Ben Ito, Number 41\./).click();
  await expect(getMessage(page, 41)).toBeInViewport();
  await scrollUntilVisible(page, LONG_THREAD_MESSAGE_COUNT, 600);
});

test('tapping a quote shows the quoted message, far back in the history', async ({
  backend,
  openApp,
}) => {
  const { ana, ben, threadId } = await createLongThread(backend);
  const { items } = await ben.request('get', '/threads/{id}/messages', {
    params: { id: threadId },
    query: { cursor: '21' },
  });
  await ben.sendToThread(threadId, { body: 'About that one', replyToId: items[0]?.id });
  const page = await openApp(ana, { path: `/threads/${threadId}` });
  await getMessageList(page).getByText('About that one').click();
  await expect(getButton(page, 'Ben: Number 20.')).toBeInViewport();

  await sendMessage(page, 'Oh, that one');
  await expect(getMessageList(page).getByText('About that one')).toBeInViewport();
  await expect(getMessageList(page).getByText('Oh, that one')).toBeInViewport();
});

test('a thread with many unread messages opens at the first of them', async ({
  backend,
  openApp,
}) => {
  const { ben, threadId } = await createLongThread(backend);
  const page = await openApp(ben, { path: `/threads/${threadId}` });
  await expect(page.getByText('New messages')).toBeInViewport();
  await expect(getMessage(page, 3)).toBeInViewport();
});

test('the newest message stays visible when the keyboard shrinks the screen', async ({
  backend,
  openApp,
}) => {
  const { ana, threadId } = await createLongThread(backend);
  const page = await openApp(ana, { path: `/threads/${threadId}` });
  await expect(getMessage(page, LONG_THREAD_MESSAGE_COUNT)).toBeInViewport();
  await page.setViewportSize({ width: 390, height: 480 });
  await expect(getButton(page, 'Send')).toBeInViewport({ ratio: 1 });
  await expect(getMessage(page, LONG_THREAD_MESSAGE_COUNT)).toBeInViewport({ ratio: 1 });
});

test('swiping a message to the left starts a reply', async ({ backend, openApp }) => {
  const ana = await createNamedMember(backend, 'Ana Silva');
  const ben = await createNamedMember(backend, 'Ben Ito');
  const threadId = await createFollowThread(ana, ben);
  await ben.sendToThread(threadId, 'Shall we try the new ramen place?');
  const page = await openApp(ana, { path: `/threads/${threadId}` });
  const message = getMessageList(page).getByText('Shall we try');
  await message.hover();
  const { y = 0 } = (await message.boundingBox()) ?? {};
  await page.mouse.down();
  await page.mouse.move(30, y + 10, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByText('Replying to Ben')).toBeVisible();
});
