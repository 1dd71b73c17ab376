import { readData, type ApiClient } from './apiClient';
import type { Language } from '../types/api';

export type Credentials = { email: string; code: string } | { email: string; password: string };

export async function requestCode(
  apiClient: ApiClient,
  email: string,
  language: Language
): Promise<void> {
  await apiClient.POST('/auth/code', { body: { email, language } });
}

/** Returns the session token. */
export async function verifyCredentials(
  apiClient: ApiClient,
  credentials: Credentials
): Promise<string> {
  const { token } = await readData(apiClient.POST('/auth/verify', { body: credentials }));
  return token;
}

export async function revokeToken(apiClient: ApiClient): Promise<void> {
  await apiClient.POST('/auth/signout');
}
