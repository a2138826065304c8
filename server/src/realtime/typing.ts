import type { Context } from '../context.js';
import { isAnyOf } from '../db/expressions.js';
import { findPartnerId, isAcceptingMessages } from '../modules/messages/service.js';
import { toConversationFields } from './message-events.js';
import { publishEvents, type UserEvent } from './publish.js';

export interface TypingSignal {
  userId: string;
  conversationId: string;
}

/** Forwards each signal to the partner, if its sender could send a message there now. */
export async function forwardTypingSignals(
  { db, clock }: Context,
  signals: readonly TypingSignal[],
) {
  const rows = await db
    .selectFrom('conversations')
    .selectAll()
    .where(
      isAnyOf(
        'id',
        signals.map((signal) => signal.conversationId),
      ),
    )
    .execute();
  const conversations = new Map(rows.map((row) => [row.id, row]));
  const events = signals.flatMap(({ userId, conversationId }): UserEvent[] => {
    const conversation = conversations.get(conversationId);
    const partnerId = conversation && findPartnerId(conversation, userId);
    if (!partnerId || !isAcceptingMessages(conversation, clock.now())) return [];
    const fields = toConversationFields({ conversationId, conversationKind: conversation.kind });
    return [{ userId: partnerId, event: { type: 'typing', ...fields } }];
  });
  await publishEvents(db, events);
}
