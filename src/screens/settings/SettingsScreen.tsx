import Constants from 'expo-constants';
import { composeEmail } from '../../components/composeEmail';
import { useMember } from '../../contexts/AccountContext';
import { ListRow, Text } from '../../design-system';
import type { ScreenProps } from '../../navigation/types';
import {
  type AppearancePreference,
  setAppearancePreference,
  useAppearanceStore,
} from '../../services/appearanceStore';
import { AccountGroup } from './components/AccountGroup';
import { type Choice, ChoiceRow } from './components/ChoiceRow';
import { PrivacyGroup } from './components/PrivacyGroup';
import { SettingsGroup, SettingsLayout } from './components/SettingsLayout';
import { usePreferences } from './hooks/usePreferences';
import { LEGAL_DOCUMENTS } from './legal/documents';

const APPEARANCE_CHOICES: Choice<AppearancePreference>[] = [
  { value: 'system', title: 'Same as phone', icon: 'smartphone' },
  { value: 'light', title: 'Light', icon: 'sun' },
  { value: 'dark', title: 'Dark', icon: 'moon' },
];

const LEGAL_ROWS = [
  { document: 'rules', icon: 'heart', pastel: 'pink' },
  { document: 'terms', icon: 'file-text', pastel: 'orange' },
  { document: 'privacy', icon: 'lock', pastel: 'purple' },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { role, supportEmail } = useMember();
  const { getSwitchProps } = usePreferences();
  const appearance = useAppearanceStore((state) => state.preference);

  return (
    <SettingsLayout title="Settings">
      {role === 'moderator' && (
        <SettingsGroup title="Moderation">
          <ListRow
            icon="flag"
            pastel="yellow"
            title="Moderation queue"
            onPress={() => navigation.navigate('ModerationQueue')}
          />
        </SettingsGroup>
      )}
      <PrivacyGroup />
      <SettingsGroup title="Safety">
        <ListRow
          icon="shield"
          pastel="cyan"
          title="Hide offensive words"
          subtitle="In anonymous chats and requests"
          {...getSwitchProps('hidesOffensiveWords')}
        />
        <ListRow
          icon="volume-x"
          pastel="orange"
          title="Muted"
          onPress={() => navigation.navigate('MutedPeople')}
        />
        <ListRow
          icon="slash"
          pastel="pink"
          title="Blocked"
          onPress={() => navigation.navigate('BlockedPeople')}
        />
      </SettingsGroup>
      <SettingsGroup title="App">
        <ListRow
          icon="bell"
          pastel="yellow"
          title="Notifications"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ChoiceRow
          icon="moon"
          pastel="cyan"
          title="Appearance"
          choices={APPEARANCE_CHOICES}
          value={appearance}
          onChange={setAppearancePreference}
        />
      </SettingsGroup>
      <SettingsGroup title="About">
        {LEGAL_ROWS.map(({ document, ...row }) => (
          <ListRow
            key={document}
            {...row}
            title={LEGAL_DOCUMENTS[document].title}
            onPress={() => navigation.navigate('Legal', { document })}
          />
        ))}
        <ListRow
          icon="mail"
          title="Contact support"
          subtitle={supportEmail}
          onPress={() => composeEmail(supportEmail)}
        />
      </SettingsGroup>
      <AccountGroup />
      <Text variant="caption" color="secondary" align="center">
        Quindi {Constants.expoConfig?.version}
      </Text>
    </SettingsLayout>
  );
}
