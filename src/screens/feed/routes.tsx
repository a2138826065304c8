import { Stack } from '../../navigation/Stack';
import { ComposePostScreen } from './ComposePostScreen';
import { PostInterestsScreen } from './PostInterestsScreen';

export { FeedScreen as FeedTabScreen } from './FeedScreen';

export type FeedParamList = {
  ComposePost: { interestId?: string } | undefined;
  PostInterests: undefined;
};

export function renderFeedScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="ComposePost" component={ComposePostScreen} />
      <Stack.Screen name="PostInterests" component={PostInterestsScreen} />
    </Stack.Group>
  );
}
