import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useAccount } from '../contexts/AccountContext';
import { useTranslation } from '../contexts/LanguageContext';
import { useServices } from '../contexts/ServicesContext';
import { useUserSession } from '../contexts/SessionContext';
import { createLocalSnapshot, downloadSnapshot } from '../services/linkedReportService';
import { confirmReport } from '../services/reportConfirmation';
import { fetchReportDetail } from '../services/reportService';
import { getClientsQueryOptions } from '../services/workspaceQueries';
import type { Signature } from '../types/api';
import type { DraftReport } from '../types/localReport';
import { getCurrentClient } from '../utils/clientBook';
import {
  createDraft,
  createLinkedDraft,
  type DraftContext,
  type DraftSetup,
} from '../utils/reportCreation';

function useAddDraft<Variables>(
  buildDraft: (variables: Variables, context: DraftContext) => DraftReport | Promise<DraftReport>
) {
  const { localReportStore } = useUserSession();
  const { account, workspace } = useAccount();
  return useMutation({
    mutationFn: async (variables: Variables) => {
      const draft = await buildDraft(variables, {
        workspaceId: workspace.id,
        authorName: account.displayName,
        createdAt: new Date().toISOString(),
        createId: randomUUID,
      });
      await localReportStore.addDraft(draft);
      return draft;
    },
  });
}

/** Resolves with the new draft. `zoneNames` come from a template or from another report. */
export function useCreateDraft() {
  return useAddDraft<DraftSetup>(createDraft);
}

/**
 * Takes a signed report's id and resolves with its move-out or return draft. Downloading the
 * earlier photos needs a connection, unless that report is still on the phone.
 */
export function useCreateLinkedDraft() {
  const { photoFileStore } = useServices();
  const { apiClient, localReportStore, queryClient } = useUserSession();
  return useAddDraft(async (linkedReportId: string, context) => {
    const localReport = localReportStore.getReport(linkedReportId);
    if (localReport && localReport.status !== 'draft') {
      const { client, workspaceId } = localReport;
      return createLinkedDraft(createLocalSnapshot(localReport), client, {
        ...context,
        workspaceId,
      });
    }
    // A cached report's media links may have expired.
    const report = await fetchReportDetail(apiClient, {
      id: linkedReportId,
      workspaceId: context.workspaceId,
    });
    const snapshot = await downloadSnapshot(photoFileStore, report, randomUUID);
    const clients = await queryClient.query(getClientsQueryOptions(apiClient, context.workspaceId));
    const signedClient = { ...report.client, id: report.client.id ?? randomUUID() };
    const client = getCurrentClient(clients, signedClient, report.signedAt);
    return createLinkedDraft(snapshot, client, context);
  });
}

export function useDeleteDraft() {
  const { localReportStore } = useUserSession();
  return useMutation({ mutationFn: (reportId: string) => localReportStore.deleteDraft(reportId) });
}

/** Locks the draft and queues it. On failure it stays a draft. */
export function useConfirmReport() {
  const { photoFileStore } = useServices();
  const { localReportStore, photoImporter } = useUserSession();
  const { language } = useTranslation();
  return useMutation({
    mutationFn: ({ reportId, signature }: { reportId: string; signature: Signature }) =>
      confirmReport({ localReportStore, photoImporter, photoFileStore }, reportId, {
        signature,
        language,
        signedAt: new Date().toISOString(),
        timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
        idempotencyKey: randomUUID(),
      }),
  });
}
