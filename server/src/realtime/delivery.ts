import type { Context } from '../context.js';
import { isAnyOf } from '../db/expressions.js';
import { loadMessageViews } from '../modules/messages/views.js';
import { toMessageEvent } from './message-events.js';
import type { Notification } from './publish.js';

async function loadMessages({ db }: Context, messageIds: readonly string[]) {
  if (messageIds.length === 0) return [];
  return db
    .selectFrom('messages')
    .innerJoin('conversations', 'conversations.id', 'messages.conversationId')
    .selectAll('messages')
    .select('conversations.kind as conversationKind')
    .where(isAnyOf('messages.id', messageIds))
    .execute();
}

/** Delivers notifications, in order, to the sockets of this process. */
export async function deliverNotifications(
  context: Context,
  notifications: readonly Notification[],
) {
  const { sockets, db } = context;
  const messageIds = notifications.flatMap((notification) =>
    'messageId' in notification && notification.userIds.some((userId) => sockets.hasUser(userId))
      ? notification.messageId
      : [],
  );
  const rows = await loadMessages(context, messageIds);
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const toView = await loadMessageViews(context, db, rows);

  for (const notification of notifications) {
    if ('event' in notification) {
      sockets.sendToUser(notification.userId, notification.event);
    } else if ('reason' in notification) {
      sockets.disconnect(notification.userId, notification.reason, notification.tokenId);
    } else {
      const row = rowsById.get(notification.messageId);
      if (!row) continue;
      for (const userId of notification.userIds) {
        sockets.sendToUser(userId, toMessageEvent(row, toView(row, userId), notification.change));
      }
    }
  }
}
