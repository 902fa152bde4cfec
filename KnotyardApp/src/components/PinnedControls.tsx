import React from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@knotyard/contract/tokens';
import type { Read } from '../types/reads';
import { OfflineBanner } from './OfflineBanner';

interface PinnedControlsProps {
  read: Read<unknown>;
  children?: React.ReactNode;
}

/** What stays put above scrolling content: the Offline banner, then controls. */
export const PinnedControls: React.FC<PinnedControlsProps> = ({
  read,
  children,
}) =>
  read.isOffline || children ? (
    <View style={styles.pinned}>
      <OfflineBanner read={read} />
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
