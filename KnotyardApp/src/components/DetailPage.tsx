import React from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '@knotyard/contract/tokens';
import { layout } from '../styles/layout';
import type { Read } from '../types/reads';
import { PinnedControls } from './PinnedControls';
import { ReadFallback } from './ReadFallback';
import { Skeleton } from './Skeleton';
import { useReadScroller } from './useReadScroller';

interface DetailPageProps<Data> {
  read: Read<Data>;
  /** Edge to edge at the top, in every state; it scrolls away. */
  hero?: React.ReactNode;
  skeleton?: React.ReactNode;
  children: (data: Data) => React.ReactNode;
}

/** A scrolling page of one read, with its loading, failed and offline states. */
export const DetailPage = <Data,>({
  read,
  hero,
  skeleton = <Skeleton shape="cards" />,
  children,
}: DetailPageProps<Data>): React.ReactElement => {
  const { refreshControl, staleNotice, paddingBottom } = useReadScroller(read);
  const banner = <PinnedControls read={read} />;

  return (
    <View style={layout.fill}>
      {!hero && banner}
      <ScrollView
        tabIndex={0}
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
    paddingTop: space.xs,
    paddingHorizontal: space.gutter,
  },
});
