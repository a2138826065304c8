import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { createStyles, useOscillation } from '../../design-system';
import { useChatContext } from './ChatContext';

const PERIOD_MS = 1_200;
const DOT_SIZE = 6;
const DOT_PHASES = [0, 0.5, 1];
const DOT_DIMMING = 0.7;

export function TypingBubble() {
  const styles = useStyles();
  const { partnerName } = useChatContext();
  const phase = useOscillation(PERIOD_MS);
  return (
    <View accessible aria-label={`${partnerName} is typing`} style={styles.bubble}>
      {DOT_PHASES.map((peakPhase) => (
        <Dot key={peakPhase} phase={phase} peakPhase={peakPhase} />
      ))}
    </View>
  );
}

function Dot({ phase, peakPhase }: { phase: SharedValue<number>; peakPhase: number }) {
  const styles = useStyles();
  const dotStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(phase.get() - peakPhase) * DOT_DIMMING,
  }));
  return <Animated.View style={[styles.dot, dotStyle]} />;
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  bubble: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    gap: spacing.xs,
    marginBottom: spacing.md,
    padding: spacing.md,
    borderRadius: radii.bubble,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.secondary,
  },
}));
