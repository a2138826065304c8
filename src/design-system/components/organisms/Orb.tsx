import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { orbColors } from '../../tokens/colors';
import { radii, sizes } from '../../tokens/layout';
import { Text } from '../atoms/Text';
import { useOscillation } from '../atoms/useOscillation';
import { OrbSurface } from './OrbSurface';

const PULSE_PERIOD_MS = 4800;
const PULSE_GROWTH = 0.03;
const SCALE_DURATION_MS = 450;
/** Font size as a fraction of the diameter. */
const LABEL_SIZE_RATIOS = { mark: 0.32, timer: 0.26 };
const INNER_RING_RATIO = 1.26;

/** An orb with rings occupies a square of `size * ORB_RING_RATIO`. */
export const ORB_RING_RATIO = 1.5;

interface OrbProps {
  /** The diameter of the sphere: 226 on Home, 148 on Welcome. */
  size: number;
  label?: string;
  /** `timer` is smaller and has tabular digits. */
  labelKind?: keyof typeof LABEL_SIZE_RATIOS;
  hasRings?: boolean;
  /** Animates the sphere to this scale and leaves the rings in position: 0.77 while searching. */
  scale?: number;
}

/** Quindi's mark: a glowing sphere that pulses. Wrap it in a `Touchable` to make it a button. */
export function Orb({
  size,
  label,
  labelKind = 'mark',
  hasRings = true,
  scale = 1,
  children,
}: PropsWithChildren<OrbProps>) {
  const pulse = useOscillation(PULSE_PERIOD_MS);
  const animatedScale = useDerivedValue(() => withTiming(scale, { duration: SCALE_DURATION_MS }));
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: animatedScale.get() * (1 + pulse.get() * PULSE_GROWTH) }],
  }));
  const fontSize = size * LABEL_SIZE_RATIOS[labelKind];
  const glow = { boxShadow: `0px 0px ${size * 0.26}px ${size * 0.03}px ${orbColors.glow}` };

  return (
    <View style={[styles.centered, getSquare(hasRings ? size * ORB_RING_RATIO : size)]}>
      {hasRings && (
        <>
          <View style={[styles.ring, styles.outerRing, getSquare(size * ORB_RING_RATIO)]} />
          <View style={[styles.ring, styles.innerRing, getSquare(size * INNER_RING_RATIO)]} />
        </>
      )}
      <Animated.View style={[styles.centered, styles.sphere, getSquare(size), glow, pulseStyle]}>
        <OrbSurface size={size} />
        <View style={[styles.ring, styles.rim, getSquare(size)]} />
        {label !== undefined && (
          <Text
            variant="display"
            color="onOrb"
            allowFontScaling={false}
            style={[
              labelKind === 'timer' && styles.timer,
              { fontSize, lineHeight: fontSize * 1.2, letterSpacing: fontSize * -0.03 },
            ]}
          >
            {label}
          </Text>
        )}
        {children}
      </Animated.View>
    </View>
  );
}

function getSquare(side: number) {
  return { width: side, height: side };
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderRadius: radii.round, borderWidth: sizes.border },
  outerRing: { borderColor: orbColors.outerRing },
  innerRing: { borderColor: orbColors.innerRing },
  rim: { borderColor: orbColors.rim },
  sphere: { borderRadius: radii.round, backgroundColor: orbColors.base },
  timer: { fontVariant: ['tabular-nums'] },
});
