import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useMember } from '../../../contexts/AccountContext';
import {
  ChipGroup,
  InlineAction,
  InterestChip,
  SectionHeading,
  spacing,
} from '../../../design-system';
import type { Schemas } from '../../../services/api/types';
import { CategoryGrid } from './CategoryGrid';

/** The user's own interests, then the catalog by category. */
export function CatalogOverview({ catalog }: { catalog: readonly Schemas['Interest'][] }) {
  const navigation = useNavigation();
  const { interests } = useMember().profile;
  return (
    <View>
      <SectionHeading
        title="Your interests"
        detail={String(interests.length)}
        trailing={
          <InlineAction label="Edit" onPress={() => navigation.navigate('EditInterests')} />
        }
      />
      <ChipGroup>
        {interests.map(({ id, name, category }) => (
          <InterestChip
            key={id}
            label={name}
            category={category}
            onPress={() => navigation.navigate('Interest', { interestId: id })}
          />
        ))}
      </ChipGroup>
      <SectionHeading title="Browse by category" style={styles.categoriesHeading} />
      <CategoryGrid catalog={catalog} />
    </View>
  );
}

const styles = StyleSheet.create({
  categoriesHeading: { marginTop: spacing.xxl, marginBottom: spacing.md },
});
