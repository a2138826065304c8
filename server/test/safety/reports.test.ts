import { describe, expect, it } from 'vitest';
import { LIMITS } from '../../src/limits.js';
import { uploadPhoto } from '../support/media.js';
import { createMember } from '../support/members.js';
import { createPost } from '../support/posts.js';
import {
  createModerator,
  createReport,
  createUserReport,
  getReport,
  listBlocks,
  submitReport,
} from '../support/safety.js';
import { setUpTestServer } from '../support/test-server.js';
import { createThread, sendDirectMessage } from '../support/threads.js';

const REPORTS_PER_HOUR = 30;

const server = await setUpTestServer();
const moderator = await createModerator(server);

async function createMessage() {
  const thread = await createThread(server);
  const message = await sendDirectMessage(thread.sender, thread.threadId, 'An insult');
  return { ...thread, target: { targetType: 'message', targetId: message.id } as const };
}

describe('evidence', () => {
  it('keeps an unsent message, its photo and the messages around it', async () => {
    const { sender, recipient, threadId } = await createThread(server);
    const photo = await uploadPhoto(sender);
    await sendDirectMessage(sender, threadId, 'Hello');
    const { id } = await sendDirectMessage(sender, threadId, 'Look', { mediaKey: photo.key });
    await sendDirectMessage(recipient, threadId, 'Stop');
    const reportId = await createReport(server, recipient, { targetType: 'message', targetId: id });

    await sender.delete(`/threads/${threadId}/messages/${id}`);

    expect((await getReport(moderator, reportId)).evidence).toMatchObject([
      { author: 'reported', body: 'Hello', isTarget: false },
      { author: 'reported', body: 'Look', isTarget: true, media: [{ key: photo.key }] },
      { author: 'reporter', body: 'Stop', isTarget: false },
    ]);
  });

  it('keeps a post that its author deletes', async () => {
    const [author, reporter] = await Promise.all([createMember(server), createMember(server)]);
    const { id } = await createPost(author, { body: 'Buy followers' });
    const reportId = await createReport(server, reporter, { targetType: 'post', targetId: id });

    await author.delete(`/posts/${id}`);

    expect(await getReport(moderator, reportId)).toMatchObject({
      reportedPerson: { id: author.id },
      evidence: [{ kind: 'post', body: 'Buy followers' }],
    });
  });

  it('keeps a profile as it was, with the latest direct messages', async () => {
    const profile = { bio: 'A slur', isAnonymous: false };
    const { sender, recipient, threadId } = await createThread(server, profile);
    await sendDirectMessage(sender, threadId, 'Hello');
    const target = { targetType: 'user', targetId: sender.id } as const;
    const reportId = await createReport(server, recipient, target);

    await sender.patch('/me/profile', { bio: 'Kind', displayName: 'Renamed' });

    expect((await getReport(moderator, reportId)).evidence).toMatchObject([
      { kind: 'profile', title: sender.displayName, body: 'A slur' },
      { kind: 'message', body: 'Hello' },
    ]);
  });

  it("does not show an anonymous user's name to the moderator", async () => {
    const member = await createMember(server);

    const report = await getReport(moderator, await createUserReport(server, member));

    expect(JSON.stringify(report)).not.toContain(member.displayName);
  });
});

describe('POST /reports', () => {
  it('blocks the sender when asked to', async () => {
    const { sender, recipient, target } = await createMessage();

    await submitReport(recipient, { ...target, block: true });

    expect(await listBlocks(recipient)).toMatchObject([{ person: { id: sender.id } }]);
  });

  it('accepts a report on a sender who has blocked the reporter', async () => {
    const { sender, recipient, target } = await createMessage();
    await sender.post(`/users/${recipient.id}/block`);

    expect((await submitReport(recipient, target)).status).toBe(204);
  });

  it("rejects a message of someone else's thread", async () => {
    const { target } = await createMessage();

    expect((await submitReport(await createMember(server), target)).status).toBe(404);
  });

  it("rejects the reporter's own message", async () => {
    const { sender, target } = await createMessage();

    expect((await submitReport(sender, target)).status).toBe(404);
  });

  it('rejects a post that a block hides from the reporter', async () => {
    const [author, reporter] = await Promise.all([createMember(server), createMember(server)]);
    const { id } = await createPost(author);
    await author.post(`/users/${reporter.id}/block`);

    expect((await submitReport(reporter, { targetType: 'post', targetId: id })).status).toBe(404);
  });

  it('rejects a note over the limit', async () => {
    const { recipient, target } = await createMessage();
    const note = 'a'.repeat(LIMITS.reportNoteMaxLength + 1);

    expect((await submitReport(recipient, { ...target, note })).body.code).toBe('text_too_long');
  });

  it(`accepts ${REPORTS_PER_HOUR} reports an hour`, async () => {
    const { recipient, target } = await createMessage();
    const statuses = [];
    for (let index = 0; index <= REPORTS_PER_HOUR; index++) {
      statuses.push((await submitReport(recipient, target)).status);
    }

    expect(statuses.slice(-2)).toEqual([204, 429]);
  });
});
