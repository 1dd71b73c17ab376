import { type ApiClient, getWorkspaceHeader, readData } from './apiClient';
import type { PlanStatus, WorkspaceResponse } from '../types/api';

type WorkspaceUpdate = Partial<Pick<WorkspaceResponse, 'name' | 'address' | 'extraAddresses'>>;

export function fetchWorkspace(
  apiClient: ApiClient,
  workspaceId: string
): Promise<WorkspaceResponse> {
  const params = { header: getWorkspaceHeader(workspaceId) };
  return readData(apiClient.GET('/workspace', { params }));
}

export function updateWorkspace(
  apiClient: ApiClient,
  workspaceId: string,
  update: WorkspaceUpdate
): Promise<WorkspaceResponse> {
  const params = { header: getWorkspaceHeader(workspaceId) };
  return readData(apiClient.PATCH('/workspace', { params, body: update }));
}

export function uploadLogo(
  apiClient: ApiClient,
  workspaceId: string,
  logo: Blob
): Promise<{ logoKey: string }> {
  const params = { header: getWorkspaceHeader(workspaceId) };
  const formData = new FormData();
  formData.append('file', logo);
  // The generated types describe a binary part as a string, so bodySerializer supplies the file.
  return readData(
    apiClient.PUT('/workspace/logo', { params, body: { file: '' }, bodySerializer: () => formData })
  );
}

export async function deleteLogo(
  apiClient: ApiClient,
  workspaceId: string
): Promise<{ logoKey: null }> {
  const params = { header: getWorkspaceHeader(workspaceId) };
  await apiClient.DELETE('/workspace/logo', { params });
  return { logoKey: null };
}

/** PATCH replaces the whole list, so `editAddresses` receives the server's, not a cached one. */
export async function editExtraAddresses(
  apiClient: ApiClient,
  workspaceId: string,
  editAddresses: (addresses: string[]) => string[]
): Promise<WorkspaceResponse> {
  const { extraAddresses } = await fetchWorkspace(apiClient, workspaceId);
  return updateWorkspace(apiClient, workspaceId, { extraAddresses: editAddresses(extraAddresses) });
}

export function fetchPlanStatus(
  apiClient: ApiClient,
  workspaceId: string,
  signal?: AbortSignal
): Promise<PlanStatus> {
  const params = { header: getWorkspaceHeader(workspaceId) };
  return readData(apiClient.GET('/plan', { params, signal }));
}
