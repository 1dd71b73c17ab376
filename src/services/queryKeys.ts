import type { ReportFilters } from '../utils/reportFilters';

/** Queries under `account` and `workspaces` are stored on the phone until sign-out. */
export const queryKeys = {
  health: ['health'] as const,
  cameraPermission: ['cameraPermission'] as const,
  lastReportType: ['lastReportType'] as const,
  products: ['products'] as const,
  pendingPurchases: ['pendingPurchases'] as const,
  account: ['account'] as const,
  workspaces: ['workspaces'] as const,
  workspace: (workspaceId: string) => [...queryKeys.workspaces, workspaceId] as const,
  workspaceSettings: (workspaceId: string) =>
    [...queryKeys.workspace(workspaceId), 'settings'] as const,
  team: (workspaceId: string) => [...queryKeys.workspace(workspaceId), 'team'] as const,
  plan: (workspaceId: string) => [...queryKeys.workspace(workspaceId), 'plan'] as const,
  clients: (workspaceId: string) => [...queryKeys.workspace(workspaceId), 'clients'] as const,
  reports: (workspaceId: string) => [...queryKeys.workspace(workspaceId), 'reports'] as const,
  reportAuthors: (workspaceId: string) => [...queryKeys.reports(workspaceId), 'authors'] as const,
  reportLists: (workspaceId: string) => [...queryKeys.reports(workspaceId), 'list'] as const,
  reportList: (workspaceId: string, filters: ReportFilters) =>
    [...queryKeys.reportLists(workspaceId), filters] as const,
  report: (workspaceId: string, reportId: string) =>
    [...queryKeys.reports(workspaceId), 'detail', reportId] as const,
  deliveries: (workspaceId: string, reportId: string) =>
    [...queryKeys.report(workspaceId, reportId), 'deliveries'] as const,
};
