import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';

/** Exceeds every label at the default text size, which keeps the tiles equally wide. */
const LABEL_MIN_WIDTH = 64;

interface StatTileProps {
  value: number | string;
  label: string;
  onPress?: () => void;
}

/** A count above its label. Tiles share a wrapping row, and wrap at large text sizes. */
export function StatTile({ value, label, onPress }: StatTileProps) {
  const styles = useStyles();
  const accessibilityLabel = `${value} ${label}`;
  const content = (
    <>
      <Text variant="button" numberOfLines={1}>
        {value}
      </Text>
      <Text variant="caption" color="secondary" align="center" style={styles.label}>
        {label}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.tile}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={accessibilityLabel} style={styles.tile}>
      {content}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.bar,
    padding: spacing.sm,
    borderRadius: radii.row,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { minWidth: LABEL_MIN_WIDTH },
}));
