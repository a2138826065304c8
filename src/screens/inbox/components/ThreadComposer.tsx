import { type Ref, useState } from 'react';
import { Composer, type ComposerHandle } from '../../../components/chat/Composer';
import { DiscardChangesSheet } from '../../../components/DiscardChangesSheet';
import { MediaSourceSheet } from '../../../components/media/MediaSourceSheet';
import { VoiceRecorder } from '../../../components/media/VoiceRecorder';
import { IconButton } from '../../../design-system';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { LIMITS } from '../../../services/api/limits.generated';
import type { Schemas } from '../../../services/api/types';
import type { LocalMedia } from '../../../services/media/localMedia';
import { getDraft, saveDraft } from '../../../services/threads/draftStore';
import { usePickedPhotos } from '../hooks/usePickedPhotos';
import type { ThreadSubject } from '../hooks/useThreadSubject';
import { createThreadSender } from '../threadSender';
import { getShortName } from '../threadText';
import { PickedPhotos, ReplyBar } from './ComposerAttachments';

const MAX_PHOTO_COUNT = 4;

interface ThreadComposerProps {
  ref: Ref<ComposerHandle>;
  subject: ThreadSubject;
  replyTo: Schemas['ReplyPreview'] | null;
  onCancelReply: () => void;
  onSent: () => void;
}

/** The composer with a thread's draft, reply, photos and voice notes. */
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
  const [mode, setMode] = useState<'typing' | 'picking' | 'recording'>('typing');
  const { photos, addPhotos, removePhoto, takePhotos } = usePickedPhotos();
  const { sendMessage, prepareThread } = createThreadSender(subject);
  const hasPhotos = photos.length > 0;

  /** The thread comes first, because a recording has no draft to fall back on. */
  async function startRecording(): Promise<void> {
    if (!prepareThread || (await prepareThread())) setMode('recording');
  }

  function submitMessage(body: string, media: LocalMedia[]): void {
    sendMessage({ body, media, replyTo });
    setMode('typing');
    onSent();
  }

  return (
    <>
      <Composer
        ref={ref}
        conversation={thread && { threadId: thread.id }}
        placeholder={hasPhotos ? 'Add a caption' : `Message ${partnerName}`}
        maxLength={LIMITS.directMessageMaxLength}
        initialText={getDraft(partner.id)}
        onChangeText={(text) => saveDraft(partner.id, text)}
        isSendDisabled={!isOnline}
        hasAttachment={hasPhotos}
        confirmSend={prepareThread}
        onSend={(body) => submitMessage(body, takePhotos())}
        accessory={
          <>
            {replyTo && (
              <ReplyBar replyTo={replyTo} partnerName={partnerName} onCancel={onCancelReply} />
            )}
            {hasPhotos && <PickedPhotos photos={photos} onRemove={removePhoto} />}
          </>
        }
        attachControl={
          <IconButton
            icon="plus"
            color="secondary"
            accessibilityLabel="Add photos"
            disabled={!isOnline || photos.length >= MAX_PHOTO_COUNT}
            onPress={() => setMode('picking')}
          />
        }
        microphoneControl={
          <IconButton
            icon="mic"
            color="secondary"
            accessibilityLabel="Record a voice note"
            disabled={!isOnline}
            onPress={() => void startRecording()}
          />
        }
        recorder={
          mode === 'recording' ? (
            <VoiceRecorder
              confirmLabel="Send voice note"
              onConfirm={(voiceNote) => submitMessage('', [voiceNote])}
              onClose={() => setMode('typing')}
            />
          ) : undefined
        }
      />
      <MediaSourceSheet
        request={
          mode === 'picking' ? { type: 'photo', maxCount: MAX_PHOTO_COUNT - photos.length } : null
        }
        onClose={() => setMode('typing')}
        onPicked={addPhotos}
      />
      <DiscardChangesSheet
        hasChanges={hasPhotos || mode === 'recording'}
        title={hasPhotos ? 'Discard your photos?' : 'Discard your voice note?'}
        message="Nothing has been sent yet."
      />
    </>
  );
}
