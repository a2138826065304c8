import { View } from 'react-native';
import { createStyles, Text } from '../../design-system';
import { BubbleContent } from './BubbleContent';
import { useChatContext } from './ChatContext';
import { type BubbleRow, getSender, isStoredMessage } from './chatRows';
import { FailedStatus, SendingStatus, StatusCaption } from './DeliveryStatus';
import { REMOVED_MESSAGE_TEXT } from './messageText';
import { ReactionBadge } from './Reactions';
import { SwipeToReply } from './SwipeToReply';

const JOINED_CORNER_RADIUS = 6;
const MEDIA_WIDTH = 248;

export function MessageBubble(props: BubbleRow & { isHighlighted: boolean }) {
  const { id, source, joinsPrevious, joinsNext, removedCount, isHighlighted } = props;
  const styles = useStyles();
  const { onReply } = useChatContext();
  const isOwn = getSender(source) === 'me';
  const message = isStoredMessage(source) ? source : null;
  const rowStyle = [styles.row, isOwn && styles.ownRow, joinsNext && styles.joinedRow];

  if (removedCount > 0) {
    return (
      <View style={rowStyle}>
        <View style={[styles.bubble, styles.unsentBubble]}>
          <Text variant="bodySmall" color="secondary">
            {removedCount === 1 ? REMOVED_MESSAGE_TEXT : `${removedCount} messages removed`}
          </Text>
        </View>
      </View>
    );
  }

  // Dragging a voice note scrubs it.
  const isSwipeable = message && onReply && message.media?.type !== 'voice';
  const isPhoto = source.media?.type === 'photo';
  const bubbleStyle = [
    styles.bubble,
    isOwn && styles.ownBubble,
    source.media && styles.mediaBubble,
    isPhoto && styles.photoBubble,
    joinsPrevious && !isPhoto && (isOwn ? styles.joinedTopRight : styles.joinedTopLeft),
    joinsNext && !isPhoto && (isOwn ? styles.joinedBottomRight : styles.joinedBottomLeft),
    isHighlighted && styles.highlightedBubble,
  ];
  return (
    <SwipeToReply onReply={isSwipeable ? () => onReply(message) : undefined}>
      <View style={rowStyle}>
        <View style={bubbleStyle}>
          <BubbleContent id={id} source={source} />
        </View>
        {message && <ReactionBadge {...message.reactions} />}
        <BubbleStatus {...props} />
      </View>
    </SwipeToReply>
  );
}

function BubbleStatus({ source, joinsNext, receiptText }: BubbleRow) {
  if (!isStoredMessage(source)) {
    const { delivery } = source;
    if (delivery.status === 'failed') {
      return <FailedStatus entry={source} errorCode={delivery.errorCode} />;
    }
    if (delivery.status === 'sending' && !joinsNext) return <SendingStatus />;
  }
  return receiptText === null ? null : <StatusCaption text={receiptText} />;
}

const useStyles = createStyles(({ colors, pastels, radii, sizes, spacing }) => ({
  // Rows are spaced only from below, so loading older history changes no visible row's height.
  row: { alignItems: 'flex-start', paddingBottom: spacing.md },
  ownRow: { alignItems: 'flex-end' },
  joinedRow: { paddingBottom: spacing.xs },
  bubble: {
    maxWidth: '80%',
    overflow: 'hidden',
    borderRadius: radii.bubble,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  ownBubble: { borderColor: colors.tint, backgroundColor: colors.tint },
  mediaBubble: { width: MEDIA_WIDTH },
  photoBubble: { borderWidth: 0 },
  unsentBubble: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderStyle: 'dashed',
    backgroundColor: colors.transparent,
  },
  highlightedBubble: { borderColor: pastels.yellow.text, backgroundColor: pastels.yellow.fill },
  joinedTopLeft: { borderTopLeftRadius: JOINED_CORNER_RADIUS },
  joinedTopRight: { borderTopRightRadius: JOINED_CORNER_RADIUS },
  joinedBottomLeft: { borderBottomLeftRadius: JOINED_CORNER_RADIUS },
  joinedBottomRight: { borderBottomRightRadius: JOINED_CORNER_RADIUS },
}));
