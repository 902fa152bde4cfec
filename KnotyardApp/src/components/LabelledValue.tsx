import React from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface LabelledValueProps {
  label: string;
  value: string;
}

export const LabelledValue: React.FC<LabelledValueProps> = ({
  label,
  value,
}) => (
  <View accessible>
    <Text variant="caption" tone="muted">
      {label}
    </Text>
    <Text variant="section">{value}</Text>
  </View>
);
