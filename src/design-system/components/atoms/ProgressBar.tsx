import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import { createStyles } from '../../theme/createStyles';
import { motion } from '../../tokens/motion';

function Track({ progress }: { progress: number }) {
  const styles = useStyles();
  const animatedProgress = useDerivedValue(() =>
    withTiming(clamp(progress, 0, 1), { duration: motion.screenDurationMs }),
  );
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedProgress.get() * 100}%` }));
  return (
    <View style={styles.track}>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

/** A thin determinate bar, for example for an upload. */
export function ProgressBar({ progress, accessibilityLabel, style }: ProgressBarProps) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={[styles.row, style]}
    >
      <Track progress={progress} />
    </View>
  );
}

interface StepIndicatorProps {
  /** Starts at 1. */
  currentStep: number;
  stepCount: number;
  style?: StyleProp<ViewStyle>;
}

/** One bar per step of a flow, filled up to `currentStep`. */
export function StepIndicator({ currentStep, stepCount, style }: StepIndicatorProps) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${currentStep} of ${stepCount}`}
      style={[styles.row, style]}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <Track key={index} progress={index < currentStep ? 1 : 0} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  row: { flexDirection: 'row', gap: 6 },
  track: { flex: 1, height: 4, borderRadius: radii.round, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radii.round, backgroundColor: colors.accent },
}));
