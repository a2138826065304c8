import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { haptics } from '../../haptics';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import type { PastelName } from '../../tokens/colors';
import { sizes } from '../../tokens/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { getHitSlop, Touchable } from './Touchable';

const ICON_SIZES = { regular: 15, small: 12 };

export interface ChipProps {
  label: string;
  /** A pastel name, `primary` for a solid fill, or `outlined`. */
  tone?: PastelName | 'primary' | 'outlined';
  icon?: IconName;
  size?: 'regular' | 'small';
  /** Without `onPress` the chip is static text. */
  onPress?: () => void;
  role?: 'button' | 'checkbox' | 'radio';
  /** The state that a `checkbox` or `radio` role exposes. */
  isChecked?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A compact label with an optional icon, static or pressable. */
export function Chip({
  label,
  tone = 'outlined',
  icon,
  size = 'regular',
  onPress,
  role,
  isChecked,
  disabled,
  accessibilityLabel = label,
  style,
}: ChipProps) {
  const styles = useStyles();
  const { pastels } = useTheme();
  const pastel = tone === 'primary' || tone === 'outlined' ? undefined : tone;
  const color = tone === 'primary' ? 'onPrimary' : 'text';
  const toneStyle =
    tone === 'primary' || tone === 'outlined'
      ? styles[tone]
      : { backgroundColor: pastels[tone].fill };
  const chipStyle = [styles.chip, styles[size], toneStyle, style];
  const regularVariant = tone === 'outlined' ? 'chip' : 'labelSmall';

  const content = (
    <>
      {icon && <Icon name={icon} size={ICON_SIZES[size]} color={color} pastel={pastel} />}
      <Text
        variant={size === 'small' ? 'captionStrong' : regularVariant}
        color={color}
        numberOfLines={1}
        style={[styles.label, pastel && { color: pastels[pastel].text }]}
      >
        {label}
      </Text>
    </>
  );

  if (!onPress) return <View style={chipStyle}>{content}</View>;

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      role={role}
      aria-checked={isChecked}
      disabled={disabled}
      hitSlop={getHitSlop(size === 'small' ? sizes.chipSmall : sizes.chip)}
      onPress={() => {
        haptics.light();
        onPress();
      }}
      style={chipStyle}
    >
      {content}
    </Touchable>
  );
}

/** Lays chips out in wrapping rows. */
export function ChipGroup({
  align = 'left',
  style,
  children,
}: PropsWithChildren<{ align?: 'left' | 'center'; style?: StyleProp<ViewStyle> }>) {
  const styles = useStyles();
  return (
    <View style={[styles.group, align === 'center' && styles.centered, style]}>{children}</View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    borderRadius: radii.chip,
    borderWidth: sizes.border,
    borderColor: colors.transparent,
  },
  regular: { minHeight: sizes.chip, gap: 6, paddingHorizontal: spacing.md },
  small: { minHeight: sizes.chipSmall, gap: spacing.xs, paddingHorizontal: 7 },
  primary: { backgroundColor: colors.primary },
  outlined: { borderColor: colors.border },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  centered: { justifyContent: 'center' },
}));
