import type { Context } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { lockConversations, type Conversation } from '../../db/locks.js';
import type { ConversationKind } from '../../db/schema.generated.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import { publishMessagesToOtherProcesses } from '../../realtime/publish.js';
import { attachMedia } from '../media/attachments.js';
import { admitFirstMessage } from '../threads/policy.js';
import {
  createNextMessage,
  findMessagesByClientId,
  hasTextMessage,
  insertMessages,
  recordThreadActivity,
  type ClientMessageKey,
} from './queries.js';
import type { Message } from './schemas.js';
import { loadMessageViews, type MessageRow } from './views.js';

export interface MessageDraft extends ClientMessageKey {
  conversationKind: ConversationKind;
  body: string | null;
  mediaKey: string | null;
  replyToId: string | null;
}

export type SendOutcome =
  | { type: 'created'; message: Message; partnerId: string; partnerMessage: Message }
  | { type: 'duplicate'; message: Message }
  | { type: 'rejected'; error: ApiError };

type Decision =
  | { type: 'created'; draft: MessageDraft; row: MessageRow; partnerId: string }
  | { type: 'duplicate'; draft: MessageDraft; row: MessageRow }
  | { type: 'rejected'; error: ApiError };

export function findPartnerId(conversation: Conversation, userId: string): string | undefined {
  if (conversation.userAId === userId) return conversation.userBId;
  return conversation.userBId === userId ? conversation.userAId : undefined;
}

/** `closesAt` applies even before the sweep has moved the session on. */
export function isAcceptingMessages({ isOpen, closesAt }: Conversation, now: Date): boolean {
  return isOpen && (closesAt === null || now < closesAt);
}

function createClosedError(kind: ConversationKind): ApiError {
  return kind === 'session'
    ? new ApiError('session_closed', 'The session does not accept messages.')
    : new ApiError('thread_read_only', 'The thread does not accept messages.');
}

function toKeyText(key: Pick<MessageRow, keyof ClientMessageKey>): string {
  return `${key.conversationId}${key.senderId}${key.clientMessageId}`;
}

async function claimReferences(transaction: Transaction, draft: MessageDraft): Promise<void> {
  const { conversationId, replyToId, mediaKey, senderId } = draft;
  if (replyToId && !(await hasTextMessage(transaction, conversationId, replyToId))) {
    throw new ApiError('invalid_input', 'replyToId: must be a text message of the same thread');
  }
  if (mediaKey) await attachMedia(transaction, senderId, [mediaKey], ['photo', 'voice']);
}

/** Locks the drafts' conversations and decides, in order, what becomes of each draft. */
async function decideDrafts(
  context: Context,
  transaction: Transaction,
  drafts: readonly MessageDraft[],
) {
  const conversationIds = [...new Set(drafts.map((draft) => draft.conversationId))];
  const lockedConversations = await lockConversations(transaction, conversationIds);
  const conversations = new Map(lockedConversations.map((row) => [row.id, row]));
  const storedRows = await findMessagesByClientId(transaction, drafts);
  const knownRows = new Map(storedRows.map((row) => [toKeyText(row), row]));
  const now = context.clock.now();

  async function decideDraft(draft: MessageDraft): Promise<Decision> {
    const conversation = conversations.get(draft.conversationId);
    const partnerId = conversation && findPartnerId(conversation, draft.senderId);
    if (!partnerId || conversation.kind !== draft.conversationKind) throw createNotFoundError();

    const keyText = toKeyText(draft);
    const knownRow = knownRows.get(keyText);
    if (knownRow) return { type: 'duplicate', draft, row: knownRow };

    if (!isAcceptingMessages(conversation, now)) throw createClosedError(conversation.kind);
    if (conversation.kind === 'thread' && conversation.lastSequence === 0) {
      await admitFirstMessage(transaction, conversation.id, draft.senderId, partnerId);
    }
    if (draft.replyToId || draft.mediaKey) await claimReferences(transaction, draft);
    const { senderId, clientMessageId, body, mediaKey, replyToId } = draft;
    const row = createNextMessage(conversation, {
      senderId,
      clientMessageId,
      body,
      mediaKey,
      replyToId,
      sentAt: now,
    });
    knownRows.set(keyText, row);
    return { type: 'created', draft, row, partnerId };
  }

  const decisions: Decision[] = [];
  for (const draft of drafts) {
    try {
      decisions.push(await decideDraft(draft));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      decisions.push({ type: 'rejected', error });
    }
  }
  return { decisions, now };
}

async function storeDrafts(
  context: Context,
  transaction: Transaction,
  drafts: readonly MessageDraft[],
): Promise<SendOutcome[]> {
  const { decisions, now } = await decideDrafts(context, transaction, drafts);
  const created = decisions.filter((decision) => decision.type === 'created');
  const createdInThreads = created.filter(({ draft }) => draft.conversationKind === 'thread');
  await insertMessages(
    transaction,
    created.map(({ row }) => row),
  );
  await recordThreadActivity(
    transaction,
    createdInThreads.map(({ row }) => row),
    now,
  );
  await publishMessagesToOtherProcesses(
    transaction,
    context.processId,
    created.map(({ draft, row, partnerId }) => ({
      messageId: row.id,
      userIds: [draft.senderId, partnerId],
      change: 'created',
    })),
  );

  const rows = decisions.flatMap((decision) => (decision.type === 'rejected' ? [] : decision.row));
  const toView = await loadMessageViews(context, transaction, rows);
  return decisions.map((decision): SendOutcome => {
    if (decision.type === 'rejected') return decision;
    const message = toView(decision.row, decision.draft.senderId);
    if (decision.type === 'duplicate') return { type: 'duplicate', message };
    const { partnerId, row } = decision;
    return { type: 'created', message, partnerId, partnerMessage: toView(row, partnerId) };
  });
}

/** Commits `drafts` in one transaction and returns their outcomes in the same order. */
export async function commitMessages(
  context: Context,
  drafts: readonly MessageDraft[],
): Promise<SendOutcome[]> {
  let outcomes: SendOutcome[] = [];
  try {
    await context.db.transaction().execute(async (transaction) => {
      outcomes = await storeDrafts(context, transaction, drafts);
    });
    return outcomes;
  } catch (error) {
    // A COMMIT whose reply is lost may have succeeded. The sender's retry is then a duplicate,
    // which is not delivered, so the recipients on this process reconnect and resync.
    for (const outcome of outcomes) {
      if (outcome.type === 'created') context.sockets.disconnect(outcome.partnerId, 'unavailable');
    }
    throw error;
  }
}
