import { useEffect, useEffectEvent, useState } from 'react';
import type { BoardSort } from '@knotyard/contract/api/launches';
import { useToday } from '../utils/useClock';
import { type PagedRead, usePagedRead } from './usePagedRead';

const TURNOVER_RETRY_MS = 30_000;

export interface Board {
  read: PagedRead<'listLaunches'>;
  day: string;
  today: string;
  isLive: boolean;
  sort: BoardSort;
  showDay: (day: string) => void;
  setSort: (sort: BoardSort) => void;
}

/** The launch board: today's, turning over by itself, until a day is picked. */
export const useBoard = (initialDay?: string): Board => {
  const today = useToday();
  const [pastDay, setPastDay] = useState(
    initialDay && initialDay < today ? initialDay : undefined,
  );
  const [pastSort, setPastSort] = useState<BoardSort>('rank');

  // With no date the server says which day it is, whatever the phone's clock.
  const read = usePagedRead(
    'listLaunches',
    pastDay ? { date: pastDay, sort: pastSort } : {},
  );
  const day = pastDay ?? read.firstPage?.date ?? today;
  const isLive = day >= today;

  const isOverdue = !pastDay && !isLive;
  const turnOver = useEffectEvent(read.refresh);
  useEffect(() => {
    if (!isOverdue) {
      return undefined;
    }
    void turnOver();
    // The phone's midnight may come a little before the server's.
    const retry = setInterval(() => turnOver(), TURNOVER_RETRY_MS);
    return () => clearInterval(retry);
  }, [isOverdue]);

  const showDay = (picked: string): void =>
    setPastDay(picked < today ? picked : undefined);

  return {
    read,
    day,
    today,
    isLive,
    sort: pastDay ? pastSort : 'rank',
    showDay,
    setSort: sort => {
      showDay(day);
      setPastSort(sort);
    },
  };
};
