import { readData, type ApiClient } from './apiClient';
import type { AccountResponse } from '../types/api';
import { isApiError, NetworkError } from '../utils/apiError';

export function fetchAccount(apiClient: ApiClient): Promise<AccountResponse> {
  return readData(apiClient.GET('/account'));
}

export function updateProfile(
  apiClient: ApiClient,
  profile: Pick<AccountResponse, 'displayName'>
): Promise<AccountResponse> {
  return readData(apiClient.PATCH('/account', { body: profile }));
}

export async function setPassword(apiClient: ApiClient, password: string): Promise<void> {
  await apiClient.PUT('/account/password', { body: { password } });
}

function isSessionRevoked(apiClient: ApiClient): Promise<boolean> {
  return fetchAccount(apiClient).then(
    () => false,
    (error) => isApiError(error, 'unauthorized')
  );
}

/** If the response is lost, a session that was valid just before and is revoked now confirms it. */
export async function deleteAccount(apiClient: ApiClient): Promise<void> {
  await fetchAccount(apiClient);
  try {
    await apiClient.DELETE('/account');
  } catch (error) {
    const isDeleted = error instanceof NetworkError && (await isSessionRevoked(apiClient));
    if (!isDeleted) throw error;
  }
}
