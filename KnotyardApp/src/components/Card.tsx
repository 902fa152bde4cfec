import React from 'react';
import { View, type ViewProps } from 'react-native';
import { brand, radius, space } from '@knotyard/contract/tokens';
import { themedStyles } from '../styles/theme';

interface CardProps extends ViewProps {
  /** No padding, for content that brings its own, as a `Row` does. */
  flush?: boolean;
}

export const Card: React.FC<CardProps> = ({ flush, style, ...props }) => {
  const styles = useStyles();
  return (
    <View style={[styles.card, !flush && styles.padded, style]} {...props} />
  );
};

const useStyles = themedStyles(colors => ({
  card: {
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: brand.cardShadow,
  },
  padded: { gap: space.xs, padding: space.md },
}));
