import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import type { PastelName } from '../../tokens/colors';
import { Icon, type IconName } from '../atoms/Icon';
import { Text } from '../atoms/Text';
import { InlineAction, type LabelledAction } from './InlineAction';

const tones = {
  offline: { pastel: 'yellow', icon: 'wifi-off' },
  info: { pastel: 'blue', icon: 'info' },
  warning: { pastel: 'orange', icon: 'alert-triangle' },
} satisfies Record<string, { pastel: PastelName; icon: IconName }>;

interface BannerProps {
  tone: keyof typeof tones;
  message: string;
  /** Overrides the icon of `tone`. */
  icon?: IconName;
  action?: LabelledAction;
  style?: StyleProp<ViewStyle>;
}

/** An inline notice that stays for as long as its condition holds. */
export function Banner({ tone, message, icon = tones[tone].icon, action, style }: BannerProps) {
  const styles = useStyles();
  const { pastel } = tones[tone];
  const { fill, text } = useTheme().pastels[pastel];
  return (
    <View style={[styles.banner, { backgroundColor: fill }, style]}>
      <View style={styles.content}>
        <Icon name={icon} pastel={pastel} size={16} />
        <Text
          role={tone === 'info' ? 'status' : 'alert'}
          variant="chip"
          style={[styles.message, { color: text }]}
        >
          {message}
        </Text>
      </View>
      {action && <InlineAction {...action} />}
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.row,
  },
  // At large text sizes `action` wraps to its own line instead of narrowing the message.
  content: {
    flexGrow: 1,
    flexBasis: '58%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  message: { flex: 1, paddingVertical: 10 },
}));
