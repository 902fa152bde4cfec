import React from 'react';
import type { MrrPoint } from '@knotyard/contract/api/products';
import { formatMonth } from '../../utils/formatDate';
import { formatCompactMoney } from '../../utils/formatNumber';
import { Text } from '../Text';
import { type ChartLayout, isLabelled } from './chartLayout';
import { useStyles } from './styles';

// Their places are fixed. The reading under the chart grows with the text size.
const LABEL = {
  variant: 'caption',
  tone: 'muted',
  allowFontScaling: false,
} as const;

interface AxisLabelsProps extends ChartLayout {
  history: MrrPoint[];
}

export const AxisLabels: React.FC<AxisLabelsProps> = ({
  history,
  line,
  ticks,
}) => {
  const styles = useStyles();
  const pattern = history.length > 12 ? 'MMM ’yy' : 'MMM';
  return (
    <>
      {ticks.map(({ cents, y }) => (
        <Text key={cents} {...LABEL} style={[styles.amount, { top: y }]}>
          {formatCompactMoney(cents)}
        </Text>
      ))}
      {history.map(
        ({ month }, index) =>
          isLabelled(index, history.length) && (
            <Text
              key={month}
              {...LABEL}
              style={[styles.month, { left: line[index]?.x }]}>
              {formatMonth(month, pattern)}
            </Text>
          ),
      )}
    </>
  );
};
