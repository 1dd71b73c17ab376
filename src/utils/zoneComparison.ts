import type { Condition } from '../types/api';

const CONDITION_SEVERITY: Record<Condition, number> = { good: 0, worn: 1, damaged: 2 };

/** A missing condition is never assumed, so it is never a degradation. */
export function hasConditionDegraded(
  earlierCondition: Condition | null | undefined,
  currentCondition: Condition | null
): boolean {
  if (!earlierCondition || !currentCondition) return false;
  return CONDITION_SEVERITY[currentCondition] > CONDITION_SEVERITY[earlierCondition];
}

/** Returns `undefined` for a zone that was added after the linked report. */
export function findLinkedZone<Zone extends { id: string }>(
  zone: { linkedZoneId: string | null },
  linkedZones: Zone[]
): Zone | undefined {
  return linkedZones.find(({ id }) => id === zone.linkedZoneId);
}

/** Returns the zones of the linked report that have no counterpart in `zones`. */
export function findRemovedZones<Zone extends { id: string }>(
  zones: { linkedZoneId: string | null }[],
  linkedZones: Zone[]
): Zone[] {
  return linkedZones.filter(({ id }) => !zones.some((zone) => zone.linkedZoneId === id));
}
