import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MediaSourceSheet } from '../../../components/media/MediaSourceSheet';
import { VoiceRecorder } from '../../../components/media/VoiceRecorder';
import {
  FloatingBar,
  Icon,
  maxFontScale,
  showToast,
  spacing,
  Text,
  Touchable,
} from '../../../design-system';
import { LIMITS } from '../../../services/api/limits.generated';
import type { PickRequest } from '../../../services/device/mediaPicker';
import type { LocalMedia } from '../../../services/media/localMedia';
import { addDraftMedia } from '../../../services/posts/postDraftStore';
import { getAttachmentError } from '../draftRules';

const ATTACHMENT_BUTTONS = [
  { type: 'photo', icon: 'image', label: 'Photos', accessibilityLabel: 'Add photos' },
  { type: 'video', icon: 'video', label: 'Video', accessibilityLabel: 'Add a video' },
  { type: 'voice', icon: 'mic', label: 'Voice', accessibilityLabel: 'Record a voice note' },
] as const;

interface AttachmentBarProps {
  media: readonly LocalMedia[];
  disabled: boolean;
  isRecording: boolean;
  onRecordingChange: (isRecording: boolean) => void;
}

/** Adds photos, a video or a voice note to the draft. A button that cannot add says why. */
export function AttachmentBar({
  media,
  disabled,
  isRecording,
  onRecordingChange,
}: AttachmentBarProps) {
  const [sourceRequest, setSourceRequest] = useState<PickRequest | null>(null);

  function startAttachment(type: LocalMedia['type']): void {
    const error = getAttachmentError(media, type);
    if (error) showToast({ message: error });
    else if (type === 'voice') onRecordingChange(true);
    else if (type === 'video') setSourceRequest({ type });
    else setSourceRequest({ type, maxCount: LIMITS.postPhotoMaxCount - media.length });
  }

  function attachRecording(voiceNote: LocalMedia): void {
    addDraftMedia([voiceNote]);
    onRecordingChange(false);
  }

  return (
    <FloatingBar style={styles.bar}>
      {isRecording ? (
        <VoiceRecorder
          confirmLabel="Attach voice note"
          confirmIcon="check"
          onConfirm={attachRecording}
          onClose={() => onRecordingChange(false)}
        />
      ) : (
        ATTACHMENT_BUTTONS.map(({ type, icon, label, accessibilityLabel }) => {
          const color = getAttachmentError(media, type) ? 'secondary' : 'accent';
          return (
            <Touchable
              key={type}
              accessibilityLabel={accessibilityLabel}
              disabled={disabled}
              onPress={() => startAttachment(type)}
              style={styles.button}
            >
              <Icon name={icon} color={color} />
              <Text variant="labelSmall" color={color} maxFontSizeMultiplier={maxFontScale.compact}>
                {label}
              </Text>
            </Touchable>
          );
        })
      )}
      <MediaSourceSheet
        request={sourceRequest}
        onClose={() => setSourceRequest(null)}
        onPicked={addDraftMedia}
      />
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: 0 },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
