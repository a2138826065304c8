import { createStyles, FloatingBar, Icon, type IconName, sizes, Text } from '../../design-system';

/** Takes the composer's position and says why no message can be sent. */
export function LockedComposer({ text, icon = 'lock' }: { text: string; icon?: IconName }) {
  const styles = useStyles();
  return (
    <FloatingBar style={styles.bar}>
      <Icon name={icon} size={sizes.iconSmall} color="secondary" />
      <Text variant="bodySmall" color="secondary" style={styles.text}>
        {text}
      </Text>
    </FloatingBar>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: {
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
    boxShadow: [],
  },
  text: { flexShrink: 1 },
}));
