import { StackActions, useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMember } from '../../../contexts/AccountContext';
import {
  radii,
  SectionHeading,
  sizes,
  Skeleton,
  spacing,
  StatTile,
  Tag,
  Text,
} from '../../../design-system';
import type { FollowListKind, Profile } from '../../../services/api/people';
import { ProfileInterests } from './ProfileInterests';
import { ProfilePhoto } from './ProfilePhoto';

/** Shown for a count that has not loaded. */
const UNKNOWN_COUNT = '–';
const STAT_TILE_COUNT = 3;

interface ProfileSummaryProps {
  profile: Pick<Profile, 'person' | 'bio' | 'interests'> & Partial<Profile>;
}

/** Everything above a profile's posts. `children` are the actions, shown below the counts. */
export function ProfileSummary({ profile, children }: PropsWithChildren<ProfileSummaryProps>) {
  const { person, bio, postCount, followerCount, followingCount } = profile;
  const navigation = useNavigation();
  const isOwn = useMember().id === person.id;

  function openFollowList(kind: FollowListKind): void {
    navigation.dispatch(StackActions.push('FollowList', { userId: person.id, kind }));
  }

  return (
    <View style={styles.summary}>
      <ProfilePhoto person={person} />
      <View style={styles.identity}>
        <View style={styles.nameRow}>
          <Text role="heading" variant="title" style={styles.name}>
            {person.name}
          </Text>
          {profile.isMatch && <Tag label="Match" />}
          {person.appearance === 'anonymous' && <Tag label="Anonymous" pastel="purple" />}
        </View>
        {bio !== '' && <Text color="secondary">{bio}</Text>}
      </View>
      <View style={styles.counts}>
        <StatTile value={postCount ?? UNKNOWN_COUNT} label={postCount === 1 ? 'Post' : 'Posts'} />
        <StatTile
          value={followerCount ?? UNKNOWN_COUNT}
          label={followerCount === 1 ? 'Follower' : 'Followers'}
          onPress={() => openFollowList('followers')}
        />
        <StatTile
          value={followingCount ?? UNKNOWN_COUNT}
          label="Following"
          onPress={() => openFollowList('following')}
        />
      </View>
      {children}
      <ProfileInterests interests={profile.interests} isOwn={isOwn} />
      <SectionHeading title="Posts" style={styles.postsHeading} />
    </View>
  );
}

export function ProfileSummarySkeleton() {
  return (
    <View style={styles.summary}>
      <Skeleton width={sizes.avatarLarge} height={sizes.avatarLarge} radius={radii.round} />
      <Skeleton width="55%" height={spacing.xxxl} />
      <Skeleton width="85%" height={spacing.lg} />
      <View style={styles.counts}>
        {Array.from({ length: STAT_TILE_COUNT }, (_, index) => (
          <Skeleton
            key={index}
            width="auto"
            height={sizes.bar}
            radius={radii.row}
            style={styles.countSkeleton}
          />
        ))}
      </View>
      <Skeleton height={sizes.control} radius={radii.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  identity: { gap: spacing.xs },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { maxWidth: '100%' },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  countSkeleton: { flex: 1 },
  postsHeading: { marginTop: spacing.sm },
});
