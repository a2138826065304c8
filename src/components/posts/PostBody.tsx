import { useRecyclingState } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { getHitSlop, sizes, Text, Touchable } from '../../design-system';

const COLLAPSED_LINE_COUNT = 5;
/** More characters than the collapsed lines hold on the widest phone. */
const LONG_TEXT_LENGTH = 320;

/** The text of a post. Long text starts collapsed. */
export function PostBody({ postId, body }: { postId: string; body: string }) {
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [postId]);
  const isLong = body.length > LONG_TEXT_LENGTH || body.split('\n').length > COLLAPSED_LINE_COUNT;
  const isCollapsed = isLong && !isExpanded;
  const toggleLabel = isExpanded ? 'Show less' : 'Show more';
  return (
    <View>
      {/* On Android, selectable text scrolls instead of ending in an ellipsis. */}
      <Text
        selectable={!isCollapsed}
        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
      >
        {body}
      </Text>
      {isLong && (
        <Touchable
          accessibilityLabel={toggleLabel}
          aria-expanded={isExpanded}
          hitSlop={getHitSlop(sizes.chipSmall)}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <Text variant="labelSmall" color="accent">
            {toggleLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', justifyContent: 'center', minHeight: sizes.chipSmall },
});
