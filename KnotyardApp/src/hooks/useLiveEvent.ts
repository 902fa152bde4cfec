import { useEffect, useEffectEvent } from 'react';
import type { LiveData, LiveEventName } from '@knotyard/contract/api/live';
import { useServices } from './useServices';

/** Calls the latest `handler` for each such event, for as long as it is mounted. */
export const useLiveEvent = <Name extends LiveEventName>(
  name: Name,
  handler: (data: LiveData<Name>) => void,
): void => {
  const { liveEvents } = useServices();
  const handleData = useEffectEvent(handler);

  useEffect(
    () =>
      liveEvents.subscribe(({ event, data }) => {
        if (event === name) {
          handleData(data as LiveData<Name>);
        }
      }),
    [liveEvents, name],
  );
};
