import { View } from 'react-native';
import { createStyles, SpherePair, Text, Touchable } from '../../design-system';
import type { Schemas } from '../../services/api/types';
import { formatDayAndTime } from '../../utils/time';
import { useChatContext } from './ChatContext';

const SPHERE_PAIR_WIDTH = 48;

export function TimeSeparator({ time }: { time: string }) {
  const styles = useStyles();
  return (
    <Text variant="caption" color="secondary" align="center" style={styles.separator}>
      {formatDayAndTime(time)}
    </Text>
  );
}

export function UnreadDivider() {
  const styles = useStyles();
  return (
    <View style={[styles.separator, styles.unread]}>
      <View style={styles.rule} />
      <Text role="heading" variant="captionStrong" color="accent">
        New messages
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

/** Marks the end of a copied transcript, and opens the Common Card of its session. */
export function RevealDivider({ message }: { message: Schemas['RevealMessage'] }) {
  const styles = useStyles();
  const { onOpenCommonCard } = useChatContext();
  const { myAlias, partnerAlias, sentAt, sessionId } = message;
  const detail = `You met as ${myAlias} and ${partnerAlias} · ${formatDayAndTime(sentAt)}`;
  const content = (
    <>
      <SpherePair leftName={myAlias} rightName={partnerAlias} width={SPHERE_PAIR_WIDTH} />
      <Text variant="label">You both said yes</Text>
      <Text variant="caption" color="secondary" align="center">
        {detail}
      </Text>
    </>
  );
  if (!onOpenCommonCard) return <View style={styles.reveal}>{content}</View>;
  return (
    <Touchable
      accessibilityLabel={`You both said yes. ${detail}. See your Common Card`}
      onPress={() => onOpenCommonCard(sessionId)}
      style={styles.reveal}
    >
      {content}
      <Text variant="captionStrong" color="accent">
        See your Common Card
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  separator: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  unread: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rule: { flex: 1, height: sizes.border, backgroundColor: colors.accent, opacity: 0.35 },
  reveal: { alignItems: 'center', gap: 6, paddingTop: spacing.sm, paddingBottom: spacing.xl },
}));
