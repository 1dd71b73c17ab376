import { randomUUID } from 'node:crypto';

import { buildDraft, buildPhoto, buildSignature, buildZone } from './localReportBuilders';
import * as limits from '../src/constants/limits';
import type { DraftReport } from '../src/types/localReport';
import * as draftEdits from '../src/utils/draftEdits';
import { restorePhoto, setDamageMarkers } from '../src/utils/photoEdits';
import { insertZone, renameZone, setZoneNote } from '../src/utils/zoneEdits';

// A control character takes 6 bytes in JSON, and an emoji 4.
const OVERSIZED_TEXT = '\u0001😀'.repeat(limits.MAX_GENERAL_COMMENT_LENGTH + 1);
const MARKERS = Array(limits.MAX_MARKERS_PER_PHOTO).fill({ x: 1 / 3, y: 2 / 3 });

export const OVERSIZED_SIGNATURE = buildSignature({
  strokes: Array(limits.MAX_SIGNATURE_POINTS).fill([
    { x: 1000 + 1 / 3, y: 1000 + 1 / 3 },
    { x: 1200 + 1 / 3, y: 1200 + 1 / 3 },
  ]),
});

/** The largest draft that the app's edits can produce. */
export function buildLargestDraft(): DraftReport {
  let draft = buildDraft({ zones: [] });
  for (let index = 0; index < limits.MAX_ZONES_PER_REPORT; index++) {
    const zone = buildZone({ linkedZoneId: randomUUID(), condition: 'damaged' });
    draft = renameZone(insertZone(draft, zone), zone.id, OVERSIZED_TEXT);
    draft = setZoneNote(draft, zone.id, OVERSIZED_TEXT);
  }
  for (let index = 0; index < limits.MAX_PHOTOS_PER_REPORT; index++) {
    const zoneId = draft.zones[index % draft.zones.length].id;
    const photo = buildPhoto();
    draft = setDamageMarkers(restorePhoto(draft, zoneId, photo, 0), zoneId, photo.id, MARKERS);
    draft = { ...draft, uploadedPhotoIds: [...draft.uploadedPhotoIds, photo.id] };
  }
  for (let index = 0; index < limits.MAX_FIELDS_PER_REPORT; index++) {
    const field = { id: randomUUID(), label: OVERSIZED_TEXT, value: OVERSIZED_TEXT };
    draft = draftEdits.setReportField(draft, field);
  }
  const { setSubject, setGeneralComment, setSignerName, setAuthorName } = draftEdits;
  for (const setText of [setSubject, setGeneralComment, setSignerName, setAuthorName]) {
    draft = setText(draft, OVERSIZED_TEXT);
  }
  return draftEdits.setAuthorSignature(draft, OVERSIZED_SIGNATURE);
}
