import { sql, type NotNull } from 'kysely';
import type { Context } from '../../context.js';
import type { Database } from '../../db/database.js';
import { decodeCursor, isBeforeKeyset, toPage } from '../../http/pagination.js';
import { LIMITS } from '../../limits.js';
import type { InboxQuery } from './schemas.js';
import { loadThreads } from './views.js';

// The unread and request conditions repeat the predicates of their partial indexes.
const CONDITIONS_BY_FILTER = {
  all: sql<boolean>`not is_request`,
  matches: sql<boolean>`(select origin from threads where threads.id = thread_id) = 'match'`,
  unread: sql<boolean>`not is_request and (unread_count > 0 or is_marked_unread)`,
  requests: sql<boolean>`is_request`,
};

function selectInbox(db: Database, viewerId: string, filter: InboxQuery['filter']) {
  return db
    .selectFrom('threadMembers')
    .where('userId', '=', viewerId)
    .where('lastMessageAt', 'is not', null)
    .where('isHidden', '=', false)
    .where(CONDITIONS_BY_FILTER[filter]);
}

export async function listThreads(context: Context, viewerId: string, query: InboxQuery) {
  const members = await selectInbox(context.db, viewerId, query.filter)
    .select(['threadId as id', 'lastMessageAt as time'])
    .where(isBeforeKeyset('lastMessageAt', 'threadId', decodeCursor(query.cursor)))
    .orderBy('lastMessageAt', 'desc')
    .orderBy('threadId', 'desc')
    .limit(LIMITS.pageSize + 1)
    .$narrowType<{ time: NotNull }>()
    .execute();
  const { rows, nextCursor } = toPage(members, LIMITS.pageSize, (row) => row);
  const threadIds = rows.map((row) => row.id);
  const threads = await loadThreads(context, viewerId, threadIds);
  return { items: threadIds.flatMap((id) => threads.get(id) ?? []), nextCursor };
}

export async function getUnreadSummary({ db }: Context, viewerId: string) {
  const rowCount = sql<number>`count(*)::integer`.as('rowCount');
  const [unread, requests] = await Promise.all([
    selectInbox(db, viewerId, 'unread')
      .where('isMuted', '=', false)
      .select(rowCount)
      .executeTakeFirstOrThrow(),
    selectInbox(db, viewerId, 'requests').select(rowCount).executeTakeFirstOrThrow(),
  ]);
  return { unreadCount: unread.rowCount, requestCount: requests.rowCount };
}
