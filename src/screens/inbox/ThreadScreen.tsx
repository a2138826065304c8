import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ChatLayout } from '../../components/chat/ChatLayout';
import { CommonCardSheet } from '../../components/commonCard/CommonCardSheet';
import { NotFoundState } from '../../components/NotFoundState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryState } from '../../components/QueryState';
import { SafetySheet } from '../../components/safety/SafetySheet';
import { spacing } from '../../design-system';
import type { ScreenProps } from '../../navigation/types';
import { ThreadBody } from './components/ThreadBody';
import { ThreadHeader } from './components/ThreadHeader';
import { ThreadMenu } from './components/ThreadMenu';
import { ThreadSkeleton } from './components/ThreadSkeleton';
import { useThreadSubject } from './hooks/useThreadSubject';

type OpenSheet =
  | { type: 'menu' }
  | { type: 'report' | 'block'; messageId?: string }
  | { type: 'card'; sessionId: string };

export function ThreadScreen({ route: { params }, navigation }: ScreenProps<'Thread'>) {
  const subjectQuery = useThreadSubject(params);
  const subject = subjectQuery.data;
  const threadId = subject?.thread?.id;
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setSheet(null);
  const openCommonCard = useCallback(
    (sessionId: string) => setSheet({ type: 'card', sessionId }),
    [],
  );

  // Notifications recognize the open conversation by the route's `threadId`.
  useEffect(() => {
    if (threadId !== undefined && params.threadId === undefined) navigation.setParams({ threadId });
  }, [navigation, params.threadId, threadId]);

  return (
    <ChatLayout>
      <ThreadHeader subject={subject} onOpenMenu={() => setSheet({ type: 'menu' })} />
      <OfflineBanner message="You’re offline. Showing saved messages." style={styles.banner} />
      <QueryState
        query={subjectQuery}
        skeleton={<ThreadSkeleton />}
        notFound={
          <NotFoundState
            icon="message-circle"
            title="Conversation not found"
            message="It isn’t available anymore."
          />
        }
      >
        {(loadedSubject) => (
          <ThreadBody
            subject={loadedSubject}
            focusSequence={'focusSequence' in params ? params.focusSequence : undefined}
            onBlock={() => setSheet({ type: 'block' })}
            onReport={(message) => setSheet({ type: 'report', messageId: message.id })}
            onOpenCommonCard={openCommonCard}
          />
        )}
      </QueryState>
      {subject && sheet?.type === 'menu' && (
        <ThreadMenu
          subject={subject}
          onOpenCommonCard={openCommonCard}
          onReport={() => setSheet({ type: 'report' })}
          onBlock={() => setSheet({ type: 'block' })}
          onClose={closeSheet}
        />
      )}
      {subject && (sheet?.type === 'report' || sheet?.type === 'block') && (
        <SafetySheet
          target={
            sheet.messageId
              ? { type: 'message', id: sheet.messageId, person: subject.partner }
              : { type: 'user', person: subject.partner }
          }
          initialStep={sheet.type}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'card' && (
        <CommonCardSheet
          isOpen
          sessionId={sheet.sessionId}
          partnerName={subject?.partner.name}
          onClose={closeSheet}
        />
      )}
    </ChatLayout>
  );
}

const styles = StyleSheet.create({ banner: { marginTop: spacing.sm, marginBottom: 0 } });
