import { Stack } from '../../navigation/Stack';
import { BlockedPeopleScreen } from './BlockedPeopleScreen';
import { LegalScreen } from './LegalScreen';
import { MutedPeopleScreen } from './MutedPeopleScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsParamList = {
  Settings: undefined;
  NotificationSettings: undefined;
  MutedPeople: undefined;
  BlockedPeople: undefined;
  Legal: { document: 'terms' | 'privacy' | 'rules' };
};

export function renderSettingsScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      <Stack.Screen name="MutedPeople" component={MutedPeopleScreen} />
      <Stack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
    </Stack.Group>
  );
}

export function renderLegalScreens() {
  return <Stack.Screen name="Legal" component={LegalScreen} />;
}
