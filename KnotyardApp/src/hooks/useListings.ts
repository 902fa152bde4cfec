import { useEffect } from 'react';
import type { Dashboard } from '@knotyard/contract/api/listings';
import { readInstallId } from '../services/installId';
import type { Read } from '../types/reads';
import { useApi } from './useApi';
import { useIsOffline } from './useIsOffline';
import { type PagedRead, usePagedRead } from './usePagedRead';
import { useRead } from './useRead';
import { useServices } from './useServices';

export const useMyListings = (): PagedRead<'listMyListings'> =>
  usePagedRead('listMyListings', {});

export const useDashboard = (id: string): Read<Dashboard> =>
  useRead('getDashboard', { id });

export const useWatchers = (id: string): PagedRead<'listWatchers'> =>
  usePagedRead('listWatchers', { id });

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
