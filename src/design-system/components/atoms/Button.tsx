import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import type { ColorName } from '../../tokens/colors';
import { sizes } from '../../tokens/layout';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { getHitSlop, Touchable } from './Touchable';

const labelColors = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'onDanger',
  ghost: 'accent',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof labelColors;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A labelled action. While `isLoading` it keeps its width, shows a spinner and ignores presses. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const color = labelColors[variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      hitSlop={isSmall ? getHitSlop(sizes.controlSmall) : undefined}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isSmall && styles.small, style]}
    >
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon && <Icon name={icon} color={color} size={isSmall ? sizes.iconSmall : sizes.icon} />}
        <Text
          variant={isSmall ? 'label' : 'button'}
          color={color}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {isLoading && (
        <View style={styles.spinner}>
          <Spinner color={color} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  button: {
    minHeight: sizes.control,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  small: {
    minHeight: sizes.controlSmall,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
  },
  primary: { backgroundColor: colors.primary },
  secondary: {
    backgroundColor: colors.raised,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  danger: { backgroundColor: colors.danger },
  ghost: { backgroundColor: colors.transparent },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
  spinner: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
}));
