import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from '../../theme/ThemeProvider';
import { radii } from '../../tokens/layout';
import { useOscillation } from './useOscillation';

const PULSE_PERIOD_MS = 1600;
const PULSE_DEPTH = 0.5;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** A pulsing placeholder in the shape of content that is loading. */
export function Skeleton({
  width = '100%',
  height = 14,
  radius = radii.chip,
  style,
}: SkeletonProps) {
  const { colors } = useTheme();
  const phase = useOscillation(PULSE_PERIOD_MS);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: 1 - phase.get() * PULSE_DEPTH }));
  return (
    <Animated.View
      aria-hidden
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.skeleton },
        style,
        pulseStyle,
      ]}
    />
  );
}
