import { useMutation } from '@tanstack/react-query';

import { useUserSession } from '../contexts/SessionContext';
import { queryKeys } from '../services/queryKeys';
import { setPassword } from '../services/settingsService';

export function useSetPassword() {
  const { apiClient, queryClient } = useUserSession();

  return useMutation({
    mutationFn: ({ password }: { password: string }) => setPassword(apiClient, password),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: queryKeys.account }),
  });
}
