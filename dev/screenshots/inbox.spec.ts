import { type Backend, expect, setOffline, test, waitUntilPersisted } from '../../test/e2e/harness';
import { getButton } from '../../test/e2e/steps/buttons';
import {
  connectSender,
  createFollowThread,
  createMatchThread,
  createNamedMember,
  getMessageList,
  getThreadRow,
  openMenu,
  scrollMessages,
} from '../../test/e2e/steps/directMessages';
import { getComposer, sendMessage } from '../../test/e2e/steps/match';
import { capture } from './capture';

const HOUR_SECONDS = 3_600;
const DAY_SECONDS = 24 * HOUR_SECONDS;

async function createMatchConversation(backend: Backend) {
  const mara = await createNamedMember(backend, 'Mara Okafor');
  const theo = await createNamedMember(backend, 'Theo Lindqvist');
  const threadId = await createMatchThread(
    backend,
    [theo, mara],
    [
      'What do you shoot with?',
      'My grandad’s old rangefinder. The meter is dead so I guess every frame',
      'I can’t believe that was fifteen minutes',
      'I still need that ramen place!',
    ],
  );
  const params = { id: threadId };
  const { items } = await theo.request('get', '/threads/{id}/messages', { params });
  const replyToId = items.find((message) => message.kind === 'text')?.id;
  const reply = await theo.sendToThread(threadId, {
    body: 'It’s the one behind the station',
    replyToId,
  });
  await mara.request('put', '/threads/{id}/messages/{messageId}/reaction', {
    params: { ...params, messageId: reply.id },
    body: { emoji: '❤️' },
  });
  await theo.sendSample(threadId, 'sunrise');
  await mara.sendSample(threadId, 'humming');
  const { sequence } = await mara.sendToThread(threadId, 'Friday? I’ll bring the camera');
  for (const member of [mara, theo]) {
    await member.request('post', '/threads/{id}/read', { params, body: { sequence } });
  }
  return { mara, theo, threadId };
}

test('inbox', async ({ backend, openApp }) => {
  const mara = await createNamedMember(backend, 'Mara Okafor');
  const page = await openApp(mara, { path: '/inbox' });
  await expect(page.getByText('No conversations yet')).toBeVisible();
  await capture(page, 'inbox-empty');

  const leaver = await createNamedMember(backend, 'Sam Rivers');
  await mara.sendToThread(await createFollowThread(mara, leaver), 'Thanks for the tip!');
  await leaver.request('delete', '/me');
  await backend.advanceClock(5 * DAY_SECONDS);
  const reader = await connectSender(await backend.createMember('Noor'));
  const draftThreadId = await createFollowThread(mara, reader);
  await mara.sendToThread(draftThreadId, 'That ending!');
  await backend.advanceClock(DAY_SECONDS);
  const jun = await createNamedMember(backend, 'Jun Kato');
  const mutedThreadId = await createMatchThread(backend, [mara, jun]);
  await mara.sendSample(mutedThreadId, 'ramen');
  await mara.request('patch', '/threads/{id}', {
    params: { id: mutedThreadId },
    body: { isMuted: true },
  });
  await backend.advanceClock(2 * DAY_SECONDS);
  const priya = await createNamedMember(backend, 'Priya Nair');
  await mara.sendToThread(
    await createMatchThread(backend, [mara, priya]),
    'Deal. Saturday at the wall by the station',
  );
  await backend.advanceClock(2 * HOUR_SECONDS);
  const singer = await connectSender(await backend.createMember('Ines'));
  await singer.sendSample(await createFollowThread(mara, singer), 'humming');
  await backend.advanceClock(HOUR_SECONDS);
  const theo = await createNamedMember(backend, 'Theo Lindqvist');
  const theoThreadId = await createMatchThread(backend, [mara, theo]);
  await theo.sendToThread(theoThreadId, 'Found it');
  await theo.sendToThread(theoThreadId, 'It’s the one behind the station');
  const stranger = await connectSender(await backend.createMember('Kit'));
  const request = await stranger.request('post', '/threads', { body: { userId: mara.id } });
  const { sentAt } = await stranger.sendToThread(request.id, 'Holy shit, your photos are good');

  await page.goto(`/threads/${draftThreadId}`);
  await getComposer(page).fill('have you read the sequel');
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: /Inbox/ }).click();
  await expect(getThreadRow(page, 'Theo Lindqvist')).toBeVisible();
  await capture(page, 'inbox-notifications');
  await getButton(page, 'Not now').click();
  await capture(page, 'inbox');

  await openMenu(page, getThreadRow(page, 'Priya Nair'));
  await capture(page, 'inbox-menu');
  await getButton(page, 'Mark as unread').click();
  await page.getByRole('radio', { name: 'Unread' }).click();
  await capture(page, 'inbox-unread');
  await page.getByRole('radio', { name: /Requests/ }).click();
  await capture(page, 'inbox-requests');
  await page.getByRole('radio', { name: 'All' }).click();

  const search = page.getByRole('textbox', { name: 'Search conversations' });
  await search.fill('station');
  await expect(getThreadRow(page, 'Jun Kato')).toBeHidden();
  await capture(page, 'search');
  await search.fill('zeppelin');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await capture(page, 'search-empty');
  await search.clear();

  await getButton(page, 'New message').click();
  await expect(getButton(page, 'Priya Nair')).toBeVisible();
  await capture(page, 'new-message');

  await page.goto('/inbox');
  await waitUntilPersisted(page, 'Found it');
  // Offline, the phone has only its own clock.
  await page.clock.setSystemTime(sentAt);
  await setOffline(page, true);
  await page.reload();
  await capture(page, 'inbox-offline');
  await getThreadRow(page, 'Theo Lindqvist').click();
  await expect(getMessageList(page).getByText('Found it')).toBeVisible();
  await capture(page, 'thread-offline');
});

