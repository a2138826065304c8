import { describe, expect, it } from 'vitest';
import { addSeconds, SECONDS_PER_DAY } from '../../src/clock.js';
import { LIMITS } from '../../src/limits.js';
import { setUserRole } from '../../src/modules/moderation/roles.js';
import { CLOSE_CODES } from '../../src/realtime/protocol.js';
import { uploadPhoto } from '../support/media.js';
import { createConnectedMember, createMember } from '../support/members.js';
import { createPost, listPostIds } from '../support/posts.js';
import {
  createModerator,
  createReport,
  createUserReport,
  getReport,
  listAllItems,
  resolveReport,
  suspendMember,
} from '../support/safety.js';
import { setUpTestServer } from '../support/test-server.js';
import { createThread, getHistory, sendDirectMessage } from '../support/threads.js';

const SUSPENSION_SECONDS = LIMITS.suspensionDays * SECONDS_PER_DAY;

const server = await setUpTestServer();
const moderator = await createModerator(server);

function listLoggedActions(targetUserId: string) {
  return server.context.db
    .selectFrom('moderationActions')
    .select(['moderatorId', 'kind'])
    .where('targetUserId', '=', targetUserId)
    .execute();
}

async function createPostReport() {
  const [author, reporter] = await Promise.all([createMember(server), createMember(server)]);
  const post = await createPost(author);
  const target = { targetType: 'post', targetId: post.id } as const;
  return { author, reporter, post, target, reportId: await createReport(server, reporter, target) };
}

describe('resolving a report', () => {
  it('leaves the content of a dismissed report and logs the action', async () => {
    const { author, reporter, post, reportId } = await createPostReport();

    await resolveReport(moderator, reportId, 'dismiss');

    expect(await listPostIds(reporter)).toContain(post.id);
    expect(await listLoggedActions(author.id)).toEqual([
      { moderatorId: moderator.id, kind: 'dismiss' },
    ]);
  });

  it.each(['removeContent', 'suspendTemporarily'] as const)(
    'removes a post for good with %s',
    async (action) => {
      const { reporter, post, reportId } = await createPostReport();

      await resolveReport(moderator, reportId, action);
      await server.advanceTime(SUSPENSION_SECONDS);

      expect(await listPostIds(reporter)).not.toContain(post.id);
    },
  );

  it('settles the other reports on a removed post, unless their reason differs', async () => {
    const { reporter, target, reportId } = await createPostReport();
    await createReport(server, reporter, target);
    await createReport(server, reporter, { ...target, reason: 'minor' });

    await resolveReport(moderator, reportId, 'removeContent');

    expect((await getReport(moderator, reportId)).otherReports).toMatchObject([
      { reason: 'minor', state: 'open' },
      { reason: 'harassment', state: 'actioned' },
    ]);
  });

  it('removes a message from its thread', async () => {
    const { sender, recipient, threadId } = await createThread(server);
    const { id } = await sendDirectMessage(sender, threadId, 'An insult');
    const reportId = await createReport(server, recipient, { targetType: 'message', targetId: id });

    await resolveReport(moderator, reportId, 'removeContent');

    expect((await getHistory(recipient, threadId)).items).toMatchObject([{ body: null }]);
  });

  it('removes the photo and bio of a profile', async () => {
    const member = await createMember(server, { bio: 'A slur' });
    await member.patch('/me/profile', { photoKey: (await uploadPhoto(member)).key });

    await resolveReport(moderator, await createUserReport(server, member), 'removeContent');

    expect((await member.get('/me')).body).toMatchObject({ profile: { bio: '', photo: null } });
  });

  it('applies one action when two moderators act at once', async () => {
    const otherModerator = await createModerator(server);
    const { author, reportId } = await createPostReport();

    const responses = await Promise.all([
      resolveReport(moderator, reportId, 'dismiss'),
      resolveReport(otherModerator, reportId, 'suspendPermanently'),
    ]);

    expect(responses.map(({ body }) => body.code).sort()).toEqual(['report_resolved', undefined]);
    expect(await listLoggedActions(author.id)).toHaveLength(1);
    expect((await author.get('/me')).status).toBe(responses[0].status === 204 ? 200 : 403);
  });
});

describe('a suspension', () => {
  it('closes the sockets and answers every request with the notice', async () => {
    const member = await createConnectedMember(server);

    await suspendMember(server, member);

    expect(await member.socket.closeCode).toBe(CLOSE_CODES.suspended);
    expect((await member.get('/feed')).body).toMatchObject({
      code: 'suspended',
      suspension: {
        reason: 'harassment',
        endsAt: addSeconds(server.clock.now(), SUSPENSION_SECONDS).toISOString(),
        contact: server.context.config.SUPPORT_EMAIL,
      },
    });
  });

  it('lifts itself after 7 days', async () => {
    const member = await createMember(server);
    await suspendMember(server, member);

    await server.advanceTime(SUSPENSION_SECONDS - 1);
    expect((await moderator.get(`/users/${member.id}`)).status).toBe(404);
    await server.advanceTime(1);
    expect((await moderator.get(`/users/${member.id}`)).status).toBe(200);
  });

  it('stays permanent when a later report leads to 7 days', async () => {
    const member = await createMember(server);
    const laterReportId = await createUserReport(server, member);
    await suspendMember(server, member, 'suspendPermanently');

    await resolveReport(moderator, laterReportId, 'suspendTemporarily');
    await server.advanceTime(SUSPENSION_SECONDS);

    expect((await member.get('/me')).body).toMatchObject({ suspension: { endsAt: null } });
  });

  it('is listed, newest first', async () => {
    const members = await Promise.all([createMember(server), createMember(server)]);
    for (const member of members) await suspendMember(server, member, 'suspendPermanently');

    const suspensions = await listAllItems(moderator, '/moderation/suspensions');

    expect(suspensions.slice(0, 2)).toMatchObject(
      members.toReversed().map(({ id }) => ({ person: { id }, endsAt: null })),
    );
  });

  it('can be lifted, which is logged', async () => {
    const member = await createMember(server);
    await suspendMember(server, member, 'suspendPermanently');

    await moderator.delete(`/moderation/suspensions/${member.id}`);

    expect((await member.get('/me')).status).toBe(200);
    expect(await listLoggedActions(member.id)).toContainEqual({
      moderatorId: moderator.id,
      kind: 'liftSuspension',
    });
  });
});

describe('setUserRole', () => {
  it('grants the role by address and revokes it by id', async () => {
    const member = await createMember(server);

    await setUserRole(server.context.db, member.email.toUpperCase(), 'moderator');
    expect((await member.get('/moderation/reports')).status).toBe(200);
    await setUserRole(server.context.db, member.id, 'member');
    expect((await member.get('/moderation/reports')).status).toBe(403);
  });

  it('names an address that has no user', async () => {
    await expect(setUserRole(server.context.db, 'no@example.com', 'moderator')).rejects.toThrow(
      'no@example.com',
    );
  });
});
