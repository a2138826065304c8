import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Schemas } from '../../services/api/types';
import { type Conversation, getConversationId } from '../../services/messages/conversation';
import { useOutboxStore } from '../../services/outbox/outboxStore';
import { formatClockTime } from '../../utils/time';
import { buildChatRows, type ChatRow } from './chatRows';
import { useIsPartnerTyping } from './useTyping';

export interface ChatRowSource {
  conversation: Conversation;
  /** Ascending by sequence. */
  messages: readonly Schemas['Message'][];
  hasOlder?: boolean;
  /** True while `messages` is a part of the history that does not reach the newest message. */
  hasNewer?: boolean;
  firstUnreadSequence?: number | null;
  partnerReadSequence?: number | null;
  partnerReadAt?: string | null;
}

export function isPartnerText(message: Schemas['Message']): message is Schemas['TextMessage'] {
  return message.kind === 'text' && message.sender === 'partner';
}

/** Combines the stored messages with the outbox and the typing signal. */
export function useChatRows({
  conversation,
  messages,
  hasOlder = false,
  hasNewer = false,
  firstUnreadSequence = null,
  partnerReadSequence = null,
  partnerReadAt = null,
}: ChatRowSource) {
  const conversationId = getConversationId(conversation);
  const hasTimeSeparators = 'threadId' in conversation;
  const entries = useOutboxStore(
    useShallow((state) =>
      state.entries.filter(
        (entry) => !hasNewer && getConversationId(entry.conversation) === conversationId,
      ),
    ),
  );
  const isTyping = useIsPartnerTyping(conversation, messages.findLast(isPartnerText)) && !hasNewer;

  const rows = useMemo(() => {
    const headerRows: ChatRow[] = hasOlder ? [] : [{ type: 'header', id: 'header' }];
    const typingRows: ChatRow[] = isTyping ? [{ type: 'typing', id: 'typing' }] : [];
    const messageRows = buildChatRows(messages, entries, {
      hasTimeSeparators,
      hasOlder,
      hasNewer,
      firstUnreadSequence,
      readSequence: partnerReadSequence,
      readText: partnerReadAt ? `Read ${formatClockTime(partnerReadAt)}` : 'Read',
    });
    return [...headerRows, ...messageRows, ...typingRows];
  }, [
    entries,
    firstUnreadSequence,
    hasNewer,
    hasOlder,
    hasTimeSeparators,
    isTyping,
    messages,
    partnerReadAt,
    partnerReadSequence,
  ]);

  return {
    rows,
    newestEchoId: entries.findLast((entry) => entry.delivery.status === 'sending')?.clientMessageId,
  };
}
