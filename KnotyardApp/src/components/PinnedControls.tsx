import React from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@knotyard/contract/tokens';
import type { Read } from '../types/reads';
import { OfflineBanner } from './OfflineBanner';

interface PinnedControlsProps {
  read: Read<unknown>;
  children?: React.ReactNode;
}

/** Renders the Offline banner and `children`, fixed above scrolling content. */
export const PinnedControls: React.FC<PinnedControlsProps> = ({
  read,
  children,
}) =>
  read.isOffline || children ? (
    <View style={styles.pinned}>
      {read.isOffline && <OfflineBanner fetchedAt={read.getFetchedAt()} />}
      {children}
    </View>
  ) : null;

const styles = StyleSheet.create({
  pinned: {
    gap: space.xs,
    paddingTop: space.xs,
    paddingBottom: space.xxs,
    paddingHorizontal: space.gutter,
  },
});
