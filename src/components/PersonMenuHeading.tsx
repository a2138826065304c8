import { StyleSheet, View } from 'react-native';
import { spacing, Text } from '../design-system';
import { PersonAvatar } from './PersonAvatar';
import type { Portrait } from './portraits';

/** The first row of an `ActionSheet` whose actions concern `person`. */
export function PersonMenuHeading({ person }: { person: Portrait }) {
  return (
    <View style={styles.identity}>
      <PersonAvatar person={person} />
      <Text role="heading" variant="heading" numberOfLines={2} style={styles.name}>
        {person.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
});
