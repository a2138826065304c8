import { act, fireEvent, screen } from '@testing-library/react-native';
import { navigationRef } from '../../src/navigation/navigationRef';
import type { InboxParamList } from '../../src/screens/inbox/routes';
import { LIMITS } from '../../src/services/api/limits.generated';
import type { Schemas } from '../../src/services/api/types';
import { server } from '.';
import { buildTextMessage, THREAD_ID } from './chatFactories';

export function scriptInbox(threads: Schemas['Thread'][], unreadCount = 0): void {
  const requestCount = threads.filter((thread) => thread.isRequest).length;
  server.respond('get', '/threads', ({ query }) => ({
    items: threads.filter((thread) => thread.isRequest === (query.filter === 'requests')),
    nextCursor: null,
  }));
  server.respond('get', '/threads/unread', { unreadCount, requestCount });
}

/** Serves the ascending `messages` in pages, as the server does. */
export function scriptHistory(messages: Schemas['Message'][]): void {
  const pageSize = LIMITS.messagePageSize;
  server.respond('get', '/threads/{id}/messages', ({ query }) => {
    const upperBounds = [
      Number(query.cursor) - 1,
      Number(query.afterSequence) + pageSize,
      Number(query.aroundSequence) + pageSize / 2,
    ];
    const maxSequence = upperBounds.find((bound) => !Number.isNaN(bound)) ?? Infinity;
    const items = messages.filter(({ sequence }) => sequence <= maxSequence).slice(-pageSize);
    return {
      items: items.toReversed(),
      nextCursor: items[0] === messages[0] ? null : String(items[0]?.sequence),
      hasNewer: items.at(-1) !== messages.at(-1),
    };
  });
}

export function scriptThread(thread: Schemas['Thread'], messages: Schemas['Message'][]): void {
  server.respond('get', '/threads/{id}', thread);
  server.respond('post', '/threads/{id}/read', {
    ...thread,
    unreadCount: 0,
    lastReadSequence: thread.lastSequence,
  });
  scriptInbox([thread]);
  scriptHistory(messages);
}

export function navigateToThread(params: InboxParamList['Thread'] = { threadId: THREAD_ID }): void {
  act(() => navigationRef.navigate('Thread', params));
}

export function navigateToInbox(): void {
  act(() => navigationRef.navigate('Tabs', { screen: 'Inbox' }, { pop: true }));
}

export async function sendText(text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(/^Message /), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

/** Acknowledges the `message.send` frame at `frameIndex` as the message with `sequence`. */
export async function acknowledgeFrame(frameIndex: number, sequence: number): Promise<void> {
  const {
    type: _type,
    clientMessageId,
    body = null,
    ...fields
  } = await server.waitForFrame('message.send', frameIndex);
  const conversation =
    'threadId' in fields ? { threadId: fields.threadId } : { sessionId: fields.sessionId };
  const message = buildTextMessage(sequence, { sender: 'me', clientMessageId, body });
  await server.emit({ type: 'message.ack', clientMessageId, ...conversation, message });
}
