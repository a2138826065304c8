import type { LinkingOptions } from '@react-navigation/native';
import { getLinkingURL } from 'expo-linking';
import type { RootStackParamList } from './types';

let hasOpenedLaunchLink = false;

/** The launch link waits for sign-in, but must not open again for the next account. */
function takeLaunchLink(): string | null {
  const url = hasOpenedLaunchLink ? null : getLinkingURL();
  hasOpenedLaunchLink = true;
  return url;
}

/** The `quindi://` links. A linked screen opens above the tabs, so Back stays in the app. */
export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['quindi://'],
  getInitialURL: takeLaunchLink,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Match: '', Feed: 'feed', Interests: 'interests', Inbox: 'inbox', You: 'you' },
      },
      Session: 'sessions/:sessionId',
      RecentChats: 'recent-chats',
      Thread: {
        path: 'threads/:threadId',
        alias: ['new-message/:userId'],
        parse: { focusSequence: Number },
      },
      NewMessage: 'new-message',
      ComposePost: 'compose',
      Interest: 'interests/:interestId',
      Profile: 'users/:userId',
      FollowList: 'users/:userId/:kind',
      EditProfile: 'you/edit',
      EditInterests: 'you/interests',
      Settings: 'settings',
      NotificationSettings: 'settings/notifications',
      MutedPeople: 'settings/muted',
      BlockedPeople: 'settings/blocked',
      ModerationQueue: 'moderation',
      ModerationReport: 'moderation/reports/:reportId',
    },
  },
};
