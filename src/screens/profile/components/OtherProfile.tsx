import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FollowButton } from '../../../components/FollowButton';
import { PostList } from '../../../components/posts/PostList';
import { QueryState } from '../../../components/QueryState';
import { SafetySheet, type SafetyTarget } from '../../../components/safety/SafetySheet';
import { showErrorToast } from '../../../components/showErrorToast';
import { Button, EmptyState, IconButton, spacing } from '../../../design-system';
import { hasErrorCode } from '../../../services/api/ApiError';
import { getProfileOptions, type Profile } from '../../../services/api/people';
import { setUserMuted } from '../../../services/api/safety';
import { ProfileLayout } from './ProfileLayout';
import { ProfileSummary, ProfileSummarySkeleton } from './ProfileSummary';
import { UnavailableProfile } from './UnavailableProfile';

export function OtherProfile({ userId, onBack }: { userId: string; onBack: () => void }) {
  const query = useQuery(getProfileOptions(userId));
  const [safetyTarget, setSafetyTarget] = useState<SafetyTarget | null>(null);
  const profile = hasErrorCode(query.error, 'not_found') ? undefined : query.data;

  return (
    <ProfileLayout
      onBack={onBack}
      actions={
        profile && (
          <IconButton
            icon="more-vertical"
            accessibilityLabel="Profile options"
            onPress={() =>
              setSafetyTarget({ type: 'user', person: profile.person, isMuted: profile.isMuted })
            }
          />
        )
      }
    >
      <QueryState
        query={query}
        skeleton={<ProfileSummarySkeleton />}
        notFound={<UnavailableProfile />}
      >
        {(loadedProfile) => (
          <PostList
            source={{ type: 'user', userId }}
            header={
              <ProfileSummary profile={loadedProfile}>
                <ProfileActions profile={loadedProfile} />
              </ProfileSummary>
            }
            empty={<EmptyPosts profile={loadedProfile} />}
            onRefresh={() => void query.refetch()}
          />
        )}
      </QueryState>
      <SafetySheet target={safetyTarget} onClose={() => setSafetyTarget(null)} onBlocked={onBack} />
    </ProfileLayout>
  );
}

function ProfileActions({ profile: { person, isFollowing, canMessage } }: { profile: Profile }) {
  const navigation = useNavigation();
  return (
    <View style={styles.actions}>
      <FollowButton
        person={person}
        isFollowing={isFollowing}
        size="regular"
        style={styles.action}
      />
      {canMessage && (
        <Button
          label="Message"
          variant="secondary"
          onPress={() => navigation.navigate('Thread', { userId: person.id })}
          style={styles.action}
        />
      )}
    </View>
  );
}

function EmptyPosts({ profile: { person, isMuted } }: { profile: Profile }) {
  const unmuting = useMutation({
    mutationFn: () => setUserMuted(person.id, false),
    onError: showErrorToast,
  });
  if (!isMuted) {
    return (
      <EmptyState
        icon="layers"
        title="No posts yet"
        message="When they share something, you’ll see it here."
      />
    );
  }
  return (
    <EmptyState
      icon="volume-x"
      palette="muted"
      title="Muted"
      message={`Unmute ${person.name} to see their posts.`}
      action={{ label: 'Unmute', onPress: () => unmuting.mutate() }}
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' },
});
