import { type RefObject, useLayoutEffect, useRef } from 'react';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { space } from '@knotyard/contract/tokens';

interface TopFollower<Item> extends Pick<FlashListProps<Item>, 'onScroll'> {
  ref: RefObject<FlashListRef<Item> | null>;
}

/** A list that holds its place still shows a new first row to one at its top. */
export const useTopFollower = <Item>(firstKey?: string): TopFollower<Item> => {
  const ref = useRef<FlashListRef<Item>>(null);
  const isAtTop = useRef(true);

  useLayoutEffect(() => {
    if (isAtTop.current) {
      // A frame later, the list has moved to keep its old first row in place.
      requestAnimationFrame(() => ref.current?.scrollToTop({ animated: true }));
    }
  }, [firstKey]);

  return {
    ref,
    onScroll: ({ nativeEvent }) => {
      isAtTop.current = nativeEvent.contentOffset.y < space.xl;
    },
  };
};
