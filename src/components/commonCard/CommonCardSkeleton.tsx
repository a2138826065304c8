import { StyleSheet, View } from 'react-native';
import { radii, sizes, Skeleton, spacing } from '../../design-system';

export function CommonCardSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton width={180} height={110} radius={radii.round} />
      <Skeleton width="55%" height={36} />
      <Skeleton width="65%" />
      <Skeleton width="85%" height={sizes.chip} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.lg },
});
