import type { LocalReportStore } from './localReportStore';
import type { PhotoImporter, PhotoTarget } from './photoImporter';
import type { KeyValueStorage } from './storage';
import { PICKER_TARGET_KEY } from '../constants/storageKeys';
import type { CaptureSource } from '../types/api';
import type { PhotoPicker } from '../types/appServices';
import { assertPhotoCapacity } from '../utils/draftLimits';
import { LocalError } from '../utils/localError';
import { getRemainingPhotoCount } from '../utils/reportPhotos';

interface PickerTarget extends PhotoTarget {
  captureSource: CaptureSource;
}

interface PickerDependencies {
  userStorage: KeyValueStorage;
  localReportStore: LocalReportStore;
  photoImporter: PhotoImporter;
}

/** Opens the system picker. The target is stored first, because Android may kill the app behind it. */
export async function pickPhotos(
  { userStorage, localReportStore, photoImporter }: PickerDependencies,
  photoPicker: PhotoPicker,
  target: PickerTarget
): Promise<void> {
  const draft = localReportStore.getDraft(target.reportId);
  if (!draft) return;
  assertPhotoCapacity(draft, target.zoneId, 1);

  await localReportStore.saveChanges();
  await userStorage.setItem(PICKER_TARGET_KEY, JSON.stringify(target)).catch((cause: unknown) => {
    throw new LocalError('storage_write_failed', `Cannot write key=${PICKER_TARGET_KEY}`, {
      cause,
    });
  });
  try {
    const photos = await (target.captureSource === 'camera'
      ? photoPicker.pickFromCamera()
      : photoPicker.pickFromLibrary(getRemainingPhotoCount(draft, target.zoneId)));
    photoImporter.addPhotos(target, photos);
  } finally {
    await userStorage.removeItem(PICKER_TARGET_KEY);
  }
}

/** Adds the photos of a picker behind which the app was killed. Returns their count. */
export async function recoverPickedPhotos(
  { userStorage, photoImporter }: PickerDependencies,
  photoPicker: PhotoPicker
): Promise<number> {
  const storedTarget = await userStorage.getItem(PICKER_TARGET_KEY);
  if (storedTarget === null) return 0;

  const { captureSource, ...target }: PickerTarget = JSON.parse(storedTarget);
  try {
    const photos = await photoPicker.getPendingPhotos();
    photoImporter.addPhotos(
      target,
      photos.map((photo) => ({ ...photo, captureSource }))
    );
    return photos.length;
  } finally {
    await userStorage.removeItem(PICKER_TARGET_KEY);
  }
}
