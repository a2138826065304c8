import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { Banner, spacing, Spinner, useBottomOffset, useTheme } from '../../design-system';
import { useIsOnline } from '../../hooks/useIsOnline';
import { QueryState } from '../QueryState';
import { ListCell } from './ListCell';

const END_THRESHOLD_SCREEN_COUNT = 2;

/** Near the top, new rows push the content down. Further down, the visible row does not move. */
const SCROLL_ANCHORING = { autoscrollToTopThreshold: 80 };

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  | 'renderItem'
  | 'keyExtractor'
  | 'getItemType'
  | 'ItemSeparatorComponent'
  | 'onViewableItemsChanged'
  | 'viewabilityConfig'
  | 'maintainVisibleContentPosition'
> {
  /** The result of `useCursorList`. */
  list: {
    query: UseInfiniteQueryResult;
    items: Item[];
    loadMore: () => void;
    refresh: () => void;
    isRefreshing: boolean;
  };
  header?: ReactElement;
  skeleton: ReactNode;
  empty: ReactNode;
  /** The space below the last row. Defaults to the home bar's. */
  bottomInset?: number;
  onRefresh?: () => void;
  ref?: Ref<FlashListRef<Item>>;
}

/** A cursor list with pull to refresh, paging, and its loading, empty and error states. */
export function PagedList<Item>({
  list: { query, items, loadMore, refresh, isRefreshing },
  header,
  skeleton,
  empty,
  bottomInset,
  onRefresh,
  ...flashListProps
}: PagedListProps<Item>) {
  const { colors } = useTheme();
  const bottomOffset = useBottomOffset();
  const isOnline = useIsOnline();

  function refreshAll(): void {
    onRefresh?.();
    refresh();
  }

  function renderRetryBanner(message: string, onPress: () => void) {
    const action = { label: 'Retry', onPress };
    return <Banner tone="warning" message={message} action={action} style={styles.banner} />;
  }

  return (
    <FlashList
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      {...flashListProps}
      data={items}
      CellRendererComponent={ListCell}
      onEndReached={loadMore}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReachedThreshold={END_THRESHOLD_SCREEN_COUNT}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset ?? bottomOffset }}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshAll}
          tintColor={colors.secondary}
          colors={[colors.accent]}
          progressBackgroundColor={colors.raised}
        />
      }
      ListHeaderComponent={
        <>
          {header}
          {isOnline &&
            query.isRefetchError &&
            renderRetryBanner('We couldn’t refresh this.', refreshAll)}
        </>
      }
      ListEmptyComponent={
        <QueryState query={query} skeleton={skeleton}>
          {empty}
        </QueryState>
      }
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <View style={styles.spinner}>
            <Spinner />
          </View>
        ) : query.isFetchNextPageError ? (
          renderRetryBanner('We couldn’t load more.', loadMore)
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
  spinner: { alignItems: 'center', padding: spacing.lg },
});
