import { tokenStore } from './tokenStore';

jest.mock('expo-secure-store', () => {
  const values = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => values.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void values.set(key, value),
    deleteItemAsync: async (key: string) => void values.delete(key),
  };
});

it('returns the stored token', async () => {
  await tokenStore.setToken('session-token');

  expect(await tokenStore.getToken()).toBe('session-token');
});

it('returns null after clearToken', async () => {
  await tokenStore.setToken('session-token');

  await tokenStore.clearToken();

  expect(await tokenStore.getToken()).toBeNull();
});
