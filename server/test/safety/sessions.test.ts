import { describe, expect, it } from 'vitest';
import { SECONDS_PER_DAY } from '../../src/clock.js';
import { LIMITS } from '../../src/limits.js';
import { createConnectedMember, createMember } from '../support/members.js';
import {
  createModerator,
  createReport,
  getReport,
  listBlocks,
  resolveReport,
  submitReport,
  suspendMember,
} from '../support/safety.js';
import {
  advanceSession,
  arrangeSession,
  createSession,
  fetchSession,
} from '../support/sessions.js';
import { setUpTestServer } from '../support/test-server.js';
import { getThread } from '../support/threads.js';

const server = await setUpTestServer();
const moderator = await createModerator(server);

const toTarget = (sessionId: string) => ({ targetType: 'session', targetId: sessionId }) as const;

describe('a block made in a session', () => {
  it("acceptance 9: ends the session and rejects the partner's message", async () => {
    const { first, second, sessionId } = await createSession(server, 'active');

    await first.post(`/sessions/${sessionId}/block`);

    await second.socket.waitForEvent('session.ended');
    const reply = await second.socket.sendMessage({ sessionId, body: 'Hello?' });
    expect(reply).toMatchObject({ type: 'message.error', code: 'session_closed' });
  });

  it('is listed by alias, and no response identifies the partner', async () => {
    const { first, second, sessionId } = await createSession(server, 'card');
    const { partnerAlias } = await fetchSession(first, sessionId);

    await submitReport(first, { ...toTarget(sessionId), block: true });

    expect(await listBlocks(first)).toMatchObject([{ alias: partnerAlias, person: null }]);
    for (const identifier of [second.id, second.handle, second.displayName]) {
      expect(first.responseTexts.join()).not.toContain(identifier);
    }
  });

  it('cannot be undone', async () => {
    const { first, sessionId } = await createSession(server, 'ended');
    await first.post(`/sessions/${sessionId}/block`);
    const [block] = await listBlocks(first);

    expect((await first.delete(`/me/blocks/${block?.id}`)).body.code).toBe('block_permanent');
  });

  it('is listed apart from a profile block on the same user, and outlasts it', async () => {
    const { first, second, sessionId } = await createSession(server, 'ended');
    await first.post(`/users/${second.id}/block`);
    server.clock.advance(1);
    await first.post(`/sessions/${sessionId}/block`);
    const [sessionBlock, profileBlock] = await listBlocks(first);

    await first.delete(`/me/blocks/${profileBlock?.id}`);

    expect(profileBlock).toMatchObject({ person: { id: second.id }, alias: null });
    expect(await listBlocks(first)).toEqual([sessionBlock]);
  });

  it("leaves both users' muted lists unchanged", async () => {
    const { first, second, sessionId } = await createSession(server, 'active');
    await first.put(`/users/${second.id}/mute`);
    await second.put(`/users/${first.id}/mute`);
    const listMutes = () => Promise.all([first.get('/me/mutes'), second.get('/me/mutes')]);
    const mutesBefore = await listMutes();

    await first.post(`/sessions/${sessionId}/block`);

    expect(await listMutes()).toEqual(mutesBefore);
  });

  it("stays listed after the partner's account is erased", async () => {
    const { first, second, sessionId } = await createSession(server, 'ended');
    await first.post(`/sessions/${sessionId}/block`);
    const blocksBefore = await listBlocks(first);

    await second.delete('/me');
    await server.runJobs();

    expect(await listBlocks(first)).toEqual(blocksBefore);
  });

  it('is a profile block once the session is revealed', async () => {
    const { first, second, sessionId, threadId } = await createSession(server, 'revealed');

    await first.post(`/sessions/${sessionId}/block`);

    expect(await listBlocks(first)).toMatchObject([{ person: { id: second.id }, alias: null }]);
    expect((await getThread(second, threadId)).state).toBe('unavailable');
  });

  it('shows the partner only if the second Yes commits before it', async () => {
    const { first, second, sessionId } = await createSession(server, 'revealPending');
    await first.post(`/sessions/${sessionId}/reveal`, { reveal: true });

    await Promise.all([
      first.post(`/sessions/${sessionId}/block`),
      second.post(`/sessions/${sessionId}/reveal`, { reveal: true }),
    ]);

    const { state } = await fetchSession(second, sessionId);
    const [block] = await listBlocks(first);
    expect(block?.person !== null).toBe(state === 'revealed');
  });

  it('is refused to someone who was not in the session', async () => {
    const { sessionId } = await createSession(server, 'active');
    const outsider = await createMember(server);

    expect((await outsider.post(`/sessions/${sessionId}/block`)).status).toBe(404);
  });
});

