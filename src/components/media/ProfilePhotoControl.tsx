import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { Button, createStyles, Icon, sizes, Text } from '../../design-system';
import { getErrorText } from '../../services/api/errorMessages';
import type { Schemas } from '../../services/api/types';
import { deleteLocalMedia, type LocalMedia } from '../../services/media/localMedia';
import { PersonAvatar } from '../PersonAvatar';
import { MediaImage } from './MediaImage';
import { MediaSourceSheet } from './MediaSourceSheet';
import { UploadOverlay } from './UploadOverlay';
import { useMediaUploads } from './useMediaUploads';

const PHOTO_REQUEST = { type: 'photo', maxCount: 1 } as const;
const PHOTO_SIZE = 80;

interface ProfilePhotoControlProps {
  /** Its initials show while there is no photo. */
  name: string;
  photo: Schemas['MediaRef'] | null;
  /** Receives a finished upload, which the caller still has to save to the profile. */
  onChange: (photo: Schemas['MediaRef'] | null) => void;
  onUploadingChange?: (isUploading: boolean) => void;
}

/** Picks, uploads and removes a profile photo. */
export function ProfilePhotoControl(props: ProfilePhotoControlProps) {
  const { name, photo, onChange, onUploadingChange } = props;
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [pickedMedia, setPickedMedia] = useState<LocalMedia[]>([]);
  const { uploads, isUploading, retry } = useMediaUploads(pickedMedia);
  const upload = uploads.find(({ status }) => status !== 'uploaded');
  const uploadedPhoto = uploads.find((item) => item.status === 'uploaded')?.ref;

  useEffect(() => () => deleteLocalMedia(pickedMedia), [pickedMedia]);
  const reportPhoto = useEffectEvent(onChange);
  useEffect(() => {
    if (uploadedPhoto) reportPhoto(uploadedPhoto);
  }, [uploadedPhoto]);
  const reportUploading = useEffectEvent((value: boolean) => onUploadingChange?.(value));
  useEffect(() => {
    reportUploading(isUploading);
  }, [isUploading]);

  function renderPicture() {
    if (upload) return <MediaImage media={upload.media} variant="thumbnail" />;
    if (!photo && name.trim() === '') return <Icon name="camera" color="secondary" />;
    return <PersonAvatar person={{ name, photo, appearance: 'named' }} size={PHOTO_SIZE} />;
  }

  function renderButton(label: string, onPress: () => void, accessibilityLabel?: string) {
    const button = { label, onPress, accessibilityLabel };
    return <Button {...button} size="small" variant="secondary" />;
  }

  return (
    <View style={styles.root}>
      <View style={styles.row}>
        <View style={styles.picture}>
          {renderPicture()}
          {upload?.status === 'uploading' && <UploadOverlay progress={upload.progress} />}
        </View>
        <View style={styles.buttons}>
          {!upload &&
            renderButton(photo ? 'Change photo' : 'Add a photo', () => setIsSheetOpen(true))}
          {!upload && photo && renderButton('Remove', () => onChange(null), 'Remove photo')}
          {upload?.status === 'failed' &&
            renderButton('Retry', () => retry(upload.media.id), 'Retry photo')}
          {upload && renderButton('Cancel', () => setPickedMedia([]), 'Cancel upload')}
        </View>
      </View>
      {upload?.status === 'failed' && (
        <Text role="alert" variant="caption" color="danger">
          {getErrorText(upload.error)}
        </Text>
      )}
      <MediaSourceSheet
        request={isSheetOpen ? PHOTO_REQUEST : null}
        onClose={() => setIsSheetOpen(false)}
        onPicked={setPickedMedia}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  root: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  picture: {
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.round,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  buttons: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
