import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount } from './AccountContext';
import { useServices } from './ServicesContext';
import { useUserSession } from './SessionContext';
import { useIsOnline } from './useIsOnline';
import { queryKeys } from '../services/queryKeys';
import { subscribeToReportEvents } from '../services/reportEvents';
import {
  getClientsQueryOptions,
  getPlanQueryOptions,
  invalidateReportData,
} from '../services/workspaceQueries';

/** Keeps the active workspace's cached data current, whichever screen is open. */
export function useWorkspaceSync(): void {
  const { apiUrl } = useServices();
  const { token, apiClient, queryClient, uploadQueue } = useUserSession();
  const workspaceId = useAccount().workspace.id;
  const isOnline = useIsOnline();

  // Setup needs the client book and the credits offline, before any screen has requested them.
  useQuery({ ...getClientsQueryOptions(apiClient, workspaceId), notifyOnChangeProps: [] });
  const chargedReportIds = useQuery(getPlanQueryOptions(apiClient, workspaceId)).data
    ?.chargedReportIds;

  // A manager can send a report that failed for lack of credit, which leaves its local copy behind.
  useEffect(() => {
    if (chargedReportIds) uploadQueue.markReportsSent(chargedReportIds);
  }, [chargedReportIds, uploadQueue]);

  // A socket can die silently with its network, so each reconnection opens a new one.
  useEffect(() => {
    if (!isOnline) return;
    return subscribeToReportEvents({
      apiUrl,
      token,
      workspaceId,
      onReportsChanged: () => invalidateReportData(queryClient, workspaceId),
      onDisconnect: () => queryClient.invalidateQueries({ queryKey: queryKeys.account }),
    });
  }, [apiUrl, token, workspaceId, queryClient, isOnline]);
}
