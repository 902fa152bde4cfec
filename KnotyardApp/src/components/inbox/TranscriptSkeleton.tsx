import React from 'react';
import { StyleSheet, View } from 'react-native';
import { Shimmer } from '../Shimmer';
import { Skeleton } from '../Skeleton';

export const TranscriptSkeleton: React.FC = () => (
  <View style={styles.atFoot}>
    <Skeleton>
      <Shimmer tone="card" width="70%" height={68} />
      <View style={styles.own}>
        <Shimmer tone="card" width="55%" height={44} />
      </View>
      <Shimmer tone="card" width="45%" height={44} />
    </Skeleton>
  </View>
);

const styles = StyleSheet.create({
  atFoot: { flex: 1, justifyContent: 'flex-end' },
  own: { alignItems: 'flex-end' },
});
