import React from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { type BoardEntry, boardSort } from '@knotyard/contract/api/launches';
import { shiftDay } from '@knotyard/contract/calendar';
import { Button } from '../../../components/Button';
import { Definition } from '../../../components/Definition';
import { FilterChips } from '../../../components/FilterChips';
import { ItemList } from '../../../components/ItemList/ItemList';
import type { Board } from '../../../hooks/useLaunches';
import { LaunchRow, ThenAndNowRow } from './LaunchRows';

const ROWS = {
  rank: (entry: BoardEntry) => <LaunchRow entry={entry} />,
  mrr: (entry: BoardEntry) => <ThenAndNowRow entry={entry} />,
};

const keyOf = (entry: BoardEntry): string => entry.id;

interface LaunchBoardProps {
  board: Board;
}

export const LaunchBoard: React.FC<LaunchBoardProps> = ({
  board: { read, day, isLive, sort, setSort, showDay },
}) => {
  const { t } = useTranslation('translation', { keyPrefix: 'discover.board' });
  const navigation = useNavigation();
  const dayBefore = {
    label: t('dayBefore'),
    onPress: () => showDay(shiftDay(day, -1)),
  };

  return (
    <ItemList
      read={read}
      keyOf={keyOf}
      renderItem={ROWS[sort]}
      resetKey={day + sort}
      controls={
        !isLive && (
          <FilterChips
            label={t('order')}
            choices={boardSort.options.map(value => ({
              value,
              label: t(`sorts.${value}`),
            }))}
            value={sort}
            onChange={setSort}
          />
        )
      }
      header={
        sort === 'mrr' && (
          <Definition
            title={t('sorts.mrr')}
            summary={t('sortSummary')}
            body={t('sortDefinition')}
          />
        )
      }
      footer={<Button variant="outlined" {...dayBefore} />}
      empty={{
        icon: 'rocket',
        title: t(isLive ? 'emptyTodayTitle' : 'emptyTitle'),
        body: t(isLive ? 'emptyTodayBody' : 'emptyBody'),
        action: dayBefore,
        children: isLive && (
          <Button
            variant="outlined"
            label={t('launchYours')}
            onPress={() => navigation.navigate('MyListings')}
          />
        ),
      }}
    />
  );
};
