import { useEffect, useEffectEvent, useState } from 'react';
import { focusManager } from '@tanstack/react-query';
import { Platform } from 'react-native';
import type { PushMessage, PushPermission } from '../services/pushGateway';
import { useApi } from './useApi';
import { useIsOffline } from './useIsOffline';
import { useServices } from './useServices';

/** Runs now and at each return to the app, which is also a failure's retry. */
const wheneverInFront = (task: () => Promise<void>): (() => void) => {
  const run = (): void => {
    if (focusManager.isFocused()) {
      task().catch(() => {});
    }
  };
  run();
  return focusManager.subscribe(run);
};

/** Undefined until it is known, and in a build with no gateway. */
export const usePushPermission = (): PushPermission | undefined => {
  const { push } = useServices();
  const [permission, setPermission] = useState<PushPermission>();
  useEffect(
    () =>
      push && wheneverInFront(() => push.permissionState().then(setPermission)),
    [push],
  );
  return permission;
};

/** Keeps the server told of this device's token. Mount it for one sign-in. */
export const useDeviceRegistration = (): void => {
  const { push } = useServices();
  const api = useApi();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!push || isOffline) {
      return undefined;
    }
    let sentToken: string | undefined;
    let isWanted = true;

    const stop = wheneverInFront(async () => {
      // Registering may ask for permission, and a no is not asked again.
      const isDenied = (await push.permissionState()) === 'denied';
      const token = isDenied ? null : await push.register();
      if (isWanted && token && token !== sentToken) {
        const platform = Platform.OS === 'ios' ? 'ios' : 'android';
        await api.call('registerDevice', { token, platform });
        sentToken = token;
      }
    });
    return () => {
      isWanted = false;
      stop();
    };
  }, [api, isOffline, push]);
};

export const usePushMessages = (
  handler: (message: PushMessage) => void,
): void => {
  const { push } = useServices();
  const handleMessage = useEffectEvent(handler);
  useEffect(() => push?.onReceive(message => handleMessage(message)), [push]);
};
