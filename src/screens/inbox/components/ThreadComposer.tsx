import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Composer, type ComposerHandle } from '../../../components/chat/Composer';
import { MessageQuote } from '../../../components/chat/MessageQuote';
import { summarizeMessage } from '../../../components/chat/messageText';
import { showErrorToast } from '../../../components/showErrorToast';
import { IconButton, sizes, spacing } from '../../../design-system';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { LIMITS } from '../../../services/api/limits.generated';
import { ensureThread } from '../../../services/api/threads';
import type { Schemas } from '../../../services/api/types';
import { outbox, type OutgoingMessage } from '../../../services/outbox/outbox';
import { getDraft, saveDraft } from '../../../services/threads/draftStore';
import type { ThreadSubject } from '../hooks/useThreadSubject';
import { getShortName } from '../threadText';

interface ThreadComposerProps {
  ref: Ref<ComposerHandle>;
  subject: ThreadSubject;
  replyTo: Schemas['ReplyPreview'] | null;
  onCancelReply: () => void;
  onSent: () => void;
}

export function ThreadComposer({
  ref,
  subject,
  replyTo,
  onCancelReply,
  onSent,
}: ThreadComposerProps) {
  const { thread, partner } = subject;
  const partnerName = getShortName(partner);
  const isOnline = useIsOnline();

  /** Resolves to false when the thread cannot be created, so that what was composed is kept. */
  function prepareThread(): Promise<boolean> {
    return ensureThread(partner.id).then(
      () => true,
      (error: unknown) => {
        showErrorToast(error);
        return false;
      },
    );
  }

  async function sendMessages(contents: Omit<OutgoingMessage, 'conversation'>[]): Promise<void> {
    const conversation = { threadId: thread?.id ?? (await ensureThread(partner.id)) };
    contents.forEach((content, index) =>
      outbox.enqueue({ ...content, conversation, replyTo: index === 0 ? replyTo : null }),
    );
    onSent();
  }

  return (
    <Composer
      ref={ref}
      conversation={thread && { threadId: thread.id }}
      placeholder={`Message ${partnerName}`}
      maxLength={LIMITS.directMessageMaxLength}
      initialText={getDraft(partner.id)}
      onChangeText={(text) => saveDraft(partner.id, text)}
      isSendDisabled={!isOnline}
      confirmSend={thread ? undefined : prepareThread}
      onSend={(body) => void sendMessages([{ body }]).catch(showErrorToast)}
      accessory={
        replyTo && (
          <View style={styles.reply}>
            <MessageQuote
              title={`Replying to ${replyTo.sender === 'me' ? 'yourself' : partnerName}`}
              text={summarizeMessage(replyTo)}
            />
            <IconButton
              icon="x"
              iconSize={sizes.icon}
              color="secondary"
              accessibilityLabel="Cancel reply"
              onPress={onCancelReply}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  reply: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.sm,
  },
});
