import React from 'react';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isTomorrow } from 'date-fns/isTomorrow';
import { useTranslation } from 'react-i18next';
import { shiftDay, startOf } from '@knotyard/contract/calendar';
import { Text } from '../../../components/Text';
import { formatTime } from '../../../utils/formatDate';
import { useMinute } from '../../../utils/useClock';

interface ClosingTimeProps {
  day: string;
  countsDown: boolean;
}

/** When a UTC day's ranking closes, by the viewer's own clock. */
export const ClosingTime: React.FC<ClosingTimeProps> = ({
  day,
  countsDown,
}) => {
  const { t } = useTranslation();
  const closesAt = startOf(shiftDay(day, 1));
  const minutesLeft = differenceInMinutes(closesAt, useMinute());
  const hours = Math.floor(minutesLeft / 60);
  const minutes = minutesLeft % 60;

  const left = [
    hours > 0 && t('discover.board.hours', { count: hours }),
    minutes > 0 && t('discover.board.minutes', { count: minutes }),
  ]
    .filter(Boolean)
    .join(' ');
  const time = formatTime(closesAt);
  const closingKey = isTomorrow(closesAt) ? 'closesTomorrow' : 'closes';

  return (
    <Text>
      {countsDown
        ? t('discover.board.closesIn', { left, time })
        : t(`discover.board.${closingKey}`, { time })}
    </Text>
  );
};
