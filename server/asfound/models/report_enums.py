from enum import StrEnum


class ReportType(StrEnum):
    VEHICLE = "vehicle"
    HOUSING = "housing"
    FREE = "free"


class Direction(StrEnum):
    MOVE_IN = "move_in"
    MOVE_OUT = "move_out"


class ReportStatus(StrEnum):
    """Drafts exist only on the phone, so the first server status is `signed`."""

    SIGNED = "signed"
    SENDING = "sending"
    SENT = "sent"
    FAILED = "failed"


class FailureReason(StrEnum):
    INSUFFICIENT_CREDITS = "insufficient_credits"
    ALL_BOUNCED = "all_bounced"
    DELIVERY_FAILED = "delivery_failed"


class Condition(StrEnum):
    GOOD = "good"
    WORN = "worn"
    DAMAGED = "damaged"


class CaptureSource(StrEnum):
    CAMERA = "camera"
    LIBRARY = "library"
