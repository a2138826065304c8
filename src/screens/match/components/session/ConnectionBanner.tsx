import { StyleSheet } from 'react-native';
import { Banner, spacing } from '../../../../design-system';
import { useConnectionStatus } from '../../../../hooks/useConnectionStatus';
import type { Schemas } from '../../../../services/api/types';
import { realtimeClient } from '../../../../services/realtime/realtimeClient';

/** Reports the user's connection, or else the partner's. Renders nothing while both are up. */
export function ConnectionBanner({ session }: { session: Schemas['Session'] }) {
  switch (useConnectionStatus()) {
    case 'failed':
      return (
        <Banner
          tone="warning"
          message="We can’t reach Quindi. The clock is still running."
          action={{ label: 'Retry', onPress: realtimeClient.retry }}
          style={styles.banner}
        />
      );
    case 'reconnecting':
      return <Banner tone="offline" message="Reconnecting…" style={styles.banner} />;
    case 'connecting':
    case 'connected':
      return session.isPartnerConnected ? null : (
        <Banner
          tone="info"
          icon="wifi-off"
          message={`${session.partnerAlias} is reconnecting…`}
          style={styles.banner}
        />
      );
  }
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginTop: spacing.sm },
});
