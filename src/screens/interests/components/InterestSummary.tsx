import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Icon,
  interestCategories,
  radii,
  sizes,
  spacing,
  Text,
  useTheme,
} from '../../../design-system';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Schemas } from '../../../services/api/types';
import { formatMemberCount } from '../memberCount';
import { JoinButton } from './JoinButton';

/** The top of an interest page: member count, a question to post about, Join or Leave, and Post. */
export function InterestSummary({ interest }: { interest: Schemas['CatalogInterest'] }) {
  const navigation = useNavigation();
  const { title, icon, pastel } = interestCategories[interest.category];
  const { fill, text } = useTheme().pastels[pastel];
  return (
    <View style={styles.summary}>
      <View style={[styles.card, { backgroundColor: fill }]}>
        <View style={styles.row}>
          <Icon name={icon} pastel={pastel} size={sizes.iconSmall} />
          <Text variant="labelSmall" style={[styles.flexible, { color: text }]}>
            {formatMemberCount(interest.memberCount)} · {title}
          </Text>
        </View>
        <Text variant="question">{interest.openingLine}</Text>
      </View>
      <View style={styles.row}>
        <JoinButton interest={interest} style={styles.flexible} />
        <Button
          label="Post"
          accessibilityLabel={`New post about ${interest.name}`}
          icon="plus"
          variant="secondary"
          disabled={!useIsOnline()}
          onPress={() => navigation.navigate('ComposePost', { interestId: interest.id })}
          style={styles.flexible}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  flexible: { flex: 1 },
});
