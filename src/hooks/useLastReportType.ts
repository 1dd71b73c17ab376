import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { LAST_REPORT_TYPE_KEY } from '../constants/storageKeys';
import { useUserSession } from '../contexts/SessionContext';
import { queryKeys } from '../services/queryKeys';
import type { ReportType } from '../types/api';
import { reportTypeSchema } from '../utils/captureSchemas';

/** `lastReportType` is `undefined` until it has been read from storage. */
export function useLastReportType() {
  const { userStorage } = useUserSession();
  const queryClient = useQueryClient();
  const storedTypeQuery = useQuery({
    queryKey: queryKeys.lastReportType,
    queryFn: () => userStorage.getItem(LAST_REPORT_TYPE_KEY),
  });
  const { mutate: saveLastReportType } = useMutation({
    mutationFn: (type: ReportType) => userStorage.setItem(LAST_REPORT_TYPE_KEY, type),
    onSuccess: (_, type) => queryClient.setQueryData(queryKeys.lastReportType, type),
  });

  const lastReportType = storedTypeQuery.isPending
    ? undefined
    : reportTypeSchema.catch('vehicle').parse(storedTypeQuery.data);
  return { lastReportType, saveLastReportType };
}
