import type { Context } from '../../context.js';
import { decodeCursor, toPage } from '../../http/pagination.js';
import { LIMITS } from '../../limits.js';
import { getCatalogEntry } from '../interests/service.js';
import { assertUserVisible } from '../people/visibility.js';
import {
  selectAuthorSource,
  selectFeedSources,
  selectInterestSource,
  selectPostKeysets,
  type SourceQuery,
} from './queries.js';
import { loadPosts } from './views.js';

async function listPosts(
  context: Context,
  viewerId: string,
  sources: SourceQuery,
  cursor: string | undefined,
) {
  const query = selectPostKeysets(viewerId, sources, decodeCursor(cursor), LIMITS.pageSize + 1);
  const { rows: keysets } = await query.execute(context.db);
  const { rows, nextCursor } = toPage(keysets, LIMITS.pageSize, (keyset) => keyset);
  const postIds = rows.map((row) => row.id);
  return { items: await loadPosts(context, viewerId, postIds), nextCursor };
}

export function listFeed(context: Context, viewerId: string, cursor: string | undefined) {
  return listPosts(context, viewerId, selectFeedSources(viewerId), cursor);
}

/** A muted author's list is empty. An author whom the viewer may not see gives a 404. */
export async function listUserPosts(
  context: Context,
  viewerId: string,
  authorId: string,
  cursor: string | undefined,
) {
  await assertUserVisible(context.db, viewerId, authorId);
  return listPosts(context, viewerId, selectAuthorSource(viewerId, authorId), cursor);
}

export function listInterestPosts(
  context: Context,
  viewerId: string,
  interestId: string,
  cursor: string | undefined,
) {
  const { id } = getCatalogEntry(interestId);
  return listPosts(context, viewerId, selectInterestSource(id), cursor);
}
