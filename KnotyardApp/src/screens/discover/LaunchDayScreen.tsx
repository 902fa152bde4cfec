import React from 'react';
import { useTranslation } from 'react-i18next';
import { day } from '@knotyard/contract/fields';
import { Masthead } from '../../components/Masthead';
import { useBoard } from '../../hooks/useLaunches';
import type { ScreenProps } from '../../types/routes';
import { BoardSummary } from './board/BoardSummary';
import { LaunchBoard } from './board/LaunchBoard';

interface DayBoardProps {
  initialDay: string | undefined;
}

const DayBoard: React.FC<DayBoardProps> = ({ initialDay }) => {
  const { t } = useTranslation();
  const board = useBoard(initialDay);
  return (
    <>
      <Masthead back title={t('discover.board.title')}>
        <BoardSummary board={board} />
      </Masthead>
      <LaunchBoard board={board} />
    </>
  );
};

/** The launch board of `params.day`; today's if that is not a valid date. */
export const LaunchDayScreen: React.FC<ScreenProps<'LaunchDay'>> = ({
  route,
}) => {
  const initialDay = day.safeParse(route.params.day).data;
  return <DayBoard key={initialDay} initialDay={initialDay} />;
};
