import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderWithProviders, server, setOffline } from '../../../test/support';
import { THREAD_ID } from '../../../test/support/chatFactories';
import { acknowledgeFrame } from '../../../test/support/chatScripts';
import { buildLocalMedia, buildMediaRef } from '../../../test/support/mediaFactories';
import { readStorage, relaunchApp } from '../../../test/support/storageSteps';
import { MessageList } from '../../components/chat/MessageList';
import type { Schemas } from '../api/types';
import { clearAuthSession } from '../auth/authSession';
import type { Conversation } from '../messages/conversation';
import { INITIAL_RETRY_DELAY_MS, MAX_ATTEMPT_COUNT, outbox } from './outbox';
import { ACK_TIMEOUT_MS } from './transmitEntry';

const THREAD = { threadId: THREAD_ID };
const SESSION = { sessionId: 'session-1' };

function renderChat(conversation: Conversation = THREAD) {
  return renderWithProviders(
    <MessageList conversation={conversation} messages={[]} partnerName="Theo" />,
  );
}

function enqueueTexts(bodies: string[], conversation: Conversation = THREAD): void {
  act(() => bodies.forEach((body) => outbox.enqueue({ conversation, body })));
}

async function rejectFrame(frameIndex: number, code: Schemas['ErrorCode']): Promise<void> {
  const { clientMessageId } = await server.waitForFrame('message.send', frameIndex);
  await server.emit({ type: 'message.error', clientMessageId, code, message: 'Scripted failure.' });
}

const realSetTimeout = globalThis.setTimeout;

/** Lets a test fire one timer early. Jest's fake timers would also expire the socket's heartbeat. */
function interceptTimers() {
  const triggersByDelay = new Map<number, () => void>();
  Reflect.set(globalThis, 'setTimeout', (callback: () => void, delayMs: number, ...rest: []) => {
    const timer = realSetTimeout(callback, delayMs, ...rest);
    triggersByDelay.set(delayMs, () => {
      clearTimeout(timer);
      callback();
    });
    return timer;
  });
  return (delayMs: number) => act(() => Promise.resolve(triggersByDelay.get(delayMs)?.()));
}

const getSentBodies = () => server.getFrames('message.send').map((frame) => frame.body);

afterEach(() => {
  globalThis.setTimeout = realSetTimeout;
});

