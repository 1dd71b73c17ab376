import { noop } from '@tanstack/react-query';

import type { LocalReportStore } from './localReportStore';
import type { CapturedPhoto, PhotoFileStore } from '../types/appServices';
import type { PendingPhoto } from '../types/localReport';
import { LocalError } from '../utils/localError';
import { addPendingPhoto, removePhoto, resolvePendingPhoto } from '../utils/photoEdits';
import type { IdGenerator } from '../utils/reportCreation';
import { createSerialQueue } from '../utils/serialQueue';

export interface PhotoTarget {
  reportId: string;
  zoneId: string;
}

interface PhotoImporterOptions {
  localReportStore: LocalReportStore;
  photoFileStore: Pick<PhotoFileStore, 'retainSource' | 'savePhoto'>;
  createId: IdGenerator;
  onImportError: (error: LocalError) => void;
}

/**
 * Resizes captured photos in the background. Each is first recorded in its draft as pending, so it
 * counts toward the limits at once and its import resumes after a restart.
 */
export class PhotoImporter {
  private readonly enqueueImport = createSerialQueue();

  constructor(private readonly options: PhotoImporterOptions) {}

  /** Keeps the photos that fit, and throws a `LocalError` at the first that exceeds a limit. */
  addPhotos({ reportId, zoneId }: PhotoTarget, photos: CapturedPhoto[]): void {
    const { localReportStore, photoFileStore, createId } = this.options;
    try {
      for (const photo of photos) {
        const id = createId();
        localReportStore.updateDraft(reportId, (draft) =>
          addPendingPhoto(draft, zoneId, { ...photo, id })
        );
        // savePhoto repeats the move, and its failure is reported.
        photoFileStore.retainSource(photo.uri, id).catch(noop);
      }
    } finally {
      void this.importPendingPhotos();
    }
  }

  /** Resolves when each photo that is pending now has been imported or has failed. */
  importPendingPhotos(): Promise<void> {
    return this.enqueueImport(async () => {
      for (const report of this.options.localReportStore.getReports()) {
        for (const zone of report.zones) {
          for (const photo of zone.pendingPhotos) {
            await this.importPhoto({ reportId: report.id, zoneId: zone.id }, zone.name, photo);
          }
        }
      }
    });
  }

  private async importPhoto(
    { reportId, zoneId }: PhotoTarget,
    zoneName: string,
    { uri, ...photo }: PendingPhoto
  ): Promise<void> {
    const { localReportStore, photoFileStore, onImportError } = this.options;
    try {
      const storedPhoto = await photoFileStore.savePhoto(uri, photo.id);
      localReportStore.updateDraft(reportId, (draft) =>
        resolvePendingPhoto(draft, zoneId, { ...photo, ...storedPhoto, damageMarkers: [] })
      );
    } catch (cause) {
      localReportStore.updateDraft(reportId, (draft) => removePhoto(draft, zoneId, photo.id));
      onImportError(
        new LocalError('photo_import_failed', `Cannot import photoId=${photo.id}`, {
          cause,
          values: { zoneName },
        })
      );
    }
  }
}
