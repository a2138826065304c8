import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button, IconTile, interestCategories, spacing, Text } from '../../../design-system';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Schemas } from '../../../services/api/types';
import { formatMemberCount } from '../memberCount';
import { JoinButton } from './JoinButton';

const ICON_TILE_SIZE = 64;

/** The top of an interest page: name, member count, Join or Leave, and Post. */
export function InterestSummary({ interest }: { interest: Schemas['CatalogInterest'] }) {
  const navigation = useNavigation();
  const { title, icon, pastel } = interestCategories[interest.category];
  return (
    <View style={styles.summary}>
      <View style={styles.identity}>
        <IconTile icon={icon} pastel={pastel} size={ICON_TILE_SIZE} />
        <View style={styles.texts}>
          <Text role="heading" variant="title">
            {interest.name}
          </Text>
          <Text color="secondary">
            {formatMemberCount(interest.memberCount)} · {title}
          </Text>
        </View>
      </View>
      <View style={styles.buttons}>
        <JoinButton interest={interest} style={styles.button} />
        <Button
          label="Post"
          accessibilityLabel={`New post about ${interest.name}`}
          icon="plus"
          variant="secondary"
          disabled={!useIsOnline()}
          onPress={() => navigation.navigate('ComposePost', { interestId: interest.id })}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1, gap: spacing.xxs },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
