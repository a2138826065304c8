import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { useAccountGate } from '../../src/contexts/AccountContext';
import {
  Chip,
  ChipGroup,
  createStyles,
  getHitSlop,
  Icon,
  ListRow,
  SectionHeading,
  Sheet,
  showToast,
  Touchable,
} from '../../src/design-system';
import { clearAuthSession, signIn } from '../../src/services/auth/authSession';
import { createDevRoutes } from '../devRoutes';
import { devEnvironment } from '../environment';

const HANDLE_WIDTH = 16;
const CLOCK_STEPS = [
  { label: '+30 s', seconds: 30 },
  { label: '+1 min', seconds: 60 },
  { label: '+3 min', seconds: 180 },
  { label: '+15 min', seconds: 900 },
  { label: '+7 days', seconds: 7 * 24 * 3600 },
];

const devRoutes = createDevRoutes(devEnvironment.services.getApiBaseUrl());

function showFailure(error: Error): void {
  showToast({ tone: 'error', message: `The dev server refused: ${error.message}` });
}

/** A handle in the right gutter that opens the test logins and the server's controls. */
export function DevPanel() {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const isSignedOut = useAccountGate().status === 'signedOut';
  const close = () => setIsOpen(false);

  return (
    <>
      {isSignedOut ? (
        <Chip
          label="Test logins"
          icon="tool"
          tone="yellow"
          onPress={() => setIsOpen(true)}
          style={styles.loginsChip}
        />
      ) : (
        <Touchable
          accessibilityLabel="Developer tools"
          hitSlop={getHitSlop(HANDLE_WIDTH)}
          onPress={() => setIsOpen(true)}
          style={styles.handle}
        >
          <Icon name="tool" size={11} pastel="yellow" />
        </Touchable>
      )}
      <Sheet isOpen={isOpen} onClose={close} title="Developer tools">
        {!isSignedOut && <ServerControls onClockAdvanced={close} />}
        <TestLogins onSignedIn={close} />
      </Sheet>
    </>
  );
}

function ServerControls({ onClockAdvanced }: { onClockAdvanced: () => void }) {
  const demoPartner = useQuery({ queryKey: ['demoPartner'], queryFn: devRoutes.getDemoPartner });
  const demoPartnerChange = useMutation({
    mutationFn: devRoutes.setDemoPartner,
    onSuccess: () => demoPartner.refetch(),
    onError: showFailure,
  });
  const clockAdvance = useMutation({
    mutationFn: devRoutes.advanceClock,
    onSuccess: onClockAdvanced,
    onError: showFailure,
  });
  const isDemoPartnerEnabled = demoPartner.data?.isEnabled ?? false;

  return (
    <>
      <SectionHeading variant="subtle" title="Advance the server’s clock" />
      <ChipGroup>
        {CLOCK_STEPS.map(({ label, seconds }) => (
          <Chip key={label} label={label} onPress={() => clockAdvance.mutate(seconds)} />
        ))}
      </ChipGroup>
      <ListRow
        icon="cpu"
        title="Demo partner"
        subtitle="Joins a search that nobody else has joined"
        selection={{ role: 'switch', isChecked: isDemoPartnerEnabled }}
        onPress={() => demoPartnerChange.mutate(!isDemoPartnerEnabled)}
      />
    </>
  );
}

function TestLogins({ onSignedIn }: { onSignedIn: () => void }) {
  const styles = useStyles();
  const logins = useQuery({ queryKey: ['testLogins'], queryFn: devRoutes.getLogins });
  const login = useMutation({
    mutationFn: (email: string) => {
      clearAuthSession();
      return signIn(devRoutes.signIn(email));
    },
    onSuccess: onSignedIn,
    onError: showFailure,
  });

  return (
    <View style={styles.logins}>
      <SectionHeading variant="subtle" title="Sign in as" detail={logins.error?.message} />
      {logins.data?.items.map(({ email, displayName, role }) => (
        <ListRow
          key={email}
          icon={role === 'moderator' ? 'shield' : 'user'}
          pastel={role === 'moderator' ? 'orange' : 'blue'}
          title={displayName}
          subtitle={role === 'moderator' ? `${email} · moderator` : email}
          onPress={() => login.mutate(email)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ pastels, radii, spacing }) => ({
  loginsChip: { position: 'absolute', top: '8%', right: spacing.gutter },
  handle: {
    position: 'absolute',
    top: '28%',
    right: 0,
    minWidth: HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.chip,
    borderBottomLeftRadius: radii.chip,
    backgroundColor: pastels.yellow.fill,
  },
  logins: { gap: spacing.sm },
}));
