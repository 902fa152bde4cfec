import React from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@knotyard/contract/tokens';
import { Card } from '../Card';
import { RowDivider } from '../RowDivider';

const OVERHANG = -space.xl;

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

const styles = StyleSheet.create({
  slice: { paddingHorizontal: space.gutter, overflow: 'hidden' },
  first: { paddingTop: space.xs },
  last: { paddingBottom: space.sm },
  card: {
    position: 'absolute',
    top: OVERHANG,
    right: space.gutter,
    bottom: OVERHANG,
    left: space.gutter,
  },
  top: { top: space.xs },
  bottom: { bottom: space.sm },
});
