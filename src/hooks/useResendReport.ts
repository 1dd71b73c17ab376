import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { useAccount } from '../contexts/AccountContext';
import { useUserSession } from '../contexts/SessionContext';
import { sendReport } from '../services/reportService';
import { invalidateReportData } from '../services/workspaceQueries';

/** Resends a report that the server has. With `clientEmail`, only that corrected address is mailed. */
export function useResendReport(reportId: string) {
  const { apiClient, queryClient } = useUserSession();
  const workspaceId = useAccount().workspace.id;
  // A retry after a lost response reuses the key, so that nobody gets the report twice.
  const unconfirmedRequestRef = useRef<{ idempotencyKey: string; clientEmail?: string }>(null);

  return useMutation({
    mutationFn: async ({ clientEmail }: { clientEmail?: string }) => {
      const previousRequest = unconfirmedRequestRef.current;
      const isRetry = previousRequest !== null && previousRequest.clientEmail === clientEmail;
      const request = isRetry ? previousRequest : { idempotencyKey: randomUUID(), clientEmail };
      unconfirmedRequestRef.current = request;
      await sendReport(apiClient, { id: reportId, workspaceId }, request);
      unconfirmedRequestRef.current = null;
    },
    onSuccess: () => void invalidateReportData(queryClient, workspaceId),
  });
}
