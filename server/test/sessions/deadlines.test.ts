import { expect, it } from 'vitest';
import { runSweeps } from '../../dev/run-sweeps.js';
import { lockConversations } from '../../src/db/locks.js';
import { flushEvents } from '../support/members.js';
import {
  castVote,
  createSession,
  fetchMatchStatus,
  fetchSession,
  listIcebreakers,
} from '../support/sessions.js';
import { setUpTestServer } from '../support/test-server.js';
import { connectSocket } from '../support/test-socket.js';

const server = await setUpTestServer();

it('catches up on several deadlines in order and at their original times', async () => {
  const { first, sessionId } = await createSession(server, 'card');
  const matchedAtMs = server.clock.now().getTime();
  await flushEvents(server, first);
  const earlierEventCount = first.socket.events.length;

  await server.advanceTime(1000);

  await first.socket.waitForEvent('reveal.prompt');
  const types = first.socket.events.slice(earlierEventCount).map(({ type }) => type);
  expect(types.filter((type) => type !== 'session.presence')).toEqual([
    'session.start',
    ...Array<string>(4).fill('icebreaker'),
    'reveal.prompt',
  ]);
  const { messages, endsAt, revealEndsAt } = await fetchSession(first, sessionId);
  const times = [...messages.map(({ sentAt }) => sentAt), endsAt, revealEndsAt];
  expect(times.map((time) => (Date.parse(time ?? '') - matchedAtMs) / 1000)).toEqual([
    30, 210, 390, 570, 930, 1050,
  ]);
});

it('applies a due deadline on a read, and tells the partner', async () => {
  const { first, second, sessionId } = await createSession(server, 'active');
  server.clock.advance(900);

  expect((await fetchSession(first, sessionId)).state).toBe('revealPending');
  await second.socket.waitForEvent('reveal.prompt');
});

it('accepts a vote at endsAt, before the sweep has run', async () => {
  const { first, sessionId } = await createSession(server, 'active');
  server.clock.advance(900);

  expect((await castVote(first, sessionId, true)).body).toMatchObject({ myVote: true });
});

it('reports no live session after its timeout, before the sweep has run', async () => {
  const { first } = await createSession(server, 'revealPending');
  server.clock.advance(120);

  expect((await fetchMatchStatus(first)).liveSessionId).toBeNull();
});

it('fires each deadline once when two processes sweep and a user reads', async () => {
  const otherProcess = await server.startProcess();
  const { first, sessionId } = await createSession(server, 'active');
  server.clock.advance(900);

  await Promise.all([
    runSweeps(server.context),
    runSweeps(otherProcess.context),
    fetchSession(first, sessionId),
  ]).finally(otherProcess.stop);

  await flushEvents(server, first);
  expect(first.socket.listEvents('icebreaker')).toHaveLength(4);
  expect(first.socket.listEvents('reveal.prompt')).toHaveLength(1);
});

it('sweeps past a locked session, and returns to it', async () => {
  const locked = await createSession(server, 'active');
  const other = await createSession(server, 'active');

  await server.context.db.transaction().execute(async (transaction) => {
    await lockConversations(transaction, [locked.sessionId]);
    await server.advanceTime(900);
    await other.first.socket.waitForEvent('reveal.prompt');
  });
  await server.advanceTime(0);

  await locked.first.socket.waitForEvent('reveal.prompt');
});

it.each([
  { state: 'card', secondsToPrompt: 930 },
  { state: 'active', secondsToPrompt: 900 },
] as const)(
  'keeps the deadlines and repeats no ice-breaker after a restart in the $state state',
  async ({ state, secondsToPrompt }) => {
    const { first, sessionId } = await createSession(server, state);
    const earlierIcebreakers = listIcebreakers(await fetchSession(first, sessionId));

    server.clock.advance(200);
    await server.restart();
    const socket = await connectSocket(server.url, first.token);
    await server.advanceTime(0);
    await server.advanceTime(secondsToPrompt - 200);

    await socket.waitForEvent('reveal.prompt');
    const session = await fetchSession(first, sessionId);
    const icebreakers = listIcebreakers(session);
    expect(session.endsAt).toBe(server.clock.now().toISOString());
    expect(icebreakers.slice(0, earlierIcebreakers.length)).toEqual(earlierIcebreakers);
    expect(icebreakers.map(({ position }) => position)).toEqual([1, 2, 3, 4]);
    expect(new Set(icebreakers.map(({ question }) => question)).size).toBe(4);
  },
);

it('keeps the vote and its deadline after a restart in the revealPending state', async () => {
  const { first, sessionId } = await createSession(server, 'revealPending');
  const { body: before } = await castVote(first, sessionId, true);

  await server.restart();
  const socket = await connectSocket(server.url, first.token);
  await server.advanceTime(119);

  const { state, myVote, revealEndsAt, messages } = before;
  expect(await fetchSession(first, sessionId)).toMatchObject({
    state,
    myVote,
    revealEndsAt,
    messages,
  });
  await server.advanceTime(1);
  await socket.waitForEvent('session.ended');
});

it.each(['revealed', 'ended'] as const)('stays %s after a restart', async (state) => {
  const { first, sessionId } = await createSession(server, state);
  const { serverTime, ...before } = await fetchSession(first, sessionId);

  await server.restart();
  await server.advanceTime(3600);

  expect(await fetchSession(first, sessionId)).toMatchObject(before);
});
