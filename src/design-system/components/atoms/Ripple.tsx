import LottieView from 'lottie-react-native';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import rippleAnimation from '../../../../assets/ripple.json';

/** Looping rings that expand from half of `size` to `size`. Absent under Reduce Motion. */
export function Ripple({ size, style }: { size: number; style?: StyleProp<ViewStyle> }) {
  const isMotionReduced = useReducedMotion();
  if (isMotionReduced) return null;
  const dimensions = { width: size, height: size };
  return (
    <View aria-hidden style={[dimensions, { pointerEvents: 'none' }, style]}>
      <LottieView source={rippleAnimation} autoPlay loop style={dimensions} />
    </View>
  );
}
