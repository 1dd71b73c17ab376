import { addEventListener, configure, type NetInfoState } from '@react-native-community/netinfo';

import { createNetworkMonitor } from './networkMonitor';

const API_URL = 'https://api.example.com';

it('checks reachability with GET /health instead of a third-party host', () => {
  createNetworkMonitor(API_URL);

  expect(configure).toHaveBeenLastCalledWith({
    reachabilityUrl: 'https://api.example.com/health',
    reachabilityMethod: 'GET',
    useNativeReachability: false,
  });
});

it.each([true, false, null])('reports isInternetReachable=%s unchanged', (isInternetReachable) => {
  const listener = jest.fn();
  jest.mocked(addEventListener).mockImplementationOnce((handleChange) => {
    handleChange({ isConnected: true, isInternetReachable } as NetInfoState);
    return jest.fn();
  });

  createNetworkMonitor(API_URL).addListener(listener);

  expect(listener).toHaveBeenCalledWith(isInternetReachable);
});
