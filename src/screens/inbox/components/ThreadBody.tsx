import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ComposerHandle } from '../../../components/chat/Composer';
import { LockedComposer } from '../../../components/chat/LockedComposer';
import { toReplyPreview } from '../../../components/chat/messageText';
import { getErrorCodeText } from '../../../services/api/errorMessages';
import type { Schemas } from '../../../services/api/types';
import { getDraft } from '../../../services/threads/draftStore';
import type { ThreadSubject } from '../hooks/useThreadSubject';
import { RequestBar } from './RequestBar';
import { ThreadComposer } from './ThreadComposer';
import { ThreadIntro } from './ThreadIntro';
import { ThreadMessages, type ThreadMessagesHandle } from './ThreadMessages';

interface ThreadBodyProps {
  subject: ThreadSubject;
  focusSequence: number | undefined;
  onBlock: () => void;
  onReport: (message: Schemas['TextMessage']) => void;
  onOpenCommonCard: (sessionId: string) => void;
}

/** A block reads the same for both users, so that neither learns who made it. */
function getLockedText({ thread, canMessage }: ThreadSubject): string | null {
  if (thread?.state === 'deleted') return 'This account has been deleted.';
  if (thread?.state === 'unavailable') return getErrorCodeText('thread_read_only');
  return canMessage ? null : getErrorCodeText('dm_not_allowed');
}

export function ThreadBody({ subject, onBlock, ...messagesProps }: ThreadBodyProps) {
  const { thread, partner } = subject;
  const composerRef = useRef<ComposerHandle>(null);
  const messagesRef = useRef<ThreadMessagesHandle>(null);
  const [replyTo, setReplyTo] = useState<Schemas['ReplyPreview'] | null>(null);
  const lockedText = getLockedText(subject);
  const intro = <ThreadIntro subject={subject} />;

  const startReply = useCallback((message: Schemas['TextMessage']) => {
    setReplyTo(toReplyPreview(message));
    composerRef.current?.focus();
  }, []);

  // The partner's profile can open the same thread again, and that screen changes the draft.
  useFocusEffect(
    useCallback(() => composerRef.current?.setText(getDraft(partner.id)), [partner.id]),
  );

  function handleSent(): void {
    setReplyTo(null);
    messagesRef.current?.showNewest();
  }

  return (
    <>
      <View style={styles.messages}>
        {thread ? (
          <ThreadMessages
            {...messagesProps}
            ref={messagesRef}
            thread={thread}
            header={intro}
            onReply={startReply}
          />
        ) : (
          <ScrollView contentContainerStyle={styles.intro}>{intro}</ScrollView>
        )}
      </View>
      {lockedText !== null ? (
        <LockedComposer text={lockedText} />
      ) : thread?.isRequest ? (
        <RequestBar thread={thread} onBlock={onBlock} />
      ) : (
        <ThreadComposer
          ref={composerRef}
          subject={subject}
          replyTo={replyTo}
          onCancelReply={() => setReplyTo(null)}
          onSent={handleSent}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  messages: { flex: 1 },
  intro: { flexGrow: 1, justifyContent: 'center' },
});
