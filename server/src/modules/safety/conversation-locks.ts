import type { Transaction } from '../../db/database.js';
import { lockConversations } from '../../db/locks.js';

/**
 * Locks the user's live session and threads, or only those with `partnerId`. Locking them in
 * separate statements could deadlock with a batch of messages.
 */
export async function lockSessionAndThreads(
  transaction: Transaction,
  userId: string,
  partnerId?: string,
): Promise<void> {
  const liveSession = transaction
    .selectFrom('sessionParticipants')
    .select('sessionId as id')
    .where((eb) => eb.and({ userId, partnerId, isLive: true }));
  const rows = await transaction
    .selectFrom('threadMembers')
    .select('threadId as id')
    .where((eb) => eb.and({ userId, partnerId }))
    .unionAll(liveSession)
    .execute();
  await lockConversations(
    transaction,
    rows.map((row) => row.id),
  );
}
