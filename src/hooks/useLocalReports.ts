import { replaceEqualDeep } from '@tanstack/react-query';
import { useRef, useSyncExternalStore } from 'react';

import { useAccount } from '../contexts/AccountContext';
import { useUserSession } from '../contexts/SessionContext';
import type { DraftReport, LocalReport } from '../types/localReport';
import { hasItem } from '../utils/arrays';

/**
 * Selects from the user's local reports in all workspaces. `select` must return plain data: the
 * component re-renders only when the result differs deeply, and its equal parts keep their identity.
 */
export function useLocalReportsSelector<Selection>(
  select: (reports: LocalReport[]) => Selection
): Selection {
  const { localReportStore } = useUserSession();
  const selectionRef = useRef<Selection>(undefined);
  return useSyncExternalStore(localReportStore.subscribe, () => {
    const selection = replaceEqualDeep(selectionRef.current, select(localReportStore.getReports()));
    selectionRef.current = selection;
    return selection;
  });
}

/** Selects from the active workspace's local reports and those of workspaces that the user has left. */
export function useLocalReports<Selection>(
  select: (reports: LocalReport[]) => Selection
): Selection {
  const { account, workspace } = useAccount();
  const isVisible = ({ workspaceId }: LocalReport) =>
    workspaceId === workspace.id || !hasItem(account.workspaces, workspaceId);
  return useLocalReportsSelector((reports) => select(reports.filter(isVisible)));
}

/** Returns `undefined` when the report is not on the phone. */
export function useLocalReport<Selection>(
  reportId: string,
  select: (report: LocalReport) => Selection
): Selection | undefined {
  return useLocalReportsSelector((reports) => {
    const report = reports.find(({ id }) => id === reportId);
    return report && select(report);
  });
}

/** Returns `undefined` once the draft is signed or deleted. */
export function useDraft<Selection>(
  reportId: string,
  select: (draft: DraftReport) => Selection
): Selection | undefined {
  return useLocalReport(reportId, (report) =>
    report.status === 'draft' ? select(report) : undefined
  );
}

/** Counts the signed reports of all workspaces that only this phone can still send. */
export function useUnsentReportCount(): number {
  return useLocalReportsSelector(
    (reports) => reports.filter(({ status }) => status !== 'draft').length
  );
}
