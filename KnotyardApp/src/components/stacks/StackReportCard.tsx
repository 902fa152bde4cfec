import React from 'react';
import { StyleSheet, View } from 'react-native';
import type { StackReport } from '@knotyard/contract/api/stackReports';
import { pastelFor } from '@knotyard/contract/pastelFor';
import { brand, radius, size } from '@knotyard/contract/tokens';
import { formatMonth } from '../../utils/formatDate';
import { Card } from '../Card';
import { Row } from '../Row';
import { Text } from '../Text';

interface StackReportCardProps {
  report: StackReport;
  onPress: (id: string) => void;
}

export const StackReportCard: React.FC<StackReportCardProps> = ({
  report: { id, month, summary },
  onPress,
}) => (
  <Card flush>
    <Row
      title={formatMonth(month, 'MMMM yyyy')}
      leading={
        <View
          aria-hidden
          style={[styles.tile, { backgroundColor: pastelFor(month) }]}>
          <Text variant="label" allowFontScaling={false} style={styles.month}>
            {formatMonth(month, 'MMM')}
          </Text>
        </View>
      }
      leadsTo="screen"
      onPress={() => onPress(id)}>
      <Text tone="muted">{summary}</Text>
    </Row>
  </Card>
);

const styles = StyleSheet.create({
  tile: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    width: size.target,
    height: size.target,
    borderRadius: radius.button,
  },
  month: { color: brand.ink },
});
