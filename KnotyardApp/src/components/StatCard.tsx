import React from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout';
import { GridCard } from './GridCard';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { LabelledValue } from './LabelledValue';

interface StatCardProps {
  icon: IconName;
  label: string;
  value: string;
  /** In the upper right corner, such as a `Pill`. */
  note?: React.ReactNode;
}

/** Two sit side by side in `layout.grid`. */
export const StatCard: React.FC<StatCardProps> = ({
  icon,
  label,
  value,
  note,
}) => (
  <GridCard style={styles.card}>
    <View style={layout.spread}>
      <IconDisc icon={icon} size={28} />
      {note}
    </View>
    <LabelledValue label={label} value={value} />
  </GridCard>
);

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between' },
});
