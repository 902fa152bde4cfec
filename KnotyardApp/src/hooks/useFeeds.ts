import { useMemo, useState } from 'react';
import type { Milestone, ShipEvent } from '@knotyard/contract/api/feeds';
import type { ListRead } from '../types/reads';
import { useLiveEvent } from './useLiveEvent';
import { usePagedRead } from './usePagedRead';

/** Grows at its top as updates are posted. */
export const useShipEvents = (): ListRead<ShipEvent> => {
  const read = usePagedRead('listShipEvents', {});
  // Not in the cache, where an answer already on its way would replace them.
  const [heard, setHeard] = useState<ShipEvent[]>([]);
  useLiveEvent('ship.new', event => setHeard(earlier => [event, ...earlier]));

  const loaded = read.data;
  const data = useMemo(() => {
    const newestLoaded = loaded?.[0]?.createdAt ?? '';
    const newer = heard.filter(({ createdAt }) => createdAt >= newestLoaded);
    return loaded && [...newer, ...loaded];
  }, [heard, loaded]);

  return {
    ...read,
    data,
    refresh: async () => {
      await read.refresh();
      setHeard(all => all.filter(event => !heard.includes(event)));
    },
  };
};

export const useMilestones = (): ListRead<Milestone> =>
  usePagedRead('listMilestones', {});
