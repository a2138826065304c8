import { sql } from 'kysely';
import type { Context } from '../../context.js';
import type { Database } from '../../db/database.js';
import { createNotFoundError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import { loadMessageViews } from '../messages/views.js';
import type { HistoryQuery } from './schemas.js';

const { messagePageSize } = LIMITS;

/** Account deletion leaves gaps, so the bounds come from the rows and not from `last_sequence`. */
function getSequenceBounds(db: Database, viewerId: string, threadId: string) {
  const messagesOfThread = sql`from messages where conversation_id = ${threadId}`;
  return db
    .selectFrom('threadMembers')
    .select([
      sql<number>`(select coalesce(min(sequence), 0) ${messagesOfThread})`.as('minSequence'),
      sql<number>`(select coalesce(max(sequence), 0) ${messagesOfThread})`.as('maxSequence'),
    ])
    .where('threadId', '=', threadId)
    .where('userId', '=', viewerId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

async function loadRows(db: Database, threadId: string, query: HistoryQuery, maxSequence: number) {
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
  return loadUpTo(Math.min(maxSequence, (aroundSequence ?? maxSequence) + messagePageSize / 2));
}

/** Returns one page, newest first. `nextCursor` always leads to older messages. */
export async function listMessages(
  context: Context,
  viewerId: string,
  threadId: string,
  query: HistoryQuery,
) {
  const { db } = context;
  const { minSequence, maxSequence } = await getSequenceBounds(db, viewerId, threadId);
  const rows = await loadRows(db, threadId, query, maxSequence);
  const toMessageView = await loadMessageViews(context, db, rows);
  const oldestSequence = rows.at(-1)?.sequence ?? minSequence;
  return {
    items: rows.map((row) => toMessageView(row, viewerId)),
    nextCursor: oldestSequence > minSequence ? String(oldestSequence) : null,
    hasNewer: (rows[0]?.sequence ?? maxSequence) < maxSequence,
  };
}
