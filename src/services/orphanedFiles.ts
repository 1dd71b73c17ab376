import type { KeyValueStorage } from './storage';
import { REPORT_KEY_PREFIX } from '../constants/storageKeys';
import type { PhotoFileStore } from '../types/appServices';

/**
 * Deletes the photo files that no stored report of any user references.
 *
 * Call this only while no user session is open: Undo needs the file of a removed photo. If a report
 * cannot be read from storage, it rejects and deletes nothing.
 */
export async function deleteOrphanedFiles(
  storage: KeyValueStorage,
  photoFileStore: Pick<PhotoFileStore, 'listFileNames' | 'deleteFile'>
): Promise<void> {
  const reportKeys = (await storage.getAllKeys()).filter((key) => key.includes(REPORT_KEY_PREFIX));
  const storedValues = await Promise.all(reportKeys.map((key) => storage.getItem(key)));
  // Splitting on quotes, unlike parsing, also finds the file names of a corrupt or newer report.
  const referencedStrings = new Set(storedValues.flatMap((value) => value?.split('"') ?? []));
  await Promise.all(
    photoFileStore
      .listFileNames()
      .filter((fileName) => !referencedStrings.has(fileName))
      .map((fileName) => photoFileStore.deleteFile(fileName))
  );
}
