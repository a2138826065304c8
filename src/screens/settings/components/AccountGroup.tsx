import { useState } from 'react';
import { DeleteAccountSheet } from '../../../components/safety/DeleteAccountSheet';
import { useMember } from '../../../contexts/AccountContext';
import { ConfirmSheet, ListRow } from '../../../design-system';
import { signOut } from '../../../services/auth/authSession';
import { SettingsGroup } from './SettingsLayout';

export function AccountGroup() {
  const { email } = useMember();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deletion' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <SettingsGroup title="Account">
      <ListRow
        icon="log-out"
        pastel="green"
        title="Sign out"
        subtitle={email ?? undefined}
        onPress={() => setOpenSheet('signOut')}
      />
      <ListRow
        icon="trash-2"
        title="Delete account"
        isDanger
        onPress={() => setOpenSheet('deletion')}
      />
      <ConfirmSheet
        isOpen={openSheet === 'signOut'}
        onClose={closeSheet}
        title="Sign out of Quindi?"
        message="Your account stays as it is. Drafts and messages that haven’t been sent yet are removed from this phone."
        confirmLabel="Yes, sign out"
        cancelLabel="Stay signed in"
        onConfirm={() => void signOut()}
      />
      <DeleteAccountSheet isOpen={openSheet === 'deletion'} onClose={closeSheet} />
    </SettingsGroup>
  );
}
