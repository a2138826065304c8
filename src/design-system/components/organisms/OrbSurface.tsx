import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { orbColors } from '../../tokens/colors';
import { useOscillation } from '../atoms/useOscillation';
import { useSvgId } from '../atoms/useSvgId';

const DRIFT_PERIOD_MS = 14_000;
const DRIFT_DEGREES = 50;

/** A radial gradient in a 100 × 100 view box. */
interface Highlight {
  color: string;
  cx: number;
  cy: number;
  r: number;
}

const COLOR_HIGHLIGHTS: Highlight[] = [
  { color: orbColors.bottomLeft, cx: 18, cy: 80, r: 58 },
  { color: orbColors.bottomRight, cx: 84, cy: 80, r: 58 },
  { color: orbColors.topRight, cx: 80, cy: 20, r: 56 },
];
const SPECULAR_HIGHLIGHTS: Highlight[] = [{ color: orbColors.topLeft, cx: 30, cy: 22, r: 42 }];

function HighlightLayer({ highlights, size }: { highlights: Highlight[]; size: number }) {
  const idPrefix = useSvgId();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
      <Defs>
        {highlights.map(({ color, ...geometry }, index) => (
          <RadialGradient
            key={color}
            id={`${idPrefix}-${index}`}
            gradientUnits="userSpaceOnUse"
            {...geometry}
          >
            <Stop offset={0} stopColor={color} stopOpacity={0.97} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      {highlights.map(({ color }, index) => (
        <Circle key={color} cx={50} cy={50} r={50} fill={`url(#${idPrefix}-${index})`} />
      ))}
    </Svg>
  );
}

/** The orb's highlights: the colours rotate slowly under a fixed specular highlight. */
export function OrbSurface({ size }: { size: number }) {
  const drift = useOscillation(DRIFT_PERIOD_MS);
  const driftStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${drift.get() * DRIFT_DEGREES}deg` }],
  }));
  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, driftStyle]}>
        <HighlightLayer highlights={COLOR_HIGHLIGHTS} size={size} />
      </Animated.View>
      <HighlightLayer highlights={SPECULAR_HIGHLIGHTS} size={size} />
    </>
  );
}
