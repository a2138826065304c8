import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import {
  Icon,
  interestCategories,
  radii,
  spacing,
  Text,
  Touchable,
  useTheme,
} from '../../../design-system';
import type { Schemas } from '../../../services/api/types';
import { groupByCategory } from '../../../utils/interestSearch';

const EXAMPLE_COUNT = 3;

/** A pastel tile for each category, with a few of its interests as examples. */
export function CategoryGrid({ catalog }: { catalog: readonly Schemas['Interest'][] }) {
  const navigation = useNavigation();
  const { pastels } = useTheme();
  return (
    <View style={styles.grid}>
      {groupByCategory(catalog).map(({ category, title, interests }) => {
        const { icon, pastel } = interestCategories[category];
        const { fill, text } = pastels[pastel];
        const examples = interests.slice(0, EXAMPLE_COUNT).map(({ name }) => name);
        return (
          <Touchable
            key={category}
            role="link"
            accessibilityLabel={title}
            onPress={() => navigation.navigate('InterestCategory', { category })}
            style={[styles.tile, { backgroundColor: fill }]}
          >
            <Icon name={icon} pastel={pastel} />
            <Text variant="label" style={[styles.title, { color: text }]}>
              {title}
            </Text>
            <Text variant="caption" numberOfLines={2} style={{ color: text }}>
              {examples.join(', ')}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    gap: spacing.xxs,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  title: { marginTop: spacing.sm },
});
