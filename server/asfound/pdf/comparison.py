"""Matches a report's zones and fields with those of its linked report."""

from dataclasses import dataclass

from asfound.models.report_enums import Condition
from asfound.pdf.document import DocumentZone, ReportDocument

CONDITION_SEVERITIES = {Condition.GOOD: 0, Condition.WORN: 1, Condition.DAMAGED: 2}


@dataclass(frozen=True)
class NumberedZone:
    """`number` is the zone's one-based position in its own report."""

    number: int
    zone: DocumentZone


@dataclass(frozen=True)
class ZonePair:
    """`earlier` is None without a linked zone; `current` is None for a removed zone."""

    earlier: NumberedZone | None
    current: NumberedZone | None

    @property
    def is_renamed(self) -> bool:
        if self.earlier is None or self.current is None:
            return False
        return self.earlier.zone.name != self.current.zone.name

    @property
    def has_condition_degraded(self) -> bool:
        """False unless both conditions were recorded: no condition is assumed."""
        earlier_condition = self.earlier.zone.condition if self.earlier else None
        current_condition = self.current.zone.condition if self.current else None
        if earlier_condition is None or current_condition is None:
            return False
        return CONDITION_SEVERITIES[current_condition] > CONDITION_SEVERITIES[earlier_condition]


@dataclass(frozen=True)
class FieldPair:
    label: str
    value: str
    earlier_value: str


def pair_zones(document: ReportDocument) -> list[ZonePair]:
    """Return the report's zones in order, then the linked report's zones that none refers to."""
    earlier_zones = document.linked_report.zones if document.linked_report else ()
    earlier_by_id = {
        zone.id: NumberedZone(number, zone) for number, zone in enumerate(earlier_zones, start=1)
    }
    pairs = [
        ZonePair(
            earlier=earlier_by_id.get(zone.linked_zone_id) if zone.linked_zone_id else None,
            current=NumberedZone(number, zone),
        )
        for number, zone in enumerate(document.zones, start=1)
    ]
    linked_zone_ids = {zone.linked_zone_id for zone in document.zones}
    removed_pairs = [
        ZonePair(earlier=earlier, current=None)
        for zone_id, earlier in earlier_by_id.items()
        if zone_id not in linked_zone_ids
    ]
    return pairs + removed_pairs


def pair_fields(document: ReportDocument) -> list[FieldPair]:
    """Match fields by label, ignoring case; repeated labels match in order. Omit empty pairs."""
    unmatched_fields = list(document.linked_report.report_fields if document.linked_report else ())
    pairs = []
    for field in document.report_fields:
        unmatched_labels = [unmatched.label.casefold() for unmatched in unmatched_fields]
        label = field.label.casefold()
        earlier_value = ""
        if label in unmatched_labels:
            earlier_value = unmatched_fields.pop(unmatched_labels.index(label)).value
        pairs.append(FieldPair(field.label, field.value, earlier_value))
    pairs += [FieldPair(field.label, "", field.value) for field in unmatched_fields]
    return [pair for pair in pairs if pair.value or pair.earlier_value]
