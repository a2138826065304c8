import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useMember } from '../../../contexts/AccountContext';
import { ChipGroup, InterestChip, SectionHeading, spacing } from '../../../design-system';
import type { Schemas } from '../../../services/api/types';

interface ProfileInterestsProps {
  interests: Schemas['Interest'][];
  isOwn: boolean;
}

/** The interests that the viewer shares come first, in colour. */
export function ProfileInterests({ interests, isOwn }: ProfileInterestsProps) {
  const navigation = useNavigation();
  const viewerInterestIds = new Set(useMember().profile.interests.map(({ id }) => id));
  const shared = interests.filter(({ id }) => viewerInterestIds.has(id));
  const unshared = interests.filter(({ id }) => !viewerInterestIds.has(id));
  const hasCommonInterests = !isOwn && shared.length > 0;

  return (
    <View style={styles.section}>
      <SectionHeading
        title="Interests"
        detail={hasCommonInterests ? `${shared.length} in common` : undefined}
      />
      <ChipGroup>
        {[...shared, ...unshared].map(({ id, name, category }) => (
          <InterestChip
            key={id}
            label={name}
            accessibilityLabel={!isOwn && viewerInterestIds.has(id) ? `${name}, in common` : name}
            category={category}
            isSelected={viewerInterestIds.has(id)}
            onPress={() => navigation.dispatch(StackActions.push('Interest', { interestId: id }))}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm, marginTop: spacing.sm } });
