import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import type { ColorName } from '../../tokens/colors';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: ColorName;
  accessibilityLabel?: string;
}

/** The platform's indeterminate progress indicator. */
export function Spinner({
  size = 'small',
  color = 'secondary',
  accessibilityLabel = 'Loading',
}: SpinnerProps) {
  const { colors } = useTheme();
  return (
    <ActivityIndicator accessibilityLabel={accessibilityLabel} size={size} color={colors[color]} />
  );
}
