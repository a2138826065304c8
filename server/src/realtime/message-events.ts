import type { ConversationKind } from '../db/schema.generated.js';
import type { Message } from '../modules/messages/schemas.js';
import type { ServerEvent } from './protocol.js';
import type { MessageChange } from './publish.js';

export interface ConversationRef {
  conversationId: string;
  conversationKind: ConversationKind;
}

export function toConversationFields({ conversationId, conversationKind }: ConversationRef) {
  return conversationKind === 'session'
    ? { sessionId: conversationId }
    : { threadId: conversationId };
}

export function toMessageEvent(
  { conversationId, conversationKind }: ConversationRef,
  message: Message,
  change: MessageChange['change'],
): ServerEvent {
  if (conversationKind === 'thread') {
    return {
      type: change === 'created' ? 'dm.message' : 'dm.updated',
      threadId: conversationId,
      message,
    };
  }
  const createdType = message.kind === 'icebreaker' ? 'icebreaker' : 'message';
  return {
    type: change === 'created' ? createdType : 'answer',
    sessionId: conversationId,
    message,
  };
}
