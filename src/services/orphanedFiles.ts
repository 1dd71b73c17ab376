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
  // A pending photo is stored with its id only, which is the stem of its file names.
  const isReferenced = (fileName: string) =>
    referencedStrings.has(fileName) || referencedStrings.has(fileName.split('.')[0]);
  await Promise.all(
    photoFileStore
      .listFileNames()
      .filter((fileName) => !isReferenced(fileName))
      .map((fileName) => photoFileStore.deleteFile(fileName))
  );
}
