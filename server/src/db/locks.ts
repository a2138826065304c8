import { createNotFoundError } from '../errors.js';
import type { Transaction } from './database.js';
import { isAnyOf } from './expressions.js';

// Lock order, which rules out deadlocks: users, then conversations, each in id order.

/**
 * Serializes changes to who may meet or message whom: match requests and their commit, reveal
 * votes, new threads, follows, blocks, suspension and deletion.
 */
export function lockUsers(transaction: Transaction, userIds: readonly string[]) {
  return transaction
    .selectFrom('users')
    .select(['id', 'status'])
    .where(isAnyOf('id', userIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Throws the uniform 404 for a user who was suspended or deleted after their token was checked. */
export async function lockActiveUser(transaction: Transaction, userId: string): Promise<void> {
  const [user] = await lockUsers(transaction, [userId]);
  if (user?.status !== 'active') throw createNotFoundError();
}

/** Serializes every change to a session or thread, to its members' rows and to its messages. */
export function lockConversations(transaction: Transaction, conversationIds: readonly string[]) {
  return transaction
    .selectFrom('conversations')
    .selectAll()
    .where(isAnyOf('id', conversationIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export type Conversation = Awaited<ReturnType<typeof lockConversations>>[number];
