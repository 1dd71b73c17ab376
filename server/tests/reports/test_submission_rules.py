import pytest

from tests.support.errors import get_error
from tests.support.reports import (
    build_client,
    build_photo,
    build_signature,
    build_submission,
    build_zone,
    put_report,
)

DOT = {"x": 5, "y": 5}
# Two UTF-16 units and four UTF-8 bytes, but one code point.
EMOJI = "🚗"


def build_photo_zone(photo_count, **photo_overrides):
    return build_zone(photos=[build_photo(**photo_overrides) for _ in range(photo_count)])


def build_long_signature(point_count):
    return build_signature(strokes=[[DOT], [{"x": x, "y": 1} for x in range(point_count - 1)]])


# Each entry: the limit, and a function from a count to the submission's overrides.
CONTENT_LIMITS = {
    "zones": (60, lambda count: {"zones": [build_zone() for _ in range(count)]}),
    "fields": (30, lambda count: {"reportFields": [{"label": "Keys", "value": "2"}] * count}),
    "signature": (10_000, lambda count: {"signature": build_long_signature(count)}),
    "author signature": (10_000, lambda count: {"authorSignature": build_long_signature(count)}),
    "subject": (200, lambda count: {"subject": EMOJI * count}),
    "client name": (120, lambda count: {"client": build_client(name=EMOJI * count)}),
    "author name": (120, lambda count: {"authorName": EMOJI * count}),
    "signer name": (120, lambda count: {"signerName": EMOJI * count}),
    "zone name": (60, lambda count: {"zones": [build_zone(name=EMOJI * count)]}),
    "note": (2_000, lambda count: {"zones": [build_zone(note=EMOJI * count)]}),
    "field label": (60, lambda count: {"reportFields": [{"label": EMOJI * count, "value": "2"}]}),
    "field value": (200, lambda count: {"reportFields": [{"label": "A", "value": EMOJI * count}]}),
    "general comment": (5_000, lambda count: {"generalComment": EMOJI * count}),
}
PHOTO_LIMITS = {
    "photos per zone": (20, lambda count: {"zones": [build_photo_zone(count)]}),
    "photos per report": (
        400,
        lambda count: {"zones": [*map(build_photo_zone, [20] * (count // 20) + [count % 20])]},
    ),
    "markers": (
        20,
        lambda count: {"zones": [build_photo_zone(1, damageMarkers=[{"x": 0, "y": 1}] * count)]},
    ),
}
ALL_LIMITS = CONTENT_LIMITS | PHOTO_LIMITS


@pytest.mark.parametrize("limit_name", CONTENT_LIMITS)
def test_content_at_the_limit_is_stored(http_client, limit_name):
    limit, build_overrides = CONTENT_LIMITS[limit_name]

    assert put_report(http_client, build_submission(**build_overrides(limit))).status_code == 200


@pytest.mark.parametrize("limit_name", PHOTO_LIMITS)
def test_photos_at_the_limit_lack_only_their_uploads(http_client, limit_name):
    limit, build_overrides = PHOTO_LIMITS[limit_name]

    response = put_report(http_client, build_submission(**build_overrides(limit)))

    assert get_error(response) == (409, "photos_missing")


@pytest.mark.parametrize("limit_name", ALL_LIMITS)
def test_content_past_the_limit_returns_422_and_names_the_limit(http_client, limit_name):
    limit, build_overrides = ALL_LIMITS[limit_name]

    response = put_report(http_client, build_submission(**build_overrides(limit + 1)))

    assert get_error(response) == (422, "validation_failed")
    assert str(limit) in response.json()["message"]


@pytest.mark.parametrize(
    ("overrides", "expected_requirements"),
    [
        ({"zones": []}, ["zone", "photo_or_note"]),
        ({"zones": [build_zone(note=" \n")]}, ["photo_or_note"]),
        ({"client": build_client(email="camille")}, ["client_email"]),
        ({"client": build_client(email="a@example.com\nBcc: b@example.com")}, ["client_email"]),
        ({"signerName": "  "}, ["signer_name"]),
        ({"signature": build_signature(strokes=[])}, ["signature"]),
        ({"signature": build_signature(strokes=[[]])}, ["signature"]),
        ({"signature": build_signature(strokes=[[DOT]])}, ["signature"]),
        ({"signature": build_signature(strokes=[[DOT, DOT]])}, ["signature"]),
    ],
)
def test_unmet_signing_requirement_is_named(http_client, overrides, expected_requirements):
    response = put_report(http_client, build_submission(**overrides))

    assert get_error(response) == (422, "signing_requirements_unmet")
    assert response.json()["details"] == {"requirements": expected_requirements}


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"zones": [build_zone()] * 2}, id="repeated zone id"),
        pytest.param({"zones": [build_zone(photos=[build_photo()] * 2)]}, id="repeated photo id"),
        pytest.param({"zones": [build_photo_zone(1, damageMarkers=[DOT])]}, id="marker outside"),
        pytest.param({"signature": build_signature(width=0)}, id="pad without width"),
        pytest.param({"signedAt": "2027-01-09T08:41:07"}, id="time without offset"),
    ],
)
def test_malformed_submission_returns_422(http_client, overrides):
    response = put_report(http_client, build_submission(**overrides))

    assert get_error(response) == (422, "validation_failed")
