import { describe, expect, it } from 'vitest';
import type { DmPolicy } from '../../src/db/schema.generated.js';
import type { Thread, ThreadLookup } from '../../src/modules/threads/schemas.js';
import { createConnectedMember, createMember, type ConnectedMember } from '../support/members.js';
import { arrangeSession } from '../support/sessions.js';
import { setUpTestServer } from '../support/test-server.js';
import {
  createStrangerThread,
  createThread,
  getHistory,
  getThread,
  insertFollow,
  listThreadIds,
  openThread,
  sendDirectMessage,
} from '../support/threads.js';

const server = await setUpTestServer();

type Arrange = (sender: ConnectedMember, recipient: ConnectedMember) => Promise<unknown>;

const RELATIONSHIPS = {
  stranger: () => Promise.resolve(),
  follower: (sender, recipient) => insertFollow(server, sender, recipient),
  followee: (sender, recipient) => insertFollow(server, recipient, sender),
  match: (sender, recipient) => arrangeSession(server, 'revealed', sender, recipient),
  correspondent: async (sender, recipient) =>
    sendDirectMessage(sender, await openThread(sender, recipient), 'Hello'),
} satisfies Record<string, Arrange>;

const BLOCKS = {
  nobody: () => Promise.resolve(),
  sender: (sender, recipient) => sender.post(`/users/${recipient.id}/block`),
  recipient: (sender, recipient) => recipient.post(`/users/${sender.id}/block`),
} satisfies Record<string, Arrange>;

const ALLOWED_RELATIONSHIPS: Record<DmPolicy, string[]> = {
  everyone: ['stranger', 'follower', 'followee', 'match', 'correspondent'],
  followsAndMatches: ['followee', 'match', 'correspondent'],
  matchesOnly: ['match', 'correspondent'],
  none: ['match', 'correspondent'],
};

describe.each(Object.entries(RELATIONSHIPS))('a %s', (relationship, arrangeRelationship) => {
  describe.each(Object.entries(BLOCKS))('with a block by %s', (blocker, arrangeBlock) => {
    it('may message exactly under the policies that allow it', async () => {
      const sender = await createConnectedMember(server);
      const recipient = await createConnectedMember(server);
      await arrangeRelationship(sender, recipient);
      await arrangeBlock(sender, recipient);

      for (const [dmPolicy, allowed] of Object.entries(ALLOWED_RELATIONSHIPS)) {
        await recipient.patch('/me/profile', { dmPolicy });
        const lookup = await sender.get<ThreadLookup>(`/users/${recipient.id}/thread`);
        const creation = await sender.post('/threads', { userId: recipient.id });

        const isAllowed = allowed.includes(relationship);
        const expected =
          blocker === 'nobody'
            ? { canMessage: isAllowed, code: isAllowed ? undefined : 'dm_not_allowed' }
            : { canMessage: undefined, code: 'not_found' };
        expect({ canMessage: lookup.body.canMessage, code: creation.body.code }, dmPolicy).toEqual(
          expected,
        );
      }
    });
  });
});

it('acceptance 8: a non-match may not message a user whose policy is nobody new', async () => {
  const viewer = await createMember(server);
  const owner = await createMember(server, { dmPolicy: 'none' });

  const { body } = await viewer.get(`/users/${owner.id}/thread`);

  expect(body).toMatchObject({ thread: null, canMessage: false });
});

it('rejects the first message of an empty thread after a policy change', async () => {
  const { sender, recipient, threadId } = await createStrangerThread(server);
  await recipient.patch('/me/profile', { dmPolicy: 'none' });

  const reply = await sender.socket.sendMessage({ threadId, body: 'Hello' });

  expect(reply).toMatchObject({ type: 'message.error', code: 'dm_not_allowed' });
});

it('accepts messages after a policy change once the thread has begun', async () => {
  const { sender, recipient, threadId } = await createStrangerThread(server);
  await sendDirectMessage(sender, threadId, 'Hello');
  await recipient.patch('/me/profile', { dmPolicy: 'none' });

  expect(await sendDirectMessage(sender, threadId, 'Again')).toMatchObject({ sequence: 2 });
});

