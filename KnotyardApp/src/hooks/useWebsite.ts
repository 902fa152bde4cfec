import { useMemo } from 'react';
import { openLink, openWebsite } from '../store/browsing';
import { describeError } from '../utils/describeError';
import { useServices } from './useServices';
import { useStoreDispatch } from './useStore';
import { useToast } from './useToast';

/** None of these rejects: a failure is shown as a toast. */
interface Website {
  /** Opens one of `websitePaths`, signed in, and refetches once it closes. */
  openWebsite: (path: string) => Promise<void>;
  /** Opens an outside http(s) address in the in-app browser. */
  openLink: (url: string) => Promise<void>;
  /** Offers the web address of one of `sharedPaths` to other apps. */
  sharePage: (title: string, path: string) => Promise<void>;
}

export const useWebsite = (): Website => {
  const dispatch = useStoreDispatch();
  const services = useServices();
  const showToast = useToast();

  return useMemo<Website>(
    () => ({
      openWebsite: path => dispatch(openWebsite(path)),
      openLink: url => dispatch(openLink(url)),
      sharePage: (title, path) =>
        services
          .share({ title, url: services.serverUrl + path })
          .catch(error => showToast(describeError(error))),
    }),
    [dispatch, services, showToast],
  );
};
