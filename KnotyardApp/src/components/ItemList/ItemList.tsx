import React, { useCallback, useEffect, useMemo, useRef } from 'react';
import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { space } from '@knotyard/contract/tokens';
import { layout } from '../../styles/layout';
import type { ListRead } from '../../types/reads';
import { EmptyState, type EmptyStateProps } from '../EmptyState';
import { PinnedControls } from '../PinnedControls';
import { ReadFallback } from '../ReadFallback';
import { type ListShape, Skeleton } from '../Skeleton';
import { useReadScroller } from '../useReadScroller';
import { CardSlice, CardTopShadow } from './CardSlice';
import { ListEnd } from './ListEnd';
import { useTopFollower } from './useTopFollower';

interface ItemListProps<Item> {
  read: ListRead<Item>;
  keyOf: (item: Item) => string;
  /** Rows are recycled, so they keep no state. */
  renderItem: (item: Item, index: number) => React.ReactElement;
  empty: EmptyStateProps;
  /** `rows` share one card; with `cards`, each item draws its own. */
  shape?: ListShape;
  /** Tabs and filters, which stay put above the list. */
  controls?: React.ReactNode;
  /** Above the items in every state; it scrolls with them. */
  header?: React.ReactNode;
  /** After the last item of the last page. */
  footer?: React.ReactNode;
  /** When this changes, as with a new filter, the list starts from its top. */
  resetKey?: string;
  /** For a feed that grows at the top: what is being read stays where it is. */
  holdsPlace?: boolean;
}

const Block: React.FC<React.PropsWithChildren> = ({ children }) =>
  children ? <View style={styles.block}>{children}</View> : null;

/** Every list: loading, empty, failed, offline, pull to refresh and paging. */
export const ItemList = <Item,>({
  read,
  keyOf,
  renderItem,
  empty,
  shape = 'rows',
  controls,
  header,
  footer,
  resetKey,
  holdsPlace,
}: ItemListProps<Item>): React.ReactElement => {
  const { refreshControl, staleNotice, paddingBottom } = useReadScroller(read);
  const paddingTop = controls ? 0 : space.xxs;
  const { data, loadMore, moreError } = read;
  // A row that moved down between two pages is in both.
  const items = useMemo(
    () => data && [...new Map(data.map(item => [keyOf(item), item])).values()],
    [data, keyOf],
  );
  const lastIndex = (items?.length ?? 0) - 1;
  const [first] = items ?? [];
  const listRef = useRef<FlashListRef<Item>>(null);
  const handleScroll = useTopFollower(
    listRef,
    holdsPlace && first ? keyOf(first) : undefined,
  );
  useScrollToTop(listRef);

  // A filter may hide a whole page, and an empty list has no end to reach.
  const needsMore = lastIndex < 0 && read.hasMore && !read.isLoadingMore;
  useEffect(() => {
    if (needsMore && !moreError && !read.isOffline) {
      loadMore?.();
    }
  }, [loadMore, moreError, needsMore, read.isOffline]);

  const renderCell = useCallback<ListRenderItem<Item>>(
    ({ item, index }) =>
      shape === 'rows' ? (
        <CardSlice isFirst={index === 0} isLast={index === lastIndex}>
          {renderItem(item, index)}
        </CardSlice>
      ) : (
        <Block>{renderItem(item, index)}</Block>
      ),
    [lastIndex, renderItem, shape],
  );

  return (
    <View style={layout.fill}>
      <PinnedControls read={read}>{controls}</PinnedControls>
      <FlashList
        key={resetKey}
        ref={listRef}
        data={items}
        keyExtractor={keyOf}
        renderItem={renderCell}
        refreshControl={refreshControl}
        onEndReached={moreError ? undefined : loadMore}
        onEndReachedThreshold={0.5}
        maintainVisibleContentPosition={{ disabled: !holdsPlace }}
        onScroll={holdsPlace ? handleScroll : undefined}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingTop,
          paddingBottom,
        }}
        ListHeaderComponent={
          <>
            {header && <View style={layout.gutter}>{header}</View>}
            <Block>{staleNotice}</Block>
            {shape === 'rows' && lastIndex >= 0 && <CardTopShadow />}
          </>
        }
        ListEmptyComponent={
          <Block>
            {items && !read.hasMore ? (
              <EmptyState {...empty} />
            ) : (
              <ReadFallback read={read} skeleton={<Skeleton shape={shape} />} />
            )}
          </Block>
        }
        ListFooterComponent={
          lastIndex >= 0 || moreError ? (
            <Block>
              <ListEnd read={read}>{footer}</ListEnd>
            </Block>
          ) : null
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  block: {
    paddingTop: space.xs,
    paddingBottom: space.xxs,
    paddingHorizontal: space.gutter,
  },
});
