import React from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';
import { layout } from '../styles/layout';
import type { ChooserProps } from '../types/choices';

interface TabListProps<Value> extends ChooserProps<Value> {
  style: ViewStyle;
  tabStyle: ViewStyle;
  renderTab: (label: string, isSelected: boolean) => React.ReactNode;
  onTabLayout?: (value: Value, offsetX: number) => void;
}

/** The roles and press handling that `TrackTabs` and `UnderlineTabs` share. */
export const TabList = <Value,>({
  label,
  choices,
  value,
  onChange,
  style,
  tabStyle,
  renderTab,
  onTabLayout,
}: TabListProps<Value>): React.ReactElement => (
  <View role="tablist" aria-label={label} style={style}>
    {choices.map(choice => (
      <Pressable
        key={String(choice.value)}
        role="tab"
        aria-selected={choice.value === value}
        onLayout={({ nativeEvent }) =>
          onTabLayout?.(choice.value, nativeEvent.layout.x)
        }
        onPress={() => onChange(choice.value)}
        style={({ pressed }) => [tabStyle, pressed && layout.pressed]}>
        {renderTab(choice.label, choice.value === value)}
      </Pressable>
    ))}
  </View>
);
