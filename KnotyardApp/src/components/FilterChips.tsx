import React from 'react';
import { View } from 'react-native';
import { layout } from '../styles/layout';
import type { ChooserProps } from '../types/choices';
import { Chip } from './Chip';
import { SideScroll } from './SideScroll';

export const FilterChips = <Value,>({
  label,
  choices,
  value,
  onChange,
}: ChooserProps<Value>): React.ReactElement => (
  <SideScroll>
    <View role="radiogroup" aria-label={label} style={layout.row}>
      {choices.map(choice => (
        <Chip
          key={String(choice.value)}
          role="radio"
          aria-checked={choice.value === value}
          filled={choice.value === value}
          label={choice.label}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  </SideScroll>
);
