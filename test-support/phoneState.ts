import { USER_ID } from './apiBuilders';
import type { MemoryPhotoFileStore } from './memoryPhotoFileStore';
import { ReportStorage } from '../src/services/reportStorage';
import { createUserStorage, type KeyValueStorage } from '../src/services/storage';
import type { LocalReport } from '../src/types/localReport';
import { getFileNames } from '../src/utils/reportPhotos';

export const TOKEN = 'token-1';

/** Stores reports and their photo files, as an earlier launch would have left them. */
export async function storeLocalReports(
  { storage, photoFileStore }: { storage: KeyValueStorage; photoFileStore: MemoryPhotoFileStore },
  reports: LocalReport[],
  userId = USER_ID
): Promise<void> {
  const reportStorage = new ReportStorage(createUserStorage(storage, userId));
  for (const report of reports) {
    await reportStorage.writeReport(report);
    getFileNames(report).forEach((fileName) => photoFileStore.fileNames.add(fileName));
  }
}
