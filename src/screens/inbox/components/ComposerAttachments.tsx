import { ScrollView, View } from 'react-native';
import { MessageQuote } from '../../../components/chat/MessageQuote';
import { summarizeMessage } from '../../../components/chat/messageText';
import { MediaImage } from '../../../components/media/MediaImage';
import { createStyles, Icon, IconButton, sizes, Touchable } from '../../../design-system';
import type { Schemas } from '../../../services/api/types';
import type { LocalMedia } from '../../../services/media/localMedia';

const TILE_SIZE = 64;
const REMOVE_ICON_SIZE = 14;

interface ReplyBarProps {
  replyTo: Schemas['ReplyPreview'];
  partnerName: string;
  onCancel: () => void;
}

export function ReplyBar({ replyTo, partnerName, onCancel }: ReplyBarProps) {
  const styles = useStyles();
  return (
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
        onPress={onCancel}
      />
    </View>
  );
}

interface PickedPhotosProps {
  photos: readonly LocalMedia[];
  onRemove: (photo: LocalMedia) => void;
}

export function PickedPhotos({ photos, onRemove }: PickedPhotosProps) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.photos}
    >
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          accessibilityLabel={`Remove photo ${index + 1}`}
          onPress={() => onRemove(photo)}
          style={styles.tile}
        >
          <MediaImage media={photo} variant="thumbnail" />
          <View style={styles.removeBadge}>
            <Icon name="x" color="onMedia" size={REMOVE_ICON_SIZE} />
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  reply: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.sm,
  },
  photos: { gap: 6, padding: spacing.xxs, paddingBottom: 6 },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    overflow: 'hidden',
    borderRadius: radii.row,
    backgroundColor: colors.skeleton,
  },
  removeBadge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.mediaScrim,
  },
}));
