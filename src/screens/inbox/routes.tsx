import { PendingScreen } from '../../navigation/PendingScreen';
import { Stack } from '../../navigation/Stack';

export type InboxParamList = {
  Thread: { threadId: string; focusSequence?: number } | { userId: string };
  NewMessage: undefined;
};

export const InboxTabScreen = PendingScreen;

export function renderInboxScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="Thread" component={PendingScreen} />
      <Stack.Screen name="NewMessage" component={PendingScreen} />
    </Stack.Group>
  );
}

/** Mounted once while a member is signed in. */
export function InboxListeners() {
  return null;
}
