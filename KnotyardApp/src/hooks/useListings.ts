import { useEffect } from 'react';
import type { Dashboard, Listing } from '@knotyard/contract/api/listings';
import { readInstallId } from '../services/installId';
import type { Read } from '../types/reads';
import { useApi } from './useApi';
import { useCache } from './useCache';
import { useIsOffline } from './useIsOffline';
import { type PagedRead, usePagedRead } from './usePagedRead';
import { useRead } from './useRead';
import { useServices } from './useServices';

export const useMyListings = (): PagedRead<'listMyListings'> =>
  usePagedRead('listMyListings', {});

/** Until the dashboard comes, `listing` is the row that opened it. */
export const useDashboard = (
  id: string,
): Read<Dashboard> & { listing: Listing | undefined } => {
  const cache = useCache();
  const read = useRead('getDashboard', { id });
  const listing =
    read.data ??
    cache.peekItems('listMyListings', {}).find(row => row.id === id);
  return { ...read, listing: read.isGone ? undefined : listing };
};

export const useWatchers = (
  id: string,
  enabled: boolean,
): PagedRead<'listWatchers'> =>
  usePagedRead('listWatchers', { id }, { enabled });

/** Counts a view of a product's page. A failure is not the viewer's concern. */
export const useRecordView = (id: string): void => {
  const api = useApi();
  const { storage } = useServices();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!isOffline) {
      readInstallId(storage)
        .then(installId => api.call('recordView', { id, installId }))
        .catch(() => {});
    }
  }, [api, id, isOffline, storage]);
};
