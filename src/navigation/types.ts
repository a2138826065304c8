import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { AuthParamList } from '../screens/auth/routes';
import type { FeedParamList } from '../screens/feed/routes';
import type { InboxParamList } from '../screens/inbox/routes';
import type { InterestsParamList } from '../screens/interests/routes';
import type { MatchParamList } from '../screens/match/routes';
import type { ModerationParamList } from '../screens/moderation/routes';
import type { OnboardingParamList } from '../screens/onboarding/routes';
import type { ProfileParamList } from '../screens/profile/routes';
import type { SettingsParamList } from '../screens/settings/routes';

export type TabParamList = Record<'Match' | 'Feed' | 'Interests' | 'Inbox' | 'You', undefined>;

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AuthParamList &
  OnboardingParamList &
  MatchParamList &
  FeedParamList &
  InterestsParamList &
  InboxParamList &
  ProfileParamList &
  SettingsParamList &
  ModerationParamList;

export type ScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

// React Navigation types `useNavigation` and `navigationRef` by merging into this global interface.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- required for the merge
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- required for the merge
    interface RootParamList extends RootStackParamList {}
  }
}
