import { StyleSheet, View } from 'react-native';
import { Card, Entrance, IconTile, SectionHeading, spacing, Text } from '../../design-system';
import type { Agreement } from './cardContent';

/** The ice-breakers that both answered alike. Renders nothing until there is one. */
export function AgreementList({ agreements }: { agreements: Agreement[] }) {
  if (agreements.length === 0) return null;
  return (
    <View style={styles.list}>
      <SectionHeading title="You also agree" variant="subtle" />
      {agreements.map(({ id, question, answer }, index) => (
        <Entrance key={id} index={index}>
          <Card accessible variant="surface" style={styles.row}>
            <IconTile icon={answer ? 'thumbs-up' : 'thumbs-down'} pastel="green" />
            <View style={styles.texts}>
              <Text variant="labelSmall">{question}</Text>
              <Text variant="caption" color="secondary">
                {answer ? 'You both said yes' : 'You both said no'}
              </Text>
            </View>
          </Card>
        </Entrance>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
