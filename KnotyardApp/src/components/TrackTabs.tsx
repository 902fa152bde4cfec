import React from 'react';
import { Pressable, View } from 'react-native';
import { brand, radius, size, space } from '@knotyard/contract/tokens';
import { layout } from '../styles/layout';
import { themedStyles } from '../styles/theme';
import type { ChooserProps } from '../types/choices';
import { Text } from './Text';

/** A screen's first level of segments. */
export const TrackTabs = <Value,>({
  label,
  choices,
  value,
  onChange,
}: ChooserProps<Value>): React.ReactElement => {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {choices.map(choice => {
        const isChosen = choice.value === value;
        return (
          <Pressable
            key={String(choice.value)}
            role="tab"
            aria-selected={isChosen}
            onPress={() => onChange(choice.value)}
            style={({ pressed }) => [styles.tab, pressed && layout.pressed]}>
            <View style={[styles.face, isChosen && styles.chosen]}>
              <Text
                centered
                variant="label"
                maxFontSizeMultiplier={1.4}
                tone={isChosen ? 'ink' : 'muted'}>
                {choice.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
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
  chosen: { backgroundColor: colors.raised, boxShadow: brand.cardShadow },
}));
