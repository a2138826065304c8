import { PendingScreen } from '../../navigation/PendingScreen';
import { Stack } from '../../navigation/Stack';

export type SettingsParamList = {
  Settings: undefined;
  Legal: { document: 'terms' | 'privacy' | 'rules' };
};

export function renderSettingsScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="Settings" component={PendingScreen} />
    </Stack.Group>
  );
}

export function renderLegalScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="Legal" component={PendingScreen} />
    </Stack.Group>
  );
}

/** Mounted once while a member is signed in. */
export function SettingsListeners() {
  return null;
}
