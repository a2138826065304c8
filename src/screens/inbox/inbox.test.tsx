import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp, renderWithProviders, server, setOffline } from '../../../test/support';
import {
  buildTextMessage,
  buildTextMessages,
  buildThread,
  THREAD_ID,
} from '../../../test/support/chatFactories';
import {
  navigateToInbox,
  navigateToThread,
  scriptInbox,
  scriptThread,
} from '../../../test/support/chatScripts';
import { readStorage, relaunchApp } from '../../../test/support/storageSteps';
import type { Schemas } from '../../services/api/types';
import { clearAuthSession } from '../../services/auth/authSession';
import { queryClient } from '../../services/query/queryClient';
import { threadKeys } from '../../services/threads/threadCache';
import { InboxScreen } from './InboxScreen';

const theo = buildThread();
const priya = buildThread({ id: 'thread-2', name: 'Priya Nair' });

const findRow = (name: string) => screen.findByRole('button', { name: new RegExp(`^${name}`) });

async function renderInbox(threads: Schemas['Thread'][], unreadCount = 0): Promise<void> {
  scriptInbox(threads, unreadCount);
  await renderApp();
  navigateToInbox();
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

test('shows a new message as unread without refetching the inbox', async () => {
  await renderInbox([theo, priya]);
  await findRow('Priya Nair');
  const requestCount = server.getRequests('get', '/threads').length;
  await server.emit({ type: 'dm.message', threadId: priya.id, message: buildTextMessage(2) });
  expect(await findRow('Priya Nair, 1 unread, Message 2')).toBeOnTheScreen();
  expect(server.getRequests('get', '/threads')).toHaveLength(requestCount);
});

test('counts a repeated event once', async () => {
  await renderInbox([theo]);
  const event = { type: 'dm.message', threadId: THREAD_ID, message: buildTextMessage(2) } as const;
  await server.emit(event);
  await server.emit(event);
  expect(await findRow('Theo Lindqvist, 1 unread')).toBeOnTheScreen();
});

test('lists a thread that a first message creates', async () => {
  await renderInbox([theo]);
  scriptInbox([priya, theo]);
  await server.emit({ type: 'dm.message', threadId: priya.id, message: buildTextMessage(1) });
  expect(await findRow('Priya Nair')).toBeOnTheScreen();
});

test('clears the count and the tab badge when another device reads the thread', async () => {
  await renderInbox([buildThread({ unreadCount: 1, lastReadSequence: 0 })], 1);
  await screen.findByRole('tab', { name: /Inbox.*1/ });
  scriptInbox([theo], 0);
  await server.emit({ type: 'dm.read', threadId: THREAD_ID, reader: 'me', sequence: 1 });
  expect(await screen.findByRole('tab', { name: 'Inbox' })).toBeOnTheScreen();
  expect(await findRow('Theo Lindqvist, Message 1')).toBeOnTheScreen();
});

test('lists a request apart, with offensive words masked', async () => {
  const lastMessage = buildTextMessage(1, { body: 'oh shit' });
  await renderInbox([theo, { ...priya, isRequest: true, lastMessage }]);
  expect(screen.queryByText('Priya Nair')).toBeNull();
  fireEvent.press(await screen.findByRole('radio', { name: 'Requests · 1' }));
  expect(await findRow('Priya Nair, oh ••••')).toBeOnTheScreen();
});

test.each([
  ['Mark as unread', { isMarkedUnread: true }, 'Theo Lindqvist, marked unread'],
  ['Mute conversation', { isMuted: true }, 'Theo Lindqvist, muted'],
])('shows the result of "%s"', async (label, changes, expectedName) => {
  await renderInbox([theo]);
  server.respond('patch', '/threads/{id}', { ...theo, ...changes });
  fireEvent(await findRow('Theo Lindqvist'), 'longPress');
  fireEvent.press(screen.getByRole('button', { name: label }));
  expect(await findRow(expectedName)).toBeOnTheScreen();
  expect(server.getRequests('patch', '/threads/{id}')[0]?.body).toEqual(changes);
});

test('hides a thread, and restores it on Undo', async () => {
  await renderInbox([theo]);
  server.respond('patch', '/threads/{id}', theo);
  fireEvent(await findRow('Theo Lindqvist'), 'longPress');
  fireEvent.press(screen.getByRole('button', { name: /^Hide conversation/ }));
  await screen.findByText('No conversations yet');
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(await findRow('Theo Lindqvist')).toBeOnTheScreen();
});

test('opens a search result at its message, far back in the history', async () => {
  const thread = buildThread({ lastSequence: 500, lastReadSequence: 500 });
  scriptThread(thread, buildTextMessages(1, 500));
  const message = buildTextMessage(120);
  server.respond('get', '/threads/search', { items: [{ thread, message }], nextCursor: null });
  await renderInbox([thread]);
  fireEvent.changeText(screen.getByLabelText('Search conversations'), '120');
  fireEvent.press(await findRow('Theo Lindqvist, Message 120'));
  expect(await screen.findByRole('button', { name: 'Theo: Message 120' })).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Jump to newest' }));
  expect(await screen.findByRole('button', { name: 'Theo: Message 500' })).toBeOnTheScreen();
});

describe('drafts', () => {
  async function writeDraft(): Promise<void> {
    scriptThread(theo, [buildTextMessage(1)]);
    await renderApp();
    navigateToThread();
    fireEvent.changeText(await screen.findByLabelText('Message Theo'), 'Half a thought');
  }

  test('shows a draft in the inbox and the composer after the app is killed', async () => {
    await writeDraft();
    await relaunchApp();
    navigateToInbox();
    fireEvent.press(await findRow('Theo Lindqvist, Draft: Half a thought'));
    expect(await screen.findByLabelText('Message Theo')).toHaveDisplayValue('Half a thought');
  });

  test('erases drafts at sign-out', async () => {
    await writeDraft();
    act(clearAuthSession);
    expect(await readStorage()).not.toContain('Half a thought');
  });
});

test('offline, shows saved threads and their recent messages read-only, with a banner', async () => {
  const thread = buildThread({
    lastMessage: buildTextMessage(3),
    lastSequence: 3,
    lastReadSequence: 3,
  });
  scriptThread(thread, buildTextMessages(1, 3));
  await renderInbox([thread]);
  await waitFor(async () => expect(await readStorage()).toContain('Message 2'));
  setOffline(true);
  await relaunchApp();

  navigateToInbox();
  await screen.findByText('You’re offline. Showing saved chats.');
  fireEvent.press(await findRow('Theo Lindqvist'));
  expect(await screen.findByText('Message 2')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Message Theo'), 'Hello');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('offline, filters the saved threads', async () => {
  await renderInbox([theo, { ...priya, origin: 'match' }]);
  await findRow('Theo Lindqvist');
  setOffline(true);
  fireEvent.press(screen.getByRole('radio', { name: 'Matches' }));
  expect(await findRow('Priya Nair, match')).toBeOnTheScreen();
  expect(screen.queryByText('Theo Lindqvist')).toBeNull();
});

test('with 1,000 threads, a new message renders only the row of its thread', async () => {
  const renderedIds = new Set<string>();
  // Only a row's render reads the name of its partner.
  const threads = Array.from({ length: 1_000 }, (_, index) => {
    const thread = buildThread({ id: `thread-${index}` });
    Object.defineProperty(thread.partner, 'name', {
      enumerable: false,
      get: () => renderedIds.add(thread.id) && `Person ${index}`,
    });
    return thread;
  });
  scriptInbox([]);
  await renderWithProviders(<InboxScreen />);
  await screen.findByText('No conversations yet');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  act(() => {
    queryClient.setQueryData(threadKeys.list('all'), {
      pages: [{ items: threads, nextCursor: null }],
      pageParams: [null],
    });
  });
  // The list renders the rows below the viewport one frame after the visible ones.
  await findRow('Person 25,');
  expect(renderedIds.size).toBeLessThan(60);
  renderedIds.clear();

  await server.emit({ type: 'dm.message', threadId: 'thread-5', message: buildTextMessage(2) });
  await findRow('Person 5, 1 unread');
  expect(renderedIds).toEqual(new Set(['thread-5']));
});
