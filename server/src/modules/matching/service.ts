import { addSeconds } from '../../clock.js';
import type { Context } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { lockUsers } from '../../db/locks.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import type { Sweep } from '../../jobs/sweep.js';
import { LIMITS } from '../../limits.js';
import { publishEvents, type UserEvent } from '../../realtime/publish.js';
import { applyDueDeadlinesOfUser } from '../sessions/lifecycle.js';
import { findLiveSession } from '../sessions/queries.js';
import {
  closeRequest,
  expireDueRequests,
  findRequest,
  getExpiryCutoff,
  replaceRequest,
  type MatchRequestRow,
} from './queries.js';
import type { MatchRequest, MatchStatus } from './schemas.js';

function toMatchRequest({ id, state, sessionId, createdAt }: MatchRequestRow): MatchRequest {
  const expiresAt = addSeconds(createdAt, LIMITS.searchTimeoutSeconds).toISOString();
  return { id, state, sessionId, createdAt: createdAt.toISOString(), expiresAt };
}

export function toRequestEvent(row: MatchRequestRow): UserEvent {
  return {
    userId: row.userId,
    event: { type: 'match.request', matchRequest: toMatchRequest(row) },
  };
}

function isOverdue({ state, createdAt }: MatchRequestRow, now: Date): boolean {
  return state === 'searching' && createdAt <= getExpiryCutoff(now);
}

/** Ends the user's search, if any. The caller holds the user's lock. */
export async function cancelSearch({ clock }: Context, transaction: Transaction, userId: string) {
  const rows = await closeRequest(transaction, userId, clock.now());
  await publishEvents(transaction, rows.map(toRequestEvent));
}

/** Starts a search, unless the user is already searching or in a live session. */
export async function requestMatch(context: Context, userId: string): Promise<MatchRequest> {
  await context.rateLimiter.consume('matchRequest', userId);
  await applyDueDeadlinesOfUser(context, userId);
  return context.db.transaction().execute(async (transaction) => {
    const [user] = await lockUsers(transaction, [userId]);
    if (user?.status !== 'active') throw new ApiError('forbidden', 'The account is not active.');
    const now = context.clock.now();
    const latest = await findRequest(transaction, userId);
    const isSearching = latest?.state === 'searching' && !isOverdue(latest, now);
    if (latest && (isSearching || (await findLiveSession(transaction, userId)))) {
      return toMatchRequest(latest);
    }
    const row = await replaceRequest(transaction, userId, now);
    await publishEvents(transaction, [toRequestEvent(row)]);
    return toMatchRequest(row);
  });
}

/** Returns the request's one outcome, which is `matched` if a round committed first. */
export function cancelMatchRequest(context: Context, userId: string, requestId: string) {
  return context.db.transaction().execute(async (transaction) => {
    await lockUsers(transaction, [userId]);
    await cancelSearch(context, transaction, userId);
    const row = await findRequest(transaction, userId);
    // Throwing rolls back the cancellation of a different request.
    if (row?.id !== requestId) throw createNotFoundError();
    return toMatchRequest(row);
  });
}

/** The user's latest request, expired first if its time is up. */
async function findCurrentRequest(context: Context, userId: string) {
  const row = await findRequest(context.db, userId);
  if (!row || !isOverdue(row, context.clock.now())) return row;
  return context.db.transaction().execute(async (transaction) => {
    // The lock waits for a round that may be committing this request.
    await lockUsers(transaction, [userId]);
    const lockedRow = await findRequest(transaction, userId);
    if (lockedRow?.id === row.id) await cancelSearch(context, transaction, userId);
    return findRequest(transaction, userId);
  });
}

export async function getMatchStatus(context: Context, userId: string): Promise<MatchStatus> {
  await applyDueDeadlinesOfUser(context, userId);
  const row = await findCurrentRequest(context, userId);
  const session = row?.sessionId ? await findLiveSession(context.db, userId) : undefined;
  return { matchRequest: row ? toMatchRequest(row) : null, liveSessionId: session?.id ?? null };
}

export const requestExpirySweep: Sweep = {
  name: 'matchRequestExpiry',
  intervalMs: 500,
  run: ({ db, clock }) =>
    db.transaction().execute(async (transaction) => {
      const rows = await expireDueRequests(transaction, clock.now());
      await publishEvents(transaction, rows.map(toRequestEvent));
    }),
};
