import { Stack } from '../../navigation/Stack';
import { ModerationQueueScreen } from './ModerationQueueScreen';
import { ReportScreen } from './ReportScreen';
import { SuspendedScreen } from './SuspendedScreen';

export type ModerationParamList = {
  ModerationQueue: undefined;
  ModerationReport: { reportId: string };
  Suspended: undefined;
};

export function renderModerationScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="ModerationQueue" component={ModerationQueueScreen} />
      <Stack.Screen name="ModerationReport" component={ReportScreen} />
    </Stack.Group>
  );
}

export function renderSuspendedScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="Suspended" component={SuspendedScreen} />
    </Stack.Group>
  );
}
