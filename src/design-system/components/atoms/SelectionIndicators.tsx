import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { createStyles } from '../../theme/createStyles';
import { motion } from '../../tokens/motion';
import { Icon } from './Icon';

const TRACK_WIDTH = 50;
const SWITCH_THUMB_SIZE = 26;
const THUMB_INSET = 2;
const THUMB_TRAVEL = TRACK_WIDTH - SWITCH_THUMB_SIZE - 2 * THUMB_INSET;
const MARK_SIZE = 22;

interface IndicatorProps {
  isChecked: boolean;
}

function SwitchIndicator({ isChecked }: IndicatorProps) {
  const styles = useStyles();
  const progress = useDerivedValue(() =>
    withTiming(isChecked ? 1 : 0, { duration: motion.messageDurationMs }),
  );
  const fillStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * THUMB_TRAVEL }],
  }));
  return (
    <View style={styles.track}>
      <Animated.View style={[styles.trackFill, fillStyle]} />
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

function CheckboxIndicator({ isChecked }: IndicatorProps) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isChecked && styles.checkedMark]}>
      {isChecked && <Icon name="check" color="onAccent" size={15} />}
    </View>
  );
}

function RadioIndicator({ isChecked }: IndicatorProps) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, styles.round, isChecked && styles.checkedMark]}>
      {isChecked && <View style={styles.dot} />}
    </View>
  );
}

/** The non-interactive drawing of each selection control, keyed by its role. */
export const selectionIndicators = {
  switch: SwitchIndicator,
  checkbox: CheckboxIndicator,
  radio: RadioIndicator,
};

const useStyles = createStyles(({ colors, radii }) => ({
  track: {
    width: TRACK_WIDTH,
    padding: THUMB_INSET,
    borderRadius: radii.round,
    backgroundColor: colors.control,
  },
  trackFill: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  thumb: {
    width: SWITCH_THUMB_SIZE,
    height: SWITCH_THUMB_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.onMedia,
  },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.control,
  },
  round: { borderRadius: radii.round },
  checkedMark: { borderColor: colors.accent, backgroundColor: colors.accent },
  dot: { width: 8, height: 8, borderRadius: radii.round, backgroundColor: colors.onAccent },
}));
