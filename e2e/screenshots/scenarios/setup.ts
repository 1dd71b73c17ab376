import { buildDraft, buildZone } from '../../../test-support/localReportBuilders';
import { chooseMenuAction, openSetup } from '../../support/captureSteps';
import { expect } from '../../support/fixtures';
import { failRequests, stallRequests } from '../../support/network';
import { openLocalReport } from '../../support/signingSteps';
import type { Scenario } from '../scenario';

const CLIENT_NAMES = ['Paul Girard', 'Nadia Benali', 'Hugo Bernard', 'Camille Laurent'];

export const scenarios: Scenario[] = [
  {
    name: 'vehicle',
    isMain: true,
    async showState({ page, app, user }) {
      await openSetup({ app, user }, CLIENT_NAMES);
      await app.getField('capture.setup.subjectLabels.vehicle').fill('GH-482-KL');
      await page.getByRole('radio', { name: 'Camille Laurent' }).click();
      await expect(app.getButton('clients.editClient')).toBeVisible();
    },
  },
  {
    name: 'housing-field-errors',
    async showState({ app, user }) {
      await openSetup({ app, user }, CLIENT_NAMES);
      await app.getText('common.reportTypes.housing').click();
      await app.getButton('capture.setup.continue', { count: 5 }).click();
      await expect(app.getText('capture.client.required')).toBeVisible();
    },
  },
  {
    name: 'free-without-clients',
    async showState({ app, user }) {
      await openSetup({ app, user });
      await app.getText('common.reportTypes.free').click();
      await expect(app.getText('capture.client.emptyBook')).toBeVisible();
    },
  },
  {
    name: 'clients-loading',
    async showState({ page, app, user }) {
      await stallRequests(page, 'GET /clients');
      await openSetup({ app, user });
    },
  },
  {
    name: 'clients-error',
    async showState({ page, app, user }) {
      await failRequests(page, 'GET /clients');
      await openSetup({ app, user });
      await expect(app.getText('capture.client.loadFailed')).toBeVisible();
    },
  },
  {
    name: 'no-search-results',
    async showState({ page, app, user }) {
      await openSetup({ app, user }, CLIENT_NAMES);
      await page.getByRole('searchbox').fill('Zoé');
      await expect(app.getText('capture.client.noResults', { searchText: 'Zoé' })).toBeVisible();
    },
  },
  {
    name: 'new-client',
    async showState({ app, user }) {
      await openSetup({ app, user });
      await app.getRow('clients.newClient').click();
      await expect(app.getButton('capture.client.add')).toBeVisible();
    },
  },
  {
    name: 'existing-client',
    async showState({ app, user }) {
      await openSetup({ app, user }, CLIENT_NAMES);
      await app.getRow('clients.newClient').click();
      await app.getField('clients.fields.email').fill('Hugo@Example.com');
      await expect(app.getText('clients.existing.title')).toBeVisible();
    },
  },
  {
    name: 'copy',
    async showState(context) {
      const zones = ['Bucket', 'Tracks', 'Cab'].map((name) => buildZone({ name }));
      await openLocalReport(context, buildDraft({ type: 'free', subject: 'Excavator 12', zones }));
      await chooseMenuAction(context, 'reports.actions.copy');
      await expect(context.app.getButton('capture.setup.continue', { count: 3 })).toBeVisible();
    },
  },
  {
    name: 'draft-details',
    isMain: true,
    async showState(context) {
      await openLocalReport(context, buildDraft());
      await chooseMenuAction(context, 'capture.editor.editDetails');
      await expect(context.app.getButton('clients.editClient')).toBeVisible();
    },
  },
];
