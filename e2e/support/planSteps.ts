import { expect, type Page } from '@playwright/test';

import type { AppPage } from './AppPage';
import { createMember, setPlan, updateWorkspace, type TestUser } from './users';
import { BILLING_MODE_KEY, type FakeBillingMode } from '../../dev/billing.fake';
import type { OfferedPlan } from '../../src/utils/products';

const MEMBER_NAMES = ['Inès Garcia', 'Karim Benali', 'Julie Moreau', 'Tom Weber', 'Léa Roux'];

/** Call it after `app.open`. */
export function setBillingMode(page: Page, mode: FakeBillingMode): Promise<void> {
  return page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [BILLING_MODE_KEY, mode]
  );
}

export async function openPlans(app: AppPage, user: TestUser): Promise<void> {
  await app.open(user);
  await app.openMenuItem('Plans');
}

export function selectOffer(page: Page, app: AppPage, plan: OfferedPlan): Promise<void> {
  return page
    .getByRole('radio')
    .filter({ has: app.getText(`plans.names.${plan}`) })
    .click();
}

/** The only button that shows a price. */
export function getPurchaseButton(page: Page) {
  return page.getByRole('button', { name: '€' });
}

/** Puts `manager` on a Team plan with at least five seats, and returns the new members. */
export async function createTeam(manager: TestUser, memberCount: number): Promise<TestUser[]> {
  await updateWorkspace(manager, { name: 'Rhône Location' });
  await setPlan(manager, { productId: `team_${Math.max(memberCount + 1, 5)}` });
  const members = [];
  for (const name of MEMBER_NAMES.slice(0, memberCount)) {
    members.push(await createMember(manager, name));
  }
  return members;
}

export async function openTeam(app: AppPage, manager: TestUser): Promise<void> {
  await app.open(manager);
  await app.openMenuItem('Team');
}

export async function submitInvitation(app: AppPage, email: string): Promise<void> {
  await app.getButton('team.invite.title').click();
  await app.getField('team.invite.field').fill(email);
  await app.getButton('team.invite.submit').click();
}

export async function openMemberConfirmation(
  app: AppPage,
  { displayName: name }: TestUser,
  action: 'removeMember' | 'transferManagement'
): Promise<void> {
  await app.getButton('team.manageMember', { name }).click();
  await app.getRow(`team.${action}.action`).click();
  await expect(app.getHeading(`team.${action}.title`, { name })).toBeVisible();
}
