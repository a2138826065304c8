import { sql, type InferResult } from 'kysely';
import type { Context } from '../../context.js';
import type { Database } from '../../db/database.js';
import { isAnyOf } from '../../db/expressions.js';
import { createNotFoundError } from '../../errors.js';
import { loadMessageViews, type MessageRow } from '../messages/views.js';
import { loadPersons } from '../people/person.js';
import type { Thread } from './schemas.js';

/** SQL condition on `member` and `conversations`: read receipts are reciprocal, and end with a block. */
export const exchangesReadReceipts = sql<boolean>`(
  conversations.is_open and not exists (
    select from profiles
    where profiles.user_id in (member.user_id, member.partner_id) and not sends_read_receipts
  )
)`;

/** The viewer's handle if they are anonymous, else null. */
export async function findPublicHandle(db: Database, viewerId: string): Promise<string | null> {
  const profile = await db
    .selectFrom('profiles')
    .select('anonymousHandle')
    .where('userId', '=', viewerId)
    .where('isAnonymous', '=', true)
    .executeTakeFirst();
  return profile?.anonymousHandle ?? null;
}

function selectThreadRows(db: Database, viewerId: string, threadIds: readonly string[]) {
  return db
    .selectFrom('threadMembers as member')
    .innerJoin('conversations', 'conversations.id', 'member.threadId')
    .innerJoin('threads', 'threads.id', 'member.threadId')
    .innerJoin('threadMembers as partner', (join) =>
      join
        .onRef('partner.threadId', '=', 'member.threadId')
        .onRef('partner.userId', '=', 'member.partnerId'),
    )
    .leftJoin('sessions', 'sessions.id', 'threads.sessionId')
    .selectAll('member')
    .select(['isOpen', 'lastSequence', 'origin', 'threads.sessionId'])
    .select([
      'partner.receiptSequence as partnerReadSequence',
      'partner.receiptAt as partnerReadAt',
    ])
    .select(exchangesReadReceipts.as('showsReadReceipt'))
    .select(sql<number | null>`cardinality(common_interest_ids)`.as('sharedInterestCount'))
    .where(isAnyOf('member.threadId', threadIds))
    .where('member.userId', '=', viewerId);
}

type ThreadRow = InferResult<ReturnType<typeof selectThreadRows>>[number];

async function loadLastMessages(db: Database, threadIds: readonly string[]) {
  const { rows } = await sql<MessageRow>`
    select newest.* from unnest(${threadIds}::uuid[]) as thread (id),
    lateral (
      select * from messages where conversation_id = thread.id order by sequence desc limit 1
    ) as newest
  `.execute(db);
  return rows;
}

/** Shows those of `threadIds` that the viewer is a member of, with a constant number of queries. */
export async function loadThreads(
  context: Context,
  viewerId: string,
  threadIds: readonly string[],
): Promise<Map<string, Thread>> {
  const { db } = context;
  const rows = await selectThreadRows(db, viewerId, threadIds).execute();
  if (rows.length === 0) return new Map();
  const partnerIds = rows.map((row) => row.partnerId);
  const [getPerson, lastMessages, publicHandle] = await Promise.all([
    loadPersons(context, viewerId, partnerIds, 'personal'),
    loadLastMessages(db, threadIds),
    findPublicHandle(db, viewerId),
  ]);
  const toMessageView = await loadMessageViews(context, db, lastMessages);
  const lastMessagesByThreadId = new Map(lastMessages.map((row) => [row.conversationId, row]));

  function toThread(row: ThreadRow): Thread {
    const partner = getPerson(row.partnerId);
    const lastMessage = lastMessagesByThreadId.get(row.threadId);
    const closedState = partner.appearance === 'deleted' ? 'deleted' : 'unavailable';
    const readAt = row.showsReadReceipt ? row.partnerReadAt : null;
    return {
      id: row.threadId,
      origin: row.origin,
      state: row.isOpen ? 'open' : closedState,
      partner,
      myHandle: row.origin === 'match' ? null : publicHandle,
      sessionId: row.sessionId,
      sharedInterestCount: row.sharedInterestCount,
      lastMessage: lastMessage ? toMessageView(lastMessage, viewerId) : null,
      lastMessageAt: row.lastMessageAt?.toISOString() ?? null,
      lastSequence: row.lastSequence,
      lastReadSequence: row.lastReadSequence,
      partnerReadSequence: readAt ? row.partnerReadSequence : null,
      partnerReadAt: readAt?.toISOString() ?? null,
      unreadCount: row.unreadCount,
      isRequest: row.isRequest,
      isMarkedUnread: row.isMarkedUnread,
      isMuted: row.isMuted,
    };
  }
  return new Map(rows.map((row) => [row.threadId, toThread(row)]));
}

export async function getThread(context: Context, viewerId: string, threadId: string) {
  const thread = (await loadThreads(context, viewerId, [threadId])).get(threadId);
  if (!thread) throw createNotFoundError();
  return thread;
}
