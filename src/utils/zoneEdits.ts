import { hasItem, insertItem, removeItem, updateItem } from './arrays';
import { assertWithinLimit } from './draftLimits';
import { countPhotos } from './reportPhotos';
import { limitText } from './text';
import { MAX_NOTE_LENGTH, MAX_ZONE_NAME_LENGTH } from '../constants/limits';
import type { Condition } from '../types/api';
import type { DraftReport, LocalZone } from '../types/localReport';

function normalizeZoneName(name: string): string {
  return limitText(name, MAX_ZONE_NAME_LENGTH).trim();
}

export function createZone(
  id: string,
  name: string,
  linkedZoneId: string | null = null
): LocalZone {
  return {
    id,
    name: normalizeZoneName(name),
    note: '',
    condition: null,
    linkedZoneId,
    photos: [],
    pendingPhotos: [],
  };
}

export function updateZone(
  draft: DraftReport,
  zoneId: string,
  update: (zone: LocalZone) => LocalZone
): DraftReport {
  return { ...draft, zones: updateItem(draft.zones, zoneId, update) };
}

/** Adds a new zone or restores a removed one. A blank name or a duplicate id changes nothing. */
export function insertZone(
  draft: DraftReport,
  zone: LocalZone,
  index = draft.zones.length
): DraftReport {
  if (zone.name === '' || hasItem(draft.zones, zone.id)) return draft;
  const zones = insertItem(draft.zones, index, zone);
  assertWithinLimit('zone_limit', zones.length);
  assertWithinLimit('report_photo_limit', countPhotos(zones));
  return { ...draft, zones };
}

export function removeZone(draft: DraftReport, zoneId: string): DraftReport {
  return { ...draft, zones: removeItem(draft.zones, zoneId) };
}

/** A blank name changes nothing. */
export function renameZone(draft: DraftReport, zoneId: string, name: string): DraftReport {
  return updateZone(draft, zoneId, (zone) => ({
    ...zone,
    name: normalizeZoneName(name) || zone.name,
  }));
}

export function moveZone(draft: DraftReport, zoneId: string, targetIndex: number): DraftReport {
  const zone = draft.zones.find(({ id }) => id === zoneId);
  if (!zone) return draft;
  const otherZones = removeItem(draft.zones, zoneId);
  return { ...draft, zones: insertItem(otherZones, Math.max(targetIndex, 0), zone) };
}

export function setZoneNote(draft: DraftReport, zoneId: string, note: string): DraftReport {
  return updateZone(draft, zoneId, (zone) => ({ ...zone, note: limitText(note, MAX_NOTE_LENGTH) }));
}

export function setZoneCondition(
  draft: DraftReport,
  zoneId: string,
  condition: Condition | null
): DraftReport {
  return updateZone(draft, zoneId, (zone) => ({ ...zone, condition }));
}
