import { Stack } from '../../navigation/Stack';
import type { FollowListKind } from '../../services/api/people';
import { EditProfileScreen } from './EditProfileScreen';
import { FollowListScreen } from './FollowListScreen';
import { ProfileScreen } from './ProfileScreen';

export type ProfileParamList = {
  Profile: { userId: string };
  EditProfile: undefined;
  FollowList: { userId: string; kind: FollowListKind };
};

export { YouTabScreen } from './YouTabScreen';

export function renderProfileScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="FollowList" component={FollowListScreen} />
    </Stack.Group>
  );
}
