import React from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { Card } from '../Card';
import { Shimmer } from '../Shimmer';
import { Skeleton } from '../Skeleton';

const STAT_WIDTHS = ['70%', '85%'] as const;
const BAR_WIDTHS = ['75%', '60%', '45%'] as const;

export const ToolSkeleton: React.FC = () => (
  <Skeleton>
    <View style={layout.grid}>
      {STAT_WIDTHS.map(width => (
        <Card key={width} style={layout.fill}>
          <Shimmer width={28} height={28} />
          <Shimmer width={width} />
          <Shimmer width="40%" height={22} />
        </Card>
      ))}
    </View>
    <Shimmer width="35%" height={22} />
    <Card style={layout.stack}>
      {BAR_WIDTHS.map(width => (
        <View key={width} style={layout.stack}>
          <Shimmer width={width} />
          <Shimmer height={6} />
        </View>
      ))}
    </Card>
  </Skeleton>
);
