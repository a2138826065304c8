import { sql } from 'kysely';
import type { Transaction } from '../../db/database.js';
import { isAnyOf } from '../../db/expressions.js';
import { lockConversations, type Conversation } from '../../db/locks.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import { findPartnerId } from '../messages/service.js';
import { isBlockedWith } from '../people/visibility.js';
import { listMembers, publishThreadUpdates } from './queries.js';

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

/**
 * Opens or closes the user's thread with `partnerId`, or all of their threads, according to blocks
 * and deletion. Call it after writing those, with the users' locks held.
 */
export async function refreshThreadAccess(
  transaction: Transaction,
  userId: string,
  partnerId?: string,
): Promise<void> {
  const members = await transaction
    .selectFrom('threadMembers')
    .select('threadId')
    .where('userId', '=', userId)
    .where((eb) => eb.and({ partnerId }))
    .execute();
  const threadIds = members.map((member) => member.threadId);
  await lockConversations(transaction, threadIds);
  const conversations = await transaction
    .updateTable('conversations')
    .from('threadMembers')
    .set({
      isOpen: sql<boolean>`not ${isBlockedWith(userId, 'threadMembers.partnerId')} and not exists (
        select from users where users.id in (user_a_id, user_b_id) and status = 'deleted'
      )`,
    })
    .whereRef('threadMembers.threadId', '=', 'conversations.id')
    .where('threadMembers.userId', '=', userId)
    .where(isAnyOf('conversations.id', threadIds))
    .returningAll('conversations')
    .execute();
  await publishThreadUpdates(transaction, conversations.flatMap(listMembers));
}
