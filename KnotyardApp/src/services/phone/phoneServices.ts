import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform, Share } from 'react-native';
import { readServerUrl } from '../../config/serverUrl';
import { createHttpApi } from '../httpApi';
import { createLiveSocket } from '../liveSocket';
import type { Services } from '../services';
import { inAppBrowser } from './inAppBrowser';
import { keychainVault } from './keychainVault';
import { createNetInfoNetwork } from './netInfoNetwork';

export const createPhoneServices = (
  serverUrl: string = readServerUrl(),
): Services => ({
  serverUrl,
  api: createHttpApi(serverUrl),
  liveEvents: createLiveSocket(serverUrl),
  vault: keychainVault,
  browser: inAppBrowser,
  storage: AsyncStorage,
  network: createNetInfoNetwork(serverUrl),
  share: async ({ title, url }) => {
    // Android shares only `message`.
    await Share.share(
      Platform.OS === 'ios' ? { url } : { title, message: url },
    );
  },
});
