import { describe, expect, it } from 'vitest';
import { advanceSession, arrangeSession, createSession } from '../support/sessions.js';
import { setUpTestServer } from '../support/test-server.js';
import {
  createStrangerThread,
  createThread,
  getHistory,
  getThread,
  sendDirectMessage,
} from '../support/threads.js';

const server = await setUpTestServer({ environment: { RATE_LIMIT_MULTIPLIER: '10' } });

describe('a history of 120 messages', async () => {
  const { sender, recipient, threadId } = await createThread(server);
  await Promise.all(
    Array.from({ length: 120 }, () => sendDirectMessage(sender, threadId, 'Hello')),
  );

  it.each([
    { query: '', newest: 120, oldest: 71, nextCursor: '71', hasNewer: false },
    { query: 'cursor=71', newest: 70, oldest: 21, nextCursor: '21', hasNewer: true },
    { query: 'cursor=21', newest: 20, oldest: 1, nextCursor: null, hasNewer: true },
    { query: 'afterSequence=10', newest: 60, oldest: 11, nextCursor: '11', hasNewer: true },
    { query: 'afterSequence=117', newest: 120, oldest: 118, nextCursor: '118', hasNewer: false },
    { query: 'aroundSequence=60', newest: 85, oldest: 36, nextCursor: '36', hasNewer: true },
    {
      query: 'aroundSequence=2147483647',
      newest: 120,
      oldest: 71,
      nextCursor: '71',
      hasNewer: false,
    },
  ])('gives $newest down to $oldest for $query', async ({ query, newest, oldest, ...expected }) => {
    const { items, ...page } = await getHistory(recipient, threadId, query);

    const sequences = Array.from({ length: newest - oldest + 1 }, (_, index) => newest - index);
    expect(items.map((message) => message.sequence)).toEqual(sequences);
    expect(page).toEqual(expected);
  });

  it('is empty after its last sequence', async () => {
    const page = await getHistory(recipient, threadId, 'afterSequence=120');

    expect(page).toEqual({ items: [], nextCursor: null, hasNewer: false });
  });

  it.each(['cursor=abc', 'afterSequence=-1', 'aroundSequence=99999999999'])(
    'rejects %s',
    async (query) => {
      expect((await recipient.get(`/threads/${threadId}/messages?${query}`)).status).toBe(422);
    },
  );
});

describe('a reveal', () => {
  it('copies the transcript as already read, and shows both names', async () => {
    const session = await createSession(server, 'active');
    const { first, second, sessionId } = session;
    await first.socket.sendMessage({ sessionId, body: 'Hello' });

    const { threadId } = await advanceSession(server, session, 'revealed');

    const { items } = await getHistory(second, threadId);
    expect(items[0]).toMatchObject({ kind: 'reveal', sessionId });
    expect(items.slice(-2)).toMatchObject([
      { body: 'Hello', sender: 'partner' },
      { kind: 'icebreaker' },
    ]);
    expect(await getThread(second, threadId)).toMatchObject({
      origin: 'match',
      partner: { name: first.displayName },
      myHandle: null,
      sharedInterestCount: 3,
      unreadCount: 0,
      lastReadSequence: items.length,
    });
  });

  it('continues an existing request, whose own messages stay unread', async () => {
    const { sender, recipient, threadId } = await createStrangerThread(server);
    await sendDirectMessage(sender, threadId, 'First');
    await sendDirectMessage(sender, threadId, 'Second');
    const session = await arrangeSession(server, 'active', sender, recipient);
    await sender.socket.sendMessage({ sessionId: session.sessionId, body: 'Anonymous' });

    expect(await advanceSession(server, session, 'revealed')).toEqual({ threadId });

    const { body } = await recipient.post(`/threads/${threadId}/read`, { sequence: 1 });
    expect(body).toMatchObject({ origin: 'match', isRequest: false, unreadCount: 1 });
  });
});
