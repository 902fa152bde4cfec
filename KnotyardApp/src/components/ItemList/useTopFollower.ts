import { type RefObject, useLayoutEffect, useRef } from 'react';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useReducedMotion } from 'react-native-reanimated';
import { space } from '@knotyard/contract/tokens';

/**
 * Reveals a new first row when `firstKey` changes while the list is scrolled to
 * its top. Returns the list's `onScroll` handler.
 */
export const useTopFollower = <Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  firstKey: string | undefined,
): FlashListProps<Item>['onScroll'] => {
  const animated = !useReducedMotion();
  const isAtTop = useRef(true);

  useLayoutEffect(() => {
    if (firstKey !== undefined && isAtTop.current) {
      // A frame later, the list has moved to keep its old first row in place.
      requestAnimationFrame(() => listRef.current?.scrollToTop({ animated }));
    }
  }, [animated, firstKey, listRef]);

  return ({ nativeEvent }) => {
    isAtTop.current = nativeEvent.contentOffset.y < space.xl;
  };
};
