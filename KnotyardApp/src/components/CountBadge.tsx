import React from 'react';
import { View } from 'react-native';
import { space } from '@knotyard/contract/tokens';
import { themedStyles } from '../styles/theme';
import { Text } from './Text';

const MAX_SHOWN = 99;

interface CountBadgeProps {
  count: number;
}

/** Sits on its parent's upper right corner. The parent's name says the count. */
export const CountBadge: React.FC<CountBadgeProps> = ({ count }) => {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  return (
    <View aria-hidden style={styles.badge}>
      <Text variant="tag" tone="onInk" allowFontScaling={false}>
        {count > MAX_SHOWN ? `${MAX_SHOWN}+` : count}
      </Text>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  badge: {
    position: 'absolute',
    top: -3,
    right: -3,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 18,
    height: 18,
    paddingHorizontal: space.xxs,
    borderRadius: 9,
    backgroundColor: colors.ink,
    pointerEvents: 'none',
  },
}));
