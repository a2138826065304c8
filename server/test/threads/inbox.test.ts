import { describe, expect, it } from 'vitest';
import type { Thread } from '../../src/modules/threads/schemas.js';
import {
  createConnectedMember,
  createMember,
  flushEvents,
  type ConnectedMember,
} from '../support/members.js';
import { arrangeSession } from '../support/sessions.js';
import { setUpTestServer } from '../support/test-server.js';
import { connectSocket } from '../support/test-socket.js';
import {
  createStrangerThread,
  createThread,
  getThread,
  getUnreadSummary,
  listThreadIds,
  openThread,
  sendDirectMessage,
  type Page,
} from '../support/threads.js';

const server = await setUpTestServer();

async function startThread(sender: ConnectedMember): Promise<string> {
  const threadId = await openThread(sender, await createMember(server));
  await sendDirectMessage(sender, threadId, 'Hello');
  return threadId;
}

async function createUnreadThread(create = createThread) {
  const thread = await create(server);
  await sendDirectMessage(thread.sender, thread.threadId, 'First');
  await sendDirectMessage(thread.sender, thread.threadId, 'Second');
  const markRead = (sequence: number) =>
    thread.recipient.post<Thread>(`/threads/${thread.threadId}/read`, { sequence });
  return { ...thread, markRead };
}

describe('the inbox', () => {
  it('shows the last message and the unread count', async () => {
    const { recipient } = await createUnreadThread();

    const { body } = await recipient.get<Page<Thread>>('/threads');

    expect(body.items).toMatchObject([
      { origin: 'follow', unreadCount: 2, lastMessage: { body: 'Second', sender: 'partner' } },
    ]);
  });

  it('omits an empty thread', async () => {
    const { sender, recipient } = await createThread(server);

    expect([await listThreadIds(sender), await listThreadIds(recipient)]).toEqual([[], []]);
  });

  it('puts the thread with the newest message first', async () => {
    const member = await createConnectedMember(server);
    const [firstId, secondId] = [await startThread(member), await startThread(member)];
    server.clock.advance(1);

    await sendDirectMessage(member, firstId, 'Again');

    expect(await listThreadIds(member)).toEqual([firstId, secondId]);
  });

  it('pages through threads of the same time without a duplicate or a gap', async () => {
    const member = await createConnectedMember(server);
    const threadIds = await Promise.all(Array.from({ length: 23 }, () => startThread(member)));

    const first = (await member.get<Page<Thread>>('/threads')).body;
    const second = (await member.get<Page<Thread>>(`/threads?cursor=${first.nextCursor}`)).body;

    const listedIds = [...first.items, ...second.items].map((thread) => thread.id);
    expect(listedIds.toSorted()).toEqual(threadIds.toSorted());
    expect(second.nextCursor).toBeNull();
  });

  it('filters matches and unread threads', async () => {
    const { recipient, threadId: unreadId } = await createUnreadThread();
    const { threadId: matchId } = await arrangeSession(
      server,
      'revealed',
      recipient,
      await createConnectedMember(server),
    );

    expect(await listThreadIds(recipient, 'matches')).toEqual([matchId]);
    expect(await listThreadIds(recipient, 'unread')).toEqual([unreadId]);
  });

  it('hides a thread for one member until its next message', async () => {
    const { sender, recipient, threadId } = await createUnreadThread();

    await recipient.patch(`/threads/${threadId}`, { isHidden: true });
    expect(await listThreadIds(recipient)).toEqual([]);
    expect(await listThreadIds(sender)).toEqual([threadId]);

    await sendDirectMessage(sender, threadId, 'Third');
    expect(await listThreadIds(recipient)).toEqual([threadId]);
  });

  it('shows an anonymous user by handle, and tells them so', async () => {
    const { sender, recipient, threadId } = await createThread(server, {}, { isAnonymous: false });

    expect(await getThread(sender, threadId)).toMatchObject({ myHandle: sender.handle });
    expect(await getThread(recipient, threadId)).toMatchObject({
      myHandle: null,
      partner: { appearance: 'anonymous', name: sender.handle },
    });
  });
});

