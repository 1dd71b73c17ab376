import {
  buildDraft,
  buildSignedReport,
  buildZone,
} from '../../../test-support/localReportBuilders';
import { expect } from '../../support/fixtures';
import { createHistory } from '../../support/historyData';
import { buildDemoPhoto, storeLocalReports } from '../../support/localReports';
import { failRequests, goOffline, stallRequests } from '../../support/network';
import { buildClient, createSentReport, createSignedReport } from '../../support/reports';
import { createMember, setPlan, updateWorkspace } from '../../support/users';
import type { Scenario } from '../scenario';

function buildZones() {
  return [buildZone({ photos: [buildDemoPhoto('vehicle-side'), buildDemoPhoto('vehicle-rim')] })];
}

function buildQueuedReport() {
  return buildSignedReport({ zones: buildZones(), signedAt: new Date().toISOString() });
}

export const scenarios: Scenario[] = [
  {
    name: 'empty',
    async showState({ app, user }) {
      await app.open(user);
      await expect(app.getHeading('history.empty.title')).toBeVisible();
    },
  },
  {
    name: 'list',
    isMain: true,
    async showState({ page, app, user }) {
      await setPlan(user, { productId: 'essential', usedCreditCount: 4 });
      await createHistory(user);
      await storeLocalReports(page, user, [
        buildDraft({ zones: buildZones(), createdAt: new Date().toISOString() }),
      ]);
      await app.open(user);
      await expect(page.getByText('FT-209-ZA')).toBeVisible();
    },
  },
  {
    name: 'loading',
    async showState({ page, app, user }) {
      await stallRequests(page, 'GET /reports*');
      await app.open(user);
      await expect(page.getByRole('progressbar')).toBeVisible();
    },
  },
  {
    name: 'error',
    async showState({ page, app, user }) {
      await failRequests(page, 'GET /reports*');
      await app.open(user);
      await expect(app.getButton('common.actions.retry')).toBeVisible();
    },
  },
  {
    name: 'next-page-error',
    async showState({ page, app, user }) {
      const zones = [{ name: 'Front', note: 'No damage.' }];
      for (let index = 0; index < 21; index += 1) {
        await createSignedReport(user, { zones, subject: `Van ${index}` });
      }
      await failRequests(page, 'GET /reports*cursor=*');
      await app.open(user);
      await expect(async () => {
        await app.scrollToEnd();
        await expect(app.getButton('common.actions.retry')).toBeInViewport({ timeout: 300 });
      }).toPass();
      await app.scrollToEnd();
    },
  },
  {
    name: 'offline',
    async showState({ page, app, user }) {
      await setPlan(user, { productId: 'pro' });
      await createHistory(user);
      await app.open(user);
      await page.waitForLoadState('networkidle');
      await goOffline(page);
      await expect(app.getText('history.offline.title')).toBeVisible();
    },
  },
  {
    name: 'no-results',
    async showState({ page, app, user }) {
      await createSentReport(user);
      await app.open(user);
      await page.getByRole('searchbox').fill('Dupont');
      await expect(app.getHeading('history.noResults.title')).toBeVisible();
    },
  },
  {
    name: 'waiting-for-connection',
    async showState({ page, app, user }) {
      await setPlan(user, { productId: 'pro' });
      await createHistory(user);
      await stallRequests(page, 'POST /photos');
      await storeLocalReports(page, user, [buildQueuedReport()]);
      await app.open(user);
      await expect(page.getByText('FT-209-ZA')).toBeVisible();
      await page.waitForFunction(() =>
        Array.from(document.images).every((image) => image.complete)
      );
      await goOffline(page);
      await expect(app.getText('history.queue.waiting')).toBeVisible();
    },
  },
  {
    name: 'uploading',
    async showState({ page, app, user }) {
      const report = buildQueuedReport();
      await stallRequests(page, 'POST /photos');
      await storeLocalReports(page, user, [
        { ...report, uploadedPhotoIds: [report.zones[0].photos[0].id] },
      ]);
      await app.open(user);
      await expect(app.getText('history.queue.keepOpen')).toBeVisible();
    },
  },
  {
    name: 'failed-and-bounced',
    async showState({ page, app, user }) {
      await createSentReport(user, {
        subject: 'FT-209-ZA',
        client: buildClient('Nadia Benali', 'bounce@example.com'),
      });
      await storeLocalReports(page, user, [
        { ...buildQueuedReport(), status: 'failed', failureReason: 'upload_failed' },
      ]);
      await app.open(user);
      await expect(app.getText('history.bounced')).toBeVisible();
    },
  },
  {
    name: 'filters',
    isMain: true,
    async showState({ app, user }) {
      await setPlan(user, { productId: 'team_5' });
      await createSentReport(user);
      await createSentReport(await createMember(user, 'Inès Garcia'), { subject: 'FT-209-ZA' });
      await app.open(user);
      await app.getButton('history.filters.title').click();
      await expect(app.getText('history.filters.everyone')).toBeVisible();
    },
  },
  {
    name: 'drawer',
    isMain: true,
    async showState({ page, app, user }) {
      await setPlan(user, { productId: 'team_5' });
      await updateWorkspace(user, { name: 'Rhône Location' });
      await app.open(user);
      await app.getButton('common.actions.openMenu').click();
      await expect(page.getByText('Marc Petit')).toBeVisible();
    },
  },
  {
    name: 'drawer-with-workspaces',
    async showState({ app, user }) {
      await setPlan(user, { productId: 'team_5' });
      await updateWorkspace(user, { name: 'Rhône Location' });
      await app.open(await createMember(user, 'Inès Garcia'));
      await app.getButton('common.actions.openMenu').click();
      await expect(app.getText('common.menu.switchWorkspace')).toBeVisible();
    },
  },
];
