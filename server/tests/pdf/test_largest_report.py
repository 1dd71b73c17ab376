from concurrent.futures import ProcessPoolExecutor
from email import message_from_bytes, policy
from multiprocessing import get_context

import pypdfium2
import pytest

from asfound.limits import MAX_PHOTOS_PER_REPORT, MAX_REPORT_EMAIL_BYTES, MAX_ZONES_PER_REPORT
from tests.pdf.largest_report import render_largest_message

MAX_WORKER_MEMORY_BYTES = 500_000_000


@pytest.fixture(scope="module")
def render_result():
    with ProcessPoolExecutor(1, mp_context=get_context("forkserver")) as executor:
        return executor.submit(render_largest_message).result()


@pytest.fixture(scope="module")
def pdf_text(render_result):
    message_bytes, _ = render_result
    [attachment] = message_from_bytes(message_bytes, policy=policy.default).iter_attachments()
    pdf = pypdfium2.PdfDocument(attachment.get_content())
    return " ".join(page.get_textpage().get_text_range() for page in pdf)


def test_message_is_within_mail_limit(render_result):
    message_bytes, _ = render_result

    assert len(message_bytes) <= MAX_REPORT_EMAIL_BYTES


def test_peak_memory_is_within_worker_limit(render_result):
    _, peak_kibibytes = render_result

    assert peak_kibibytes * 1024 < MAX_WORKER_MEMORY_BYTES


def test_keeps_every_current_photo(pdf_text):
    assert pdf_text.count("Return · Photo") == MAX_PHOTOS_PER_REPORT


def test_keeps_first_earlier_photo_of_each_zone(pdf_text):
    assert pdf_text.count("Handover · Photo") == MAX_ZONES_PER_REPORT


def test_states_that_earlier_photos_are_omitted(pdf_text):
    assert "only the first earlier photo of each zone" in pdf_text
