import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedProps,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import type { ColorName } from '../../tokens/colors';
import { motion } from '../../tokens/motion';

const AnimatedArc = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  size?: number;
  strokeWidth?: number;
  color?: ColorName;
}

/** A decorative arc that runs clockwise from the top. Adjacent text must state its value. */
export function ProgressRing({
  progress,
  size = 22,
  strokeWidth = 3,
  color = 'accent',
}: ProgressRingProps) {
  const { colors } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const animatedProgress = useDerivedValue(() =>
    withTiming(clamp(progress, 0, 1), { duration: motion.screenDurationMs }),
  );
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedProgress.get()),
  }));
  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={colors.border} />
        {progress > 0 && (
          <AnimatedArc
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ ring: { transform: [{ rotate: '-90deg' }] } });
