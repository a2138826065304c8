import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { InterestCheckboxes } from '../../../components/interests/InterestCheckboxes';
import { useMember } from '../../../contexts/AccountContext';
import { Chip, SectionHeading, spacing, Text } from '../../../design-system';
import { useInterestCatalog } from '../../../hooks/useInterestCatalog';
import { LIMITS } from '../../../services/api/limits.generated';
import { updatePostDraft } from '../../../services/posts/postDraftStore';

interface InterestTagsProps {
  selectedIds: string[];
  error: string | undefined;
}

/** The draft's tags, offered from the user's own interests, with a link to the whole catalog. */
export function InterestTags({ selectedIds, error }: InterestTagsProps) {
  const navigation = useNavigation();
  const ownInterests = useMember().profile.interests;
  const otherSelectedInterests = (useInterestCatalog().data ?? []).filter(
    ({ id }) => selectedIds.includes(id) && !ownInterests.some((own) => own.id === id),
  );

  return (
    <View style={styles.section}>
      <SectionHeading
        title="What’s it about?"
        detail={`Pick ${LIMITS.postInterestMinCount}–${LIMITS.postInterestMaxCount}`}
      />
      {error && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
      <InterestCheckboxes
        interests={[...otherSelectedInterests, ...ownInterests]}
        selectedIds={selectedIds}
        onChange={(interestIds) => updatePostDraft({ interestIds })}
        maxCount={LIMITS.postInterestMaxCount}
      >
        <Chip
          label="More"
          icon="search"
          accessibilityLabel="Search all interests"
          onPress={() => navigation.navigate('PostInterests')}
        />
      </InterestCheckboxes>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
