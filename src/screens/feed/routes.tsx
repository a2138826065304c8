import { PendingScreen } from '../../navigation/PendingScreen';
import { Stack } from '../../navigation/Stack';

export type FeedParamList = {
  ComposePost: { interestId?: string } | undefined;
};

export const FeedTabScreen = PendingScreen;

export function renderFeedScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="ComposePost" component={PendingScreen} />
    </Stack.Group>
  );
}
