import { StyleSheet, View } from 'react-native';
import { maxFontScale, ProgressRing, spacing, Text } from '../../../design-system';
import { LIMITS } from '../../../services/api/limits.generated';
import type { Schemas } from '../../../services/api/types';
import { formatDuration } from '../../../utils/time';
import { useRemainingSeconds } from '../hooks/useServerTime';
import { useTimeWarning } from '../hooks/useTimeWarning';

const CAPTION_RING_SIZE = 18;

interface CountdownProps {
  /** The state that `deadline` ends. */
  state: Schemas['SessionState'];
  deadline: string;
}

function getDurationSeconds(state: Schemas['SessionState']): number {
  if (state === 'card') return LIMITS.cardTimeoutSeconds;
  return state === 'active' ? LIMITS.sessionDurationSeconds : LIMITS.revealTimeoutSeconds;
}

function useCountdown({ state, deadline }: CountdownProps) {
  const durationSeconds = getDurationSeconds(state);
  const remainingSeconds = Math.min(useRemainingSeconds(deadline), durationSeconds);
  return { remainingSeconds, progress: remainingSeconds / durationSeconds };
}

/** A ring and the time left. It holds the tick, so nothing around it re-renders. */
export function Countdown(props: CountdownProps) {
  const { remainingSeconds, progress } = useCountdown(props);
  const warning = useTimeWarning(props.state === 'active' ? props.deadline : null);
  const warningColor = remainingSeconds > 0 ? warning?.color : undefined;
  const spokenTime = `${Math.floor(remainingSeconds / 60)} min ${remainingSeconds % 60} s left`;
  return (
    <View accessible role="timer" aria-label={spokenTime} style={styles.row}>
      <ProgressRing progress={progress} color={warningColor} />
      <Text variant="countdown" color={warningColor} maxFontSizeMultiplier={maxFontScale.compact}>
        {formatDuration(remainingSeconds)}
      </Text>
    </View>
  );
}

/** The small countdown below a decision's buttons. */
export function CountdownCaption({
  formatText,
  ...countdownProps
}: CountdownProps & { formatText: (remainingSeconds: number) => string }) {
  const { remainingSeconds, progress } = useCountdown(countdownProps);
  return (
    <View accessible role="timer" style={styles.row}>
      <ProgressRing progress={progress} size={CAPTION_RING_SIZE} />
      <Text variant="caption" color="secondary" style={styles.caption}>
        {formatText(remainingSeconds)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  caption: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
