import { useState, type PropsWithChildren, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { createStyles } from '../../theme/createStyles';
import { spacing } from '../../tokens/layout';
import { useBottomOffset } from './useBottomOffset';

/** Keeps the error and the counter below the focused field visible. */
const FIELD_CLEARANCE = spacing.giant;

interface FormScrollViewProps {
  /** Stays at the bottom of the screen, or directly above the open keyboard. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The scrolling, keyboard-aware body of a form, with a gutter, inside a default `Screen`. */
export function FormScrollView({
  footer,
  contentStyle,
  children,
}: PropsWithChildren<FormScrollViewProps>) {
  const styles = useStyles();
  const bottomOffset = useBottomOffset();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={[styles.content, contentStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomOffset - spacing.md }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={styles.footer}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrollView: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    // Cancels the bottom padding, which only covers the gap above the keyboard.
    marginBottom: -spacing.md,
    backgroundColor: colors.background,
    // Fades out the content that scrolls below the footer.
    boxShadow: `0px -${spacing.sm}px ${spacing.sm}px ${colors.background}`,
  },
}));
