import React, { useRef } from 'react';
import { useScrollToTop } from '@react-navigation/native';
import {
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';
import { space } from '@knotyard/contract/tokens';
import { layout } from '../styles/layout';
import type { Read } from '../types/reads';
import { PinnedControls } from './PinnedControls';
import { ReadFallback } from './ReadFallback';
import { Skeleton } from './Skeleton';
import { useReadScroller } from './useReadScroller';

const SCROLL_THROTTLE_MS = 50;

interface DetailPageProps<Data> {
  read: Read<Data>;
  /** Edge to edge at the top, in every state; it scrolls away. */
  hero?: React.ReactNode;
  skeleton?: React.ReactNode;
  onScroll?: ScrollViewProps['onScroll'];
  children: (data: Data) => React.ReactNode;
}

/** A scrolling page of one read, with its loading, failed and offline states. */
export const DetailPage = <Data,>({
  read,
  hero,
  skeleton = <Skeleton shape="cards" />,
  onScroll,
  children,
}: DetailPageProps<Data>): React.ReactElement => {
  const { refreshControl, staleNotice, paddingBottom } = useReadScroller(read);
  const scrollView = useRef<ScrollView>(null);
  useScrollToTop(scrollView);
  const banner = <PinnedControls read={read} />;

  return (
    <View style={layout.fill}>
      {!hero && banner}
      <ScrollView
        ref={scrollView}
        tabIndex={0}
        onScroll={onScroll}
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled">
        {hero}
        {hero && banner}
        <View style={[styles.content, { paddingBottom }]}>
          {staleNotice}
          {read.data === undefined ? (
            <ReadFallback read={read} skeleton={skeleton} />
          ) : (
            children(read.data)
          )}
        </View>
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  content: {
    gap: space.sm,
    paddingTop: space.sm,
    paddingHorizontal: space.gutter,
  },
});
