import React from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { Text } from '../Text';

interface MoneyRangeProps {
  range: string;
  /** Its currency and what it is for, such as "EUR a year". */
  unit: string;
}

export const MoneyRange: React.FC<MoneyRangeProps> = ({ range, unit }) => (
  <View accessible style={styles.line}>
    <Text variant="section" style={layout.shrink}>
      {range}
    </Text>
    <Text variant="tag" tone="muted">
      {unit}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
});
