import { callApi } from './support/api';
import { expect, test } from './support/fixtures';
import { failRequests } from './support/network';
import { getPurchaseButton, openPlans, selectOffer, setBillingMode } from './support/planSteps';
import { createUser, endPeriod, setPlan } from './support/users';

test.describe('Essential with 20 reports signed in the period', () => {
  test.beforeEach(async ({ app, user }) => {
    await setPlan(user, { productId: 'essential', usedCreditCount: 20 });
    await app.open(user);
    await app.getButton('common.actions.newReport').click();
    await expect(app.getHeading('common.menu.Plans')).toBeVisible();
  });

  test('New report opens Plans and says that no report is left', async ({ app }) => {
    await expect(app.getText('plans.summary.used', { count: 20, allowance: 20 })).toBeVisible();
    await expect(app.getText('plans.notices.noCredit.title')).toBeVisible();
  });

  test('New report opens Setup after the period rolls over', async ({ page, app, user, t }) => {
    await endPeriod(user, 'renew');

    await app.getButton('common.actions.back').click();
    await app.getButton('common.actions.newReport').click();

    await expect(page.getByLabel(t('common.step', { step: 1, stepCount: 4 }))).toBeVisible();
  });

  test('New report opens Setup after a Single purchase', async ({ page, app, t }) => {
    await selectOffer(page, app, 'single');
    await getPurchaseButton(page).click();

    await app.getButton('common.actions.newReport').click();

    await expect(page.getByLabel(t('common.step', { step: 1, stepCount: 4 }))).toBeVisible();
  });
});

test('a new subscription replaces the current one', async ({ page, app, user }) => {
  await setPlan(user, { productId: 'essential' });
  await openPlans(app, user);

  await selectOffer(page, app, 'pro');
  await getPurchaseButton(page).click();

  await expect(app.getHeading('plans.names.pro')).toBeVisible();
});

for (const [mode, outcome] of [
  ['cancel', 'cancelled'],
  ['failure', 'failed'],
] as const) {
  test(`a ${outcome} purchase leaves the plan unchanged`, async ({ page, app, user }) => {
    await openPlans(app, user);
    await setBillingMode(page, mode);

    await getPurchaseButton(page).click();

    await expect(app.getText(`plans.outcomes.${outcome}`)).toBeVisible();
    await expect(app.getHeading('plans.names.discovery')).toBeVisible();
  });
}

test('a purchase that the server missed is submitted at the next launch', async ({
  page,
  app,
  user,
}) => {
  await openPlans(app, user);
  await failRequests(page, 'POST /entitlements');
  await getPurchaseButton(page).click();
  await expect(app.getText('plans.notices.pending.title')).toBeVisible();
  await page.unrouteAll();

  await openPlans(app, user);

  await expect(app.getHeading('plans.names.essential')).toBeVisible();
});

test('Restore moves the subscription of a deleted account', async ({ page, app, user }) => {
  await openPlans(app, user);
  await getPurchaseButton(page).click();
  await expect(app.getHeading('plans.names.essential')).toBeVisible();
  await callApi(user, 'DELETE', '/account');
  await openPlans(app, await createUser('Marc Petit'));

  await app.getButton('plans.actions.restore').click();

  await expect(app.getHeading('plans.names.essential')).toBeVisible();
});
