import { act, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { useIsOnline } from './useIsOnline';
import {
  buildDraft,
  buildSignature,
  buildSignedReport,
  FakeReportServer,
  neverRespond,
  renderHookWithProviders,
  renderWithProviders,
} from '../../test-support';
import { HEALTH_CHECK_INTERVAL_MS } from '../constants/limits';
import { useUpdateProfile } from '../hooks/useAccountMutations';
import { useConfirmReport } from '../hooks/useDraftMutations';
import { NetworkError } from '../utils/apiError';

// Shorter than the queue's own timer, so that only the event under test can resume it.
const BEFORE_HEALTH_CHECK = { timeout: HEALTH_CHECK_INTERVAL_MS / 2 };

function emitAppState(appState: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  return act(() => calls.forEach(([, listener]) => listener(appState)));
}

async function renderWithQueuedReport() {
  const server = new FakeReportServer();
  const options = { routes: server.routes, localReports: [buildSignedReport()], isOffline: true };
  return { ...(await renderWithProviders(null, options)), server };
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

it('runs the queue on reconnect', async () => {
  const { server, setOnline } = await renderWithQueuedReport();

  await setOnline(true);

  await waitFor(() => expect(server.chargedReportIds.size).toBe(1), BEFORE_HEALTH_CHECK);
});

it('runs the queue on foreground', async () => {
  const { server, api } = await renderWithQueuedReport();
  api.isOffline = false;

  await emitAppState('active');

  await waitFor(() => expect(server.chargedReportIds.size).toBe(1), BEFORE_HEALTH_CHECK);
});

it('refetches queries on reconnect', async () => {
  const { api, setOnline } = await renderWithProviders(null, { isOffline: true });

  await setOnline(true);

  await waitFor(() => expect(api.getRequests('GET /clients')).toHaveLength(1));
});

it('refetches queries on foreground', async () => {
  const { api } = await renderWithProviders(null);
  await emitAppState('background');

  await emitAppState('active');

  await waitFor(() => expect(api.getRequests('GET /clients')).toHaveLength(2));
});

it('fails a mutation offline instead of pausing it', async () => {
  const { getResult, setOnline } = await renderHookWithProviders(useUpdateProfile);
  await setOnline(false);

  await act(() => getResult().mutate({ displayName: 'Marc' }));

  await waitFor(() => expect(getResult().error).toBeInstanceOf(NetworkError));
});

describe('a false "offline" from the network monitor', () => {
  it('does not block sending', async () => {
    const server = new FakeReportServer();
    const draft = buildDraft();
    const { getResult, services } = await renderHookWithProviders(useConfirmReport, {
      routes: { ...server.routes, 'GET /health': neverRespond },
      localReports: [draft],
    });
    await act(() => services.network.emitChange(false));

    await act(() => getResult().mutate({ reportId: draft.id, signature: buildSignature() }));

    await waitFor(() => expect(server.chargedReportIds.size).toBe(1));
  });

  it('is corrected by the health check', async () => {
    const { getResult, services } = await renderHookWithProviders(useIsOnline);

    await act(() => services.network.emitChange(false));

    await waitFor(() => expect(getResult()).toBe(true), BEFORE_HEALTH_CHECK);
  });
});
