import { expect, type Locator, type Page } from '@playwright/test';

import { createClient } from './reports';
import { openLocalReport } from './signingSteps';
import type { Translate, TranslationKey } from '../../src/locales';
import type { DraftReport } from '../../src/types/localReport';
import { buildDraft, buildPhotos, buildZone } from '../../test-support/localReportBuilders';
import type { ScenarioContext } from '../screenshots/scenario';

type StepContext = Pick<ScenarioContext, 'page' | 'app' | 'user'>;

/** `clientNames` are added to the book first, the last one being the most recent. */
export async function openSetup(
  { app, user }: Pick<StepContext, 'app' | 'user'>,
  clientNames: string[] = []
): Promise<void> {
  for (const name of clientNames) {
    await createClient(user, name, { email: `${name.split(' ')[0].toLowerCase()}@example.com` });
  }
  await app.open(user);
  await app.getButton('common.actions.newReport').click();
  await expect(app.getHeading('capture.setup.question')).toBeVisible();
}

export function buildSingleZoneDraft(t: Translate, photoCount = 0): DraftReport {
  const zone = buildZone({ name: t('capture.zoneNames.front'), photos: buildPhotos(photoCount) });
  return buildDraft({ zones: [zone] });
}

export function getZoneRow(page: Page, zoneName: string): Locator {
  return page.getByRole('button').filter({ has: page.getByText(zoneName, { exact: true }) });
}

export async function openZone(
  context: StepContext,
  draft: DraftReport,
  zoneIndex = 0
): Promise<void> {
  await openLocalReport(context, draft);
  await getZoneRow(context.page, draft.zones[zoneIndex].name).click();
  await expect(context.app.getButton('capture.photos.library')).toBeVisible();
}

export async function openCamera(
  context: StepContext,
  draft: DraftReport,
  zoneIndex = 0
): Promise<void> {
  await openLocalReport(context, draft);
  await context.app.getButton('capture.editor.takePhotos').click();
  await context.page.getByRole('radio', { name: draft.zones[zoneIndex].name }).click();
}

export async function chooseMenuAction(
  { app }: Pick<StepContext, 'app'>,
  labelKey: TranslationKey
): Promise<void> {
  await app.getButton('common.actions.more').click();
  await app.getRow(labelKey).click();
}

/** Leaves the pointer down. */
export async function dragZone(page: Page, index: number, offsetY: number): Promise<void> {
  const handle = page.getByTestId('drag-handle').nth(index);
  await handle.hover();
  const box = await handle.evaluate((element) => element.getBoundingClientRect().toJSON());
  await page.mouse.down();
  // The list disables scrolling once the drag has begun.
  await expect(page.getByTestId('zone-list')).toHaveCSS('overflow-y', 'hidden');
  await page.mouse.move(box.x + box.width / 2, box.y + box.height / 2 + offsetY, { steps: 20 });
}
