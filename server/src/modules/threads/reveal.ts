import { sql } from 'kysely';
import type { Context } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { createNextMessage, insertMessages } from '../messages/queries.js';
import type { RevealDetails } from '../messages/schemas.js';
import { lockThread } from './access.js';
import { findOrCreateThread, listMembers, publishThreadUpdates } from './queries.js';

/**
 * Continues a mutually revealed session in the pair's thread, and returns the thread's id.
 * The caller holds both users' locks and the session's conversation lock.
 */
export async function appendRevealedSession(
  context: Context,
  transaction: Transaction,
  { sessionId, aliases }: RevealDetails,
): Promise<string> {
  const now = context.clock.now();
  const { userAId, userBId } = await transaction
    .selectFrom('conversations')
    .selectAll()
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow();
  const threadId = await findOrCreateThread(transaction, userAId, userBId, now);
  const { conversation } = await lockThread(transaction, threadId, userAId);

  const transcript = await transaction
    .selectFrom('messages')
    .select(['kind', 'senderId', 'body', 'details', 'isUnsent', 'sentAt'])
    .where('conversationId', '=', sessionId)
    .orderBy('sequence')
    .execute();
  await insertMessages(transaction, [
    ...transcript.map((fields) => createNextMessage(conversation, fields)),
    createNextMessage(conversation, {
      kind: 'reveal',
      details: { sessionId, aliases },
      sentAt: now,
    }),
  ]);

  await transaction
    .updateTable('threads')
    .set({ origin: 'match', sessionId })
    .where('id', '=', threadId)
    .execute();
  await transaction
    .updateTable('threadMembers')
    .set({
      lastMessageAt: now,
      isRequest: false,
      isHidden: false,
      // Direct messages that were unread before the reveal stay unread.
      lastReadSequence: sql<number>`case when unread_count = 0
        then ${conversation.lastSequence} else last_read_sequence end`,
    })
    .where('threadId', '=', threadId)
    .execute();
  await publishThreadUpdates(transaction, listMembers(conversation));
  return threadId;
}
