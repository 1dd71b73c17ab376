import { listComparedFields } from './reportFields';
import { countPhotos } from './reportPhotos';
import { toReportKind } from './reportStages';
import { findLinkedZone, findRemovedZones, hasConditionDegraded } from './zoneComparison';
import { isZoneInspected } from './zoneProgress';
import type { DraftReport, LinkedZone, LocalZone } from '../types/localReport';

type ReviewSection = 'flagged' | 'other' | 'all' | 'removed';

interface ZonePair {
  zone: LocalZone | LinkedZone;
  linkedZone?: LinkedZone;
  /** Set when only one of two linked reports has the zone. */
  change?: 'added' | 'removed';
}

export interface ReviewRow extends ZonePair {
  /** Set on the first row of each section. */
  section?: ReviewSection;
}

function isFlagged({ zone }: ZonePair): boolean {
  return zone.condition === 'damaged' || zone.condition === 'worn';
}

/** Degraded zones come first, then damaged ones; uninspected zones come last. */
function getSortRank({ zone, linkedZone }: ZonePair): number {
  if (!isZoneInspected(zone)) return 4;
  const degradationRank = hasConditionDegraded(linkedZone?.condition, zone.condition) ? 0 : 2;
  return degradationRank + (zone.condition === 'damaged' ? 0 : 1);
}

function buildSection(section: ReviewSection, pairs: ZonePair[]): ReviewRow[] {
  return pairs.map((pair, index) => (index === 0 ? { ...pair, section } : pair));
}

export function buildReviewRows({ zones, linkedReport }: DraftReport): ReviewRow[] {
  const linkedZones = linkedReport?.zones ?? [];
  const pairs = zones
    .map((zone): ZonePair => {
      const linkedZone = findLinkedZone(zone, linkedZones);
      return linkedReport && !linkedZone ? { zone, change: 'added' } : { zone, linkedZone };
    })
    .sort((first, second) => getSortRank(first) - getSortRank(second));
  const flaggedPairs = pairs.filter(isFlagged);
  const otherPairs = pairs.filter((pair) => !isFlagged(pair));
  const removedPairs = findRemovedZones(zones, linkedZones).map((zone): ZonePair => ({
    zone,
    change: 'removed',
  }));

  return [
    ...buildSection('flagged', flaggedPairs),
    ...buildSection(flaggedPairs.length > 0 ? 'other' : 'all', otherPairs),
    ...buildSection('removed', removedPairs),
  ];
}

/** Keeps a blank field that has an earlier value, which reminds the author of a missing reading. */
export function summarizeDraft(draft: DraftReport) {
  return {
    ...toReportKind(draft),
    subject: draft.subject,
    clientName: draft.client.name,
    fields: listComparedFields(draft).filter(({ value, earlierValue }) => value || earlierValue),
    photoCount: countPhotos(draft.zones),
  };
}

export function listUninspectedZones({ zones }: DraftReport) {
  return zones.filter((zone) => !isZoneInspected(zone)).map(({ id, name }) => ({ id, name }));
}
