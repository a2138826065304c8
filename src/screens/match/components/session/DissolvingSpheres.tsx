import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { PersonAvatar } from '../../../../components/PersonAvatar';
import type { Portrait } from '../../../../components/portraits';
import { Ripple, spacing, Sphere } from '../../../../design-system';
import type { Schemas } from '../../../../services/api/types';

export const DISSOLVE_DELAY_MS = 600;
const DISSOLVE_DURATION_MS = 1100;
const DIAMETER = 144;
/** The rim of each sphere that remains around the photo. */
const RIM_WIDTH = 5;
const RIPPLE_SIZE = 280;
/** The distance of each centre from the middle, before and after the dissolve. */
const CENTER_OFFSETS = { start: DIAMETER * 0.31, end: DIAMETER * 0.45 };
const PHOTO_START_SCALE = 0.7;

interface DissolvingSpheresProps {
  session: Schemas['Session'];
  me: Portrait;
  /** The animation waits for it. */
  partner: Portrait | undefined;
}

export function DissolvingSpheres({ session, me, partner }: DissolvingSpheresProps) {
  const progress = useSharedValue(0);
  const isReady = partner !== undefined;

  useEffect(() => {
    if (!isReady) return;
    const timing = { duration: DISSOLVE_DURATION_MS, easing: Easing.inOut(Easing.cubic) };
    progress.set(withDelay(DISSOLVE_DELAY_MS, withTiming(1, timing)));
  }, [isReady, progress]);

  return (
    <View aria-hidden style={styles.stage}>
      <Ripple size={RIPPLE_SIZE} style={styles.layer} />
      <DissolvingSphere alias={session.myAlias} person={me} direction={-1} progress={progress} />
      <DissolvingSphere
        alias={session.partnerAlias}
        person={partner}
        direction={1}
        progress={progress}
      />
    </View>
  );
}

interface DissolvingSphereProps {
  alias: string;
  person: Portrait | undefined;
  direction: -1 | 1;
  progress: SharedValue<number>;
}

function DissolvingSphere({ alias, person, direction, progress }: DissolvingSphereProps) {
  const sphereStyle = useAnimatedStyle(() => {
    const { start, end } = CENTER_OFFSETS;
    return { transform: [{ translateX: direction * (start + (end - start) * progress.get()) }] };
  });
  const photoStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: PHOTO_START_SCALE + (1 - PHOTO_START_SCALE) * progress.get() }],
  }));
  return (
    <Animated.View style={[styles.layer, sphereStyle]}>
      <Sphere name={alias} size={DIAMETER} />
      <Animated.View style={[styles.photo, photoStyle]}>
        {person && <PersonAvatar person={person} size={DIAMETER - 2 * RIM_WIDTH} />}
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stage: {
    alignSelf: 'stretch',
    height: DIAMETER,
    marginBottom: spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
  },
  layer: { position: 'absolute' },
  photo: { position: 'absolute', top: RIM_WIDTH, left: RIM_WIDTH },
});
