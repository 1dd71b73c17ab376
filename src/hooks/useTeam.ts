import { useMutation, useQuery } from '@tanstack/react-query';

import { useAccount } from '../contexts/AccountContext';
import { useTranslation } from '../contexts/LanguageContext';
import { useUserSession } from '../contexts/SessionContext';
import { queryKeys } from '../services/queryKeys';
import {
  cancelInvitation,
  createInvitation,
  fetchTeam,
  removeMember,
  transferManagement,
} from '../services/teamService';

const CHANGE_REQUESTS = { cancelInvitation, removeMember, transferManagement };

export interface TeamChange {
  type: keyof typeof CHANGE_REQUESTS;
  /** The id of the invitation or the membership. */
  targetId: string;
  targetName: string;
}

export function useTeam() {
  const { apiClient } = useUserSession();
  const workspaceId = useAccount().workspace.id;
  return useQuery({
    queryKey: queryKeys.team(workspaceId),
    queryFn: () => fetchTeam(apiClient, workspaceId),
    // An accepted invitation sends no event.
    refetchOnMount: 'always',
  });
}

export function useInviteMember() {
  const { language } = useTranslation();
  const { apiClient, queryClient } = useUserSession();
  const workspaceId = useAccount().workspace.id;
  return useMutation({
    mutationFn: (email: string) => createInvitation(apiClient, workspaceId, { email, language }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: queryKeys.team(workspaceId) }),
  });
}

/** `onApplied` runs before the refetch, which after a transfer unmounts the Team screen. */
export function useChangeTeam(onApplied: (change: TeamChange) => void) {
  const { apiClient, queryClient } = useUserSession();
  const { workspace, switchWorkspace } = useAccount();
  return useMutation({
    mutationFn: ({ type, targetId }: TeamChange) =>
      CHANGE_REQUESTS[type](apiClient, workspace.id, targetId),
    onSuccess: (_data, change) => onApplied(change),
    onSettled: (_data, _error, { type }) => {
      if (type !== 'transferManagement') {
        return queryClient.invalidateQueries({ queryKey: queryKeys.team(workspace.id) });
      }
      // Otherwise the former manager's new, empty workspace would become the active one.
      switchWorkspace(workspace.id);
      return queryClient.invalidateQueries({ queryKey: queryKeys.account });
    },
  });
}
