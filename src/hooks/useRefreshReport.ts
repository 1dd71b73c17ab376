import { useAccount } from '../contexts/AccountContext';
import { useUserSession } from '../contexts/SessionContext';
import { queryKeys } from '../services/queryKeys';

/** Returns a function that refetches a report and its deliveries, and wakes the upload queue. */
export function useRefreshReport(reportId: string): () => Promise<void> {
  const { queryClient, uploadQueue } = useUserSession();
  const workspaceId = useAccount().workspace.id;

  return () => {
    void uploadQueue.processUploadQueue();
    return queryClient.invalidateQueries({ queryKey: queryKeys.report(workspaceId, reportId) });
  };
}
