import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Banner, spacing } from '../design-system';
import { useIsOnline } from '../hooks/useIsOnline';

interface OfflineBannerProps {
  message?: string;
  /** False inside a container that has its own padding. */
  hasGutter?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing while the app is online. */
export function OfflineBanner({
  message = 'You’re offline. We’ll catch up when you’re back.',
  hasGutter = true,
  style,
}: OfflineBannerProps) {
  if (useIsOnline()) return null;
  return <Banner tone="offline" message={message} style={[hasGutter && styles.gutter, style]} />;
}

const styles = StyleSheet.create({
  gutter: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
