import type { Context } from '../../context.js';
import { isAnyOf } from '../../db/expressions.js';
import { getInterests } from '../interests/catalog.js';
import { loadMediaRefs } from '../media/refs.js';
import { loadPersons } from '../people/person.js';
import { isFollowedBy } from '../people/visibility.js';
import { canMessage } from '../threads/policy.js';
import type { Post } from './schemas.js';

/** Loads posts, newest first. The caller has checked that the viewer may see their authors. */
export async function loadPosts(
  context: Context,
  viewerId: string,
  postIds: readonly string[],
): Promise<Post[]> {
  const rows = await context.db
    .selectFrom('posts')
    .select(['id', 'authorId', 'body', 'interestIds', 'mediaKeys', 'createdAt'])
    .select(isFollowedBy(viewerId, 'posts.authorId').as('isFollowingAuthor'))
    .select(canMessage(viewerId, 'posts.authorId').as('canMessageAuthor'))
    .where(isAnyOf('id', postIds))
    .where('state', '=', 'published')
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  const authorIds = rows.map((row) => row.authorId);
  const allMediaKeys = rows.flatMap((row) => row.mediaKeys);
  const [getPerson, mediaRefs] = await Promise.all([
    loadPersons(context, viewerId, authorIds, 'public'),
    loadMediaRefs(context, context.db, allMediaKeys),
  ]);
  return rows.map(({ authorId, interestIds, mediaKeys, createdAt, ...fields }) => ({
    ...fields,
    author: getPerson(authorId),
    interests: getInterests(interestIds),
    media: mediaKeys.flatMap((key) => mediaRefs.get(key) ?? []),
    createdAt: createdAt.toISOString(),
  }));
}
