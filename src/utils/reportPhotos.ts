import { MAX_PHOTOS_PER_REPORT, MAX_PHOTOS_PER_ZONE } from '../constants/limits';
import type { LocalPhoto, LocalReport, LocalZone } from '../types/localReport';

export function getPhotos(report: LocalReport): LocalPhoto[] {
  return report.zones.flatMap((zone) => zone.photos);
}

export function getPhotosToUpload(report: LocalReport): LocalPhoto[] {
  const uploadedPhotoIds = new Set(report.uploadedPhotoIds);
  return getPhotos(report).filter((photo) => !uploadedPhotoIds.has(photo.id));
}

/** Counts the photos of `zones`, including those that await resizing. */
export function countPhotos(zones: LocalZone[]): number {
  return zones.reduce((count, zone) => count + zone.photos.length + zone.pendingPhotos.length, 0);
}

/** Returns how many more photos the zone accepts, under both the zone's and the report's limit. */
export function getRemainingPhotoCount(report: LocalReport, zoneId: string): number {
  return Math.min(
    MAX_PHOTOS_PER_ZONE - countPhotos(report.zones.filter((zone) => zone.id === zoneId)),
    MAX_PHOTOS_PER_REPORT - countPhotos(report.zones)
  );
}

/** Returns the name of each file that the report references, those of its linked snapshot included. */
export function getFileNames(report: LocalReport): string[] {
  const linkedZones = report.status === 'draft' ? (report.linkedReport?.zones ?? []) : [];
  return [...report.zones, ...linkedZones]
    .flatMap((zone) => zone.photos)
    .flatMap((photo) => [photo.fileName, photo.thumbnailFileName]);
}
