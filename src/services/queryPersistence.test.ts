import { queryKeys } from './queryKeys';
import { getClientsQueryOptions, getPlanQueryOptions } from './workspaceQueries';
import {
  buildClient,
  buildReportDetail,
  USER_ID,
  WORKSPACE_ID,
} from '../../test-support/apiBuilders';
import { advanceTime, createPhone, type FakePhone } from '../../test-support/fakePhone';
import { MAX_QUERY_CACHE_BYTES } from '../constants/limits';
import { getUserKeyPrefix, QUERY_CACHE_KEY } from '../constants/storageKeys';
import type { ClientResponse } from '../types/api';

const THROTTLE_MS = 2000;
const STORAGE_KEY = getUserKeyPrefix(USER_ID) + QUERY_CACHE_KEY;

async function launchWithClients(clients: ClientResponse[]) {
  const phone = createPhone();
  phone.api.setRoutes({ 'GET /clients': clients });
  await phone.launchSignedIn();
  const { apiClient, queryClient } = phone.session;
  await queryClient.query(getClientsQueryOptions(apiClient, WORKSPACE_ID));
  await queryClient.query(getPlanQueryOptions(apiClient, WORKSPACE_ID));
  await advanceTime(THROTTLE_MS);
  return phone;
}

function getCachedClients({ session }: FakePhone) {
  return session.queryClient.getQueryData<ClientResponse[]>(queryKeys.clients(WORKSPACE_ID));
}

async function cacheLargeReports({ session }: FakePhone) {
  for (let index = 0; index < 300; index++) {
    const report = buildReportDetail({ generalComment: '汽'.repeat(5000) });
    session.queryClient.setQueryData(queryKeys.report(WORKSPACE_ID, report.id), report);
  }
  await advanceTime(THROTTLE_MS);
}

it('restores the cache however long the app was closed', async () => {
  const phone = await launchWithClients([buildClient()]);
  phone.killApp();

  jest.setSystemTime(new Date('2099-01-01T00:00:00Z'));
  await phone.launchApp();

  expect(getCachedClients(phone)).toEqual([buildClient()]);
});

it('keeps data whose last refetch failed', async () => {
  const phone = await launchWithClients([buildClient()]);
  phone.api.isOffline = true;
  await phone.session.queryClient.refetchQueries();
  await advanceTime(THROTTLE_MS);

  await phone.restartApp();

  expect(getCachedClients(phone)).toEqual([buildClient()]);
});

it('stores at most MAX_QUERY_CACHE_BYTES', async () => {
  const phone = await launchWithClients([buildClient()]);

  await cacheLargeReports(phone);

  const byteCount = Buffer.byteLength(phone.storage.items.get(STORAGE_KEY)!);
  expect(byteCount).toBeGreaterThan(MAX_QUERY_CACHE_BYTES * 0.9);
  expect(byteCount).toBeLessThanOrEqual(MAX_QUERY_CACHE_BYTES);
});

it('drops report details before the client book', async () => {
  const clients = Array(1000).fill(buildClient());
  const phone = await launchWithClients(clients);
  await cacheLargeReports(phone);

  await phone.restartApp();

  expect(getCachedClients(phone)).toHaveLength(clients.length);
});

it('keeps the credits and the recent clients when the book exceeds the limit', async () => {
  const recentClient = buildClient({ id: 'recent', lastReportAt: '2027-01-08T09:00:00.000Z' });
  const phone = await launchWithClients([...Array(10_000).fill(buildClient()), recentClient]);

  await phone.restartApp();

  expect(getCachedClients(phone)?.[0]).toEqual(recentClient);
  expect(phone.session.queryClient.getQueryData(queryKeys.plan(WORKSPACE_ID))).toBeDefined();
});
