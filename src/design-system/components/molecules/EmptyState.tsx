import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { Button } from '../atoms/Button';
import { Entrance } from '../atoms/Entrance';
import { Icon, type IconName } from '../atoms/Icon';
import { Sphere } from '../atoms/Sphere';
import { Text } from '../atoms/Text';
import type { LabelledAction } from './InlineAction';

const ILLUSTRATION_SIZE = 148;
const ICON_DISC_SIZE = 48;

/** Positions within the illustration, back to front. */
const SPHERE_LAYOUT = [
  { size: 72, left: 16, top: 30 },
  { size: 60, left: 72, top: 46 },
  { size: 14, left: 116, top: 12 },
  { size: 10, left: 12, top: 114 },
];

const palettes = {
  bright: ['Sky', 'Violet', 'Rose', 'Mint'],
  muted: ['Silver', 'Peach', 'Silver', 'Silver'],
};

interface EmptyStateProps {
  title: string;
  /** One sentence. */
  message: string;
  icon?: IconName;
  palette?: keyof typeof palettes;
  action?: LabelledAction;
  style?: StyleProp<ViewStyle>;
}

/** Fills an area that has no content: spheres, a title, one sentence and one action. */
export function EmptyState({
  title,
  message,
  icon = 'smile',
  palette = 'bright',
  action,
  style,
}: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Entrance style={[styles.container, style]}>
      <View style={styles.illustration}>
        <View style={styles.ring} />
        {SPHERE_LAYOUT.map(({ size, left, top }, index) => (
          <View key={index} style={{ position: 'absolute', left, top }}>
            <Sphere name={palettes[palette][index] ?? ''} size={size} />
          </View>
        ))}
        <View style={styles.iconDisc}>
          <Icon name={icon} />
        </View>
      </View>
      <Text role="heading" variant="question" align="center">
        {title}
      </Text>
      <Text color="secondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </Entrance>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing }) => {
  const outline = {
    borderRadius: radii.round,
    borderWidth: sizes.border,
    borderColor: colors.border,
  };
  return {
    container: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.xxl,
    },
    illustration: { width: ILLUSTRATION_SIZE, height: ILLUSTRATION_SIZE, marginBottom: spacing.md },
    ring: { ...outline, position: 'absolute', inset: 0 },
    iconDisc: {
      ...outline,
      position: 'absolute',
      left: (ILLUSTRATION_SIZE - ICON_DISC_SIZE) / 2,
      top: 78,
      width: ICON_DISC_SIZE,
      height: ICON_DISC_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.raised,
      boxShadow: shadows.floating,
    },
    message: { maxWidth: 300 },
    action: { minWidth: 160, marginTop: spacing.md, paddingHorizontal: spacing.xxl },
  };
});
