import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { sizes } from '../../design-system';
import { resampleLevels } from '../../services/media/waveform';
import { formatDuration } from '../../utils/time';
import { countWaveformBars, Waveform } from './Waveform';

const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_STEP_SECONDS = 5;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface VoiceScrubberProps {
  levels: readonly number[];
  positionSec: number;
  durationSec: number;
  onSeek: (positionSec: number) => void;
  onLongPress?: () => void;
}

/** The waveform as a slider: tap or drag it to seek. */
export function VoiceScrubber(props: VoiceScrubberProps) {
  const { levels, positionSec, durationSec, onSeek, onLongPress } = props;
  const [width, setWidth] = useState(0);
  const [dragPositionSec, setDragPositionSec] = useState<number | null>(null);
  const getSecondsAt = (x: number) => clamp(x / width, 0, 1) * durationSec;

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => setDragPositionSec(getSecondsAt(x)))
    .onEnd(({ x }, isCompleted) => isCompleted && onSeek(getSecondsAt(x)))
    .onFinalize(() => setDragPositionSec(null));
  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .onStart(() => onLongPress?.());
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onEnd(({ x }, isCompleted) => isCompleted && onSeek(getSecondsAt(x)));

  return (
    <GestureDetector gesture={Gesture.Race(drag, longPress, tap)} touchAction="pan-y">
      <View
        accessible
        // iOS derives no trait from role="slider".
        accessibilityRole="adjustable"
        aria-label="Playback position"
        aria-valuetext={`${formatDuration(positionSec)} of ${formatDuration(durationSec)}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
          onSeek(clamp(positionSec + direction * ACCESSIBILITY_STEP_SECONDS, 0, durationSec));
        }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.track}
      >
        <Waveform
          levels={resampleLevels(levels, countWaveformBars(width))}
          progress={(dragPositionSec ?? positionSec) / durationSec}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
});
