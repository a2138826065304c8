import { sql, type Updateable } from 'kysely';
import type { Context } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { lockUsers } from '../../db/locks.js';
import type { ThreadMembers } from '../../db/schema.generated.js';
import { publishEvents } from '../../realtime/publish.js';
import { loadPersons } from '../people/person.js';
import { assertUserVisible } from '../people/visibility.js';
import { lockThread } from './access.js';
import { assertMessagingAllowed, isMessagingAllowed } from './policy.js';
import {
  findOrCreateThread,
  findThreadId,
  publishThreadUpdates,
  recountUnreadMessages,
  updateMember,
} from './queries.js';
import { exchangesReadReceipts, findPublicHandle, getThread } from './views.js';

/** What the app needs to show a conversation with `partnerId`, whether or not it has begun. */
export async function lookUpThread(context: Context, viewerId: string, partnerId: string) {
  const { db } = context;
  await assertUserVisible(db, viewerId, partnerId);
  const [threadId, canMessage] = await Promise.all([
    findThreadId(db, viewerId, partnerId),
    isMessagingAllowed(db, viewerId, partnerId),
  ]);
  if (threadId) {
    const thread = await getThread(context, viewerId, threadId);
    return { thread, partner: thread.partner, canMessage, myHandle: thread.myHandle };
  }
  const getPerson = await loadPersons(context, viewerId, [partnerId], 'personal');
  const myHandle = await findPublicHandle(db, viewerId);
  return { thread: null, partner: getPerson(partnerId), canMessage, myHandle };
}

export async function openThread(context: Context, viewerId: string, partnerId: string) {
  const { db, rateLimiter, clock } = context;
  if (!(await findThreadId(db, viewerId, partnerId))) await rateLimiter.consume('thread', viewerId);
  const threadId = await db.transaction().execute(async (transaction) => {
    await lockUsers(transaction, [viewerId, partnerId]);
    await assertUserVisible(transaction, viewerId, partnerId);
    await assertMessagingAllowed(transaction, viewerId, partnerId);
    return findOrCreateThread(transaction, viewerId, partnerId, clock.now());
  });
  return getThread(context, viewerId, threadId);
}

/** Changes the viewer's own side of a thread. The partner receives no event. */
export async function updateThread(
  context: Context,
  viewerId: string,
  threadId: string,
  changes: Updateable<ThreadMembers>,
) {
  if (Object.keys(changes).length > 0) {
    await context.db.transaction().execute(async (transaction) => {
      await lockThread(transaction, threadId, viewerId);
      await updateMember(transaction, threadId, viewerId).set(changes).execute();
      await publishThreadUpdates(transaction, [{ threadId, userId: viewerId }]);
    });
  }
  return getThread(context, viewerId, threadId);
}

async function sendReadReceipt(
  transaction: Transaction,
  threadId: string,
  readerId: string,
  now: Date,
): Promise<void> {
  const receipt = await transaction
    .updateTable('threadMembers as member')
    .from('conversations')
    .set((eb) => ({ receiptSequence: eb.ref('lastReadSequence'), receiptAt: now }))
    .where('conversations.id', '=', threadId)
    .where('threadId', '=', threadId)
    .where('userId', '=', readerId)
    .whereRef('receiptSequence', '<', 'lastReadSequence')
    .where('isRequest', '=', false)
    .where(exchangesReadReceipts)
    .returning(['partnerId', 'receiptSequence as sequence'])
    .executeTakeFirst();
  if (!receipt) return;
  const { partnerId, sequence } = receipt;
  await publishEvents(transaction, [
    { userId: partnerId, event: { type: 'dm.read', threadId, reader: 'partner', sequence } },
  ]);
}

/** Advances the viewer's read position. It never moves back, nor past the last message. */
export async function markThreadRead(
  context: Context,
  viewerId: string,
  threadId: string,
  requestedSequence: number,
) {
  await context.db.transaction().execute(async (transaction) => {
    const { conversation } = await lockThread(transaction, threadId, viewerId);
    const clampedSequence = Math.min(requestedSequence, conversation.lastSequence);
    const { sequence } = await updateMember(transaction, threadId, viewerId)
      .set({
        lastReadSequence: sql<number>`greatest(last_read_sequence, ${clampedSequence})`,
        isMarkedUnread: false,
      })
      .returning('lastReadSequence as sequence')
      .executeTakeFirstOrThrow();
    await recountUnreadMessages(transaction, threadId, viewerId);
    await publishEvents(transaction, [
      { userId: viewerId, event: { type: 'dm.read', threadId, reader: 'me', sequence } },
    ]);
    await sendReadReceipt(transaction, threadId, viewerId, context.clock.now());
  });
  return getThread(context, viewerId, threadId);
}
