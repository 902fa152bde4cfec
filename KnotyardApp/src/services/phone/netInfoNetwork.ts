import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { API_ROOT } from '@knotyard/contract/endpoint';
import { endpoints } from '@knotyard/contract/endpoints';
import type { Network } from '../services';

export const createNetInfoNetwork = (serverUrl: string): Network => {
  // Left alone, NetInfo probes an address of Google's.
  NetInfo.configure({
    reachabilityUrl: serverUrl + API_ROOT + endpoints.checkHealth.path,
    // A server in trouble is still proof of a connection.
    reachabilityTest: async () => true,
  });

  return {
    watch: onChange => {
      const stop = NetInfo.addEventListener(state =>
        // Null means that it isn't known yet.
        onChange(
          state.isConnected !== false && state.isInternetReachable !== false,
        ),
      );
      const foreground = AppState.addEventListener('change', state => {
        if (state === 'active') {
          void NetInfo.refresh();
        }
      });
      return () => {
        stop();
        foreground.remove();
      };
    },
  };
};
