import NetInfo from '@react-native-community/netinfo';

import type { AppStateService, NetworkService } from '../coreServices';

/**
 * Reports whether the phone has a network, whatever the state of the backend. Sync finds out itself that the backend
 * is unreachable, so the app can tell the two apart.
 */
export function createNetworkService(apiUrl: string, appState: AppStateService): NetworkService {
  // By default, NetInfo probes a Google host.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
  });

  return {
    onChange(listener) {
      // `isConnected` is null while the state is unknown.
      const unsubscribeNetInfo = NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
      // iOS delivers no network event to an app in the background.
      const unsubscribeAppState = appState.onChange((isForeground) => {
        if (isForeground) void NetInfo.refresh();
      });
      return () => {
        unsubscribeNetInfo();
        unsubscribeAppState();
      };
    },
  };
}
