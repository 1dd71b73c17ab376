from dataclasses import dataclass
from datetime import datetime
from zoneinfo import ZoneInfo

from babel.dates import format_datetime

from asfound.schemas import Language


@dataclass(frozen=True)
class DateFormatter:
    """Formats instants in a report's language and time zone."""

    language: Language
    time_zone: str

    def format_short_date(self, instant: datetime) -> str:
        return self._apply_pattern(instant, "d MMM y")

    def format_short_datetime(self, instant: datetime) -> str:
        return self._apply_pattern(instant, "d MMM y, HH:mm")

    def format_long_date(self, instant: datetime) -> str:
        return self._apply_pattern(instant, "d MMMM y")

    def format_long_datetime(self, instant: datetime) -> str:
        return f"{self._apply_pattern(instant, 'd MMMM y, HH:mm')} {self._format_offset(instant)}"

    def format_timestamp(self, instant: datetime) -> str:
        local_time = self._apply_pattern(instant, "d MMMM y, HH:mm:ss")
        return f"{local_time} {self._format_offset(instant)}"

    def _apply_pattern(self, instant: datetime, pattern: str) -> str:
        return format_datetime(instant, pattern, ZoneInfo(self.time_zone), self.language.value)

    def _format_offset(self, instant: datetime) -> str:
        """Return `(UTC+1)` or `(UTC-3:30)`."""
        hours, minutes = self._apply_pattern(instant, "xxx").split(":")
        return f"(UTC{int(hours):+d})" if minutes == "00" else f"(UTC{int(hours):+d}:{minutes})"
