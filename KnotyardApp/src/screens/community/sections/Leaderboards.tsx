import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@knotyard/contract/tokens';
import { FilterChips } from '../../../components/FilterChips';
import { layout } from '../../../styles/layout';
import { GrowthLeaders } from './GrowthLeaders';
import { KnotsLeaders } from './KnotsLeaders';

const BOARDS = ['knots', 'growth'] as const;

export const Leaderboards: React.FC = () => {
  const { t } = useTranslation();
  const [board, setBoard] = useState<(typeof BOARDS)[number]>('knots');
  return (
    <>
      <View style={[layout.gutter, styles.chips]}>
        <FilterChips
          label={t('community.leaderboards.label')}
          choices={BOARDS.map(value => ({
            value,
            label: t(`community.leaderboards.${value}`),
          }))}
          value={board}
          onChange={setBoard}
        />
      </View>
      {board === 'knots' ? <KnotsLeaders /> : <GrowthLeaders />}
    </>
  );
};

const styles = StyleSheet.create({ chips: { paddingTop: space.xs } });
