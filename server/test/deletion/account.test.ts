import { describe, expect, it } from 'vitest';
import { createApiClient } from '../../dev/api-client.js';
import { getInterestId } from '../../dev/members.js';
import { SECONDS_PER_DAY } from '../../src/clock.js';
import { LIMITS } from '../../src/limits.js';
import type { Account } from '../../src/modules/account/schemas.js';
import { CLOSE_CODES } from '../../src/realtime/protocol.js';
import { createMember } from '../support/members.js';
import { createPost, listPostIds } from '../support/posts.js';
import { createModerator, suspendMember } from '../support/safety.js';
import { setUpTestServer } from '../support/test-server.js';
import { createThread, getHistory, getThread, sendDirectMessage } from '../support/threads.js';

const server = await setUpTestServer();

async function signIn(email: string) {
  await server.visitor.post('/auth/email/request', { email });
  const code = server.smtpSink.findCode(email);
  return server.visitor.post<{ token: string; account: Account }>('/auth/email/verify', {
    email,
    code,
  });
}

it('acceptance 11: deletion signs out, hides the posts and shows "Deleted user" at once', async () => {
  const { sender, recipient, threadId } = await createThread(server);
  const post = await createPost(sender);
  await sendDirectMessage(sender, threadId, 'Hello');

  await sender.delete('/me');

  expect((await sender.get('/me')).status).toBe(401);
  expect(await sender.socket.closeCode).toBe(CLOSE_CODES.unauthorized);
  expect(await listPostIds(recipient)).not.toContain(post.id);
  expect((await getThread(recipient, threadId)).partner.name).toBe('Deleted user');
});

it('leaves the partner their own messages in a read-only thread', async () => {
  const { sender, recipient, threadId } = await createThread(server);
  const { id } = await sendDirectMessage(sender, threadId, 'A question');
  await sendDirectMessage(recipient, threadId, 'An answer', { replyToId: id });
  await sendDirectMessage(sender, threadId, 'Thanks');

  await sender.delete('/me');
  await server.runJobs();

  expect((await getHistory(recipient, threadId)).items).toMatchObject([
    { sender: 'partner', body: null },
    { sender: 'me', body: 'An answer', replyTo: { body: null } },
    { sender: 'partner', body: null },
  ]);
  expect(await getThread(recipient, threadId)).toMatchObject({ state: 'deleted', unreadCount: 0 });
  const reply = await recipient.socket.sendMessage({ threadId, body: 'Hello?' });
  expect(reply).toMatchObject({ code: 'thread_read_only' });
});

it('takes the user out of member and follower counts', async () => {
  const interestSlugs = ['poetry', 'jazz', 'ramen'];
  const [ana, ben] = await Promise.all([
    createMember(server, { interestSlugs }),
    createMember(server, { interestSlugs }),
  ]);
  await ana.put(`/users/${ben.id}/follow`);

  await ana.delete('/me');
  await server.runJobs();

  const interest = await ben.get(`/interests/${getInterestId('poetry')}`);
  expect(interest.body).toMatchObject({ memberCount: 1 });
  expect((await ben.get(`/users/${ben.id}`)).body).toMatchObject({ followerCount: 0 });
});

it('lets the address sign up again as a new user', async () => {
  const member = await createMember(server);
  await member.delete('/me');

  const { account } = (await signIn(member.email)).body;

  expect(account.id).not.toBe(member.id);
  expect(account.profile).toBeNull();
});

describe('a suspended user who deletes the account', () => {
  async function createDeletedSuspendedMember() {
    const member = await createMember(server);
    await suspendMember(server, member);
    expect((await member.delete('/me')).status).toBe(204);
    await server.runJobs();
    return member;
  }

  it('is still suspended after signing up again', async () => {
    const { email } = await createDeletedSuspendedMember();

    expect((await signIn(email)).body).toMatchObject({
      code: 'suspended',
      suspension: { reason: 'harassment' },
    });
  });

  it('can sign up once the suspension has ended', async () => {
    const { email } = await createDeletedSuspendedMember();

    server.clock.advance(LIMITS.suspensionDays * SECONDS_PER_DAY);

    expect((await signIn(email)).status).toBe(200);
  });

  it('does not get a lifted suspension back with a later account', async () => {
    const { email } = await createDeletedSuspendedMember();
    const client = createApiClient(server.url, (await signIn(email)).body.token);
    const { id } = await server.context.db
      .selectFrom('users')
      .select('id')
      .where('email', '=', email)
      .executeTakeFirstOrThrow();
    await (await createModerator(server)).delete(`/moderation/suspensions/${id}`);

    await client.delete('/me');

    expect((await signIn(email)).status).toBe(200);
  });
});
