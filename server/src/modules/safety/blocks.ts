import type { Context } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { lockUsers } from '../../db/locks.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import { decodeCursor, isBeforeKeyset, toPage } from '../../http/pagination.js';
import { LIMITS } from '../../limits.js';
import { loadPersons } from '../people/person.js';
import { endLiveSession } from '../sessions/lifecycle.js';
import { refreshThreadAccess } from '../threads/access.js';
import { lockSessionAndThreads } from './conversation-locks.js';
import { resolveTargetUserId, type Target } from './targets.js';

/** Read under the users' locks, which a reveal also takes. */
async function findUnrevealedSessionId(transaction: Transaction, target: Target) {
  if (target.type !== 'session') return null;
  const session = await transaction
    .selectFrom('sessions')
    .select('state')
    .where('id', '=', target.id)
    .executeTakeFirstOrThrow();
  return session.state === 'revealed' ? null : target.id;
}

/** Stores a block and applies its effects. The caller holds both users' locks. */
export async function applyBlock(
  context: Context,
  transaction: Transaction,
  ownerId: string,
  targetId: string,
  target: Target,
): Promise<void> {
  const sessionId = await findUnrevealedSessionId(transaction, target);
  await transaction
    .insertInto('blocks')
    .values({ ownerId, targetId, sessionId, createdAt: context.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await transaction
    .deleteFrom('follows')
    .where('followerId', 'in', [ownerId, targetId])
    .where('followeeId', 'in', [ownerId, targetId])
    .execute();
  await lockSessionAndThreads(transaction, ownerId, targetId);
  await endLiveSession(context, transaction, ownerId, { reason: 'blocked', partnerId: targetId });
  await refreshThreadAccess(transaction, ownerId, targetId);
}

export function createBlock(context: Context, ownerId: string, target: Target): Promise<void> {
  return context.db.transaction().execute(async (transaction) => {
    const targetId = await resolveTargetUserId(transaction, ownerId, target, context.clock.now());
    await lockUsers(transaction, [ownerId, targetId]);
    await applyBlock(context, transaction, ownerId, targetId, target);
  });
}

export function deleteBlock({ db }: Context, ownerId: string, blockId: string): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const { targetId, sessionId } = await transaction
      .selectFrom('blocks')
      .select(['targetId', 'sessionId'])
      .where('id', '=', blockId)
      .where('ownerId', '=', ownerId)
      .executeTakeFirstOrThrow(createNotFoundError);
    if (sessionId) {
      throw new ApiError('block_permanent', 'A block made in a session cannot be deleted.');
    }
    await lockUsers(transaction, [ownerId, targetId]);
    await transaction.deleteFrom('blocks').where('id', '=', blockId).execute();
    await refreshThreadAccess(transaction, ownerId, targetId);
  });
}

export async function listBlocks(context: Context, ownerId: string, cursor: string | undefined) {
  const keyset = decodeCursor(cursor);
  const blocks = await context.db
    .selectFrom('blocks')
    .leftJoin('sessionParticipants', (join) =>
      join
        .onRef('sessionParticipants.sessionId', '=', 'blocks.sessionId')
        .onRef('sessionParticipants.userId', '=', 'blocks.targetId'),
    )
    .select(['blocks.id', 'targetId', 'blocks.sessionId', 'alias', 'blocks.createdAt'])
    .where('ownerId', '=', ownerId)
    .where(isBeforeKeyset('blocks.createdAt', 'blocks.id', keyset))
    .orderBy('blocks.createdAt', 'desc')
    .orderBy('blocks.id', 'desc')
    .limit(LIMITS.pageSize + 1)
    .execute();
  const { rows, nextCursor } = toPage(blocks, LIMITS.pageSize, ({ createdAt, id }) => ({
    time: createdAt,
    id,
  }));
  const getPerson = await loadPersons(
    context,
    ownerId,
    rows.map((row) => row.targetId),
    'personal',
  );
  const items = rows.map(({ id, targetId, sessionId, alias, createdAt }) => ({
    id,
    person: sessionId ? null : getPerson(targetId),
    alias,
    createdAt: createdAt.toISOString(),
  }));
  return { items, nextCursor };
}
