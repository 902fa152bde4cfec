import type { Milestone, ShipEvent } from '@knotyard/contract/api/feeds';
import type { ListRead } from '../types/reads';
import { useCache } from './useCache';
import { useLiveEvent } from './useLiveEvent';
import { usePagedRead } from './usePagedRead';

/** Grows at its top as updates are posted. */
export const useShipEvents = (): ListRead<ShipEvent> => {
  const cache = useCache();
  useLiveEvent('ship.new', event =>
    cache.updatePages('listShipEvents', {}, (page, index) =>
      index > 0 || page.items.some(({ id }) => id === event.id)
        ? page
        : { ...page, items: [event, ...page.items] },
    ),
  );
  return usePagedRead('listShipEvents', {});
};

export const useMilestones = (): ListRead<Milestone> =>
  usePagedRead('listMilestones', {});
