import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { haptics, Icon, motion, spacing } from '../../design-system';

const ACTIVATION_DISTANCE = 16;
const REPLY_DISTANCE = 48;
const MAX_DISTANCE = 64;

/** Calls `onReply` when its row is dragged to the left; the right is the system's back gesture. */
export function SwipeToReply({ onReply, children }: PropsWithChildren<{ onReply?: () => void }>) {
  const distance = useSharedValue(0);

  function startReply(): void {
    haptics.light();
    onReply?.();
  }

  const gesture = Gesture.Pan()
    .enabled(onReply !== undefined)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => distance.set(clamp(-translationX, 0, MAX_DISTANCE)))
    .onEnd(() => {
      if (distance.get() >= REPLY_DISTANCE) scheduleOnRN(startReply);
    })
    .onFinalize(() => distance.set(withTiming(0, { duration: motion.messageDurationMs })));

  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -distance.get() }] }));
  const iconStyle = useAnimatedStyle(() => ({
    opacity: Math.min(distance.get() / REPLY_DISTANCE, 1),
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        <Animated.View style={[styles.icon, iconStyle]}>
          <Icon name="corner-up-left" color="accent" />
        </Animated.View>
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
