import { Stack } from '../../navigation/Stack';
import { RecentChatsScreen } from './RecentChatsScreen';
import { SessionScreen } from './SessionScreen';

export { LiveSessionFrame } from './components/LiveSessionFrame';
export { HomeScreen as MatchTabScreen } from './HomeScreen';
export { MatchListeners } from './MatchListeners';

export type MatchParamList = {
  Session: { sessionId: string };
  RecentChats: undefined;
};

export function renderMatchScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="Session" component={SessionScreen} />
      <Stack.Screen name="RecentChats" component={RecentChatsScreen} />
    </Stack.Group>
  );
}
