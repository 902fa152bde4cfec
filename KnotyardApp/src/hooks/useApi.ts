import { useMemo } from 'react';
import type { Api } from '../services/api';
import { callAsViewer } from '../store/session';
import { useStoreDispatch } from './useStore';

/** The API, as whoever is signed in at the moment of each call. */
export const useApi = (): Api => {
  const dispatch = useStoreDispatch();
  return useMemo<Api>(
    () => ({
      call: (name, input, options) =>
        dispatch(callAsViewer(name, input, options)),
    }),
    [dispatch],
  );
};
