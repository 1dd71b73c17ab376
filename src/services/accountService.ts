import { readData, type ApiClient } from './apiClient';
import type { AccountResponse } from '../types/api';

export function fetchAccount(apiClient: ApiClient): Promise<AccountResponse> {
  return readData(apiClient.GET('/account'));
}

export function updateProfile(
  apiClient: ApiClient,
  profile: Pick<AccountResponse, 'displayName'>
): Promise<AccountResponse> {
  return readData(apiClient.PATCH('/account', { body: profile }));
}

export async function deleteAccount(apiClient: ApiClient): Promise<void> {
  await apiClient.DELETE('/account');
}
