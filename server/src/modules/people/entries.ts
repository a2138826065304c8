import type { Context } from '../../context.js';
import { toPage, type Keyset } from '../../http/pagination.js';
import { LIMITS } from '../../limits.js';
import { loadPersons } from './person.js';

/** Builds a page of a public list of people from up to `pageSize + 1` rows keyed by user id. */
export async function loadPersonEntryPage(
  context: Context,
  viewerId: string,
  fetchedRows: (Keyset & { isFollowing: boolean })[],
) {
  const { rows, nextCursor } = toPage(fetchedRows, LIMITS.pageSize, (row) => row);
  const userIds = rows.map((row) => row.id);
  const getPerson = await loadPersons(context, viewerId, userIds, 'public');
  const items = rows.map(({ id, isFollowing }) => ({ person: getPerson(id), isFollowing }));
  return { items, nextCursor };
}
