import React from 'react';
import { View } from 'react-native';
import { brand, radius, size, space } from '@knotyard/contract/tokens';
import { themedStyles } from '../styles/theme';
import type { ChooserProps } from '../types/choices';
import { TabList } from './TabList';
import { Text } from './Text';

/** A screen's first level of segments. */
export const TrackTabs = <Value,>(
  props: ChooserProps<Value>,
): React.ReactElement => {
  const styles = useStyles();
  return (
    <TabList
      {...props}
      style={styles.track}
      tabStyle={styles.tab}
      renderTab={(label, isSelected) => (
        <View style={[styles.face, isSelected && styles.selected]}>
          <Text
            centered
            variant="label"
            maxFontSizeMultiplier={1.4}
            tone={isSelected ? 'ink' : 'muted'}>
            {label}
          </Text>
        </View>
      )}
    />
  );
};

const useStyles = themedStyles(colors => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.control,
    backgroundColor: colors.well,
  },
  tab: { flex: 1, flexDirection: 'row', minHeight: size.target, padding: 2 },
  face: {
    flex: 1,
    justifyContent: 'center',
    padding: space.xxs,
    borderRadius: radius.control - 1,
  },
  selected: { backgroundColor: colors.raised, boxShadow: brand.cardShadow },
}));
