import React, { useRef } from 'react';
import { Pressable, type ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { size, space } from '@knotyard/contract/tokens';
import { layout } from '../styles/layout';
import { themedStyles } from '../styles/theme';
import type { ChooserProps } from '../types/choices';
import { SideScroll } from './SideScroll';
import { Text } from './Text';

// How much of the tabs before the chosen one stays in view.
const LEAD_IN = 96;

/** The second level of segments. It scrolls sideways when they don't fit. */
export const UnderlineTabs = <Value,>({
  label,
  choices,
  value,
  onChange,
}: ChooserProps<Value>): React.ReactElement => {
  const styles = useStyles();
  const animated = !useReducedMotion();
  const scroller = useRef<ScrollView>(null);
  const offsets = useRef(new Map<Value, number>()).current;

  const handlePress = (chosen: Value): void => {
    const x = Math.max(0, (offsets.get(chosen) ?? 0) - LEAD_IN);
    scroller.current?.scrollTo({ x, animated });
    onChange(chosen);
  };

  return (
    <SideScroll ref={scroller}>
      <View role="tablist" aria-label={label} style={styles.tabs}>
        {choices.map(choice => {
          const isChosen = choice.value === value;
          return (
            <Pressable
              key={String(choice.value)}
              role="tab"
              aria-selected={isChosen}
              onLayout={({ nativeEvent }) =>
                offsets.set(choice.value, nativeEvent.layout.x)
              }
              onPress={() => handlePress(choice.value)}
              style={({ pressed }) => [styles.tab, pressed && layout.pressed]}>
              <Text variant="label" tone={isChosen ? 'ink' : 'muted'}>
                {choice.label}
              </Text>
              <View style={[styles.line, isChosen && styles.chosenLine]} />
            </Pressable>
          );
        })}
      </View>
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
  chosenLine: { height: 2, backgroundColor: colors.ink },
}));
