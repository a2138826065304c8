import { View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { getSphereHue } from '../../tokens/sphereHues';
import { useSvgId } from './useSvgId';

/** A decorative shaded sphere in the hue named by the first word of `name`. */
export function Sphere({ name, size }: { name: string; size: number }) {
  const gradientId = useSvgId();
  const [highlight, midtone, shade] = getSphereHue(name);
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <RadialGradient id={gradientId} cx={31} cy={26} r={82} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={highlight} />
            <Stop offset={0.48} stopColor={midtone} />
            <Stop offset={1} stopColor={shade} />
          </RadialGradient>
        </Defs>
        <Circle cx={50} cy={50} r={50} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
