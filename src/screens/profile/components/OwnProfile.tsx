import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { PostList } from '../../../components/posts/PostList';
import { useMember } from '../../../contexts/AccountContext';
import { Button, EmptyState, IconButton } from '../../../design-system';
import { refreshAccount } from '../../../services/api/account';
import { getProfileOptions } from '../../../services/api/people';
import { ProfileLayout } from './ProfileLayout';
import { ProfileSummary } from './ProfileSummary';
import { StrangerPreview } from './StrangerPreview';

interface OwnProfileProps {
  onBack?: () => void;
  bottomInset?: number;
}

/** Only the counts are fetched, so the profile and the way to Settings also work offline. */
export function OwnProfile({ onBack, bottomInset }: OwnProfileProps) {
  const navigation = useNavigation();
  const { id, profile } = useMember();
  const { displayName: name, photo, bio, interests } = profile;
  const query = useQuery({ ...getProfileOptions(id), meta: { persist: true } });

  return (
    <ProfileLayout
      title="You"
      onBack={onBack}
      actions={
        <IconButton
          icon="settings"
          accessibilityLabel="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <PostList
        source={{ type: 'user', userId: id }}
        bottomInset={bottomInset}
        onRefresh={() => void Promise.all([query.refetch(), refreshAccount()])}
        header={
          <ProfileSummary
            profile={{
              ...query.data,
              person: { id, name, photo, appearance: 'named' },
              bio,
              interests,
            }}
          >
            <Button
              label="Edit profile"
              variant="secondary"
              onPress={() => navigation.navigate('EditProfile')}
            />
            <StrangerPreview displayName={name} photo={photo} />
          </ProfileSummary>
        }
        empty={
          <EmptyState
            icon="edit-3"
            title="No posts yet"
            message="Share a thought, a photo or a voice note with people who love what you love."
            action={{ label: 'Write a post', onPress: () => navigation.navigate('ComposePost') }}
          />
        }
      />
    </ProfileLayout>
  );
}
