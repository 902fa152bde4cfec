import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@knotyard/contract/tokens';
import { Masthead } from '../../components/Masthead';
import { Menu } from '../../components/Menu/Menu';
import { TrackTabs } from '../../components/TrackTabs';
import { useBoard } from '../../hooks/useLaunches';
import type { RankingFilter } from '../../hooks/useRankings';
import { NotificationBell } from '../notifications/NotificationBell';
import { useDestinations } from '../shared/useDestinations';
import { BoardSummary } from './board/BoardSummary';
import { LaunchBoard } from './board/LaunchBoard';
import { Rankings } from './rankings/Rankings';

const SEGMENTS = ['launches', 'rankings'] as const;

export const DiscoverTabScreen: React.FC = () => {
  const { t } = useTranslation();
  const destinations = useDestinations();
  const board = useBoard();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('launches');
  const [filter, setFilter] = useState<RankingFilter>({
    metric: 'mrr',
    minMrr: 0,
  });

  const actions = (
    <>
      <NotificationBell />
      <Menu icon="bars" label={t('discover.menu.label')} items={destinations} />
    </>
  );

  return (
    <>
      <Masthead title={t('tabs.Discover')} actions={actions}>
        {segment === 'launches' && <BoardSummary board={board} />}
      </Masthead>
      <View style={styles.segments}>
        <TrackTabs
          label={t('tabs.Discover')}
          choices={SEGMENTS.map(value => ({
            value,
            label: t(`discover.segments.${value}`),
          }))}
          value={segment}
          onChange={setSegment}
        />
      </View>
      {segment === 'launches' ? (
        <LaunchBoard board={board} />
      ) : (
        <Rankings filter={filter} onChange={setFilter} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  segments: {
    paddingTop: space.md,
    paddingHorizontal: space.gutter,
  },
});
