import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useAccount } from '../contexts/AccountContext';
import { useUserSession } from '../contexts/SessionContext';
import { createClient, deleteClient, updateClient } from '../services/clientService';
import { queryKeys } from '../services/queryKeys';
import type { ClientResponse } from '../types/api';
import { removeItem } from '../utils/arrays';
import { setClient } from '../utils/draftEdits';
import type { ClientFormValues } from '../utils/validation';

/** Updates the client with `existingClientId`, or creates one when it is undefined. */
export function useSaveClient(existingClientId?: string) {
  const { apiClient, queryClient, localReportStore } = useUserSession();
  const workspaceId = useAccount().workspace.id;
  const [id] = useState(() => existingClientId ?? randomUUID());
  const saveClient = existingClientId ? updateClient : createClient;

  return useMutation({
    mutationFn: (values: ClientFormValues) => saveClient(apiClient, { id, workspaceId }, values),
    onSuccess: (savedClient) => {
      queryClient.setQueryData<ClientResponse[]>(queryKeys.clients(workspaceId), (clients = []) => [
        savedClient,
        ...removeItem(clients, id),
      ]);
      // A draft holds a copy of its client, and must not be sent to an address just corrected.
      for (const report of localReportStore.getReports()) {
        if (report.status === 'draft' && report.client.id === id) {
          localReportStore.updateDraft(report.id, (draft) => setClient(draft, savedClient));
        }
      }
    },
    // After `client_exists`, the refetch brings the client that a colleague has added.
    onSettled: () =>
      void queryClient.invalidateQueries({ queryKey: queryKeys.clients(workspaceId) }),
  });
}

export function useDeleteClient(id: string) {
  const { apiClient, queryClient } = useUserSession();
  const workspaceId = useAccount().workspace.id;

  return useMutation({
    mutationFn: () => deleteClient(apiClient, { id, workspaceId }),
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: queryKeys.clients(workspaceId) });
    },
  });
}
