import { useIsFocused } from '@react-navigation/native';
import type { StackCardStyleInterpolator, StackNavigationOptions } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { motion, SheetVisibilityContext, spacing } from '../design-system';
import { Stack } from './Stack';

const transition = {
  animation: 'timing',
  config: { duration: motion.screenDurationMs, easing: Easing.out(Easing.cubic) },
} as const;

const interpolateFadeAndSlide: StackCardStyleInterpolator = ({
  current: { progress },
  inverted,
}) => ({
  cardStyle: {
    opacity: progress,
    transform: [
      {
        translateX: Animated.multiply(
          progress.interpolate({ inputRange: [0, 1], outputRange: [spacing.giant, 0] }),
          inverted,
        ),
      },
    ],
  },
});

const screenOptions: StackNavigationOptions = {
  headerShown: false,
  // By default, turning the animation off for Reduce Motion also turns swipe-back off.
  gestureEnabled: Platform.OS === 'ios',
  cardStyle: { flex: 1 },
  cardStyleInterpolator: interpolateFadeAndSlide,
  transitionSpec: { open: transition, close: transition },
};

/** A match opens above any screen, and a sheet of that screen must not hide the Common Card. */
function ScreenLayout({ children }: { children: ReactNode }) {
  return <SheetVisibilityContext value={useIsFocused()}>{children}</SheetVisibilityContext>;
}

/** A stack with the app's transition. Screens draw their own headers. */
export function AppStack({ children }: { children: ReactNode }) {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack.Navigator
      screenOptions={{ ...screenOptions, animation }}
      screenLayout={(props) => <ScreenLayout>{props.children}</ScreenLayout>}
    >
      {children}
    </Stack.Navigator>
  );
}
