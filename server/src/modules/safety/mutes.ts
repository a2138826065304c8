import { sql } from 'kysely';
import type { Context } from '../../context.js';
import { decodeCursor, isBeforeKeyset, toPage } from '../../http/pagination.js';
import { LIMITS } from '../../limits.js';
import { loadPersons } from '../people/person.js';
import { resolveTargetUserId } from './targets.js';

export async function createMute({ db, clock }: Context, ownerId: string, userId: string) {
  const now = clock.now();
  const targetId = await resolveTargetUserId(db, ownerId, { type: 'user', id: userId }, now);
  await db
    .insertInto('mutes')
    .values({ ownerId, targetId, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteMute({ db }: Context, ownerId: string, targetId: string) {
  await db
    .deleteFrom('mutes')
    .where('ownerId', '=', ownerId)
    .where('targetId', '=', targetId)
    .execute();
}

export async function listMutes(context: Context, ownerId: string, cursor: string | undefined) {
  const keyset = decodeCursor(cursor);
  // A session block leaves the list unchanged: a vanishing row would identify the partner.
  const isBlockedByProfile = sql<boolean>`exists (
    select from blocks
    where blocks.owner_id = mutes.target_id and blocks.target_id = ${ownerId} and session_id is null
  )`;
  const mutes = await context.db
    .selectFrom('mutes')
    .select(['targetId', 'createdAt'])
    .where('ownerId', '=', ownerId)
    .where((eb) => eb.not(isBlockedByProfile))
    .where(isBeforeKeyset('createdAt', 'targetId', keyset))
    .orderBy('createdAt', 'desc')
    .orderBy('targetId', 'desc')
    .limit(LIMITS.pageSize + 1)
    .execute();
  const { rows, nextCursor } = toPage(mutes, LIMITS.pageSize, ({ createdAt, targetId }) => ({
    time: createdAt,
    id: targetId,
  }));
  const getPerson = await loadPersons(
    context,
    ownerId,
    rows.map((row) => row.targetId),
    'personal',
  );
  const items = rows.map(({ targetId, createdAt }) => ({
    person: getPerson(targetId),
    createdAt: createdAt.toISOString(),
  }));
  return { items, nextCursor };
}
