import { PendingScreen } from '../../navigation/PendingScreen';
import { Stack } from '../../navigation/Stack';

export type MatchParamList = {
  Session: { sessionId: string };
  RecentChats: undefined;
};

export const MatchTabScreen = PendingScreen;

export function renderMatchScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="Session" component={PendingScreen} />
      <Stack.Screen name="RecentChats" component={PendingScreen} />
    </Stack.Group>
  );
}

/** Mounted once while a member is signed in. */
export function MatchListeners() {
  return null;
}

/** Rendered directly above the tab bar. */
export function LiveSessionBar() {
  return null;
}
