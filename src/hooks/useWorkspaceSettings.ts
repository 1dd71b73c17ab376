import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAccount } from '../contexts/AccountContext';
import { useApiClient } from '../contexts/SessionContext';
import type { ApiClient } from '../services/apiClient';
import { fetchMediaLink } from '../services/mediaService';
import { queryKeys } from '../services/queryKeys';
import {
  deleteLogo,
  editExtraAddresses,
  fetchWorkspace,
  updateWorkspace,
  uploadLogo,
} from '../services/workspaceService';
import type { WorkspaceResponse } from '../types/api';

export function useWorkspaceSettings() {
  const apiClient = useApiClient();
  const { workspace } = useAccount();

  return useQuery({
    queryKey: queryKeys.workspaceSettings(workspace.id),
    queryFn: () => fetchWorkspace(apiClient, workspace.id),
  });
}

export function useLogoLink(logoKey: string) {
  const apiClient = useApiClient();
  const { workspace } = useAccount();

  return useQuery({
    queryKey: [...queryKeys.workspaceSettings(workspace.id), 'logo', logoKey],
    queryFn: () => fetchMediaLink(apiClient, workspace.id, logoKey),
  });
}

/** Merges the fields that `sendChange` resolves with into the cached settings. */
function useSettingsMutation<Variables = void>(
  sendChange: (
    apiClient: ApiClient,
    workspaceId: string,
    variables: Variables
  ) => Promise<Partial<WorkspaceResponse>>
) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const { workspace } = useAccount();
  const queryKey = queryKeys.workspaceSettings(workspace.id);

  return useMutation({
    // Mutations of one scope run in order, so a slow response cannot revert a later change.
    scope: { id: 'workspaceSettings' },
    mutationFn: (variables: Variables) => sendChange(apiClient, workspace.id, variables),
    onSuccess: async (changes) => {
      // Returning from the photo picker starts a refetch, whose response may predate the change.
      await queryClient.cancelQueries({ queryKey, exact: true });
      queryClient.setQueryData<WorkspaceResponse>(
        queryKey,
        (settings) => settings && { ...settings, ...changes }
      );
      // The drawer menu reads the workspace's name from the account.
      void queryClient.invalidateQueries({ queryKey: queryKeys.account });
    },
  });
}

export function useUpdateWorkspace() {
  return useSettingsMutation(updateWorkspace);
}

export function useUploadLogo() {
  return useSettingsMutation(uploadLogo);
}

export function useDeleteLogo() {
  return useSettingsMutation(deleteLogo);
}

export function useAddExtraAddress() {
  return useSettingsMutation((apiClient, workspaceId, address: string) =>
    editExtraAddresses(apiClient, workspaceId, (addresses) => [...addresses, address])
  );
}

export function useRemoveExtraAddress() {
  return useSettingsMutation((apiClient, workspaceId, address: string) =>
    editExtraAddresses(apiClient, workspaceId, (addresses) =>
      addresses.filter((otherAddress) => otherAddress !== address)
    )
  );
}