test('loading and errors', async ({ backend, openApp }) => {
  const mara = await createNamedMember(backend, 'Mara Okafor');
  const threadId = await createFollowThread(
    mara,
    await createNamedMember(backend, 'Theo Lindqvist'),
  );
  const routes = { inbox: '**/threads?*', thread: `${backend.url}/threads/*/messages*` };
  const paths = { inbox: '/inbox', thread: `/threads/${threadId}` };
  for (const name of ['inbox', 'thread'] as const) {
    const page = await openApp(mara, {
      path: paths[name],
      prepare: (target) => target.route(routes[name], () => undefined),
    });
    await expect(page.getByRole('progressbar', { name: 'Loading' }).last()).toBeVisible();
    await capture(page, `${name}-loading`);
    await page.route(routes[name], (route) =>
      route.fulfill({ status: 500, json: { code: 'internal_error', message: '' } }),
    );
    await page.reload();
    await expect(page.getByText(/on our side/).last()).toBeVisible();
    await capture(page, `${name}-error`);
  }
});

test('thread', async ({ backend, openApp }) => {
  const { mara, theo, threadId } = await createMatchConversation(backend);
  const page = await openApp(mara, { path: `/threads/${threadId}` });
  const list = getMessageList(page);
  await expect(list.getByText(/^Read /)).toBeVisible();
  await capture(page, 'thread');

  await scrollMessages(page, -2_000);
  // The link leads to the test's own server.
  await theo.sendToThread(threadId, `The menu: ${backend.url}/ramen`);
  await theo.sendToThread(threadId, 'Friday works. Seven?');
  await capture(page, 'thread-transcript');
  await getButton(page, /^Jump to newest/).click();
  await capture(page, 'thread-link');

  await openMenu(page, list.getByText('Friday works.'));
  await capture(page, 'message-menu');
  await getButton(page, 'Reply').click();
  await getComposer(page).fill('Perfect, see you at seven');
  theo.socket.send({ type: 'typing', threadId });
  await capture(page, 'thread-reply');
  await getButton(page, 'Send').click();
  await expect(list.getByText('Sent')).toBeVisible();

  await openMenu(page, list.getByText('Perfect, see you'));
  await getButton(page, 'Unsend').click();
  await capture(page, 'unsend');
  await getButton(page, 'Unsend for both').click();

  await getButton(page, 'Add photos').click();
  await getButton(page, 'Choose from library').click();
  await capture(page, 'thread-photos');
  for (const number of [4, 3, 2]) await getButton(page, `Remove photo ${number}`).click();
  await page.route('**/media', () => undefined);
  await page.getByRole('textbox', { name: 'Add a caption' }).fill('From this morning');
  await getButton(page, 'Send').click();
  await capture(page, 'thread-uploading');
  await getButton(page, 'Cancel upload').click();

  await page.route('**/media', (route) =>
    route.fulfill({ status: 503, json: { code: 'storage_unavailable', message: '' } }),
  );
  await getButton(page, 'Record a voice note').click();
  await capture(page, 'thread-recording', 2_500);
  await getButton(page, 'Send voice note').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture(page, 'thread-failed');
  await getButton(page, 'Discard').click();

  await getComposer(page).fill('Just one more thing about that lens. '.repeat(55));
  await capture(page, 'thread-too-long');
  await getComposer(page).clear();

  await getButton(page, 'Conversation options').click();
  await capture(page, 'thread-menu');
  await getButton(page, 'Common Card').click();
  await capture(page, 'thread-card');
  await getButton(page, 'Back to chat').click();

  await page.goto(`/threads/${threadId}?focusSequence=3`);
  await expect(list.getByText(/rangefinder/)).toBeVisible();
  await capture(page, 'thread-search-result');

  await page.goto(`/threads/${threadId}`);
  await theo.request('post', '/users/{id}/block', { params: { id: mara.id } });
  await expect(page.getByText('You can’t reply to this conversation.')).toBeVisible();
  await capture(page, 'thread-blocked');
});

test('first message, request and deleted user', async ({ backend, openApp }) => {
  const mara = await createNamedMember(backend, 'Mara Okafor');
  const kit = await connectSender(await backend.createMember('Kit'));
  const senderPage = await openApp(kit, { path: `/new-message/${mara.id}` });
  await expect(getComposer(senderPage)).toBeVisible();
  await capture(senderPage, 'thread-new');
  await sendMessage(senderPage, `Holy shit, your photos are good. Mine are at ${backend.url}/kit`);
  await expect(senderPage.getByText('Sent', { exact: true })).toBeVisible();

  const { id: threadId } = await kit.request('post', '/threads', { body: { userId: mara.id } });
  await kit.sendSample(threadId, 'lighthouse');
  const page = await openApp(mara, { path: `/threads/${threadId}` });
  await expect(getButton(page, 'Accept')).toBeVisible();
  await capture(page, 'request');
  await getButton(page, 'Accept').click();
  await sendMessage(page, 'Thank you! Where is that lighthouse?');
  await expect(page.getByText(/^(Sent|Read .*)$/)).toBeVisible();

  await page.goto('/inbox');
  await backend.advanceClock(DAY_SECONDS);
  await kit.sendToThread(threadId, 'Up the coast, an hour by train');
  await kit.sendToThread(threadId, 'Go at low tide');
  await page.goto(`/threads/${threadId}`);
  await expect(page.getByText('New messages')).toBeVisible();
  await capture(page, 'thread-unread');

  await kit.request('delete', '/me');
  await expect(page.getByText('This account has been deleted.')).toBeVisible();
  await capture(page, 'thread-deleted');
});
