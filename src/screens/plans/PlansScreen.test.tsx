import { fireEvent, screen } from '@testing-library/react-native';

import { PlansScreen } from './PlansScreen';
import {
  buildAccount,
  buildPlanStatus,
  buildSignedReport,
  buildWorkspace,
  createFakeServices,
  renderScreen,
  type RenderOptions,
} from '../../../test-support';
import {
  createMockBilling,
  ESSENTIAL_STATUS,
  PRO_STATUS,
  TEAM_STATUS,
} from '../../../test-support/planBuilders';
import type { PlanStatus } from '../../types/api';

function renderPlans(planStatus: PlanStatus, options: RenderOptions = {}) {
  const services = { ...createFakeServices(), billing: createMockBilling() };
  const routes = { 'GET /plan': planStatus };
  return renderScreen('Plans', PlansScreen, { services, routes, ...options });
}

it('shows Discovery with its credit for a new account', async () => {
  await renderPlans(buildPlanStatus());

  expect(await screen.findByRole('heading', { name: 'Discovery' })).toBeOnTheScreen();
  expect(screen.getByText('1 report credit left')).toBeOnTheScreen();
});

it.each<[string, PlanStatus]>([
  ['7 of 20 reports used', ESSENTIAL_STATUS],
  ['Renews 28 January', ESSENTIAL_STATUS],
  ['Ends 28 January', { ...PRO_STATUS, willRenew: false }],
  ['+2 credits', { ...PRO_STATUS, singleCreditCount: 2 }],
  ['You have no reports left', { ...ESSENTIAL_STATUS, remainingCreditCount: 0 }],
  [
    'Pro ended on 3 January',
    buildPlanStatus({ expiredPlan: { plan: 'pro', expiredAt: '2027-01-03T12:00:00Z' } }),
  ],
])('shows "%s" for the matching plan status', async (expectedText, planStatus) => {
  await renderPlans(planStatus);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('counts a queued report as used', async () => {
  await renderPlans(ESSENTIAL_STATUS, { localReports: [buildSignedReport({ status: 'failed' })] });

  expect(await screen.findByText('8 of 20 reports used')).toBeOnTheScreen();
});

it('offers no purchase of the current subscription', async () => {
  await renderPlans(ESSENTIAL_STATUS);

  await fireEvent.press(await screen.findByRole('radio', { name: /Essential/ }));

  expect(screen.queryByRole('button', { name: /€/ })).toBeNull();
});

it('offers the next Team product after "Add a seat"', async () => {
  await renderPlans(TEAM_STATUS);

  await fireEvent.press(await screen.findByRole('button', { name: 'Add a seat' }));

  expect(screen.getByRole('button', { name: 'Move to 6 seats · €81.99 a month' })).toBeEnabled();
});

it('disables "Remove a seat" at the smallest Team product', async () => {
  await renderPlans(TEAM_STATUS);

  expect(await screen.findByRole('button', { name: 'Remove a seat' })).toBeDisabled();
});

it.each<[string, PlanStatus, RegExp]>([
  ['has fewer seats', TEAM_STATUS, /left without a seat/],
  ['is billed by another store', { ...ESSENTIAL_STATUS, store: 'play_store' }, /by Google Play/],
])('warns when the selected plan %s', async (_condition, planStatus, expectedWarning) => {
  await renderPlans(planStatus);

  await fireEvent.press(await screen.findByRole('radio', { name: /Pro/ }));

  expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
});

it.each([
  ['Terms', 'https://example.com/terms'],
  ['Privacy', 'https://example.com/privacy'],
  ['Manage subscription', 'https://apps.apple.com/account/subscriptions'],
])('opens the "%s" page', async (label, expectedUrl) => {
  const { services } = await renderPlans(PRO_STATUS);

  await fireEvent.press(await screen.findByText(label));

  expect(services.links.openUrl).toHaveBeenCalledWith(expectedUrl);
});

it('loads the offers on retry after the store was unreachable', async () => {
  const billing = createMockBilling();
  const products = await billing.getProducts();
  billing.getProducts.mockRejectedValue(new Error('Store unreachable'));
  await renderPlans(buildPlanStatus(), { services: { ...createFakeServices(), billing } });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  billing.getProducts.mockResolvedValue(products);

  await fireEvent.press(retryButton);

  expect(await screen.findAllByRole('radio')).toHaveLength(4);
});

it('says that purchases are unsupported, without a retry or a restore', async () => {
  await renderPlans(buildPlanStatus(), { services: createFakeServices() });

  expect(await screen.findByText('Purchases are not available')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Try again|Restore/ })).toBeNull();
});

it('shows a member the plan without offers', async () => {
  const account = buildAccount({ workspaces: [buildWorkspace({ role: 'member' })] });
  await renderPlans(TEAM_STATUS, { account });

  expect(await screen.findByText('Your team has you covered')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

it('disables the purchase while offline', async () => {
  const { setOnline } = await renderPlans(ESSENTIAL_STATUS);
  const purchaseButton = await screen.findByRole('button', { name: /Switch to Pro/ });

  await setOnline(false);

  expect(purchaseButton).toBeDisabled();
});
