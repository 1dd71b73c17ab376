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
from asfound.pdf.titles import get_report_title
from asfound.pdf.url_fetcher import build_image_url

TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"

template_environment = Environment(
    loader=FileSystemLoader(TEMPLATE_DIRECTORY),
    autoescape=True,
    finalize=text.replace_control_characters,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
template_environment.filters.update(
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
        has_large_photos=selection.rendition_size == RenditionSize.LARGE,
        earlier_photo_limit=selection.earlier_photo_limit,
    )
