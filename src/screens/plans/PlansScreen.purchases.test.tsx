import { screen, waitFor } from '@testing-library/react-native';

import { PlansScreen } from './PlansScreen';
import {
  createErrorResponse,
  createFakeServices,
  neverRespond,
  renderScreen,
} from '../../../test-support';
import {
  buildTransaction,
  createMockBilling,
  ESSENTIAL_STATUS,
  PRO_STATUS,
} from '../../../test-support/planBuilders';
import { pressButton } from '../../../test-support/pressButton';
import type { RootStackParamList } from '../../types/navigation';

const PURCHASE_LABEL = 'Get Essential · €14.99 a month';

async function renderPlans(params?: RootStackParamList['Plans']) {
  const billing = createMockBilling();
  const rendered = await renderScreen('Plans', PlansScreen, {
    params,
    services: { ...createFakeServices(), billing },
    routes: { 'POST /entitlements': ESSENTIAL_STATUS },
  });
  await screen.findByRole('button', { name: /€/ });
  return { ...rendered, billing };
}

it('submits the transaction and shows the plan that the server returns', async () => {
  const { api } = await renderPlans();

  await pressButton(PURCHASE_LABEL);

  expect(await screen.findByRole('heading', { name: 'Essential' })).toBeOnTheScreen();
  expect(api.getRequests('POST /entitlements')[0].body).toEqual(buildTransaction('essential'));
});

it('returns to the screen that lacked a credit after a purchase', async () => {
  const { getRouteNames } = await renderPlans({ reason: 'insufficient_credits' });

  await pressButton(PURCHASE_LABEL);

  await waitFor(() => expect(getRouteNames()).toEqual(['History']));
});

it('preselects Team when opened from the Team screen', async () => {
  await renderPlans({ reason: 'team_plan_required' });

  expect(screen.getByRole('radio', { name: /Team/ })).toBeChecked();
});

it('submits nothing for a cancelled purchase', async () => {
  const { api, billing } = await renderPlans();
  billing.buy.mockResolvedValue({ status: 'cancelled' });

  await pressButton(PURCHASE_LABEL);

  expect(await screen.findByText(/Purchase cancelled/)).toBeOnTheScreen();
  expect(api.getRequests('POST /entitlements')).toEqual([]);
});

it('explains a failed payment', async () => {
  const { billing } = await renderPlans();
  billing.buy.mockRejectedValue(new Error('Payment declined'));

  await pressButton(PURCHASE_LABEL);

  expect(await screen.findByText(/Check your payment method/)).toBeOnTheScreen();
});

it('blocks other store calls while a purchase is in progress', async () => {
  const { billing } = await renderPlans();
  billing.buy.mockImplementation(neverRespond);

  await pressButton(PURCHASE_LABEL);

  expect(await screen.findByRole('button', { name: PURCHASE_LABEL, busy: true })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeDisabled();
});

it('prevents a second payment while the server has not recorded the first', async () => {
  const { api } = await renderPlans();
  api.setRoutes({ 'POST /entitlements': createErrorResponse(503, 'store_unavailable') });

  await pressButton(PURCHASE_LABEL);

  expect(await screen.findByText('Confirming your purchase')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: PURCHASE_LABEL, busy: false })).toBeDisabled();
});

it('drops a purchase that the server refuses, and says why', async () => {
  const { api } = await renderPlans();
  api.setRoutes({ 'POST /entitlements': createErrorResponse(422, 'invalid_transaction') });

  await pressButton(PURCHASE_LABEL);

  expect(await screen.findByText('The store could not confirm this purchase.')).toBeOnTheScreen();
  expect(screen.queryByText('Confirming your purchase')).toBeNull();
});

it('announces a plan change that the store defers', async () => {
  const { api } = await renderPlans();
  api.setRoutes({ 'POST /entitlements': PRO_STATUS });

  await pressButton(PURCHASE_LABEL);

  expect(await screen.findByText(/at the end of this period/)).toBeOnTheScreen();
});

it('restores a subscription that follows a refused transaction', async () => {
  const { api, billing } = await renderPlans();
  billing.restore.mockResolvedValue([buildTransaction('single'), buildTransaction('pro')]);
  const respond = jest
    .fn()
    .mockReturnValueOnce(createErrorResponse(409, 'transaction_conflict'))
    .mockReturnValueOnce(PRO_STATUS);
  api.setRoutes({ 'POST /entitlements': respond });

  await pressButton('Restore purchases');

  expect(await screen.findByRole('heading', { name: 'Pro' })).toBeOnTheScreen();
});

it('says when the restored purchase belongs to another workspace', async () => {
  const { api, billing } = await renderPlans();
  billing.restore.mockResolvedValue([buildTransaction('pro')]);
  api.setRoutes({ 'POST /entitlements': createErrorResponse(409, 'transaction_conflict') });

  await pressButton('Restore purchases');

  expect(await screen.findByText(/belongs to another workspace/)).toBeOnTheScreen();
});

it('says when there is nothing to restore', async () => {
  await renderPlans();

  await pressButton('Restore purchases');

  expect(await screen.findByText(/no purchase to restore/)).toBeOnTheScreen();
});
