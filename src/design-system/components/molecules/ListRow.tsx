import type { ReactNode } from 'react';
import { View } from 'react-native';
import { haptics } from '../../haptics';
import { createStyles } from '../../theme/createStyles';
import { useIsLargeText } from '../../theme/useIsLargeText';
import type { PastelName } from '../../tokens/colors';
import { Icon, type IconName } from '../atoms/Icon';
import { IconTile } from '../atoms/IconTile';
import { selectionIndicators } from '../atoms/SelectionIndicators';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  pastel?: PastelName;
  isDanger?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  /** Makes the whole row a switch, radio or checkbox; `onPress` changes its value. */
  selection?: { role: keyof typeof selectionIndicators; isChecked: boolean };
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
}

/** The Settings row: an icon tile, a title, a subtitle and a trailing control. */
export function ListRow({
  title,
  subtitle,
  icon,
  isDanger = false,
  pastel = isDanger ? 'pink' : 'blue',
  disabled,
  onPress,
  selection,
  trailing,
}: ListRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  function renderTrailing() {
    if (selection) {
      const Indicator = selectionIndicators[selection.role];
      return <Indicator isChecked={selection.isChecked} />;
    }
    if (trailing !== undefined) return trailing;
    return onPress && <Icon name="chevron-right" color="secondary" />;
  }

  const content = (
    <>
      {icon && !isLargeText && <IconTile icon={icon} pastel={pastel} />}
      <View style={styles.texts}>
        <Text variant="label" color={isDanger ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {renderTrailing()}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <Touchable
      role={selection?.role}
      aria-checked={selection?.isChecked}
      accessibilityLabel={subtitle ? `${title}, ${subtitle}` : title}
      disabled={disabled}
      onPress={() => {
        if (selection) haptics.light();
        onPress();
      }}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.bar,
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
    borderRadius: radii.row,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, gap: 1 },
}));
