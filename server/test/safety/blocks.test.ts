import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { LIMITS } from '../../src/limits.js';
import type { Person } from '../../src/modules/people/person.js';
import { createMember, type TestMember } from '../support/members.js';
import { createPost, listPostIds } from '../support/posts.js';
import { listAllItems, listBlocks } from '../support/safety.js';
import { setUpTestServer } from '../support/test-server.js';
import { createThread, getThread, sendDirectMessage } from '../support/threads.js';

const server = await setUpTestServer();
const createPair = () => Promise.all([createMember(server), createMember(server)]);
const blockUser = (owner: TestMember, { id }: { id: string }) => owner.post(`/users/${id}/block`);

async function listPersonIds(member: TestMember, path: string): Promise<string[]> {
  const items = await listAllItems<{ person: Person }>(member, path);
  return items.map((item) => item.person.id);
}

describe('blocking a user', () => {
  it('hides profiles and posts in both directions', async () => {
    const [ana, ben] = await createPair();
    const [anaPost, benPost] = await Promise.all([createPost(ana), createPost(ben)]);

    await blockUser(ana, ben);

    expect((await ana.get(`/users/${ben.id}`)).status).toBe(404);
    expect((await ben.get(`/users/${ana.id}`)).status).toBe(404);
    expect(await listPostIds(ana)).not.toContain(benPost.id);
    expect(await listPostIds(ben)).not.toContain(anaPost.id);
  });

  it('removes the follows in both directions and their counts', async () => {
    const [ana, ben] = await createPair();
    await ana.put(`/users/${ben.id}/follow`);
    await ben.put(`/users/${ana.id}/follow`);

    await blockUser(ana, ben);

    const { body } = await ben.get(`/users/${ben.id}`);
    expect(body).toMatchObject({ followerCount: 0, followingCount: 0 });
  });

  it('makes the thread read-only for both', async () => {
    const { sender, recipient, threadId } = await createThread(server);
    await sendDirectMessage(sender, threadId, 'Hello');

    await blockUser(recipient, sender);

    for (const { socket } of [sender, recipient]) {
      const reply = await socket.sendMessage({ threadId, body: 'Still there?' });
      expect(reply).toMatchObject({ code: 'thread_read_only' });
    }
  });

  it('stores one block when the request is repeated', async () => {
    const [ana, ben] = await createPair();
    await blockUser(ana, ben);

    expect((await blockUser(ana, ben)).status).toBe(204);
    expect(await listBlocks(ana)).toMatchObject([{ person: { name: ben.handle }, alias: null }]);
  });

  it('answers alike for oneself, an unknown id and a stranger who blocked the caller', async () => {
    const [ana, ben] = await createPair();
    await blockUser(ben, ana);

    const responses = await Promise.all(
      [ana, ben, { id: randomUUID() }].map((user) => blockUser(ana, user)),
    );

    expect(responses[0]?.status).toBe(404);
    expect(responses).toEqual([responses[0], responses[0], responses[0]]);
  });

  it('pages the list, newest first', async () => {
    const ana = await createMember(server);
    const blockedIds: string[] = [];
    for (let index = 0; index <= LIMITS.pageSize; index++) {
      const member = await createMember(server);
      server.clock.advance(1);
      await blockUser(ana, member);
      blockedIds.unshift(member.id);
    }

    expect(await listPersonIds(ana, '/me/blocks')).toEqual(blockedIds);
  });
});

describe('unblocking', () => {
  async function createBlockedThread() {
    const thread = await createThread(server);
    await sendDirectMessage(thread.sender, thread.threadId, 'Hello');
    await blockUser(thread.recipient, thread.sender);
    const [block] = await listBlocks(thread.recipient);
    return { ...thread, blockPath: `/me/blocks/${block?.id}` };
  }

  it('reopens the thread', async () => {
    const { sender, recipient, threadId, blockPath } = await createBlockedThread();

    await recipient.delete(blockPath);

    expect((await getThread(sender, threadId)).state).toBe('open');
  });

  it('keeps the thread closed while the other user also blocks', async () => {
    const { sender, recipient, threadId, blockPath } = await createBlockedThread();
    await blockUser(sender, recipient);

    await recipient.delete(blockPath);

    expect((await getThread(recipient, threadId)).state).toBe('unavailable');
  });

  it('is not possible for the blocked user', async () => {
    const { sender, blockPath } = await createBlockedThread();

    expect((await sender.delete(blockPath)).status).toBe(404);
  });
});

describe('muting', () => {
  it("hides the target's posts from the muter only", async () => {
    const [ana, ben] = await createPair();
    const [anaPost, benPost] = await Promise.all([createPost(ana), createPost(ben)]);

    await ana.put(`/users/${ben.id}/mute`);

    expect(await listPostIds(ana)).not.toContain(benPost.id);
    expect(await listPostIds(ben)).toContain(anaPost.id);
    expect(await listPersonIds(ana, '/me/mutes')).toEqual([ben.id]);
  });

  it('is undone by unmuting', async () => {
    const [ana, ben] = await createPair();
    const post = await createPost(ben);
    await ana.put(`/users/${ben.id}/mute`);

    await ana.delete(`/users/${ben.id}/mute`);

    expect(await listPostIds(ana)).toContain(post.id);
    expect(await listPersonIds(ana, '/me/mutes')).toEqual([]);
  });

  it('does not list a user who has blocked the muter', async () => {
    const [ana, ben] = await createPair();
    await ana.put(`/users/${ben.id}/mute`);

    await blockUser(ben, ana);

    expect(await listPersonIds(ana, '/me/mutes')).toEqual([]);
  });
});
