import { expect } from '../../support/fixtures';
import { failRequests, goOffline, stallRequests } from '../../support/network';
import {
  createTeam,
  getPurchaseButton,
  openPlans,
  openTeam,
  setBillingMode,
} from '../../support/planSteps';
import { endPeriod, setPlan } from '../../support/users';
import type { Scenario } from '../scenario';

const MODE_OUTCOMES = [
  ['success', 'subscribed'],
  ['cancel', 'cancelled'],
  ['failure', 'failed'],
] as const;

export const scenarios: Scenario[] = [
  {
    name: 'essential',
    isMain: true,
    async showState({ page, app, user }) {
      await setPlan(user, { productId: 'essential', usedCreditCount: 7 });
      await openPlans(app, user);
      await expect(getPurchaseButton(page)).toBeVisible();
    },
  },
  {
    name: 'no-credit',
    async showState({ page, app, user }) {
      await setPlan(user, { productId: 'essential', usedCreditCount: 20 });
      await app.open(user);
      await app.getButton('common.actions.newReport').click();
      await expect(getPurchaseButton(page)).toBeVisible();
    },
  },
  {
    name: 'lapsed',
    async showState({ page, app, user }) {
      await setPlan(user, { productId: 'pro' });
      await endPeriod(user, 'expire');
      await openPlans(app, user);
      await expect(getPurchaseButton(page)).toBeVisible();
    },
  },
  {
    name: 'opened-from-team',
    async showState({ page, app, user }) {
      await openTeam(app, user);
      await app.getButton('team.seePlan').click();
      await expect(getPurchaseButton(page)).toBeVisible();
    },
  },
  {
    name: 'add-seat',
    async showState({ page, app, user }) {
      await setPlan(user, { productId: 'team_5', usedCreditCount: 48 });
      await openPlans(app, user);
      await app.getButton('plans.seats.add').click();
      await expect(getPurchaseButton(page)).toBeVisible();
    },
  },
  ...MODE_OUTCOMES.map<Scenario>(([mode, outcome]) => ({
    name: `purchase-${outcome}`,
    async showState({ page, app, user }) {
      await openPlans(app, user);
      await setBillingMode(page, mode);
      await getPurchaseButton(page).click();
      await expect(app.getText(`plans.outcomes.${outcome}`)).toBeVisible();
    },
  })),
  {
    name: 'purchase-busy',
    async showState({ page, app, user }) {
      await stallRequests(page, 'POST /entitlements');
      await openPlans(app, user);
      await getPurchaseButton(page).click();
      await expect(getPurchaseButton(page)).toBeDisabled();
    },
  },
  {
    name: 'purchase-pending',
    async showState({ page, app, user }) {
      await failRequests(page, 'POST /entitlements');
      await openPlans(app, user);
      await getPurchaseButton(page).click();
      await expect(app.getText('plans.notices.pending.title')).toBeVisible();
    },
  },
  {
    name: 'store-unreachable',
    async showState({ page, app, user }) {
      await app.open(user);
      await setBillingMode(page, 'unreachable');
      await app.openMenuItem('Plans');
      await expect(app.getText('plans.storeUnreachable.title')).toBeVisible();
    },
  },
  {
    name: 'unsupported',
    async showState({ page, app, user }) {
      await app.open(user);
      await setBillingMode(page, 'unsupported');
      await openPlans(app, user);
      await expect(app.getText('plans.unsupported.title')).toBeVisible();
    },
  },
  {
    name: 'member',
    async showState({ app, user }) {
      const [member] = await createTeam(user, 1);
      await openPlans(app, member);
      await expect(app.getText('plans.member.seated.title')).toBeVisible();
    },
  },
  {
    name: 'member-without-seat',
    async showState({ app, user }) {
      const [member] = await createTeam(user, 1);
      await endPeriod(user, 'expire');
      await openPlans(app, member);
      await expect(app.getText('plans.member.unseated.title')).toBeVisible();
    },
  },
  {
    name: 'offline',
    async showState({ page, app, user }) {
      await setPlan(user, { productId: 'pro' });
      await openPlans(app, user);
      await expect(app.getHeading('plans.names.pro')).toBeVisible();
      await goOffline(page);
      await expect(app.getText('plans.notices.offline.message')).toBeVisible();
    },
  },
  {
    name: 'loading',
    async showState({ page, app, user, t }) {
      await stallRequests(page, 'GET /plan');
      await openPlans(app, user);
      await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
    },
  },
  {
    name: 'error',
    async showState({ page, app, user }) {
      await failRequests(page, 'GET /plan');
      await openPlans(app, user);
      await expect(app.getButton('common.actions.retry')).toBeVisible();
    },
  },
];
