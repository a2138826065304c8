import { StyleSheet, View } from 'react-native';
import { ProgressBar, spacing } from '../../design-system';
import type { DisplayMedia } from '../../services/media/localMedia';
import { outbox } from '../../services/outbox/outbox';
import { useUploadProgressStore } from '../../services/outbox/uploadEntryMedia';
import { PhotoGrid } from '../media/PhotoGrid';
import { UploadOverlay } from '../media/UploadOverlay';
import { VoicePlayer } from '../media/VoicePlayer';

interface MessageMediaProps {
  media: DisplayMedia;
  /** The `clientMessageId` of the outbox entry, while its upload is unfinished. */
  uploadId: string | null;
  isBlurred: boolean;
  onLongPress: () => void;
}

export function MessageMedia({ media, uploadId, isBlurred, onLongPress }: MessageMediaProps) {
  const progress = useUploadProgressStore((state) =>
    uploadId === null ? 0 : (state[uploadId] ?? 0),
  );
  if (media.type === 'voice') {
    return (
      <View style={styles.voice}>
        <VoicePlayer media={media} variant="bare" onLongPress={onLongPress} />
        {uploadId !== null && <ProgressBar progress={progress} accessibilityLabel="Uploading" />}
      </View>
    );
  }
  return (
    <View>
      <PhotoGrid photos={[media]} isBlurred={isBlurred} onLongPress={onLongPress} />
      {uploadId !== null && (
        <UploadOverlay progress={progress} onCancel={() => outbox.discard(uploadId)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ voice: { paddingHorizontal: 10, paddingVertical: spacing.xs } });
