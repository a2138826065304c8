import { View } from 'react-native';
import { createStyles, Icon, IconButton, sizes, Text, Touchable } from '../../design-system';
import type { LocalMedia } from '../../services/media/localMedia';
import type { MediaUpload } from '../../services/media/uploadGroup';
import { MediaImage } from './MediaImage';
import { UploadOverlay } from './UploadOverlay';
import { VideoPlayer } from './VideoPlayer';
import { VoicePlayer } from './VoicePlayer';

const TYPE_NAMES = { photo: 'photo', video: 'video', voice: 'voice note' };
const REMOVE_BADGE_SIZE = 26;

interface AttachmentTilesProps {
  uploads: readonly MediaUpload[];
  onRetry: (id: string) => void;
  /** Removing an item from the list given to `useMediaUploads` also cancels its upload. */
  onRemove: (media: LocalMedia) => void;
}

/** The attachments of a form, each with its upload progress, retry and removal. */
export function AttachmentTiles({ uploads, onRetry, onRemove }: AttachmentTilesProps) {
  const styles = useStyles();
  return (
    <View style={styles.tiles}>
      {uploads.map((upload, index) => (
        <AttachmentTile
          key={upload.media.id}
          upload={upload}
          name={`${TYPE_NAMES[upload.media.type]}${uploads.length > 1 ? ` ${index + 1}` : ''}`}
          onRetry={() => onRetry(upload.media.id)}
          onRemove={() => onRemove(upload.media)}
        />
      ))}
    </View>
  );
}

interface AttachmentTileProps {
  upload: MediaUpload;
  name: string;
  onRetry: () => void;
  onRemove: () => void;
}

function AttachmentTile({ upload, name, onRetry, onRemove }: AttachmentTileProps) {
  const styles = useStyles();
  const { media } = upload;
  const isVoice = media.type === 'voice';
  return (
    <View style={styles[media.type]}>
      <View style={styles.content}>
        {media.type === 'photo' && <MediaImage media={media} variant="thumbnail" />}
        {media.type === 'video' && <VideoPlayer media={media} />}
        {isVoice && <VoicePlayer media={media} />}
        {upload.status === 'uploading' && <UploadOverlay progress={upload.progress} />}
        {upload.status === 'failed' && (
          <Touchable accessibilityLabel={`Retry ${name}`} onPress={onRetry} style={styles.retry}>
            <Icon name="refresh-cw" color="onMedia" size={sizes.iconSmall} />
            <Text variant="labelSmall" color="onMedia">
              Retry
            </Text>
          </Touchable>
        )}
      </View>
      {isVoice ? (
        <IconButton icon="x" accessibilityLabel={`Remove ${name}`} onPress={onRemove} />
      ) : (
        <Touchable accessibilityLabel={`Remove ${name}`} onPress={onRemove} style={styles.remove}>
          <View style={styles.removeBadge}>
            <Icon name="x" color="onMedia" size={sizes.iconSmall} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => {
  const centered = { alignItems: 'center', justifyContent: 'center' } as const;
  return {
    tiles: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      rowGap: spacing.sm,
    },
    photo: { width: '48.8%', aspectRatio: 4 / 3, flexDirection: 'row' },
    video: { width: '100%', flexDirection: 'row' },
    voice: { width: '100%', flexDirection: 'row', alignItems: 'center' },
    content: {
      flex: 1,
      overflow: 'hidden',
      borderRadius: radii.bubble,
      backgroundColor: colors.skeleton,
    },
    retry: {
      ...centered,
      position: 'absolute',
      inset: 0,
      flexDirection: 'row',
      gap: spacing.sm,
      backgroundColor: colors.mediaScrim,
    },
    remove: { ...centered, position: 'absolute', top: 0, right: 0 },
    removeBadge: {
      ...centered,
      width: REMOVE_BADGE_SIZE,
      height: REMOVE_BADGE_SIZE,
      borderRadius: radii.round,
      backgroundColor: colors.mediaScrim,
    },
  };
});
