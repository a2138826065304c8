import { sql } from 'kysely';
import type { Database, Transaction } from '../../db/database.js';
import { ApiError } from '../../errors.js';
import { isVisibleTo } from '../people/visibility.js';
import { isThreadOfPair } from './queries.js';

function isFollowerOf(viewerId: string, userColumn: string) {
  return sql<boolean>`exists (
    select from follows as follow
    where follow.follower_id = ${sql.ref(userColumn)} and follow.followee_id = ${viewerId}
  )`;
}

/**
 * SQL condition: the viewer may message the user in `userColumn`, a table-qualified column name.
 * A thread with messages survives a policy change. A reveal always leaves one, so matches pass
 * under every policy.
 */
export function canMessage(viewerId: string, userColumn: string) {
  const recipientId = sql.ref(userColumn);
  return sql<boolean>`(
    ${recipientId} <> ${viewerId} and ${isVisibleTo(viewerId, userColumn)} and (
      exists (
        select from conversations
        where ${isThreadOfPair(viewerId, recipientId)} and last_sequence > 0
      ) or exists (
        select from profiles as recipient
        where recipient.user_id = ${recipientId} and (
          recipient.dm_policy = 'everyone'
          or recipient.dm_policy = 'followsAndMatches' and ${isFollowerOf(viewerId, userColumn)}
        )
      )
    )
  )`;
}

export async function isMessagingAllowed(db: Database, senderId: string, recipientId: string) {
  const row = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', recipientId)
    .where(canMessage(senderId, 'users.id'))
    .executeTakeFirst();
  return row !== undefined;
}

export async function assertMessagingAllowed(db: Database, senderId: string, recipientId: string) {
  if (!(await isMessagingAllowed(db, senderId, recipientId))) {
    throw new ApiError('dm_not_allowed', "The recipient's dmPolicy does not allow a new thread.");
  }
}

/**
 * Runs before the first message of a locked thread. An empty thread grants nothing: the policy
 * of this moment applies, and the thread becomes a request unless its recipient follows the sender.
 */
export async function admitFirstMessage(
  transaction: Transaction,
  threadId: string,
  senderId: string,
  recipientId: string,
): Promise<void> {
  await assertMessagingAllowed(transaction, senderId, recipientId);
  await transaction
    .updateTable('threadMembers')
    .set({
      isRequest: sql<boolean>`user_id = ${recipientId}
        and not ${isFollowerOf(senderId, 'threadMembers.userId')}`,
    })
    .where('threadId', '=', threadId)
    .execute();
}
