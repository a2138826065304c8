import { StyleSheet, View } from 'react-native';
import { radii, Skeleton, spacing } from '../../../design-system';

const BUBBLES = [
  { width: '55%', height: 40, alignSelf: 'flex-start' },
  { width: '70%', height: 62, alignSelf: 'flex-end' },
  { width: '45%', height: 40, alignSelf: 'flex-start' },
  { width: '35%', height: 40, alignSelf: 'flex-end' },
] as const;

export function ThreadSkeleton() {
  return (
    <View style={styles.skeleton}>
      {BUBBLES.map(({ width, height, alignSelf }) => (
        <Skeleton
          key={width}
          width={width}
          height={height}
          radius={radii.bubble}
          style={{ alignSelf }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, justifyContent: 'flex-end', gap: spacing.md, padding: spacing.gutter },
});
