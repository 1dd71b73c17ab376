import { focusManager, onlineManager, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from './ServicesContext';
import { useUserSession } from './SessionContext';
import { useIsOnline } from './useIsOnline';
import { HEALTH_CHECK_INTERVAL_MS } from '../constants/limits';
import { checkHealth } from '../services/healthService';
import { queryKeys } from '../services/queryKeys';

/** Refetches queries and runs the upload queue on foreground and on reconnect. */
export function useConnectionMonitor(): void {
  const { network } = useServices();
  const { apiClient, uploadQueue, localReportStore } = useUserSession();
  const isOnline = useIsOnline();

  useEffect(
    () =>
      network.addListener((isReachable) => {
        if (isReachable !== null) onlineManager.setOnline(isReachable);
      }),
    [network]
  );

  // NetInfo can report a false "offline". Any response of the API marks the app online again.
  useQuery({
    queryKey: queryKeys.health,
    queryFn: ({ signal }) => checkHealth(apiClient, signal),
    enabled: !isOnline,
    staleTime: 0,
    refetchInterval: HEALTH_CHECK_INTERVAL_MS,
  });

  useEffect(
    () =>
      onlineManager.subscribe((isReachable) => {
        if (isReachable) void uploadQueue.processUploadQueue();
      }),
    [uploadQueue]
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState !== 'background');
      // Retries a failed autosave: the user may have left to free some storage.
      void localReportStore.saveChanges();
      if (appState === 'active') void uploadQueue.processUploadQueue();
    });
    return () => subscription.remove();
  }, [localReportStore, uploadQueue]);
}
