import { View } from 'react-native';
import { createStyles, Icon, sizes, Text, type IconName } from '../../design-system';

interface MediaCaptionProps {
  text: string;
  icon?: IconName;
  position?: 'center' | 'corner';
}

/** A short label over a picture. */
export function MediaCaption({ text, icon, position = 'center' }: MediaCaptionProps) {
  const styles = useStyles();
  return (
    <View style={[styles.layer, styles[position]]}>
      <View style={styles.pill}>
        {icon && <Icon name={icon} size={sizes.iconSmall} color="onMedia" />}
        <Text variant="captionStrong" color="onMedia" style={styles.text}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  layer: { position: 'absolute', inset: 0, padding: spacing.sm, pointerEvents: 'none' },
  center: { alignItems: 'center', justifyContent: 'center' },
  corner: { alignItems: 'flex-end', justifyContent: 'flex-end' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
    backgroundColor: colors.mediaScrim,
  },
  text: { flexShrink: 1 },
}));
