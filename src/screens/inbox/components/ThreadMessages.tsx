import { useMutation } from '@tanstack/react-query';
import { type ReactElement, type Ref, useImperativeHandle, useMemo, useState } from 'react';
import { MessageList } from '../../../components/chat/MessageList';
import { QueryState } from '../../../components/QueryState';
import { showErrorToast } from '../../../components/showErrorToast';
import { ConfirmSheet, type SheetAction } from '../../../design-system';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { setReaction, unsendMessage } from '../../../services/api/threads';
import type { Schemas } from '../../../services/api/types';
import { useMasksWords } from '../hooks/useMasksWords';
import { useReadMarker } from '../hooks/useReadMarker';
import { useThreadHistory } from '../hooks/useThreadHistory';
import { getShortName } from '../threadText';
import { ThreadSkeleton } from './ThreadSkeleton';

type TextMessage = Schemas['TextMessage'];

export interface ThreadMessagesHandle {
  /** Leaves a range of the history that does not reach the newest message. */
  showNewest: () => void;
}

interface ThreadMessagesProps {
  ref: Ref<ThreadMessagesHandle>;
  thread: Schemas['Thread'];
  focusSequence: number | undefined;
  header: ReactElement;
  onReply: (message: TextMessage) => void;
  onReport: (message: TextMessage) => void;
  onOpenCommonCard: (sessionId: string) => void;
}

export function ThreadMessages({
  ref,
  thread,
  focusSequence,
  header,
  onReply,
  onReport,
  onOpenCommonCard,
}: ThreadMessagesProps) {
  const { id: threadId, isRequest } = thread;
  const conversation = useMemo(() => ({ threadId }), [threadId]);
  const history = useThreadHistory(thread, focusSequence);
  const isOnline = useIsOnline();
  const masksWords = useMasksWords(thread);
  const isOpen = thread.state === 'open';
  const isWritable = isOpen && !isRequest && isOnline;
  const [messageToUnsend, setMessageToUnsend] = useState<TextMessage | null>(null);
  const unsending = useMutation({
    mutationFn: (message: TextMessage) => unsendMessage(threadId, message.id),
    onSettled: () => setMessageToUnsend(null),
    onError: showErrorToast,
  });

  useReadMarker(
    thread,
    history.query.data && (history.query.data.messages.at(-1)?.sequence ?? thread.lastSequence),
  );
  useImperativeHandle(ref, () => ({
    showNewest: () => {
      if (history.query.data?.hasNewer) history.showNewest();
    },
  }));

  function getMessageActions(message: TextMessage): SheetAction[] {
    if (message.sender === 'partner') {
      return isOnline
        ? [{ label: 'Report', icon: 'flag', pastel: 'yellow', onPress: () => onReport(message) }]
        : [];
    }
    return isWritable
      ? [
          {
            label: 'Unsend',
            icon: 'trash-2',
            isDanger: true,
            onPress: () => setMessageToUnsend(message),
          },
        ]
      : [];
  }

  function reactToMessage(message: TextMessage, emoji: string | null): void {
    setReaction(threadId, message.id, emoji).catch(showErrorToast);
  }

  return (
    <>
      <QueryState query={history.query} skeleton={<ThreadSkeleton />}>
        {(loadedRange) => (
          <MessageList
            {...loadedRange}
            key={history.anchorSequence}
            conversation={conversation}
            partnerName={getShortName(thread.partner)}
            header={header}
            hasTappableLinks={!isRequest}
            masksOffensiveWords={masksWords}
            blursPhotos={isRequest}
            partnerReadSequence={thread.partnerReadSequence}
            partnerReadAt={thread.partnerReadAt}
            firstUnreadSequence={history.firstUnreadSequence}
            focus={history.focus}
            isLoadingOlder={history.isLoadingOlder}
            onLoadOlder={history.loadOlder}
            onLoadNewer={history.loadNewer}
            onShowNewest={history.showNewest}
            onPressQuote={history.focusMessage}
            onOpenCommonCard={isOpen ? onOpenCommonCard : undefined}
            onReply={isWritable ? onReply : undefined}
            onReact={isWritable ? reactToMessage : undefined}
            getMessageActions={getMessageActions}
          />
        )}
      </QueryState>
      {messageToUnsend && (
        <ConfirmSheet
          isOpen
          isDanger
          title="Unsend this message?"
          message="It will be removed for both of you, though they may have seen it already."
          confirmLabel="Unsend for both"
          isLoading={unsending.isPending}
          onConfirm={() => unsending.mutate(messageToUnsend)}
          onClose={() => setMessageToUnsend(null)}
        />
      )}
    </>
  );
}
