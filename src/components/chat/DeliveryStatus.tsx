import { StyleSheet, View } from 'react-native';
import { Icon, sizes, spacing, Text, Touchable } from '../../design-system';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import type { ApiErrorCode } from '../../services/api/ApiError';
import { getErrorCodeText } from '../../services/api/errorMessages';
import { outbox } from '../../services/outbox/outbox';
import type { OutboxEntry } from '../../services/outbox/outboxStore';

/** Sending again cannot succeed after one of these. */
const FINAL_ERROR_CODES: readonly ApiErrorCode[] = [
  'session_closed',
  'thread_read_only',
  'not_found',
];

export function StatusCaption({ text }: { text: string }) {
  return (
    <Text variant="caption" color="secondary" align="right" style={styles.caption}>
      {text}
    </Text>
  );
}

export function SendingStatus() {
  const isConnected = useConnectionStatus() === 'connected';
  return <StatusCaption text={isConnected ? 'Sending…' : 'Waiting for connection…'} />;
}

export function FailedStatus({
  entry,
  errorCode,
}: {
  entry: OutboxEntry;
  errorCode: ApiErrorCode;
}) {
  const isFinal = FINAL_ERROR_CODES.includes(errorCode);
  const hasReason = errorCode !== 'unreachable' && errorCode !== 'service_unavailable';
  return (
    <View style={styles.failure}>
      <View role="alert" style={styles.reason}>
        <Icon name="alert-circle" size={sizes.iconSmall} color="danger" />
        <Text variant="captionStrong" color="danger" style={styles.reasonText}>
          {hasReason ? `Not sent. ${getErrorCodeText(errorCode)}` : 'Not sent'}
        </Text>
      </View>
      <View style={styles.actions}>
        {!isFinal && (
          <StatusAction label="Retry" onPress={() => outbox.retry(entry.clientMessageId)} />
        )}
        <StatusAction label="Discard" onPress={() => outbox.discard(entry.clientMessageId)} />
      </View>
    </View>
  );
}

function StatusAction({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable accessibilityLabel={label} onPress={onPress} style={styles.action}>
      <Text variant="captionStrong" color="accent" align="right">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  caption: { paddingTop: 6 },
  failure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    maxWidth: '100%',
  },
  reason: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  reasonText: { flexShrink: 1, paddingVertical: 6 },
  actions: { flexDirection: 'row', gap: spacing.md },
  action: { justifyContent: 'center' },
});
