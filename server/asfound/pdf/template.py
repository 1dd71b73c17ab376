from pathlib import Path

from jinja2 import Environment, FileSystemLoader, StrictUndefined

from asfound.media.renditions import RenditionSize
from asfound.models.report_enums import ReportType
from asfound.pdf import drawing, text
from asfound.pdf.comparison import pair_fields, pair_zones
from asfound.pdf.dates import DateFormatter
from asfound.pdf.document import ReportDocument
from asfound.pdf.images import PhotoSelection
from asfound.pdf.labels import PDF_LABELS
from asfound.pdf.naming import format_report_reference
from asfound.pdf.photo_rows import arrange_compared_photos, arrange_photos
from asfound.pdf.titles import get_report_title
from asfound.pdf.url_fetcher import build_image_url

TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"
# These follow the page and photo margins of report.css.
TEXT_WIDTH_MM = 182
PHOTO_GAP_MM = 3

template_environment = Environment(
    loader=FileSystemLoader(TEMPLATE_DIRECTORY),
    autoescape=True,
    finalize=text.replace_control_characters,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
template_environment.filters.update(
    arrange_compared_photos=arrange_compared_photos,
    arrange_photos=arrange_photos,
    build_image_url=build_image_url,
    detect_direction=text.detect_direction,
    format_count=text.format_count,
    format_report_reference=format_report_reference,
    get_initials=text.get_initials,
    split_paragraphs=text.split_paragraphs,
)


def render_report_html(document: ReportDocument, selection: PhotoSelection) -> str:
    labels = PDF_LABELS[document.language]
    is_housing = document.type == ReportType.HOUSING
    earlier_stage, current_stage = labels.housing_stages if is_housing else labels.rental_stages
    photos_per_row = _count_photos_per_row(document, selection)
    frame_pitch = (TEXT_WIDTH_MM + PHOTO_GAP_MM) / photos_per_row
    return template_environment.get_template("report.html").render(
        document=document,
        title=get_report_title(document),
        labels=labels,
        dates=DateFormatter(document.language, document.time_zone),
        drawing=drawing,
        zone_pairs=pair_zones(document),
        field_pairs=pair_fields(document),
        earlier_stage=earlier_stage,
        current_stage=current_stage,
        rendition_size=selection.rendition_size,
        photos_per_row=photos_per_row,
        frame_pitch=frame_pitch,
        frame_width=frame_pitch - PHOTO_GAP_MM,
        earlier_photo_limit=selection.earlier_photo_limit,
    )


def _count_photos_per_row(document: ReportDocument, selection: PhotoSelection) -> int:
    """A comparison gives half of each row to each report."""
    if selection.rendition_size == RenditionSize.LARGE:
        return 2
    return 4 if document.linked_report else 3
