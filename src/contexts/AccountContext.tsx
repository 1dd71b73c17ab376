import { noop, useQuery } from '@tanstack/react-query';
import { createContext, useMemo, useState, type PropsWithChildren } from 'react';

import { useUserSession } from './SessionContext';
import { useRequiredContext } from './useRequiredContext';
import { ACTIVE_WORKSPACE_KEY } from '../constants/storageKeys';
import { fetchAccount } from '../services/accountService';
import { queryKeys } from '../services/queryKeys';
import { REQUIRED_OFFLINE_META } from '../services/workspaceQueries';
import type { AccountResponse, WorkspaceSummary } from '../types/api';

interface Account {
  account: AccountResponse;
  /** The active workspace. It falls back to `ownWorkspace` when the user is no longer a member. */
  workspace: WorkspaceSummary;
  ownWorkspace: WorkspaceSummary;
  isManager: boolean;
  switchWorkspace: (workspaceId: string) => void;
}

const AccountContext = createContext<Account | null>(null);

export function AccountProvider({ children }: PropsWithChildren) {
  const { apiClient, userStorage, initialWorkspaceId, account: initialAccount } = useUserSession();
  const [selectedWorkspaceId, setSelectedWorkspaceId] = useState(initialWorkspaceId);
  const { data: account } = useQuery({
    queryKey: queryKeys.account,
    queryFn: () => fetchAccount(apiClient),
    initialData: initialAccount,
    initialDataUpdatedAt: 0,
    meta: REQUIRED_OFFLINE_META,
  });

  const value = useMemo<Account>(() => {
    const { workspaces } = account;
    const ownWorkspace = workspaces.find(({ role }) => role === 'owner') ?? workspaces[0];
    // An employee's reports are in the team's workspace, so a first sign-in opens that one.
    const defaultWorkspaceId = initialAccount.workspaces.find(({ role }) => role !== 'owner')?.id;
    const workspaceId = selectedWorkspaceId ?? defaultWorkspaceId;
    const workspace = workspaces.find(({ id }) => id === workspaceId) ?? ownWorkspace;
    return {
      account,
      workspace,
      ownWorkspace,
      isManager: workspace.role !== 'member',
      switchWorkspace: (nextWorkspaceId) => {
        setSelectedWorkspaceId(nextWorkspaceId);
        // If the write fails, the next launch opens the previous workspace.
        userStorage.setItem(ACTIVE_WORKSPACE_KEY, nextWorkspaceId).catch(noop);
      },
    };
  }, [account, initialAccount, selectedWorkspaceId, userStorage]);

  return <AccountContext value={value}>{children}</AccountContext>;
}

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountProvider');
}
