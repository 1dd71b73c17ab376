import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, waitFor } from '@testing-library/react-native';
import { useEffect, type ReactNode } from 'react';

import { buildAccount } from './apiBuilders';
import { FakeApi, type ApiRoutes } from './fakeApi';
import { createFakeServices, type FakeServices } from './fakeServices';
import { FakeWebSocket } from './fakeWebSocket';
import { storeLocalReports, TOKEN } from './phoneState';
import { AppProviders } from '../src/components/common/AppProviders';
import { useSession } from '../src/contexts/SessionContext';
import { saveStoredSession } from '../src/services/storedSession';
import type { AccountResponse, Language } from '../src/types/api';
import type { LocalReport } from '../src/types/localReport';

export interface RenderOptions {
  /** `null` starts signed out. The active workspace is the first one that the user does not own, if any. */
  account?: AccountResponse | null;
  localReports?: LocalReport[];
  routes?: ApiRoutes;
  services?: FakeServices;
  language?: Language;
  isOffline?: boolean;
}

/**
 * Renders `element` inside the app's real providers, store, queue and API client, once the session
 * is restored. AsyncStorage persists within a test, so rendering again after `unmount` is a restart.
 */
export async function renderWithProviders(element: ReactNode, options: RenderOptions = {}) {
  const { account = buildAccount(), localReports = [], services = createFakeServices() } = options;
  const api = new FakeApi();
  api.setRoutes({ ...(account && { 'GET /account': account }), ...options.routes });
  api.isOffline = options.isOffline ?? false;
  globalThis.fetch = api.fetch as typeof fetch;

  if (account) {
    const stores = { ...services, storage: AsyncStorage };
    await saveStoredSession(stores, { token: TOKEN, account });
    await storeLocalReports(stores, localReports, account.id);
  }

  let latestSession: ReturnType<typeof useSession>;
  function SessionGate() {
    const session = useSession();
    useEffect(() => {
      latestSession = session;
    });
    return session.status === (account ? 'signedIn' : 'signedOut') ? element : null;
  }

  const { unmount } = await render(
    <AppProviders services={services} initialLanguage={options.language ?? 'en'}>
      <SessionGate />
    </AppProviders>
  );
  await waitFor(() => expect(latestSession.status).not.toBe('loading'));

  const getLocalReports = () => latestSession.userSession?.localReportStore.getReports() ?? [];
  return {
    api,
    services,
    unmount,
    getSessionStatus: () => latestSession.status,
    getLocalReports,
    getLocalReport: (reportId: string) => getLocalReports().find(({ id }) => id === reportId),
    emitReportsChanged: () => act(() => FakeWebSocket.getLatest().emitReportsChanged()),
    setOnline: (isOnline: boolean) =>
      act(() => {
        api.isOffline = !isOnline;
        services.network.emitChange(isOnline);
      }),
  };
}

export async function renderHookWithProviders<Result>(
  useHook: () => Result,
  options?: RenderOptions
) {
  const results: Result[] = [];
  function HookHost() {
    const result = useHook();
    useEffect(() => {
      results.push(result);
    });
    return null;
  }
  const rendered = await renderWithProviders(<HookHost />, options);
  return { ...rendered, results, getResult: () => results[results.length - 1] };
}
