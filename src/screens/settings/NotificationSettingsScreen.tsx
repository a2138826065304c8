import { PushSettingsBanner } from '../../components/push/PushSettingsBanner';
import { ListRow, Text } from '../../design-system';
import { SettingsGroup, SettingsLayout } from './components/SettingsLayout';
import { usePreferences } from './hooks/usePreferences';

export function NotificationSettingsScreen() {
  const { getSwitchProps } = usePreferences();
  return (
    <SettingsLayout title="Notifications">
      <PushSettingsBanner />
      <SettingsGroup title="Tell me about">
        <ListRow
          icon="message-circle"
          title="Messages"
          subtitle="Except requests and muted chats"
          {...getSwitchProps('notifiesDirectMessages')}
        />
        <ListRow
          icon="disc"
          pastel="purple"
          title="Matches"
          subtitle="When someone is ready to chat"
          {...getSwitchProps('notifiesMatches')}
        />
        <ListRow
          icon="eye"
          pastel="pink"
          title="Reveals"
          subtitle="When it’s time to decide"
          {...getSwitchProps('notifiesReveals')}
        />
      </SettingsGroup>
      <Text variant="bodySmall" color="secondary">
        Notifications never show what was written, or who is behind an alias.
      </Text>
    </SettingsLayout>
  );
}
