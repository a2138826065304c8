import { useNavigation } from '@react-navigation/native';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PostList } from '../../components/posts/PostList';
import { Button, EmptyState, Screen, ScreenHeader, useTabBarInset } from '../../design-system';
import { useIsOnline } from '../../hooks/useIsOnline';
import { hasDraftContent, usePostDraftStore } from '../../services/posts/postDraftStore';

function ComposeButton() {
  const navigation = useNavigation();
  const hasDraft = usePostDraftStore(hasDraftContent);
  return (
    <Button
      label={hasDraft ? 'Draft' : 'Post'}
      accessibilityLabel={hasDraft ? 'Continue your draft' : 'New post'}
      icon={hasDraft ? 'edit-3' : 'plus'}
      size="small"
      disabled={!useIsOnline()}
      onPress={() => navigation.navigate('ComposePost')}
    />
  );
}

export function FeedScreen() {
  const navigation = useNavigation();
  return (
    <Screen edges={['top']}>
      <ScreenHeader title="Feed" trailing={<ComposeButton />} />
      <OfflineBanner message="You’re offline. New posts will load when you’re back." />
      <PostList
        source={{ type: 'feed' }}
        bottomInset={useTabBarInset()}
        empty={
          <EmptyState
            icon="layers"
            title="It’s quiet here"
            message="Follow interests or people to fill your feed"
            action={{
              label: 'Browse interests',
              onPress: () => navigation.navigate('Tabs', { screen: 'Interests' }),
            }}
          />
        }
      />
    </Screen>
  );
}
