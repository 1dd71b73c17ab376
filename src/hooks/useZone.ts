import { useCallback } from 'react';

import { useDraftEditor } from './useDraftEditor';
import { useDraft } from './useLocalReports';
import { useUndoableRemoval } from './useUndoableRemoval';
import { MAX_PHOTOS_PER_REPORT, MAX_PHOTOS_PER_ZONE } from '../constants/limits';
import { useTranslation } from '../contexts/LanguageContext';
import type { DraftReport, LocalZone } from '../types/localReport';
import { countPhotos, getRemainingPhotoCount } from '../utils/reportPhotos';

export interface ZoneReference {
  reportId: string;
  zoneId: string;
}

/** `useDraft` for one zone. Returns `undefined` once the zone or its draft is gone. */
export function useZone<Selection>(
  { reportId, zoneId }: ZoneReference,
  select: (zone: LocalZone, draft: DraftReport) => Selection
): Selection | undefined {
  return useDraft(reportId, (draft) => {
    const zone = draft.zones.find(({ id }) => id === zoneId);
    return zone && select(zone, draft);
  });
}

/** Returns a stable function that deletes a zone and offers Undo. */
export function useDeleteZone(reportId: string) {
  const { t } = useTranslation();
  const removeWithUndo = useUndoableRemoval();
  const { removeZone } = useDraftEditor(reportId);

  return useCallback(
    ({ id, name }: Pick<LocalZone, 'id' | 'name'>) => {
      removeWithUndo(() => removeZone(id), t('capture.zone.deleted', { name }));
    },
    [removeZone, removeWithUndo, t]
  );
}

/** Names the limit that keeps the zone from accepting another photo, if one does. */
export function usePhotoLimitMessage(zoneReference: ZoneReference): string | undefined {
  const { t } = useTranslation();

  return useZone(zoneReference, (zone, draft) => {
    if (getRemainingPhotoCount(draft, zone.id) > 0) return undefined;
    return countPhotos([zone]) >= MAX_PHOTOS_PER_ZONE
      ? t('errors.local.zone_photo_limit', { limit: MAX_PHOTOS_PER_ZONE })
      : t('errors.local.report_photo_limit', { limit: MAX_PHOTOS_PER_REPORT });
  });
}
