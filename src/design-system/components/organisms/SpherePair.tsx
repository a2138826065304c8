import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { orbColors } from '../../tokens/colors';
import { Sphere } from '../atoms/Sphere';
import { Text } from '../atoms/Text';
import { useEntranceProgress } from '../atoms/useEntranceProgress';

const DIAMETER_RATIO = 0.615;
const SLIDE_RATIO = 0.16;
const ENTRANCE_DURATION_MS = 800;
/** The entrance progress at which the lens starts to appear. */
const LENS_START_PROGRESS = 0.94;
/** Font size as a fraction of the width, for a label of one character and of several. */
const LABEL_SIZE_RATIOS = { short: 0.22, long: 0.17 };

/** Returns the SVG path of the intersection of two circles at the ends of `width`. */
function getLensPath(width: number, radius: number): string {
  const centerOffset = width / 2 - radius;
  const halfHeight = Math.sqrt(radius ** 2 - centerOffset ** 2);
  const top = `${width / 2} ${radius - halfHeight}`;
  const bottom = `${width / 2} ${radius + halfHeight}`;
  const arc = `A ${radius} ${radius} 0 0 1`;
  return `M ${top} ${arc} ${bottom} ${arc} ${top} Z`;
}

interface SpherePairProps {
  leftName: string;
  rightName: string;
  /** From 36 to 270: 260 on the Common Card, 124 in the reveal prompt, 48 in a thread. */
  width: number;
  /** One or two characters, drawn in the overlap. */
  label?: string;
  /** Slides the spheres together on mount. */
  hasEntrance?: boolean;
}

/** Two decorative overlapping spheres in the hues of two aliases. */
export function SpherePair({
  leftName,
  rightName,
  width,
  label,
  hasEntrance = false,
}: SpherePairProps) {
  const diameter = width * DIAMETER_RATIO;
  const entranceProgress = useEntranceProgress(ENTRANCE_DURATION_MS);
  const progress = useDerivedValue(() => (hasEntrance ? entranceProgress.get() : 1));
  const slideDistance = useDerivedValue(() => (1 - progress.get()) * width * SLIDE_RATIO);
  const leftStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateX: -slideDistance.get() }],
  }));
  const rightStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateX: slideDistance.get() }],
  }));
  const lensStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, LENS_START_PROGRESS, 1], [0, 0, 1]),
  }));
  const fontSize = width * LABEL_SIZE_RATIOS[label?.length === 1 ? 'short' : 'long'];

  return (
    <View aria-hidden style={{ width, height: diameter }}>
      <Animated.View style={[styles.left, leftStyle]}>
        <Sphere name={leftName} size={diameter} />
      </Animated.View>
      <Animated.View style={[styles.right, rightStyle]}>
        <Sphere name={rightName} size={diameter} />
      </Animated.View>
      <Animated.View style={[styles.lens, lensStyle]}>
        <Svg width={width} height={diameter} style={StyleSheet.absoluteFill}>
          <Path d={getLensPath(width, diameter / 2)} fill={orbColors.lens} />
        </Svg>
        {label !== undefined && (
          <Text
            variant="display"
            color="onOrb"
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize * 1.2 }}
          >
            {label}
          </Text>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  left: { position: 'absolute', left: 0 },
  right: { position: 'absolute', right: 0 },
  lens: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
