import { StyleSheet, View } from 'react-native';
import { type IconName, IconTile, type PastelName, spacing, Text } from '../../../design-system';

export interface Fact {
  icon: IconName;
  pastel: PastelName;
  title: string;
  detail: string;
}

export function FactRow({ icon, pastel, title, detail }: Fact) {
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} pastel={pastel} size={36} />
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        <Text variant="bodySmall" color="secondary">
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
});
