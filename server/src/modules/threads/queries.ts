import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Database, Transaction } from '../../db/database.js';
import { lockConversations, type Conversation } from '../../db/locks.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import { publishEvents } from '../../realtime/publish.js';
import { findPartnerId } from '../messages/service.js';
import { isThreadOfPair } from './policy.js';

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
  const id = randomUUID();
  await sql`
    insert into conversations (id, kind, user_a_id, user_b_id, is_open)
    values (${id}, 'thread', ${userId}, ${partnerId}, true)
  `.execute(transaction);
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

/** Locks a thread for one of its members. Anyone else gets the uniform 404. */
export async function lockThread(transaction: Transaction, threadId: string, userId: string) {
  const [conversation] = await lockConversations(transaction, [threadId]);
  const partnerId = conversation?.kind === 'thread' && findPartnerId(conversation, userId);
  if (!conversation || !partnerId) throw createNotFoundError();
  return { conversation, partnerId };
}

export function assertThreadOpen(conversation: Conversation): void {
  if (!conversation.isOpen) throw new ApiError('thread_read_only', 'The thread is read-only.');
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
