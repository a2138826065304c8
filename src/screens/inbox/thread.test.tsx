import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp, server, setOffline } from '../../../test/support';
import {
  buildTextMessage,
  buildTextMessages,
  buildThread,
  THREAD_ID,
} from '../../../test/support/chatFactories';
import {
  acknowledgeFrame,
  navigateToInbox,
  navigateToThread,
  scriptHistory,
  scriptThread,
  sendText,
} from '../../../test/support/chatScripts';
import { buildMediaRef } from '../../../test/support/mediaFactories';
import { pressButton } from '../../../test/support/steps';
import { navigationRef } from '../../navigation/navigationRef';
import type { Schemas } from '../../services/api/types';
import { queryClient } from '../../services/query/queryClient';

const ownMessage = buildTextMessage(1, { sender: 'me', clientMessageId: 'client-1' });

async function renderThread(
  overrides: Partial<Schemas['Thread']> = {},
  messages = [buildTextMessage(1)],
) {
  const lastSequence = messages.length;
  const thread = buildThread({ lastSequence, lastReadSequence: lastSequence, ...overrides });
  scriptThread(thread, messages);
  await renderApp();
  navigateToThread();
  await screen.findByTestId('message-list');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return thread;
}

async function chooseMessageAction(messageText: string, action: string): Promise<void> {
  fireEvent(await screen.findByText(messageText), 'longPress');
  await pressButton(action);
}

describe('delivery', () => {
  test('stops reporting a message as not sent once the history contains it', async () => {
    await renderThread();
    await sendText('Hello');
    const { clientMessageId } = await server.waitForFrame('message.send');
    await server.emit({
      type: 'message.error',
      clientMessageId,
      code: 'internal_error',
      message: 'Scripted failure.',
    });
    const lastMessage = buildTextMessage(2, { sender: 'me', body: 'Hello', clientMessageId });
    scriptThread(buildThread({ lastMessage, lastSequence: 2 }), [buildTextMessage(1), lastMessage]);

    await server.emit({ type: 'ready' });
    navigateToInbox();

    expect(await screen.findByRole('button', { name: /You: Hello/ })).toBeOnTheScreen();
  });

  test('clears a draft that was sent from a second screen of the same thread', async () => {
    const thread = await renderThread();
    const { partner } = thread;
    server.respond('get', '/users/{id}/thread', {
      thread,
      partner,
      canMessage: true,
      myHandle: null,
    });
    fireEvent.changeText(screen.getByLabelText('Message Theo'), 'Hello');
    navigateToThread({ userId: partner.id });
    await pressButton('Send');

    await pressButton('Back');

    expect(await screen.findByLabelText('Message Theo')).toHaveDisplayValue('');
  });

  test('shows one message for its echo, its acknowledgement and a refetch', async () => {
    await renderThread();
    await sendText('Hello');
    await acknowledgeFrame(0, 2);
    const { clientMessageId } = await server.waitForFrame('message.send');
    scriptHistory([
      buildTextMessage(1),
      buildTextMessage(2, { sender: 'me', body: 'Hello', clientMessageId }),
      buildTextMessage(3),
    ]);
    await server.emit({ type: 'ready' });
    await screen.findByText('Message 3');
    expect(screen.getAllByText('Hello')).toHaveLength(1);
  });

  test('fetches the messages that a gap in the sequence exposes', async () => {
    await renderThread();
    scriptHistory(buildTextMessages(1, 3));
    await server.emit({ type: 'dm.message', threadId: THREAD_ID, message: buildTextMessage(3) });
    expect(await screen.findByText('Message 2')).toBeOnTheScreen();
  });

  test('removes a message that was unsent while the phone was offline', async () => {
    await renderThread();
    setOffline(true);
    scriptHistory([buildTextMessage(1, { body: null, isUnsent: true })]);
    await screen.findByText(/You’re offline/);
    setOffline(false);
    expect(await screen.findByText('Message removed')).toBeOnTheScreen();
    expect(screen.queryByText('Message 1')).toBeNull();
  });

  test('keeps a message that arrives during a refetch', async () => {
    await renderThread();
    const requestCount = server.getRequests('get', '/threads/{id}/messages').length;
    let sendResponse = () => {};
    const editedMessage = buildTextMessage(1, { reactions: { me: null, partner: '👍' } });
    const stalePage = { items: [editedMessage], nextCursor: null, hasNewer: false };
    server.respond(
      'get',
      '/threads/{id}/messages',
      () => new Promise((resolve) => (sendResponse = () => resolve(stalePage))),
    );
    await server.emit({ type: 'ready' });
    await waitFor(() =>
      expect(server.getRequests('get', '/threads/{id}/messages')).toHaveLength(requestCount + 1),
    );
    await server.emit({ type: 'dm.message', threadId: THREAD_ID, message: buildTextMessage(2) });
    sendResponse();
    await screen.findByLabelText('Theo reacted 👍');
    expect(screen.getByText('Message 2')).toBeOnTheScreen();
  });
});

