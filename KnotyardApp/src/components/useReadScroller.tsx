import React, { useContext, useState } from 'react';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@knotyard/contract/tokens';
import { usePalette } from '../styles/theme';
import type { Read } from '../types/reads';
import { RetryRow } from './RetryRow';

interface ReadScroller {
  refreshControl: React.ReactElement<RefreshControlProps>;
  /** Says that what is shown is old, because fetching it again failed. */
  staleNotice: React.ReactElement | null;
  paddingBottom: number;
}

/** What `ItemList` and `DetailPage` share. */
export const useReadScroller = (read: Read<unknown>): ReadScroller => {
  const colors = usePalette();
  const { bottom } = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const [isPulled, setIsPulled] = useState(false);

  const handleRefresh = (): void => {
    setIsPulled(true);
    void read.refresh().finally(() => setIsPulled(false));
  };

  return {
    refreshControl: (
      <RefreshControl
        refreshing={isPulled}
        onRefresh={handleRefresh}
        tintColor={colors.muted}
        colors={[colors.ink]}
        progressBackgroundColor={colors.card}
      />
    ),
    staleNotice:
      read.error && read.data !== undefined && !read.isOffline ? (
        <RetryRow error={read.error} onRetry={handleRefresh} />
      ) : null,
    paddingBottom: space.lg + (isAboveTabBar ? 0 : bottom),
  };
};
