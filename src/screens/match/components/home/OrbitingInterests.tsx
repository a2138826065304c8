import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  cancelAnimation,
  clamp,
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Entrance, InterestChip, spacing, useIsLargeText } from '../../../../design-system';
import type { Schemas } from '../../../../services/api/types';

const ORBIT_PERIOD_MS = 40_000;
/** Around an orb below `COMPACT_ORB_SIZE`, more chips would overlap. */
const ORBITING_MAX_COUNTS = { regular: 5, compact: 3 };
const COMPACT_ORB_SIZE = 180;
/** Orbit radii as fractions of the orb's diameter: its two rings. */
const RADIUS_RATIOS = { inner: 0.63, outer: 0.72 };
/** Starts the first chip at the top left. */
const START_TURNS = 0.62;

interface OrbitingInterestsProps {
  interests: Schemas['Interest'][];
  orbSize: number;
}

/** Decorative chips that circle the centre of their parent. Still under Reduce Motion. */
export function OrbitingInterests({ interests, orbSize }: OrbitingInterestsProps) {
  const turns = useSharedValue(0);
  const isLargeText = useIsLargeText();
  const maxCount = ORBITING_MAX_COUNTS[orbSize < COMPACT_ORB_SIZE ? 'compact' : 'regular'];
  const orbitingInterests = interests.slice(0, maxCount);

  useEffect(() => {
    turns.set(withRepeat(withTiming(1, { duration: ORBIT_PERIOD_MS, easing: Easing.linear }), -1));
    return () => cancelAnimation(turns);
  }, [turns]);

  // Enlarged chips would cover the timer.
  if (isLargeText) return null;
  return (
    <View aria-hidden style={styles.orbit}>
      {orbitingInterests.map((interest, index) => (
        <OrbitingChip
          key={interest.id}
          interest={interest}
          index={index}
          turns={turns}
          offsetTurns={START_TURNS + index / orbitingInterests.length}
          radius={orbSize * RADIUS_RATIOS[index % 2 === 0 ? 'outer' : 'inner']}
        />
      ))}
    </View>
  );
}

interface OrbitingChipProps {
  interest: Schemas['Interest'];
  index: number;
  turns: SharedValue<number>;
  offsetTurns: number;
  radius: number;
}

function OrbitingChip({ interest, index, turns, offsetTurns, radius }: OrbitingChipProps) {
  const availableWidth = useWindowDimensions().width - 2 * spacing.sm;
  const chipWidth = useSharedValue(0);
  const orbitStyle = useAnimatedStyle(() => {
    const angle = 2 * Math.PI * (turns.get() + offsetTurns);
    // A long name takes a narrower path, which keeps it inside the window.
    const horizontalRadius = clamp((availableWidth - chipWidth.get()) / 2, 0, radius);
    return {
      transform: [
        { translateX: horizontalRadius * Math.cos(angle) },
        { translateY: radius * Math.sin(angle) },
      ],
    };
  });
  return (
    <Animated.View
      onLayout={({ nativeEvent }) => chipWidth.set(nativeEvent.layout.width)}
      style={[styles.chip, orbitStyle]}
    >
      <Entrance index={index}>
        <InterestChip label={interest.name} category={interest.category} size="small" />
      </Entrance>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  orbit: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  chip: { position: 'absolute' },
});
