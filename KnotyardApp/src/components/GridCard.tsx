import React from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { useIsSingleColumn } from './useIsNarrow';

/** A cell of `layout.grid`: half its width, or all of it with large text. */
export const GridCard: React.FC<React.ComponentProps<typeof Card>> = ({
  style,
  ...props
}) => {
  const flexBasis = useIsSingleColumn() ? '100%' : '40%';
  return <Card style={[styles.card, { flexBasis }, style]} {...props} />;
};

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
