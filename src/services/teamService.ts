import { getWorkspaceHeader, readData, type ApiClient } from './apiClient';
import type { Language, SentInvitation, TeamResponse } from '../types/api';

export function fetchTeam(apiClient: ApiClient, workspaceId: string): Promise<TeamResponse> {
  const params = { header: getWorkspaceHeader(workspaceId) };
  return readData(apiClient.GET('/team', { params }));
}

export function createInvitation(
  apiClient: ApiClient,
  workspaceId: string,
  body: { email: string; language: Language }
): Promise<SentInvitation> {
  const params = { header: getWorkspaceHeader(workspaceId) };
  return readData(apiClient.POST('/invitations', { params, body }));
}

export async function cancelInvitation(
  apiClient: ApiClient,
  workspaceId: string,
  invitationId: string
): Promise<void> {
  const params = { header: getWorkspaceHeader(workspaceId), path: { invitation_id: invitationId } };
  await apiClient.DELETE('/invitations/{invitation_id}', { params });
}

export async function removeMember(
  apiClient: ApiClient,
  workspaceId: string,
  membershipId: string
): Promise<void> {
  const params = { header: getWorkspaceHeader(workspaceId), path: { membership_id: membershipId } };
  await apiClient.DELETE('/members/{membership_id}', { params });
}

export async function transferManagement(
  apiClient: ApiClient,
  workspaceId: string,
  membershipId: string
): Promise<void> {
  const params = { header: getWorkspaceHeader(workspaceId), path: { membership_id: membershipId } };
  await apiClient.POST('/members/{membership_id}/transfer', { params });
}

/** Returns the id of the workspace that was joined. */
export async function acceptInvitation(
  apiClient: ApiClient,
  invitationId: string
): Promise<string> {
  const params = { path: { invitation_id: invitationId } };
  const result = await readData(apiClient.POST('/invitations/{invitation_id}/accept', { params }));
  return result.workspaceId;
}

export async function declineInvitation(apiClient: ApiClient, invitationId: string): Promise<void> {
  const params = { path: { invitation_id: invitationId } };
  await apiClient.POST('/invitations/{invitation_id}/decline', { params });
}