describe('a live session', () => {
  it("ends when one participant blocks the other's profile", async () => {
    const { first, second, sessionId } = await createSession(server, 'active');

    await first.post(`/users/${second.id}/block`);

    expect((await fetchSession(second, sessionId)).state).toBe('ended');
  });

  it('continues when a participant blocks someone else', async () => {
    const { first, sessionId } = await createSession(server, 'active');

    await first.post(`/users/${(await createMember(server)).id}/block`);

    expect((await fetchSession(first, sessionId)).state).toBe('active');
  });

  it('ends when a participant is suspended', async () => {
    const { first, second, sessionId } = await createSession(server, 'active');

    await suspendMember(server, first);

    expect(await second.socket.waitForEvent('session.ended')).toMatchObject({ sessionId });
  });

  it('ends when a participant deletes their account', async () => {
    const { first, second, sessionId } = await createSession(server, 'active');

    await first.delete('/me');

    expect(await second.socket.waitForEvent('session.ended')).toMatchObject({ sessionId });
  });
});

it('a suspension cancels a search', async () => {
  const member = await createConnectedMember(server);
  await member.post('/match-requests');

  await suspendMember(server, member);

  const request = await server.context.db
    .selectFrom('matchRequests')
    .select('state')
    .where('userId', '=', member.id)
    .executeTakeFirst();
  expect(request?.state).toBe('cancelled');
});

describe('a session report', () => {
  it('shows the hidden transcript of an ended session to moderators', async () => {
    const session = await createSession(server, 'active');
    const { first, second, sessionId } = session;
    await second.socket.sendMessage({ sessionId, body: 'An insult' });
    await advanceSession(server, session, 'ended');

    const reportId = await createReport(server, first, toTarget(sessionId));

    const report = await getReport(moderator, reportId);
    expect(report.reportedPerson.id).toBe(second.id);
    expect(report.evidence.slice(0, 2)).toMatchObject([
      { kind: 'icebreaker', author: null },
      { kind: 'message', author: 'reported', body: 'An insult' },
    ]);
  });

  it('holds the transcript of a revealed session, without the direct messages after it', async () => {
    const session = await createSession(server, 'active');
    const { first, second, sessionId } = session;
    await second.socket.sendMessage({ sessionId, body: 'An insult' });
    const { threadId } = await advanceSession(server, session, 'revealed');
    server.clock.advance(1);
    await second.socket.sendMessage({ threadId, body: 'A direct message' });

    const reportId = await createReport(server, first, toTarget(sessionId));

    const { evidence } = await getReport(moderator, reportId);
    expect(evidence.filter(({ kind }) => kind === 'message')).toMatchObject([
      { body: 'An insult' },
    ]);
  });

  it('offers no content removal', async () => {
    const { first, sessionId } = await createSession(server, 'active');
    const reportId = await createReport(server, first, toTarget(sessionId));

    expect((await resolveReport(moderator, reportId, 'removeContent')).status).toBe(422);
  });

  it('is hidden from the moderator who filed it, whose partner is anonymous', async () => {
    const reporter = await createConnectedMember(server, { role: 'moderator' });
    const partner = await createConnectedMember(server);
    const { sessionId } = await arrangeSession(server, 'active', reporter, partner);

    const reportId = await createReport(server, reporter, toTarget(sessionId));

    expect((await getReport(reporter, reportId)).code).toBe('not_found');
  });

  it('gets the usual receipt when the partner has deleted their account', async () => {
    const { first, second, sessionId } = await createSession(server, 'ended');
    await second.delete('/me');

    expect((await submitReport(first, toTarget(sessionId))).status).toBe(204);
  });

  it('is refused 7 days after the session ended', async () => {
    const { first, sessionId } = await createSession(server, 'ended');

    server.clock.advance(LIMITS.recentSessionDays * SECONDS_PER_DAY);

    expect((await submitReport(first, toTarget(sessionId))).status).toBe(404);
  });
});
