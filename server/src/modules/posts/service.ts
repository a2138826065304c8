import { v7 as createTimeOrderedId } from 'uuid';
import type { Context } from '../../context.js';
import type { Database, Transaction } from '../../db/database.js';
import { lockActiveUser } from '../../db/locks.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import { assertInterestsExist } from '../interests/membership.js';
import { attachMedia, detachMedia } from '../media/attachments.js';
import { mediaTypeSchema } from '../media/schemas.js';
import type { Post, PostInput } from './schemas.js';
import { loadPosts } from './views.js';

async function findPostId(db: Database, authorId: string, clientPostId: string | undefined) {
  if (clientPostId === undefined) return undefined;
  const post = await db
    .selectFrom('posts')
    .select('id')
    .where('authorId', '=', authorId)
    .where('clientPostId', '=', clientPostId)
    .executeTakeFirst();
  return post?.id;
}

async function attachPostMedia(transaction: Transaction, authorId: string, keys: string[]) {
  if (keys.length === 0) return;
  const types = await attachMedia(transaction, authorId, keys, mediaTypeSchema.options);
  if (types.length > 1 && types.some((type) => type !== 'photo')) {
    throw new ApiError(
      'mixed_attachments',
      'mediaKeys: a video or a voice note must be the only attachment',
    );
  }
}

async function insertPost(
  transaction: Transaction,
  authorId: string,
  input: PostInput,
  createdAt: Date,
): Promise<string> {
  const interestIds = [...new Set(input.interestIds)];
  assertInterestsExist(interestIds);
  await attachPostMedia(transaction, authorId, input.mediaKeys);
  // Lists break ties in created_at by id, so ids follow the order of creation.
  const postId = createTimeOrderedId();
  await transaction
    .insertInto('posts')
    .values({ ...input, id: postId, authorId, interestIds, createdAt })
    .execute();
  await transaction
    .insertInto('postSources')
    .values(
      [authorId, ...interestIds].map((sourceId) => ({ sourceId, createdAt, postId, authorId })),
    )
    .execute();
  return postId;
}

async function publishPost(context: Context, authorId: string, input: PostInput): Promise<string> {
  await context.rateLimiter.consume('post', authorId);
  return context.db.transaction().execute(async (transaction) => {
    // The lock excludes a concurrent retry, suspension or deletion.
    await lockActiveUser(transaction, authorId);
    const existingId = await findPostId(transaction, authorId, input.clientPostId);
    return existingId ?? insertPost(transaction, authorId, input, context.clock.now());
  });
}

/** A retry returns the stored post, and does not count against the rate limit. */
export async function createPost(
  context: Context,
  authorId: string,
  input: PostInput,
): Promise<Post> {
  const postId =
    (await findPostId(context.db, authorId, input.clientPostId)) ??
    (await publishPost(context, authorId, input));
  const [post] = await loadPosts(context, authorId, [postId]);
  if (!post) throw createNotFoundError();
  return post;
}

/** Takes a post out of every list, erases its text and releases its media. Idempotent. */
export async function removePost(transaction: Transaction, postId: string): Promise<void> {
  const post = await transaction
    .selectFrom('posts')
    .select('mediaKeys')
    .where('id', '=', postId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!post) return;
  await transaction
    .updateTable('posts')
    .set({ state: 'removed', body: '', mediaKeys: [], clientPostId: null })
    .where('id', '=', postId)
    .execute();
  await transaction.deleteFrom('postSources').where('postId', '=', postId).execute();
  await detachMedia(transaction, post.mediaKeys);
}

export async function deletePost({ db }: Context, authorId: string, postId: string): Promise<void> {
  await db
    .selectFrom('posts')
    .select('id')
    .where('id', '=', postId)
    .where('authorId', '=', authorId)
    .executeTakeFirstOrThrow(createNotFoundError);
  await db.transaction().execute((transaction) => removePost(transaction, postId));
}
