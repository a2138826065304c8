import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { Screen, ScreenHeader, useTheme } from '../../../design-system';

/** Measured from the bottom of the status bar. */
const COVER_HEIGHT = 170;
const COVER_START = { x: 0, y: 0.5 };
const COVER_END = { x: 1, y: 0.5 };

interface ProfileLayoutProps {
  title?: string;
  onBack?: () => void;
  actions?: ReactNode;
}

/** The frame of a profile: a pastel cover that fades into the background, and the header. */
export function ProfileLayout({ children, ...headerProps }: PropsWithChildren<ProfileLayoutProps>) {
  const { colors, pastels } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <Screen edges={['top']}>
      <View style={[styles.cover, { top: -top, height: top + COVER_HEIGHT }]}>
        <LinearGradient
          colors={[pastels.purple.fill, pastels.blue.fill, pastels.cyan.fill]}
          start={COVER_START}
          end={COVER_END}
          style={StyleSheet.absoluteFill}
        />
        <LinearGradient
          colors={[colors.backgroundClear, colors.background]}
          locations={[0.25, 1]}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <ScreenHeader {...headerProps} />
      <OfflineBanner />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
