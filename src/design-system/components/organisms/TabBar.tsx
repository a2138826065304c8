import { View } from 'react-native';
import { haptics } from '../../haptics';
import { createStyles } from '../../theme/createStyles';
import { sizes, spacing } from '../../tokens/layout';
import { maxFontScale } from '../../tokens/typography';
import { Badge } from '../atoms/Badge';
import { Icon, type IconName } from '../atoms/Icon';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';
import { FloatingBar } from '../molecules/FloatingBar';
import { useBottomOffset } from './useBottomOffset';

interface TabBarProps<Key extends string> {
  items: readonly { key: Key; label: string; icon: IconName; badgeCount?: number }[];
  activeKey: Key;
  onSelect: (key: Key) => void;
  /** Hides content that scrolls below the bar. Only for a screen with the plain background. */
  hasBackdrop?: boolean;
}

/** The floating tab bar. It positions itself over the bottom of its parent. */
export function TabBar<Key extends string>({
  items,
  activeKey,
  onSelect,
  hasBackdrop,
}: TabBarProps<Key>) {
  const styles = useStyles();
  const bottom = useBottomOffset();
  return (
    <>
      {hasBackdrop && <View style={[styles.backdrop, { height: bottom + sizes.tabBar / 2 }]} />}
      <FloatingBar role="tablist" style={[styles.bar, { bottom }]}>
        {items.map(({ key, label, icon, badgeCount = 0 }) => {
          const isActive = key === activeKey;
          const color = isActive ? 'accent' : 'secondary';
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={isActive}
              accessibilityLabel={badgeCount > 0 ? `${label}, ${badgeCount} unread` : label}
              onPress={() => {
                haptics.light();
                onSelect(key);
              }}
              style={[styles.tab, isActive && styles.activeTab]}
            >
              <Icon name={icon} color={color} />
              <Text
                variant="micro"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={maxFontScale.compact}
              >
                {label}
              </Text>
              <View style={styles.badge}>
                <Badge count={badgeCount} size="small" />
              </View>
            </Touchable>
          );
        })}
      </FloatingBar>
    </>
  );
}

/** Returns the bottom padding that keeps the content of a tab screen clear of the `TabBar`. */
export function useTabBarInset(): number {
  return useBottomOffset() + sizes.tabBar + spacing.lg;
}

const useStyles = createStyles(({ colors, radii }) => ({
  backdrop: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
  },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: sizes.tabBar,
    alignItems: 'stretch',
    padding: 5,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3, borderRadius: radii.row },
  activeTab: { backgroundColor: colors.tint },
  badge: { position: 'absolute', top: 1, left: '50%', marginLeft: 6 },
}));
