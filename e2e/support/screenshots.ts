import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { PROJECT_ROOT } from './environment';

export const SCREENSHOT_DIRECTORY = path.join(PROJECT_ROOT, 'screenshots');

/** Waits until the images in the viewport have loaded and two consecutive frames are identical. */
export async function waitForStableScreen(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    Array.from(document.images).every((image) => {
      const { top, left, bottom, right } = image.getBoundingClientRect();
      const isInViewport = top < innerHeight && left < innerWidth && bottom > 0 && right > 0;
      return image.complete || !isInViewport;
    })
  );

  const captureFrame = () =>
    page.screenshot({ animations: 'disabled', type: 'jpeg', scale: 'css' });
  await expect.poll(async () => (await captureFrame()).equals(await captureFrame())).toBe(true);
}
