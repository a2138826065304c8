import { afterEach, describe, expect, it, vi } from 'vitest';
import { SECONDS_PER_DAY } from '../../src/clock.js';
import { createConnectedMember, createMember, type TestMember } from '../support/members.js';
import {
  arrangeSession,
  createSession,
  fetchMatchStatus,
  fetchSession,
  requestMatch,
} from '../support/sessions.js';
import { setUpTestServer } from '../support/test-server.js';
import { connectSocket } from '../support/test-socket.js';

const server = await setUpTestServer();

// Expires the searches that a test left open.
afterEach(() => server.advanceTime(60));

async function createSearcher(interestSlugs = ['jazz', 'ramen', 'chess']) {
  const member = await createConnectedMember(server, { interestSlugs });
  return { ...member, matchRequest: await requestMatch(member) };
}

async function getLiveSessionId(member: TestMember) {
  return (await fetchMatchStatus(member)).liveSessionId;
}

async function searchForOneRound(...members: TestMember[]): Promise<void> {
  await Promise.all(members.map(requestMatch));
  await server.advanceTime(5);
}

describe('a matching round', () => {
  it('acceptance 2: shows both users a card with exactly their 2 shared interests', async () => {
    const first = await createSearcher(['ramen', 'jazz', 'chess']);
    const second = await createSearcher(['jazz', 'ramen', 'hiking', 'coffee']);

    await server.advanceTime(5);

    for (const member of [first, second]) {
      const { sessionId } = await member.socket.waitForEvent('match.found');
      const session = await fetchSession(member, sessionId);
      expect(session.state).toBe('card');
      expect(session.sharedInterests.map(({ slug }) => slug)).toEqual(['jazz', 'ramen']);
      expect(JSON.stringify(session)).not.toMatch(/Member |photo/);
    }
  });

  it('keeps a pair in the pool until its older request is 5 s old', async () => {
    const first = await createSearcher();
    await server.advanceTime(4);
    await createSearcher();

    await server.advanceTime(0.999);
    expect(await getLiveSessionId(first)).toBeNull();
    await server.advanceTime(0.001);
    expect(await getLiveSessionId(first)).not.toBeNull();
  });

  it('prefers a better fit who arrives later', async () => {
    const first = await createSearcher();
    const worseFit = await createSearcher(['jazz', 'hiking', 'coffee']);
    await server.advanceTime(3);
    const betterFit = await createSearcher();

    await server.advanceTime(2);

    const { sessionId } = await betterFit.socket.waitForEvent('match.found');
    expect(await getLiveSessionId(first)).toBe(sessionId);
    expect(await getLiveSessionId(worseFit)).toBeNull();
  });

  it('excludes a pair for 7 days after a card that they left', async () => {
    const { first, second, sessionId } = await createSession(server, 'card');
    await first.post(`/sessions/${sessionId}/leave`);

    server.clock.advance(7 * SECONDS_PER_DAY - 6);
    await searchForOneRound(first, second);
    expect(await getLiveSessionId(first)).toBeNull();
    await server.advanceTime(1);
    expect(await getLiveSessionId(first)).not.toBeNull();
  });

  it('pairs a user with the next best fit when the best one is blocked', async () => {
    const [first, blocker] = await Promise.all([createMember(server), createMember(server)]);
    const nextBest = await createSearcher(['jazz', 'hiking', 'coffee']);
    await blocker.post(`/users/${first.id}/block`);
    await requestMatch(first);
    server.clock.advance(1);

    await searchForOneRound(blocker);

    const { sessionId } = await nextBest.socket.waitForEvent('match.found');
    expect(await getLiveSessionId(first)).toBe(sessionId);
    expect(await getLiveSessionId(blocker)).toBeNull();
  });

  it('skips a searcher whose connection closed over 10 s ago, until it is back', async () => {
    const absent = await createSearcher();
    await absent.socket.close();
    await vi.waitFor(() =>
      server.context.db
        .selectFrom('socketConnections')
        .select('userId')
        .where('userId', '=', absent.id)
        .where('closedAt', 'is not', null)
        .executeTakeFirstOrThrow(),
    );
    server.clock.advance(11);
    await createSearcher();

    await server.advanceTime(0);
    expect(await getLiveSessionId(absent)).toBeNull();
    await connectSocket(server.url, absent.token);
    await vi.waitFor(async () => {
      await server.advanceTime(0);
      expect(await getLiveSessionId(absent)).not.toBeNull();
    });
  });

  it('fixes the shared interests at match time', async () => {
    const { first, sessionId } = await createSession(server, 'card');
    const { body } = await first.get<{ items: { id: string }[] }>('/interests');

    await first.patch('/me/profile', { interestIds: body.items.slice(-3).map(({ id }) => id) });

    const { sharedInterests } = await fetchSession(first, sessionId);
    expect(sharedInterests.map(({ slug }) => slug)).toEqual(['chess', 'jazz', 'ramen']);
  });
});

describe('a match request', () => {
  it('acceptance 7: expires after 60 s alone', async () => {
    const { socket, matchRequest, ...member } = await createSearcher();

    await server.advanceTime(59.999);
    expect((await fetchMatchStatus(member)).matchRequest?.state).toBe('searching');
    await server.advanceTime(0.001);

    const event = await socket.waitForEvent(
      'match.request',
      (candidate) => candidate.matchRequest.state !== 'searching',
    );
    expect(event.matchRequest).toEqual({ ...matchRequest, state: 'expired' });
  });

  it('reads as expired before the sweep has run', async () => {
    const member = await createSearcher();
    server.clock.advance(60);

    expect((await fetchMatchStatus(member)).matchRequest?.state).toBe('expired');
  });

  it('is replaced by a new one after its time, before the sweep has run', async () => {
    const member = await createSearcher();
    server.clock.advance(60);

    const matchRequest = await requestMatch(member);

    expect(matchRequest.state).toBe('searching');
    expect(matchRequest.id).not.toBe(member.matchRequest.id);
  });

  it('leaves the pool when it is cancelled', async () => {
    const member = await createSearcher();
    const other = await createSearcher();

    const { body } = await member.delete(`/match-requests/${member.matchRequest.id}`);
    await server.advanceTime(5);

    expect(body).toMatchObject({ state: 'cancelled' });
    expect(await getLiveSessionId(other)).toBeNull();
  });

  it("answers 404 to another user's cancellation and keeps both searches", async () => {
    const member = await createSearcher();
    const outsider = await createSearcher();

    const { status } = await outsider.delete(`/match-requests/${member.matchRequest.id}`);

    expect(status).toBe(404);
    expect((await fetchMatchStatus(member)).matchRequest?.state).toBe('searching');
    expect((await fetchMatchStatus(outsider)).matchRequest?.state).toBe('searching');
  });

  it('returns the matched request during a live session', async () => {
    const { first, sessionId } = await createSession(server, 'active');

    expect(await requestMatch(first)).toMatchObject({ state: 'matched', sessionId });
  });

  it('starts a search once the session has timed out, before the sweep has run', async () => {
    const [first, second] = await Promise.all([createMember(server), createMember(server)]);
    await arrangeSession(server, 'revealPending', first, second);
    server.clock.advance(120);

    expect(await requestMatch(first)).toMatchObject({ state: 'searching', sessionId: null });
  });

  it('is null for a user who never searched', async () => {
    const status = await fetchMatchStatus(await createMember(server));

    expect(status).toEqual({ matchRequest: null, liveSessionId: null });
  });
});
