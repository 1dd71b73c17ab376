import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { createHistory } from './support/historyData';
import { storeLocalReports } from './support/localReports';
import { createSignedReport } from './support/reports';
import { createMember, setPlan } from './support/users';
import { buildDraft } from '../test-support/localReportBuilders';

/** Each card, and no other button, shows a time. */
function getReportCards(page: Page) {
  return page.getByRole('button', { name: /\d\d:\d\d/ });
}

test.describe('with a draft and three sent reports', () => {
  test.beforeEach(async ({ page, app, user }) => {
    await setPlan(user, { productId: 'pro' });
    await createHistory(user);
    await storeLocalReports(page, user, [buildDraft({ createdAt: new Date().toISOString() })]);
    await app.open(user);
    await expect(getReportCards(page)).toHaveCount(4);
  });

  test('the type filter applies to drafts and sent reports', async ({ page }) => {
    await page.getByRole('radio', { name: 'Vehicle' }).click();

    await expect(getReportCards(page)).toContainText(['GH-482-KL', 'FT-209-ZA']);
    await expect(getReportCards(page)).toHaveCount(2);
  });

  test('the status filter keeps only drafts', async ({ page, app }) => {
    await app.getButton('history.filters.title').click();
    await page.getByRole('radio', { name: 'Draft' }).click();
    await app.getButton('history.filters.showResults').click();

    await expect(getReportCards(page)).toHaveText([/GH-482-KL/]);
  });

  test('search by client name ignores case and accents', async ({ page }) => {
    await page.getByRole('searchbox').fill(' LEA mor');

    await expect(getReportCards(page)).toHaveText([/3 quai Saint-Vincent/]);
  });
});

test.describe('with more reports than one page holds', () => {
  test.beforeEach(async ({ app, user }) => {
    const zones = [{ name: 'Front', note: 'No damage.' }];
    await createSignedReport(user, { zones, subject: 'Camion bâché' });
    for (let index = 0; index < 35; index += 1) {
      await createSignedReport(user, { zones, subject: `Van ${index}` });
    }
    await app.open(user);
  });

  test('scrolling loads the oldest report', async ({ page, app }) => {
    await expect(async () => {
      await app.scrollToEnd();
      await expect(page.getByText('Camion bâché')).toBeVisible({ timeout: 300 });
    }).toPass({ intervals: [100] });
  });

  test('search by subject finds a report that is not loaded yet', async ({ page }) => {
    await page.getByRole('searchbox').fill('BACHE');

    await expect(getReportCards(page)).toHaveText([/Camion bâché/]);
  });
});

test('a manager filters by author', async ({ page, app, user }) => {
  await setPlan(user, { productId: 'team_5' });
  await createSignedReport(user);
  await createSignedReport(await createMember(user, 'Inès Garcia'), { subject: 'FT-209-ZA' });
  await app.open(user);

  await app.getButton('history.filters.title').click();
  await page.getByRole('radio', { name: 'Inès Garcia' }).click();
  await app.getButton('history.filters.showResults').click();

  await expect(getReportCards(page)).toHaveText([/FT-209-ZA/]);
});
