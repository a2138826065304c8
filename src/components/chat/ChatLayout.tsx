import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Screen, spacing } from '../../design-system';

/** The root of a chat screen. It shrinks with the keyboard, so the composer stays above it. */
export function ChatLayout({ children }: PropsWithChildren) {
  return (
    <Screen>
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        keyboardVerticalOffset={spacing.sm}
        style={styles.content}
      >
        {children}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, paddingTop: spacing.sm } });
