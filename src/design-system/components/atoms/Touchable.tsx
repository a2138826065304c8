import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { sizes } from '../../tokens/layout';
import { motion } from '../../tokens/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_OPACITY = 0.8;
const DISABLED_OPACITY = 0.36;
const LONG_PRESS_ACTIONS = [{ name: 'longpress', label: 'More options' }];

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  /** Also offered to screen readers, as the action "More options". */
  onLongPress?: () => void;
}

/**
 * The base of every control: a labelled button that scales while pressed. It is at least 44 pt
 * square; a smaller control overrides `minHeight` and restores the target with `hitSlop`.
 */
export function Touchable({
  accessibilityLabel,
  role = 'button',
  disabled,
  style,
  onPressIn,
  onPressOut,
  onLongPress,
  ...pressableProps
}: TouchableProps) {
  const pressProgress = useSharedValue(0);
  const restingOpacity = disabled && !pressableProps['aria-busy'] ? DISABLED_OPACITY : 1;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity * (1 - pressProgress.get() * (1 - PRESSED_OPACITY)),
    transform: [{ scale: 1 - pressProgress.get() * (1 - motion.pressScale) }],
  }));

  function animatePress(target: 0 | 1) {
    pressProgress.set(withTiming(target, { duration: motion.pressDurationMs }));
  }

  return (
    <AnimatedPressable
      role={role}
      aria-label={accessibilityLabel}
      disabled={disabled}
      accessibilityActions={onLongPress && LONG_PRESS_ACTIONS}
      onAccessibilityAction={onLongPress}
      onLongPress={onLongPress}
      onPressIn={(event) => {
        animatePress(1);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        animatePress(0);
        onPressOut?.(event);
      }}
      style={[styles.target, style, pressStyle]}
      {...pressableProps}
    />
  );
}

/** Returns the `hitSlop` that extends a control of `visibleSize` to the minimum touch target. */
export function getHitSlop(visibleSize: number): number {
  return Math.max(0, (sizes.touchTarget - visibleSize) / 2);
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
});
