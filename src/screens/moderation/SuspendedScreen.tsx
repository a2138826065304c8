import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { composeEmail } from '../../components/composeEmail';
import { LegalLink } from '../../components/LegalLink';
import { OfflineBanner } from '../../components/OfflineBanner';
import { DeleteAccountSheet } from '../../components/safety/DeleteAccountSheet';
import { REPORT_REASONS } from '../../components/safety/reportReasons';
import { useAccountGate } from '../../contexts/AccountContext';
import { Button, EmptyState, ListRow, Screen, spacing } from '../../design-system';
import { accountQueryOptions } from '../../services/api/account';
import { signOut } from '../../services/auth/authSession';
import { formatSuspensionEnd, getSuspensionReason } from './moderationText';

/** A suspended user has no socket, so only polling notices that the suspension has ended. */
const POLL_INTERVAL_MS = 60_000;

export function SuspendedScreen() {
  const gate = useAccountGate();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  useQuery({ ...accountQueryOptions, refetchInterval: POLL_INTERVAL_MS });
  if (gate.status !== 'suspended') return null;

  const { endsAt, contact } = gate.suspension;
  const reason = getSuspensionReason(gate.suspension.reason);
  const { label, icon, pastel } = REPORT_REASONS[reason];
  return (
    <Screen>
      <OfflineBanner />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="pause"
          palette="muted"
          title="Your account is suspended"
          message="A moderator found that your account broke our community rules."
        />
        <View style={styles.group}>
          <ListRow
            icon={icon}
            pastel={pastel}
            title={reason === 'other' ? 'Breaking the community rules' : label}
            subtitle="The reason"
          />
          <ListRow
            icon="clock"
            pastel="cyan"
            title={endsAt ? `Until ${formatSuspensionEnd(endsAt)}` : 'No end date'}
            subtitle={endsAt ? 'Then you can use Quindi again' : 'This suspension is permanent'}
          />
          <ListRow
            icon="mail"
            title={contact}
            subtitle="Write to us if you think this is a mistake"
            onPress={() => composeEmail(contact)}
          />
          <View style={styles.link}>
            <LegalLink label="Read the community rules" document="rules" />
          </View>
          <Button label="Sign out" onPress={() => void signOut()} />
          <Button
            label="Delete account"
            variant="secondary"
            onPress={() => setIsDeleteSheetOpen(true)}
          />
        </View>
      </ScrollView>
      <DeleteAccountSheet isOpen={isDeleteSheetOpen} onClose={() => setIsDeleteSheetOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  link: { flexDirection: 'row', justifyContent: 'center' },
  group: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
