import { countPhotos } from './reportPhotos';
import { isBlank } from './text';
import { findLinkedZone } from './zoneComparison';
import type { Condition } from '../types/api';
import type { DraftReport, LocalPhoto, LocalZone } from '../types/localReport';

interface ZoneContent extends Pick<LocalZone, 'note' | 'condition'> {
  photos: unknown[];
  pendingPhotos?: unknown[];
}

/** Omits the note's text, so that typing leaves the summary unchanged. */
export interface ZoneSummary extends Pick<LocalZone, 'id' | 'name' | 'condition'> {
  photoCount: number;
  firstPhoto: LocalPhoto | undefined;
  hasNote: boolean;
  isInspected: boolean;
  earlierCondition: Condition | null;
}

export interface ZonePosition {
  name: string;
  /** Starts at 1. */
  position: number;
  zoneCount: number;
  nextZone: Pick<LocalZone, 'id' | 'name'> | undefined;
}

export function isZoneInspected({
  photos,
  pendingPhotos = [],
  note,
  condition,
}: ZoneContent): boolean {
  return photos.length + pendingPhotos.length > 0 || !isBlank(note) || condition !== null;
}

export function summarizeZones({ zones, linkedReport }: DraftReport): ZoneSummary[] {
  return zones.map((zone) => ({
    id: zone.id,
    name: zone.name,
    condition: zone.condition,
    photoCount: countPhotos([zone]),
    firstPhoto: zone.photos.at(0),
    hasNote: !isBlank(zone.note),
    isInspected: isZoneInspected(zone),
    earlierCondition: findLinkedZone(zone, linkedReport?.zones ?? [])?.condition ?? null,
  }));
}

export function getZonePosition(zone: LocalZone, { zones }: DraftReport): ZonePosition {
  const index = zones.indexOf(zone);
  const nextZone = zones.at(index + 1);
  return {
    name: zone.name,
    position: index + 1,
    zoneCount: zones.length,
    nextZone: nextZone && { id: nextZone.id, name: nextZone.name },
  };
}

/** Returns the earlier photo that the zone's next photo repeats, or the last one once all are. */
export function findGuidePhoto(
  zone: LocalZone,
  { linkedReport }: DraftReport
): LocalPhoto | undefined {
  const earlierPhotos = findLinkedZone(zone, linkedReport?.zones ?? [])?.photos ?? [];
  return earlierPhotos.at(countPhotos([zone])) ?? earlierPhotos.at(-1);
}
