import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { openBrowserStorage } from './browserStorage';
import { getPhotoPath } from './files';
import type { TestUser } from './users';
import { PHOTO_DATABASE } from '../../dev/browser/storageKeys';
import { ReportStorage } from '../../src/services/reportStorage';
import { createUserStorage } from '../../src/services/storage';
import type { LocalPhoto, LocalReport } from '../../src/types/localReport';
import { getFileNames } from '../../src/utils/reportPhotos';
import { buildPhoto } from '../../test-support/localReportBuilders';

const DEMO_FILE_NAME_PATTERN = /\.demo\.(.+)\.jpg$/;

/** A photo for which `storeLocalReports` stores the file `photoName` of dev/photos. */
export function buildDemoPhoto(photoName: string, overrides: Partial<LocalPhoto> = {}): LocalPhoto {
  const id = randomUUID();
  const fileName = `${id}.demo.${photoName}.jpg`;
  return buildPhoto({
    id,
    fileName,
    thumbnailFileName: fileName,
    width: 1280,
    height: 960,
    ...overrides,
  });
}

async function storePhotoFile(page: Page, fileName: string): Promise<void> {
  const photoName = DEMO_FILE_NAME_PATTERN.exec(fileName)?.[1] ?? 'vehicle-front';
  const bytes = new Uint8Array(readFileSync(getPhotoPath(photoName)));

  await page.evaluate(
    async ({ database, file }) => {
      const request = indexedDB.open(database.name);
      request.onupgradeneeded = () => request.result.createObjectStore(database.storeName);
      await new Promise((resolve) => request.addEventListener('success', resolve));

      const transaction = request.result.transaction(database.storeName, 'readwrite');
      transaction
        .objectStore(database.storeName)
        .put(new Blob([file.bytes], { type: 'image/jpeg' }), file.fileName);
      await new Promise((resolve) => transaction.addEventListener('complete', resolve));
    },
    { database: PHOTO_DATABASE, file: { fileName, bytes } }
  );
}

/** Stores `reports` in the workspace of `user` as an earlier launch would have. Precedes `app.open`. */
export async function storeLocalReports(
  page: Page,
  user: TestUser,
  reports: LocalReport[]
): Promise<void> {
  const { storage } = await openBrowserStorage(page);
  const reportStorage = new ReportStorage(createUserStorage(storage, user.id));

  for (const report of reports) {
    await reportStorage.writeReport({ ...report, workspaceId: user.workspaceId });
    for (const fileName of new Set(getFileNames(report))) await storePhotoFile(page, fileName);
  }
}
