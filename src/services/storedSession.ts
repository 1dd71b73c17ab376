import type { KeyValueStorage } from './storage';
import { SESSION_ACCOUNT_KEY } from '../constants/storageKeys';
import type { AccountResponse } from '../types/api';
import type { TokenStore } from '../types/appServices';

export interface StoredSession {
  token: string;
  /** The account as of sign-in; the query cache holds later changes. */
  account: AccountResponse;
}

interface SessionStores {
  storage: KeyValueStorage;
  tokenStore: TokenStore;
}

export async function loadStoredSession({
  storage,
  tokenStore,
}: SessionStores): Promise<StoredSession | null> {
  const storedAccount = await storage.getItem(SESSION_ACCOUNT_KEY);
  if (storedAccount === null) {
    // The iOS keychain survives a reinstall, while AsyncStorage does not.
    await tokenStore.clearToken();
    return null;
  }
  const token = await tokenStore.getToken();
  return token === null ? null : { token, account: JSON.parse(storedAccount) };
}

/** Writes the account last, so that an interruption never pairs a token with another user's account. */
export async function saveStoredSession(
  { storage, tokenStore }: SessionStores,
  { token, account }: StoredSession
): Promise<void> {
  await storage.removeItem(SESSION_ACCOUNT_KEY);
  await tokenStore.setToken(token);
  await storage.setItem(SESSION_ACCOUNT_KEY, JSON.stringify(account));
}

export async function clearStoredSession({ storage, tokenStore }: SessionStores): Promise<void> {
  await Promise.all([storage.removeItem(SESSION_ACCOUNT_KEY), tokenStore.clearToken()]);
}
