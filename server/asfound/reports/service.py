from hashlib import sha256
from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from asfound.clients.service import resolve_report_client
from asfound.errors import ApiError, ErrorCode
from asfound.media.service import attach_uploads
from asfound.models.membership import Membership
from asfound.models.report import Report
from asfound.models.user import User
from asfound.reports.signing import check_signing_requirements
from asfound.reports.snapshot import build_report
from asfound.reports.submission_schemas import ReportSubmission
from asfound.reports.visibility import ReportNotFoundError, get_visible_report
from asfound.workspaces.service import lock_workspace


class ReportLockedError(ApiError):
    status_code = 409
    code = ErrorCode.REPORT_LOCKED


def store_report(
    db_session: Session,
    *,
    membership: Membership,
    author: User,
    report_id: UUID,
    submission: ReportSubmission,
) -> Report:
    """Store `submission` as a signed report, once. The same content again changes nothing."""
    # Without defaults, the hash survives a deployment that adds an optional field.
    content_sha256 = sha256(submission.model_dump_json(exclude_defaults=True).encode()).hexdigest()
    workspace = lock_workspace(db_session, membership.workspace_id)
    if db_session.get(Report, report_id) is not None:
        stored_report = get_visible_report(db_session, membership, report_id)
        if stored_report.content_sha256 != content_sha256:
            raise ReportLockedError(f"report_id={report_id} was signed with other content")
        return stored_report

    check_signing_requirements(submission)
    if submission.linked_report_id is not None:
        get_visible_report(db_session, membership, submission.linked_report_id)
    upload_ids = attach_uploads(db_session, uploader_id=author.id, photo_ids=submission.photo_ids)
    client_id = resolve_report_client(
        db_session,
        workspace,
        client_id=submission.client.id,
        name=submission.client.name,
        email=submission.client.email,
        phone=submission.client.phone,
    )
    report = build_report(
        submission,
        report_id=report_id,
        content_sha256=content_sha256,
        workspace=workspace,
        author=author,
        client_id=client_id,
        upload_ids=upload_ids,
    )
    db_session.add(report)
    try:
        db_session.flush()
    except IntegrityError as error:
        # The workspace lock does not exclude a concurrent request from another workspace.
        raise ReportNotFoundError(report_id) from error
    return report