it('creates one thread when both users send a first message at once', async () => {
  const first = await createConnectedMember(server);
  const second = await createConnectedMember(server);
  const sendFirstMessage = async (sender: ConnectedMember, recipient: ConnectedMember) => {
    const threadId = await openThread(sender, recipient);
    await sendDirectMessage(sender, threadId, 'Hello');
    return threadId;
  };

  const [threadId, otherThreadId] = await Promise.all([
    sendFirstMessage(first, second),
    sendFirstMessage(second, first),
  ]);

  expect(otherThreadId).toBe(threadId);
  expect((await getHistory(first, threadId)).items).toHaveLength(2);
  expect([await listThreadIds(first), await listThreadIds(second)]).toEqual([
    [threadId],
    [threadId],
  ]);
});

it('refuses a thread with oneself', async () => {
  const member = await createMember(server);

  expect((await member.post('/threads', { userId: member.id })).body.code).toBe('dm_not_allowed');
});

it('limits new threads to 30 an hour, and still opens existing ones', async () => {
  const member = await createMember(server);
  const partners = await Promise.all(Array.from({ length: 30 }, () => createMember(server)));
  for (const partner of partners) await openThread(member, partner);

  const created = await member.post('/threads', { userId: (await createMember(server)).id });
  const reopened = await member.post('/threads', { userId: partners[0]?.id });

  expect([created.status, reopened.status]).toEqual([429, 200]);
});

describe('a block', () => {
  async function createBlockedThread() {
    const thread = await createThread(server);
    const message = await sendDirectMessage(thread.sender, thread.threadId, 'Hello');
    await thread.recipient.post(`/users/${thread.sender.id}/block`);
    return { ...thread, message };
  }

  it('makes the thread read-only in the same way for both', async () => {
    const { sender, recipient, threadId, message } = await createBlockedThread();

    for (const member of [sender, recipient]) {
      await member.socket.waitForEvent('thread.updated');
      const reply = await member.socket.sendMessage({ threadId, body: 'Hello?' });
      const reaction = await member.put(`/threads/${threadId}/messages/${message.id}/reaction`, {
        emoji: '👍',
      });
      expect(reply).toMatchObject({ code: 'thread_read_only' });
      expect(reaction.body.code).toBe('thread_read_only');
      expect(await getThread(member, threadId)).toMatchObject({ state: 'unavailable' });
      expect((await getHistory(member, threadId)).items).toHaveLength(1);
    }
  });

  it('ends when it is lifted', async () => {
    const { sender, recipient, threadId } = await createBlockedThread();
    const blocks = await recipient.get<{ items: { id: string }[] }>('/me/blocks');

    await recipient.delete(`/me/blocks/${blocks.body.items[0]?.id}`);

    expect(await sendDirectMessage(sender, threadId, 'Again')).toMatchObject({ sequence: 2 });
  });
});

describe('an outsider', async () => {
  const { sender, threadId } = await createThread(server);
  const message = await sendDirectMessage(sender, threadId, 'A private sentence');
  const { sender: outsider, threadId: ownThreadId } = await createThread(server);

  it.each([
    ['GET', '', undefined],
    ['PATCH', '', { isHidden: true }],
    ['PATCH', '', {}],
    ['POST', '/accept', {}],
    ['POST', '/read', { sequence: 1 }],
    ['GET', '/messages', undefined],
    ['PUT', '/messages/{messageId}/reaction', { emoji: '👍' }],
    ['DELETE', '/messages/{messageId}', undefined],
  ])('gets 404 from %s /threads/{id}%s', async (method, suffix, body) => {
    const path = `/threads/${threadId}${suffix.replace('{messageId}', message.id)}`;

    expect((await outsider.request<Thread>(method, path, body)).status).toBe(404);
  });

  it('cannot react to a message through a thread of their own', async () => {
    const path = `/threads/${ownThreadId}/messages/${message.id}/reaction`;

    expect((await outsider.put(path, { emoji: '👍' })).status).toBe(404);
  });

  it('cannot send to the thread', async () => {
    const reply = await outsider.socket.sendMessage({ threadId, body: 'Hello' });

    expect(reply).toMatchObject({ code: 'not_found' });
  });

  it('cannot quote one of its messages', async () => {
    const fields = { threadId: ownThreadId, body: 'Hello', replyToId: message.id };

    expect(await outsider.socket.sendMessage(fields)).toMatchObject({ code: 'invalid_input' });
  });

  it('finds none of its messages', async () => {
    const { body } = await outsider.get('/threads/search?query=private');

    expect(body).toEqual({ items: [], nextCursor: null });
  });
});
