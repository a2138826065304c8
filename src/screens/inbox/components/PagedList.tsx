import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryState } from '../../../components/QueryState';
import { PersonRowSkeleton, spacing, Spinner } from '../../../design-system';
import type { useCursorList } from '../../../hooks/useCursorList';

/** A thread that moves to the top must come into view instead of displacing the viewport. */
const SCROLL_ANCHORING = { disabled: true };

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'ListHeaderComponent'
> {
  list: ReturnType<typeof useCursorList<Item>>;
  emptyState: ReactElement;
  bottomInset?: number;
}

/** A list of people or threads, with its loading, empty and error states. */
export function PagedList<Item>({
  list,
  emptyState,
  bottomInset = 0,
  ...listProps
}: PagedListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  return (
    <FlashList
      {...listProps}
      ref={listRef}
      data={list.items}
      onEndReached={list.loadMore}
      onRefresh={list.refresh}
      refreshing={list.isRefreshing}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom: bottomInset }}
      ListEmptyComponent={
        <QueryState query={list.query} skeleton={<PersonRowSkeleton />}>
          {emptyState}
        </QueryState>
      }
      ListFooterComponent={
        list.query.isFetchingNextPage ? (
          <View style={styles.footer}>
            <Spinner />
          </View>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ footer: { padding: spacing.lg } });
