import { PendingScreen } from '../../navigation/PendingScreen';
import { Stack } from '../../navigation/Stack';

export type InterestsParamList = {
  Interest: { interestId: string };
};

export const InterestsTabScreen = PendingScreen;

export function renderInterestsScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="Interest" component={PendingScreen} />
    </Stack.Group>
  );
}
