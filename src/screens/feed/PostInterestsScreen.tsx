import { InterestPicker } from '../../components/interests/InterestPicker';
import { useMember } from '../../contexts/AccountContext';
import { Button, FormScrollView, Screen, ScreenHeader, Text } from '../../design-system';
import type { ScreenProps } from '../../navigation/types';
import { LIMITS } from '../../services/api/limits.generated';
import { updatePostDraft, usePostDraftStore } from '../../services/posts/postDraftStore';

export function PostInterestsScreen({ navigation }: ScreenProps<'PostInterests'>) {
  const selectedIds = usePostDraftStore((draft) => draft.interestIds);
  const ownIds = useMember().profile.interests.map(({ id }) => id);
  return (
    <Screen>
      <ScreenHeader title="Tag your post" onBack={() => navigation.goBack()} />
      <FormScrollView
        footer={
          <>
            <Text variant="caption" color="secondary" align="center">
              {selectedIds.length} of {LIMITS.postInterestMaxCount} picked
            </Text>
            <Button label="Done" onPress={() => navigation.goBack()} />
          </>
        }
      >
        <InterestPicker
          selectedIds={selectedIds}
          onChange={(interestIds) => updatePostDraft({ interestIds })}
          maxCount={LIMITS.postInterestMaxCount}
          featured={{ title: 'Your interests', ids: ownIds }}
        />
      </FormScrollView>
    </Screen>
  );
}
