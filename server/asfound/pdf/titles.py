from dataclasses import dataclass

from asfound.models.report_enums import Direction, ReportType
from asfound.pdf.document import ReportDocument
from asfound.schemas import Language


@dataclass(frozen=True, kw_only=True)
class ReportTitles:
    vehicle: str
    vehicle_return: str
    move_in: str
    move_out: str
    free: str
    free_return: str


REPORT_TITLES = {
    Language.EN: ReportTitles(
        vehicle="Vehicle condition report",
        vehicle_return="Vehicle condition report · Return",
        move_in="Housing condition report · Move-in",
        move_out="Housing condition report · Move-out",
        free="Condition report",
        free_return="Condition report · Return",
    ),
    Language.FR: ReportTitles(
        vehicle="État des lieux du véhicule",
        vehicle_return="État des lieux de retour du véhicule",
        move_in="État des lieux d’entrée du logement",
        move_out="État des lieux de sortie du logement",
        free="État des lieux",
        free_return="État des lieux de retour",
    ),
}


def get_report_title(document: ReportDocument) -> str:
    titles = REPORT_TITLES[document.language]
    match document.type:
        case ReportType.HOUSING:
            return titles.move_out if document.direction == Direction.MOVE_OUT else titles.move_in
        case ReportType.VEHICLE:
            return titles.vehicle_return if document.linked_report else titles.vehicle
        case ReportType.FREE:
            return titles.free_return if document.linked_report else titles.free
