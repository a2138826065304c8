import type { Context } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { createNotFoundError } from '../../errors.js';
import { decodeCursor, isBeforeKeyset, toPage } from '../../http/pagination.js';
import type { Sweep } from '../../jobs/sweep.js';
import { LIMITS } from '../../limits.js';
import { publishDisconnect } from '../../realtime/publish.js';
import { hashAuthId } from '../auth/service.js';
import { cancelSearch } from '../matching/service.js';
import { loadPersons } from '../people/person.js';
import { lockSessionAndThreads } from '../safety/conversation-locks.js';
import { endLiveSession } from '../sessions/lifecycle.js';

const EXPIRY_INTERVAL_MS = 10_000;

export const NO_SUSPENSION = {
  suspendedAt: null,
  suspendedUntil: null,
  suspensionReason: null,
};

/** Ends the user's search, live session and sockets. The caller holds the user's lock. */
export async function endUserActivity(
  context: Context,
  transaction: Transaction,
  userId: string,
  closeReason: 'suspended' | 'unauthorized',
): Promise<void> {
  await cancelSearch(context, transaction, userId);
  await lockSessionAndThreads(transaction, userId);
  await endLiveSession(context, transaction, userId, { reason: 'left' });
  await publishDisconnect(transaction, { userId, reason: closeReason });
}

/** Never shortens a permanent suspension. The caller holds the user's lock. */
export async function suspendUser(
  context: Context,
  transaction: Transaction,
  userId: string,
  suspension: { suspensionReason: string; suspendedUntil: Date | null },
): Promise<void> {
  await transaction
    .updateTable('users')
    .set({ status: 'suspended', suspendedAt: context.clock.now(), ...suspension })
    .where('id', '=', userId)
    .where((eb) => eb('status', '=', 'active').or('suspendedUntil', 'is not', null))
    .execute();
  await endUserActivity(context, transaction, userId, 'suspended');
}

export function liftSuspension(context: Context, moderatorId: string, userId: string) {
  return context.db.transaction().execute(async (transaction) => {
    const { authId } = await transaction
      .updateTable('users')
      .set({ status: 'active', ...NO_SUSPENSION })
      .where('id', '=', userId)
      .where('status', '=', 'suspended')
      .returning('authId')
      .$narrowType<{ authId: string }>()
      .executeTakeFirstOrThrow(createNotFoundError);
    await transaction
      .deleteFrom('suspensionHolds')
      .where('authIdHash', '=', hashAuthId(context, authId))
      .execute();
    await transaction
      .insertInto('moderationActions')
      .values({
        moderatorId,
        targetUserId: userId,
        kind: 'liftSuspension',
        createdAt: context.clock.now(),
      })
      .execute();
  });
}

export async function listSuspensions(
  context: Context,
  moderatorId: string,
  cursor: string | undefined,
) {
  const users = await context.db
    .selectFrom('users')
    .select(['id', 'suspendedAt', 'suspendedUntil', 'suspensionReason'])
    .where('status', '=', 'suspended')
    .where(isBeforeKeyset('suspendedAt', 'id', decodeCursor(cursor)))
    .orderBy('suspendedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(LIMITS.pageSize + 1)
    .$narrowType<{ suspendedAt: Date; suspensionReason: string }>()
    .execute();
  const { rows, nextCursor } = toPage(users, LIMITS.pageSize, ({ suspendedAt, id }) => ({
    time: suspendedAt,
    id,
  }));
  const userIds = rows.map((row) => row.id);
  const getPerson = await loadPersons(context, moderatorId, userIds, 'public');
  const items = rows.map((row) => ({
    person: getPerson(row.id),
    reason: row.suspensionReason,
    endsAt: row.suspendedUntil?.toISOString() ?? null,
  }));
  return { items, nextCursor };
}

export const suspensionExpirySweep: Sweep = {
  name: 'suspensionExpiry',
  intervalMs: EXPIRY_INTERVAL_MS,
  async run({ db, clock }) {
    const expiredUserIds = db
      .selectFrom('users')
      .select('id')
      .where('status', '=', 'suspended')
      .where('suspendedUntil', '<=', clock.now())
      .forNoKeyUpdate()
      .skipLocked();
    await db
      .updateTable('users')
      .set({ status: 'active', ...NO_SUSPENSION })
      .where('id', 'in', expiredUserIds)
      .execute();
  },
};
