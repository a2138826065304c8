import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, server } from '../../../test/support';
import { buildThread, THREAD_ID } from '../../../test/support/chatFactories';
import { navigateToThread, scriptThread, sendText } from '../../../test/support/chatScripts';
import { createDeferred } from '../../../test/support/createDeferred';
import { pressButton } from '../../../test/support/steps';

const thread = buildThread({ lastMessage: null, lastSequence: 0, lastReadSequence: 0 });

async function renderNewThread(canMessage = true): Promise<void> {
  const { partner } = thread;
  scriptThread(thread, []);
  server.respond('get', '/users/{id}/thread', {
    thread: null,
    partner,
    canMessage,
    myHandle: 'Amber Heron',
  });
  await renderApp();
  navigateToThread({ userId: partner.id });
}

test('tells an anonymous user which identity they appear under', async () => {
  await renderNewThread();
  expect(await screen.findByText('You appear as Amber Heron')).toBeOnTheScreen();
});

test('creates the thread only when it is sent', async () => {
  server.respond('post', '/threads', thread);
  await renderNewThread();
  await screen.findByLabelText('Message Theo');
  expect(server.getRequests('post', '/threads')).toEqual([]);
  await sendText('Hello');
  expect(await server.waitForFrame('message.send')).toMatchObject({
    threadId: THREAD_ID,
    body: 'Hello',
  });
  expect(server.getRequests('post', '/threads')).toHaveLength(1);
});

test('stays in the composer when the policy refuses it', async () => {
  server.reject('post', '/threads', 403, { code: 'dm_not_allowed' });
  await renderNewThread();
  await sendText('Hello');
  await screen.findByText('This person isn’t taking new messages.');
  expect(screen.getByLabelText('Message Theo')).toHaveDisplayValue('Hello');
});

test('has no composer when the policy disallows it', async () => {
  await renderNewThread(false);
  await screen.findByText('This person isn’t taking new messages.');
  expect(screen.queryByLabelText('Message Theo')).toBeNull();
});

test('keeps text that is typed while the thread is being created', async () => {
  const response = createDeferred();
  server.respond('post', '/threads', () => response.promise.then(() => thread));
  await renderNewThread();
  await sendText('Hello');
  fireEvent.changeText(screen.getByLabelText('Message Theo'), 'Hello and more');

  response.resolve();

  expect(await server.waitForFrame('message.send')).toMatchObject({ body: 'Hello' });
  expect(screen.getByLabelText('Message Theo')).toHaveDisplayValue('and more');
});

test('records no voice note for a thread that cannot be created', async () => {
  server.reject('post', '/threads', 403, { code: 'dm_not_allowed' });
  await renderNewThread();

  await pressButton('Record a voice note');

  await screen.findByText('This person isn’t taking new messages.');
  expect(screen.queryByRole('button', { name: 'Discard voice note' })).toBeNull();
});
