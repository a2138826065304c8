import { useState } from 'react';
import { ConfirmSheet, ListRow } from '../../../design-system';
import type { Schemas } from '../../../services/api/types';
import { usePreferences } from '../hooks/usePreferences';
import { type Choice, ChoiceRow } from './ChoiceRow';
import { SettingsGroup } from './SettingsLayout';

const DM_POLICY_CHOICES: Choice<Schemas['DmPolicy']>[] = [
  { value: 'everyone', title: 'Everyone', subtitle: 'Strangers wait in Requests', icon: 'globe' },
  { value: 'followsAndMatches', title: 'Matches and people I follow', icon: 'users' },
  { value: 'matchesOnly', title: 'Matches only', icon: 'heart' },
  { value: 'none', title: 'Nobody new', icon: 'lock' },
];

export function PrivacyGroup() {
  const { preferences, updatePreferences, getSwitchProps } = usePreferences();
  const { isAnonymous, anonymousHandle, displayName } = preferences;
  const [isConfirmingName, setIsConfirmingName] = useState(false);

  function toggleAnonymity(): void {
    if (isAnonymous) setIsConfirmingName(true);
    else updatePreferences({ isAnonymous: true });
  }

  function confirmName(): void {
    setIsConfirmingName(false);
    updatePreferences({ isAnonymous: false });
  }

  return (
    <SettingsGroup title="Privacy">
      <ListRow
        icon="eye-off"
        pastel="purple"
        title="Stay anonymous"
        subtitle={
          isAnonymous
            ? `Others see ${anonymousHandle}, with no photo`
            : 'Others see your name and photo'
        }
        {...getSwitchProps('isAnonymous')}
        onPress={toggleAnonymity}
      />
      <ChoiceRow
        icon="message-circle"
        pastel="blue"
        title="Who can message me"
        choices={DM_POLICY_CHOICES}
        value={preferences.dmPolicy}
        onChange={(dmPolicy) => updatePreferences({ dmPolicy })}
        note="Your conversations stay open, and a reveal you both choose always starts one."
      />
      <ListRow
        icon="check-circle"
        pastel="green"
        title="Read receipts"
        subtitle="When off, you don’t see theirs either"
        {...getSwitchProps('sendsReadReceipts')}
      />
      <ConfirmSheet
        isOpen={isConfirmingName}
        onClose={() => setIsConfirmingName(false)}
        title="Show your name?"
        message={`Your earlier posts and conversations will show ${displayName} and your photo instead of ${anonymousHandle}, so people can tell that both are you. Timed chats stay anonymous.`}
        confirmLabel="Show my name"
        cancelLabel="Stay anonymous"
        onConfirm={confirmName}
      />
    </SettingsGroup>
  );
}
