import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ChatLayout } from '../../components/chat/ChatLayout';
import { CommonCardSheet } from '../../components/commonCard/CommonCardSheet';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryState } from '../../components/QueryState';
import { EmptyState, spacing } from '../../design-system';
import type { ScreenProps } from '../../navigation/types';
import { ThreadBody } from './components/ThreadBody';
import { ThreadHeader } from './components/ThreadHeader';
import { ThreadMenu, type ThreadMenuRequest } from './components/ThreadMenu';
import { ThreadSkeleton } from './components/ThreadSkeleton';
import { useThreadSubject } from './hooks/useThreadSubject';

export function ThreadScreen({ route: { params }, navigation }: ScreenProps<'Thread'>) {
  const subjectQuery = useThreadSubject(params);
  const subject = subjectQuery.data;
  const threadId = subject?.thread?.id;
  const [menuRequest, setMenuRequest] = useState<ThreadMenuRequest | null>(null);
  const [cardSessionId, setCardSessionId] = useState<string | null>(null);

  // Notifications recognize the open conversation by the route's `threadId`.
  useEffect(() => {
    if (threadId !== undefined && params.threadId === undefined) navigation.setParams({ threadId });
  }, [navigation, params.threadId, threadId]);

  return (
    <ChatLayout>
      <ThreadHeader subject={subject} onOpenMenu={() => setMenuRequest({ step: 'menu' })} />
      <OfflineBanner
        message="You’re offline. You can send again once you’re back."
        style={styles.banner}
      />
      <QueryState
        query={subjectQuery}
        skeleton={<ThreadSkeleton />}
        notFound={
          <EmptyState
            icon="message-circle"
            palette="muted"
            title="Conversation not found"
            message="It isn’t available anymore."
            action={{ label: 'Go back', onPress: () => navigation.goBack() }}
          />
        }
      >
        {(loadedSubject) => (
          <ThreadBody
            subject={loadedSubject}
            focusSequence={'focusSequence' in params ? params.focusSequence : undefined}
            onBlock={() => setMenuRequest({ step: 'block' })}
            onReport={(message) => setMenuRequest({ step: 'report', messageId: message.id })}
            onOpenCommonCard={setCardSessionId}
          />
        )}
      </QueryState>
      {subject && menuRequest && (
        <ThreadMenu
          request={menuRequest}
          subject={subject}
          onOpenCommonCard={setCardSessionId}
          onClose={() => setMenuRequest(null)}
        />
      )}
      {cardSessionId !== null && (
        <CommonCardSheet
          isOpen
          sessionId={cardSessionId}
          partnerName={subject?.partner.name}
          onClose={() => setCardSessionId(null)}
        />
      )}
    </ChatLayout>
  );
}

const styles = StyleSheet.create({ banner: { marginTop: spacing.sm, marginBottom: 0 } });
