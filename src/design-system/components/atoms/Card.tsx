import { View, type ViewProps } from 'react-native';
import { createStyles } from '../../theme/createStyles';

interface CardProps extends ViewProps {
  /** `raised` floats with a shadow; `surface` is a flat grey panel. */
  variant?: 'raised' | 'surface';
}

/** A bordered, padded container. */
export function Card({ variant = 'raised', style, ...viewProps }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, styles[variant], style]} {...viewProps} />;
}

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  card: { padding: spacing.lg, borderWidth: sizes.border, borderColor: colors.border },
  raised: { borderRadius: radii.card, backgroundColor: colors.raised, boxShadow: shadows.floating },
  surface: { borderRadius: radii.row, backgroundColor: colors.surface },
}));
