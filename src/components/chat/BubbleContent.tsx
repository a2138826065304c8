import { useRecyclingState } from '@shopify/flash-list';
import { Pressable, StyleSheet } from 'react-native';
import { haptics, spacing, Text } from '../../design-system';
import { useChatContext } from './ChatContext';
import { type BubbleRow, getSender, isStoredMessage } from './chatRows';
import { MessageBody } from './MessageBody';
import { MessageMedia } from './MessageMedia';
import { MessageQuote } from './MessageQuote';
import { summarizeMessage } from './messageText';
import { maskOffensiveWords } from './offensiveWords';

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Message options' }];

/** The attachment, the quote and the text inside a bubble. */
export function BubbleContent({ id, source }: Pick<BubbleRow, 'id' | 'source'>) {
  const chat = useChatContext();
  const [isUnmasked, setIsUnmasked] = useRecyclingState(false, [id]);
  const { replyTo, media } = source;
  const isOwn = getSender(source) === 'me';
  const isUploading =
    !isStoredMessage(source) && source.mediaKey === null && source.delivery.status === 'sending';

  const maskText = (text: string, isOwnText: boolean) =>
    chat.masksOffensiveWords && !isOwnText && !isUnmasked ? maskOffensiveWords(text) : text;
  const body = source.body && maskText(source.body, isOwn);
  const quote = replyTo && maskText(summarizeMessage(replyTo), replyTo.sender === 'me');
  const isMasked = body !== source.body;
  const speaker = (isOwn ? 'You' : chat.partnerName) + (quote ? `, replying to “${quote}”` : '');

  function openActions(): void {
    haptics.medium();
    chat.onOpenActions(source);
  }

  function handlePress(): void {
    if (isMasked) setIsUnmasked(true);
    else if (replyTo) chat.onPressQuote?.(replyTo.sequence);
  }

  return (
    <>
      {media && (
        <MessageMedia
          media={media}
          uploadId={isUploading ? id : null}
          isBlurred={Boolean(chat.blursPhotos) && !isOwn}
          onLongPress={openActions}
        />
      )}
      {(body !== null || quote !== null) && (
        <Pressable
          role="button"
          aria-label={body === null ? speaker : `${speaker}: ${body}`}
          accessibilityHint={isMasked ? 'Shows the hidden words' : undefined}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={openActions}
          onPress={handlePress}
          onLongPress={openActions}
          hitSlop={spacing.xxs}
          style={({ pressed }) => [styles.text, pressed && styles.pressed]}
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
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  pressed: { opacity: 0.7 },
});
