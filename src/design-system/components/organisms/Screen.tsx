import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { useBottomOffset } from './useBottomOffset';

const GRADIENT_LOCATIONS = [0, 0.3, 0.72, 1] as const;
const GRADIENT_START = { x: 0.3, y: 0 };
const GRADIENT_END = { x: 0.7, y: 1 };

interface ScreenProps {
  background?: 'plain' | 'gradient';
  /** The edges kept clear of system bars. A tab screen passes `['top']`. */
  edges?: readonly ('top' | 'bottom')[];
  style?: StyleProp<ViewStyle>;
}

/** The root of every screen: background and safe areas. It adds no gutter. */
export function Screen({
  background = 'plain',
  edges = ['top', 'bottom'],
  style,
  children,
}: PropsWithChildren<ScreenProps>) {
  const styles = useStyles();
  const { gradient } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomOffset = useBottomOffset();
  const safeAreaPadding = {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? bottomOffset : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.screen, safeAreaPadding]}>
      {background === 'gradient' && (
        <LinearGradient
          colors={gradient}
          locations={GRADIENT_LOCATIONS}
          start={GRADIENT_START}
          end={GRADIENT_END}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[styles.content, style]}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  content: { flex: 1 },
}));
