import { buildDraft } from '../../../test-support/localReportBuilders';
import { chooseClientAction, openClient, openClients } from '../../support/clientSteps';
import { expect } from '../../support/fixtures';
import { storeLocalReports } from '../../support/localReports';
import { failRequests, goOffline, stallRequests } from '../../support/network';
import { createClient, createSentReport } from '../../support/reports';
import type { TestUser } from '../../support/users';
import type { Scenario } from '../scenario';

const CLIENT_NAME = 'Camille Laurent';

function createDetailedClient(user: TestUser) {
  return createClient(user, CLIENT_NAME, {
    email: 'camille@example.com',
    phone: '06 39 98 12 34',
    notes: 'Collects the car at Part-Dieu station.',
  });
}

export const scenarios: Scenario[] = [
  {
    name: 'empty',
    async showState({ app, user }) {
      await openClients(app, user);
      await expect(app.getHeading('clients.empty.title')).toBeVisible();
    },
  },
  {
    name: 'list',
    isMain: true,
    async showState({ page, app, user }) {
      await createClient(user, 'Léa Moreau', { email: 'lea@example.com' });
      await createClient(user, 'Nadia Benali', { email: 'nadia@example.com' });
      await createClient(user, 'Hugo Bernard', { email: 'hugo@example.com' });
      await createDetailedClient(user);
      await openClients(app, user);
      await expect(page.getByText(CLIENT_NAME)).toBeVisible();
    },
  },
  {
    name: 'loading',
    async showState({ page, app, user }) {
      await stallRequests(page, 'GET /clients');
      await openClients(app, user);
      await expect(page.getByRole('progressbar')).toBeVisible();
    },
  },
  {
    name: 'error',
    async showState({ page, app, user }) {
      await failRequests(page, 'GET /clients');
      await openClients(app, user);
      await expect(app.getButton('common.actions.retry')).toBeVisible();
    },
  },
  {
    name: 'no-results',
    async showState({ page, app, user }) {
      await createDetailedClient(user);
      await openClients(app, user);
      await page.getByRole('searchbox').fill('Dupont');
      await expect(app.getHeading('clients.noResults.title')).toBeVisible();
    },
  },
  {
    name: 'detail',
    isMain: true,
    async showState({ page, app, user }) {
      await createSentReport(user, { client: await createDetailedClient(user) });
      await openClient(page, app, user, CLIENT_NAME);
      await expect(page.getByRole('button', { name: 'GH-482-KL' })).toBeVisible();
    },
  },
  {
    name: 'detail-without-reports',
    async showState({ page, app, user }) {
      await createClient(user, CLIENT_NAME, { email: 'camille@example.com' });
      await openClient(page, app, user, CLIENT_NAME);
      await expect(app.getHeading('clients.detail.noReports')).toBeVisible();
    },
  },
  {
    name: 'deletion',
    async showState({ page, app, user }) {
      await createDetailedClient(user);
      await openClient(page, app, user, CLIENT_NAME);
      await chooseClientAction(app, 'clients.deletion.action');
      await expect(app.getText('clients.deletion.message')).toBeVisible();
    },
  },
  {
    name: 'deletion-offline',
    async showState({ page, app, user }) {
      await createDetailedClient(user);
      await openClient(page, app, user, CLIENT_NAME);
      await chooseClientAction(app, 'clients.deletion.action');
      await goOffline(page);
      await app.getButton('common.actions.delete').click();
      await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
    },
  },
  {
    name: 'detail-local',
    async showState({ page, app, user }) {
      await storeLocalReports(page, user, [buildDraft()]);
      await openClient(page, app, user, CLIENT_NAME);
      await expect(app.getText('clients.detail.local')).toBeVisible();
    },
  },
  {
    name: 'saved',
    async showState({ page, app, user }) {
      await createDetailedClient(user);
      await openClient(page, app, user, CLIENT_NAME);
      await chooseClientAction(app, 'clients.editClient');
      await app.getButton('common.actions.save').click();
      await expect(app.getText('clients.saved')).toBeVisible();
    },
  },
  {
    name: 'form-discard',
    async showState({ app, user }) {
      await openClients(app, user);
      await app.getButton('clients.newClient').click();
      await app.getField('clients.fields.name').fill('Hugo');
      await app.getButton('common.actions.back').click();
      await expect(app.getText('common.discardChanges.message')).toBeVisible();
    },
  },
  {
    name: 'form-errors',
    isMain: true,
    async showState({ app, user }) {
      await openClients(app, user);
      await app.getButton('clients.newClient').click();
      await app.getField('clients.fields.email').fill('hugo@example');
      await app.getButton('common.actions.save').click();
      await expect(app.getText('errors.validation.emailInvalid')).toBeVisible();
    },
  },
  {
    name: 'form-existing-address',
    async showState({ app, user }) {
      await createDetailedClient(user);
      await openClients(app, user);
      await app.getButton('clients.newClient').click();
      await app.getField('clients.fields.email').fill('Camille@example.com');
      await expect(app.getText('clients.existing.title')).toBeVisible();
    },
  },
];
