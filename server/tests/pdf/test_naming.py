import re
from datetime import UTC, datetime
from uuid import UUID

import pytest

from asfound.pdf.naming import build_pdf_file_name, format_report_reference
from asfound.schemas import Language


def build_file_name(subject, language=Language.EN, time_zone="UTC"):
    signed_at = datetime(2027, 1, 9, 23, 30, tzinfo=UTC)
    return build_pdf_file_name(
        subject=subject, signed_at=signed_at, time_zone=time_zone, language=language
    )


def test_reference_has_two_groups_of_unambiguous_characters():
    assert re.fullmatch(r"[^ILOU]{4}-[^ILOU]{4}", format_report_reference(UUID(int=1)))


def test_similar_ids_have_distinct_references():
    assert len({format_report_reference(UUID(int=index)) for index in range(1000)}) == 1000


@pytest.mark.parametrize(
    ("subject", "expected_slug"),
    [
        ("GH-482-KL", "GH-482-KL"),
        ("14, rue des Lilas", "14-rue-des-Lilas"),
        ('../a\\b:"c"\r\n<d>\u202e', "a-b-c-d"),
        ("Łódź Αθήνα باب 车门 🚗", "Łódź-Αθήνα-باب-车门-🚗"),
    ],
)
def test_file_name_holds_subject_and_signing_time(subject, expected_slug):
    assert build_file_name(subject) == f"Condition-report_{expected_slug}_2027-01-09_23h30.pdf"


def test_file_name_uses_report_language_and_time_zone():
    assert (
        build_file_name("T2", Language.FR, "Europe/Paris")
        == "Etat-des-lieux_T2_2027-01-10_00h30.pdf"
    )


def test_file_name_omits_subject_made_of_punctuation():
    assert build_file_name("???") == "Condition-report_2027-01-09_23h30.pdf"


def test_file_name_fits_255_bytes():
    assert len(build_file_name("a" + "🚗" * 199).encode()) <= 255
