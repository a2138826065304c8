import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { PersonEntryList } from '../../components/lists/PersonEntryList';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useMember } from '../../contexts/AccountContext';
import { EmptyState, FilterChipRow, Screen, ScreenHeader } from '../../design-system';
import { useCursorList } from '../../hooks/useCursorList';
import type { ScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../services/api/ApiError';
import { getFollowListSource, getProfileOptions } from '../../services/api/people';
import { UnavailableProfile } from './components/UnavailableProfile';

const KIND_OPTIONS = [
  { value: 'followers', label: 'Followers' },
  { value: 'following', label: 'Following' },
] as const;

const EMPTY_TEXTS = {
  followers: {
    title: 'No followers yet',
    own: 'Post in your interests, and people will find you.',
    other: 'You could be the first.',
  },
  following: {
    title: 'Not following anyone',
    own: 'Interest pages are a good place to find people.',
    other: 'People they follow will show here.',
  },
};

export function FollowListScreen({ navigation, route }: ScreenProps<'FollowList'>) {
  const { userId } = route.params;
  // A link can hold any text as `kind`.
  const kind = route.params.kind === 'following' ? 'following' : 'followers';
  const isOwn = useMember().id === userId;
  const { data: profile } = useQuery(getProfileOptions(userId));
  // A list that a follow made stale is refetched when the user comes back to it.
  const list = useCursorList({ ...getFollowListSource(userId, kind), enabled: useIsFocused() });
  const emptyTexts = EMPTY_TEXTS[kind];
  const goBack = () => navigation.goBack();
  const exploreAction = {
    label: 'Explore interests',
    onPress: () => navigation.popTo('Tabs', { screen: 'Interests' }),
  };

  if (hasErrorCode(list.query.error, 'not_found')) {
    return (
      <Screen>
        <ScreenHeader onBack={goBack} />
        <UnavailableProfile />
      </Screen>
    );
  }
  return (
    <Screen edges={['top']}>
      <ScreenHeader title={profile?.person.name} onBack={goBack} />
      <OfflineBanner />
      <FilterChipRow
        options={KIND_OPTIONS}
        value={kind}
        onChange={(nextKind) => navigation.setParams({ kind: nextKind })}
      />
      <PersonEntryList
        key={kind}
        list={list}

        empty={
          <EmptyState
            icon="users"
            title={emptyTexts.title}
            message={isOwn ? emptyTexts.own : emptyTexts.other}
            action={isOwn ? exploreAction : undefined}
          />
        }
      />
    </Screen>
  );
}
