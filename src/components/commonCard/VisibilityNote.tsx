import { StyleSheet, View } from 'react-native';
import { Divider, Icon, spacing, Text } from '../../design-system';
import type { Schemas } from '../../services/api/types';
import { formatSharedInterests } from './cardContent';

/** States exactly what the partner can see of the user before a reveal. */
export function VisibilityNote({ session }: { session: Schemas['Session'] }) {
  return (
    <View style={styles.note}>
      <Divider />
      <View style={styles.row}>
        <Icon name="eye-off" color="secondary" />
        <Text variant="bodySmall" color="secondary" style={styles.text}>
          They see you as <Text variant="bodySmallStrong">{session.myAlias}</Text>, with{' '}
          {formatSharedInterests(session.sharedInterests.length)} and nothing else.
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: spacing.md, marginTop: spacing.sm },
  row: { flexDirection: 'row', gap: 10 },
  text: { flex: 1 },
});
