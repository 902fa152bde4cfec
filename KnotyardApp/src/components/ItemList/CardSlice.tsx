import React from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@knotyard/contract/tokens';
import { Card } from '../Card';
import { RowDivider } from '../RowDivider';

const OVERHANG = -space.xl;
const DIVIDER_HEIGHT = 1;

interface CardSliceProps {
  isFirst: boolean;
  isLast: boolean;
  children: React.ReactNode;
}

/**
 * One row's share of a card too long to mount whole. Each draws a card that
 * overhangs it and is clipped, so that the slices and their shadows join up.
 */
export const CardSlice: React.FC<CardSliceProps> = ({
  isFirst,
  isLast,
  children,
}) => (
  <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
    <Card
      flush
      style={[styles.card, isFirst && styles.top, isLast && styles.bottom]}
    />
    {!isFirst && <RowDivider />}
    {children}
  </View>
);

/**
 * The shadow above the first slice. It is not part of that slice, whose height
 * must stay the same when a row is prepended, or the list would shift.
 */
export const CardTopShadow: React.FC = () => (
  <View style={[styles.slice, styles.shadowSlice]}>
    <Card flush style={[styles.card, styles.shadowCard]} />
  </View>
);

const styles = StyleSheet.create({
  slice: { paddingHorizontal: space.gutter, overflow: 'hidden' },
  first: { paddingTop: DIVIDER_HEIGHT },
  last: { paddingBottom: space.sm },
  card: {
    position: 'absolute',
    top: OVERHANG,
    right: space.gutter,
    bottom: OVERHANG,
    left: space.gutter,
  },
  top: { top: 0 },
  bottom: { bottom: space.sm },
  shadowSlice: { height: space.xs },
  shadowCard: { top: space.xs },
});
