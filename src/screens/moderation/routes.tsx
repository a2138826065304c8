import { PendingScreen } from '../../navigation/PendingScreen';
import { Stack } from '../../navigation/Stack';

export type ModerationParamList = {
  ModerationQueue: undefined;
  Suspended: undefined;
};

export function renderModerationScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="ModerationQueue" component={PendingScreen} />
    </Stack.Group>
  );
}

export function renderSuspendedScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="Suspended" component={PendingScreen} />
    </Stack.Group>
  );
}
