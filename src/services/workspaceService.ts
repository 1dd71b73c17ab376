import { getWorkspaceHeader, readData, type ApiClient } from './apiClient';
import type { ClientResponse, PlanStatus } from '../types/api';

export function fetchPlanStatus(
  apiClient: ApiClient,
  workspaceId: string,
  signal?: AbortSignal
): Promise<PlanStatus> {
  const params = { header: getWorkspaceHeader(workspaceId) };
  return readData(apiClient.GET('/plan', { params, signal }));
}

export function fetchClients(apiClient: ApiClient, workspaceId: string): Promise<ClientResponse[]> {
  const params = { header: getWorkspaceHeader(workspaceId) };
  return readData(apiClient.GET('/clients', { params }));
}
