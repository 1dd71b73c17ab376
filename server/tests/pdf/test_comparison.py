import pytest

from asfound.models.report_enums import Condition, Direction, ReportType
from asfound.pdf.comparison import FieldPair, pair_fields, pair_zones
from tests.support.documents import (
    build_document,
    build_fields,
    build_linked_report,
    build_photo,
    build_zone,
)
from tests.support.pdf import RenderedPdf


@pytest.fixture(scope="module")
def move_out_pdf():
    kitchen = build_zone(
        "Kitchen", note="New oven", condition=Condition.GOOD, photos=(build_photo(),)
    )
    return RenderedPdf(
        build_document(
            build_zone(
                "Open kitchen",
                linked_zone_id=kitchen.id,
                condition=Condition.DAMAGED,
                photos=(build_photo(),),
            ),
            build_zone("Balcony", note="Swept"),
            type=ReportType.HOUSING,
            direction=Direction.MOVE_OUT,
            report_fields=build_fields(("Keys", "1")),
            linked_report=build_linked_report(
                build_zone("Garage", note="Empty"),
                kitchen,
                report_fields=build_fields(("Keys", "2")),
            ),
        )
    )


@pytest.mark.parametrize(
    "expected_text",
    [
        "1. Open kitchen Worse",
        "2. Balcony Added",
        "Garage Removed",
        "MOVE-IN · 3 Feb 2025 · Kitchen",
        "New oven",
        "Keys 1 Move-in: 2",
        "Move-in · Photo 2.1",
        "Move-out · Photo 1.1",
        "1 zone got worse",
    ],
)
def test_prints_comparison(move_out_pdf, expected_text):
    assert expected_text in move_out_pdf.text


def test_prints_earlier_photo_beside_current_photo(move_out_pdf):
    earlier_bounds, current_bounds = (image.get_bounds() for image in move_out_pdf.images)

    assert earlier_bounds[1] == pytest.approx(current_bounds[1])
    assert earlier_bounds[2] < current_bounds[0]


def test_has_no_omission_notice_when_all_earlier_photos_fit(move_out_pdf):
    assert "only the first earlier photo" not in move_out_pdf.text


def test_matches_zones_by_linked_zone_id_not_by_name_or_position():
    first, second = build_zone("Bedroom"), build_zone("Office")
    document = build_document(
        build_zone("Bedroom", linked_zone_id=second.id),
        build_zone("Office", linked_zone_id=first.id),
        linked_report=build_linked_report(first, second),
    )

    assert [pair.earlier.zone for pair in pair_zones(document)] == [second, first]


@pytest.mark.parametrize(
    ("earlier_condition", "condition", "expected"),
    [
        (Condition.GOOD, Condition.WORN, True),
        (Condition.WORN, Condition.DAMAGED, True),
        (Condition.WORN, Condition.WORN, False),
        (Condition.DAMAGED, Condition.GOOD, False),
        (None, Condition.DAMAGED, False),
        (Condition.GOOD, None, False),
    ],
)
def test_has_condition_degraded(earlier_condition, condition, expected):
    earlier_zone = build_zone(condition=earlier_condition)
    document = build_document(
        build_zone(condition=condition, linked_zone_id=earlier_zone.id),
        linked_report=build_linked_report(earlier_zone),
    )

    assert pair_zones(document)[0].has_condition_degraded is expected


def test_matches_repeated_field_labels_in_order_ignoring_case():
    document = build_document(
        report_fields=build_fields(("meter", "15"), ("meter", "27")),
        linked_report=build_linked_report(
            report_fields=build_fields(("Meter", "10"), ("Meter", "20"))
        ),
    )

    assert pair_fields(document) == [FieldPair("meter", "15", "10"), FieldPair("meter", "27", "20")]


def test_keeps_field_that_only_the_earlier_report_has():
    linked_report = build_linked_report(report_fields=build_fields(("Keys", "2")))

    assert pair_fields(build_document(linked_report=linked_report)) == [FieldPair("Keys", "", "2")]
