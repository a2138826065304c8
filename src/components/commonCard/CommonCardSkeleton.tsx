import { StyleSheet, View } from 'react-native';
import { radii, sizes, Skeleton, spacing } from '../../design-system';

const SPHERE_SIZE = 124;
const CHIP_WIDTHS = [132, 76, 108, 88];

export function CommonCardSkeleton() {
  return (
    <View style={styles.skeleton}>
      <View style={styles.spheres}>
        <Skeleton width={SPHERE_SIZE} height={SPHERE_SIZE} radius={radii.round} />
        <Skeleton
          width={SPHERE_SIZE}
          height={SPHERE_SIZE}
          radius={radii.round}
          style={styles.overlappingSphere}
        />
      </View>
      <Skeleton width="55%" height={36} />
      <Skeleton width="65%" />
      <View style={styles.chips}>
        {CHIP_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={sizes.chip} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.lg },
  spheres: { flexDirection: 'row' },
  overlappingSphere: { marginLeft: -spacing.giant },
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
