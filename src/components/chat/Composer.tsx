import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';
import {
  createStyles,
  FloatingBar,
  haptics,
  IconButton,
  maxFontScale,
  Text,
  useTheme,
} from '../../design-system';
import type { Conversation } from '../../services/messages/conversation';
import { countCharacters, formatCount } from '../../utils/text';
import { LockedComposer } from './LockedComposer';
import { useTypingSignal } from './useTyping';

/** The counter appears when this many characters, or fewer, remain. */
const COUNTER_THRESHOLD = 50;
const INPUT_MAX_HEIGHT = 132;

export interface ComposerHandle {
  setText: (text: string) => void;
  focus: () => void;
}

interface ComposerProps {
  ref?: Ref<ComposerHandle>;
  /** Receives the typing frames. Null sends none. */
  conversation: Conversation | null;
  placeholder: string;
  /** In user-perceived characters. Longer text is kept, but cannot be sent. */
  maxLength: number;
  onSend: (body: string) => void;
  /** Runs before `onSend`. When it resolves to false, the text stays in the field. */
  confirmSend?: (body: string) => Promise<boolean>;
  /** Replaces the field with this explanation. */
  lockedText?: string | null;
  /** Keeps the field editable, so that losing the connection does not close the keyboard. */
  isSendDisabled?: boolean;
  initialText?: string;
  onChangeText?: (text: string) => void;
  /** Allows sending with an empty body. */
  hasAttachment?: boolean;
  attachControl?: ReactNode;
  /** Shown while there is nothing to send. */
  microphoneControl?: ReactNode;
  /** Replaces the field and its controls. */
  recorder?: ReactNode;
  /** Shown above the field, for example the message being answered. */
  accessory?: ReactNode;
}

/** The message field. It owns its text, so a keystroke renders nothing outside it. */
export function Composer({
  ref,
  conversation,
  placeholder,
  maxLength,
  onSend,
  confirmSend,
  lockedText,
  isSendDisabled = false,
  initialText = '',
  onChangeText,
  hasAttachment = false,
  attachControl,
  microphoneControl,
  recorder,
  accessory,
}: ComposerProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const isConfirmingRef = useRef(false);
  const [text, setText] = useState(initialText);
  const latestTextRef = useRef(initialText);
  const signalTyping = useTypingSignal(conversation);
  const length = countCharacters(text);
  const remainingCount = maxLength - length;
  const isEmpty = length === 0 && !hasAttachment;

  function replaceText(nextText: string): void {
    latestTextRef.current = nextText;
    setText(nextText);
    onChangeText?.(nextText);
  }

  useImperativeHandle(ref, () => ({
    setText: replaceText,
    focus: () => inputRef.current?.focus(),
  }));

  async function sendText(): Promise<void> {
    if (isConfirmingRef.current) return;
    const body = text.trim();
    if (confirmSend) {
      isConfirmingRef.current = true;
      const isConfirmed = await confirmSend(body).finally(() => (isConfirmingRef.current = false));
      if (!isConfirmed) return;
    }
    haptics.light();
    // Text that was typed during the confirmation is not part of `body`, so it stays.
    const latestText = latestTextRef.current;
    replaceText(
      latestText.startsWith(text) ? latestText.slice(text.length).trimStart() : latestText,
    );
    onSend(body);
  }

  if (lockedText) return <LockedComposer text={lockedText} />;

  return (
    <FloatingBar style={styles.bar}>
      {accessory}
      {recorder ?? (
        <View style={styles.row}>
          <View style={styles.field}>
            {/* The input's own placeholder would wrap a long name onto a second line. */}
            {text === '' && (
              <Text aria-hidden color="secondary" numberOfLines={1} style={styles.placeholder}>
                {placeholder}
              </Text>
            )}
            <TextInput
              ref={inputRef}
              multiline
              aria-label={placeholder}

              selectionColor={colors.accent}
              keyboardAppearance={scheme}
              maxFontSizeMultiplier={maxFontScale.default}
              value={text}
              onChangeText={(nextText) => {
                replaceText(nextText);
                if (nextText !== '') signalTyping();
              }}
              style={styles.input}
            />
          </View>
          {attachControl}
          {isEmpty && microphoneControl}
          <View style={styles.sendColumn}>
            {remainingCount <= COUNTER_THRESHOLD && (
              <LengthCounter remainingCount={remainingCount} />
            )}
            <IconButton
              icon="arrow-up"
              variant="primary"
              accessibilityLabel="Send"
              disabled={isSendDisabled || isEmpty || remainingCount < 0}
              onPress={() => void sendText()}
              style={styles.send}
            />
          </View>
        </View>
      )}
    </FloatingBar>
  );
}

function LengthCounter({ remainingCount }: { remainingCount: number }) {
  const isOverLimit = remainingCount < 0;
  const countText = formatCount(Math.abs(remainingCount), 'character');
  return (
    <Text
      variant="captionStrong"
      color={isOverLimit ? 'danger' : 'secondary'}
      role={isOverLimit ? 'alert' : undefined}
      aria-label={`${countText} ${isOverLimit ? 'too many' : 'left'}`}
    >
      {remainingCount}
    </Text>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing, typography }) => ({
  bar: { flexDirection: 'column', alignItems: 'stretch', padding: 6 },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  field: { flex: 1, justifyContent: 'center' },
  placeholder: { position: 'absolute', left: spacing.sm, right: 0, pointerEvents: 'none' },
  input: {
    ...typography.body,

    minHeight: sizes.touchTarget,
    maxHeight: INPUT_MAX_HEIGHT,
    paddingHorizontal: spacing.sm,
    paddingTop: (sizes.touchTarget - typography.body.lineHeight) / 2,
    paddingBottom: (sizes.touchTarget - typography.body.lineHeight) / 2,
    color: colors.text,
  },
  sendColumn: { alignItems: 'center', gap: spacing.xs, marginLeft: spacing.xs },
  send: { width: sizes.control },
}));
