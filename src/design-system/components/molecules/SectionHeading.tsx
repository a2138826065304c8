import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../tokens/layout';
import { Text } from '../atoms/Text';

interface SectionHeadingProps {
  title: string;
  /** A secondary suffix, such as "4 in common". */
  detail?: string;
  /** `subtle` is the grey caption above a group of Settings rows. */
  variant?: 'strong' | 'subtle';
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The heading of a group within a screen. It has no margin of its own. */
export function SectionHeading({
  title,
  detail,
  variant = 'strong',
  trailing,
  style,
}: SectionHeadingProps) {
  const isStrong = variant === 'strong';
  return (
    <View style={[styles.heading, style]}>
      <Text
        role="heading"
        variant={isStrong ? 'label' : 'caption'}
        color={isStrong ? 'text' : 'secondary'}
        style={styles.title}
      >
        {title}
        {detail ? <Text variant="caption" color="secondary">{` · ${detail}`}</Text> : null}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
