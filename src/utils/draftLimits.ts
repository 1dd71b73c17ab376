import { LocalError, type LocalErrorCode } from './localError';
import { countPhotos } from './reportPhotos';
import {
  MAX_FIELDS_PER_REPORT,
  MAX_MARKERS_PER_PHOTO,
  MAX_PHOTOS_PER_REPORT,
  MAX_PHOTOS_PER_ZONE,
  MAX_ZONES_PER_REPORT,
} from '../constants/limits';
import type { DraftReport } from '../types/localReport';

const LIMITS = {
  zone_limit: MAX_ZONES_PER_REPORT,
  zone_photo_limit: MAX_PHOTOS_PER_ZONE,
  report_photo_limit: MAX_PHOTOS_PER_REPORT,
  field_limit: MAX_FIELDS_PER_REPORT,
  marker_limit: MAX_MARKERS_PER_PHOTO,
} satisfies Partial<Record<LocalErrorCode, number>>;

export function assertWithinLimit(code: keyof typeof LIMITS, itemCount: number): void {
  const limit = LIMITS[code];
  if (itemCount > limit) {
    throw new LocalError(code, `itemCount ${itemCount} exceeds ${code} (${limit})`, {
      values: { limit },
    });
  }
}

export function assertPhotoCapacity(
  draft: DraftReport,
  zoneId: string,
  addedPhotoCount: number
): void {
  const zonePhotoCount = countPhotos(draft.zones.filter((zone) => zone.id === zoneId));
  assertWithinLimit('zone_photo_limit', zonePhotoCount + addedPhotoCount);
  assertWithinLimit('report_photo_limit', countPhotos(draft.zones) + addedPhotoCount);
}
