import { hasItem, insertItem, removeItem, updateItem } from './arrays';
import { assertPhotoCapacity, assertWithinLimit } from './draftLimits';
import { getPhotos } from './reportPhotos';
import { updateZone } from './zoneEdits';
import type { DamageMarker } from '../types/api';
import type { DraftReport, LocalPhoto, PendingPhoto } from '../types/localReport';

export function addPendingPhoto(
  draft: DraftReport,
  zoneId: string,
  pendingPhoto: PendingPhoto
): DraftReport {
  assertPhotoCapacity(draft, zoneId, 1);
  return updateZone(draft, zoneId, (zone) => ({
    ...zone,
    pendingPhotos: [...zone.pendingPhotos, pendingPhoto],
  }));
}

/** Replaces the pending photo with the same id, unless it has been removed in the meantime. */
export function resolvePendingPhoto(
  draft: DraftReport,
  zoneId: string,
  photo: LocalPhoto
): DraftReport {
  return updateZone(draft, zoneId, (zone) =>
    hasItem(zone.pendingPhotos, photo.id)
      ? {
          ...zone,
          photos: [...zone.photos, photo],
          pendingPhotos: removeItem(zone.pendingPhotos, photo.id),
        }
      : zone
  );
}

export function removePhoto(draft: DraftReport, zoneId: string, photoId: string): DraftReport {
  return updateZone(draft, zoneId, (zone) => ({
    ...zone,
    photos: removeItem(zone.photos, photoId),
    pendingPhotos: removeItem(zone.pendingPhotos, photoId),
  }));
}

export function restorePhoto(
  draft: DraftReport,
  zoneId: string,
  photo: LocalPhoto,
  index: number
): DraftReport {
  if (hasItem(getPhotos(draft), photo.id)) return draft;
  assertPhotoCapacity(draft, zoneId, 1);
  return updateZone(draft, zoneId, (zone) => ({
    ...zone,
    photos: insertItem(zone.photos, index, photo),
  }));
}

/** Four decimals are finer than a pixel, and bound the report's JSON size. */
function normalizeFraction(fraction: number): number {
  return Math.round(Math.min(Math.max(fraction, 0), 1) * 10_000) / 10_000;
}

export function setDamageMarkers(
  draft: DraftReport,
  zoneId: string,
  photoId: string,
  markers: DamageMarker[]
): DraftReport {
  assertWithinLimit('marker_limit', markers.length);
  const damageMarkers = markers
    // JSON stores NaN as null, which would make the whole report unreadable.
    .filter(({ x, y }) => Number.isFinite(x) && Number.isFinite(y))
    .map(({ x, y }) => ({ x: normalizeFraction(x), y: normalizeFraction(y) }));
  return updateZone(draft, zoneId, (zone) => ({
    ...zone,
    photos: updateItem(zone.photos, photoId, (photo) => ({ ...photo, damageMarkers })),
  }));
}
