import { expect, it } from 'vitest';
import { flushEvents, type ConnectedMember } from '../support/members.js';
import {
  advanceSession,
  answerIcebreaker,
  castVote,
  createSession,
  fetchSession,
  type TestSession,
} from '../support/sessions.js';
import { setUpTestServer } from '../support/test-server.js';

const server = await setUpTestServer();

type ConnectedSession = TestSession<ConnectedMember>;
type Ending = (session: ConnectedSession) => Promise<unknown>;

/** The ways in which the partner, `second`, ends a session during the reveal prompt. */
const PARTNER_ENDINGS: Record<string, Ending> = {
  'a decline': ({ second, sessionId }) => castVote(second, sessionId, false),
  'a leave': ({ second, sessionId }) => second.post(`/sessions/${sessionId}/leave`),
  'a block': ({ second, sessionId }) => second.post(`/sessions/${sessionId}/block`),
  'a timeout': () => server.advanceTime(120),
  'a deletion': ({ second }) => second.delete('/me'),
};

const OWN_ENDINGS: Record<string, Ending> = {
  "the partner's lone Yes": ({ second, sessionId }) => castVote(second, sessionId, true),
  'an own block': ({ first, sessionId }) => first.post(`/sessions/${sessionId}/block`),
  'an own report with a block': ({ first, sessionId }) =>
    first.post('/reports', {
      targetType: 'session',
      targetId: sessionId,
      reason: 'harassment',
      block: true,
    }),
};

/** Uses every feature of a session, up to the reveal prompt. */
async function runSessionUntilPrompt(): Promise<ConnectedSession> {
  const session = await createSession(server, 'active');
  const { first, second, sessionId } = session;
  await second.patch('/me/profile', { isAnonymous: false });
  second.socket.send({ type: 'typing', sessionId });
  await first.socket.waitForEvent('typing');
  for (const member of [second, first]) {
    // A client's own id for a message could itself identify its user.
    await member.socket.sendMessage({ sessionId, body: 'Hello', clientMessageId: member.id });
    await answerIcebreaker(member, sessionId, true);
    await member.put(`/sessions/${sessionId}/mute`, { isMuted: true });
  }
  await advanceSession(server, session, 'revealPending');
  await fetchSession(first, sessionId);
  return session;
}

/** Everything that `first` can learn about how the session ended, without its random values. */
async function observeEnding(endSession: Ending) {
  const session = await createSession(server, 'revealPending');
  const { first, sessionId } = session;
  await castVote(first, sessionId, true);
  await flushEvents(server, first);
  const earlierEventCount = first.socket.events.length;
  await endSession(session);
  await flushEvents(server, first);

  const observations = {
    events: first.socket.events.slice(earlierEventCount),
    session: await fetchSession(first, sessionId),
    recentSessions: await first.get('/sessions'),
    status: await first.get('/match-status'),
    changedVote: await castVote(first, sessionId, false),
    messageReply: await first.socket.sendMessage({ sessionId, body: 'Hi', clientMessageId: 'a' }),
  };
  return JSON.stringify(observations, (key, value: unknown) =>
    /^(id|sessionId|serverTime|\w+At|\w+Alias)$/.test(key) ? value !== null : value,
  );
}

it.each(Object.entries({ ...PARTNER_ENDINGS, ...OWN_ENDINGS }))(
  "sends none of the partner's identity in any response or event, up to and after %s",
  async (_name, endSession) => {
    const session = await runSessionUntilPrompt();
    const { first, second, sessionId } = session;

    await endSession(session);
    const paths = [
      `/sessions/${sessionId}`,
      '/sessions',
      '/match-status',
      '/me/blocks',
      '/threads',
    ];
    for (const path of paths) expect((await first.get(path)).status).toBe(200);
    await first.post(`/sessions/${sessionId}/answers`, {});
    await first.socket.sendMessage({ sessionId, body: 'Hello?' });
    await flushEvents(server, first);

    const recording = [...first.responseTexts, JSON.stringify(first.socket.events)].join('\n');
    const { id, displayName, email, handle } = second;
    for (const secret of [id, displayName, email, handle]) expect(recording).not.toContain(secret);
    expect(recording).not.toMatch(/endReason|score|senderId|userId/);
  },
);

it('looks the same to the user however the partner ended the session', async () => {
  const observations = new Set<string>();
  for (const endSession of Object.values(PARTNER_ENDINGS)) {
    observations.add(await observeEnding(endSession));
  }

  expect([...observations]).toEqual([expect.stringContaining('session.ended')]);
});

it('does not show whether the partner is online after the session', async () => {
  const { first, sessionId } = await createSession(server, 'ended');

  expect((await fetchSession(first, sessionId)).isPartnerConnected).toBe(false);
});

it('does not link a profile block to an unrevealed session', async () => {
  const { first, second } = await createSession(server, 'ended');

  await first.post(`/users/${second.id}/block`);

  expect((await first.get('/sessions')).body).toMatchObject({ items: [{ isBlockedByMe: false }] });
});
