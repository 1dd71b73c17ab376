import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { queryKeys } from '../services/queryKeys';

/** The status is read again on mount and on foreground: it changes in the system settings. */
export function useCameraPermission() {
  const { cameraPermission } = useServices();
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey: queryKeys.cameraPermission,
    queryFn: () => cameraPermission.getStatus(),
    staleTime: 0,
  });

  /** Shows the system prompt if it can still be shown. Resolves to whether access is granted. */
  const requestAccess = useCallback(async () => {
    const nextStatus = await cameraPermission.requestAccess();
    // A read that started before the answer must not overwrite it.
    await queryClient.cancelQueries({ queryKey: queryKeys.cameraPermission });
    queryClient.setQueryData(queryKeys.cameraPermission, nextStatus);
    return nextStatus === 'granted';
  }, [cameraPermission, queryClient]);

  return {
    status,
    isRefused: status === 'denied' || status === 'blocked',
    requestAccess,
    openSettings: () => cameraPermission.openSettings(),
  };
}
