import { Stack } from '../../navigation/Stack';
import { NewMessageScreen } from './NewMessageScreen';
import { ThreadScreen } from './ThreadScreen';

export type InboxParamList = {
  /** With `userId`, the thread is created by its first message. */
  Thread: { threadId: string; focusSequence?: number } | { userId: string; threadId?: string };
  NewMessage: undefined;
};

export { InboxScreen as InboxTabScreen } from './InboxScreen';

export function renderInboxScreens() {
  return (
    <Stack.Group>
      <Stack.Screen
        name="Thread"
        component={ThreadScreen}
        getId={({ params }) => ('userId' in params ? params.userId : params.threadId)}
      />
      <Stack.Screen name="NewMessage" component={NewMessageScreen} />
    </Stack.Group>
  );
}
