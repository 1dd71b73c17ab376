import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useLocalReportsSelector } from './useLocalReports';
import { useAccount } from '../contexts/AccountContext';
import { useApiClient } from '../contexts/SessionContext';
import { getClientsQueryOptions } from '../services/workspaceQueries';
import type { ClientResponse } from '../types/api';
import { mergeClientBook } from '../utils/clientBook';
import { matchesSearch } from '../utils/text';

/** The cached book and the clients of local reports that match `searchText`, recent first. */
export function useClients(searchText = '') {
  const apiClient = useApiClient();
  const { workspace } = useAccount();
  const localClients = useLocalReportsSelector((reports) =>
    reports
      .filter(({ workspaceId }) => workspaceId === workspace.id)
      .map(({ client, createdAt }) => ({ client, createdAt }))
  );
  const selectClients = useCallback(
    (clients: ClientResponse[]) =>
      mergeClientBook(clients, localClients).filter(({ name, email, phone }) =>
        matchesSearch(searchText, [name, email, phone])
      ),
    [localClients, searchText]
  );
  return useQuery({ ...getClientsQueryOptions(apiClient, workspace.id), select: selectClients });
}
