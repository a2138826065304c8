import { StyleSheet } from 'react-native';
import { Card, sizes, spacing, Spinner, Text } from '../../../../design-system';

/** Replaces a button once the user has decided and the partner has not. */
export function WaitingNotice({ text }: { text: string }) {
  return (
    <Card variant="surface" style={styles.notice}>
      <Spinner color="accent" />
      <Text role="status" variant="label" style={styles.text}>
        {text}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
  },
  text: { flexShrink: 1 },
});