test('echoes a message at once and shows it as sent after the acknowledgement', async () => {
  await renderChat();
  enqueueTexts(['Hello']);
  expect(await screen.findByText('Hello')).toBeOnTheScreen();
  expect(screen.getByText('Sending…')).toBeOnTheScreen();
  await acknowledgeFrame(0, 1);
  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

test('sends each message only after the previous one is acknowledged', async () => {
  await renderChat();
  enqueueTexts(['One', 'Two', 'Three']);
  await server.emit({ type: 'pong' });
  expect(getSentBodies()).toEqual(['One']);
  for (const index of [0, 1, 2]) await acknowledgeFrame(index, index + 1);
  expect(getSentBodies()).toEqual(['One', 'Two', 'Three']);
});

test('does not delay one conversation for another', async () => {
  await renderChat();
  enqueueTexts(['To the thread']);
  enqueueTexts(['To the session'], SESSION);
  await waitFor(() => expect(getSentBodies()).toEqual(['To the thread', 'To the session']));
});

test('gives one message when a send times out and the user retries', async () => {
  await renderChat();
  const fireTimer = interceptTimers();
  enqueueTexts(['Hello']);
  for (let index = 0; index < MAX_ATTEMPT_COUNT; index += 1) {
    await server.waitForFrame('message.send', index);
    await fireTimer(ACK_TIMEOUT_MS);
    if (index < MAX_ATTEMPT_COUNT - 1) await fireTimer(INITIAL_RETRY_DELAY_MS * 2 ** index);
  }
  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));
  await acknowledgeFrame(MAX_ATTEMPT_COUNT, 1);

  expect(new Set(server.getFrames('message.send').map((frame) => frame.clientMessageId)).size).toBe(
    1,
  );
  expect(screen.getAllByText('Hello')).toHaveLength(1);
  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

test('accepts an acknowledgement that arrives after the timeout', async () => {
  await renderChat();
  const fireTimer = interceptTimers();
  enqueueTexts(['Hello']);
  await fireTimer(ACK_TIMEOUT_MS);
  await acknowledgeFrame(0, 1);
  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

test.each(['rate_limited', 'service_unavailable'] as const)(
  'resends after %s, before the next message',
  async (code) => {
    await renderChat();
    enqueueTexts(['One', 'Two']);
    await rejectFrame(0, code);
    await acknowledgeFrame(1, 1);
    await waitFor(() => expect(getSentBodies()).toEqual(['One', 'One', 'Two']));
  },
);

test('resends the same frame after a reconnect', async () => {
  await renderChat();
  enqueueTexts(['Hello']);
  const firstFrame = await server.waitForFrame('message.send');
  setOffline(true);
  await screen.findByText('Waiting for connection…');
  setOffline(false);
  expect(await server.waitForFrame('message.send', 1)).toEqual(firstFrame);
});

test('shows a message that arrived after the end of the session as not sent', async () => {
  await renderChat(SESSION);
  enqueueTexts(['Too late'], SESSION);
  await rejectFrame(0, 'session_closed');
  expect(screen.getByText('Not sent. This chat has ended.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('discards a failed message', async () => {
  await renderChat();
  enqueueTexts(['Hello']);
  await rejectFrame(0, 'thread_read_only');
  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
  expect(screen.queryByText('Hello')).toBeNull();
});

test('sends the remaining messages in order after the app is killed', async () => {
  await renderChat();
  enqueueTexts(['One', 'Two', 'Three']);
  await acknowledgeFrame(0, 1);
  const interruptedFrame = await server.waitForFrame('message.send', 1);
  await relaunchApp(renderChat);
  expect(await server.waitForFrame('message.send', 2)).toEqual(interruptedFrame);
  await acknowledgeFrame(2, 2);
  await waitFor(() => expect(getSentBodies()).toEqual(['One', 'Two', 'Two', 'Three']));
});

test('still shows a failed message after the app is killed', async () => {
  await renderChat();
  enqueueTexts(['Hello']);
  await rejectFrame(0, 'internal_error');
  await relaunchApp(renderChat);
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test("never writes a session's message to the phone's storage", async () => {
  await renderChat(SESSION);
  enqueueTexts(['Anonymous words'], SESSION);
  enqueueTexts(['Direct words']);
  const storage = await readStorage();
  expect(storage).toContain('Direct words');
  expect(storage).not.toContain('Anonymous words');
});

test('erases waiting messages at sign-out', async () => {
  await renderChat();
  enqueueTexts(['Direct words']);
  act(clearAuthSession);
  expect(await readStorage()).not.toContain('Direct words');
});

describe('attachments', () => {
  function enqueuePhoto(): void {
    act(() => outbox.enqueue({ conversation: THREAD, media: buildLocalMedia() }));
  }

  test('uploads a photo before it sends the text that follows', async () => {
    server.respond('post', '/media', buildMediaRef({ key: 'photo-key' }));
    await renderChat();
    enqueuePhoto();
    enqueueTexts(['After the photo']);
    await acknowledgeFrame(0, 1);
    await server.waitForFrame('message.send', 1);
    expect(server.getFrames('message.send')).toMatchObject([
      { mediaKey: 'photo-key' },
      { body: 'After the photo' },
    ]);
  });

  test('does not upload again after the app is killed', async () => {
    server.respond('post', '/media', buildMediaRef({ key: 'photo-key' }));
    await renderChat();
    enqueuePhoto();
    await server.waitForFrame('message.send');
    await relaunchApp(renderChat);
    expect(await server.waitForFrame('message.send', 1)).toMatchObject({ mediaKey: 'photo-key' });
    expect(server.getRequests('post', '/media')).toHaveLength(1);
  });

  test('sends the next message, and not the photo, when its upload is cancelled', async () => {
    server.respond('post', '/media', () => new Promise(() => undefined));
    await renderChat();
    enqueuePhoto();
    enqueueTexts(['After the photo']);
    fireEvent.press(await screen.findByRole('button', { name: 'Cancel upload' }));
    await waitFor(() => expect(getSentBodies()).toEqual(['After the photo']));
    expect(screen.queryByRole('button', { name: 'Photo' })).toBeNull();
  });

  test('says why an upload failed and uploads again on Retry', async () => {
    server.reject('post', '/media', 503, { code: 'storage_unavailable' });
    await renderChat();
    enqueuePhoto();
    await screen.findByText(/Not sent. We couldn’t store that file/);
    server.respond('post', '/media', buildMediaRef({ key: 'photo-key' }));
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    expect(await server.waitForFrame('message.send')).toMatchObject({ mediaKey: 'photo-key' });
  });
});
