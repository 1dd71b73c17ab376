import { addEventListener, configure } from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../../types/appServices';

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  configure({
    reachabilityUrl: `${apiUrl}/health`,
    // The default is HEAD, which /health answers with 405.
    reachabilityMethod: 'GET',
    // Android's own check probes a Google host, which says nothing about the API.
    useNativeReachability: false,
  });

  return {
    addListener: (listener) => addEventListener((state) => listener(state.isInternetReachable)),
  };
}
