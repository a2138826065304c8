import type { Context } from '../../context.js';
import type { Database } from '../../db/database.js';
import { createNotFoundError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import { loadMessageViews } from '../messages/views.js';
import type { HistoryQuery } from './schemas.js';

const { messagePageSize } = LIMITS;
const FIRST_SEQUENCE = 1;

function getMemberConversation(db: Database, viewerId: string, threadId: string) {
  return db
    .selectFrom('threadMembers')
    .innerJoin('conversations', 'conversations.id', 'threadMembers.threadId')
    .select('lastSequence')
    .where('threadId', '=', threadId)
    .where('userId', '=', viewerId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

async function loadRows(db: Database, threadId: string, query: HistoryQuery, lastSequence: number) {
  const { cursor, afterSequence, aroundSequence } = query;
  const page = db
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', threadId)
    .limit(messagePageSize);
  const loadUpTo = (sequence: number) =>
    page.where('sequence', '<=', sequence).orderBy('sequence', 'desc').execute();

  if (cursor !== undefined) return loadUpTo(Number(cursor) - 1);
  if (afterSequence !== undefined) {
    const rows = await page.where('sequence', '>', afterSequence).orderBy('sequence').execute();
    return rows.reverse();
  }
  return loadUpTo(Math.min(lastSequence, (aroundSequence ?? lastSequence) + messagePageSize / 2));
}

/** Returns one page, newest first. `nextCursor` always leads to older messages. */
export async function listMessages(
  context: Context,
  viewerId: string,
  threadId: string,
  query: HistoryQuery,
) {
  const { db } = context;
  const { lastSequence } = await getMemberConversation(db, viewerId, threadId);
  const rows = await loadRows(db, threadId, query, lastSequence);
  const toMessageView = await loadMessageViews(context, db, rows);
  const oldestSequence = rows.at(-1)?.sequence ?? FIRST_SEQUENCE;
  return {
    items: rows.map((row) => toMessageView(row, viewerId)),
    nextCursor: oldestSequence > FIRST_SEQUENCE ? String(oldestSequence) : null,
    hasNewer: (rows[0]?.sequence ?? lastSequence) < lastSequence,
  };
}
