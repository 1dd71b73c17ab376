import { act, waitFor } from '@testing-library/react-native';

import { useCreditBalance, useCreditCheck } from './useCreditBalance';
import {
  buildPlanStatus,
  buildSignedReport,
  neverRespond,
  renderHookWithProviders,
  type RenderOptions,
} from '../../test-support';

async function renderWithBalance(options: RenderOptions) {
  const rendered = await renderHookWithProviders(
    () => ({ balance: useCreditBalance(), checkCredit: useCreditCheck() }),
    options
  );
  await waitFor(() => expect(rendered.getResult().balance).toBeDefined());
  return { ...rendered, checkCredit: () => act(() => rendered.getResult().checkCredit()) };
}

it('passes on a cached credit without waiting for the server', async () => {
  const { api, checkCredit } = await renderWithBalance({});
  api.setRoutes({ 'GET /plan': neverRespond });

  expect(await checkCredit()).toBe(true);
});

it('fails offline when a queued report holds the last credit', async () => {
  const { setOnline, checkCredit } = await renderWithBalance({
    localReports: [buildSignedReport()],
  });
  await setOnline(false);

  expect(await checkCredit()).toBe(false);
});

it('passes when the period has rolled over since the balance was cached', async () => {
  const { api, checkCredit } = await renderWithBalance({
    routes: { 'GET /plan': buildPlanStatus({ remainingCreditCount: 0 }) },
  });
  api.setRoutes({ 'GET /plan': buildPlanStatus({ remainingCreditCount: 20 }) });

  expect(await checkCredit()).toBe(true);
});
