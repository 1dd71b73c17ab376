import { useMutation } from '@tanstack/react-query';

import { useErrorToast } from './useErrorToast';
import { useReportDetail } from './useReportDetail';
import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { useApiClient } from '../contexts/SessionContext';
import { fetchMediaLink } from '../services/mediaService';

export function useSharePdf(reportId: string) {
  const { pdfSharing } = useServices();
  const apiClient = useApiClient();
  const workspaceId = useAccount().workspace.id;
  const report = useReportDetail(reportId).data;
  const sharing = useMutation({
    mutationFn: async ({ key, fileName }: { key: string; fileName: string }) => {
      const { url } = await fetchMediaLink(apiClient, workspaceId, key);
      await pdfSharing.sharePdf(url, fileName);
    },
    onError: useErrorToast(),
  });

  function sharePdf() {
    if (report?.pdfKey) sharing.mutate({ key: report.pdfKey, fileName: report.pdfFileName });
  }

  return { sharePdf, hasPdf: Boolean(report?.pdfKey), isSharing: sharing.isPending };
}
