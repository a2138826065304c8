import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, Text } from '../design-system';

/** The serif question that opens a one-step form, with its explanation as `children`. */
export function FormIntro({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.intro}>
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text color="secondary">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ intro: { gap: spacing.sm } });
