import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ComponentProps, type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedList } from './PagedList';
import { PersonRowSkeleton, spacing } from '../../design-system';

/** A row that moves to the top must come into view, and must not take the viewport along. */
const SCROLL_ANCHORING = { disabled: true };

interface PersonListProps<Item> extends Omit<
  ComponentProps<typeof PagedList<Item>>,
  'renderItem' | 'skeleton' | 'ref'
> {
  renderRow: (item: Item) => ReactElement;
}

/** A paged list of `PersonRow`s, which have no gutter of their own. */
export function PersonList<Item>({ renderRow, ...listProps }: PersonListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  return (
    <PagedList
      {...listProps}
      ref={listRef}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      renderItem={({ item }) => <View style={styles.gutter}>{renderRow(item)}</View>}
      skeleton={
        <View style={styles.gutter}>
          <PersonRowSkeleton />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ gutter: { paddingHorizontal: spacing.gutter } });
