import { useState } from 'react';
import { View } from 'react-native';
import { createStyles, IconButton, maxFontScale, Text, type IconName } from '../../design-system';
import { LIMITS } from '../../services/api/limits.generated';
import type { LocalMedia } from '../../services/media/localMedia';
import { formatDuration } from '../../utils/time';
import { useVoiceRecording } from './useVoiceRecording';
import { VoicePlayer } from './VoicePlayer';
import { countWaveformBars, Waveform } from './Waveform';

/** Android's recorder fails when it is stopped before it has written any audio. */
const MIN_DURATION_SECONDS = 0.5;
const WARNING_SECONDS = 10;

interface VoiceRecorderProps {
  /** Read by screen readers, for example "Send voice note". */
  confirmLabel: string;
  confirmIcon?: IconName;
  /** The caller then owns the file, and must unmount the recorder. */
  onConfirm: (media: LocalMedia) => void;
  /** Called on discard, denial or failure. The caller must unmount the recorder. */
  onClose: () => void;
}

/** A row that asks for the microphone and records as soon as it mounts. */
export function VoiceRecorder({ confirmLabel, confirmIcon, ...callbacks }: VoiceRecorderProps) {
  const styles = useStyles();
  const { state, meter, stop, confirm } = useVoiceRecording(callbacks);
  const canStop = state.phase === 'recording' && meter.seconds >= MIN_DURATION_SECONDS;

  return (
    <View style={styles.row}>
      <IconButton
        icon="trash-2"
        color="secondary"
        accessibilityLabel="Discard voice note"
        onPress={callbacks.onClose}
      />
      {state.phase === 'recorded' ? (
        <View style={styles.preview}>
          <VoicePlayer media={state.media} variant="bare" />
        </View>
      ) : (
        <>
          <LevelMeter {...meter} />
          <IconButton
            icon="stop-circle"
            color="danger"
            accessibilityLabel="Stop recording"
            disabled={!canStop}
            onPress={stop}
          />
        </>
      )}
      <IconButton
        icon={confirmIcon ?? 'arrow-up'}
        variant="primary"
        accessibilityLabel={confirmLabel}
        disabled={!canStop && state.phase !== 'recorded'}
        onPress={confirm}
        style={styles.confirm}
      />
    </View>
  );
}

function LevelMeter({ seconds, levels }: { seconds: number; levels: number[] }) {
  const styles = useStyles();
  const [barCount, setBarCount] = useState(0);
  const recentLevels = Array.from(
    { length: barCount },
    (_, index) => levels[levels.length - barCount + index] ?? 0,
  );
  const time = formatDuration(seconds);
  return (
    <View accessible role="timer" aria-label={`Recording, ${time}`} style={styles.meter}>
      <View style={styles.dot} />
      <Text
        variant="labelSmall"
        color={LIMITS.voiceMaxSeconds - seconds <= WARNING_SECONDS ? 'danger' : 'text'}
        maxFontSizeMultiplier={maxFontScale.compact}
        style={styles.time}
      >
        {time}
      </Text>
      <View
        onLayout={({ nativeEvent }) => setBarCount(countWaveformBars(nativeEvent.layout.width))}
        style={styles.levels}
      >
        <Waveform levels={recentLevels} progress={1} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  preview: { flex: 1 },
  meter: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.danger,
  },
  time: { fontVariant: ['tabular-nums'] },
  levels: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
  confirm: { width: sizes.control },
}));
