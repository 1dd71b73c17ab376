import { callApi } from './support/api';
import { expect, test } from './support/fixtures';
import { waitForMail } from './support/mail';
import {
  createTeam,
  openMemberConfirmation,
  openTeam,
  submitInvitation,
} from './support/planSteps';
import { createSignedReport } from './support/reports';
import { createEmailAddress, createUser, type TestUser } from './support/users';
import type { TeamResponse } from '../src/types/api';

const SUBJECT_PATTERN = /^Van of /;

/** Creates two members, and one report for each of the three users. */
async function createTeamWithReports(manager: TestUser): Promise<TestUser[]> {
  const members = await createTeam(manager, 2);
  for (const author of [manager, ...members]) {
    await createSignedReport(author, { subject: `Van of ${author.displayName}` });
  }
  return members;
}

test('a member sees only their own reports', async ({ page, app, user }) => {
  const [member] = await createTeamWithReports(user);

  await app.open(member);

  await expect(page.getByText(SUBJECT_PATTERN)).toHaveText(['Van of Inès Garcia']);
});

test('the manager sees the reports of the whole team', async ({ page, app, user }) => {
  await createTeamWithReports(user);

  await app.open(user);

  await expect(page.getByText(SUBJECT_PATTERN)).toHaveCount(3);
});

test('a sixth person is refused until the manager adds a seat', async ({ app, user }) => {
  await createTeam(user, 4);
  await openTeam(app, user);

  await submitInvitation(app, createEmailAddress('Hugo'));
  await expect(app.getText('team.seatLimit.title', { limit: 5 })).toBeVisible();
  await app.getSheetButton('plans.seats.add').click();

  await expect(app.getText('team.seatsUsed', { count: 6, limit: 6 })).toBeVisible();
});

test('an invitee joins the team by accepting in the app', async ({ app, user }) => {
  await createTeam(user, 0);
  const invitee = await createUser('Hugo Bernard');
  await callApi(user, 'POST', '/invitations', { email: invitee.email });
  await waitForMail(invitee.email);
  await app.open(invitee);

  await app.getButton('team.received.accept').click();

  await expect(app.getText('history.credits.unlimited')).toBeVisible();
});

test('the manager removes a member, which frees the seat', async ({ app, user }) => {
  const [member] = await createTeam(user, 2);
  await openTeam(app, user);
  await openMemberConfirmation(app, member, 'removeMember');

  await app.getSheetButton('team.removeMember.confirm').click();

  await expect(app.getText('team.seatsUsed', { count: 2, limit: 5 })).toBeVisible();
});

test('the open app of a removed member leaves the team at once', async ({ page, app, user }) => {
  const [member] = await createTeamWithReports(user);
  await app.open(member);
  await expect(page.getByText(SUBJECT_PATTERN)).toBeVisible();
  const { members } = await callApi<TeamResponse>(user, 'GET', '/team');

  await callApi(user, 'DELETE', `/members/${members[1].id}`);

  await expect(app.getText('history.credits.free')).toBeVisible();
  await expect(page.getByText(SUBJECT_PATTERN)).toBeHidden();
});

test('after a transfer the former manager sees only their own reports', async ({
  page,
  app,
  user,
}) => {
  const [member] = await createTeamWithReports(user);
  await openTeam(app, user);
  await openMemberConfirmation(app, member, 'transferManagement');

  await app.getSheetButton('team.transferManagement.confirm').click();

  await expect(app.getHeading('common.menu.History')).toBeVisible();
  await expect(page.getByText(SUBJECT_PATTERN)).toHaveText(['Van of Marc Petit']);
});
