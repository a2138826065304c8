import type { PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { motion } from '../../tokens/motion';
import { useEntranceProgress } from './useEntranceProgress';

const MAX_STAGGER_INDEX = 12;

interface EntranceProps {
  /** The position among siblings; each step delays the entrance by `motion.staggerMs`. */
  index?: number;
  delayMs?: number;
  durationMs?: number;
  style?: StyleProp<ViewStyle>;
}

/** Fades and raises its children once, on mount. */
export function Entrance({
  index = 0,
  delayMs = 0,
  durationMs = motion.screenDurationMs,
  style,
  children,
}: PropsWithChildren<EntranceProps>) {
  const staggerMs = Math.min(index, MAX_STAGGER_INDEX) * motion.staggerMs;
  const progress = useEntranceProgress(durationMs, delayMs + staggerMs);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * motion.riseDistance }],
  }));
  return <Animated.View style={[style, entranceStyle]}>{children}</Animated.View>;
}
