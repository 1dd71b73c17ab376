"""The types in which the demo data is declared."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from pathlib import Path
from uuid import UUID, uuid4, uuid5
from zoneinfo import ZoneInfo

from asfound.clock import get_current_time
from asfound.models.report_enums import Condition, Direction, ReportType
from asfound.schemas import Language

PHOTO_DIRECTORY = Path(__file__).parents[3] / "dev" / "photos"
LOGO_PATH = PHOTO_DIRECTORY / "logo.png"
TIME_ZONE = "Europe/Paris"


@dataclass(frozen=True)
class DemoClient:
    name: str
    email: str
    phone: str | None = None
    notes: str | None = None
    id: UUID = field(default_factory=uuid4)


@dataclass(frozen=True)
class DemoUser:
    name: str
    email: str


@dataclass(frozen=True)
class DemoZone:
    """`photo_names` are the stems of files in PHOTO_DIRECTORY."""

    name: str
    photo_names: Sequence[str] = ()
    condition: Condition | None = Condition.GOOD
    note: str = ""


@dataclass(frozen=True, kw_only=True)
class DemoReport:
    type: ReportType
    subject: str
    author: DemoUser
    client: DemoClient
    signed_at: datetime
    zones: Sequence[DemoZone]
    report_fields: Mapping[str, str]
    direction: Direction | None = None
    language: Language = Language.EN
    general_comment: str = ""
    extra_addresses: Sequence[str] = ()
    linked_report: "DemoReport | None" = None
    id: UUID = field(default_factory=uuid4)

    @property
    def has_author_signature(self) -> bool:
        return self.type == ReportType.HOUSING

    def get_zone_id(self, zone: DemoZone) -> UUID:
        return uuid5(self.id, zone.name)

    def get_linked_zone_id(self, zone: DemoZone) -> UUID | None:
        return self.linked_report.get_zone_id(zone) if self.linked_report else None

    def get_capture_time(self, zone: DemoZone) -> datetime:
        return self.signed_at - timedelta(minutes=len(self.zones) - self.zones.index(zone) + 1)


@dataclass(frozen=True, kw_only=True)
class DemoWorkspace:
    """`reports` are in signing order."""

    name: str
    address: str
    product_id: str
    owner: DemoUser
    reports: Sequence[DemoReport]
    members: Sequence[DemoUser] = ()
    has_logo: bool = False


def read_photo(photo_name: str) -> bytes:
    return (PHOTO_DIRECTORY / f"{photo_name}.jpg").read_bytes()


def get_past_time(*, days_ago: int, hour: int, minute: int) -> datetime:
    local_time = get_current_time().astimezone(ZoneInfo(TIME_ZONE))
    return (local_time - timedelta(days=days_ago)).replace(hour=hour, minute=minute).astimezone(UTC)
