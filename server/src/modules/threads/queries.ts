import { sql } from 'kysely';
import type { Database, Transaction } from '../../db/database.js';
import type { Conversation } from '../../db/locks.js';
import { publishEvents } from '../../realtime/publish.js';

/** SQL condition on `conversations`, in the form that its unique pair index serves. */
export function isThreadOfPair(userId: string, partner: unknown) {
  return sql<boolean>`(
    conversations.kind = 'thread'
    and least(user_a_id, user_b_id) = least(${userId}::uuid, ${partner}::uuid)
    and greatest(user_a_id, user_b_id) = greatest(${userId}::uuid, ${partner}::uuid)
  )`;
}

export async function findThreadId(db: Database, userId: string, partnerId: string) {
  const row = await db
    .selectFrom('conversations')
    .select('id')
    .where(isThreadOfPair(userId, partnerId))
    .executeTakeFirst();
  return row?.id;
}

/** Returns the id of the pair's one thread. The caller holds both users' locks. */
export async function findOrCreateThread(
  transaction: Transaction,
  userId: string,
  partnerId: string,
  now: Date,
): Promise<string> {
  const existingId = await findThreadId(transaction, userId, partnerId);
  if (existingId) return existingId;
  const { id } = await transaction
    .insertInto('conversations')
    .values({ kind: 'thread', userAId: userId, userBId: partnerId, isOpen: true })
    .returning('id')
    .executeTakeFirstOrThrow();
  await transaction
    .insertInto('threads')
    .values({ id, origin: 'follow', createdAt: now })
    .execute();
  await transaction
    .insertInto('threadMembers')
    .values([
      { threadId: id, userId, partnerId },
      { threadId: id, userId: partnerId, partnerId: userId },
    ])
    .execute();
  return id;
}

export function updateMember(transaction: Transaction, threadId: string, userId: string) {
  return transaction
    .updateTable('threadMembers')
    .where('threadId', '=', threadId)
    .where('userId', '=', userId);
}

/** Copies from a session transcript have no client_message_id, and never count as unread. */
export async function recountUnreadMessages(
  transaction: Transaction,
  threadId: string,
  userId: string,
): Promise<void> {
  await updateMember(transaction, threadId, userId)
    .set({
      unreadCount: sql<number>`(
        select count(*) from messages
        where conversation_id = thread_id and sequence > last_read_sequence
          and sender_id = partner_id and client_message_id is not null and not is_unsent
      )`,
    })
    .execute();
}

export function publishThreadUpdates(
  db: Database,
  members: readonly { threadId: string; userId: string }[],
) {
  return publishEvents(
    db,
    members.map(({ threadId, userId }) => ({
      userId,
      event: { type: 'thread.updated', threadId },
    })),
  );
}

export function listMembers({ id, userAId, userBId }: Conversation) {
  return [userAId, userBId].map((userId) => ({ threadId: id, userId }));
}
