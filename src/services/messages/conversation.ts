/** Addresses an anonymous session or a thread, in the form that socket frames use. */
export type Conversation = { sessionId: string } | { threadId: string };

export function getConversationId(conversation: Conversation): string {
  return 'threadId' in conversation ? conversation.threadId : conversation.sessionId;
}
