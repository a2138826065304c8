import { useRecyclingState } from '@shopify/flash-list';
import { Pressable, View } from 'react-native';
import { createStyles, haptics, Text } from '../../design-system';
import { useChatContext } from './ChatContext';
import { type BubbleRow, getSender, isStoredMessage } from './chatRows';
import { FailedStatus, SendingStatus, StatusCaption } from './DeliveryStatus';
import { MessageBody } from './MessageBody';
import { MessageQuote } from './MessageQuote';
import { summarizeMessage } from './messageText';
import { maskOffensiveWords } from './offensiveWords';
import { ReactionBadge } from './Reactions';

const JOINED_CORNER_RADIUS = 6;
const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Message options' }];

interface MessageBubbleProps extends BubbleRow {
  isHighlighted: boolean;
}

export function MessageBubble(props: MessageBubbleProps) {
  const { id, source, joinsPrevious, joinsNext, isHighlighted } = props;
  const styles = useStyles();
  const chat = useChatContext();
  const [isUnmasked, setIsUnmasked] = useRecyclingState(false, [id]);
  const isOwn = getSender(source) === 'me';
  const message = isStoredMessage(source) ? source : null;
  const { replyTo } = source;

  const maskText = (text: string, sender: string) =>
    chat.masksOffensiveWords && sender === 'partner' && !isUnmasked
      ? maskOffensiveWords(text)
      : text;
  const body = source.body === null ? null : maskText(source.body, getSender(source));
  const quote = replyTo && maskText(summarizeMessage(replyTo), replyTo.sender);
  const isMasked = body !== source.body;

  function openActions(): void {
    haptics.medium();
    chat.onOpenActions(source);
  }

  function handlePress(): void {
    if (isMasked) setIsUnmasked(true);
    else if (replyTo) chat.onPressQuote?.(replyTo.sequence);
  }

  const rowStyle = [styles.row, isOwn && styles.ownRow, joinsNext && styles.joinedRow];
  if (message?.isUnsent) {
    return (
      <View style={rowStyle}>
        <View style={[styles.bubble, styles.unsentBubble]}>
          <Text variant="bodySmall" color="secondary">
            {isOwn ? 'You' : chat.partnerName} unsent a message
          </Text>
        </View>
      </View>
    );
  }

  return (
    <View style={rowStyle}>
      <Pressable
        role="button"
        aria-label={`${isOwn ? 'You' : chat.partnerName}${quote ? `, replying to “${quote}”` : ''}: ${body}`}
        accessibilityHint={isMasked ? 'Shows the hidden words' : undefined}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={openActions}
        onPress={handlePress}
        onLongPress={openActions}
        style={({ pressed }) => [
          styles.bubble,
          isOwn && styles.ownBubble,
          joinsPrevious && (isOwn ? styles.joinedTopRight : styles.joinedTopLeft),
          joinsNext && (isOwn ? styles.joinedBottomRight : styles.joinedBottomLeft),
          isHighlighted && styles.highlightedBubble,
          pressed && styles.pressedBubble,
        ]}
      >
        {quote !== null && <MessageQuote text={quote} />}
        {body !== null && (
          <MessageBody
            text={body}
            hasTappableLinks={Boolean(chat.hasTappableLinks) && !isMasked}
            onLongPress={openActions}
          />
        )}
        {isMasked && (
          <Text variant="caption" color="secondary">
            Tap to show hidden words
          </Text>
        )}
      </Pressable>
      {message && <ReactionBadge {...message.reactions} />}
      <BubbleStatus {...props} />
    </View>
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
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.bubble,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  ownBubble: { borderColor: colors.tint, backgroundColor: colors.tint },
  unsentBubble: { borderStyle: 'dashed', backgroundColor: colors.transparent },
  highlightedBubble: { borderColor: pastels.yellow.text, backgroundColor: pastels.yellow.fill },
  pressedBubble: { opacity: 0.8 },
  joinedTopLeft: { borderTopLeftRadius: JOINED_CORNER_RADIUS },
  joinedTopRight: { borderTopRightRadius: JOINED_CORNER_RADIUS },
  joinedBottomLeft: { borderBottomLeftRadius: JOINED_CORNER_RADIUS },
  joinedBottomRight: { borderBottomRightRadius: JOINED_CORNER_RADIUS },
}));
