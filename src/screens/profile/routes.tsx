import { PendingScreen } from '../../navigation/PendingScreen';
import { Stack } from '../../navigation/Stack';

export type ProfileParamList = {
  Profile: { userId: string };
  EditProfile: undefined;
  FollowList: { userId: string; kind: 'followers' | 'following' };
};

export const YouTabScreen = PendingScreen;

export function renderProfileScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="Profile" component={PendingScreen} />
      <Stack.Screen name="EditProfile" component={PendingScreen} />
      <Stack.Screen name="FollowList" component={PendingScreen} />
    </Stack.Group>
  );
}
