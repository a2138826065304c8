import { StyleSheet, View } from 'react-native';
import { radii, sizes, Skeleton, spacing } from '../../design-system';

const ATTACHMENT_HEIGHTS = [200, 56, 200];

export function PostListSkeleton() {
  return ATTACHMENT_HEIGHTS.map((attachmentHeight, index) => (
    <View key={index} style={styles.post}>
      <View style={styles.author}>
        <Skeleton width={sizes.avatarSmall} height={sizes.avatarSmall} radius={radii.round} />
        <Skeleton width="35%" />
      </View>
      <Skeleton />
      <Skeleton width="60%" />
      <Skeleton height={attachmentHeight} radius={radii.row} />
      <Skeleton width="30%" height={sizes.chipSmall} />
    </View>
  ));
}

const styles = StyleSheet.create({
  post: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
