import re

from asfound.errors import ApiError, ErrorCode
from asfound.reports.submission_schemas import ReportSubmission, Signature

# Looser than the app's check, so that no address that the app locked is refused.
EMAIL_SHAPE_PATTERN = re.compile(r"[^\s@]+@[^\s@]+")


class SigningRequirementsError(ApiError):
    status_code = 422
    code = ErrorCode.SIGNING_REQUIREMENTS_UNMET


def has_signature_line(signature: Signature) -> bool:
    """A signature made only of dots is empty."""
    return any(point != stroke[0] for stroke in signature.strokes for point in stroke)


def check_signing_requirements(submission: ReportSubmission) -> None:
    has_photo_or_note = any(zone.photos or zone.note for zone in submission.zones)
    requirements = {
        "zone": bool(submission.zones),
        "photo_or_note": has_photo_or_note,
        "client_email": bool(EMAIL_SHAPE_PATTERN.fullmatch(submission.client.email)),
        "signer_name": bool(submission.signer_name),
        "signature": has_signature_line(submission.signature),
    }
    if unmet_names := [name for name, is_met in requirements.items() if not is_met]:
        raise SigningRequirementsError(
            f"unmet signing requirements: {', '.join(unmet_names)}", requirements=unmet_names
        )
