import { useMutation } from '@tanstack/react-query';

import { useSession, useUserSession } from '../contexts/SessionContext';
import { setPassword, updateProfile } from '../services/accountService';
import { queryKeys } from '../services/queryKeys';

export function useUpdateProfile() {
  const { apiClient, queryClient } = useUserSession();
  return useMutation({
    mutationFn: (profile: { displayName: string }) => updateProfile(apiClient, profile),
    onSuccess: (account) => queryClient.setQueryData(queryKeys.account, account),
  });
}

export function useSetPassword() {
  const { apiClient, queryClient } = useUserSession();
  return useMutation({
    mutationFn: ({ password }: { password: string }) => setPassword(apiClient, password),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: queryKeys.account }),
  });
}

/** Deletes the account on the server, signs out, and erases that user's data from the phone. */
export function useDeleteAccount() {
  const { deleteAccount } = useSession();
  const userSession = useUserSession();
  return useMutation({ mutationFn: () => deleteAccount(userSession) });
}
