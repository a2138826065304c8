import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useMember } from '../../../contexts/AccountContext';
import {
  Chip,
  ChipGroup,
  InterestChip,
  SectionHeading,
  showToast,
  spacing,
  Text,
} from '../../../design-system';
import { useInterestCatalog } from '../../../hooks/useInterestCatalog';
import { getErrorCodeMessage } from '../../../services/api/errorMessages';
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

  function toggleTag(interestId: string): void {
    if (selectedIds.includes(interestId)) {
      updatePostDraft({ interestIds: selectedIds.filter((id) => id !== interestId) });
    } else if (selectedIds.length < LIMITS.postInterestMaxCount) {
      updatePostDraft({ interestIds: [...selectedIds, interestId] });
    } else {
      showToast({ message: getErrorCodeMessage('too_many_tags') });
    }
  }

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
      <ChipGroup>
        {[...otherSelectedInterests, ...ownInterests].map(({ id, name, category }) => (
          <InterestChip
            key={id}
            role="checkbox"
            label={name}
            category={category}
            isSelected={selectedIds.includes(id)}
            onPress={() => toggleTag(id)}
          />
        ))}
        <Chip
          label="More"
          icon="search"
          accessibilityLabel="Search all interests"
          onPress={() => navigation.navigate('PostInterests')}
        />
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
