import { expect, it } from 'vitest';
import type { Transaction } from '../../src/db/database.js';
import { lockConversations, lockUsers } from '../../src/db/locks.js';
import { runInLockOrder } from '../support/lock-order.js';
import { flushEvents } from '../support/members.js';
import { castVote, createSession, fetchSession } from '../support/sessions.js';
import { setUpTestServer } from '../support/test-server.js';
import { getHistory, listThreadIds } from '../support/threads.js';

const server = await setUpTestServer();

/** A session in which `first` has voted Yes. */
async function createSessionWithOneYes() {
  const session = await createSession(server, 'revealPending');
  const { first, second, sessionId } = session;
  await castVote(first, sessionId, true);
  return {
    ...session,
    lockPair: (transaction: Transaction) => lockUsers(transaction, [first.id, second.id]),
    castSecondYes: () => castVote(second, sessionId, true),
    block: () => first.post(`/sessions/${sessionId}/block`),
  };
}

it.each([
  { order: ['start', 'leave'], autoStartSeconds: 0, expectedStartCount: 1 },
  { order: ['leave', 'start'], autoStartSeconds: 0, expectedStartCount: 0 },
  { order: ['start', 'leave'], autoStartSeconds: 30, expectedStartCount: 1 },
  { order: ['leave', 'start'], autoStartSeconds: 30, expectedStartCount: 1 },
])(
  'starts at most once and stays ended for $order after $autoStartSeconds s',
  async ({ order, autoStartSeconds, expectedStartCount }) => {
    const { first, second, sessionId } = await createSession(server, 'card');
    await first.post(`/sessions/${sessionId}/start`);

    await runInLockOrder(
      server,
      (transaction) => lockConversations(transaction, [sessionId]),
      order.map((command) => () => second.post(`/sessions/${sessionId}/${command}`)),
      () => server.advanceTime(autoStartSeconds),
    );
    await server.advanceTime(30);

    await flushEvents(server, first);
    expect(first.socket.listEvents('session.start')).toHaveLength(expectedStartCount);
    expect(first.socket.listEvents('session.ended')).toHaveLength(1);
    expect((await fetchSession(first, sessionId)).state).toBe('ended');
  },
);

it('rejects a message sent at endsAt, before the sweep has run', async () => {
  const { first, sessionId } = await createSession(server, 'active');
  server.clock.advance(900);

  const reply = await first.socket.sendMessage({ sessionId, body: 'Too late' });

  expect(reply).toMatchObject({ type: 'message.error', code: 'session_closed' });
});

it('creates one thread with one copy of the transcript for two Yes votes at once', async () => {
  const { first, second, sessionId } = await createSession(server, 'revealPending');

  await Promise.all(
    [first, second, first, second].map((member) => castVote(member, sessionId, true)),
  );

  const threadIds = await listThreadIds(first);
  const { items } = await getHistory(first, threadIds[0] ?? '');
  expect(threadIds).toHaveLength(1);
  expect(items.map(({ kind }) => kind)).toEqual(['reveal', ...Array<string>(4).fill('icebreaker')]);
});

it('reveals nothing when a block commits before the second Yes', async () => {
  const { second, lockPair, castSecondYes, block } = await createSessionWithOneYes();

  const [, vote] = await runInLockOrder(server, lockPair, [block, castSecondYes]);

  expect(vote).toMatchObject({ status: 409, body: { code: 'session_closed' } });
  expect(await listThreadIds(second)).toEqual([]);
});

it('reveals and then closes the thread when the second Yes commits before a block', async () => {
  const { second, sessionId, lockPair, castSecondYes, block } = await createSessionWithOneYes();

  await runInLockOrder(server, lockPair, [castSecondYes, block]);

  const { state, threadId } = await fetchSession(second, sessionId);
  expect(state).toBe('revealed');
  const reply = await second.socket.sendMessage({ threadId: threadId ?? '', body: 'Hello?' });
  expect(reply).toMatchObject({ type: 'message.error', code: 'thread_read_only' });
});

it('reveals nothing when the deadline passes while the second Yes waits for its lock', async () => {
  const { first, second, lockPair, castSecondYes } = await createSessionWithOneYes();

  const [vote] = await runInLockOrder(server, lockPair, [castSecondYes], () =>
    server.clock.advance(120),
  );

  expect(vote).toMatchObject({ status: 409, body: { code: 'session_closed' } });
  await first.socket.waitForEvent('session.ended');
  expect(await listThreadIds(second)).toEqual([]);
});
