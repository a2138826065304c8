import { sql } from 'kysely';
import { addSeconds, SECONDS_PER_HOUR } from '../clock.js';
import type { Context } from '../context.js';
import type { Database } from '../db/database.js';
import { isAnyOf } from '../db/expressions.js';
import type { Sweep } from '../jobs/sweep.js';
import { publishEvents } from './publish.js';

/** SQL condition: the user in `userColumn` has a socket on some process. */
export function isConnected(userColumn: string) {
  return sql<boolean>`exists (
    select from socket_connections
    where socket_connections.user_id = ${sql.ref(userColumn)} and closed_at is null
  )`;
}

/** SQL condition: the user in `userColumn` had sockets, and all of them closed before `cutoff`. */
export function isDisconnectedSince(userColumn: string, cutoff: Date) {
  return sql<boolean>`coalesce((
    select bool_and(closed_at is not null and closed_at < ${cutoff}) from socket_connections
    where socket_connections.user_id = ${sql.ref(userColumn)}
  ), false)`;
}

/** Tells each user's partner in a live session whether that user is connected. */
async function publishPresence(db: Database, userIds: readonly string[]): Promise<void> {
  if (userIds.length === 0) return;
  const rows = await db
    .selectFrom('sessionParticipants')
    .select([
      'sessionId',
      'partnerId',
      isConnected('sessionParticipants.userId').as('isPartnerConnected'),
    ])
    .where(isAnyOf('userId', userIds))
    .where('isLive', '=', true)
    .execute();
  await publishEvents(
    db,
    rows.map(({ partnerId, ...fields }) => ({
      userId: partnerId,
      event: { type: 'session.presence', ...fields },
    })),
  );
}

/** Records whether each of `userIds` now has a socket on this process. */
export async function storePresence(
  context: Context,
  listenerPid: number,
  userIds: readonly string[],
) {
  const { db, sockets, clock } = context;
  const distinctIds = [...new Set(userIds)];
  const now = clock.now();
  await db
    .insertInto('socketConnections')
    .values(
      distinctIds.map((userId) => ({
        userId,
        listenerPid,
        closedAt: sockets.hasUser(userId) ? null : now,
      })),
    )
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'listenerPid'])
        .doUpdateSet((eb) => ({ closedAt: eb.ref('excluded.closedAt') })),
    )
    .execute();
  await publishPresence(db, distinctIds);
}

/** Closes the rows of terminated processes, and deletes old rows, which hold a last-seen time. */
export const presenceSweep: Sweep = {
  name: 'presence',
  intervalMs: 3000,
  async run({ db, clock }) {
    const now = clock.now();
    const closedRows = await db
      .updateTable('socketConnections')
      .set({ closedAt: now })
      .where('closedAt', 'is', null)
      .where('listenerPid', 'not in', sql<number>`(select pid from pg_stat_activity)`)
      .returning('userId')
      .execute();
    await publishPresence(
      db,
      closedRows.map((row) => row.userId),
    );
    await db
      .deleteFrom('socketConnections')
      .where('closedAt', '<', addSeconds(now, -SECONDS_PER_HOUR))
      .execute();
  },
};
