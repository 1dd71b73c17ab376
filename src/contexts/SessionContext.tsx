import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import {
  createContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';

import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';
import { createApiClient, type ApiClient } from '../services/apiClient';
import { createQueryClient } from '../services/queryClient';
import { SessionManager, type SessionState } from '../services/sessionManager';
import type { UserSession } from '../services/userSession';

type Session = SessionState &
  Pick<SessionManager, 'signIn' | 'signOut' | 'deleteAccount'> & { apiClient: ApiClient };

const SessionContext = createContext<Session | null>(null);

export function SessionProvider({ children }: PropsWithChildren) {
  const { apiUrl, tokenStore, photoFileStore, clearFileCache } = useServices();
  const [sessionManager] = useState(
    () =>
      new SessionManager({
        apiUrl,
        tokenStore,
        photoFileStore,
        clearFileCache,
        fetch,
        storage: AsyncStorage,
        createId: randomUUID,
      })
  );
  const [signedOutClients] = useState(() => ({
    apiClient: createApiClient({ apiUrl, fetch }),
    queryClient: createQueryClient(),
  }));
  const state = useSyncExternalStore(sessionManager.subscribe, sessionManager.getState);
  const { apiClient, queryClient } = state.userSession ?? signedOutClients;

  useEffect(() => {
    void sessionManager.restoreSession();
    return () => void sessionManager.suspendSession();
  }, [sessionManager]);

  const session = useMemo<Session>(() => {
    const { signIn, signOut, deleteAccount } = sessionManager;
    return { ...state, apiClient, signIn, signOut, deleteAccount };
  }, [state, apiClient, sessionManager]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionProvider');
}

/** Sends the signed-in user's token, or none while signed out. */
export function useApiClient(): ApiClient {
  return useSession().apiClient;
}

export function useUserSession(): UserSession {
  const { status, userSession } = useSession();
  if (!userSession) throw new Error(`Session status is ${status}; expected signedIn`);
  return userSession;
}
