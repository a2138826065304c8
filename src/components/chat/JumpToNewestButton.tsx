import { View } from 'react-native';
import { Badge, createStyles, Entrance, IconButton, motion } from '../../design-system';

export function JumpToNewestButton({
  newCount,
  onPress,
}: {
  newCount: number;
  onPress: () => void;
}) {
  const styles = useStyles();
  return (
    <Entrance durationMs={motion.messageDurationMs} style={styles.container}>
      <IconButton
        icon="chevron-down"
        variant="surface"
        accessibilityLabel={newCount > 0 ? `Jump to newest, ${newCount} new` : 'Jump to newest'}
        onPress={onPress}
        style={styles.button}
      />
      <View aria-hidden style={styles.badge}>
        <Badge count={newCount} />
      </View>
    </Entrance>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  container: { position: 'absolute', right: spacing.gutter, bottom: spacing.md },
  button: {
    borderRadius: radii.round,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
  badge: { position: 'absolute', top: -6, right: -spacing.xs, pointerEvents: 'none' },
}));
