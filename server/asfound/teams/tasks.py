import logging
from uuid import UUID

from asfound.emails.invitation import build_invitation_message
from asfound.integrations.mail import PermanentMailError
from asfound.models.membership import Membership
from asfound.schemas import Language
from asfound.services import ServerServices
from asfound.teams.invitations import select_pending_invitations

logger = logging.getLogger(__name__)


def send_invitation(services: ServerServices, *, invitation_id: UUID) -> None:
    with services.session_factory() as db_session:
        invitation = db_session.scalar(
            select_pending_invitations().where(Membership.id == invitation_id)
        )
    if invitation is None or invitation.invited_email is None:
        return
    message = build_invitation_message(
        recipient=invitation.invited_email,
        workspace_name=invitation.workspace.name,
        inviter_name=invitation.inviter_name or "",
        language=invitation.invitation_language or Language.EN,
    )
    try:
        services.mailer.send_message(message, invitation.invited_email)
    except PermanentMailError as error:
        logger.info("invitation_id=%s bounced: %s", invitation_id, error)
