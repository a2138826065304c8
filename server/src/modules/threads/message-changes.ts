import type { Context } from '../../context.js';
import type { Transaction } from '../../db/database.js';
import { lockConversations, type Conversation } from '../../db/locks.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import { publishEvents } from '../../realtime/publish.js';
import { detachMedia } from '../media/attachments.js';
import { ERASED_MESSAGE_FIELDS } from '../messages/queries.js';
import { reactionsSchema } from '../messages/schemas.js';
import { findPartnerId } from '../messages/service.js';
import { loadMessageViews, type MessageRow } from '../messages/views.js';
import { assertThreadOpen, lockThread } from './access.js';
import { listMembers, publishThreadUpdates, recountUnreadMessages } from './queries.js';

interface MessageRef {
  id: string;
  messageId: string;
}

function selectTextMessage(transaction: Transaction, messageId: string) {
  return transaction
    .selectFrom('messages')
    .selectAll()
    .where('id', '=', messageId)
    .where('kind', '=', 'text');
}

function publishMessageUpdates(
  transaction: Transaction,
  { userAId, userBId }: Conversation,
  messages: readonly { id: string }[],
) {
  return publishEvents(
    transaction,
    messages.map(({ id }) => ({ messageId: id, userIds: [userAId, userBId], change: 'updated' })),
  );
}

/** Erases a message of a locked conversation, and refreshes whatever showed or counted it. */
async function eraseLockedMessage(
  transaction: Transaction,
  conversation: Conversation,
  message: MessageRow,
): Promise<void> {
  await transaction
    .updateTable('messages')
    .set(ERASED_MESSAGE_FIELDS)
    .where('id', '=', message.id)
    .execute();
  if (message.mediaKey) await detachMedia(transaction, [message.mediaKey]);
  if (conversation.kind !== 'thread') return;

  const recipientId = message.senderId && findPartnerId(conversation, message.senderId);
  if (recipientId) await recountUnreadMessages(transaction, conversation.id, recipientId);
  const replies = await transaction
    .selectFrom('messages')
    .select('id')
    .where('conversationId', '=', conversation.id)
    .where('sequence', '>', message.sequence)
    .where('replyToId', '=', message.id)
    .execute();
  await publishMessageUpdates(transaction, conversation, [message, ...replies]);
  await publishThreadUpdates(transaction, listMembers(conversation));
}

/** Erases the text, attachment and reactions of a session or thread message, if it still exists. */
export async function eraseMessageContent(transaction: Transaction, messageId: string) {
  const message = await selectTextMessage(transaction, messageId).executeTakeFirst();
  if (!message) return;
  const [conversation] = await lockConversations(transaction, [message.conversationId]);
  if (conversation) await eraseLockedMessage(transaction, conversation, message);
}

/** Applies `change` to a text message of an open thread, and returns the message afterwards. */
function changeMessage(
  context: Context,
  viewerId: string,
  { id: threadId, messageId }: MessageRef,
  change: (transaction: Transaction, conversation: Conversation, row: MessageRow) => Promise<void>,
) {
  return context.db.transaction().execute(async (transaction) => {
    const { conversation } = await lockThread(transaction, threadId, viewerId);
    assertThreadOpen(conversation);
    const loadRow = () =>
      selectTextMessage(transaction, messageId)
        .where('conversationId', '=', threadId)
        .executeTakeFirstOrThrow(createNotFoundError);
    await change(transaction, conversation, await loadRow());
    const row = await loadRow();
    const toMessageView = await loadMessageViews(context, transaction, [row]);
    return toMessageView(row, viewerId);
  });
}

export function unsendMessage(context: Context, viewerId: string, messageRef: MessageRef) {
  return changeMessage(context, viewerId, messageRef, async (transaction, conversation, row) => {
    if (row.senderId !== viewerId) {
      throw new ApiError('forbidden', 'Only the sender of a message can unsend it.');
    }
    await eraseLockedMessage(transaction, conversation, row);
  });
}

/** Replaces the viewer's one reaction to a message. A null `emoji` removes it. */
export function setReaction(
  context: Context,
  viewerId: string,
  messageRef: MessageRef,
  emoji: string | null,
) {
  return changeMessage(context, viewerId, messageRef, async (transaction, conversation, row) => {
    if (row.isUnsent) throw createNotFoundError();
    const reactions = reactionsSchema.parse(row.reactions ?? {});
    if (emoji === null) delete reactions[viewerId];
    else reactions[viewerId] = emoji;
    await transaction.updateTable('messages').set({ reactions }).where('id', '=', row.id).execute();
    await publishMessageUpdates(transaction, conversation, [row]);
  });
}
