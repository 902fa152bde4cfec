import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Text } from '../../../components/Text';
import type { Board } from '../../../hooks/useLaunches';
import { layout } from '../../../styles/layout';
import { formatDay } from '../../../utils/formatDate';
import { ClosingTime } from './ClosingTime';
import { DateTile } from './DateTile';

interface BoardSummaryProps {
  board: Board;
}

export const BoardSummary: React.FC<BoardSummaryProps> = ({
  board: { read, day, today, isLive, showDay },
}) => {
  const { t } = useTranslation();
  const count = read.firstPage?.total;
  const headline = count
    ? t(isLive ? 'discover.board.countToday' : 'discover.board.count', {
        count,
      })
    : t(isLive ? 'discover.board.today' : 'discover.board.earlier');

  return (
    <View style={layout.row}>
      <View accessible style={layout.fill}>
        <Text variant="section">{headline}</Text>
        {isLive ? (
          <ClosingTime day={day} countsDown={!read.isOffline} />
        ) : (
          <Text>{formatDay(day, 'EEE, MMM d, yyyy')}</Text>
        )}
      </View>
      {!isLive && (
        <Chip
          label={t('discover.board.backToToday')}
          onPress={() => showDay(today)}
        />
      )}
      <DateTile day={day} lastDay={today} onPick={showDay} />
    </View>
  );
};
