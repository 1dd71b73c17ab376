import { expect, type Page } from '@playwright/test';

import type { AppFixtures } from './fixtures';
import { storeLocalReports } from './localReports';
import { createSentReport, type ReportOptions } from './reports';
import { drawSignature } from './signature';
import type { ReportDetail } from '../../src/types/api';
import type { DraftReport, LocalReport } from '../../src/types/localReport';

type StepContext = Pick<AppFixtures, 'app' | 'user' | 't'> & { page: Page };

/** Launches the app and taps the newest report on `subject` in History. */
export async function openReport(
  { page, app, user }: Omit<StepContext, 't'>,
  { subject }: { subject: string }
): Promise<void> {
  await app.open(user);
  await page.getByRole('button').filter({ hasText: subject }).first().click();
}

export async function openSentReport(
  context: Omit<StepContext, 't'>,
  options?: ReportOptions
): Promise<ReportDetail> {
  const report = await createSentReport(context.user, options);
  await openReport(context, report);
  await expect(context.app.getButton('reports.pdf.open')).toBeVisible();
  return report;
}

export async function openLocalReport(
  context: Omit<StepContext, 't'>,
  report: LocalReport
): Promise<void> {
  await storeLocalReports(context.page, context.user, [report]);
  await openReport(context, report);
}

export async function openReview(
  context: Omit<StepContext, 't'>,
  draft: DraftReport
): Promise<void> {
  await openLocalReport(context, draft);
  await context.app.getButton('capture.editor.review').click();
  await expect(context.app.getHeading('signing.review.title')).toBeVisible();
}

export async function drawOnPad({ page, t }: Pick<StepContext, 'page' | 't'>): Promise<void> {
  await drawSignature(page.getByLabel(t('signing.pad.label')));
}

/** From Review: the client signs and confirms. */
export async function signReport(context: Omit<StepContext, 'user'>): Promise<void> {
  await context.app.getButton('signing.review.sign').click();
  await drawOnPad(context);
  await context.app.getButton('signing.pad.confirm').click();
}
