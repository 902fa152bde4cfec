import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@knotyard/contract/tokens';
import { layout } from '../styles/layout';
import { Card } from './Card';
import { RowGroup } from './RowGroup';
import { Shimmer } from './Shimmer';

const TITLE_WIDTHS = ['45%', '60%', '38%', '52%', '42%'] as const;

export type ListShape = 'rows' | 'cards';

interface SkeletonProps {
  shape?: ListShape;
  /** `Shimmer`s in the content's own shape, where neither of ours fits. */
  children?: React.ReactNode;
}

const Rows: React.FC = () => (
  <RowGroup>
    {TITLE_WIDTHS.map(width => (
      <View key={width} style={styles.row}>
        <Shimmer width={size.target} height={size.target} />
        <View style={[layout.fill, layout.stack]}>
          <Shimmer width={width} />
          <Shimmer width="85%" />
        </View>
      </View>
    ))}
  </RowGroup>
);

const Cards: React.FC = () =>
  TITLE_WIDTHS.slice(0, 3).map(width => (
    <Card key={width} style={layout.stack}>
      <Shimmer width={width} height={18} />
      <Shimmer />
      <Shimmer />
      <Shimmer width="70%" />
    </Card>
  ));

export const Skeleton: React.FC<SkeletonProps> = ({
  shape = 'rows',
  children,
}) => {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={layout.stack}>
      {children ?? (shape === 'rows' ? <Rows /> : <Cards />)}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
  },
});
