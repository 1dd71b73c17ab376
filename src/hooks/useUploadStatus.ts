import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useSyncExternalStore } from 'react';

import { useLocalReportsSelector } from './useLocalReports';
import { useAccount } from '../contexts/AccountContext';
import { useUserSession } from '../contexts/SessionContext';
import { useIsOnline } from '../contexts/useIsOnline';
import type { LocalReport } from '../types/localReport';
import { copyToWorkspace } from '../utils/reportCreation';
import { getPhotos, getPhotosToUpload } from '../utils/reportPhotos';

function getUploadProgress(reports: LocalReport[]) {
  const sendingReports = reports.filter(({ status }) => status === 'sending');
  const totalPhotoCount = sendingReports.flatMap(getPhotos).length;
  return {
    sendingReportCount: sendingReports.length,
    totalPhotoCount,
    uploadedPhotoCount: totalPhotoCount - sendingReports.flatMap(getPhotosToUpload).length,
  };
}

/** The progress of all the user's signed reports on the phone, or of `reportId` alone. */
export function useUploadStatus(reportId?: string) {
  const { uploadQueue } = useUserSession();
  const isOnline = useIsOnline();
  const isQueueWaiting = useSyncExternalStore(
    uploadQueue.subscribe,
    uploadQueue.isWaitingForConnection
  );
  const progress = useLocalReportsSelector((reports) =>
    getUploadProgress(reports.filter(({ id }) => reportId === undefined || id === reportId))
  );

  return {
    ...progress,
    isWaitingForConnection: progress.sendingReportCount > 0 && (isQueueWaiting || !isOnline),
    retryReport: (failedReportId: string) => uploadQueue.retryReport(failedReportId),
  };
}

/** Replaces a failed report with a queued copy, opens the copy's workspace and resolves with its id. */
export function useSendFromOwnWorkspace() {
  const { localReportStore } = useUserSession();
  const { ownWorkspace, switchWorkspace } = useAccount();
  return useMutation({
    mutationFn: (reportId: string) =>
      localReportStore.replaceFailedReport(reportId, (report) =>
        copyToWorkspace(report, ownWorkspace.id, randomUUID)
      ),
    onSuccess: () => switchWorkspace(ownWorkspace.id),
  });
}
