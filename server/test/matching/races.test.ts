import { afterEach, expect, it } from 'vitest';
import type { Transaction } from '../../src/db/database.js';
import { lockUsers } from '../../src/db/locks.js';
import { runMatchingRound } from '../../src/modules/matching/round.js';
import { runInLockOrder } from '../support/lock-order.js';
import { createConnectedMember, createMember, type TestMember } from '../support/members.js';
import { fetchMatchStatus, requestMatch } from '../support/sessions.js';
import { setUpTestServer } from '../support/test-server.js';
import { connectSocket } from '../support/test-socket.js';

const server = await setUpTestServer();

// Expires the searches that a test left open.
afterEach(() => server.advanceTime(60));

const runRound = () => runMatchingRound(server.context);

/** Two searchers whom the next round pairs. `first` has the lower id, so it is locked first. */
async function createDuePair() {
  const [one, other] = await Promise.all([createMember(server), createMember(server)]);
  const [first, second] = one.id < other.id ? [one, other] : [other, one];
  const [{ id }] = await Promise.all([requestMatch(first), requestMatch(second)]);
  server.clock.advance(5);
  return {
    first,
    second,
    lockFirst: (transaction: Transaction) => lockUsers(transaction, [first.id]),
    cancelFirst: () => first.delete(`/match-requests/${id}`),
  };
}

async function expectStillSearching(member: TestMember): Promise<void> {
  expect(await fetchMatchStatus(member)).toMatchObject({
    matchRequest: { state: 'searching' },
    liveSessionId: null,
  });
}

it('creates one request for simultaneous taps, and shows it on both devices', async () => {
  const member = await createConnectedMember(server);
  const otherDevice = await connectSocket(server.url, member.token);

  const requests = await Promise.all([1, 2, 3].map(() => requestMatch(member)));

  expect(new Set(requests.map(({ id }) => id)).size).toBe(1);
  for (const socket of [member.socket, otherDevice]) {
    expect((await socket.waitForEvent('match.request')).matchRequest).toEqual(requests[0]);
  }
});

it('commits no pair when a Cancel precedes the commit', async () => {
  const { second, lockFirst, cancelFirst } = await createDuePair();

  const [cancellation] = await runInLockOrder(server, lockFirst, [cancelFirst, runRound]);

  expect(cancellation).toMatchObject({ body: { state: 'cancelled' } });
  await expectStillSearching(second);
});

it('answers a late Cancel with the match', async () => {
  const { second, lockFirst, cancelFirst } = await createDuePair();

  const [, cancellation] = await runInLockOrder(server, lockFirst, [runRound, cancelFirst]);

  const { liveSessionId } = await fetchMatchStatus(second);
  expect(cancellation).toMatchObject({ body: { state: 'matched', sessionId: liveSessionId } });
});

it('commits no pair whose requests expire during the round', async () => {
  const { first, lockFirst } = await createDuePair();

  await runInLockOrder(server, lockFirst, [runRound], () => server.clock.advance(55));

  expect(await fetchMatchStatus(first)).toMatchObject({
    matchRequest: { state: 'expired' },
    liveSessionId: null,
  });
});

it('commits no pair that is blocked during the round', async () => {
  const { first, second, lockFirst } = await createDuePair();
  const block = () => second.post(`/users/${first.id}/block`);

  await runInLockOrder(server, lockFirst, [block, runRound]);

  await expectStillSearching(first);
});

it('commits no pair with a user who deletes the account during the round', async () => {
  const { first, second, lockFirst } = await createDuePair();

  await runInLockOrder(server, lockFirst, [() => first.delete('/me'), runRound]);

  await expectStillSearching(second);
});

it('commits no pair with a user who is suspended during the round', async () => {
  const { first, second, lockFirst } = await createDuePair();
  const moderator = await createMember(server, { role: 'moderator' });
  await second.post('/reports', { targetType: 'user', targetId: first.id, reason: 'spam' });
  const queue = await moderator.get<{ items: { id: string }[] }>('/moderation/reports');
  const suspendFirst = () =>
    moderator.post(`/moderation/reports/${queue.body.items[0]?.id}/resolution`, {
      action: 'suspendTemporarily',
    });

  await runInLockOrder(server, lockFirst, [suspendFirst, runRound]);

  await expectStillSearching(second);
});

it('puts nobody in two sessions when the rounds of two processes overlap', async () => {
  const otherProcess = await server.startProcess();
  const members = await Promise.all(Array.from({ length: 8 }, () => createMember(server)));
  await Promise.all(members.map(requestMatch));
  server.clock.advance(5);

  const contexts = [server.context, otherProcess.context];
  await Promise.all([...contexts, ...contexts].map(runMatchingRound)).finally(otherProcess.stop);

  for (const member of members) {
    expect((await member.get<{ items: unknown[] }>('/sessions')).body.items).toHaveLength(1);
  }
});
