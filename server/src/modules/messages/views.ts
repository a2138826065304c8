import type { Selectable } from 'kysely';
import type { Context } from '../../context.js';
import type { Database } from '../../db/database.js';
import { isAnyOf } from '../../db/expressions.js';
import type { Messages } from '../../db/schema.generated.js';
import { getInterests } from '../interests/catalog.js';
import { loadMediaRefs } from '../media/refs.js';
import {
  icebreakerDetailsSchema,
  reactionsSchema,
  revealDetailsSchema,
  type Message,
} from './schemas.js';

export type MessageRow = Selectable<Messages>;

function splitByViewer<Value>(valuesByUserId: Record<string, Value>, viewerId: string) {
  const partnerEntry = Object.entries(valuesByUserId).find(([userId]) => userId !== viewerId);
  return { me: valuesByUserId[viewerId] ?? null, partner: partnerEntry?.[1] ?? null };
}

function getSender(row: { senderId: string | null }, viewerId: string) {
  return row.senderId === viewerId ? 'me' : 'partner';
}

async function loadReplyTargets(db: Database, rows: readonly MessageRow[]) {
  const ids = rows.flatMap((row) => row.replyToId ?? []);
  if (ids.length === 0) return [];
  return db
    .selectFrom('messages')
    .leftJoin('media', 'media.key', 'messages.mediaKey')
    .select(['id', 'sequence', 'senderId', 'body', 'isUnsent', 'media.type as mediaType'])
    .where(isAnyOf('id', ids))
    .execute();
}

function toIcebreakerView(row: MessageRow, viewerId: string): Message {
  const { icebreakerId, interestId, position, answers } = icebreakerDetailsSchema.parse(
    row.details,
  );
  const { me, partner } = splitByViewer(answers, viewerId);
  return {
    kind: 'icebreaker',
    id: row.id,
    sequence: row.sequence,
    sentAt: row.sentAt.toISOString(),
    icebreakerId,
    question: row.body ?? '',
    interest: getInterests(interestId ? [interestId] : [])[0] ?? null,
    position,
    answers: { me, partner: me === null ? null : partner },
  };
}

function toRevealView(row: MessageRow, viewerId: string): Message {
  const { sessionId, aliases } = revealDetailsSchema.parse(row.details);
  const { me, partner } = splitByViewer(aliases, viewerId);
  return {
    kind: 'reveal',
    id: row.id,
    sequence: row.sequence,
    sentAt: row.sentAt.toISOString(),
    sessionId,
    myAlias: me ?? '',
    partnerAlias: partner ?? '',
  };
}

/**
 * Loads what `rows` refer to, and returns the function that shows one of them to a participant.
 * Plain text needs no query.
 */
export async function loadMessageViews(
  context: Context,
  db: Database,
  rows: readonly MessageRow[],
): Promise<(row: MessageRow, viewerId: string) => Message> {
  const mediaRefs = await loadMediaRefs(
    context,
    db,
    rows.map((row) => row.mediaKey),
  );
  const replyTargets = new Map((await loadReplyTargets(db, rows)).map((row) => [row.id, row]));

  function toReplyPreview(replyToId: string | null, viewerId: string) {
    const target = replyToId && replyTargets.get(replyToId);
    if (!target) return null;
    const { senderId, ...preview } = target;
    return { ...preview, sender: getSender(target, viewerId) } as const;
  }

  function toTextView(row: MessageRow, viewerId: string): Message {
    const sender = getSender(row, viewerId);
    return {
      kind: 'text',
      id: row.id,
      sequence: row.sequence,
      sentAt: row.sentAt.toISOString(),
      sender,
      clientMessageId: sender === 'me' ? row.clientMessageId : null,
      body: row.body,
      media: mediaRefs.get(row.mediaKey) ?? null,
      replyTo: toReplyPreview(row.replyToId, viewerId),
      reactions: splitByViewer(row.reactions ? reactionsSchema.parse(row.reactions) : {}, viewerId),
      isUnsent: row.isUnsent,
    };
  }

  const viewsByKind = { text: toTextView, icebreaker: toIcebreakerView, reveal: toRevealView };
  return (row, viewerId) => viewsByKind[row.kind](row, viewerId);
}
