import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { maxFontScale } from '../../tokens/typography';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;
const DIAMETERS = { regular: 20, small: 16 };

/** An unread count. Renders nothing when `count` is 0. */
export function Badge({
  count,
  size = 'regular',
}: {
  count: number;
  size?: keyof typeof DIAMETERS;
}) {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, { minWidth: DIAMETERS[size], minHeight: DIAMETERS[size] }]}>
      <Text variant="micro" color="onAccent" maxFontSizeMultiplier={maxFontScale.compact}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
}));
