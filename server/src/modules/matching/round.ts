import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { v7 as createTimeOrderedId } from 'uuid';
import { addSeconds } from '../../clock.js';
import type { Context } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { lockUsers } from '../../db/locks.js';
import type { Sweep } from '../../jobs/sweep.js';
import { publishEvents, type UserEvent } from '../../realtime/publish.js';
import { createAliasPair } from '../people/pseudonyms.js';
import { enqueueSessionPushes } from '../push/session-pushes.js';
import { generatePairs, type Exclusion } from './matcher.js';
import {
  insertSessions,
  loadBlockedPairs,
  loadExclusions,
  loadSearchers,
  lockOpenRequests,
  tryLockRound,
  type NewSession,
  type SearchingRequest,
} from './queries.js';
import { toRequestEvent } from './service.js';

/** A pair waits until its older request has this age, so that a better partner can still arrive. */
const MINIMUM_WAIT_SECONDS = 5;

/** The longest time that the matcher holds the event loop. */
const SLICE_DURATION_MS = 8;

/** Serializing more pairs than this at once would hold the event loop too long. */
const WRITE_BATCH_SIZE = 1000;

type Pair = [SearchingRequest, SearchingRequest];

function hasWaited({ createdAt }: SearchingRequest, now: Date): boolean {
  return addSeconds(createdAt, MINIMUM_WAIT_SECONDS) <= now;
}

/** Pairs `searchers`, given longest wait first, and returns the pairs to commit at `now`. */
export async function computeDuePairs(
  searchers: readonly SearchingRequest[],
  exclusions: readonly Exclusion[],
  now: Date,
): Promise<Pair[]> {
  const pairs: Pair[] = [];
  let sliceStartMs = performance.now();
  for (const pair of generatePairs(searchers, exclusions)) {
    if (hasWaited(pair[0], now)) pairs.push(pair);
    if (performance.now() - sliceStartMs < SLICE_DURATION_MS) continue;
    await yieldToEventLoop();
    sliceStartMs = performance.now();
  }
  return pairs;
}

/** Locks the pairs' users, and keeps the pairs that nothing has invalidated since they were read. */
async function lockValidPairs({ clock }: Context, transaction: Transaction, pairs: Pair[]) {
  const userIds = pairs.flat().map(({ userId }) => userId);
  const users = await lockUsers(transaction, userIds);
  const now = clock.now();
  const activeUserIds = new Set(users.flatMap(({ id, status }) => (status === 'active' ? id : [])));
  const openRequestIds = await lockOpenRequests(transaction, userIds, now);
  // A block is the only exclusion that can be new: a session would have closed the request.
  const blockedPairs = await loadBlockedPairs(transaction, userIds);
  const blockKeys = new Set(blockedPairs.map((pair) => pair.join()));

  const isValid = (request: SearchingRequest, partner: SearchingRequest) =>
    activeUserIds.has(request.userId) &&
    openRequestIds.has(request.id) &&
    !blockKeys.has([request.userId, partner.userId].join());
  return pairs.filter(([first, second]) => isValid(first, second) && isValid(second, first));
}

function createSession([first, second]: Pair): NewSession {
  return {
    // Consecutive ids keep the inserts into three primary keys on few index pages.
    id: createTimeOrderedId(),
    userIds: [first.userId, second.userId],
    aliases: createAliasPair(),
    commonInterestIds: first.interestIds.filter((id) => second.interestIds.includes(id)),
  };
}

/** Creates a session for each pair, and tells both users. */
async function storeMatches(context: Context, transaction: Transaction, pairs: Pair[]) {
  const now = context.clock.now();
  const matches = pairs.map((pair) => ({ pair, session: createSession(pair) }));
  const requests = matches.flatMap(({ pair, session }) =>
    pair.map(({ id, userId, createdAt }) => ({
      id,
      userId,
      createdAt,
      state: 'matched' as const,
      sessionId: session.id,
    })),
  );
  const sessions = matches.map(({ session }) => session);
  await insertSessions(transaction, sessions, now);
  await enqueueSessionPushes(transaction, {
    kind: 'match',
    sessionIds: sessions.map(({ id }) => id),
  });
  await publishEvents(
    transaction,
    requests.flatMap((request): UserEvent[] => [
      toRequestEvent(request),
      { userId: request.userId, event: { type: 'match.found', sessionId: request.sessionId } },
    ]),
  );
  for (const { createdAt } of requests) {
    context.metrics.searchWaitSeconds.observe((now.getTime() - createdAt.getTime()) / 1000);
  }
}

/** Matches those of `pairs` that are still valid. */
export async function commitPairs(context: Context, transaction: Transaction, pairs: Pair[]) {
  const validPairs = await lockValidPairs(context, transaction, pairs);
  for (let index = 0; index < validPairs.length; index += WRITE_BATCH_SIZE) {
    await storeMatches(context, transaction, validPairs.slice(index, index + WRITE_BATCH_SIZE));
  }
}

/** Returns whether any pair was due. */
async function matchSearchers(context: Context, transaction: Transaction): Promise<boolean> {
  const now = context.clock.now();
  const searchers = await loadSearchers(transaction, now);
  if (searchers.length < 2 || !searchers.some((searcher) => hasWaited(searcher, now))) return false;

  const userIds = searchers.map(({ userId }) => userId);
  const exclusions = await loadExclusions(transaction, userIds, now);
  const pairs = await computeDuePairs(searchers, exclusions, now);
  if (pairs.length === 0) return false;
  await commitPairs(context, transaction, pairs);
  return true;
}

/** Pairs all current searchers, unless another process is doing so. */
export async function runMatchingRound(context: Context): Promise<void> {
  const recordDuration = context.metrics.matchingRoundSeconds.startTimer();
  const hasPairs = await context.db
    .transaction()
    .execute(
      async (transaction) =>
        (await tryLockRound(transaction)) && matchSearchers(context, transaction),
    );
  if (hasPairs) recordDuration();
}

export const matchingSweep: Sweep = { name: 'matching', intervalMs: 1000, run: runMatchingRound };
