import React from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout';
import { Text } from './Text';

interface AmountProps {
  value: string;
  /** Follows `value`, such as "EUR a year". */
  unit: string;
}

export const Amount: React.FC<AmountProps> = ({ value, unit }) => (
  <View accessible style={styles.line}>
    <Text variant="section" style={layout.shrink}>
      {value}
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
