import { act, screen, waitFor } from '@testing-library/react-native';

import { usePendingPurchases, usePendingPurchasesQuery } from './usePendingPurchases';
import { useBuyProduct } from './usePurchases';
import {
  buildAccount,
  buildWorkspace,
  createErrorResponse,
  createFakeServices,
  neverRespond,
  renderHookWithProviders,
  type RenderOptions,
} from '../../test-support';
import { buildTransaction, createMockBilling, PRO_STATUS } from '../../test-support/planBuilders';

const CONFIRMATION = 'Your purchase is confirmed.';

function usePurchaseFlow() {
  usePendingPurchases();
  return { purchase: useBuyProduct(), pendingPurchases: usePendingPurchasesQuery().data };
}

function launchApp(options: RenderOptions = {}, billing = createMockBilling()) {
  return renderHookWithProviders(usePurchaseFlow, {
    services: { ...createFakeServices(), billing },
    routes: { 'POST /entitlements': PRO_STATUS },
    ...options,
  });
}

async function buyWhileServerIsUnreachable() {
  const app = await launchApp({ isOffline: true });
  await act(() => app.getResult().purchase.mutateAsync('pro'));
  return app;
}

it('submits a lost purchase at the next launch and then removes it', async () => {
  await (await buyWhileServerIsUnreachable()).unmount();

  const { api, getResult } = await launchApp();

  await waitFor(() => expect(getResult().pendingPurchases).toEqual([]));
  expect(api.getRequests('POST /entitlements')).toMatchObject([{ body: buildTransaction('pro') }]);
});

it('submits a lost purchase on reconnect', async () => {
  const { setOnline } = await buyWhileServerIsUnreachable();

  await setOnline(true);

  expect(await screen.findByText(CONFIRMATION)).toBeOnTheScreen();
});

it.each([
  [503, 'store_unavailable', 1],
  [422, 'invalid_transaction', 0],
] as const)('after %i %s keeps %i pending purchase', async (status, code, expectedCount) => {
  await (await buyWhileServerIsUnreachable()).unmount();

  const routes = { 'POST /entitlements': () => createErrorResponse(status, code) };
  const { getResult } = await launchApp({ routes });

  await waitFor(() => expect(getResult().pendingPurchases).toHaveLength(expectedCount));
});

it('recovers a purchase that completed after the app was killed', async () => {
  const billing = createMockBilling();
  billing.buy.mockImplementation(neverRespond);
  billing.getEntitlements.mockResolvedValue([buildTransaction('pro')]);
  const killedApp = await launchApp({}, billing);
  await act(() => killedApp.getResult().purchase.mutate('pro'));
  await waitFor(() => expect(billing.buy).toHaveBeenCalled());
  await killedApp.unmount();

  await launchApp({}, billing);

  expect(await screen.findByText(CONFIRMATION)).toBeOnTheScreen();
});

it('does not submit the purchase of another user', async () => {
  await (await buyWhileServerIsUnreachable()).unmount();

  const { api, getResult } = await launchApp({ account: buildAccount({ id: 'user-2' }) });

  await waitFor(() => expect(getResult().pendingPurchases).toEqual([]));
  expect(api.getRequests('POST /entitlements')).toEqual([]);
});

it("submits to the buyer's own workspace after a transfer of management", async () => {
  await (await buyWhileServerIsUnreachable()).unmount();
  const workspaces = [buildWorkspace({ role: 'member' }), buildWorkspace({ id: 'own-workspace' })];

  const { api } = await launchApp({ account: buildAccount({ workspaces }) });

  await screen.findByText(CONFIRMATION);
  const [request] = api.getRequests('POST /entitlements');
  expect(request.headers.get('X-Workspace-Id')).toBe('own-workspace');
});
