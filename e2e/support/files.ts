import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Locator } from '@playwright/test';

import { PROJECT_ROOT } from './environment';

export const LOGO_PATH = path.join(PROJECT_ROOT, 'dev/photos/logo.png');

/** `photoName` is the name of a file in dev/photos, without its extension. */
export function getPhotoPath(photoName: string): string {
  return path.join(PROJECT_ROOT, 'dev/photos', `${photoName}.jpg`);
}

export function createFileForm(filePath: string): FormData {
  const form = new FormData();
  form.append('file', new File([readFileSync(filePath)], path.basename(filePath)));
  return form;
}

/** Taps `button`, which opens the photo library, and picks `filePaths`. */
export async function pickFiles(button: Locator, filePaths: string[]): Promise<void> {
  const [fileChooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.click(),
  ]);
  await fileChooser.setFiles(filePaths);
}
