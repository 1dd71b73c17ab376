import type { Page } from '@playwright/test';

import { callApi } from './support/api';
import { API_URL } from './support/environment';
import { getPhotoPath, pickFiles } from './support/files';
import { expect, test } from './support/fixtures';
import { storeLocalReports } from './support/localReports';
import { listMails, waitForMail, waitForSignInCode } from './support/mail';
import { goOffline, goOnline } from './support/network';
import { buildClient, createSentReport } from './support/reports';
import { buildQueuedReport, buildVehicleDraft } from './support/signingData';
import { openLocalReport, openReview, signReport } from './support/signingSteps';
import { openCodeScreen } from './support/signInSteps';
import { createEmailAddress, createMember, setPlan, updateWorkspace } from './support/users';
import type { ClientResponse, PlanStatus, TeamResponse } from '../src/types/api';

function getCard(page: Page, text: string) {
  return page.getByRole('button').filter({ hasText: text });
}

/** The query cache is written with a delay. */
function waitUntilStored(page: Page, text: string) {
  return expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(text);
}

test('a report signed offline waits, then goes to the author, the client and two extra addresses', async ({
  page,
  app,
  user,
  t,
}) => {
  const draft = buildVehicleDraft(t);
  const extraAddresses = ['fleet', 'archive'].map(createEmailAddress);
  await updateWorkspace(user, { extraAddresses });
  await goOffline(page);
  await openReview({ page, app, user }, draft);

  await signReport({ page, app, t });
  await expect(app.getText('reports.states.waiting_for_connection.title').last()).toBeVisible();
  await goOnline(page);

  await expect(app.getText('reports.states.sent.title')).toBeVisible();
  const recipients = [user.email, draft.client.email, ...extraAddresses];
  const inboxes = await Promise.all(recipients.map((address) => listMails(address, draft.subject)));
  expect(inboxes.map((mails) => mails.length)).toEqual([1, 1, 1, 1]);
});

test('a report signed offline is sent after a restart and a reconnection', async ({
  page,
  app,
  user,
  t,
}) => {
  const draft = buildVehicleDraft(t);
  await goOffline(page);
  await openReview({ page, app, user }, draft);
  await signReport({ page, app, t });
  await expect(app.getText('reports.states.waiting_for_connection.message')).toBeVisible();

  await page.reload();
  await expect(app.getText('history.queue.waiting')).toBeVisible();
  await expect(getCard(page, draft.subject)).toContainText(t('common.statuses.sending'));
  await goOnline(page);

  await expect(getCard(page, draft.subject)).toContainText(t('common.statuses.sent'));
  expect(await listMails(draft.client.email)).toHaveLength(1);
});

test.describe('after an offline start', () => {
  test.beforeEach(async ({ page, app, user }) => {
    await setPlan(user, { productId: 'essential' });
    const client = buildClient('Hugo Bernard');
    await createSentReport(user, { subject: 'FT-209-ZA', client });
    await app.open(user);
    await Promise.all(
      ['FT-209-ZA', client.email, 'periodAllowance'].map((text) => waitUntilStored(page, text))
    );
    await goOffline(page);
    await page.reload();
  });

  test('History, the credits and the clients come from the cache', async ({ page, app }) => {
    await expect(getCard(page, 'FT-209-ZA')).toBeVisible();
    await expect(
      app.getText('history.credits.allowance', { count: 20, allowance: 20 })
    ).toBeVisible();

    await app.openMenuItem('Clients');

    await expect(getCard(page, 'Hugo Bernard')).toBeVisible();
  });

  test('a whole report can be made and signed for a new client', async ({ page, app, user, t }) => {
    const { name, email } = buildClient('Nadia Benali');
    await app.getButton('common.actions.newReport').click();
    await app.getField('capture.setup.subjectLabels.vehicle').fill('GH-482-KL');
    await app.getRow('clients.newClient').click();
    await app.getField('clients.fields.name').fill(name);
    await app.getField('clients.fields.email').fill(email);
    await app.getSheetButton('capture.client.add').click();
    await app.getButton('capture.setup.continue', { count: 7 }).click();
    await getCard(page, 'Front').click();
    await pickFiles(app.getButton('capture.photos.library'), [getPhotoPath('vehicle-front')]);
    await app.getButton('common.actions.back').click();
    await app.getButton('capture.editor.review').click();
    await signReport({ page, app, t });

    await goOnline(page);

    await waitForMail(email, 'GH-482-KL');
    const clients = await callApi<ClientResponse[]>(user, 'GET', '/clients');
    expect(clients).toContainEqual(expect.objectContaining({ name, email }));
  });
});

test('a 401 returns to Welcome, and the queued report is sent after the next sign-in', async ({
  page,
  app,
  user,
  t,
}) => {
  const report = buildQueuedReport(t);
  await goOffline(page);
  await storeLocalReports(page, user, [report]);
  await app.open(user);
  await callApi(user, 'POST', '/auth/signout');

  await goOnline(page);
  await expect(app.getField('auth.welcome.email')).toBeVisible();
  await openCodeScreen(page, app, user.email);
  await app.getField('auth.code.label').fill(await waitForSignInCode(user.email));

  await expect(getCard(page, report.subject)).toContainText(t('common.statuses.sent'));
});

test('a lost response to send costs one credit and one message', async ({ page, app, user, t }) => {
  const report = buildQueuedReport(t);
  await setPlan(user, { productId: 'single' });
  await page.route(
    `${API_URL}/reports/*/send`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 }
  );

  await openLocalReport({ page, app, user }, report);

  await expect(app.getText('reports.states.sent.title')).toBeVisible();
  expect(await listMails(report.client.email)).toHaveLength(1);
  expect(await callApi<PlanStatus>(user, 'GET', '/plan')).toMatchObject({
    remainingCreditCount: 1,
  });
});

test('an author removed from the team sends the report from their own workspace', async ({
  page,
  app,
  user,
  t,
}) => {
  const report = buildQueuedReport(t);
  await setPlan(user, { productId: 'team_5' });
  const member = await createMember(user, 'Léa Moreau');
  await goOffline(page);
  await openLocalReport({ page, app, user: member }, report);
  const { members } = await callApi<TeamResponse>(user, 'GET', '/team');
  await callApi(user, 'DELETE', `/members/${members[1].id}`);
  await goOnline(page);

  await app.getButton('reports.actions.sendFromOwnWorkspace').click();

  await expect(app.getText('reports.states.sent.title')).toBeVisible();
  expect(await listMails(report.client.email)).toHaveLength(1);
});
