import { useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChatLayout } from '../../../../components/chat/ChatLayout';
import { Composer, type ComposerHandle } from '../../../../components/chat/Composer';
import { MessageList } from '../../../../components/chat/MessageList';
import { CommonCardSheet } from '../../../../components/commonCard/CommonCardSheet';
import { useMember } from '../../../../contexts/AccountContext';
import { Banner, Entrance, spacing } from '../../../../design-system';
import { LIMITS } from '../../../../services/api/limits.generated';
import { answerIcebreaker } from '../../../../services/api/sessions';
import type { Schemas } from '../../../../services/api/types';
import { sessionDrafts } from '../../../../services/match/sessionDrafts';
import { outbox } from '../../../../services/outbox/outbox';
import { useIdentityCheck } from '../../hooks/useIdentityCheck';
import { useHasPassed } from '../../hooks/useServerTime';
import { useTimeWarning } from '../../hooks/useTimeWarning';
import { ChatIntroduction } from './ChatIntroduction';
import { ConnectionBanner } from './ConnectionBanner';
import { IdentityWarningSheet } from './IdentityWarningSheet';
import { RevealPrompt } from './RevealPrompt';
import { SessionHeader } from './SessionHeader';
import type { SessionViewProps } from './SessionSheets';

const WARNING_BANNER_DURATION_SECONDS = 8;

export function ChatView({
  session,
  onOpenSheet,
  isChatOver,
}: SessionViewProps & { isChatOver: boolean }) {
  const { id: sessionId, myAlias, partnerAlias } = session;
  const { displayName, hidesOffensiveWords } = useMember().profile;
  const conversation = useMemo(() => ({ sessionId }), [sessionId]);
  const composerRef = useRef<ComposerHandle>(null);
  const [isCardOpen, setIsCardOpen] = useState(false);
  const { warning, confirmSend } = useIdentityCheck(displayName);
  const listHeader = useMemo(
    () => (
      <ChatIntroduction
        myAlias={myAlias}
        partnerAlias={partnerAlias}
        onOpenCard={() => setIsCardOpen(true)}
      />
    ),
    [myAlias, partnerAlias],
  );
  const handleAnswer = useCallback(
    ({ icebreakerId }: Schemas['IcebreakerMessage'], answer: boolean) =>
      answerIcebreaker(sessionId, icebreakerId, answer),
    [sessionId],
  );

  function insertOpeningLine(text: string): void {
    const draft = sessionDrafts.get(sessionId)?.trim();
    composerRef.current?.setText(draft ? `${draft} ${text}` : text);
    composerRef.current?.focus();
  }

  return (
    <ChatLayout>
      <View style={styles.header}>
        <SessionHeader
          session={session}
          onOpenSheet={onOpenSheet}
          onOpenCard={() => setIsCardOpen(true)}
        />
        <ConnectionBanner session={session} />
        {!isChatOver && <TimeWarningBanner endsAt={session.endsAt} />}
      </View>
      <MessageList
        conversation={conversation}
        messages={session.messages}
        partnerName={partnerAlias}
        masksOffensiveWords={hidesOffensiveWords}
        onAnswerIcebreaker={isChatOver ? undefined : handleAnswer}
        header={listHeader}
      />
      {isChatOver ? (
        <RevealPrompt session={session} />
      ) : (
        <Composer
          ref={composerRef}
          conversation={conversation}
          placeholder={`Message ${partnerAlias}`}
          maxLength={LIMITS.sessionMessageMaxLength}
          initialText={sessionDrafts.get(sessionId)}
          onChangeText={(text) => sessionDrafts.set(sessionId, text)}
          confirmSend={confirmSend}
          onSend={(body) => outbox.enqueue({ conversation, body })}
        />
      )}
      <CommonCardSheet
        sessionId={sessionId}
        isOpen={isCardOpen}
        onClose={() => setIsCardOpen(false)}
        onOpeningLine={isChatOver ? undefined : insertOpeningLine}
      />
      {warning && !isChatOver && (
        <IdentityWarningSheet warning={warning} partnerAlias={partnerAlias} />
      )}
    </ChatLayout>
  );
}

function TimeWarningBanner({ endsAt }: { endsAt: string | null }) {
  const warning = useTimeWarning(endsAt);
  const hiddenAtSeconds = WARNING_BANNER_DURATION_SECONDS - (warning?.remainingSeconds ?? 0);
  const isOver = useHasPassed(endsAt, hiddenAtSeconds * 1000);
  if (!warning || isOver) return null;
  return (
    <Entrance style={styles.banner}>
      <Banner tone="warning" icon="clock" message={warning.message} />
    </Entrance>
  );
}

const styles = StyleSheet.create({
  // Above the reveal prompt's scrim, so that the menu stays reachable.
  header: { zIndex: 1 },
  banner: { marginHorizontal: spacing.gutter, marginTop: spacing.sm },
});
