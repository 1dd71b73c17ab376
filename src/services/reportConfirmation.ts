import type { LocalReportStore } from './localReportStore';
import type { PhotoImporter } from './photoImporter';
import type { PhotoFileStore } from '../types/appServices';
import type { DraftReport } from '../types/localReport';
import { LocalError } from '../utils/localError';
import { countPhotos, getPhotos } from '../utils/reportPhotos';
import { signDraft, type SigningDetails } from '../utils/signing';

interface ConfirmationDependencies {
  localReportStore: LocalReportStore;
  photoImporter: PhotoImporter;
  photoFileStore: Pick<PhotoFileStore, 'hasFile'>;
}

function assertPhotoCount(draft: DraftReport, expectedPhotoCount: number): void {
  const photoCount = getPhotos(draft).length;
  if (photoCount < expectedPhotoCount) {
    throw new LocalError(
      'photo_dropped',
      `photoCount ${photoCount} is below expectedPhotoCount ${expectedPhotoCount} for reportId=${draft.id}`
    );
  }
}

function assertPhotoFilesExist(
  draft: DraftReport,
  photoFileStore: ConfirmationDependencies['photoFileStore']
): void {
  const zone = draft.zones.find(({ photos }) =>
    photos.some((photo) => !photoFileStore.hasFile(photo.fileName))
  );
  if (zone) {
    throw new LocalError('photo_file_missing', `A photo file of zoneId=${zone.id} is missing`, {
      values: { zoneName: zone.name },
    });
  }
}

/** Signs and locks a draft, which queues it. Rejects with a `LocalError` and leaves it a draft. */
export async function confirmReport(
  { localReportStore, photoImporter, photoFileStore }: ConfirmationDependencies,
  reportId: string,
  details: SigningDetails
): Promise<void> {
  const expectedPhotoCount = countPhotos(localReportStore.getDraft(reportId)?.zones ?? []);
  await photoImporter.importPendingPhotos();
  await localReportStore.lockDraft(reportId, (draft) => {
    assertPhotoCount(draft, expectedPhotoCount);
    assertPhotoFilesExist(draft, photoFileStore);
    return signDraft(draft, details);
  });
}
