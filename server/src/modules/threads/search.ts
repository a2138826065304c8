import { sql } from 'kysely';
import type { Context } from '../../context.js';
import type { Database } from '../../db/database.js';
import { decodeCursor, isBeforeKeyset, toPage, type Keyset } from '../../http/pagination.js';
import { LIMITS } from '../../limits.js';
import { loadMessageViews, type MessageRow } from '../messages/views.js';
import { loadPersons } from '../people/person.js';
import { canMessage } from './policy.js';
import type { SearchQuery } from './schemas.js';
import { loadThreads } from './views.js';

function toSubstringPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

/** SQL condition on `profiles`: the name that `loadPersons` shows contains `text`. */
function hasVisibleNameWith(text: string, isMatch: unknown) {
  return sql<boolean>`(
    case when is_anonymous and not ${isMatch} then anonymous_handle else display_name end
  ) ilike ${toSubstringPattern(text)}`;
}

async function findThreadIdsByName(db: Database, viewerId: string, text: string) {
  const rows = await db
    .selectFrom('threadMembers')
    .innerJoin('threads', 'threads.id', 'threadMembers.threadId')
    .innerJoin('profiles', 'profiles.userId', 'threadMembers.partnerId')
    .innerJoin('users', 'users.id', 'threadMembers.partnerId')
    .select('threadId')
    .where('threadMembers.userId', '=', viewerId)
    .where('lastMessageAt', 'is not', null)
    .where('users.status', '!=', 'deleted')
    .where(hasVisibleNameWith(text, sql`(origin = 'match')`))
    .orderBy('lastMessageAt', 'desc')
    .limit(LIMITS.pageSize)
    .execute();
  return rows.map((row) => row.threadId);
}

/** The lateral join reads only the viewer's own threads, so other users' messages cost nothing. */
async function findMessagesByText(db: Database, viewerId: string, { query, cursor }: SearchQuery) {
  const newestFirst = sql`order by sent_at desc, id desc limit ${LIMITS.pageSize + 1}`;
  const { rows } = await sql<MessageRow>`
    select found.* from thread_members, lateral (
      select * from messages
      where conversation_id = thread_id and kind = 'text'
        and body ilike ${toSubstringPattern(query)} and ${isBeforeKeyset('sentAt', 'id', decodeCursor(cursor))}
      ${newestFirst}
    ) as found
    where user_id = ${viewerId}
    ${newestFirst}
  `.execute(db);
  return toPage(rows, LIMITS.pageSize, (row) => ({ time: row.sentAt, id: row.id }));
}

/** The first page starts with the threads whose partner's name matches. Messages follow. */
export async function searchThreads(context: Context, viewerId: string, search: SearchQuery) {
  const { db } = context;
  const [namedThreadIds, { rows, nextCursor }] = await Promise.all([
    search.cursor === undefined ? findThreadIdsByName(db, viewerId, search.query) : [],
    findMessagesByText(db, viewerId, search),
  ]);
  const toMessageView = await loadMessageViews(context, db, rows);
  const results = [
    ...namedThreadIds.map((threadId) => ({ threadId, message: null })),
    ...rows.map((row) => ({ threadId: row.conversationId, message: toMessageView(row, viewerId) })),
  ];
  const threadIds = new Set(results.map((result) => result.threadId));
  const threads = await loadThreads(context, viewerId, [...threadIds]);
  const items = results.flatMap(({ threadId, message }) => {
    const thread = threads.get(threadId);
    return thread ? { thread, message } : [];
  });
  return { items, nextCursor };
}

/** Lists the viewer's matches and followees whom they may message, newest relationship first. */
export async function listRecipients(context: Context, viewerId: string, search: SearchQuery) {
  const result = await sql<Keyset & { isMatch: boolean }>`
    select contact.* from (
      select id, max(time) as time, bool_or(is_match) as is_match from (
        select partner_id as id, created_at as time, true as is_match
        from thread_members join threads on threads.id = thread_id
        where user_id = ${viewerId} and origin = 'match'
        union all
        select followee_id, created_at, false from follows where follower_id = ${viewerId}
      ) as relationship
      group by id
      order by time desc, id desc
    ) as contact
    join profiles on profiles.user_id = contact.id
    where ${isBeforeKeyset('contact.time', 'contact.id', decodeCursor(search.cursor))}
      and ${hasVisibleNameWith(search.query, sql.ref('contact.isMatch'))}
      and ${canMessage(viewerId, 'contact.id')}
    order by time desc, id desc
    limit ${LIMITS.pageSize + 1}
  `.execute(context.db);
  const { rows, nextCursor } = toPage(result.rows, LIMITS.pageSize, (row) => row);
  const userIds = rows.map((row) => row.id);
  const getPerson = await loadPersons(context, viewerId, userIds, 'personal');
  return { items: rows.map(({ id, isMatch }) => ({ person: getPerson(id), isMatch })), nextCursor };
}
