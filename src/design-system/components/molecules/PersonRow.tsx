import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { radii, sizes, spacing } from '../../tokens/layout';
import { Avatar, type AvatarProps } from '../atoms/Avatar';
import { Skeleton } from '../atoms/Skeleton';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';

interface PersonRowProps extends Omit<AvatarProps, 'size'> {
  avatarSize?: number;
  /** Follows the name, for example a `Tag`. */
  nameAccessory?: ReactNode;
  subtitle?: ReactNode;
  /** Ends the subtitle's line, for example a `Badge`. */
  subtitleAccessory?: ReactNode;
  /** Rendered outside the pressable area, so it may be a control. */
  trailing?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Defaults to `name`. */
  accessibilityLabel?: string;
}

/** A person in a list. It has no horizontal padding: the list supplies the gutter. */
export function PersonRow({
  name,
  appearance,
  photo,
  avatarSize = sizes.avatar,
  nameAccessory,
  subtitle,
  subtitleAccessory,
  trailing,
  onPress,
  onLongPress,
  accessibilityLabel = name,
}: PersonRowProps) {
  const lineCount = useIsLargeText() ? 2 : 1;
  const identity = (
    <>
      <Avatar name={name} appearance={appearance} photo={photo} size={avatarSize} />
      <View style={styles.texts}>
        <View style={styles.nameLine}>
          <Text variant="label" numberOfLines={lineCount} style={styles.name}>
            {name}
          </Text>
          {nameAccessory}
        </View>
        {subtitle ? (
          <View style={styles.nameLine}>
            <Text
              variant="bodySmall"
              color="secondary"
              numberOfLines={lineCount}
              style={styles.subtitle}
            >
              {subtitle}
            </Text>
            {subtitleAccessory}
          </View>
        ) : null}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          accessibilityLabel={accessibilityLabel}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={[styles.identity, styles.flexible]}
        >
          {identity}
        </Touchable>
      ) : (
        <View style={[styles.identity, styles.flexible]}>{identity}</View>
      )}
      {trailing}
    </View>
  );
}

/** The loading state of a list of `PersonRow`s. */
export function PersonRowSkeleton({ rowCount = 6 }: { rowCount?: number }) {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.identity}>
          <Skeleton width={sizes.avatar} height={sizes.avatar} radius={radii.round} />
          <View style={styles.skeletonTexts}>
            <Skeleton width={index % 2 === 0 ? '45%' : '35%'} />
            <Skeleton width={index % 2 === 0 ? '70%' : '80%'} height={12} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  // At large text sizes `trailing` wraps to its own line instead of truncating the name.
  flexible: { flexGrow: 1, flexBasis: '58%' },
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xxs },
  skeletonTexts: { flex: 1, gap: spacing.sm },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  subtitle: { flex: 1 },
});
