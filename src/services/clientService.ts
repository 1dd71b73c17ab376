import { getWorkspaceHeader, readData, type ApiClient } from './apiClient';
import type { ClientResponse } from '../types/api';
import type { ClientFormValues } from '../utils/validation';

interface ClientReference {
  id: string;
  workspaceId: string;
}

function getClientParams({ id, workspaceId }: ClientReference) {
  return { header: getWorkspaceHeader(workspaceId), path: { client_id: id } };
}

export function fetchClients(apiClient: ApiClient, workspaceId: string): Promise<ClientResponse[]> {
  const params = { header: getWorkspaceHeader(workspaceId) };
  return readData(apiClient.GET('/clients', { params }));
}

export function createClient(
  apiClient: ApiClient,
  { id, workspaceId }: ClientReference,
  values: ClientFormValues
): Promise<ClientResponse> {
  const params = { header: getWorkspaceHeader(workspaceId) };
  return readData(apiClient.POST('/clients', { params, body: { id, ...values } }));
}

export function updateClient(
  apiClient: ApiClient,
  client: ClientReference,
  values: ClientFormValues
): Promise<ClientResponse> {
  const params = getClientParams(client);
  return readData(apiClient.PUT('/clients/{client_id}', { params, body: values }));
}

export async function deleteClient(apiClient: ApiClient, client: ClientReference): Promise<void> {
  await apiClient.DELETE('/clients/{client_id}', { params: getClientParams(client) });
}
