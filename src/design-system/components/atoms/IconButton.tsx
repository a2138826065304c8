import type { StyleProp, ViewStyle } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import type { ColorName } from '../../tokens/colors';
import { sizes } from '../../tokens/layout';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLOR_BY_VARIANT = {
  plain: 'text',
  primary: 'onPrimary',
  surface: 'text',
  media: 'onMedia',
} satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** `media` is for a control drawn over a photo or a video. */
  variant?: keyof typeof ICON_COLOR_BY_VARIANT;
  color?: ColorName;
  iconSize?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An icon-only action with a 44 pt target. */
export function IconButton({
  icon,
  onPress,
  variant = 'plain',
  color = ICON_COLOR_BY_VARIANT[variant],
  iconSize = sizes.iconLarge,
  style,
  ...touchableProps
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      <Icon name={icon} color={color} size={iconSize} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.button },
  plain: { backgroundColor: colors.transparent },
  primary: { backgroundColor: colors.primary },
  surface: {
    backgroundColor: colors.surface,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  media: { backgroundColor: colors.mediaScrim, borderRadius: radii.round },
}));
