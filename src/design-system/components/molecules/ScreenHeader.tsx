import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../tokens/layout';
import { IconButton } from '../atoms/IconButton';
import { Text } from '../atoms/Text';

/** The empty space beside the glyph of an `IconButton`. */
const ICON_BUTTON_INSET = (sizes.touchTarget - sizes.iconLarge) / 2;

interface ScreenHeaderProps {
  title?: string;
  titleVariant?: 'title' | 'wordmark';
  onBack?: () => void;
  /** `close` shows a cross instead of a chevron. */
  backKind?: 'back' | 'close';
  /** `IconButton`s, whose glyphs are aligned with the gutter. */
  actions?: ReactNode;
  /** A filled control, such as a small `Button`, whose edge is aligned with the gutter. */
  trailing?: ReactNode;
}

/** The top row of a screen, with its own gutter. `children` fill the space of the title. */
export function ScreenHeader({
  title,
  titleVariant = 'title',
  onBack,
  backKind = 'back',
  actions,
  trailing,
  children,
}: PropsWithChildren<ScreenHeaderProps>) {
  const isClose = backKind === 'close';
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon={isClose ? 'x' : 'chevron-left'}
          iconSize={24}
          accessibilityLabel={isClose ? 'Close' : 'Back'}
          onPress={onBack}
          style={styles.back}
        />
      )}
      <View style={styles.title}>
        {title ? (
          <Text role="heading" variant={titleVariant} numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        {children}
      </View>
      {actions ? (
        <View style={[styles.actions, !trailing && styles.lastActions]}>{actions}</View>
      ) : null}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.bar,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  back: { marginLeft: -ICON_BUTTON_INSET },
  title: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center' },
  trailing: { marginLeft: spacing.sm },
  lastActions: { marginRight: -ICON_BUTTON_INSET },
});
