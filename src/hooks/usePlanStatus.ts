import { useQuery } from '@tanstack/react-query';

import { useAccount } from '../contexts/AccountContext';
import { useApiClient } from '../contexts/SessionContext';
import { getPlanQueryOptions } from '../services/workspaceQueries';

export function usePlanStatus() {
  const apiClient = useApiClient();
  const { workspace } = useAccount();
  // A renewal or a lapse sends no event, so each screen that shows the plan refreshes it.
  return useQuery({ ...getPlanQueryOptions(apiClient, workspace.id), refetchOnMount: 'always' });
}
