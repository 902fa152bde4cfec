import React from 'react';
import { View } from 'react-native';
import { brand } from '@knotyard/contract/tokens';
import { themedStyles } from '../styles/theme';

interface ThinBarProps {
  /** From 0 to 1. */
  share: number;
  color?: string;
}

/** Decorative: the figure that it pictures stands beside it as text. */
export const ThinBar: React.FC<ThinBarProps> = ({
  share,
  color = brand.timelineDot,
}) => {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bar}>
      <View
        style={[
          styles.bar,
          { width: `${share * 100}%`, backgroundColor: color },
        ]}
      />
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  bar: {
    maxWidth: '100%',
    height: 6,
    borderRadius: 3,
    backgroundColor: colors.hairline,
  },
}));
