import React, { useRef } from 'react';
import { type ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { size, space } from '@knotyard/contract/tokens';
import { themedStyles } from '../styles/theme';
import type { ChooserProps } from '../types/choices';
import { SideScroll } from './SideScroll';
import { TabList } from './TabList';
import { Text } from './Text';

// How much of the tabs before the selected one stays in view.
const LEAD_IN = 96;

/** The second level of segments. It scrolls sideways when they don't fit. */
export const UnderlineTabs = <Value,>({
  onChange,
  ...props
}: ChooserProps<Value>): React.ReactElement => {
  const styles = useStyles();
  const animated = !useReducedMotion();
  const scroller = useRef<ScrollView>(null);
  const offsets = useRef(new Map<Value, number>()).current;

  const handleChange = (value: Value): void => {
    const x = Math.max(0, (offsets.get(value) ?? 0) - LEAD_IN);
    scroller.current?.scrollTo({ x, animated });
    onChange(value);
  };

  return (
    <SideScroll ref={scroller}>
      <TabList
        {...props}
        style={styles.tabs}
        tabStyle={styles.tab}
        onChange={handleChange}
        onTabLayout={(value, offsetX) => offsets.set(value, offsetX)}
        renderTab={(label, isSelected) => (
          <>
            <Text variant="label" tone={isSelected ? 'ink' : 'muted'}>
              {label}
            </Text>
            <View style={[styles.line, isSelected && styles.selectedLine]} />
          </>
        )}
      />
    </SideScroll>
  );
};

const useStyles = themedStyles(colors => ({
  tabs: { flexGrow: 1, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: size.target,
    paddingHorizontal: space.xs + 2,
  },
  line: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: 1,
    backgroundColor: colors.hairline,
  },
  selectedLine: { height: 2, backgroundColor: colors.ink },
}));
