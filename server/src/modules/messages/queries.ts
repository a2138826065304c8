import { sql } from 'kysely';
import { v7 as createTimeOrderedId } from 'uuid';
import { addSeconds } from '../../clock.js';
import type { Database, Transaction } from '../../db/database.js';
import type { Conversation } from '../../db/locks.js';
import type { MessageRow } from './views.js';

/** A message that is read within this time causes no push notification. */
const PUSH_DELAY_SECONDS = 3;

/** An unsent or erased message keeps its row, because a conversation's sequence has no gaps. */
export const ERASED_MESSAGE_FIELDS = {
  isUnsent: true,
  body: null,
  mediaKey: null,
  replyToId: null,
  reactions: null,
};

type MessageFields = Pick<MessageRow, 'sentAt'> &
  Partial<Omit<MessageRow, 'id' | 'conversationId' | 'sequence'>>;

/** Builds the next message of a locked conversation, and advances `conversation.lastSequence`. */
export function createNextMessage(conversation: Conversation, fields: MessageFields): MessageRow {
  conversation.lastSequence += 1;
  return {
    id: createTimeOrderedId(),
    conversationId: conversation.id,
    sequence: conversation.lastSequence,
    kind: fields.kind ?? 'text',
    senderId: fields.senderId ?? null,
    clientMessageId: fields.clientMessageId ?? null,
    body: fields.body ?? null,
    mediaKey: fields.mediaKey ?? null,
    replyToId: fields.replyToId ?? null,
    details: fields.details ?? null,
    reactions: fields.reactions ?? null,
    isUnsent: fields.isUnsent ?? false,
    sentAt: fields.sentAt,
  };
}

/** Stores rows from `createNextMessage` and their conversations' new last sequence. */
export async function insertMessages(transaction: Transaction, rows: readonly MessageRow[]) {
  if (rows.length === 0) return;
  await sql`
    with inserted as (
      insert into messages (id, conversation_id, sequence, kind, sender_id, client_message_id, body,
        media_key, reply_to_id, details, reactions, is_unsent, sent_at)
      select * from json_to_recordset(${JSON.stringify(rows)}) as message (
        id uuid, "conversationId" uuid, sequence integer, kind message_kind, "senderId" uuid,
        "clientMessageId" text, body text, "mediaKey" text, "replyToId" uuid, details jsonb,
        reactions jsonb, "isUnsent" boolean, "sentAt" timestamptz)
      returning conversation_id, sequence
    )
    update conversations set last_sequence = newest.sequence
    from (select conversation_id, max(sequence) as sequence from inserted group by 1) as newest
    where conversations.id = newest.conversation_id
  `.execute(transaction);
}

export interface ClientMessageKey {
  conversationId: string;
  senderId: string;
  clientMessageId: string;
}

export async function findMessagesByClientId(db: Database, keys: readonly ClientMessageKey[]) {
  const { rows } = await sql<MessageRow>`
    select stored.* from unnest(
      ${keys.map((key) => key.conversationId)}::uuid[],
      ${keys.map((key) => key.clientMessageId)}::text[],
      ${keys.map((key) => key.senderId)}::uuid[]
    ) as key (conversation_id, client_message_id, sender_id),
    lateral (
      select * from messages
      where (conversation_id, client_message_id, sender_id)
        = (key.conversation_id, key.client_message_id, key.sender_id)
      limit 1
    ) as stored
  `.execute(db);
  return rows;
}

export async function hasTextMessage(db: Database, conversationId: string, messageId: string) {
  const row = await db
    .selectFrom('messages')
    .select('id')
    .where('id', '=', messageId)
    .where('conversationId', '=', conversationId)
    .where('kind', '=', 'text')
    .executeTakeFirst();
  return row !== undefined;
}

/** Moves threads to the top of both inboxes and counts `rows` as unread. Answering accepts a request. */
export async function recordThreadActivity(
  transaction: Transaction,
  rows: readonly MessageRow[],
  now: Date,
) {
  if (rows.length === 0) return;
  await sql`
    update thread_members set
      last_message_at = ${now},
      is_hidden = false,
      is_request = is_request and user_id <> all(activity.sender_ids),
      unread_count = unread_count + cardinality(array_remove(activity.sender_ids, user_id)),
      push_due_at = case when partner_id = any(activity.sender_ids)
        then coalesce(push_due_at, ${addSeconds(now, PUSH_DELAY_SECONDS)}) else push_due_at end
    from (
      select thread_id, array_agg(sender_id) as sender_ids
      from unnest(
        ${rows.map((row) => row.conversationId)}::uuid[],
        ${rows.map((row) => row.senderId)}::uuid[]
      ) as message (thread_id, sender_id)
      group by 1
    ) as activity
    where thread_members.thread_id = activity.thread_id
  `.execute(transaction);
}
