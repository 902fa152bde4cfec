import { useSyncExternalStore } from 'react';
import { onlineManager } from '@tanstack/react-query';

export const useIsOffline = (): boolean =>
  useSyncExternalStore(
    onlineManager.subscribe,
    () => !onlineManager.isOnline(),
  );
