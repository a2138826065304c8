import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { isAnyOf } from '../../db/expressions.js';
import { lockConversations, lockUsers } from '../../db/locks.js';
import { defineJob } from '../../jobs/job.js';
import { idSchema } from '../../validation.js';
import { ERASED_MESSAGE_FIELDS } from '../messages/queries.js';
import { listMembers, publishThreadUpdates } from '../threads/queries.js';
import { eraseMedia } from './media-erasure.js';

type ErasureStep = (transaction: Transaction, userId: string) => Promise<void>;

/** Empties the user's messages, and removes their reactions and ice-breaker answers. */
const eraseMessages: ErasureStep = async (transaction, userId) => {
  const rows = await transaction
    .selectFrom('conversations')
    .select('id')
    .where(sql<boolean>`${userId} in (user_a_id, user_b_id)`)
    .execute();
  const conversationIds = rows.map((row) => row.id);
  const conversations = await lockConversations(transaction, conversationIds);
  const updateMessages = transaction
    .updateTable('messages')
    .where(isAnyOf('conversationId', conversationIds));

  await updateMessages
    .set({ ...ERASED_MESSAGE_FIELDS, clientMessageId: null })
    .where('senderId', '=', userId)
    .execute();
  await updateMessages
    .set({ reactions: sql`reactions - ${userId}::text` })
    .where('reactions', 'is not', null)
    .execute();
  await updateMessages
    .set({ details: sql`details #- array['answers', ${userId}]` })
    .where('kind', '=', 'icebreaker')
    .execute();

  const threads = conversations.filter((conversation) => conversation.kind === 'thread');
  await transaction
    .updateTable('threadMembers')
    .set({ unreadCount: 0, pushDueAt: null })
    .where(isAnyOf('threadId', conversationIds))
    .execute();
  await publishThreadUpdates(transaction, threads.flatMap(listMembers));
};

/** The user's reports on others stay open, without the user's note and messages. */
const eraseReports: ErasureStep = async (transaction, userId) => {
  await transaction.deleteFrom('reports').where('targetUserId', '=', userId).execute();
  await transaction.deleteFrom('reportEvidence').where('authorId', '=', userId).execute();
  await transaction
    .updateTable('reports')
    .set({ note: null })
    .where('reporterId', '=', userId)
    .execute();
};

/** Each deleted follow updates two users' counts, so their locks are taken first, in order. */
const eraseFollows: ErasureStep = async (transaction, userId) => {
  const involvesUser = sql<boolean>`(follower_id = ${userId} or followee_id = ${userId})`;
  const follows = await transaction
    .selectFrom('follows')
    .select(['followerId', 'followeeId'])
    .where(involvesUser)
    .execute();
  await lockUsers(
    transaction,
    follows.flatMap((follow) => [follow.followerId, follow.followeeId]),
  );
  await transaction.deleteFrom('follows').where(involvesUser).execute();
};

const eraseMutesAndBlocks: ErasureStep = async (transaction, userId) => {
  await transaction
    .deleteFrom('mutes')
    .where((eb) => eb('ownerId', '=', userId).or('targetId', '=', userId))
    .execute();
  // Session blocks on the user stay: an alias that vanished with a profile would link the two.
  await transaction
    .deleteFrom('blocks')
    .where((eb) =>
      eb('ownerId', '=', userId).or(eb('targetId', '=', userId).and('sessionId', 'is', null)),
    )
    .execute();
};

const eraseProfileAndPosts: ErasureStep = async (transaction, userId) => {
  await transaction.deleteFrom('posts').where('authorId', '=', userId).execute();
  await transaction.deleteFrom('matchRequests').where('userId', '=', userId).execute();
  await transaction.deleteFrom('profiles').where('userId', '=', userId).execute();
};

const ERASURE_STEPS = [
  eraseMessages,
  eraseReports,
  eraseFollows,
  eraseMutesAndBlocks,
  eraseProfileAndPosts,
];

/** Each step commits on its own and is idempotent, so a retry resumes an interrupted erasure. */
async function eraseUser(context: Context, userId: string): Promise<void> {
  for (const step of ERASURE_STEPS) {
    await context.db.transaction().execute((transaction) => step(transaction, userId));
  }
  await eraseMedia(context, sql<boolean>`owner_id = ${userId}`);
}

export const eraseUserJob = defineJob({
  name: 'eraseUser',
  payloadSchema: z.object({ userId: idSchema }),
  run: (context, { userId }) => eraseUser(context, userId),
});