describe('reading', () => {
  test('keeps the unread divider after it has marked the thread read', async () => {
    await renderThread({ unreadCount: 2, lastReadSequence: 1 }, buildTextMessages(1, 3));
    await waitFor(() =>
      expect(server.getRequests('post', '/threads/{id}/read')).toMatchObject([
        { body: { sequence: 3 } },
      ]),
    );
    expect(screen.getByText('New messages')).toBeOnTheScreen();
  });

  test('does not mark a message read while another screen covers the thread', async () => {
    await renderThread();
    act(() => navigationRef.navigate('Legal', { document: 'terms' }));
    await server.emit({ type: 'dm.message', threadId: THREAD_ID, message: buildTextMessage(2) });
    await screen.findByText('Message 2', { includeHiddenElements: true });
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    expect(server.getRequests('post', '/threads/{id}/read')).toEqual([]);
  });

  test("shows the partner's read receipt", async () => {
    await renderThread({}, [ownMessage]);
    await screen.findByText('Sent');
    await server.emit({ type: 'dm.read', threadId: THREAD_ID, reader: 'partner', sequence: 1 });
    expect(await screen.findByText(/^Read \d/)).toBeOnTheScreen();
  });
});

describe('message actions', () => {
  test('sends a reply with the id of the quoted message', async () => {
    await renderThread();
    await chooseMessageAction('Message 1', 'Reply');
    await sendText('Agreed');
    expect(await server.waitForFrame('message.send')).toMatchObject({
      body: 'Agreed',
      replyToId: 'message-1',
    });
    expect(screen.queryByText('Replying to Theo')).toBeNull();
  });

  test('removes a reaction that is picked again', async () => {
    await renderThread({}, [buildTextMessage(1, { reactions: { me: '❤️', partner: null } })]);
    server.respond('put', '/threads/{id}/messages/{messageId}/reaction', buildTextMessage(1));
    await chooseMessageAction('Message 1', 'Remove your ❤️');
    await waitFor(() => expect(screen.queryByLabelText('You reacted ❤️')).toBeNull());
    expect(server.getRequests('put', '/threads/{id}/messages/{messageId}/reaction')).toMatchObject([
      { body: { emoji: null } },
    ]);
  });

  test('unsends after a confirmation', async () => {
    await renderThread({}, [ownMessage]);
    server.respond('delete', '/threads/{id}/messages/{messageId}', {
      ...ownMessage,
      body: null,
      isUnsent: true,
    });
    await chooseMessageAction('Message 1', 'Unsend');
    await pressButton('Unsend for both');
    expect(await screen.findByText('Message removed')).toBeOnTheScreen();
  });

  test("offers Report, and not Unsend, on the partner's message", async () => {
    await renderThread();
    fireEvent(await screen.findByText('Message 1'), 'longPress');
    expect(screen.getByRole('button', { name: 'Report' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Unsend' })).toBeNull();
  });
});

test('masks words, blurs photos and disables links in a request until it is accepted', async () => {
  const thread = await renderThread({ isRequest: true }, [
    buildTextMessage(1, { body: 'oh shit' }),
    buildTextMessage(2, { body: 'https://example.com', media: buildMediaRef() }),
  ]);
  expect(await screen.findByText('oh ••••')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Show hidden photo' })).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();

  server.respond('post', '/threads/{id}/accept', { ...thread, isRequest: false });
  await pressButton('Accept');
  expect(await screen.findByLabelText('Message Theo')).toBeOnTheScreen();
  expect(screen.getByRole('link')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Photo' })).toBeOnTheScreen();
});

test.each([
  ['unavailable', 'You can’t reply to this conversation.'],
  ['deleted', 'This account has been deleted.'],
] as const)(
  'becomes read-only, with no profile link, when it is %s',
  async (state, expectedText) => {
    const thread = await renderThread();
    server.respond('get', '/threads/{id}', { ...thread, state });
    await server.emit({ type: 'thread.updated', threadId: THREAD_ID });
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message Theo')).toBeNull();
    expect(screen.queryByRole('button', { name: /profile/ })).toBeNull();
  },
);

it('asks before going back discards a voice note', async () => {
  await renderThread();
  fireEvent.press(await screen.findByRole('button', { name: 'Record a voice note' }));

  act(() => navigationRef.goBack());

  expect(
    await screen.findByRole('heading', { name: 'Discard your voice note?' }),
  ).toBeOnTheScreen();
  expect(navigationRef.getCurrentRoute()?.name).toBe('Thread');
});