describe('unread counts', () => {
  it('count the messages after the read position', async () => {
    const { markRead } = await createUnreadThread();

    expect((await markRead(1)).body).toMatchObject({ lastReadSequence: 1, unreadCount: 1 });
  });

  it('keep the read position between its earlier value and the last message', async () => {
    const { markRead } = await createUnreadThread();
    await markRead(999);

    expect((await markRead(1)).body).toMatchObject({ lastReadSequence: 2, unreadCount: 0 });
  });

  it('stay exact when reads race with new messages', async () => {
    const { sender, recipient, threadId, markRead } = await createUnreadThread();

    await Promise.all(
      [1, 2, 1, 2, 1].flatMap((sequence) => [
        markRead(sequence),
        sendDirectMessage(sender, threadId, 'More'),
      ]),
    );

    expect(await getThread(recipient, threadId)).toMatchObject({ unreadCount: 5 });
  });

  it("announce a read and a change to the reader's other devices", async () => {
    const { recipient, threadId, markRead } = await createUnreadThread();
    const otherDevice = await connectSocket(server.url, recipient.token);

    await markRead(2);
    await recipient.patch(`/threads/${threadId}`, { isMarkedUnread: true });

    expect(await otherDevice.waitForEvent('dm.read')).toMatchObject({ reader: 'me', sequence: 2 });
    expect(await otherDevice.waitForEvent('thread.updated')).toMatchObject({ threadId });
  });

  it('include a thread marked unread until it is read again', async () => {
    const { recipient, threadId, markRead } = await createUnreadThread();
    await markRead(2);

    await recipient.patch(`/threads/${threadId}`, { isMarkedUnread: true });
    expect(await getUnreadSummary(recipient)).toMatchObject({ unreadCount: 1 });

    await markRead(2);
    expect(await getUnreadSummary(recipient)).toMatchObject({ unreadCount: 0 });
  });

  it('leave a muted thread out of the badge', async () => {
    const { recipient, threadId } = await createUnreadThread();

    await recipient.patch(`/threads/${threadId}`, { isMuted: true });

    expect(await getUnreadSummary(recipient)).toMatchObject({ unreadCount: 0 });
  });
});

describe('a read receipt', () => {
  async function expectNoReceipt(sender: ConnectedMember, threadId: string) {
    await flushEvents(server, sender);
    expect(sender.socket.listEvents('dm.read')).toEqual([]);
    expect(await getThread(sender, threadId)).toMatchObject({
      partnerReadSequence: null,
      partnerReadAt: null,
    });
  }

  it('reaches the sender', async () => {
    const { sender, threadId, markRead } = await createUnreadThread();

    await markRead(2);

    expect(await sender.socket.waitForEvent('dm.read')).toMatchObject({
      reader: 'partner',
      sequence: 2,
    });
    expect(await getThread(sender, threadId)).toMatchObject({
      partnerReadSequence: 2,
      partnerReadAt: server.clock.now().toISOString(),
    });
  });

  it.each(['sender', 'recipient'] as const)(
    'is withheld when the %s turned them off',
    async (role) => {
      const thread = await createUnreadThread();
      await thread[role].patch('/me/profile', { sendsReadReceipts: false });

      await thread.markRead(2);

      await expectNoReceipt(thread.sender, thread.threadId);
    },
  );

  it('is not disclosed afterwards by turning them on', async () => {
    const { sender, threadId, markRead } = await createUnreadThread();
    await sender.patch('/me/profile', { sendsReadReceipts: false });
    await markRead(2);

    await sender.patch('/me/profile', { sendsReadReceipts: true });

    await expectNoReceipt(sender, threadId);
  });

  it('is withheld for a request', async () => {
    const { sender, threadId, markRead } = await createUnreadThread(createStrangerThread);

    await markRead(2);

    await expectNoReceipt(sender, threadId);
  });

  it('is withheld after a block', async () => {
    const { sender, recipient, threadId, markRead } = await createUnreadThread();
    await recipient.post(`/users/${sender.id}/block`);

    await markRead(2);

    await expectNoReceipt(sender, threadId);
  });
});

describe('a message request', () => {
  it('is listed and counted apart, only for its recipient', async () => {
    const { sender, recipient, threadId } = await createUnreadThread(createStrangerThread);

    expect(await listThreadIds(recipient, 'requests')).toEqual([threadId]);
    expect(await listThreadIds(recipient, 'all')).toEqual([]);
    expect(await listThreadIds(recipient, 'unread')).toEqual([]);
    expect(await getUnreadSummary(recipient)).toEqual({ unreadCount: 0, requestCount: 1 });
    expect(await listThreadIds(sender)).toEqual([threadId]);
  });

  it('goes to whoever did not send the first message', async () => {
    const { sender: creator, recipient: author, threadId } = await createStrangerThread(server);

    await sendDirectMessage(author, threadId, 'Hello');

    expect(await listThreadIds(creator, 'requests')).toEqual([threadId]);
    expect(await listThreadIds(author, 'requests')).toEqual([]);
  });

  it('moves to the inbox when accepted', async () => {
    const { recipient, threadId } = await createUnreadThread(createStrangerThread);

    await recipient.post(`/threads/${threadId}/accept`);

    expect(await getUnreadSummary(recipient)).toEqual({ unreadCount: 1, requestCount: 0 });
  });

  it('moves to the inbox when answered', async () => {
    const { recipient, threadId } = await createUnreadThread(createStrangerThread);

    await sendDirectMessage(recipient, threadId, 'Hi');

    expect(await listThreadIds(recipient)).toEqual([threadId]);
  });

  it('cannot be accepted by its sender', async () => {
    const { sender, recipient, threadId } = await createUnreadThread(createStrangerThread);

    await sender.post(`/threads/${threadId}/accept`);

    expect(await listThreadIds(recipient, 'requests')).toEqual([threadId]);
  });
});
