import { View, type ViewProps } from 'react-native';
import { createStyles } from '../../theme/createStyles';

/** The bordered, shadowed row of a chat header or a composer, inset by the gutter. */
export function FloatingBar({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.bar, style]} {...viewProps} />;
}

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.bar,
    marginHorizontal: spacing.gutter,
    padding: spacing.xs,
    borderRadius: radii.bar,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
  },
}));
